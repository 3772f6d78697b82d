package realtime

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/realtime/realtimetest"
)

func TestStatusArrivesBeforeAuth(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, "").url)

	assert.Equal(t, "disconnected", client.ReadEvent("status")["consoleState"])
}

func TestEventBeforeAuthIsForbidden(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, "").url)

	assert.Equal(t, object{"error": "forbidden"}, client.Request("echo", object{}))
}

func TestAuthIsAcknowledgedBeforeTheSnapshot(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, "").url)
	client.ReadEvent("status")

	client.Send("auth", object{"role": "engineer"})

	assert.Regexp(t, `^31\[\{"clientId":"c1","token":"\w+"\}\]$`, client.ReadFrame("4"))
	assert.Equal(t, true, client.ReadEvent("state")["isSnapshot"])
}

func TestEventSentRightAfterAuthWaitsForIt(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, correctPin).url)

	client.Send("auth", object{"role": "engineer", "pin": correctPin})

	requireServing(t, client)
}

func TestEngineerWithoutThePinIsAskedForIt(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, correctPin).url)

	assert.Equal(t, object{"error": "pin_required"}, client.Request("auth", object{"role": "engineer", "token": "unknown"}))
}

func TestWrongPinsCountDownToTheLock(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, correctPin).url)
	wrong := object{"role": "engineer", "pin": "0000"}

	for remaining := 4.0; remaining > 0; remaining-- {
		assert.Equal(t, object{"error": "invalid_pin", "remainingAttempts": remaining}, client.Request("auth", wrong))
	}

	assert.Equal(t, object{"error": "pin_locked", "retryAfterSeconds": 60.0}, client.Request("auth", wrong))
}

func TestRefusalAlsoEmitsAnErrorEvent(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, correctPin).url)

	client.WriteFrame(`42["auth",{"role":"engineer","pin":"0000"}]`)

	assert.Subset(t, client.ReadEvent("error"), object{"code": "invalid_pin", "event": "auth", "remainingAttempts": 4.0})
}

func TestTokenAdmitsAnEngineerWithoutThePin(t *testing.T) {
	f := startServer(t, correctPin)
	token := realtimetest.Dial(t, f.url).Request("auth", object{"role": "engineer", "pin": correctPin})["token"]

	result := realtimetest.Dial(t, f.url).Request("auth", object{"role": "engineer", "token": token})

	assert.Equal(t, object{"clientId": "c2", "token": token}, result)
}

func TestMalformedAuthIsInvalid(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, "").url)

	for _, payload := range []any{"engineer", object{}, object{"role": "anyone"}, object{"role": "engineer", "pin": 1234}} {
		assert.Equal(t, object{"error": "invalid_request"}, client.Request("auth", payload), payload)
	}
}

func TestOverlongNameIsRefused(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, "").url)

	result := client.Request("auth", object{"role": "musician", "name": strings.Repeat("é", 61)})

	assert.Subset(t, result, object{"error": "limit_reached", "maximum": 60.0})
}

func TestPinChangeClosesOnlyEngineers(t *testing.T) {
	f := startServer(t, "")
	engineer, musician := realtimetest.Join(t, f.url, "engineer"), realtimetest.Join(t, f.url, "engineer")
	require.Contains(t, musician.Request("auth", object{"role": "musician"}), "token")

	_, err := f.auth.SetPin(t.Context(), correctPin)
	require.NoError(t, err)

	engineer.WaitUntilClosed()
	requireServing(t, musician)
}

func TestRepeatedAuthIsRateLimited(t *testing.T) {
	client := realtimetest.Dial(t, startServer(t, correctPin).url)
	var result object

	for attempt := 0; attempt < 500 && result["error"] != "rate_limited"; attempt++ {
		result = client.Request("auth", object{"role": "engineer"})
	}

	assert.Equal(t, "authsPerSecond", result["limit"])
}
