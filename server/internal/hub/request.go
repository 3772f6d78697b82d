package hub

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"runtime/debug"
)

// maxGestureLength bounds what the undo history keeps of a client's gesture ids.
const maxGestureLength = 64

// Request is one event from a client.
type Request struct {
	Client *Client
	Event  string
	Action string
	// Path is set for a `set` event.
	Path string
	// Gesture is the same for all events of one drag, or "".
	Gesture string
	// IsConfirmed means that the user has answered a confirmation_required.
	IsConfirmed bool

	hub         *Hub
	acknowledge func(json.RawMessage)
	isAnswered  bool
}

type route struct{ event, action string }

type handler struct {
	role Role
	run  func(*Request, json.RawMessage)
}

// Handle registers a handler for `event {action}` whose result is the response. role says who may call it.
func Handle[Payload any](h *Hub, event, action string, role Role, handle func(*Request, Payload) (any, error)) {
	HandleAsync(h, event, action, role, func(request *Request, payload Payload) error {
		result, err := handle(request, payload)
		request.Respond(result, err)
		return nil
	})
}

// HandleAsync is Handle for a handler that either returns an error or later calls Respond.
func HandleAsync[Payload any](h *Hub, event, action string, role Role, handle func(*Request, Payload) error) {
	if _, exists := h.handlers[route{event, action}]; exists {
		panic(fmt.Sprintf("hub: event %q, action %q already has a handler", event, action))
	}
	h.handlers[route{event, action}] = handler{role, func(request *Request, encoded json.RawMessage) {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			request.Respond(nil, NewError(CodeInvalidRequest, "decode payload: %v", err))
		} else if err := handle(request, payload); err != nil {
			request.Respond(nil, err)
		}
	}}
}

func (h *Hub) dispatch(request *Request, payload json.RawMessage) {
	defer func() {
		if cause := recover(); cause != nil {
			slog.Error("handler panicked", "event", request.Event, "cause", cause, "stack", string(debug.Stack()))
			request.Respond(nil, fmt.Errorf("handle %s: %v", request.Event, cause))
		}
	}()
	var envelope struct {
		Action      string `json:"action"`
		Gesture     string `json:"gesture"`
		IsConfirmed bool   `json:"isConfirmed"`
	}
	err := json.Unmarshal(payload, &envelope)
	request.Action, request.Gesture, request.IsConfirmed = envelope.Action, envelope.Gesture, envelope.IsConfirmed
	registered, exists := h.handlers[route{request.Event, request.Action}]
	role := request.Client.Role
	switch {
	case role == "" || exists && registered.role != Anyone && registered.role != role:
		request.Respond(nil, NewError(CodeForbidden, "role %q may not send event %.40q, action %.40q", role, request.Event, request.Action))
	case err != nil:
		request.Respond(nil, NewError(CodeInvalidRequest, "decode payload: %v", err))
	case len(request.Gesture) > maxGestureLength:
		request.Respond(nil, NewLimitError("gestureLength", maxGestureLength))
	case !exists:
		request.Respond(nil, NewError(CodeInvalidRequest, "event %.40q has no action %.40q", request.Event, request.Action))
	default:
		h.State.origin = request.Client.ID
		registered.run(request, payload)
	}
}

// Respond answers with result, or with err unless it is nil. Only the first call counts.
func (r *Request) Respond(result any, err error) {
	if r.isAnswered {
		return
	}
	r.isAnswered = true
	var acknowledgement, errorEvent json.RawMessage
	switch {
	case err != nil:
		refusal := ConvertError(err)
		if refusal.Code == CodeStorageFailed || refusal.Code == CodeInternalError {
			r.hub.ReportProblem(refusal.Code, refusal.Message)
		}
		acknowledgement, errorEvent = refusal.Encode(r.Event, r.Path)
	case r.acknowledge == nil:
		return
	case result == nil:
		acknowledgement = json.RawMessage("{}")
	default:
		acknowledgement = encodeJSON(result)
	}
	r.hub.responses = append(r.hub.responses, func() {
		if errorEvent != nil {
			r.Client.connection.Send("error", errorEvent)
		}
		if r.acknowledge != nil {
			r.acknowledge(acknowledgement)
		}
	})
}
