package realtime

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/realtime/realtimetest"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

func TestHandshakeAllowsForAHiddenTab(t *testing.T) {
	var handshake struct{ PingInterval, PingTimeout int }

	content := realtimetest.Dial(t, startServer(t, "").url).ReadFrame("0")

	require.NoError(t, json.Unmarshal([]byte(content), &handshake))
	assert.Equal(t, 1000, handshake.PingInterval)
	assert.Greater(t, handshake.PingTimeout, 60_000)
}

func TestPollingTransportIsRefused(t *testing.T) {
	response, err := http.Get(startServer(t, "").url + "/socket.io/?EIO=3&transport=polling")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestSlowRequestDelaysNeitherTheNextEventNorAPong(t *testing.T) {
	f := startServer(t, "")
	client := realtimetest.Join(t, f.url, "engineer")
	heldAckID := client.Send("hold", object{})

	client.WriteFrame("2probe")
	client.ReadFrame("3probe")
	requireServing(t, client)

	f.hub.Loop.Call(func() { (<-f.heldRequests).Respond(object{"isDone": true}, nil) })
	assert.Equal(t, object{"isDone": true}, client.ReadAck(heldAckID))
}

func TestNoAcknowledgementIsSentUnlessRequested(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	client.WriteFrame(`42["echo",{}]`)
	client.WriteFrame(`4299["echo",{}]`)

	assert.Equal(t, `99[{}]`, client.ReadFrame("43"))
}

func TestLastEventBeforeADisconnectIsHandled(t *testing.T) {
	f := startServer(t, "")
	leaving, watching := realtimetest.Join(t, f.url, "engineer"), realtimetest.Join(t, f.url, "engineer")
	watching.ReadEvent("state")

	leaving.WriteFrame(`42["publish",{"text":"last","repeatCount":1}]`)
	leaving.WriteFrame("41")

	assert.Equal(t, object{"text": "last"}, watching.ReadEvent("state")["values"])
}

func TestMalformedPacketIsRefusedAndTheSocketStaysOpen(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	for _, packet := range malformedPackets {
		client.WriteFrame("4" + packet)
		assert.Equal(t, "invalid_request", client.ReadEvent("error")["code"], "%q", packet)
	}

	requireServing(t, client)
}

func TestUnknownEngineFramesAreIgnored(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	for _, frame := range []string{"", "5", "6", "hello"} {
		client.WriteFrame(frame)
	}

	requireServing(t, client)
}

func TestBinaryFrameIsRefused(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	require.NoError(t, client.WebSocket.WriteMessage(websocket.BinaryMessage, []byte{4, 1, 2}))

	assert.Equal(t, "invalid_request", client.ReadEvent("error")["code"])
	requireServing(t, client)
}

func TestPayloadOfTheWrongTypeIsRefused(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	assert.Equal(t, object{"error": "invalid_request"}, client.Request("set", []int{1}))
}

func TestOversizedEventIsRefusedByName(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")

	result := client.Request("echo", object{"text": strings.Repeat("x", maxEventBytes)})

	assert.Equal(t, object{"error": "limit_reached", "limit": "eventBytes", "maximum": 65536.0}, result)
	requireServing(t, client)
}

func TestHugeFrameIsRefusedBeforeItEnds(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")
	unfinished, err := client.WebSocket.NextWriter(websocket.TextMessage)
	require.NoError(t, err)

	_, err = fmt.Fprintf(unfinished, `42["echo","%s`, strings.Repeat("x", 2*maxEventBytes))
	require.NoError(t, err)
	assert.Equal(t, "eventBytes", client.ReadEvent("error")["limit"])

	_, _ = unfinished.Write(make([]byte, 2*maxDiscardedBytes)) // The server may close during this write.
	client.WaitUntilClosed()
}

func TestFloodIsRateLimitedWhileOthersAreServed(t *testing.T) {
	f := startServer(t, "")
	flooding, other := realtimetest.Join(t, f.url, "engineer"), realtimetest.Join(t, f.url, "engineer")

	for range 30 {
		flooding.WriteFrame(`42["view",{"padding":"` + strings.Repeat("x", 60_000) + `"}]`)
	}

	requireServing(t, other)
	assert.Subset(t, flooding.ReadEvent("error"), object{"code": "rate_limited", "limit": "bytesPerSecond"})
}

func TestBurstOfPatchesReachesItsSenderInOrder(t *testing.T) {
	client := realtimetest.Join(t, startServer(t, "").url, "engineer")
	client.ReadEvent("state")
	const patchCount = maxEventsPerSecond - 1 // `auth` was one event

	for index := range patchCount {
		client.WriteFrame(fmt.Sprintf(`42["publish",{"text":"%d","repeatCount":1}]`, index))
	}

	for index := range patchCount {
		require.Equal(t, object{"text": strconv.Itoa(index)}, client.ReadEvent("state")["values"])
	}
}

func TestStalledClientIsClosedAndDelaysNobody(t *testing.T) {
	f := startServer(t, "")
	realtimetest.Join(t, f.url, "engineer")
	active := realtimetest.Join(t, f.url, "engineer")
	active.ReadEvent("state")

	for index := range 40 {
		active.Request("publish", textPayload{Text: strconv.Itoa(index % 2), RepeatCount: 200_000})
		active.ReadEvent("state")
	}

	assert.Eventually(t, func() bool { return f.countClients() == 1 }, waitTimeout, pollInterval)
	requireServing(t, active)
}

func TestSlowClientMissesMetersButNoPatch(t *testing.T) {
	f := startServer(t, "")
	slow, sender := realtimetest.Join(t, f.url, "engineer"), realtimetest.Join(t, f.url, "musician")
	slow.ReadEvent("status")
	slow.ReadEvent("state")

	sender.Request("publish", textPayload{Text: "x", RepeatCount: maxQueuedBytes * 3 / 4})
	sender.Request("meter", object{})
	sender.Request("publish", textPayload{Text: "y", RepeatCount: 1})

	sender.ReadEvent("meter")
	assert.True(t, strings.HasPrefix(slow.ReadFrame("42"), `["state",`))
	assert.Contains(t, slow.ReadFrame("42"), `"text":"y"`)
}

func TestEightSlotsAreReservedForEngineers(t *testing.T) {
	f := startServer(t, "")
	for range 56 {
		realtimetest.Join(t, f.url, "musician")
	}

	result := realtimetest.Dial(t, f.url).Request("auth", object{"role": "musician"})

	assert.Equal(t, object{"error": "too_many_clients", "limit": "musicians", "maximum": 56.0}, result)
	for range 8 {
		realtimetest.Join(t, f.url, "engineer")
	}
}

func TestSixtyFifthClientIsToldWhyItIsClosed(t *testing.T) {
	f := startServer(t, "")
	for range 64 {
		realtimetest.Join(t, f.url, "engineer")
	}

	refused := realtimetest.Dial(t, f.url)

	assert.Subset(t, refused.ReadEvent("error"), object{"code": "too_many_clients", "limit": "clients", "maximum": 64.0})
	refused.WaitUntilClosed()
}

func TestAbruptDisconnectsLeaveNoClientBehind(t *testing.T) {
	f := startServer(t, "")

	for range 200 {
		client := realtimetest.Dial(t, f.url)
		client.Send("auth", object{"role": "musician"})
		require.NoError(t, client.WebSocket.NetConn().Close())
	}

	assert.Eventually(t, func() bool {
		f.server.roster.mutex.Lock()
		defer f.server.roster.mutex.Unlock()
		return len(f.server.roster.members) == 0 && f.countClients() == 0
	}, waitTimeout, pollInterval)
}

func TestHandshakeAfterCloseIsRefused(t *testing.T) {
	f := startServer(t, "")
	client := realtimetest.Join(t, f.url, "engineer")

	f.server.Close()

	client.WaitUntilClosed()
	_, response, err := websocket.DefaultDialer.Dial(realtimetest.GetSocketURL(f.url), nil)
	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}
