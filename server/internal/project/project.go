// Package project has the rules for projects: the open one saves itself, and
// neither it nor the console overwrites the other until the engineer chooses.
package project

import (
	"context"
	"time"

	"longthrow/server/internal/effect"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/recall"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

const eventName = "project"

// Features are those whose state a project holds.
type Features struct {
	Effects  *effect.Service
	Recorder *recorder.Service
	Monitors *monitor.Service
}

// Service is the feature's state on the event loop.
type Service struct {
	hub        *hub.Hub
	repository Repository
	recorder   *recorder.Service
	queue      *eventloop.Queue
	tracker    *snapshot.Tracker
	runner     *recall.Runner
	scenes     *scene.Service

	summaries []Summary
	// open is nil exactly while there is no project.
	open *Project
	// openCount counts the times that a project was opened, which tells a project that stayed open from one that was opened again.
	openCount int
	// saved is the version of open that the database holds.
	saved     *Project
	saveTimer *eventloop.Timer
	// markerHold runs after a change of the console's markers, which may be those of a song that has not been noticed yet.
	markerHold *eventloop.Timer
	// detachedParts are those that the open project keeps as stored, rather than taking them from the console.
	detachedParts []Part
	// undecidedSyncCount counts the finished syncs whose song has not been compared with the project's.
	undecidedSyncCount int
	isReplacingAll     bool
}

// New loads the open project, and registers projects and scenes with the hub.
func New(ctx context.Context, h *hub.Hub, repository Repository, features Features) (*Service, error) {
	s := &Service{
		hub: h, repository: repository, recorder: features.Recorder,
		queue: &eventloop.Queue{}, tracker: snapshot.NewTracker(h),
		runner: recall.NewRunner(h, features.Effects, features.Monitors, features.Recorder),
	}
	s.scenes = scene.New(h, repository, scene.Dependencies{
		Queue: s.queue, Tracker: s.tracker, Runner: s.runner, Recorder: features.Recorder, Monitors: features.Monitors,
	})
	s.saveTimer = h.Loop.NewTimer(s.autosave)
	s.markerHold = h.Loop.NewTimer(s.autosave)
	s.registerActions()
	s.registerSendActions()
	s.followChanges()
	loaded, err := s.loadCatalog(ctx, h.GetProjectID())
	if err != nil {
		return nil, err
	}
	s.openCatalog(loaded)
	return s, nil
}

// GetOpenProject returns the open project, which is newer than the stored one while a save fails, or nil.
func (s *Service) GetOpenProject() *Project {
	return s.open
}

// CaptureLiveMix returns the console's last known mix while no project is open to hold it, and otherwise nil.
func (s *Service) CaptureLiveMix() *snapshot.Snapshot {
	if s.open != nil {
		return nil
	}
	if mix := s.tracker.CaptureLastMix(); !mix.IsEmpty() {
		return &mix
	}
	return nil
}

// ReplaceAll saves the open project, holds back every request and save while replace
// exchanges the stored records and hub.ProjectIDPath, and then opens that project.
func (s *Service) ReplaceAll(replace func(finish func(error)), done func(error)) {
	s.queue.Add(func(finishOperation func()) {
		finish := func(err error) {
			s.isReplacingAll = false
			s.scheduleSave()
			done(err)
			finishOperation()
		}
		s.Save(func(err error) {
			if err != nil {
				finish(err)
				return
			}
			s.isReplacingAll = true
			replace(func(err error) {
				if err != nil {
					finish(err)
					return
				}
				s.open, s.saved = nil, nil
				s.changeAndOpen(s.hub.GetProjectID(), nil, finish)
			})
		})
	})
}

// publishProjects lists the most recently changed project first.
func (s *Service) publishProjects(summaries []Summary) {
	s.summaries = append([]Summary{}, summaries...)
	s.hub.State.Publish("projects", s.summaries)
}

// publishOpenProject publishes an empty id and name while there is no project.
func (s *Service) publishOpenProject() {
	var summary Summary
	if s.open != nil {
		summary = s.open.Summary
	}
	s.hub.State.Publish(hub.ProjectIDPath, summary.ID)
	s.hub.State.Publish("project.name", summary.Name)
	s.hub.State.Publish("project.songName", summary.SongName)
	s.hub.State.Publish("project.updatedAt", summary.UpdatedAt.Truncate(time.Second))
	s.hub.State.Publish("project.mixState", s.getMixState())
	s.hub.State.Publish("project.unsentParts", s.listUnsentParts())
}
