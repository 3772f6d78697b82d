// Package monitor has the rules for musicians' headphone mixes.
package monitor

import (
	"context"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

// Repository stores the feature's records.
type Repository interface{}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ context.Context, _ *hub.Hub, _ Repository, _ *mixer.Service) (*Service, error) {
	return &Service{}, nil
}
