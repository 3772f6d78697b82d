// Package effect has the rules for the effect processors.
package effect

import (
	"longthrow/server/internal/hub"
)

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ *hub.Hub) *Service { return &Service{} }
