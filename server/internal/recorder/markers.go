package recorder

import (
	"errors"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder/markers"
	"longthrow/server/internal/timecode"
)

// Marker is a named time of the console's song.
type Marker struct {
	// Seconds counts from the start of the song.
	Seconds float64 `json:"seconds"`
	// Name is "" for an unnamed marker.
	Name string `json:"name"`
}

type addMarkerPayload struct {
	// Seconds is nil for the playhead.
	Seconds *float64 `json:"seconds"`
	Name    string   `json:"name"`
}

type markerPayload struct {
	Time *int   `json:"time"`
	Name string `json:"name"`
}

// ListMarkers returns the song's markers in time order. isComplete is false until all
// their times and names have been read, and while the sample rate is unknown.
func (s *Service) ListMarkers() (list []Marker, isComplete bool) {
	sampleRate := s.transport.GetSampleRate()
	if sampleRate == 0 {
		return nil, false
	}
	for _, marker := range s.markers.Markers() {
		list = append(list, Marker{Seconds: timecode.ConvertBlocksToSeconds(marker.Time, sampleRate), Name: marker.Name})
	}
	return list, s.markers.Status() == markers.Complete
}

// ObserveMarkers registers observer, which runs whenever the result of ListMarkers may have changed.
func (s *Service) ObserveMarkers(observer func()) {
	s.markerObservers = append(s.markerObservers, observer)
}

// AddMissingMarkers adds those of list that the console lacks, and then calls done. It deletes
// and renames none, and leaves out a name that the console cannot store.
func (s *Service) AddMissingMarkers(list []Marker, done func(error)) {
	if err := s.checkFeature("markers"); err != nil || len(list) == 0 {
		done(err)
		return
	}
	blockTime, err := s.convertToBlocks(&list[0].Seconds)
	if err != nil {
		done(err)
		return
	}
	name, _ := s.cleanMarkerName(list[0].Name)
	s.markers.Add(blockTime, name, func(err error) {
		if refusal, isRefusal := errors.AsType[*hub.Error](err); err != nil && (!isRefusal || refusal.Code != markers.CodeTooNear) {
			done(err)
			return
		}
		s.AddMissingMarkers(list[1:], done)
	})
}

// publishMarkers tells clients only that the list changed, which keeps 1,000 markers out of snapshots and patches.
func (s *Service) publishMarkers() {
	s.markerRevision++
	s.hub.State.Publish("markers.revision", s.markerRevision)
	s.hub.State.Publish("markers.status", s.markers.Status())
	for _, observer := range s.markerObservers {
		observer()
	}
}

func (s *Service) registerMarkerActions() {
	hub.Handle(s.hub, event, "listMarkers", hub.Engineer, func(*hub.Request, struct{}) (any, error) {
		return map[string]any{"markers": append([]markers.Marker{}, s.markers.Markers()...)}, nil
	})
	handleAction(s, "checkMarkers", "markers", func(*hub.Request, struct{}) error {
		s.markers.Check()
		return nil
	})
	handleAction(s, "reloadMarkers", "markers", func(*hub.Request, struct{}) error {
		s.markers.Reload()
		return nil
	})
	handleAsyncAction(s, "addMarker", "markers", s.addMarker)
	handleAsyncAction(s, "renameMarker", "markerNames", s.renameMarker)
	handleAsyncAction(s, "deleteMarker", "markers", s.deleteMarker)
}

func (s *Service) addMarker(request *hub.Request, payload addMarkerPayload) error {
	name, err := s.cleanMarkerName(payload.Name)
	if err != nil {
		return err
	}
	blockTime, err := s.convertToBlocks(payload.Seconds)
	if err != nil {
		return err
	}
	s.markers.Add(blockTime, name, func(err error) { request.Respond(map[string]int{"time": blockTime}, err) })
	return nil
}

func (s *Service) renameMarker(request *hub.Request, payload markerPayload) error {
	if payload.Time == nil {
		return hub.NewError(hub.CodeInvalidRequest, "renameMarker needs time")
	}
	name, err := s.cleanMarkerName(payload.Name)
	if err != nil {
		return err
	}
	s.markers.Rename(*payload.Time, name, func(err error) { request.Respond(nil, err) })
	return nil
}

func (s *Service) deleteMarker(request *hub.Request, payload markerPayload) error {
	if payload.Time == nil {
		return hub.NewError(hub.CodeInvalidRequest, "deleteMarker needs time")
	}
	s.markers.Delete(*payload.Time, func(err error) { request.Respond(nil, err) })
	return nil
}

// cleanMarkerName returns "" with any error.
func (s *Service) cleanMarkerName(name string) (string, error) {
	name, err := cleanConsoleName(name)
	if err == nil && name != "" {
		err = s.checkFeature("markerNames")
	}
	if err != nil {
		return "", err
	}
	return name, nil
}
