package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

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
func (s *Store) FindRoutingProfile(ctx context.Context, id string) (routing.Profile, bool, error) {
	var rows []routingProfile
	if err := s.read(ctx, func(tx *gorm.DB) error { return tx.Where("id = ?", id).Find(&rows).Error }); err != nil {
		return routing.Profile{}, false, fmt.Errorf("find routing profile %q: %w", id, err)
	}
	if len(rows) == 0 {
		return routing.Profile{}, false, nil
	}
	return rows[0].convertToProfile(), true, nil
}

// CreateRoutingProfile stores profile, or returns false when maxCount profiles exist.
func (s *Store) CreateRoutingProfile(ctx context.Context, profile routing.Profile, maxCount int) (bool, error) {
	var count int64
	err := s.write(ctx, func(tx *gorm.DB) (err error) {
		if err := tx.Model(&routingProfile{}).Count(&count).Error; err != nil || count >= int64(maxCount) {
			return err
		}
		if profile.ProjectID, err = resolveProjectID(tx, profile.ProjectID); err != nil {
			return err
		}
		return tx.Create(new(newRoutingProfileRow(profile))).Error
	})
	return err == nil && count < int64(maxCount), err
}

// RenameRoutingProfile returns false when no profile has id.
func (s *Store) RenameRoutingProfile(ctx context.Context, id, name string) (bool, error) {
	return s.changeRoutingProfile(ctx, id, func(query *gorm.DB) *gorm.DB { return query.Update("name", name) })
}

// DeleteRoutingProfile returns false when no profile has id.
func (s *Store) DeleteRoutingProfile(ctx context.Context, id string) (bool, error) {
	return s.changeRoutingProfile(ctx, id, func(query *gorm.DB) *gorm.DB { return query.Delete(&routingProfile{}) })
}

func (s *Store) changeRoutingProfile(ctx context.Context, id string, change func(query *gorm.DB) *gorm.DB) (exists bool, err error) {
	err = s.write(ctx, func(tx *gorm.DB) error {
		result := change(tx.Model(&routingProfile{}).Where("id = ?", id))
		exists = result.RowsAffected > 0
		return result.Error
	})
	return exists, err
}
