package realtime

import (
	"context"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
	"golang.org/x/crypto/bcrypt"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/realtime/realtimetest"
	"longthrow/server/internal/store/storetest"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

type object = realtimetest.Object

const correctPin = "1234"

// fixture is a Server on loopback, with a real hub that has these test events:
// `echo` returns its payload, `publish` patches the path "text", `meter` sends
// a droppable frame to every client, and `hold` leaves its request unanswered.
type fixture struct {
	url          string
	server       *Server
	hub          *hub.Hub
	auth         *auth.Service
	heldRequests chan *hub.Request
}

type textPayload struct {
	Text        string `json:"text"`
	RepeatCount int    `json:"repeatCount"`
}

func startServer(t *testing.T, pin string) *fixture {
	t.Helper()
	database := storetest.Open(t)
	var pinHash []byte
	var err error
	if pin != "" {
		pinHash, err = bcrypt.GenerateFromPassword([]byte(pin), bcrypt.MinCost)
		require.NoError(t, err)
	}
	f := &fixture{heldRequests: make(chan *hub.Request, 1)}
	f.auth, err = auth.New(t.Context(), database, string(pinHash))
	require.NoError(t, err)
	f.hub, err = hub.New(t.Context(), eventloop.New(), database, "test")
	require.NoError(t, err)
	f.registerTestEvents()

	ctx, stopLoop := context.WithCancel(context.Background())
	var loop sync.WaitGroup
	loop.Go(func() { f.hub.Loop.Run(ctx) })
	f.server = NewServer(f.hub, f.auth)
	listener := httptest.NewServer(f.server)
	f.url = listener.URL
	t.Cleanup(func() {
		listener.Close()
		f.server.Close()
		stopLoop()
		loop.Wait()
	})
	return f
}

func (f *fixture) registerTestEvents() {
	hub.Handle(f.hub, "echo", "", hub.Anyone, func(_ *hub.Request, payload object) (any, error) { return payload, nil })
	hub.Handle(f.hub, "publish", "", hub.Anyone, func(_ *hub.Request, payload textPayload) (any, error) {
		f.hub.State.Publish("text", strings.Repeat(payload.Text, payload.RepeatCount))
		return nil, nil
	})
	hub.Handle(f.hub, "meter", "", hub.Anyone, func(*hub.Request, object) (any, error) {
		for _, client := range f.hub.ListClients() {
			client.SendDroppable("meter", []byte(`{}`))
		}
		return nil, nil
	})
	hub.HandleAsync(f.hub, "hold", "", hub.Anyone, func(request *hub.Request, _ object) error {
		f.heldRequests <- request
		return nil
	})
}

func (f *fixture) countClients() int {
	clients, _ := f.hub.Summarize()
	return len(clients)
}

// requireServing proves that the client's socket still carries requests.
func requireServing(t *testing.T, client *realtimetest.Client) {
	t.Helper()
	require.Equal(t, object{"isAlive": true}, client.Request("echo", object{"isAlive": true}))
}
