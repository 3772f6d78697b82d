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
	kept := named
	if kept == nil {
		kept = own
	}
	if err := s.checkAddressLimit(request.Client.Address, own, kept); err != nil {
		return err
	}
	isSameBus := kept != nil && (payload.AuxBusID == 0 || slices.Contains(s.listClaimedBuses(kept), payload.AuxBusID))
	if !isSameBus {
		if err := s.checkClaimable(payload.AuxBusID, own); err != nil {
			return err
		}
	}
	meChannelIDs, err := s.resolveMeChannels(payload.MeChannelIDs, kept)
	if err != nil {
		return err
	}

	if own != nil && own != kept {
		s.removeClaim(own, "")
	}
	if kept != nil {
		kept.MusicianName = name
		s.setHolder(kept, getDevice(request.Client))
		s.setMeChannels(kept, meChannelIDs)
	}
	if !isSameBus {
		if kept != nil {
			s.removeClaim(kept, "")
		}
		s.addClaim(s.listMixBuses(payload.AuxBusID)[0], name, getDevice(request.Client), meChannelIDs)
	}
	s.respondWhenStored(request)
	return nil
}

func (s *Service) checkAddressLimit(address string, own, kept *claim) error {
	if parsed, err := netip.ParseAddr(address); err == nil && parsed.IsLoopback() {
		return nil
	}
	if other := s.findClaim(func(held *claim) bool { return held.Address == address && held != own && held != kept }); other != nil {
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
	if held := s.findClaimOn(buses); held != nil && held != own {
		return hub.NewError(codeBusInUse, "bus %d is claimed", auxBusID).With("musicianName", held.MusicianName)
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
func (s *Service) resolveMeChannels(chosenIDs []string, kept *claim) ([]string, error) {
	if kept != nil && (chosenIDs == nil || slices.Equal(chosenIDs, kept.Balance.MeChannelIDs)) {
		return kept.Balance.MeChannelIDs, nil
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
func (s *Service) setMeChannels(held *claim, meChannelIDs []string) {
	if !slices.Equal(held.Balance.MeChannelIDs, meChannelIDs) {
		held.Balance.MeChannelIDs, held.MixID = meChannelIDs, ""
		s.followClaim(held)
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
	if held := s.findClaimBySession(sessionID); held != nil && !s.isAwaitingApproval(sessionID) {
		s.removeClaim(held, "")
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
	} else if held := s.findClaimBySession(client.SessionID); held != nil {
		held.device = getDevice(client)
		s.markChanged(held)
	}
	s.markOverviewStale()
}
