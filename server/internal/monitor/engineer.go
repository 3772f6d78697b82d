package monitor

import (
	"fmt"
	"slices"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

type assignPayload struct {
	busPayload
	Name string `json:"name"`
}

// handleAssign gives a bus to a name, whoever held either before. It writes nothing.
func (s *Service) handleAssign(request *hub.Request, payload assignPayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	buses, err := s.findConnectedMixBuses(payload.AuxBusID)
	if err != nil {
		return err
	}
	current, named := s.findClaimOn(buses), s.findClaimByName(name)
	if current == nil || current != named {
		holder, meChannelIDs := s.findWaitingMusician(name)
		if named != nil {
			holder, meChannelIDs = named.device, named.Balance.MeChannelIDs
			s.removeClaim(named, "")
		}
		if current != nil {
			s.removeClaim(current, reasonReleased)
		}
		s.addClaim(buses[0], name, holder, meChannelIDs)
	}
	s.respondWhenStored(request)
	return nil
}

// findWaitingMusician returns the connected browser that has name and no bus, with its earlier "me" channels.
func (s *Service) findWaitingMusician(name string) (device, []string) {
	for _, client := range s.listMusicians() {
		if isSameName(client.Name, name) && s.findClaimBySession(client.SessionID) == nil {
			earlier, _ := s.findDeparture(client.SessionID)
			return getDevice(client), earlier.MeChannelIDs
		}
	}
	return device{}, nil
}

func (s *Service) findConnectedMixBuses(auxBusID int) ([]int, error) {
	if err := s.checkConnected(); err != nil {
		return nil, err
	}
	return s.findMixBuses(auxBusID)
}

func (s *Service) handleRelease(request *hub.Request, payload busPayload) error {
	busClaim := s.findClaim(func(busClaim *claim) bool { return slices.Contains(s.listClaimedBuses(busClaim), payload.AuxBusID) })
	if busClaim == nil {
		return hub.NewError(hub.CodeNotFound, "bus %d is not claimed", payload.AuxBusID)
	}
	s.removeClaim(busClaim, reasonReleased)
	s.respondWhenStored(request)
	return nil
}

type configurePayload struct {
	busPayload
	IsLocked *bool    `json:"isLocked"`
	MaxSend  *float64 `json:"maxSend"`
}

// handleConfigure sets a bus's lock or maximum. Locking ends a ramp.
// A lower maximum lowers the sends above it; a higher one raises nothing.
func (s *Service) handleConfigure(request *hub.Request, payload configurePayload) error {
	buses, err := s.findMixBuses(payload.AuxBusID)
	if err != nil {
		return err
	}
	settings := s.getSettings(buses)
	if payload.IsLocked != nil {
		if *payload.IsLocked && !settings.IsLocked {
			s.stopMoves(buses[0])
		}
		settings.IsLocked = *payload.IsLocked
	}
	if payload.MaxSend != nil {
		settings.MaxSend = roland.RoundWithin(*payload.MaxSend, 0, roland.MaxStep)
		if err := s.lowerSendsTo(buses, roland.ConvertStepToLevel(settings.MaxSend)); err != nil {
			return err
		}
	}
	for _, bus := range buses {
		s.hub.Values.Set(map[string]any{getBusSettingsPath(bus): settings})
	}
	s.followBus(buses[0])
	s.respondWhenStored(request)
	return nil
}

func (s *Service) lowerSendsTo(buses []int, maxRawSend int) error {
	if err := s.checkConnected(); err != nil {
		return err
	}
	writer, targets := s.writers[buses[0]], map[send]int{}
	for _, source := range s.listChannels(buses) {
		for _, feed := range source.sends {
			if level, _ := writer.getIntendedLevel(feed, s.link.GetValue); level > maxRawSend {
				targets[feed] = maxRawSend
			}
		}
	}
	return writer.apply(mixChange{targets: targets})
}

// handleCopyMainMix ramps a bus to the main mix: any bus for an engineer, their own for a musician.
func (s *Service) handleCopyMainMix(request *hub.Request, payload busPayload) (any, error) {
	if request.Client.Role == hub.Musician {
		busClaim, err := s.getWritableClaim(request, payload.AuxBusID)
		if err != nil {
			return nil, err
		}
		payload.AuxBusID = busClaim.Bus
	}
	buses, err := s.findConnectedMixBuses(payload.AuxBusID)
	if err != nil {
		return nil, err
	}
	change := s.buildMainMixChange(buses)
	if len(change.targets) == 0 {
		return nil, hub.NewError(codeSendUnknown, "no fader of the main mix is known").With("reason", "mainMix")
	}
	if err := s.writers[buses[0]].apply(change); err != nil {
		return nil, err
	}
	if busClaim := s.findClaimOn(buses); busClaim != nil {
		busClaim.Balance, busClaim.MixID, busClaim.IsAdjusted = newBalance(busClaim.Balance.MeChannelIDs), "", true
		s.followClaim(busClaim)
	}
	return nil, nil
}

func (s *Service) buildMainMixChange(buses []int) mixChange {
	change := mixChange{targets: map[send]int{}, isRamped: true}
	isPostFader := s.link.GetView(getPreFaderPath(buses[0])) == false
	maxRawSend := s.getMaxRawSend(buses)
	for _, source := range s.listChannels(buses) {
		level, isKnown := s.getMainMixLevel(source.id)
		if !isKnown {
			continue
		}
		if isPostFader && level > roland.SilentLevel {
			// The fader already scales a post-fader send.
			level = roland.ConvertStepToLevel(roland.UnityStep)
		}
		for _, feed := range source.sends {
			change.targets[feed] = min(level, maxRawSend)
		}
		if pan, hasPan := s.getPan(s.link.FindParameter(source.id + ".pan")); hasPan && source.pan != nil && level > roland.SilentLevel {
			change.pans = append(change.pans, buildPanWrite(source.pan, pan))
		}
	}
	return change
}

// getMainMixLevel returns the raw level at which the channel reaches the main mix.
func (s *Service) getMainMixLevel(channelID string) (rawLevel int, isKnown bool) {
	if s.link.IsOn(channelID+".mute") || s.link.GetView(channelID+".mainSend") == false || s.isReturnOfAbsentEffect(channelID) {
		return roland.SilentLevel, true
	}
	return s.getFaderLevel(channelID)
}

func (s *Service) isReturnOfAbsentEffect(channelID string) bool {
	fader := s.link.FindParameter(channelID + ".fader")
	return fader.Section() == "fxReturns" && fader.Number > s.link.CountEffects()
}

func getPreFaderPath(bus int) string {
	return fmt.Sprintf("aux.%d.preFader", bus)
}
