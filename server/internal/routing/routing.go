// Package routing has the rules for patches and routing profiles.
package routing

import (
	"context"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
)

// Repository stores the feature's records.
type Repository interface{}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ context.Context, _ *hub.Hub, _ Repository, _ *monitor.Service) (*Service, error) {
	return &Service{}, nil
}
