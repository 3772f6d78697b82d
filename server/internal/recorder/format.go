package recorder

import (
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/timecode"
)

// manualSampleRates are those of the models that do not report theirs.
var manualSampleRates = []int{32000, 44100, 48000}

type formatPayload struct {
	SampleRate int    `json:"sampleRate"`
	FrameRate  string `json:"frameRate"`
}

func (s *Service) registerFormatActions() {
	handleAction(s, "stateFormat", "transport", s.stateFormat)
}

// stateFormat takes from the engineer the rates that this console does not report.
func (s *Service) stateFormat(_ *hub.Request, payload formatPayload) error {
	frameRate := timecode.FindRate(payload.FrameRate)
	hasSampleRate, hasFrameRate := payload.SampleRate != 0, payload.FrameRate != ""
	switch {
	case hasSampleRate && !slices.Contains(manualSampleRates, payload.SampleRate), hasFrameRate && !frameRate.IsKnown():
		return hub.NewError(hub.CodeInvalidRequest, "sampleRate %d or frameRate %.10q is not one of the console's", payload.SampleRate, payload.FrameRate)
	case hasSampleRate && !s.needsSampleRate(), hasFrameRate && s.link.FindParameter("sync.frameRate") != nil:
		return hub.NewError(hub.CodeUnsupported, "the %s determines its own rates", s.link.Profile().Name)
	}
	if hasSampleRate {
		s.transport.SetSampleRate(payload.SampleRate)
		s.requestMarkerPublish()
	}
	if hasFrameRate {
		s.transport.SetFrameRate(frameRate)
	}
	return nil
}

// needsSampleRate is true on a model that has several sample rates and does not report the song's.
func (s *Service) needsSampleRate() bool {
	profile := s.link.Profile()
	return profile != nil && profile.SampleRate == 0 && profile.FindParameter("song.sampleRate") == nil
}

func checkTime(seconds float64) error {
	if seconds < 0 || seconds >= timecode.SecondsPerDay {
		return hub.NewError("time_out_of_range", "time is %g s, expected 0 to below %d", seconds, timecode.SecondsPerDay)
	}
	return nil
}

func (s *Service) requireSampleRate() (int, error) {
	sampleRate := s.transport.GetSampleRate()
	switch {
	case sampleRate != 0:
		return sampleRate, nil
	case !s.needsSampleRate():
		return 0, hub.NewError(hub.CodeNotReady, "the sample rate has not been read")
	default:
		return 0, hub.NewError("sample_rate_unknown", "the console does not report its sample rate: send stateFormat first")
	}
}

// convertToBlocks returns the console's time for seconds, or for the playhead if seconds is nil.
func (s *Service) convertToBlocks(seconds *float64) (int, error) {
	sampleRate, err := s.requireSampleRate()
	if err != nil {
		return 0, err
	}
	if seconds == nil {
		position := s.transport.Position()
		if !position.IsKnown {
			return 0, hub.NewError("position_unknown", "the position is unknown until the console plays or locates")
		}
		seconds = &position.Seconds
	}
	if err := checkTime(*seconds); err != nil {
		return 0, err
	}
	return min(timecode.ConvertToBlocks(*seconds, sampleRate), timecode.ConvertToBlocks(timecode.SecondsPerDay, sampleRate)-1), nil
}

// getSeconds returns the time parameter at path in seconds, or false while it or the sample rate is unknown.
func (s *Service) getSeconds(path string) (float64, bool) {
	blockCount, isKnown := s.link.GetRaw(path)
	sampleRate := s.transport.GetSampleRate()
	if !isKnown || sampleRate == 0 {
		return 0, false
	}
	return timecode.ConvertBlocksToSeconds(blockCount, sampleRate), true
}

// cleanConsoleName trims name, and refuses one that the console cannot store.
func cleanConsoleName(name string) (string, error) {
	name = strings.TrimSpace(name)
	if strings.ContainsFunc(name, func(character rune) bool { return character < ' ' || character > '~' }) {
		return "", hub.NewError("name_not_storable", "name %.60q has a character outside printable ASCII", name).With("reason", "characters")
	}
	if len(name) > roland.NameSize {
		return "", hub.NewError("name_not_storable", "name has %d characters, expected at most %d", len(name), roland.NameSize).
			With("reason", "length").With("maximum", roland.NameSize)
	}
	return name, nil
}
