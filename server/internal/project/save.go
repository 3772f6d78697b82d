package project

import (
	"context"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/snapshot"
)

const (
	saveFailedPath = "project.hasSaveFailed"
	saveDelay      = time.Second
	saveRetryDelay = 5 * time.Second
)

// Save saves the open project as it is now, and calls done when that and every earlier save has ended.
func (s *Service) Save(done func(error)) {
	s.releaseHolds()
	s.saveOpenProject(done)
}

// releaseHolds takes the console as it is now, as the engineer expects of an action that they asked for.
func (s *Service) releaseHolds() {
	s.tracker.ReleaseHold()
	s.markerHold.Stop()
}

func (s *Service) followChanges() {
	s.tracker.ObserveChanges(s.scheduleSave)
	s.tracker.ObserveSyncs(s.autosave, s.queueSyncDecision)
	s.recorder.ObserveMarkers(func() { s.markerHold.Reset(snapshot.HoldDuration) })
	s.hub.Values.Observe(func(paths []string) {
		if slices.ContainsFunc(paths, func(path string) bool { return IsLayoutValue(path) || snapshot.IsSoundValue(path) }) {
			s.scheduleSave()
		}
	})
	s.hub.Console.ObserveEvents(func(console.Event) { s.publishOpenProject() })
	s.hub.ObserveShutdown(func() { s.Save(func(error) {}) })
}

func (s *Service) scheduleSave() {
	if s.open != nil {
		s.saveTimer.Start(saveDelay)
	}
}

func (s *Service) autosave() {
	s.saveOpenProject(func(error) {})
}

// saveOpenProject reports a failure to the owner and to engineers, and tries again later.
func (s *Service) saveOpenProject(done func(error)) {
	s.saveTimer.Stop()
	s.updateOpenProject()
	record := s.open
	needsSave := record != s.saved && !s.isReplacingAll
	s.hub.Loop.Offload(func(ctx context.Context) error {
		if !needsSave {
			return nil
		}
		return s.repository.UpdateProject(ctx, *record)
	}, func(err error) {
		if needsSave && s.open != nil && s.open.ID == record.ID {
			s.finishSave(record, err)
		}
		done(hub.NewStorageError(err))
	})
}

func (s *Service) finishSave(record *Project, err error) {
	s.hub.State.Publish(saveFailedPath, err != nil)
	if err != nil {
		s.hub.ReportProblem(hub.CodeStorageFailed, err.Error())
		s.saveTimer.Reset(saveRetryDelay)
		return
	}
	s.saved = record
	if index := findSummaryIndex(s.summaries, record.ID); index >= 0 {
		s.summaries[index] = record.Summary
	}
}

// updateOpenProject takes the layout from the hub, and from the console every part that is not detached.
func (s *Service) updateOpenProject() {
	defer s.publishOpenProject()
	if s.open == nil || s.isReplacingAll {
		return
	}
	updated := *s.open
	updated.Layout = snapshot.CaptureValues(s.hub, IsLayoutValue)
	if s.runner.IsRunning() && len(s.detachedParts) > 0 {
		// No part attaches during a recall, and its end is no change that would schedule a save.
		s.scheduleSave()
	}
	if s.isConsoleDecided() {
		s.attachMatchingParts()
		if !s.isDetached(PartMix) {
			s.captureParts(&updated, slices.DeleteFunc(slices.Clone(allParts), s.isDetached))
		}
	}
	if !hasSameContent(&updated, s.open) {
		updated.UpdatedAt = time.Now()
		s.open = &updated
	}
}

func hasSameContent(first, second *Project) bool {
	for _, kind := range snapshot.Kinds {
		if !first.getSnapshot(kind).Equals(*second.getSnapshot(kind)) {
			return false
		}
	}
	return first.SongKey == second.SongKey && slices.Equal(first.Markers, second.Markers) && snapshot.HasSameValues(first.Layout, second.Layout)
}
