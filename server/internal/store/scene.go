package store

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/scene"
)

const (
	isManualScene    = "automatic_reason = ''"
	isAutomaticScene = "automatic_reason > ''"
)

type sceneRow struct {
	ID              string `gorm:"primaryKey"`
	ProjectID       string
	Position        int
	Name            string
	ModelID         string
	AutomaticReason string
	CreatedAtMs     int64
	Snapshot        string
}

// TableName implements schema.Tabler.
func (sceneRow) TableName() string { return "scenes" }

func newSceneRow(record scene.Scene) sceneRow {
	return sceneRow{
		ID: record.ID, ProjectID: record.ProjectID, Name: record.Name, ModelID: record.ModelID,
		AutomaticReason: string(record.AutomaticReason), CreatedAtMs: record.CreatedAt.UnixMilli(), Snapshot: string(record.Snapshot),
	}
}

func (row sceneRow) convertToScene() scene.Scene {
	summary := scene.Summary{
		ID: row.ID, Name: row.Name, ModelID: row.ModelID,
		AutomaticReason: scene.Reason(row.AutomaticReason), CreatedAt: time.UnixMilli(row.CreatedAtMs).UTC(),
	}
	return scene.Scene{Summary: summary, ProjectID: row.ProjectID, Snapshot: json.RawMessage(row.Snapshot)}
}

// ListScenes returns the project's scenes in the engineer's order.
func (s *Store) ListScenes(ctx context.Context, projectID string) ([]scene.Summary, error) {
	var rows []sceneRow
	err := s.read(ctx, func(tx *gorm.DB) error {
		return tx.Omit("snapshot").Where(inProject, projectID).Order("position").Find(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list scenes of project %q: %w", projectID, err)
	}
	summaries := make([]scene.Summary, len(rows))
	for index, row := range rows {
		summaries[index] = row.convertToScene().Summary
	}
	return summaries, nil
}

// FindScene returns the scene that has id, in any project.
func (s *Store) FindScene(ctx context.Context, id string) (scene.Scene, error) {
	var row sceneRow
	err := s.read(ctx, func(tx *gorm.DB) error { return findRow(tx, id, &row) })
	return row.convertToScene(), err
}

// CreateScene appends record to its project, within the limits on scenes.
func (s *Store) CreateScene(ctx context.Context, record scene.Scene) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := appendScene(tx, newSceneRow(record)); err != nil {
			return err
		}
		if record.AutomaticReason == "" {
			return checkSceneCount(tx)
		}
		return deleteOldAutomaticScenes(tx)
	})
}

// UpdateScene replaces the scene that has record.ID, and keeps its project and position.
func (s *Store) UpdateScene(ctx context.Context, record scene.Scene) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := checkAffected(tx.Select("*").Omit("project_id", "position").Updates(new(newSceneRow(record))), record.ID); err != nil {
			return err
		}
		return checkSceneCount(tx)
	})
}

// OrderScenes gives each scene its index in ids as its position.
func (s *Store) OrderScenes(ctx context.Context, ids []string) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		for index, id := range ids {
			if err := tx.Model(&sceneRow{}).Where("id = ? AND position != ?", id, index).Update("position", index).Error; err != nil {
				return fmt.Errorf("move scene %q to position %d: %w", id, index, err)
			}
		}
		return nil
	})
}

// DeleteScene deletes the scene that has id.
func (s *Store) DeleteScene(ctx context.Context, id string) error {
	return s.write(ctx, func(tx *gorm.DB) error { return checkAffected(tx.Where("id = ?", id).Delete(&sceneRow{}), id) })
}

func appendScene(tx *gorm.DB, row sceneRow) error {
	err := tx.Model(&sceneRow{}).Select("COALESCE(MAX(position) + 1, 0)").Where(inProject, row.ProjectID).Scan(&row.Position).Error
	if err != nil {
		return fmt.Errorf("find the last scene of project %q: %w", row.ProjectID, err)
	}
	return tx.Create(&row).Error
}

func deleteOldAutomaticScenes(tx *gorm.DB) error {
	newest := tx.Model(&sceneRow{}).Select("id").Where(isAutomaticScene).Order("created_at_ms DESC, rowid DESC").Limit(scene.MaxAutomaticCount)
	return tx.Where(isAutomaticScene).Where("id NOT IN (?)", newest).Delete(&sceneRow{}).Error
}

func checkSceneCount(tx *gorm.DB) error {
	var count int64
	if err := tx.Model(&sceneRow{}).Where(isManualScene).Count(&count).Error; err != nil {
		return fmt.Errorf("count scenes: %w", err)
	}
	if count > scene.MaxSceneCount {
		return hub.NewLimitError("scenes", scene.MaxSceneCount)
	}
	return nil
}
