// Package recorder has the rules for the transport, takes, regions, locators and
// markers, and guards a take against every change that would alter what it records.
package recorder

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder/markers"
	"longthrow/server/internal/recorder/transport"
	"longthrow/server/internal/roland"
)

const event = "transport"

// Service is the feature's state on the event loop.
type Service struct {
	hub       *hub.Hub
	link      *console.Link
	transport *transport.Transport
	markers   *markers.List

	pendingRecord *pendingRecord
	// isPlaybackConfirmed means that an engineer has said that this run of the transport is not a take.
	isPlaybackConfirmed bool
	publishedFeeds      map[string]bool

	markerRevision  int
	markerObservers []func()

	// The request functions publish once the current task has made all its changes.
	requestTransportPublish, requestMarkerPublish, requestFeedPublish func()
}

// New registers the feature with the hub.
func New(h *hub.Hub) *Service {
	s := &Service{hub: h, link: h.Console}
	s.requestTransportPublish = h.Loop.Coalesce(s.publishTransport)
	s.requestMarkerPublish = h.Loop.Coalesce(s.publishMarkers)
	s.requestFeedPublish = h.Loop.Coalesce(s.publishFeeds)
	s.transport = transport.New(h, s.handleTransportChange, s.cancelRecord)
	s.markers = markers.New(h.Loop, h.Console, s.requestMarkerPublish)

	h.Console.ObserveChanges(s.handleChanges)
	h.Console.ObserveEvents(s.handleEvent)
	h.AddGuard(s.guardTake)
	s.registerTransportActions()
	s.registerTrackActions()
	s.registerRegionActions()
	s.registerLocatorActions()
	s.registerMarkerActions()
	s.registerFormatActions()
	s.publishTransport()
	return s
}

// IsRunning reports whether the transport plays, records or winds.
func (s *Service) IsRunning() bool {
	return s.transport.State() != transport.Stopped
}

func (s *Service) handleTransportChange() {
	s.isPlaybackConfirmed = s.isPlaybackConfirmed && s.IsRunning()
	s.requestTransportPublish()
}

func (s *Service) handleChanges(changes []console.Change) {
	for _, change := range changes {
		if decidesTake(change.Parameter) {
			// A waiting Record was confirmed for the tracks and routing from before this change.
			s.failRecord(newRecordNotReadyError(change.Parameter.Path + " changed"))
		}
		switch change.Parameter.Category {
		case roland.CategoryRecorder:
			s.requestTransportPublish()
			s.requestFeedPublish()
		case roland.CategoryRouting, roland.CategorySend:
			s.requestFeedPublish()
		case roland.CategoryInfo:
			s.requestTransportPublish()
		}
	}
}

func (s *Service) handleEvent(linkEvent console.Event) {
	switch linkEvent.Kind {
	case console.EventLost:
		s.failRecord(console.ErrDisconnected)
	case console.EventSyncStarted:
		s.failRecord(newRecordNotReadyError("the console is being read again"))
	}
	s.requestTransportPublish()
	s.requestFeedPublish()
}

func (s *Service) publishTransport() {
	state, position := s.hub.State, s.transport.Position()
	state.Publish("transport.state", s.transport.State())
	state.Publish("transport.timeCode", s.transport.GetLabelRate().ConvertToLabel(position.Seconds).String())
	state.Publish("transport.seconds", position.Seconds)
	state.Publish("transport.isPositionKnown", position.IsKnown)
	state.Publish("transport.isTakeRunning", s.IsTakeRunning())
	state.Publish("transport.frameRate", s.transport.GetFrameRate().Name)
	state.Publish("transport.sampleRate", s.transport.GetSampleRate())
	state.Publish("transport.needsSampleRate", s.needsSampleRate())
	_, canRetake := s.findRetakePoint()
	state.Publish("transport.canRetake", canRetake)
}

// checkFeature refuses an action while the console is disconnected or lacks the feature.
func (s *Service) checkFeature(feature string) error {
	if s.link.State() == console.StateDisconnected {
		return console.ErrDisconnected
	}
	if profile := s.link.Profile(); !profile.HasFeature(feature) {
		return hub.NewError(hub.CodeUnsupported, "the %s has no feature %q", profile.Name, feature)
	}
	return nil
}

// handleAction registers an engineer's `transport` action, which needs feature and has no result.
func handleAction[Payload any](s *Service, action, feature string, handle func(*hub.Request, Payload) error) {
	hub.Handle(s.hub, event, action, hub.Engineer, func(request *hub.Request, payload Payload) (any, error) {
		if err := s.checkFeature(feature); err != nil {
			return nil, err
		}
		return nil, handle(request, payload)
	})
}

// handleAsyncAction is handleAction for a handler that either returns an error or later responds.
func handleAsyncAction[Payload any](s *Service, action, feature string, handle func(*hub.Request, Payload) error) {
	hub.HandleAsync(s.hub, event, action, hub.Engineer, func(request *hub.Request, payload Payload) error {
		if err := s.checkFeature(feature); err != nil {
			return err
		}
		return handle(request, payload)
	})
}
