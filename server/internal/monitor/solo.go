package monitor

import (
	"slices"

	"longthrow/server/internal/roland"
)

const soloMuteTypePath = "options.soloMuteType"

// doesSoloReachBuses reports whether the engineer's solos and mutes also silence the AUX sends.
func (s *Service) doesSoloReachBuses() bool {
	return s.link.GetText(soloMuteTypePath) == "allBuses"
}

// getSoloWarning returns "active" while a solo silences a musician's headphones, "possible"
// while one would, and otherwise "". A bus's solo only selects the monitor source, so it does not count.
func (s *Service) getSoloWarning() string {
	isSoloed := func(parameter *roland.Parameter) bool {
		return parameter.Category == roland.CategorySolo && s.link.IsOn(parameter.Path)
	}
	switch {
	case len(s.claims) == 0 || !s.doesSoloReachBuses():
		return ""
	case slices.ContainsFunc(s.link.Profile().Parameters, isSoloed):
		return "active"
	default:
		return "possible"
	}
}
