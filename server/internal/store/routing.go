package store

import (
	"time"

	"longthrow/server/internal/routing"
)

type routingProfile struct {
	ID          string `gorm:"primaryKey"`
	ProjectID   string
	Name        string
	ModelID     string
	Patches     map[string]any `gorm:"serializer:json"`
	CreatedAtMs int64
}

func newRoutingProfileRow(profile routing.Profile) routingProfile {
	return routingProfile{profile.ID, profile.ProjectID, profile.Name, profile.ModelID, profile.Patches, profile.CreatedAt.UnixMilli()}
}

func (r routingProfile) convertToProfile() routing.Profile {
	return routing.Profile{
		ID: r.ID, ProjectID: r.ProjectID, Name: r.Name, ModelID: r.ModelID, Patches: r.Patches,
		CreatedAt: time.UnixMilli(r.CreatedAtMs).UTC(),
	}
}
