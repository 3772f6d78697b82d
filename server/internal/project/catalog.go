package project

import (
	"context"
	"slices"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

// catalog is what is read from the database to open a project.
type catalog struct {
	summaries []Summary
	// project is nil when there are no projects.
	project *Project
	scenes  []scene.Summary
}

// loadCatalog runs off the loop. It takes the most recently changed project if none has preferredID.
func (s *Service) loadCatalog(ctx context.Context, preferredID string) (loaded catalog, err error) {
	if loaded.summaries, err = s.repository.ListProjects(ctx); err != nil {
		return catalog{}, err
	}
	id := ""
	if len(loaded.summaries) > 0 {
		id = loaded.summaries[max(0, findSummaryIndex(loaded.summaries, preferredID))].ID
		found, err := s.repository.FindProject(ctx, id)
		if err != nil {
			return catalog{}, err
		}
		loaded.project = &found
	}
	loaded.scenes, err = s.repository.ListScenes(ctx, id)
	return loaded, err
}

func findSummaryIndex(summaries []Summary, id string) int {
	return slices.IndexFunc(summaries, func(summary Summary) bool { return summary.ID == id })
}

// changeAndOpen runs change, unless it is nil, off the loop. It then opens the
// project that has preferredID, and calls done once that choice is on the disk.
func (s *Service) changeAndOpen(preferredID string, change func(context.Context) error, done func(error)) {
	var loaded catalog
	s.hub.Loop.Offload(func(ctx context.Context) (err error) {
		if change != nil {
			err = change(ctx)
		}
		if err == nil {
			loaded, err = s.loadCatalog(ctx, preferredID)
		}
		return err
	}, func(err error) {
		if err != nil {
			done(hub.NewStorageError(err))
			return
		}
		s.openCatalog(loaded)
		s.hub.Values.Commit(done)
	})
}

// openCatalog switches to the catalog's project, unless it is open already. It changes no sound.
func (s *Service) openCatalog(loaded catalog) {
	s.publishProjects(loaded.summaries)
	s.scenes.SetList(loaded.scenes)
	if s.open != nil && loaded.project != nil && s.open.ID == loaded.project.ID {
		return
	}
	if s.open != nil && findSummaryIndex(loaded.summaries, s.open.ID) >= 0 {
		// It may have changed while the other one was loading.
		s.autosave()
	}
	s.open, s.saved, s.detachedParts = loaded.project, loaded.project, allParts
	s.openCount++
	s.hub.State.Publish(saveFailedPath, false)
	switch {
	case s.open == nil:
		s.hub.Values.Set(map[string]any{hub.ProjectIDPath: nil})
	case s.open.ID != s.hub.GetProjectID():
		s.applyLayout()
	}
	s.updateOpenProject()
	s.scheduleSave()
}

// applyLayout stores the open project's id together with its layout, so that they reach the disk in one transaction.
func (s *Service) applyLayout() {
	values := map[string]any{hub.ProjectIDPath: s.open.ID}
	for path := range snapshot.CaptureValues(s.hub, IsLayoutValue) {
		values[path] = nil
	}
	for path, value := range s.open.Layout {
		values[path] = value
	}
	s.hub.Values.Set(values)
}
