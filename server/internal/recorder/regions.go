package recorder

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/timecode"
)

const (
	minRegionSeconds = 1
	// lengthTolerance, in seconds, absorbs the floating-point error of a region of exactly the minimum length.
	lengthTolerance = 1e-6
)

// region names the parameters of a time range.
type region struct {
	startPath, endPath string
}

var (
	punchRegion = region{"transport.punchIn", "transport.punchOut"}
	regions     = map[string]region{"punch": punchRegion, "loop": {"transport.loopFrom", "transport.loopTo"}}
)

type regionPayload struct {
	Region       string   `json:"region"`
	StartSeconds *float64 `json:"startSeconds"`
	EndSeconds   *float64 `json:"endSeconds"`
}

func (s *Service) registerRegionActions() {
	handleAction(s, "setRegion", "punchLoop", s.setRegion)
	for _, paths := range regions {
		buildEdit := func(_ *hub.Request, set hub.Set) (hub.Edit, error) { return s.buildRegionEndEdit(paths, set) }
		s.hub.HandleSet(paths.startPath, buildEdit)
		s.hub.HandleSet(paths.endPath, buildEdit)
	}
}

func (s *Service) setRegion(request *hub.Request, payload regionPayload) error {
	paths, isRegion := regions[payload.Region]
	if !isRegion || payload.StartSeconds == nil || payload.EndSeconds == nil {
		return hub.NewError(hub.CodeInvalidRequest, "setRegion needs region (loop or punch), startSeconds and endSeconds")
	}
	edit, err := s.buildRegionEdit(paths, *payload.StartSeconds, *payload.EndSeconds)
	if err != nil {
		return err
	}
	return s.hub.Apply(request, edit)
}

// buildRegionEndEdit moves one end of a region to the time of set, which is in blocks.
func (s *Service) buildRegionEndEdit(paths region, set hub.Set) (hub.Edit, error) {
	if err := s.link.CheckWritable(s.link.FindParameter(set.Path)); err != nil {
		return hub.Edit{}, err
	}
	blockCount, isNumber := set.Value.(float64)
	if !isNumber {
		return hub.Edit{}, hub.NewError(hub.CodeInvalidRequest, "set %s: v is not a number", set.Path)
	}
	sampleRate, err := s.requireSampleRate()
	if err != nil {
		return hub.Edit{}, err
	}
	seconds := map[string]float64{}
	seconds[paths.startPath], _ = s.getSeconds(paths.startPath)
	seconds[paths.endPath], _ = s.getSeconds(paths.endPath)
	seconds[set.Path] = blockCount * timecode.ConvertBlocksToSeconds(1, sampleRate)
	return s.buildRegionEdit(paths, seconds[paths.startPath], seconds[paths.endPath])
}

// buildRegionEdit writes both ends together, so that the console never holds a region that ends before it starts.
func (s *Service) buildRegionEdit(paths region, startSeconds, endSeconds float64) (hub.Edit, error) {
	start, err := s.convertToBlocks(&startSeconds)
	if err != nil {
		return hub.Edit{}, err
	}
	end, err := s.convertToBlocks(&endSeconds)
	if err != nil {
		return hub.Edit{}, err
	}
	if length := endSeconds - startSeconds; length < minRegionSeconds-lengthTolerance {
		return hub.Edit{}, hub.NewError("region_too_short", "%s to %s lasts %g s, expected at least %d", paths.startPath, paths.endPath, length, minRegionSeconds)
	}
	// Rounding each end to a block must not leave the region shorter than the minimum.
	sampleRate := s.transport.GetSampleRate()
	if timecode.ConvertBlocksToSeconds(end-start, sampleRate) < minRegionSeconds {
		end = start + timecode.ConvertToBlocks(minRegionSeconds, sampleRate) + 1
	}
	return hub.Edit{
		Writes:       []console.Write{console.NewWrite(s.link.FindParameter(paths.startPath), start), console.NewWrite(s.link.FindParameter(paths.endPath), end)},
		IsAtomic:     true,
		SkipsHistory: true,
	}, nil
}

// getRegionStart returns false for a region that has not been set, or is unknown.
func (s *Service) getRegionStart(paths region) (seconds float64, isSet bool) {
	start, isStartKnown := s.getSeconds(paths.startPath)
	end, isEndKnown := s.getSeconds(paths.endPath)
	return start, isStartKnown && isEndKnown && start < end
}
