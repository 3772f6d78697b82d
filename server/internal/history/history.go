// Package history undoes and redoes each engineer's gestures.
package history

import (
	"maps"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/roland"
)

const (
	maxSessionCount = 16
	editTag         = "history"

	codeEmpty      = "history_empty"
	codeSuperseded = "history_superseded"
)

// undoableCategories leaves out the recorder, the settings, the solos, and the bus
// modes, whose changes have rules of their own. The hub's guards protect routing during a take.
var undoableCategories = []roland.Category{
	roland.CategoryFader, roland.CategoryPan, roland.CategoryMute, roland.CategorySend, roland.CategoryEQ,
	roland.CategoryDynamics, roland.CategoryInput, roland.CategoryEffect, roland.CategoryRouting,
}

// Service is the feature's state on the event loop.
type Service struct {
	hub            *hub.Hub
	sessions       map[string]*session
	owners         *owners
	requestRefresh func()
}

// New registers the feature with the hub.
func New(h *hub.Hub) *Service {
	s := &Service{hub: h, sessions: map[string]*session{}, owners: newOwners()}
	s.requestRefresh = h.Loop.Coalesce(s.refresh)
	hub.HandleAsync(h, "history", "undo", hub.Engineer, func(request *hub.Request, _ struct{}) error { return s.replayStep(request, undo) })
	hub.HandleAsync(h, "history", "redo", hub.Engineer, func(request *hub.Request, _ struct{}) error { return s.replayStep(request, redo) })
	h.ObserveEdits(s.recordEdit)
	h.Console.ObserveChanges(func(changes []console.Change) {
		for _, change := range changes {
			s.owners.countChange(change.Parameter.Path)
		}
		s.requestRefresh()
	})
	h.Values.Observe(func(paths []string) {
		for _, path := range paths {
			s.owners.countChange(path)
		}
		if slices.Contains(paths, hub.ProjectIDPath) || slices.Contains(paths, mixer.SourcePath) {
			s.clearSessions()
		}
		s.requestRefresh()
	})
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventSyncStarted && event.Reason == console.ReasonSongChange {
			s.clearSessions()
		}
	})
	h.ObserveRestore(s.clearSessions)
	h.ObserveClients(func(_ *hub.Client, event hub.ClientEvent) {
		if event == hub.ClientJoined {
			s.requestRefresh()
		}
	})
	return s
}

func (s *Service) clearSessions() {
	clear(s.sessions)
	s.requestRefresh()
}

// refresh ends the task's bookkeeping, and tells each engineer what is available.
func (s *Service) refresh() {
	s.owners.releaseUnclaimed()
	for _, client := range s.hub.ListClients() {
		if client.Role != hub.Engineer {
			continue
		}
		current := s.sessions[client.SessionID]
		client.State.Publish("history.canUndo", current != nil && current.hasValidStep(undo, s.owners))
		client.State.Publish("history.canRedo", current != nil && current.hasValidStep(redo, s.owners))
	}
}

// openSession returns the session's history, making room by dropping the least recently used.
func (s *Service) openSession(sessionID string) *session {
	if s.sessions[sessionID] == nil {
		if len(s.sessions) == maxSessionCount {
			oldest := slices.MinFunc(slices.Collect(maps.Values(s.sessions)), func(a, b *session) int { return a.usedAt.Compare(b.usedAt) })
			delete(s.sessions, oldest.id)
		}
		s.sessions[sessionID] = &session{id: sessionID}
	}
	s.sessions[sessionID].usedAt = time.Now()
	return s.sessions[sessionID]
}

func isUndoable(edit hub.Edit) bool {
	for path := range edit.Values {
		if _, _, isMixValue := mixer.ClassifyValue(path); !isMixValue {
			return false
		}
	}
	return !edit.SkipsHistory && !slices.ContainsFunc(edit.Writes, func(write console.Write) bool {
		return !slices.Contains(undoableCategories, write.Parameter.Category) || write.Parameter.Field() == "algorithm"
	})
}

func (s *Service) recordEdit(request *hub.Request, edit hub.AppliedEdit) {
	s.requestRefresh()
	if request == nil || request.Client.Role != hub.Engineer || !isUndoable(edit.Edit) {
		s.owners.claimEdit("", edit)
		return
	}
	s.owners.claimEdit(request.Client.SessionID, edit)
	if edit.Tag != editTag && len(edit.Changes)+len(edit.PreviousValues) > 0 {
		s.openSession(request.Client.SessionID).recordEdit(request.Gesture, edit, s.owners, s.hub.Values)
	}
}

// replayStep applies what is still the engineer's own of the newest step. A step of which
// nothing is left is dropped with an error, so that one press never reverts an older gesture unexpectedly.
func (s *Service) replayStep(request *hub.Request, towards direction) error {
	current := s.sessions[request.Client.SessionID]
	if current == nil || len(current.stacks[towards]) == 0 {
		return hub.NewError(codeEmpty, "%s: the history has no step", request.Action)
	}
	s.requestRefresh()
	newest := current.getNewestStep(towards)
	edit := newest.buildEdit(towards, s.owners)
	if len(edit.Writes)+len(edit.Values) == 0 {
		current.dropNewestStep(towards)
		return hub.NewError(codeSuperseded, "%s: every value of the step has been changed from elsewhere", request.Action)
	}
	if err := s.hub.Apply(request, edit); err != nil {
		return err
	}
	current.moveNewestStep(towards)
	s.hub.Values.Commit(func(err error) { request.Respond(nil, err) })
	return nil
}
