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
}

// setRegion writes both ends together, so that the console never holds a region that ends before it starts.
func (s *Service) setRegion(request *hub.Request, payload regionPayload) error {
	paths, isRegion := regions[payload.Region]
	if !isRegion || payload.StartSeconds == nil || payload.EndSeconds == nil {
		return hub.NewError(hub.CodeInvalidRequest, "setRegion needs region (loop or punch), startSeconds and endSeconds")
	}
	start, err := s.convertToBlocks(payload.StartSeconds)
	if err != nil {
		return err
	}
	end, err := s.convertToBlocks(payload.EndSeconds)
	if err != nil {
		return err
	}
	if length := *payload.EndSeconds - *payload.StartSeconds; length < minRegionSeconds-lengthTolerance {
		return hub.NewError("region_too_short", "region %s lasts %g s, expected at least %d", payload.Region, length, minRegionSeconds)
	}
	// Rounding each end to a block must not leave the region shorter than the minimum.
	sampleRate := s.transport.GetSampleRate()
	if timecode.ConvertBlocksToSeconds(end-start, sampleRate) < minRegionSeconds {
		end = start + timecode.ConvertToBlocks(minRegionSeconds, sampleRate) + 1
	}
	return s.hub.Apply(request, hub.Edit{
		Writes:       []console.Write{console.NewWrite(s.link.FindParameter(paths.startPath), start), console.NewWrite(s.link.FindParameter(paths.endPath), end)},
		IsAtomic:     true,
		SkipsHistory: true,
	})
}

// getRegionStart returns false for a region that has not been set, or is unknown.
func (s *Service) getRegionStart(paths region) (seconds float64, isSet bool) {
	start, isStartKnown := s.getSeconds(paths.startPath)
	end, isEndKnown := s.getSeconds(paths.endPath)
	return start, isStartKnown && isEndKnown && start < end
}
