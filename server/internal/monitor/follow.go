package monitor

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// followChanges keeps the balances equal to the console when something else moves a send.
func (s *Service) followChanges(changes []console.Change) {
	var changedBuses [maxBusNumber + 1]bool
	for _, change := range changes {
		switch parameter := change.Parameter; {
		case change.Source == console.SourceWrite && change.Tag == writeTag:
			s.markOwnChange(parameter)
		case parameter.Category == roland.CategorySend:
			for _, bus := range s.listAffectedBuses(parameter) {
				changedBuses[bus] = true
				s.cancelMovesOf(parameter, bus)
			}
		case parameter.Category == roland.CategoryBus && parameter.Section() == "auxPairs":
			for _, bus := range listPairBuses(parameter.Number) {
				changedBuses[bus] = true
				s.writers[bus].cancelMoves()
			}
			s.markOverviewStale()
		case parameter.Pattern == "fxReturns.*.source":
			// A return that no longer feeds back joins the mix again, with the send that it has by now.
			for bus := 1; bus <= maxBusNumber; bus++ {
				changedBuses[bus] = true
			}
			s.markOverviewStale()
		case parameter.Section() == "aux":
			s.followBusChange(change)
		case isOverviewChange(parameter):
			s.markOverviewStale()
		}
	}
	for bus, isChanged := range changedBuses {
		if isChanged {
			s.followBus(bus)
		}
	}
}

// followBusChange handles a parameter of the bus itself.
func (s *Service) followBusChange(change console.Change) {
	parameter := change.Parameter
	switch {
	case parameter.Kind == roland.KindLevel:
		s.getWriter(parameter.Number).cancelMove(send{level: parameter})
		// Only a move from or to silence can mute or unmute the bus.
		if min(change.Previous.Raw, change.Value.Raw) == roland.SilentLevel {
			s.markOverviewStale()
		}
	case parameter.Category == roland.CategoryBus:
		// A ramp's targets were chosen for the other position of the pre-fader switch.
		s.stopMoves(parameter.Number)
	case isOverviewChange(parameter):
		s.markOverviewStale()
	}
}

func isOverviewChange(parameter *roland.Parameter) bool {
	return parameter.Category == roland.CategoryRouting || parameter.Category == roland.CategorySolo ||
		parameter.Section() == "outputs" || parameter.Path == soloMuteTypePath
}

// listAffectedBuses returns the buses that a send's level, switch or pan belongs to.
func (s *Service) listAffectedBuses(parameter *roland.Parameter) []int {
	pattern, numbers := hub.ParsePath(parameter.Field())
	if pattern == "sendPans.*" && s.link.FindParameter(getLinkPath(1)) != nil {
		return listPairBuses(numbers[0])
	}
	return numbers
}

func (s *Service) cancelMovesOf(parameter *roland.Parameter, bus int) {
	if feed := findSend(s.link, parameter.InstancePath, bus); feed.hasParameter(parameter) {
		s.getWriter(bus).cancelMove(feed)
	}
}

func (s *Service) markOwnChange(parameter *roland.Parameter) {
	if parameter.Category != roland.CategorySend {
		return
	}
	if busClaim := s.findClaimOn(s.listMixBuses(s.listAffectedBuses(parameter)[0])); busClaim != nil {
		s.markChanged(busClaim)
	}
}

// getWriter returns the writer of the mix that bus belongs to.
func (s *Service) getWriter(bus int) *sendWriter {
	return s.writers[s.listMixBuses(bus)[0]]
}

// stopMoves leaves the sends of the mix that bus belongs to where they are.
func (s *Service) stopMoves(bus int) {
	s.getWriter(bus).cancelMoves()
	s.followBus(bus)
}

func (s *Service) followBus(bus int) {
	if busClaim := s.findClaimOn(s.listMixBuses(bus)); busClaim != nil {
		s.followClaim(busClaim)
	}
}

// followClaim adopts the sends that differ from the claim's balance. During a sync the
// balance stays as it was, so that finishSync can tell whether it was overwritten.
func (s *Service) followClaim(busClaim *claim) {
	if s.link.State() == console.StateConnected && s.adoptConsole(busClaim, s.link.GetValue) {
		busClaim.MixID = ""
	}
	s.markChanged(busClaim)
}

// adoptConsole makes the balance agree with read, and reports whether a send that it knew has changed.
func (s *Service) adoptConsole(busClaim *claim, read valueReader) (hasChanged bool) {
	buses := s.listClaimedBuses(busClaim)
	writer, maxRawSend := s.writers[buses[0]], s.getMaxRawSend(buses)
	clear(busClaim.Balance.Pans)
	for _, source := range s.listChannels(buses) {
		actual := listIntendedLevels(writer, source, read)
		expected := busClaim.Balance.computeSends(source.id, len(buses))
		isExpected := func(rawSend, actualRawSend int) bool {
			return limitSend(rawSend, actualRawSend, maxRawSend) == actualRawSend
		}
		if !slices.EqualFunc(expected, actual, isExpected) {
			busClaim.Balance.adoptSends(source.id, actual)
			hasChanged = hasChanged || expected != nil
		}
		if pan, isKnown := s.getPan(source.pan); isKnown {
			busClaim.Balance.Pans[source.id] = pan
		}
	}
	return hasChanged
}

// listIntendedLevels returns the channel's raw send to each bus, or nil if one is unknown.
func listIntendedLevels(writer *sendWriter, source channel, read valueReader) []int {
	levels := make([]int, len(source.sends))
	for index, feed := range source.sends {
		level, isKnown := writer.getIntendedLevel(feed, read)
		if !isKnown {
			return nil
		}
		levels[index] = level
	}
	return levels
}

func (s *Service) followEvent(event console.Event) {
	switch event.Kind {
	case console.EventProfileChanged, console.EventLost, console.EventSyncStarted:
		for _, writer := range s.writers[1:] {
			writer.cancelMoves()
		}
		s.releaseClaimsOfOtherModels()
		s.revertAdoptions(event.Overwritten)
		s.markClaimsChanged()
	case console.EventSynced:
		s.finishSync()
	default:
		s.markOverviewStale()
	}
}

func (s *Service) releaseClaimsOfOtherModels() {
	for _, busClaim := range slices.Clone(s.claims) {
		if profile := s.link.Profile(); profile != nil && busClaim.ModelID != profile.ID {
			s.removeClaim(busClaim, reasonConsoleChanged)
		}
	}
}

// revertAdoptions takes back the changes that were adopted before they were recognised as a scene recall.
func (s *Service) revertAdoptions(earlierValues map[*roland.Parameter]roland.Value) {
	if len(earlierValues) == 0 {
		return
	}
	for _, busClaim := range s.claims {
		s.adoptConsole(busClaim, s.overlayValues(earlierValues))
	}
}
