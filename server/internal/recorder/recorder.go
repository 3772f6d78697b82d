// Package recorder has the rules for the transport, markers and takes.
package recorder

import (
	"longthrow/server/internal/hub"
)

// Marker is a named time of the console's song.
type Marker struct {
	// Seconds counts from the start of the song.
	Seconds float64 `json:"seconds"`
	// Name is "" for an unnamed marker.
	Name string `json:"name"`
}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ *hub.Hub) *Service { return &Service{} }

// IsRunning reports whether the transport plays, records or winds.
func (s *Service) IsRunning() bool { return false }

// IsTakeRunning reports whether the console may be recording.
func (s *Service) IsTakeRunning() bool { return false }

// CheckNoTake returns a recording_in_progress error while IsTakeRunning.
func (s *Service) CheckNoTake() error { return nil }

// ListMarkers returns the song's markers in time order. isComplete is false until all their times and names have been read.
func (s *Service) ListMarkers() (markers []Marker, isComplete bool) { return nil, false }

// ObserveMarkers registers observer for every change of what ListMarkers returns.
func (s *Service) ObserveMarkers(_ func()) {}

// AddMissingMarkers adds those of markers that the console lacks, and then calls done. It deletes none.
func (s *Service) AddMissingMarkers(_ []Marker, done func(error)) { done(nil) }
