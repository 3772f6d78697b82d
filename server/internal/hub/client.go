package hub

import (
	"slices"
	"time"

	"longthrow/server/internal/auth"
)

// Role is what a client may do.
type Role = auth.Role

// The roles. Anyone is only for registering a handler that both roles may call.
const (
	Engineer      = auth.Engineer
	Musician      = auth.Musician
	Anyone   Role = "anyone"
)

// Client is one socket.
type Client struct {
	ID          string
	Address     string
	ConnectedAt time.Time
	// Identity is empty before `auth`. A feature may update Name.
	Identity
	// Detail is shown to the owner after the name: "AUX 5".
	Detail string
	View   View
	// State is what only this client sees. It is emptied by each `auth`.
	State *State

	connection    Connection
	needsSnapshot bool
}

// ClientEvent says what happened to a client.
type ClientEvent int

// The client events.
const (
	// ClientJoined comes before the client's snapshot, so what an observer publishes is part of it.
	ClientJoined ClientEvent = iota
	// ClientLeft comes once ListClients no longer has the client, with a copy that still has its identity.
	ClientLeft
	ClientViewChanged
)

// ObserveClients registers observer for authenticated clients.
func (h *Hub) ObserveClients(observer func(*Client, ClientEvent)) {
	h.clientObservers = append(h.clientObservers, observer)
}

// SendDroppable sends an event that a slow client may miss. payload is encoded JSON.
func (c *Client) SendDroppable(event string, payload []byte) {
	c.connection.SendDroppable(event, payload)
}

func (h *Hub) notifyClient(client *Client, event ClientEvent) {
	for _, observer := range h.clientObservers {
		observer(client, event)
	}
}

func (h *Hub) leave(client *Client) {
	if client.Role == "" {
		return
	}
	departed := *client
	client.Identity, client.Detail, client.View, client.State = Identity{}, "", View{}, newState()
	h.updateViewedChannels()
	h.notifyClient(&departed, ClientLeft)
}

func (h *Hub) removeClient(client *Client) {
	h.leave(client)
	h.clients = slices.DeleteFunc(h.clients, func(other *Client) bool { return other == client })
}
