package monitor

import (
	"fmt"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// claimView is a musician's `monitor.claim`.
type claimView struct {
	AuxBusID     int      `json:"auxBusId"`
	Name         string   `json:"name"`
	MeChannelIDs []string `json:"meChannelIds"`
	// PanField is the field under a channel id that pans it in this mix, or "" for a mono mix.
	PanField string `json:"panField"`
}

type mixView struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// publishToMusician updates what only this client sees. busClaim is nil while it has no bus.
func (s *Service) publishToMusician(client *hub.Client, busClaim *claim) {
	if s.isOverviewStale {
		// The bus or the model may have changed. What is published again unchanged is not sent.
		client.State.RemovePrefix("monitor.")
		for _, section := range sourceSections {
			client.State.RemovePrefix(section + ".")
		}
		client.State.Publish("monitor.isAwaitingApproval", s.isAwaitingApproval(client.SessionID))
		s.publishIdentity(client, busClaim)
	}
	if busClaim != nil {
		s.publishBalance(client.State, busClaim)
	}
}

func (s *Service) publishIdentity(client *hub.Client, busClaim *claim) {
	if busClaim == nil {
		client.Detail = ""
		client.State.Publish("monitor.claim", nil)
		if earlier, isFound := s.findDeparture(client.SessionID); isFound {
			client.Name, earlier.SessionID = earlier.MusicianName, ""
			client.State.Publish("monitor.departure", earlier)
		}
		return
	}
	buses := s.listClaimedBuses(busClaim)
	client.Name, client.Detail = busClaim.MusicianName, formatBuses(buses)
	mixes := []mixView{}
	for _, mix := range s.mixes {
		if isSameName(mix.Owner, busClaim.MusicianName) {
			mixes = append(mixes, mixView{ID: mix.ID, Name: mix.Name})
		}
	}
	client.State.Publish("monitor.mixes", mixes)
}

func formatBuses(buses []int) string {
	if len(buses) == 2 {
		return fmt.Sprintf("AUX %d/%d", buses[0], buses[1])
	}
	return fmt.Sprintf("AUX %d", buses[0])
}

func (s *Service) publishBalance(state *hub.State, busClaim *claim) {
	balance, buses := busClaim.Balance, s.listClaimedBuses(busClaim)
	state.Publish("monitor.claim", claimView{AuxBusID: buses[0], Name: busClaim.MusicianName, MeChannelIDs: balance.MeChannelIDs, PanField: s.getPanField(buses)})
	state.Publish("monitor.meLevel", balance.MeLevel)
	state.Publish("monitor.bandLevel", balance.BandLevel)
	state.Publish("monitor.mixId", busClaim.MixID)
	state.Publish("monitor.canRestore", busClaim.Overwritten != nil)
	state.Publish("monitor.isRamping", s.writers[buses[0]].isRamping())

	channels := s.listChannels(buses)
	isUnknown := func(channelID string) bool {
		_, isKnown := balance.Sources[channelID]
		return !isKnown
	}
	publishChannelList(state, "monitor.unknownChannelIds", channels, isUnknown)
	publishChannelList(state, "monitor.silentChannelIds", channels, balance.isSilent)
	publishChannelList(state, "monitor.activeChannelIds", channels, func(channelID string) bool { return !isUnknown(channelID) && !balance.isSilent(channelID) })
	for _, source := range channels {
		state.Publish("monitor.trims."+source.id, balance.Trims[source.id])
		s.publishParameter(state, source.pan)
		for _, feed := range source.sends {
			s.publishParameter(state, feed.level)
			s.publishParameter(state, feed.onSwitch)
		}
	}
}

func (s *Service) publishParameter(state *hub.State, parameter *roland.Parameter) {
	if parameter == nil {
		return
	}
	if value, isKnown := s.link.GetValue(parameter); isKnown {
		state.Publish(parameter.Path, parameter.ConvertToView(value))
	} else {
		state.Remove(parameter.Path)
	}
}

// publishChannelList publishes the ids of the channels that isMatch accepts.
func publishChannelList(state *hub.State, path string, channels []channel, isMatch func(channelID string) bool) {
	channelIDs := []string{}
	for _, source := range channels {
		if isMatch(source.id) {
			channelIDs = append(channelIDs, source.id)
		}
	}
	state.Publish(path, channelIDs)
}
