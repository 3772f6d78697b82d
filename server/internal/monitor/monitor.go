// Package monitor has the rules for musicians' headphone mixes.
//
// A musician claims a bus, and changes a Balance from which that bus's sends are
// computed. A send that anyone else moves is adopted into the Balance, so the two
// always agree, and the musician's next move changes only what it asks for.
package monitor

import (
	"context"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

const eventName = "monitor"

// The feature's own error codes.
const (
	codeBusInUse     = "bus_in_use"
	codeBusLocked    = "bus_locked"
	codeNameInUse    = "name_in_use"
	codeSendUnknown  = "send_unknown"
	codeNoHeadphones = "no_headphones"
)

// Claim says who listens to a bus.
type Claim struct {
	// Buses holds one bus, or both buses of a linked pair.
	Buses        []int
	MusicianName string
}

// Service is the feature's state on the event loop.
type Service struct {
	hub        *hub.Hub
	link       *console.Link
	mixer      *mixer.Service
	repository Repository

	// claims is in bus order.
	claims     []*claim
	departures []departure
	takeovers  []takeover
	// writers is indexed by bus number. A linked pair uses the writer of its odd bus.
	writers [maxBusNumber + 1]*sendWriter
	// mixes lists the open project's saved mixes, without their Balance.
	mixes []Mix
	// storageQueue lets musicians fill one slot of the loop's job queue, and leaves the rest for the engineer's saves.
	storageQueue eventloop.Queue

	isOverviewStale bool
	requestFlush    func()
}

// New loads the claims and the saved mixes, and registers the feature with the hub.
func New(ctx context.Context, h *hub.Hub, repository Repository, mixerService *mixer.Service) (*Service, error) {
	mixes, err := repository.ListMonitorMixes(ctx, h.GetProjectID())
	if err != nil {
		return nil, err
	}
	s := &Service{hub: h, link: h.Console, mixer: mixerService, repository: repository, mixes: mixes}
	s.requestFlush = h.Loop.Coalesce(s.flush)
	for bus := 1; bus <= maxBusNumber; bus++ {
		s.writers[bus] = newSendWriter(h, bus, func() { s.followBus(bus) })
	}
	s.loadClaims()
	s.registerMusicianActions()
	s.registerMixActions()
	s.registerEngineerActions()
	s.registerObservers()
	h.State.ShareWithMusicians(isSharedWithMusicians)
	s.publishOverview()
	return s, nil
}

// ListClaims returns the claims in bus order.
func (s *Service) ListClaims() []Claim {
	claims := make([]Claim, len(s.claims))
	for index, busClaim := range s.claims {
		claims[index] = Claim{Buses: s.listClaimedBuses(busClaim), MusicianName: busClaim.MusicianName}
	}
	return claims
}

func (s *Service) registerMusicianActions() {
	hub.HandleAsync(s.hub, eventName, "claim", hub.Musician, s.handleClaim)
	hub.HandleAsync(s.hub, eventName, "leave", hub.Musician, s.handleLeave)
	hub.Handle(s.hub, eventName, "set", hub.Musician, s.handleAdjust)
	hub.Handle(s.hub, eventName, "add", hub.Musician, s.handleAdd)
	hub.Handle(s.hub, eventName, "restore", hub.Musician, s.handleRestore)
	hub.Handle(s.hub, eventName, "dismissRestore", hub.Anyone, s.handleDismissRestore)
	hub.Handle(s.hub, eventName, "copyMainMix", hub.Anyone, s.handleCopyMainMix)
	s.hub.HandleMusicianSet(s.handleMusicianSet)
}

func (s *Service) registerEngineerActions() {
	hub.HandleAsync(s.hub, eventName, "assign", hub.Engineer, s.handleAssign)
	hub.HandleAsync(s.hub, eventName, "release", hub.Engineer, s.handleRelease)
	hub.HandleAsync(s.hub, eventName, "configure", hub.Engineer, s.handleConfigure)
	hub.HandleAsync(s.hub, eventName, "answerTakeover", hub.Engineer, s.handleAnswerTakeover)
	hub.HandleAsync(s.hub, eventName, "muteAll", hub.Engineer, s.handleMuteAll)
	hub.Handle(s.hub, eventName, "restoreAll", hub.Engineer, s.handleRestoreAll)
	hub.Handle(s.hub, eventName, "previewSetup", hub.Engineer, s.handlePreviewSetup)
	hub.Handle(s.hub, eventName, "applySetup", hub.Engineer, s.handleApplySetup)
	s.hub.HandleSet("aux.*.preFader", s.handlePreFaderSet)
	s.hub.HandleSet("auxPairs.*.linked", s.handleLinkSet)
}

func (s *Service) registerObservers() {
	s.link.ObserveChanges(s.followChanges)
	s.link.ObserveEvents(s.followEvent)
	s.hub.ObserveClients(s.followClient)
	s.hub.Values.Observe(func(paths []string) {
		if slices.Contains(paths, hub.ProjectIDPath) {
			s.reloadMixes()
		}
		if slices.ContainsFunc(paths, isOverviewValue) {
			s.stopMutedFaders()
			s.markOverviewStale()
		}
	})
	s.hub.ObserveRestore(func() {
		s.reloadMixes()
		// The locks and the maximums may have changed.
		for _, busClaim := range s.claims {
			s.stopMoves(busClaim.Bus)
		}
		s.markOverviewStale()
	})
}

// checkConnected refuses a change while the console's sends may differ from the bridge's copy.
func (s *Service) checkConnected() error {
	switch {
	case s.link.State() == console.StateDisconnected:
		return console.ErrDisconnected
	case s.link.State() != console.StateConnected:
		return console.ErrNotRead
	case !s.link.Profile().HasFeature("monitors"):
		return console.ErrUnsupported
	}
	return nil
}

// respondWhenStored answers request once the claims and the bus settings are on disk.
func (s *Service) respondWhenStored(request *hub.Request) {
	s.flush()
	s.hub.Values.Commit(func(err error) { request.Respond(nil, err) })
}
