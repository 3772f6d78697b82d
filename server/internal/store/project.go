package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/project"
)

const (
	inProject          = "project_id = ?"
	newestProjectFirst = "updated_at_ms DESC, rowid DESC"
)

// projectTables are those whose rows belong to a project through project_id.
var projectTables = []string{"scenes", "routing_profiles", "monitor_mixes"}

type projectRow struct {
	ID          string `gorm:"primaryKey"`
	Name        string
	SongKey     string
	SongName    string
	UpdatedAtMs int64
	Content     project.Content `gorm:"serializer:json"`
}

// TableName implements schema.Tabler.
func (projectRow) TableName() string { return "projects" }

func newProjectRow(record project.Project) *projectRow {
	return &projectRow{
		ID: record.ID, Name: record.Name, SongKey: record.SongKey, SongName: record.SongName,
		UpdatedAtMs: record.UpdatedAt.UnixMilli(), Content: record.Content,
	}
}

func (row projectRow) convertToProject() project.Project {
	summary := project.Summary{
		ID: row.ID, Name: row.Name, SongKey: row.SongKey, SongName: row.SongName, UpdatedAt: time.UnixMilli(row.UpdatedAtMs).UTC(),
	}
	return project.Project{Summary: summary, Content: row.Content}
}

// ListProjects returns every project, the most recently changed first.
func (s *Store) ListProjects(ctx context.Context) ([]project.Summary, error) {
	var rows []projectRow
	err := s.read(ctx, func(tx *gorm.DB) error {
		return tx.Omit("content").Order(newestProjectFirst).Find(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list projects: %w", err)
	}
	summaries := make([]project.Summary, len(rows))
	for index, row := range rows {
		summaries[index] = row.convertToProject().Summary
	}
	return summaries, nil
}

// FindProject returns the project that has id.
func (s *Store) FindProject(ctx context.Context, id string) (project.Project, error) {
	var row projectRow
	err := s.read(ctx, func(tx *gorm.DB) error { return findRow(tx, id, &row) })
	return row.convertToProject(), err
}

// CreateProject stores record, which adopts the rows that belong to no project.
func (s *Store) CreateProject(ctx context.Context, record project.Project) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := insertProject(tx, record, project.Usage{}); err != nil {
			return err
		}
		for _, table := range projectTables {
			if err := tx.Table(table).Where(inProject, "").Update("project_id", record.ID).Error; err != nil {
				return fmt.Errorf("adopt %s: %w", table, err)
			}
		}
		return nil
	})
}

// DuplicateProject stores duplicate with copies of the source's rows, except its automatic scenes.
func (s *Store) DuplicateProject(ctx context.Context, sourceID string, duplicate project.Project) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		inSource := tx.Where(inProject, sourceID).Session(&gorm.Session{})
		var copied project.Usage
		if err := addUsage(inSource, &copied); err != nil {
			return err
		}
		if err := insertProject(tx, duplicate, copied); err != nil {
			return err
		}
		err := visitRows(tx, inSource.Where(isManualScene), func(row sceneRow) error {
			row.ID, row.ProjectID = uuid.NewString(), duplicate.ID
			return tx.Create(&row).Error
		})
		if err != nil {
			return err
		}
		err = visitRows(tx, inSource.Order("rowid"), func(row routingProfile) error {
			row.ID, row.ProjectID = uuid.NewString(), duplicate.ID
			return tx.Create(&row).Error
		})
		if err != nil {
			return err
		}
		return visitRows(tx, inSource.Order(monitorMixOrder), func(row monitorMix) error {
			row.ID, row.ProjectID = uuid.NewString(), duplicate.ID
			return tx.Create(&row).Error
		})
	})
}

// UpdateProject replaces the project that has record.ID.
func (s *Store) UpdateProject(ctx context.Context, record project.Project) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		return checkAffected(tx.Select("*").Updates(newProjectRow(record)), record.ID)
	})
}

// DeleteProject deletes the project with its scenes, routing profiles and monitor mixes.
func (s *Store) DeleteProject(ctx context.Context, id string) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := checkAffected(tx.Where("id = ?", id).Delete(&projectRow{}), id); err != nil {
			return err
		}
		for _, table := range projectTables {
			if err := tx.Table(table).Where(inProject, id).Delete(nil).Error; err != nil {
				return fmt.Errorf("delete %s of project %q: %w", table, id, err)
			}
		}
		return nil
	})
}

// resolveProjectID returns id if that project exists. A record that was saved while a project was being created,
// deleted or restored names one that does not, and joins the project that opens next. It returns "" if there is none.
func resolveProjectID(tx *gorm.DB, id string) (resolvedID string, err error) {
	const query = `SELECT id FROM projects
		ORDER BY id = ? DESC, json_quote(id) IS (SELECT value FROM stored_values WHERE path = ?) DESC, ` + newestProjectFirst + ` LIMIT 1`
	if err := tx.Raw(query, id, hub.ProjectIDPath).Scan(&resolvedID).Error; err != nil {
		return "", fmt.Errorf("resolve project id %q: %w", id, err)
	}
	return resolvedID, nil
}

// insertProject stores record unless it, with the stored rows and those counted in added, exceeds a limit.
func insertProject(tx *gorm.DB, record project.Project, added project.Usage) error {
	var projectCount int64
	if err := errors.Join(tx.Model(&projectRow{}).Count(&projectCount).Error, addUsage(tx, &added)); err != nil {
		return err
	}
	added.ProjectCount = int(projectCount) + 1
	if err := added.Check(); err != nil {
		return err
	}
	return tx.Create(newProjectRow(record)).Error
}

// addUsage counts the scenes, routing profiles and monitor mixes that selection matches.
func addUsage(selection *gorm.DB, usage *project.Usage) error {
	var sceneCount, profileCount int64
	var owners []string
	err := errors.Join(
		selection.Model(&sceneRow{}).Where(isManualScene).Count(&sceneCount).Error,
		selection.Model(&routingProfile{}).Count(&profileCount).Error,
		selection.Model(&monitorMix{}).Pluck("owner", &owners).Error,
	)
	if err != nil {
		return fmt.Errorf("count stored records: %w", err)
	}
	usage.SceneCount += int(sceneCount)
	usage.RoutingProfileCount += int(profileCount)
	usage.MonitorMixOwners = append(usage.MonitorMixOwners, owners...)
	return nil
}
