package monitor

import (
	"maps"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// addedBase puts an added channel at -5 dB while its fader is at initialLevel.
const addedBase = 102

type busPayload struct {
	AuxBusID int `json:"auxBusId"`
}

type adjustPayload struct {
	busPayload
	MeLevel   *float64 `json:"meLevel"`
	BandLevel *float64 `json:"bandLevel"`
	// Trims holds only the channels to change.
	Trims map[string]float64 `json:"trims"`
}

func (s *Service) handleAdjust(request *hub.Request, payload adjustPayload) (any, error) {
	busClaim, err := s.getWritableClaim(request, payload.AuxBusID)
	if err != nil {
		return nil, err
	}
	balance := busClaim.Balance.clone()
	if payload.MeLevel != nil {
		balance.MeLevel = roland.RoundWithin(*payload.MeLevel, 0, maxLevel)
	}
	if payload.BandLevel != nil {
		balance.BandLevel = roland.RoundWithin(*payload.BandLevel, 0, maxLevel)
	}
	if err := s.checkMixChannels(busClaim, slices.Collect(maps.Keys(payload.Trims))); err != nil {
		return nil, err
	}
	for channelID, trim := range payload.Trims {
		if _, isKnown := balance.Sources[channelID]; !isKnown {
			return nil, hub.NewError(codeSendUnknown, "trims: the send of %s is unknown", channelID).With("channelId", channelID)
		}
		balance.setTrim(channelID, roland.RoundWithin(trim, -maxTrim, maxTrim))
	}
	return nil, s.applyBalance(busClaim, balance, mixChange{})
}

type addPayload struct {
	busPayload
	ChannelIDs []string `json:"channelIds"`
}

// handleAdd ramps up those of the channels that are silent or unknown.
func (s *Service) handleAdd(request *hub.Request, payload addPayload) (any, error) {
	busClaim, err := s.getWritableClaim(request, payload.AuxBusID)
	if err != nil {
		return nil, err
	}
	if err := s.checkMixChannels(busClaim, payload.ChannelIDs); err != nil {
		return nil, err
	}
	balance := busClaim.Balance.clone()
	for _, channelID := range payload.ChannelIDs {
		if _, isKnown := balance.Sources[channelID]; !isKnown || balance.isSilent(channelID) {
			balance.Sources[channelID] = Source{Base: addedBase, RawSend: roland.SilentLevel}
			balance.setTrim(channelID, 0)
		}
	}
	return nil, s.applyBalance(busClaim, balance, mixChange{isRamped: true})
}

func (s *Service) checkMixChannels(busClaim *claim, channelIDs []string) error {
	if len(channelIDs) == 0 {
		return nil
	}
	channels := s.listChannels(s.listClaimedBuses(busClaim))
	for _, channelID := range channelIDs {
		if _, isFound := findChannel(channels, channelID); !isFound {
			return hub.NewError(hub.CodeForbidden, "channel %.40q has no send to bus %d", channelID, busClaim.Bus)
		}
	}
	return nil
}

// applyBalance adds the sends of balance to change, writes it, and makes balance the claim's.
func (s *Service) applyBalance(busClaim *claim, balance Balance, change mixChange) error {
	buses := s.listClaimedBuses(busClaim)
	writer, maxRawSend := s.writers[buses[0]], s.getMaxRawSend(buses)
	change.targets = map[send]int{}
	for _, source := range s.listChannels(buses) {
		for index, rawSend := range balance.computeSends(source.id, len(buses)) {
			intended, isKnown := writer.getIntendedLevel(source.sends[index], s.link.GetValue)
			if target := limitSend(rawSend, intended, maxRawSend); target != intended || !isKnown {
				change.targets[source.sends[index]] = target
			}
		}
	}
	if err := writer.apply(change); err != nil {
		return err
	}
	busClaim.Balance, busClaim.MixID, busClaim.IsAdjusted = balance, "", true
	s.markChanged(busClaim)
	return nil
}

// limitSend keeps a musician from raising a send above the maximum. One that the engineer put above it may stay there.
func limitSend(rawSend, currentRawSend, maxRawSend int) int {
	return min(rawSend, max(maxRawSend, currentRawSend))
}

// recallBalance ramps the claimed bus to saved, which may come from another bus or another model.
func (s *Service) recallBalance(busClaim *claim, saved Balance) error {
	balance := saved.clone()
	change := mixChange{isRamped: true}
	for _, source := range s.listChannels(s.listClaimedBuses(busClaim)) {
		if pan, isSaved := balance.Pans[source.id]; isSaved && source.pan != nil {
			change.pans = append(change.pans, buildPanWrite(source.pan, pan))
		}
	}
	if err := s.applyBalance(busClaim, balance, change); err != nil {
		return err
	}
	// The channels that saved lacks keep their sends.
	s.followClaim(busClaim)
	s.setOverwritten(busClaim, nil)
	return nil
}

// handleMusicianSet admits only the level, switch and pan of a send to the musician's own bus.
func (s *Service) handleMusicianSet(request *hub.Request, set hub.Set) (hub.Edit, error) {
	busClaim, err := s.getOwnClaim(request, 0)
	if err != nil {
		return hub.Edit{}, err
	}
	buses := s.listClaimedBuses(busClaim)
	feed, isOwn := findSetTarget(s.listChannels(buses), set.Path)
	if !isOwn && s.link.Profile() != nil {
		return hub.Edit{}, hub.NewError(hub.CodeForbidden, "set %s: not a send to bus %d", set.Path, busClaim.Bus)
	}
	if _, err := s.getWritableClaim(request, 0); err != nil {
		return hub.Edit{}, err
	}
	write, err := s.hub.BuildWrite(set.Path, set.Value)
	if err != nil {
		return hub.Edit{}, err
	}
	busClaim.MixID, busClaim.IsAdjusted = "", true
	return s.buildSendEdit(buses, feed, write)
}

// findSetTarget returns the send that path belongs to, which is empty for a pan.
func findSetTarget(channels []channel, path string) (send, bool) {
	for _, source := range channels {
		if source.pan != nil && source.pan.Path == path {
			return send{}, true
		}
		for _, feed := range source.sends {
			if path == feed.level.Path || path == roland.GetDbPath(feed.level.Path) || feed.onSwitch != nil && path == feed.onSwitch.Path {
				return feed, true
			}
		}
	}
	return send{}, false
}

// buildSendEdit returns a musician's write as an edit, unless it makes a switched-off send audible: the writer does that.
func (s *Service) buildSendEdit(buses []int, feed send, write console.Write) (hub.Edit, error) {
	writer := s.writers[buses[0]]
	isSwitchOff := write.Parameter == feed.onSwitch && write.Value.Raw == 0
	if feed.level == nil || isSwitchOff {
		return writer.buildEdit([]console.Write{write}, ""), nil
	}
	level := write.Value
	if write.Parameter == feed.onSwitch {
		level, _ = s.link.GetValue(feed.level)
	}
	audible, _ := feed.getAudibleLevel(s.link.GetValue)
	target := limitSend(level.Raw, audible, s.getMaxRawSend(buses))
	if write.Parameter == feed.level {
		write.Value.Raw = target
	}
	if !feed.isOff(s.link.GetValue) || target == roland.SilentLevel {
		writer.cancelMove(feed)
		s.followBus(buses[0])
		return writer.buildEdit([]console.Write{write}, ""), nil
	}
	err := writer.apply(mixChange{targets: map[send]int{feed: target}})
	s.followBus(buses[0])
	return writer.buildEdit(nil, ""), err
}
