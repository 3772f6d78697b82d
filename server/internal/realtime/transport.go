package realtime

import (
	"bytes"
	"errors"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/googollee/go-socket.io/engineio/frame"
	"github.com/googollee/go-socket.io/engineio/packet"
	"github.com/gorilla/websocket"
)

// maxDiscardedBytes is the most of an oversized frame that is skipped to keep its socket open.
const maxDiscardedBytes = 1 << 20

var errFrameTooLarge = errors.New("frame is too large to skip")

// guardedTransport is the transport.Conn of an Engine.IO session. Unlike the
// library's own, it bounds the size and rate of what it reads, admits only
// text frames, and queues what it writes, so that a pong never blocks.
type guardedTransport struct {
	socket   *socket
	request  *http.Request
	throttle *eventBudget
	// onOversized receives the start of the Socket.IO packet in a frame above maxEventBytes.
	onOversized func(packetStart []byte)
	onNonText   func()
}

func (t *guardedTransport) NextReader() (frame.Type, packet.Type, io.ReadCloser, error) {
	for {
		content, err := t.readFrame()
		if err != nil {
			return 0, 0, nil, err
		}
		if len(content) > 0 {
			return frame.String, packet.ByteToPacketType(content[0], frame.String), newPacketReader(content[1:]), nil
		}
	}
}

// readFrame returns the content of the next frame, or nothing if it was refused.
func (t *guardedTransport) readFrame() ([]byte, error) {
	messageType, reader, err := t.socket.webSocket.NextReader()
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(io.LimitReader(reader, maxEventBytes+1))
	if err != nil {
		return nil, err
	}
	t.socket.recordRead()
	byteCount := len(content)
	switch {
	case byteCount > maxEventBytes:
		t.onOversized(content[1:])
		discardedCount, _ := io.CopyN(io.Discard, reader, maxDiscardedBytes)
		if discardedCount == maxDiscardedBytes {
			return nil, errFrameTooLarge
		}
		content, byteCount = nil, byteCount+int(discardedCount)
	case messageType != websocket.TextMessage:
		t.onNonText()
		content = nil
	}
	return content, t.throttle.wait(t.socket.lifetime, byteCount)
}

func (t *guardedTransport) NextWriter(_ frame.Type, packetType packet.Type) (io.WriteCloser, error) {
	writer := &frameWriter{socket: t.socket}
	return writer, writer.WriteByte(packetType.StringByte())
}

func (t *guardedTransport) Close() error {
	t.socket.close()
	return nil
}

func (t *guardedTransport) SetReadDeadline(deadline time.Time) error {
	return t.socket.webSocket.SetReadDeadline(deadline)
}

// SetWriteDeadline does nothing, because the socket's writer sets a deadline for each frame.
func (t *guardedTransport) SetWriteDeadline(time.Time) error { return nil }

func (t *guardedTransport) URL() url.URL              { return *t.request.URL }
func (t *guardedTransport) RemoteHeader() http.Header { return t.request.Header }
func (t *guardedTransport) LocalAddr() net.Addr       { return t.socket.webSocket.LocalAddr() }
func (t *guardedTransport) RemoteAddr() net.Addr      { return t.socket.webSocket.RemoteAddr() }

// frameWriter collects one frame and queues it on Close.
type frameWriter struct {
	bytes.Buffer
	socket *socket
}

func (w *frameWriter) Close() error {
	w.socket.send(outboundFrame{payload: w.Bytes()})
	return nil
}
