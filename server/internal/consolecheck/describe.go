package consolecheck

import (
	"fmt"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

var sectionLabels = map[string]string{
	"inputs": "Input", "tracks": "Track", "fxReturns": "FX return", "aux": "AUX", "auxPairs": "AUX pair", "dirs": "DIR",
}

// describeMove words a decoded move so that the owner can compare it with the panel: "Track 3: -6.0 dB".
func describeMove(profile *roland.Profile, change console.Change) string {
	return getChannelLabel(profile, change.Parameter) + ": " + describeValue(change.Parameter, change.Value.Raw)
}

func getChannelLabel(profile *roland.Profile, parameter *roland.Parameter) string {
	if label := profile.ChannelLabels[parameter.InstancePath]; label != "" {
		return label
	}
	if label := sectionLabels[parameter.Section()]; label != "" {
		return fmt.Sprintf("%s %d", label, parameter.Number)
	}
	return "Master"
}

func describeValue(parameter *roland.Parameter, raw int) string {
	switch {
	case parameter.Kind == roland.KindLevel && raw == roland.SilentLevel:
		return "silent"
	case parameter.Kind == roland.KindLevel:
		return fmt.Sprintf("%.1f dB", roland.ConvertLevelToDb(raw))
	case parameter.Kind == roland.KindSwitch && raw == 1:
		return "muted"
	case parameter.Kind == roland.KindSwitch:
		return "unmuted"
	}
	switch pan := parameter.ConvertToNumber(raw); {
	case pan < 0:
		return fmt.Sprintf("L%.0f", -pan)
	case pan > 0:
		return fmt.Sprintf("R%.0f", pan)
	default:
		return "centre"
	}
}
