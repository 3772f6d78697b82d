package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"longthrow/server/internal/project"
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

// ListRoutingProfiles returns the project's profiles, newest first, without their Patches.
func (s *Store) ListRoutingProfiles(ctx context.Context, projectID string) ([]routing.Profile, error) {
	var rows []routingProfile
	err := s.read(ctx, func(tx *gorm.DB) error {
		return tx.Omit("patches").Where(inProject, projectID).Order("created_at_ms DESC, rowid DESC").Find(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list routing profiles of project %q: %w", projectID, err)
	}
	profiles := make([]routing.Profile, len(rows))
	for index, row := range rows {
		profiles[index] = row.convertToProfile()
	}
	return profiles, nil
}

// FindRoutingProfile returns the profile that has id, in any project.
func (s *Store) FindRoutingProfile(ctx context.Context, id string) (routing.Profile, error) {
	var row routingProfile
	err := s.read(ctx, func(tx *gorm.DB) error { return findRow(tx, id, &row) })
	return row.convertToProfile(), err
}

// CreateRoutingProfile stores profile, unless routing.MaxProfileCount profiles exist.
func (s *Store) CreateRoutingProfile(ctx context.Context, profile routing.Profile) error {
	return s.write(ctx, func(tx *gorm.DB) (err error) {
		var count int64
		if err := tx.Model(&routingProfile{}).Count(&count).Error; err != nil {
			return fmt.Errorf("count routing profiles: %w", err)
		}
		if err := (project.Usage{RoutingProfileCount: int(count) + 1}).Check(); err != nil {
			return err
		}
		if profile.ProjectID, err = resolveProjectID(tx, profile.ProjectID); err != nil {
			return err
		}
		return tx.Create(new(newRoutingProfileRow(profile))).Error
	})
}

// RenameRoutingProfile renames the profile that has id.
func (s *Store) RenameRoutingProfile(ctx context.Context, id, name string) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		return checkAffected(tx.Model(&routingProfile{}).Where("id = ?", id).Update("name", name), id)
	})
}

// DeleteRoutingProfile deletes the profile that has id.
func (s *Store) DeleteRoutingProfile(ctx context.Context, id string) error {
	return s.write(ctx, func(tx *gorm.DB) error { return checkAffected(tx.Where("id = ?", id).Delete(&routingProfile{}), id) })
}
