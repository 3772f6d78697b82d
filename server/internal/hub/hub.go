// Package hub connects clients, the console link and the features. A feature
// registers handlers for the events and paths that it has rules for, publishes
// state, and changes the mix through Apply.
//
// Everything runs on the event loop, except the methods in connection.go.
package hub

import (
	"context"
	"slices"
	"sync/atomic"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
)

// Hub is the state that all features share.
type Hub struct {
	Loop    *eventloop.Loop
	Console *console.Link
	// State is what clients see.
	State *State
	// Values is what the bridge keeps because the console cannot.
	Values *Values

	lastClientNumber atomic.Int64
	clients          []*Client
	clientObservers  []func(*Client, ClientEvent)

	handlers           map[route]handler
	setHandlers        map[string]SetHandler
	musicianSetHandler SetHandler
	guards             []Guard
	editObservers      []func(*Request, AppliedEdit)
	shutdownObservers  []func()
	restoreObservers   []func()
	// responses wait for the end of the task, so that they follow the patch that holds their result.
	responses []func()

	status     status
	sentStatus status
	problems   []Problem
}

// New loads the stored values and returns a hub for a loop that is not yet running.
func New(ctx context.Context, loop *eventloop.Loop, repository ValueRepository, version string) (*Hub, error) {
	h := &Hub{
		Loop:        loop,
		Console:     console.NewLink(loop),
		State:       newState(),
		handlers:    map[route]handler{},
		setHandlers: map[string]SetHandler{},
		status:      status{Version: version},
	}
	values, err := repository.LoadValues(ctx)
	if err != nil {
		return nil, err
	}
	h.Values = newValues(h, repository, values)
	h.publishConsole()
	HandleAsync(h, "set", "", Anyone, h.handleSet)
	Handle(h, "view", "", Anyone, h.handleView)
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventProblem {
			h.ReportProblem(event.Code, event.Message)
		}
	})
	loop.AfterEachTask(h.flush)
	return h, nil
}

// ProjectIDPath is the stored value that holds the open project's id.
const ProjectIDPath = "project.id"

// GetProjectID returns the open project's id, or "" while no project is open.
func (h *Hub) GetProjectID() string {
	id, _ := GetValue[string](h.Values, ProjectIDPath)
	return id
}

// ListClients returns the authenticated clients, oldest first.
func (h *Hub) ListClients() []*Client {
	return slices.DeleteFunc(slices.Clone(h.clients), func(client *Client) bool { return client.Role == "" })
}

// ObserveShutdown registers observer, which starts the feature's last save with Loop.Offload or Values.Set.
func (h *Hub) ObserveShutdown(observer func()) {
	h.shutdownObservers = append(h.shutdownObservers, observer)
}

// SaveAll runs the shutdown observers, and calls done when what they saved and every stored value is on disk.
func (h *Hub) SaveAll(done func(error)) {
	for _, observer := range h.shutdownObservers {
		observer()
	}
	h.Values.Commit(done)
}

// ObserveRestore registers observer, which reloads the feature's records after a restore has replaced them.
func (h *Hub) ObserveRestore(observer func()) {
	h.restoreObservers = append(h.restoreObservers, observer)
}

// NotifyRestored runs the restore observers.
func (h *Hub) NotifyRestored() {
	for _, observer := range h.restoreObservers {
		observer()
	}
}

// flush sends what the finished task changed: state, then status, then responses.
func (h *Hub) flush() {
	h.broadcastPatches()
	h.broadcastStatus()
	responses := h.responses
	h.responses = nil
	for _, respond := range responses {
		respond()
	}
}
