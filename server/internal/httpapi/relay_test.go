package httpapi

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

var identityRequest = []byte{0xF0, 0x7E, 0x7F, 0x06, 0x01, 0xF7}

func openRelay(t *testing.T, f *fixture) *websocket.Conn {
	t.Helper()
	url := "ws" + strings.TrimPrefix(f.url, "http") + basePath + "/console/midi"
	// React Native's WebSocket sends this Origin by itself.
	relay, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + testOwnerToken}, "Origin": {f.url}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, relay.SetReadDeadline(time.Now().Add(waitTimeout)))
	t.Cleanup(func() { _ = relay.Close() })
	return relay
}

func readMidiFrame(t *testing.T, relay *websocket.Conn) []byte {
	t.Helper()
	messageType, frame, err := relay.ReadMessage()
	require.NoError(t, err)
	require.Equal(t, websocket.BinaryMessage, messageType)
	return frame
}

func acknowledgeFrame(t *testing.T, relay *websocket.Conn) {
	t.Helper()
	require.NoError(t, relay.WriteMessage(websocket.TextMessage, []byte("send_complete")))
}

func TestRelayGetsTheNextFrameAfterSendComplete(t *testing.T) {
	relay := openRelay(t, startFixture(t))
	assert.Equal(t, identityRequest, readMidiFrame(t, relay))

	acknowledgeFrame(t, relay)

	assert.NotEmpty(t, readMidiFrame(t, relay))
}

func TestRelayThatNeverAcknowledgesIsClosed(t *testing.T) {
	f := startFixture(t)
	relay := openRelay(t, f)
	readMidiFrame(t, relay)

	_, _, err := relay.ReadMessage()

	assert.IsType(t, &websocket.CloseError{}, err)
	assert.Equal(t, "relay_timeout", f.getStatus().Errors[0].Code)
}

func TestBytesFromTheRelayReachTheParser(t *testing.T) {
	f := startFixture(t)
	truncatedSysEx := []byte{0xF0, 0x41, 0x10, 0xF0}

	require.NoError(t, openRelay(t, f).WriteMessage(websocket.BinaryMessage, truncatedSysEx))

	assert.Eventually(t, func() bool { return f.getStatus().Console.CorruptMessageCount == 1 }, waitTimeout, pollInterval)
}

func TestClosingTheRelayDetachesTheConsole(t *testing.T) {
	f := startFixture(t)
	relay := openRelay(t, f)
	readMidiFrame(t, relay)
	acknowledgeFrame(t, relay)

	require.NoError(t, relay.Close())

	assert.Eventually(t, func() bool { return f.getStatus().Console.LinkState == "detached" }, waitTimeout, pollInterval)
}

func TestNewRelayReplacesThePreviousOne(t *testing.T) {
	f := startFixture(t)
	previous := openRelay(t, f)
	readMidiFrame(t, previous)

	current := openRelay(t, f)

	_, _, err := previous.ReadMessage()
	assert.IsType(t, &websocket.CloseError{}, err)
	assert.Equal(t, identityRequest, readMidiFrame(t, current))
}
