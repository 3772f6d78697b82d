// Package scene has the rules for app scenes, automatic scenes and the console's own scenes.
package scene

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/recall"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/snapshot"
)

const (
	eventName = "scene"
	listPath  = "scenes"
)

// Dependencies is what scenes share with projects, and the features that they ask.
type Dependencies struct {
	// Queue orders the requests of scenes and projects, so that a scene is stored in the project that was opened before it.
	Queue    *eventloop.Queue
	Tracker  *snapshot.Tracker
	Runner   *recall.Runner
	Recorder *recorder.Service
	Monitors *monitor.Service
}

// Service holds the open project's scenes on the event loop.
type Service struct {
	Dependencies
	hub        *hub.Hub
	repository Repository
	summaries  []Summary
}

type payload struct {
	ID    string `json:"id"`
	Name  string `json:"name"`
	Index int    `json:"index"`
	recall.Options
}

// New registers the feature with the hub. The caller supplies the first list with SetList.
func New(h *hub.Hub, repository Repository, dependencies Dependencies) *Service {
	s := &Service{Dependencies: dependencies, hub: h, repository: repository}
	for action, handle := range map[string]func(*hub.Request, payload, hub.Respond) error{
		"store": s.storeScene, "overwrite": s.overwriteScene, "rename": s.renameScene, "move": s.moveScene,
		"delete": s.deleteScene, "preview": s.previewRecall, "recall": s.recallScene,
	} {
		hub.HandleQueued(h, s.Queue, eventName, action, handle)
	}
	hub.Handle(h, eventName, "cancelRecall", hub.Engineer, func(*hub.Request, struct{}) (any, error) {
		s.Runner.Cancel()
		return nil, nil
	})
	hub.Handle(h, eventName, "undoRecall", hub.Engineer, func(request *hub.Request, _ struct{}) (any, error) {
		return nil, s.Runner.Undo(request)
	})
	hub.Handle(h, eventName, "recallConsole", hub.Engineer, s.recallConsoleScene)
	registerStoredValues(h)
	return s
}

// SetList publishes the scenes of the project that is now open.
func (s *Service) SetList(summaries []Summary) {
	s.summaries = append([]Summary{}, summaries...)
	s.hub.State.Publish(listPath, s.summaries)
}

// StoreAutomatic stores mix in the open project, ahead of every later save.
func (s *Service) StoreAutomatic(reason Reason, mix snapshot.Snapshot) {
	s.createScene(NewAutomaticScene(reason, time.Now()), mix, func(_ any, err error) {
		if err != nil {
			s.hub.ReportProblem(hub.CodeStorageFailed, err.Error())
		}
	})
}

func (s *Service) storeScene(_ *hub.Request, p payload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(p.Name)
	if err == nil {
		s.Tracker.AwaitMix(func(mix snapshot.Snapshot) {
			s.createScene(Scene{Summary: Summary{ID: uuid.NewString(), Name: name, CreatedAt: time.Now()}}, mix, respond)
		})
	}
	return err
}

func (s *Service) createScene(record Scene, mix snapshot.Snapshot, respond hub.Respond) {
	record.ProjectID = s.hub.GetProjectID()
	s.changeScenes(map[string]string{"id": record.ID}, respond, func(ctx context.Context) error {
		if err := record.SetSnapshot(mix); err != nil {
			return err
		}
		return s.repository.CreateScene(ctx, record)
	})
}

func (s *Service) overwriteScene(_ *hub.Request, p payload, respond hub.Respond) error {
	s.Tracker.AwaitMix(func(mix snapshot.Snapshot) {
		if mix.IsEmpty() {
			respond(nil, hub.NewError(hub.CodeNotReady, "overwrite scene %.80q: no value of the console is known", p.ID))
			return
		}
		s.updateScene(p.ID, respond, func(record *Scene) error {
			record.CreatedAt = time.Now()
			return record.SetSnapshot(mix)
		})
	})
	return nil
}

func (s *Service) renameScene(_ *hub.Request, p payload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(p.Name)
	if err == nil {
		s.updateScene(p.ID, respond, func(record *Scene) error {
			record.Name = name
			return nil
		})
	}
	return err
}

// updateScene also makes an automatic scene the engineer's own, which is never deleted unasked.
func (s *Service) updateScene(id string, respond hub.Respond, update func(*Scene) error) {
	s.changeScenes(nil, respond, func(ctx context.Context) error {
		record, err := s.repository.FindScene(ctx, id)
		if err == nil {
			err = update(&record)
		}
		if err != nil {
			return err
		}
		record.AutomaticReason = ""
		return s.repository.UpdateScene(ctx, record)
	})
}

// moveScene counts the index among the engineer's own scenes.
func (s *Service) moveScene(_ *hub.Request, p payload, respond hub.Respond) error {
	var ids []string
	for _, summary := range s.summaries {
		if summary.AutomaticReason == "" {
			ids = append(ids, summary.ID)
		}
	}
	if !slices.Contains(ids, p.ID) {
		return hub.NewError(hub.CodeNotFound, "the open project has no scene %.80q", p.ID)
	}
	s.changeScenes(nil, respond, func(ctx context.Context) error { return s.repository.OrderScenes(ctx, moveID(ids, p.ID, p.Index)) })
	return nil
}

func (s *Service) deleteScene(_ *hub.Request, p payload, respond hub.Respond) error {
	s.changeScenes(nil, respond, func(ctx context.Context) error { return s.repository.DeleteScene(ctx, p.ID) })
	return nil
}

// changeScenes runs change off the loop, publishes the list that results, and responds with result.
func (s *Service) changeScenes(result any, respond hub.Respond, change func(context.Context) error) {
	projectID := s.hub.GetProjectID()
	var summaries []Summary
	s.hub.Loop.Offload(func(ctx context.Context) (err error) {
		if err = change(ctx); err == nil {
			summaries, err = s.repository.ListScenes(ctx, projectID)
		}
		return err
	}, func(err error) {
		if err == nil && projectID == s.hub.GetProjectID() {
			s.SetList(summaries)
		}
		respond(result, hub.NewStorageError(err))
	})
}

func (s *Service) previewRecall(_ *hub.Request, p payload, respond hub.Respond) error {
	s.loadTarget(p.ID, respond, func(target recall.Target) { respond(s.Runner.Preview(target, p.Options)) })
	return nil
}

func (s *Service) recallScene(request *hub.Request, p payload, respond hub.Respond) error {
	s.loadTarget(p.ID, respond, func(target recall.Target) {
		preview, err := s.Runner.Start(request, target, p.Options)
		respond(preview.Summarize(), err)
	})
	return nil
}

// loadTarget calls use with the scene that has id, or responds with the error.
func (s *Service) loadTarget(id string, respond hub.Respond, use func(recall.Target)) {
	var target recall.Target
	s.hub.Loop.Offload(func(ctx context.Context) error {
		record, err := s.repository.FindScene(ctx, id)
		if err != nil {
			return err
		}
		mix, err := record.DecodeSnapshot()
		target = recall.Target{Kind: recall.KindScene, Name: record.Name, Snapshots: map[snapshot.Kind]snapshot.Snapshot{snapshot.KindMix: mix}}
		return err
	}, func(err error) {
		if err != nil {
			respond(nil, hub.NewStorageError(err))
			return
		}
		use(target)
	})
}
