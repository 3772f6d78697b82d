package realtime

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/googollee/go-socket.io/engineio/session"
	"github.com/googollee/go-socket.io/engineio/transport"
	"golang.org/x/time/rate"

	"longthrow/server/internal/hub"
)

// pendingEventCount is how far reading, and so answering pings, may run ahead of handling.
const pendingEventCount = 64

// The client sends the pings. A hidden tab runs its timers once a minute, so
// the timeout is longer than that; a visible page notices a missing pong itself.
var engineParameters = transport.ConnParameters{
	PingInterval: time.Second,
	PingTimeout:  75 * time.Second,
	Upgrades:     []string{},
}

// client is one Socket.IO connection, and its hub.Connection.
type client struct {
	server  *Server
	socket  *socket
	request *http.Request
	member  *member
	// budget belongs to the goroutine that reads.
	budget *eventBudget

	// These belong to the goroutine that handles events.
	hubClient       *hub.Client
	authLimiter     *rate.Limiter
	sessionLifetime context.Context
	stopWatching    func() bool
}

func newClient(server *Server, socket *socket, request *http.Request) *client {
	remote, _ := netip.ParseAddrPort(request.RemoteAddr) // A TCP listener always gives a valid one.
	created := &client{
		server:          server,
		socket:          socket,
		request:         request,
		budget:          newEventBudget(1, 1),
		authLimiter:     rate.NewLimiter(maxAuthsPerSecond, maxAuthBurst),
		sessionLifetime: context.Background(),
		stopWatching:    func() bool { return false },
	}
	created.member = &member{address: remote.Addr(), getIdleDuration: socket.getIdleDuration, evict: created.refuseConnection}
	return created
}

// Send implements hub.Connection.
func (c *client) Send(event string, payload json.RawMessage) {
	c.socket.send(encodeEvent(event, payload))
}

// SendDroppable implements hub.Connection.
func (c *client) SendDroppable(event string, payload json.RawMessage) {
	c.socket.sendDroppable(encodeEvent(event, payload))
}

// Close implements hub.Connection.
func (c *client) Close() { c.socket.close() }

// serve returns when the client has gone, or has been refused.
func (c *client) serve() {
	engine, err := c.openSession()
	if err != nil {
		return
	}
	if reached := c.server.roster.admit(c.member); reached != nil {
		c.refuseConnection(reached)
		return
	}
	defer c.server.roster.remove(c.member)
	c.hubClient = c.server.hub.Connect(c, c.member.address.String())
	defer c.server.hub.Disconnect(c.hubClient)

	events := make(chan event, pendingEventCount)
	var handling sync.WaitGroup
	handling.Go(func() { c.handleEvents(events) })
	c.readEvents(engine, events)
	close(events)
	handling.Wait()
}

// openSession sends the handshakes of Engine.IO and Socket.IO.
func (c *client) openSession() (*session.Session, error) {
	guarded := &guardedTransport{
		socket:   c.socket,
		request:  c.request,
		throttle: newEventBudget(throttleRateFactor, throttleBurstFactor),
		onOversized: func(packetStart []byte) {
			header, _, _ := decodeHeader(packetStart)
			c.refuse(header, eventSizeLimit.newError(hub.CodeLimitReached))
		},
		onNonText: func() { c.refuse(eventHeader{}, hub.NewError(hub.CodeInvalidRequest, "frame is not text")) },
	}
	engine, err := session.New(guarded, uuid.NewString(), "websocket", engineParameters)
	if err != nil {
		return nil, err
	}
	if err := engine.InitSession(); err != nil {
		return nil, err
	}
	c.socket.send(outboundFrame{prefix: connectFrame})
	return engine, nil
}

// readEvents passes on the events that are well formed and within the limits. The session answers pings.
func (c *client) readEvents(engine *session.Session, events chan<- event) {
	for {
		_, reader, err := engine.NextReader()
		if err != nil {
			return
		}
		packet, _ := io.ReadAll(reader) // The transport has read it into memory.
		if string(packet) == disconnectPacket {
			return
		}
		decoded, err := decodeEvent(packet)
		if exceeded := c.budget.spend(len(packet)); exceeded != nil {
			c.refuse(decoded.eventHeader, exceeded.newError(codeRateLimited))
		} else if err != nil {
			c.refuse(decoded.eventHeader, hub.NewError(hub.CodeInvalidRequest, "%v", err))
		} else {
			events <- decoded
		}
	}
}

// handleEvents also handles what the client sent just before it left, such as
// the last value of a drag, but nothing after its session was revoked.
func (c *client) handleEvents(events <-chan event) {
	defer func() { c.stopWatching() }()
	for received := range events {
		switch {
		case c.sessionLifetime.Err() != nil:
			c.refuse(received.eventHeader, hub.NewError(hub.CodeForbidden, "the session has been revoked"))
		case received.name == "auth":
			c.authenticate(received)
		default:
			c.dispatch(received)
		}
	}
}

// dispatch waits until the event loop has started the request, but not for its
// result. A client thus has one event in the loop's queue, and its burst does
// not get ahead of other clients or of the console.
func (c *client) dispatch(received event) {
	var acknowledge func(json.RawMessage)
	if received.needsAck {
		acknowledge = func(result json.RawMessage) { c.socket.send(encodeAck(received.ackID, result)) }
	}
	c.server.hub.Dispatch(c.hubClient, received.name, received.payload, acknowledge)
	c.server.hub.Loop.Call(func() {})
}
