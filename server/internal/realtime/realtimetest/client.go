// Package realtimetest is a minimal Socket.IO client for tests.
package realtimetest

import (
	"encoding/json"
	"fmt"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// readTimeout only turns a hang into a failure.
const readTimeout = 30 * time.Second

// Object is a decoded JSON payload.
type Object = map[string]any

// Client reads only when a method asks for a frame, so an unused Client is a stalled one.
type Client struct {
	WebSocket *websocket.Conn
	t         testing.TB
	nextAckID int
	skipped   []string
}

// GetSocketURL returns the Socket.IO endpoint of the server at an http:// URL.
func GetSocketURL(serverURL string) string {
	return "ws" + strings.TrimPrefix(serverURL, "http") + "/socket.io/?EIO=3&transport=websocket"
}

// Dial connects to the server at serverURL until the test ends.
func Dial(t testing.TB, serverURL string) *Client {
	t.Helper()
	webSocket, response, err := websocket.DefaultDialer.Dial(GetSocketURL(serverURL), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = webSocket.Close() })
	client := &Client{WebSocket: webSocket, t: t}
	client.ReadFrame("40")
	return client
}

// Join connects and authenticates with role, without a PIN.
func Join(t testing.TB, serverURL, role string) *Client {
	t.Helper()
	client := Dial(t, serverURL)
	require.Contains(t, client.Request("auth", Object{"role": role}), "token")
	return client
}

// WriteFrame sends one text frame as it is.
func (c *Client) WriteFrame(frame string) {
	c.t.Helper()
	require.NoError(c.t, c.WebSocket.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// Send emits an event and returns the id of the acknowledgement that it asks for.
func (c *Client) Send(event string, payload any) int {
	c.t.Helper()
	arguments, err := json.Marshal([]any{event, payload})
	require.NoError(c.t, err)
	c.nextAckID++
	c.WriteFrame(fmt.Sprintf("42%d%s", c.nextAckID, arguments))
	return c.nextAckID
}

// Request emits an event and returns its acknowledgement.
func (c *Client) Request(event string, payload any) Object {
	c.t.Helper()
	return c.ReadAck(c.Send(event, payload))
}

// ReadAck returns the acknowledgement with ackID.
func (c *Client) ReadAck(ackID int) Object {
	c.t.Helper()
	return c.readObject(fmt.Sprintf("43%d[", ackID))
}

// ReadEvent returns the payload of the oldest unread event with name.
func (c *Client) ReadEvent(name string) Object {
	c.t.Helper()
	return c.readObject(`42["` + name + `",`)
}

// ReadFrame returns what follows prefix in the oldest unread frame that starts with it.
func (c *Client) ReadFrame(prefix string) string {
	c.t.Helper()
	for index := 0; ; index++ {
		if index == len(c.skipped) {
			frame, err := c.readMessage()
			require.NoError(c.t, err, "expected a frame with prefix %s", prefix)
			c.skipped = append(c.skipped, frame)
		}
		if rest, isMatch := strings.CutPrefix(c.skipped[index], prefix); isMatch {
			c.skipped = append(c.skipped[:index], c.skipped[index+1:]...)
			return rest
		}
	}
}

// WaitUntilClosed reads until the server has closed the socket.
func (c *Client) WaitUntilClosed() {
	c.t.Helper()
	for {
		if _, err := c.readMessage(); err != nil {
			networkError, isNetworkError := err.(net.Error) //nolint:errorlint // gorilla does not wrap it
			require.False(c.t, isNetworkError && networkError.Timeout(), "the socket stayed open")
			return
		}
	}
}

func (c *Client) readMessage() (string, error) {
	_ = c.WebSocket.SetReadDeadline(time.Now().Add(readTimeout))
	_, frame, err := c.WebSocket.ReadMessage()
	return string(frame), err
}

func (c *Client) readObject(prefix string) (object Object) {
	c.t.Helper()
	require.NoError(c.t, json.Unmarshal([]byte(strings.TrimSuffix(c.ReadFrame(prefix), "]")), &object))
	return object
}
