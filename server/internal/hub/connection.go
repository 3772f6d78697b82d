package hub

import (
	"encoding/json"
	"slices"
	"strconv"
	"time"
)

// The methods in this file are for other goroutines. They return at once, except
// that they wait while the event loop's queue is full.

// Connection is one client's socket. Its methods are called on the event loop and
// must not block. A payload is shared between connections and must not be modified.
type Connection interface {
	// Send queues an event, or closes a client that has fallen too far behind.
	Send(event string, payload json.RawMessage)
	// SendDroppable queues an event unless the client is behind.
	SendDroppable(event string, payload json.RawMessage)
	Close()
}

// Identity is the result of a successful `auth`.
type Identity struct {
	// SessionID stays the same for one token, across reconnects and restarts.
	SessionID string
	Role      Role
	Name      string
}

// Battery is the state of the bridge phone's battery.
type Battery struct {
	Level      int  `json:"level"`
	IsCharging bool `json:"isCharging"`
}

// ClientSummary describes an authenticated client to the owner.
type ClientSummary struct {
	ID          string    `json:"id"`
	Role        Role      `json:"role"`
	Name        string    `json:"name"`
	Detail      string    `json:"detail"`
	ConnectedAt time.Time `json:"connectedAt"`
}

// Connect registers a socket from the IP address and sends it the status. The caller may read only the client's ID.
func (h *Hub) Connect(connection Connection, address string) *Client {
	client := &Client{
		ID:          "c" + strconv.FormatInt(h.lastClientNumber.Add(1), 10),
		Address:     address,
		ConnectedAt: time.Now(),
		State:       newState(),
		connection:  connection,
	}
	h.Loop.Post(func() {
		h.clients = append(h.clients, client)
		connection.Send("status", encodeJSON(h.sentStatus))
	})
	return client
}

// Join gives the client its identity, replacing any earlier one, and sends it a snapshot.
func (h *Hub) Join(client *Client, identity Identity) {
	h.Loop.Post(func() {
		if !slices.Contains(h.clients, client) {
			return
		}
		h.leave(client)
		client.Identity = identity
		client.needsSnapshot = true
		h.notifyClient(client, ClientJoined)
	})
}

// Dispatch handles one event other than `auth`. acknowledge, unless nil, is called once on the event loop and must not block.
func (h *Hub) Dispatch(client *Client, event string, payload json.RawMessage, acknowledge func(result json.RawMessage)) {
	h.Loop.Post(func() {
		h.dispatch(&Request{Client: client, Event: event, hub: h, acknowledge: acknowledge}, payload)
	})
}

// Disconnect removes the client.
func (h *Hub) Disconnect(client *Client) {
	h.Loop.Post(func() { h.removeClient(client) })
}

// SetPinRequired updates the status that clients see.
func (h *Hub) SetPinRequired(isRequired bool) {
	h.Loop.Post(func() { h.status.IsPinRequired = isRequired })
}

// SetBattery updates the status that clients see.
func (h *Hub) SetBattery(battery Battery) {
	h.Loop.Post(func() { h.status.Battery = &battery })
}

// Summarize returns the clients and the problems, for the owner's status.
func (h *Hub) Summarize() (clients []ClientSummary, problems []Problem) {
	clients, problems = []ClientSummary{}, []Problem{}
	h.Loop.Call(func() {
		for _, client := range h.ListClients() {
			clients = append(clients, ClientSummary{client.ID, client.Role, client.Name, client.Detail, client.ConnectedAt})
		}
		problems = append(problems, h.problems...)
	})
	return clients, problems
}
