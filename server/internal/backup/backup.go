// Package backup writes and restores the backup file.
package backup

import (
	"longthrow/server/internal/hub"
	"longthrow/server/internal/project"
)

// Repository stores the feature's records.
type Repository interface{}

// Service is the feature's state on the event loop.
type Service struct{}

// New registers the feature with the hub.
func New(_ *hub.Hub, _ Repository, _ *project.Service, _ string) *Service { return &Service{} }
