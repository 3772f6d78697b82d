package monitor

import (
	"fmt"
	"regexp"
	"strings"

	"longthrow/server/internal/mixer"
)

var sharedPathPattern = regexp.MustCompile(`^(monitors\.(buses|musicianNames)|(inputs|tracks|fxReturns|aux)\.\d+\.(name|colour)|inputs\.\d+\.recordTrack)$`)

// busView is an entry of `monitors.buses`.
type busView struct {
	ID    int   `json:"id"`
	Buses []int `json:"buses"`
	// Outputs is null when the console's routing is unknown.
	Outputs      []output `json:"outputs"`
	OtherUse     string   `json:"otherUse"`
	MusicianName string   `json:"musicianName"`
	IsOnline     bool     `json:"isOnline"`
	IsMuted      bool     `json:"isMuted"`
	busSettings
}

type takeoverView struct {
	ID           string `json:"id"`
	MusicianName string `json:"musicianName"`
}

// isSharedWithMusicians runs for every path of every patch, so it rejects most by their suffix.
func isSharedWithMusicians(path string) bool {
	isCandidate := strings.HasPrefix(path, "monitors.") || strings.HasSuffix(path, ".name") ||
		strings.HasSuffix(path, ".colour") || strings.HasSuffix(path, ".recordTrack")
	return isCandidate && sharedPathPattern.MatchString(path)
}

func isOverviewValue(path string) bool {
	return path == mutedBusesPath || strings.HasPrefix(path, BusSettingsPrefix) || strings.HasPrefix(mixer.GetControlPath(path), "aux.")
}

func (s *Service) markChanged(busClaim *claim) {
	busClaim.isChanged = true
	s.requestFlush()
}

func (s *Service) markOverviewStale() {
	s.isOverviewStale = true
	s.requestFlush()
}

func (s *Service) markClaimsChanged() {
	for _, busClaim := range s.claims {
		busClaim.isChanged = true
	}
	s.markOverviewStale()
}

// flush stores and publishes what has changed. A drag republishes only its own claim.
func (s *Service) flush() {
	s.storeClaims()
	if s.isOverviewStale {
		s.publishOverview()
	}
	for _, client := range s.listMusicians() {
		if busClaim := s.findClaimBySession(client.SessionID); s.isOverviewStale || busClaim != nil && busClaim.isChanged {
			s.publishToMusician(client, busClaim)
		}
	}
	s.isOverviewStale = false
	for _, busClaim := range s.claims {
		busClaim.isChanged = false
	}
}

func (s *Service) publishOverview() {
	state := s.hub.State
	views := []busView{}
	for _, buses := range s.listMixes() {
		views = append(views, s.describeBus(buses))
	}
	state.Publish("monitors.buses", views)
	for bus := 1; bus <= maxBusNumber; bus++ {
		path := fmt.Sprintf("aux.%d.musicianName", bus)
		if busClaim := s.findClaimOn(s.listMixBuses(bus)); busClaim != nil {
			state.Publish(path, busClaim.MusicianName)
		} else {
			state.Remove(path)
		}
	}
	overwrittenNames, takeovers := []string{}, []takeoverView{}
	for _, busClaim := range s.claims {
		if busClaim.Overwritten != nil {
			overwrittenNames = append(overwrittenNames, busClaim.MusicianName)
		}
	}
	for _, entry := range s.takeovers {
		takeovers = append(takeovers, takeoverView{ID: entry.clientID, MusicianName: entry.musicianName})
	}
	state.Publish("monitors.overwrittenNames", overwrittenNames)
	state.Publish("monitors.takeovers", takeovers)
	state.Publish("monitors.musicianNames", s.listMusicianNames())
	state.Publish("monitors.isMuted", s.areAllMuted())
	state.Publish("monitors.soloWarning", s.getSoloWarning())
	state.Publish("monitors.capacity", map[string]int{"mono": len(s.listAvailableMixes(false)), "stereo": len(s.listAvailableMixes(true))})
}

func (s *Service) describeBus(buses []int) busView {
	view := busView{
		ID: buses[0], Buses: buses, Outputs: s.listOutputs(buses), OtherUse: s.findOtherUse(buses),
		IsMuted: s.mixer.IsAuxMuted(buses[0]), busSettings: s.getSettings(buses),
	}
	if busClaim := s.findClaimOn(buses); busClaim != nil {
		view.MusicianName, view.IsOnline = busClaim.MusicianName, len(s.listHolders(busClaim)) > 0
	}
	return view
}

// listMusicianNames returns everyone who has a bus, is connected, or has a saved mix in this project.
func (s *Service) listMusicianNames() []string {
	names, isListed := []string{}, map[string]bool{}
	addName := func(name string) {
		if key := getNameKey(name); name != "" && !isListed[key] {
			names, isListed[key] = append(names, name), true
		}
	}
	for _, busClaim := range s.claims {
		addName(busClaim.MusicianName)
	}
	for _, client := range s.listMusicians() {
		addName(client.Name)
	}
	for _, mix := range s.mixes {
		addName(mix.Owner)
	}
	return names
}
