package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/api"
	"longthrow/server/internal/listener"
	"longthrow/server/internal/realtime/realtimetest"
)

func TestHealthReportsTheVersion(t *testing.T) {
	assert.JSONEq(t, `{"version":"1.2.3"}`, startFixture(t).callAPI(http.MethodGet, "/health", "").Body.String())
}

func TestUnknownOperationIsNotFound(t *testing.T) {
	requireFailure(t, startFixture(t).callAPI(http.MethodGet, "/nothing", ""), http.StatusNotFound, "not_found")
}

func TestStatusListsAuthenticatedClients(t *testing.T) {
	f := startFixture(t)
	realtimetest.Dial(t, f.url)
	engineer := realtimetest.Dial(t, f.url)
	engineer.Request("auth", realtimetest.Object{"role": "engineer", "name": " Front of house "})
	engineer.ReadEvent("state")

	clients := f.getStatus().Clients

	require.Len(t, clients, 1)
	assert.Equal(t, "Front of house", clients[0].Name)
}

func TestNetworkChangeShowsInTheStatus(t *testing.T) {
	f := startFixture(t)

	response := f.callAPI(http.MethodPut, "/network", `{"port":9000,"lanAddress":"192.168.1.20"}`)

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, 9000, f.getStatus().Port)
	assert.Equal(t, "192.168.1.20", f.getStatus().LANAddress)
}

func TestListenFailureIsAConflict(t *testing.T) {
	f := startFixture(t)

	for code, err := range map[string]error{"port_in_use": listener.ErrPortInUse, "address_unavailable": listener.ErrAddressUnavailable} {
		f.network.listenError = err
		requireFailure(t, f.callAPI(http.MethodPut, "/network", `{"port":9000,"lanAddress":""}`), http.StatusConflict, code)
	}
}

func TestInvalidBodyIsRefusedAndChangesNothing(t *testing.T) {
	f := startFixture(t)
	before := f.getStatus()

	for operation, bodies := range map[string][]string{
		"PUT /network": {
			`{"port":80,"lanAddress":""}`, `{"port":70000,"lanAddress":""}`, `{"port":"9000","lanAddress":""}`,
			`{"port":9000,"lanAddress":"0.0.0.0"}`, `{"port":9000}`,
		},
		"PUT /pin":                   {``, `null`, `[]`, `{"pin":1234}`, `{"pin":"12"}`, `{"pin":"1234"} trailing`, `{"pin":"1234"}` + strings.Repeat(" ", maxJSONBodyBytes)},
		"PUT /battery":               {`{"level":101,"isCharging":true}`, `{"level":-1,"isCharging":true}`, `{"isCharging":true}`},
		"PUT /console/model":         {`{}`, `{"modelId":"vs-9999"}`},
		"PUT /console/effect-count":  {`{}`, `{"count":9}`, `{"count":1.5}`},
		"POST /console/settings/fix": {`{}`, `{"consents":["everything"]}`},
	} {
		method, path, _ := strings.Cut(operation, " ")
		for _, body := range bodies {
			assert.Equal(t, http.StatusBadRequest, f.callAPI(method, path, body).Code, "%s %.60s", operation, body)
		}
	}

	after := f.getStatus()
	after.GoroutineCount = before.GoroutineCount
	assert.Equal(t, before, after)
}

func TestBatteryReachesClients(t *testing.T) {
	f := startFixture(t)
	client := realtimetest.Dial(t, f.url)
	client.ReadEvent("status")

	f.callAPI(http.MethodPut, "/battery", `{"level":18,"isCharging":false}`)

	assert.Equal(t, realtimetest.Object{"level": 18.0, "isCharging": false}, client.ReadEvent("status")["battery"])
}

func TestPinIsRequiredBetweenSettingAndClearing(t *testing.T) {
	f := startFixture(t)

	assert.NotEmpty(t, decodeResponse[api.PinHash](t, f.callAPI(http.MethodPut, "/pin", `{"pin":"1234"}`)).PinHash)
	assert.True(t, f.getStatus().IsPinRequired)

	assert.Equal(t, http.StatusNoContent, f.callAPI(http.MethodDelete, "/pin", "").Code)
	assert.False(t, f.getStatus().IsPinRequired)
}

func TestListedModelIsAcceptedAsAnOverride(t *testing.T) {
	f := startFixture(t)
	model := decodeResponse[[]api.ConsoleModel](t, f.callAPI(http.MethodGet, "/console/models", ""))[0]

	f.callAPI(http.MethodPut, "/console/model", `{"modelId":"`+model.ID+`"}`)

	assert.Equal(t, model.ID, f.getStatus().Console.ModelOverride)
}

func TestNullEffectCountRestoresDetection(t *testing.T) {
	f := startFixture(t)
	f.callAPI(http.MethodPut, "/console/effect-count", `{"count":4}`)
	require.Equal(t, new(4), f.getStatus().Console.EffectCountOverride)

	f.callAPI(http.MethodPut, "/console/effect-count", `{"count":null}`)

	assert.Nil(t, f.getStatus().Console.EffectCountOverride)
}

func TestResyncWithoutAConsoleIsAConflict(t *testing.T) {
	requireFailure(t, startFixture(t).callAPI(http.MethodPost, "/console/resync", ""), http.StatusConflict, "console_disconnected")
}

func TestConsoleCheckRunsUntilItIsStopped(t *testing.T) {
	f := startFixture(t)
	isRunning := func() bool {
		return decodeResponse[api.ConsoleCheck](t, f.callAPI(http.MethodGet, "/console/check", "")).IsRunning
	}

	f.callAPI(http.MethodPost, "/console/check", "")
	assert.True(t, isRunning())

	f.callAPI(http.MethodDelete, "/console/check", "")
	assert.False(t, isRunning())
}
