package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/bridge"
	"longthrow/server/internal/realtime"
	"longthrow/server/internal/store/storetest"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

const (
	testOwnerToken = "owner-token"
	webConsolePage = "web console"
	// lanClient is only ever the RemoteAddr of a recorded request.
	lanClient = "192.168.1.50:50000"
)

var loadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	return loader.LoadFromFile("../../api/openapi.yaml")
})

// fakeNetwork records the address instead of binding it.
type fakeNetwork struct {
	port        int
	lanAddress  string
	listenError error
}

func (n *fakeNetwork) Listen(port int, lanAddress netip.Addr) error {
	if n.listenError == nil {
		n.port, n.lanAddress = port, lanAddress.String()
	}
	return n.listenError
}

func (n *fakeNetwork) GetAddress() (int, string) { return n.port, n.lanAddress }

// fixture is the handler with a real bridge and database, and no console.
type fixture struct {
	t       testing.TB
	url     string
	handler http.Handler
	auth    *auth.Service
	network *fakeNetwork
}

func startFixture(t testing.TB) *fixture {
	t.Helper()
	database := storetest.Open(t)
	authService, err := auth.New(t.Context(), database, "")
	require.NoError(t, err)
	product, err := bridge.New(t.Context(), bridge.Options{Store: database, DataDirectory: t.TempDir(), Version: "1.2.3"})
	require.NoError(t, err)
	ctx, stopBridge := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { product.Run(ctx) })
	sockets := realtime.NewServer(product.Hub, authService)

	f := &fixture{t: t, auth: authService, network: &fakeNetwork{port: 8080}}
	f.handler = New(Config{
		Version:    "1.2.3",
		OwnerToken: testOwnerToken,
		Auth:       authService,
		Bridge:     product,
		Network:    f.network,
		Realtime:   sockets,
		WebConsole: http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, webConsolePage) }),
	})
	listener := httptest.NewServer(f.handler)
	f.url = listener.URL
	t.Cleanup(func() {
		listener.Close()
		sockets.Close()
		stopBridge()
		running.Wait()
	})
	return f
}

// newOwnerRequest is a request as the bridge app sends it.
func newOwnerRequest(method, path, body string) *http.Request {
	request := httptest.NewRequest(method, "http://127.0.0.1:8080"+path, strings.NewReader(body))
	request.RemoteAddr = "127.0.0.1:50000"
	request.Header.Set("Authorization", "Bearer "+testOwnerToken)
	return request
}

// send serves request. If it is an operation of the OpenAPI file, the response must match that file.
func (f *fixture) send(request *http.Request) *httptest.ResponseRecorder {
	f.t.Helper()
	response := httptest.NewRecorder()
	f.handler.ServeHTTP(response, request)

	specification, err := loadSpecification()
	require.NoError(f.t, err)
	item := specification.Paths.Value(strings.TrimPrefix(request.URL.Path, basePath))
	if item == nil || item.GetOperation(request.Method) == nil {
		return response
	}
	responses := item.GetOperation(request.Method).Responses
	declared := responses.Status(response.Code)
	if response.Code >= http.StatusBadRequest {
		declared = responses.Default()
	}
	require.NotNil(f.t, declared, "status %d is not declared", response.Code)
	if content := declared.Value.Content.Get("application/json"); content != nil {
		var body any
		require.NoError(f.t, json.NewDecoder(bytes.NewReader(response.Body.Bytes())).Decode(&body))
		require.NoError(f.t, content.Schema.Value.VisitJSON(body))
	}
	return response
}

func (f *fixture) callAPI(method, path, body string) *httptest.ResponseRecorder {
	f.t.Helper()
	return f.send(newOwnerRequest(method, basePath+path, body))
}

func (f *fixture) getStatus() bridgeStatus {
	f.t.Helper()
	return decodeResponse[bridgeStatus](f.t, f.callAPI(http.MethodGet, "/status", ""))
}

func decodeResponse[Body any](t testing.TB, response *httptest.ResponseRecorder) (body Body) {
	t.Helper()
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func requireFailure(t testing.TB, response *httptest.ResponseRecorder, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	require.Equal(t, expectedCode, decodeResponse[map[string]string](t, response)["code"])
}
