package bridgetest

import (
	"encoding/json"
	"maps"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/hub"
)

const responseTimeout = time.Minute

// Payload is an event's payload or its response. Numbers in a response are float64.
type Payload = map[string]any

// Client is a connected client that mirrors the state it is sent.
type Client struct {
	*hub.Client
	harness *Harness
	t       *testing.T

	mutex    sync.Mutex
	values   map[string]any
	events   map[string][]json.RawMessage
	isClosed bool
}

// Connect opens a socket from address, without `auth`.
func (h *Harness) Connect(address string) *Client {
	client := &Client{harness: h, t: h.t, values: map[string]any{}, events: map[string][]json.RawMessage{}}
	client.Client = h.Hub.Connect(connection{client}, address)
	synctest.Wait()
	return client
}

// Join connects from loopback. The same sessionID is the same browser, also after a restart.
func (h *Harness) Join(role hub.Role, sessionID string) *Client {
	return h.JoinFrom("127.0.0.1", hub.Identity{SessionID: sessionID, Role: role})
}

// JoinFrom is Join with an address and a whole identity.
func (h *Harness) JoinFrom(address string, identity hub.Identity) *Client {
	client := h.Connect(address)
	h.Hub.Join(client.Client, identity)
	synctest.Wait()
	return client
}

// Disconnect closes the socket.
func (c *Client) Disconnect() {
	c.harness.Hub.Disconnect(c.Client)
	synctest.Wait()
}

// Request sends an event and returns its response, which has the key "error" if it failed.
func (c *Client) Request(event string, payload any) Payload {
	c.t.Helper()
	encoded, err := json.Marshal(payload)
	require.NoError(c.t, err)
	responses := make(chan json.RawMessage, 1)
	c.harness.Hub.Dispatch(c.Client, event, encoded, func(result json.RawMessage) { responses <- result })
	var response Payload
	select {
	case result := <-responses:
		require.NoError(c.t, json.Unmarshal(result, &response))
	case <-time.After(responseTimeout):
		c.t.Fatalf("event %s %s got no response within %s", event, encoded, responseTimeout)
	}
	synctest.Wait()
	return response
}

// Call is Request for an event that must succeed.
func (c *Client) Call(event string, payload any) Payload {
	c.t.Helper()
	response := c.Request(event, payload)
	require.NotContains(c.t, response, "error", "event %s %v", event, payload)
	return response
}

// Set sets path, which must succeed.
func (c *Client) Set(path string, value any) {
	c.t.Helper()
	c.Call("set", Payload{"path": path, "v": value})
}

// TrySet sets path and returns the error code, or "".
func (c *Client) TrySet(path string, value any) string {
	c.t.Helper()
	code, _ := c.Request("set", Payload{"path": path, "v": value})["error"].(string)
	return code
}

// Get returns the decoded value at path, or nil.
func (c *Client) Get(path string) any {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.values[path]
}

// GetState returns every value by its path.
func (c *Client) GetState() map[string]any {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return maps.Clone(c.values)
}

// ListEvents returns the payloads of the received events that have name, oldest first.
func (c *Client) ListEvents(name string) []Payload {
	c.mutex.Lock()
	encoded := slices.Clone(c.events[name])
	c.mutex.Unlock()
	payloads := make([]Payload, len(encoded))
	for index := range encoded {
		require.NoError(c.t, json.Unmarshal(encoded[index], &payloads[index]))
	}
	return payloads
}

// GetStatus returns the last `status`.
func (c *Client) GetStatus() Payload {
	statuses := c.ListEvents("status")
	return statuses[len(statuses)-1]
}

// IsClosed reports whether the bridge closed the socket.
func (c *Client) IsClosed() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.isClosed
}

type connection struct{ client *Client }

func (n connection) Send(event string, payload json.RawMessage) {
	c := n.client
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.events[event] = append(c.events[event], payload)
	if event != "state" {
		return
	}
	var state struct {
		IsSnapshot bool
		Values     map[string]any
		Removed    []string
	}
	if err := json.Unmarshal(payload, &state); err != nil {
		c.t.Errorf("decode state %.200s: %v", payload, err)
	}
	if state.IsSnapshot {
		clear(c.values)
	}
	maps.Copy(c.values, state.Values)
	for _, path := range state.Removed {
		delete(c.values, path)
	}
}

func (n connection) SendDroppable(event string, payload json.RawMessage) {
	n.Send(event, payload)
}

func (n connection) Close() {
	n.client.mutex.Lock()
	defer n.client.mutex.Unlock()
	n.client.isClosed = true
}
