package monitor

import (
	"net/netip"
	"slices"
	"strings"

	"longthrow/server/internal/hub"
)

// takeover is a request for a name whose holder is online. It lasts while its client is connected.
type takeover struct {
	device
	clientID     string
	musicianName string
}

type claimPayload struct {
	// AuxBusID and MeChannelIDs may be omitted to keep those of the name's claim.
	AuxBusID     int      `json:"auxBusId"`
	Name         string   `json:"name"`
	MeChannelIDs []string `json:"meChannelIds"`
}

// handleClaim claims a bus, changes the client's own claim, or regains the claim of a name.
func (s *Service) handleClaim(request *hub.Request, payload claimPayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	own, named := s.findClaimBySession(request.Client.SessionID), s.findClaimByName(name)
	if named != nil && named != own && len(s.listHolders(named)) > 0 {
		return s.requestTakeover(request.Client, named, payload.AuxBusID)
	}
	retained := named
	if retained == nil {
		retained = own
	}
	if err := s.checkAddressLimit(request.Client.Address, own, retained); err != nil {
		return err
	}
	isSameBus := retained != nil && (payload.AuxBusID == 0 || slices.Contains(s.listClaimedBuses(retained), payload.AuxBusID))
	if !isSameBus {
		if err := s.checkClaimable(payload.AuxBusID, own); err != nil {
			return err
		}
	}
	meChannelIDs, err := s.resolveMeChannels(payload.MeChannelIDs, retained)
	if err != nil {
		return err
	}

	if own != nil && own != retained {
		s.removeClaim(own, "")
	}
	if retained != nil {
		retained.MusicianName = name
		s.setHolder(retained, getDevice(request.Client))
		s.setMeChannels(retained, meChannelIDs)
	}
	if !isSameBus {
		if retained != nil {
			s.removeClaim(retained, "")
		}
		s.addClaim(s.listMixBuses(payload.AuxBusID)[0], name, getDevice(request.Client), meChannelIDs)
	}
	s.respondWhenStored(request)
	return nil
}

func (s *Service) checkAddressLimit(address string, own, retained *claim) error {
	if parsed, err := netip.ParseAddr(address); err == nil && parsed.IsLoopback() {
		return nil
	}
	if other := s.findClaim(func(busClaim *claim) bool {
		return busClaim.Address == address && busClaim != own && busClaim != retained
	}); other != nil {
		return hub.NewLimitError("claimsPerAddress", 1).With("musicianName", other.MusicianName)
	}
	return nil
}

// checkClaimable returns nil if a musician, whose current claim is own, may take the bus.
func (s *Service) checkClaimable(auxBusID int, own *claim) error {
	if err := s.checkConnected(); err != nil {
		return err
	}
	buses, err := s.findMixBuses(auxBusID)
	if err != nil {
		return err
	}
	if busClaim := s.findClaimOn(buses); busClaim != nil && busClaim != own {
		return hub.NewError(codeBusInUse, "bus %d is claimed", auxBusID).With("musicianName", busClaim.MusicianName)
	}
	if s.getSettings(buses).IsLocked {
		return hub.NewError(codeBusLocked, "bus %d is locked", auxBusID)
	}
	if otherUse := s.findOtherUse(buses); otherUse != "" {
		return hub.NewError(hub.CodeForbidden, "bus %d has the use %q, so only the engineer assigns it", auxBusID, otherUse).With("reason", "reservedBus")
	}
	return nil
}

// resolveMeChannels checks the chosen channels, and adds the track to which each input records.
func (s *Service) resolveMeChannels(chosenIDs []string, retained *claim) ([]string, error) {
	if retained != nil && (chosenIDs == nil || slices.Equal(chosenIDs, retained.Balance.MeChannelIDs)) {
		return retained.Balance.MeChannelIDs, nil
	}
	if err := s.checkConnected(); err != nil {
		return nil, err
	}
	if err := checkChannelIDs(chosenIDs); err != nil {
		return nil, hub.NewError(hub.CodeInvalidRequest, "meChannelIds: %v", err)
	}
	meChannelIDs := []string{}
	for _, channelID := range chosenIDs {
		if s.link.FindParameter(channelID+".fader") == nil {
			return nil, hub.NewError(hub.CodeInvalidRequest, "meChannelIds: the console has no channel %s", channelID)
		}
		meChannelIDs = appendMissing(meChannelIDs, channelID)
		if trackID := s.link.GetText(channelID + ".recordTrack"); strings.HasPrefix(channelID, "inputs.") && strings.HasPrefix(trackID, "tracks.") {
			meChannelIDs = appendMissing(meChannelIDs, trackID)
		}
	}
	return meChannelIDs, nil
}

func appendMissing(elements []string, element string) []string {
	if slices.Contains(elements, element) {
		return elements
	}
	return append(elements, element)
}

// setMeChannels moves channels between Me and Band without changing their sends.
func (s *Service) setMeChannels(busClaim *claim, meChannelIDs []string) {
	if !slices.Equal(busClaim.Balance.MeChannelIDs, meChannelIDs) {
		busClaim.Balance.MeChannelIDs, busClaim.MixID = meChannelIDs, ""
		s.followClaim(busClaim)
	}
}

// requestTakeover asks the engineers, and returns the refusal that stands until one approves.
func (s *Service) requestTakeover(client *hub.Client, named *claim, auxBusID int) error {
	s.deleteSessionEntries(client.SessionID)
	s.takeovers = append(s.takeovers, takeover{device: getDevice(client), clientID: client.ID, musicianName: named.MusicianName})
	code := codeNameInUse
	if slices.Contains(s.listClaimedBuses(named), auxBusID) {
		code = codeBusInUse
	}
	return hub.NewError(code, "the holder of name %q is online", named.MusicianName).With("reason", "awaitingApproval")
}

type answerTakeoverPayload struct {
	ID         string `json:"id"`
	IsApproved bool   `json:"isApproved"`
}

func (s *Service) handleAnswerTakeover(request *hub.Request, payload answerTakeoverPayload) error {
	index := slices.IndexFunc(s.takeovers, func(entry takeover) bool { return entry.clientID == payload.ID })
	if index < 0 {
		return hub.NewError(hub.CodeNotFound, "takeover %.40q does not exist", payload.ID)
	}
	answered := s.takeovers[index]
	own, named := s.findClaimBySession(answered.SessionID), s.findClaimByName(answered.musicianName)
	if payload.IsApproved && named != nil {
		if own != nil && own != named {
			s.removeClaim(own, "")
		}
		s.setHolder(named, answered.device)
	} else {
		s.recordDeparture(departure{SessionID: answered.SessionID, Reason: reasonDeclined, MusicianName: answered.musicianName})
	}
	s.respondWhenStored(request)
	return nil
}

// handleLeave withdraws the client's takeover request, or else gives up its claim.
func (s *Service) handleLeave(request *hub.Request, _ struct{}) error {
	sessionID := request.Client.SessionID
	if busClaim := s.findClaimBySession(sessionID); busClaim != nil && !s.isAwaitingApproval(sessionID) {
		s.removeClaim(busClaim, "")
	}
	s.deleteSessionEntries(sessionID)
	s.respondWhenStored(request)
	return nil
}

func (s *Service) isAwaitingApproval(sessionID string) bool {
	return slices.ContainsFunc(s.takeovers, func(entry takeover) bool { return entry.SessionID == sessionID })
}

func (s *Service) followClient(client *hub.Client, event hub.ClientEvent) {
	if client.Role != hub.Musician {
		return
	}
	if event == hub.ClientLeft {
		s.takeovers = slices.DeleteFunc(s.takeovers, func(entry takeover) bool { return entry.clientID == client.ID })
	} else if busClaim := s.findClaimBySession(client.SessionID); busClaim != nil {
		busClaim.device = getDevice(client)
		s.markChanged(busClaim)
	}
	s.markOverviewStale()
}
