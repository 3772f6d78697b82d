package store

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"

	"gorm.io/gorm"

	"longthrow/server/internal/backup"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/project"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/scene"
)

// ReadArchive calls read with one consistent view of the stored records.
func (s *Store) ReadArchive(ctx context.Context, read func(backup.Archive) error) error {
	return s.read(ctx, func(tx *gorm.DB) error { return read(archive{tx}) })
}

// ReplaceArchive replaces every project, scene, routing profile and monitor mix with
// records, and saves values, in one transaction. A nil value deletes its path.
func (s *Store) ReplaceArchive(ctx context.Context, records iter.Seq2[backup.Record, error], values map[string]json.RawMessage) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		for _, table := range append([]string{"projects"}, projectTables...) {
			if err := tx.Exec("DELETE FROM " + table).Error; err != nil {
				return fmt.Errorf("empty %s: %w", table, err)
			}
		}
		for record, err := range records {
			if err == nil {
				err = insertRecord(tx, record)
			}
			if err != nil {
				return fmt.Errorf("restore a record: %w", err)
			}
		}
		if err := deleteOldAutomaticScenes(tx); err != nil {
			return err
		}
		return saveValues(tx, values)
	})
}

func insertRecord(tx *gorm.DB, record backup.Record) error {
	switch {
	case record.Scene != nil:
		return appendScene(tx, newSceneRow(*record.Scene))
	case record.RoutingProfile != nil:
		return tx.Create(new(newRoutingProfileRow(*record.RoutingProfile))).Error
	case record.MonitorMix != nil:
		return tx.Create(new(newMonitorMixRow(*record.MonitorMix))).Error
	default:
		return tx.Create(newProjectRow(*record.Project)).Error
	}
}

// archive implements backup.Archive on a read transaction.
type archive struct{ tx *gorm.DB }

func (a archive) VisitProjects(visit func(project.Project) error) error {
	return visitRows(a.tx, a.tx.Order("rowid"), func(row projectRow) error { return visit(row.convertToProject()) })
}

func (a archive) VisitScenes(projectID string, visit func(scene.Scene) error) error {
	selection := a.tx.Where(inProject, projectID).Order("position")
	return visitRows(a.tx, selection, func(row sceneRow) error { return visit(row.convertToScene()) })
}

func (a archive) VisitRoutingProfiles(projectID string, visit func(routing.Profile) error) error {
	selection := a.tx.Where(inProject, projectID).Order("rowid")
	return visitRows(a.tx, selection, func(row routingProfile) error { return visit(row.convertToProfile()) })
}

func (a archive) VisitMonitorMixes(projectID string, visit func(monitor.Mix) error) error {
	selection := a.tx.Where(inProject, projectID).Order(monitorMixOrder)
	return visitRows(a.tx, selection, func(row monitorMix) error { return visit(row.convertToMix()) })
}
