// Package routing has the rules for patches and routing profiles.
package routing

import (
	"context"
	"slices"
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/roland"
)

const eventName = "routing"

// The feature's own error codes.
const (
	codeIllegalPatch   = "illegal_patch"
	codeOtherModel     = "profile_other_model"
	codeLoadIncomplete = "profile_load_incomplete"
)

// Repository stores the routing profiles. Its methods block on the disk, and refuse an unknown id with `not_found`.
type Repository interface {
	// ListRoutingProfiles returns the project's profiles, newest first, without their Patches.
	ListRoutingProfiles(ctx context.Context, projectID string) ([]Profile, error)
	FindRoutingProfile(ctx context.Context, id string) (Profile, error)
	// CreateRoutingProfile refuses more than MaxProfileCount.
	CreateRoutingProfile(ctx context.Context, profile Profile) error
	RenameRoutingProfile(ctx context.Context, id, name string) error
	DeleteRoutingProfile(ctx context.Context, id string) error
}

// Service is the feature's state on the event loop.
type Service struct {
	hub        *hub.Hub
	link       *console.Link
	monitors   *monitor.Service
	repository Repository

	handledPatterns map[string]bool
	// listGeneration counts the reloads of the profile list, so that a stale one is not published.
	listGeneration int
}

// New loads the open project's profiles, and registers the feature with the hub.
func New(ctx context.Context, h *hub.Hub, repository Repository, monitors *monitor.Service) (*Service, error) {
	profiles, err := repository.ListRoutingProfiles(ctx, h.GetProjectID())
	if err != nil {
		return nil, err
	}
	s := &Service{hub: h, link: h.Console, monitors: monitors, repository: repository, handledPatterns: map[string]bool{}}
	s.publishProfiles(profiles)

	hub.Handle(h, eventName, "listSources", hub.Engineer, s.handleListSources)
	storageQueue := &eventloop.Queue{}
	hub.HandleQueued(h, storageQueue, eventName, "save", s.handleSave)
	hub.HandleQueued(h, storageQueue, eventName, "rename", s.handleRename)
	hub.HandleQueued(h, storageQueue, eventName, "delete", s.handleDelete)
	hub.HandleAsync(h, eventName, "preview", hub.Engineer, s.handlePreview)
	hub.HandleAsync(h, eventName, "load", hub.Engineer, s.handleLoad)
	h.AddGuard(s.guardClaimedBuses)

	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventProfileChanged {
			s.registerSetHandlers()
		}
	})
	h.Values.Observe(func(paths []string) {
		if slices.Contains(paths, hub.ProjectIDPath) {
			s.reloadProfiles(nil)
		}
	})
	h.ObserveRestore(func() { s.reloadProfiles(nil) })
	return s, nil
}

// registerSetHandlers makes every routing parameter of the connected model settable.
func (s *Service) registerSetHandlers() {
	for _, parameter := range s.listParameters() {
		if pattern, _ := hub.ParsePath(parameter.Path); !s.handledPatterns[pattern] {
			s.handledPatterns[pattern] = true
			s.hub.HandleSet(pattern, s.handlePatch)
		}
	}
}

func (s *Service) listParameters() []*roland.Parameter {
	var parameters []*roland.Parameter
	for _, parameter := range s.link.Profile().Parameters {
		if parameter.Category == roland.CategoryRouting {
			parameters = append(parameters, parameter)
		}
	}
	return parameters
}

// isStorable reports whether a profile saves and loads parameter now. The monitor
// source that an AUX solo holds is no part of the routing.
func (s *Service) isStorable(parameter *roland.Parameter) bool {
	isHeld := parameter.Path == monitorSourcePath &&
		slices.ContainsFunc(s.hub.Values.ListPaths("held."), func(path string) bool { return strings.HasSuffix(path, monitorSourcePath) })
	return !isHeld && s.link.CheckWritable(parameter) == nil && s.link.GetView(parameter.Path) != nil
}

// checkSynced refuses a request while part of the routing, on which the rules depend, may be unknown or stale.
func (s *Service) checkSynced() error {
	switch {
	case s.link.State() == console.StateDisconnected:
		return console.ErrDisconnected
	case !s.link.Profile().HasFeature("routing"):
		return console.ErrUnsupported
	case s.link.State() != console.StateConnected:
		return console.ErrNotRead
	}
	return nil
}
