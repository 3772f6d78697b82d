package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"longthrow/server/internal/monitor"
)

// monitorMixOrder is the order of creation, which an update does not change.
const monitorMixOrder = "rowid"

type monitorMix struct {
	ID        string `gorm:"primaryKey"`
	ProjectID string
	Owner     string
	Name      string
	AuxBusID  int
	SavedAtMs int64
	Balance   monitor.Balance `gorm:"serializer:json"`
}

func newMonitorMixRow(mix monitor.Mix) monitorMix {
	return monitorMix{
		ID: mix.ID, ProjectID: mix.ProjectID, Owner: mix.Owner, Name: mix.Name,
		AuxBusID: mix.AuxBusID, SavedAtMs: mix.SavedAt.UnixMilli(), Balance: mix.Balance,
	}
}

func (row monitorMix) convertToMix() monitor.Mix {
	return monitor.Mix{
		ID: row.ID, ProjectID: row.ProjectID, Owner: row.Owner, Name: row.Name,
		AuxBusID: row.AuxBusID, SavedAt: time.UnixMilli(row.SavedAtMs).UTC(), Balance: row.Balance,
	}
}

// ListMonitorMixes returns the project's mixes, oldest first, with an empty Balance.
func (s *Store) ListMonitorMixes(ctx context.Context, projectID string) ([]monitor.Mix, error) {
	var rows []monitorMix
	err := s.read(ctx, func(tx *gorm.DB) error {
		return tx.Omit("balance").Where(inProject, projectID).Order(monitorMixOrder).Find(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list monitor mixes of project %q: %w", projectID, err)
	}
	mixes := make([]monitor.Mix, len(rows))
	for index, row := range rows {
		mixes[index] = row.convertToMix()
	}
	return mixes, nil
}

// FindMonitorMix returns the mix that has id, in any project.
func (s *Store) FindMonitorMix(ctx context.Context, id string) (monitor.Mix, error) {
	var row monitorMix
	err := s.read(ctx, func(tx *gorm.DB) error { return findRow(tx, id, &row) })
	return row.convertToMix(), err
}

// CreateMonitorMix stores mix, unless monitor.CheckMixLimits refuses it.
func (s *Store) CreateMonitorMix(ctx context.Context, mix monitor.Mix) error {
	return s.write(ctx, func(tx *gorm.DB) (err error) {
		var owners []string
		if err := tx.Model(&monitorMix{}).Pluck("owner", &owners).Error; err != nil {
			return fmt.Errorf("list owners of monitor mixes: %w", err)
		}
		if err := monitor.CheckMixLimits(append(owners, mix.Owner)); err != nil {
			return err
		}
		if mix.ProjectID, err = resolveProjectID(tx, mix.ProjectID); err != nil {
			return err
		}
		return tx.Create(new(newMonitorMixRow(mix))).Error
	})
}

// UpdateMonitorMix replaces the stored mix that has mix.ID, if any.
func (s *Store) UpdateMonitorMix(ctx context.Context, mix monitor.Mix) error {
	return s.write(ctx, func(tx *gorm.DB) error { return tx.Select("*").Updates(new(newMonitorMixRow(mix))).Error })
}

// DeleteMonitorMix deletes the mix that has id, if any.
func (s *Store) DeleteMonitorMix(ctx context.Context, id string) error {
	return s.write(ctx, func(tx *gorm.DB) error { return tx.Where("id = ?", id).Delete(&monitorMix{}).Error })
}
