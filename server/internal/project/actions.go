package project

import (
	"context"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/snapshot"
)

type payload struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

func (s *Service) registerActions() {
	for action, handle := range map[string]func(*hub.Request, payload, hub.Respond) error{
		"create": s.createProject, "open": s.openProject, "rename": s.renameProject, "duplicate": s.duplicateProject, "delete": s.deleteProject,
	} {
		hub.HandleQueued(s.hub, s.queue, eventName, action, handle)
	}
}

// createProject starts from the current names and groups. The project is empty otherwise, so it follows the console at once.
func (s *Service) createProject(_ *hub.Request, p payload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(p.Name)
	if err != nil {
		return err
	}
	created := Project{
		Summary: Summary{ID: uuid.NewString(), Name: name, UpdatedAt: time.Now()},
		Content: Content{Markers: []recorder.Marker{}, Layout: snapshot.CaptureValues(s.hub, IsLayoutValue)},
	}
	finish := func(err error) {
		if err != nil {
			respond(nil, err)
			return
		}
		// The project exists by now, and a failure to save its mix is reported and retried like that of any autosave.
		s.Save(func(error) { respondWithID(created.ID, respond)(nil) })
	}
	s.saveThenChange(created.ID, finish, func(ctx context.Context) error { return s.repository.CreateProject(ctx, created) })
	return nil
}

func (s *Service) openProject(_ *hub.Request, p payload, respond hub.Respond) error {
	if findSummaryIndex(s.summaries, p.ID) < 0 {
		return hub.NewError(hub.CodeNotFound, "no project has id %.80q", p.ID)
	}
	s.saveThenChange(p.ID, func(err error) { respond(nil, err) }, nil)
	return nil
}

func (s *Service) renameProject(_ *hub.Request, p payload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(p.Name)
	if err != nil {
		return err
	}
	finish := func(err error) {
		if err == nil && p.ID == s.open.ID {
			renamed := *s.open
			renamed.Name = name
			s.open = &renamed
			// An autosave with the earlier name may have been queued in the meantime.
			s.Save(func(err error) { respond(nil, err) })
			return
		}
		respond(nil, err)
	}
	s.saveThenChange(s.hub.GetProjectID(), finish, func(ctx context.Context) error {
		record, err := s.repository.FindProject(ctx, p.ID)
		if err != nil {
			return err
		}
		record.Name = name
		return s.repository.UpdateProject(ctx, record)
	})
	return nil
}

// duplicateProject leaves the open project open.
func (s *Service) duplicateProject(_ *hub.Request, p payload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(p.Name)
	if err != nil {
		return err
	}
	id := uuid.NewString()
	s.saveThenChange(s.hub.GetProjectID(), respondWithID(id, respond), func(ctx context.Context) error {
		duplicate, err := s.repository.FindProject(ctx, p.ID)
		if err != nil {
			return err
		}
		duplicate.ID, duplicate.Name, duplicate.UpdatedAt = id, name, time.Now()
		return s.repository.DuplicateProject(ctx, p.ID, duplicate)
	})
	return nil
}

// deleteProject opens the most recently changed project if it deletes the open one. It needs no save, so it can free a full disk.
func (s *Service) deleteProject(_ *hub.Request, p payload, respond hub.Respond) error {
	deleteRecord := func(ctx context.Context) error { return s.repository.DeleteProject(ctx, p.ID) }
	s.changeAndOpen(s.hub.GetProjectID(), deleteRecord, func(err error) { respond(nil, err) })
	return nil
}

// saveThenChange is changeAndOpen, once the open project is saved.
func (s *Service) saveThenChange(preferredID string, done func(error), change func(context.Context) error) {
	s.Save(func(err error) {
		if err != nil {
			done(err)
			return
		}
		s.changeAndOpen(preferredID, change, done)
	})
}

func respondWithID(id string, respond hub.Respond) func(error) {
	return func(err error) { respond(map[string]string{"id": id}, err) }
}
