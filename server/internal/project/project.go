// Package project has the rules for projects and scenes.
package project

import (
	"context"

	"longthrow/server/internal/effect"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/routing"
)

// Repository stores the feature's records.
type Repository interface{}

// Features are those whose state a project holds.
type Features struct {
	Mixer    *mixer.Service
	Effects  *effect.Service
	Recorder *recorder.Service
	Monitors *monitor.Service
	Routing  *routing.Service
}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ context.Context, _ *hub.Hub, _ Repository, _ Features) (*Service, error) {
	return &Service{}, nil
}
