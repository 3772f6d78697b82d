package routing

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// guardClaimedBuses asks before any edit, an undo or a recall included, repatches a musician's bus.
func (s *Service) guardClaimedBuses(request *hub.Request, edit hub.Edit) error {
	if request == nil || request.IsConfirmed {
		return nil
	}
	if names := s.listAffectedMusicians(edit.Writes); len(names) > 0 {
		return hub.NewConfirmationError("claimedBus").With("musicianNames", names)
	}
	return nil
}

// listAffectedMusicians returns the musicians whose bus the writes take off an output, or send to an effect or a track.
func (s *Service) listAffectedMusicians(writes []console.Write) []string {
	var names []string
	for _, write := range writes {
		if write.Parameter.Category != roland.CategoryRouting {
			continue
		}
		for _, claim := range s.monitors.ListClaims() {
			isAffected := slices.ContainsFunc(claim.Buses, func(bus int) bool { return s.repatchesBus(patch{write}, bus) })
			if isAffected && !slices.Contains(names, claim.MusicianName) {
				names = append(names, claim.MusicianName)
			}
		}
	}
	return names
}

func (s *Service) repatchesBus(candidate patch, bus int) bool {
	current := s.link.GetText(candidate.Parameter.Path)
	if candidate.isOff() || current == candidate.getChoice() {
		return false
	}
	if candidate.Parameter.Section() == "outputs" {
		return current == formatID("auxPairs", (bus+1)/2)
	}
	sourceID, _ := candidate.getEnds()
	return sourceID == formatID("aux", bus)
}
