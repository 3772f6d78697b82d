package monitor

import (
	"fmt"
	"slices"

	"longthrow/server/internal/hub"
)

const (
	departuresPath = "monitors.departures"
	// maxDepartureCount is far above the number of musicians in one session.
	maxDepartureCount = 32
)

// The reasons for which a musician loses a claim.
const (
	reasonReleased       = "released"
	reasonTakenOver      = "takenOver"
	reasonDeclined       = "declined"
	reasonConsoleChanged = "consoleChanged"
)

// device is the browser that holds a claim.
type device struct {
	SessionID string `json:"sessionId"`
	Address   string `json:"address"`
}

// claim is a musician's ownership of a bus, with the mix on it.
type claim struct {
	// device is empty until the musician to whom the engineer assigned the bus picks their name.
	device
	Bus          int     `json:"bus"`
	MusicianName string  `json:"musicianName"`
	ModelID      string  `json:"modelId"`
	Balance      Balance `json:"balance"`
	// MixID is the saved mix that Balance equals, or "".
	MixID string `json:"mixId"`
	// Overwritten is the balance that a console scene or another song replaced.
	Overwritten *Balance `json:"overwritten"`
	// IsAdjusted means that the musician has changed the mix since Overwritten was set.
	IsAdjusted bool `json:"isAdjusted"`

	// isChanged means that the claim has to be stored and published.
	isChanged bool
}

// departure tells a browser why it has no bus, also after a reload.
type departure struct {
	SessionID    string   `json:"sessionId,omitempty"`
	Reason       string   `json:"reason"`
	MusicianName string   `json:"musicianName"`
	MeChannelIDs []string `json:"meChannelIds"`
}

func getDevice(client *hub.Client) device {
	return device{SessionID: client.SessionID, Address: client.Address}
}

func getClaimPath(bus int) string {
	return fmt.Sprintf("monitors.claims.%d", bus)
}

func (s *Service) loadClaims() {
	s.departures, _ = hub.GetValue[[]departure](s.hub.Values, departuresPath)
	for bus := 1; bus <= maxBusNumber; bus++ {
		if stored, isFound := hub.GetValue[claim](s.hub.Values, getClaimPath(bus)); isFound {
			stored.Balance = stored.Balance.clone()
			s.claims = append(s.claims, &stored)
		}
	}
}

func (s *Service) findClaim(isMatch func(*claim) bool) *claim {
	if index := slices.IndexFunc(s.claims, isMatch); index >= 0 {
		return s.claims[index]
	}
	return nil
}

func (s *Service) findClaimBySession(sessionID string) *claim {
	return s.findClaim(func(busClaim *claim) bool { return sessionID != "" && busClaim.SessionID == sessionID })
}

func (s *Service) findClaimByName(name string) *claim {
	return s.findClaim(func(busClaim *claim) bool { return isSameName(busClaim.MusicianName, name) })
}

// findClaimOn returns the claim on the mix that buses form.
func (s *Service) findClaimOn(buses []int) *claim {
	return s.findClaim(func(busClaim *claim) bool { return slices.Contains(buses, busClaim.Bus) })
}

func (s *Service) hasTwoClaims(buses []int) bool {
	return len(buses) == 2 && s.findClaimOn(buses[:1]) != nil && s.findClaimOn(buses[1:]) != nil
}

func (s *Service) listClaimedBuses(busClaim *claim) []int {
	return s.listMixBuses(busClaim.Bus)
}

func (s *Service) listMusicians() []*hub.Client {
	return slices.DeleteFunc(s.hub.ListClients(), func(client *hub.Client) bool { return client.Role != hub.Musician })
}

func (s *Service) listHolders(busClaim *claim) []*hub.Client {
	return slices.DeleteFunc(s.listMusicians(), func(client *hub.Client) bool { return client.SessionID != busClaim.SessionID })
}

// getOwnClaim returns the musician's claim. An auxBusID other than 0 must be one of its buses.
func (s *Service) getOwnClaim(request *hub.Request, auxBusID int) (*claim, error) {
	busClaim := s.findClaimBySession(request.Client.SessionID)
	switch {
	case busClaim == nil:
		return nil, hub.NewError(hub.CodeForbidden, "the client has claimed no bus")
	case auxBusID != 0 && !slices.Contains(s.listClaimedBuses(busClaim), auxBusID):
		return nil, hub.NewError(hub.CodeForbidden, "bus %d is not the claimed bus %d", auxBusID, busClaim.Bus)
	}
	return busClaim, nil
}

// getWritableClaim is getOwnClaim for a request that changes the sound.
func (s *Service) getWritableClaim(request *hub.Request, auxBusID int) (*claim, error) {
	busClaim, err := s.getOwnClaim(request, auxBusID)
	if err != nil {
		return nil, err
	}
	if s.getSettings(s.listClaimedBuses(busClaim)).IsLocked {
		return nil, hub.NewError(codeBusLocked, "bus %d is locked", busClaim.Bus)
	}
	return busClaim, s.checkConnected()
}

// addClaim creates a claim whose balance is what the console holds, so that it writes nothing.
func (s *Service) addClaim(bus int, name string, holder device, meChannelIDs []string) {
	added := &claim{Bus: bus, MusicianName: name, ModelID: s.link.Profile().ID, Balance: newBalance(meChannelIDs)}
	s.claims = append(s.claims, added)
	slices.SortFunc(s.claims, func(first, second *claim) int { return first.Bus - second.Bus })
	s.setHolder(added, holder)
	s.followClaim(added)
}

// setHolder gives the claim to another browser, and tells the one that had it.
func (s *Service) setHolder(busClaim *claim, holder device) {
	if busClaim.SessionID != holder.SessionID {
		s.recordDeparture(departure{busClaim.SessionID, reasonTakenOver, busClaim.MusicianName, busClaim.Balance.MeChannelIDs})
	}
	busClaim.device = holder
	s.deleteSessionEntries(holder.SessionID)
	s.markClaimsChanged()
}

// removeClaim frees the bus and leaves its sends as they are. An empty reason tells the musician nothing.
func (s *Service) removeClaim(busClaim *claim, reason string) {
	s.getWriter(busClaim.Bus).cancelMoves()
	s.claims = slices.DeleteFunc(s.claims, func(other *claim) bool { return other == busClaim })
	if reason != "" {
		s.recordDeparture(departure{busClaim.SessionID, reason, busClaim.MusicianName, busClaim.Balance.MeChannelIDs})
	}
	// The claim on the other bus of a linked pair now covers both.
	s.followBus(busClaim.Bus)
	s.markClaimsChanged()
}

func (s *Service) recordDeparture(added departure) {
	if added.SessionID == "" {
		return
	}
	s.deleteSessionEntries(added.SessionID)
	s.departures = append(s.departures[max(0, len(s.departures)-maxDepartureCount+1):], added)
}

// deleteSessionEntries drops the session's departure and its takeover request.
func (s *Service) deleteSessionEntries(sessionID string) {
	s.departures = slices.DeleteFunc(s.departures, func(entry departure) bool { return entry.SessionID == sessionID })
	s.takeovers = slices.DeleteFunc(s.takeovers, func(entry takeover) bool { return entry.SessionID == sessionID })
	s.markOverviewStale()
}

func (s *Service) findDeparture(sessionID string) (departure, bool) {
	index := slices.IndexFunc(s.departures, func(entry departure) bool { return entry.SessionID == sessionID })
	if index < 0 {
		return departure{}, false
	}
	return s.departures[index], true
}

func (s *Service) storeClaims() {
	values := map[string]any{departuresPath: s.departures}
	for bus := 1; bus <= maxBusNumber; bus++ {
		if busClaim := s.findClaimOn([]int{bus}); busClaim == nil {
			values[getClaimPath(bus)] = nil
		} else if busClaim.isChanged {
			values[getClaimPath(bus)] = busClaim
		}
	}
	s.hub.Values.Set(values)
}
