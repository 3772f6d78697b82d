// Package monitor has the rules for musicians' headphone mixes.
package monitor

import (
	"context"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

// Claim says who listens to a bus.
type Claim struct {
	// Buses holds one bus, or both buses of a linked pair.
	Buses        []int
	MusicianName string
}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ context.Context, _ *hub.Hub, _ Repository, _ *mixer.Service) (*Service, error) {
	return &Service{}, nil
}

// ListClaims returns the claims in bus order.
func (s *Service) ListClaims() []Claim {
	return nil
}
