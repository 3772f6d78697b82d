package realtime

import (
	"context"
	"io"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// writeTimeout closes a client that accepts nothing although its queue is not full.
	writeTimeout = 30 * time.Second
	// closeTimeout is how long a client gets to read its last frames.
	closeTimeout = time.Second
	// kernelBufferBytes keeps a slow client's backlog in the queue, where meter
	// frames can be dropped, and not in megabytes of the kernel's buffer.
	kernelBufferBytes = 64 << 10
)

// socket is a WebSocket behind a bounded queue. Sending never blocks, and is safe on any goroutine.
type socket struct {
	webSocket *websocket.Conn
	queue     *sendQueue
	// lifetime ends when the socket is closing, after which nothing more is read.
	lifetime context.Context
	cancel   context.CancelFunc
	// lastReadAt is the time of the client's last frame, pings included.
	lastReadAt atomic.Pointer[time.Time]
}

func newSocket(webSocket *websocket.Conn) *socket {
	if connection, isTCP := webSocket.NetConn().(interface{ SetWriteBuffer(int) error }); isTCP {
		_ = connection.SetWriteBuffer(kernelBufferBytes)
	}
	created := &socket{webSocket: webSocket, queue: newSendQueue()}
	created.lifetime, created.cancel = context.WithCancel(context.Background())
	created.recordRead()
	return created
}

// send queues frame, or closes a client that has fallen too far behind. It
// will reconnect and take a snapshot.
func (s *socket) send(frame outboundFrame) {
	if !s.queue.push(frame, maxQueuedBytes) {
		s.queue.close()
		go s.abort() // Closing waits for the blocked writer, and the caller may be the event loop.
	}
}

// sendDroppable queues frame only if the client is keeping up.
func (s *socket) sendDroppable(frame outboundFrame) {
	s.queue.push(frame, maxDroppableBacklog)
}

// close delivers the queued frames for up to closeTimeout, and then disconnects.
func (s *socket) close() {
	s.cancel()
	s.queue.close()
	time.AfterFunc(closeTimeout, s.abort)
}

// abort disconnects at once, which also ends a blocked read or write.
func (s *socket) abort() {
	s.cancel()
	s.queue.close()
	_ = s.webSocket.Close()
}

// discardInput reads until the client has closed its side, or close has timed
// out. Disconnecting with unread input would reset the connection, and the
// client could lose the refusal that was sent last.
func (s *socket) discardInput() {
	for {
		if _, _, err := s.webSocket.NextReader(); err != nil {
			return
		}
	}
}

// writeFrames is the only writer. It returns when the socket has been closed.
func (s *socket) writeFrames() {
	for frames := s.queue.take(nil); len(frames) > 0; frames = s.queue.take(frames) {
		for _, frame := range frames {
			if err := s.writeFrame(frame); err != nil {
				s.abort()
				return
			}
		}
	}
	goodbye := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
	_ = s.webSocket.WriteControl(websocket.CloseMessage, goodbye, time.Now().Add(closeTimeout))
}

func (s *socket) writeFrame(frame outboundFrame) error {
	if err := s.webSocket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	writer, err := s.webSocket.NextWriter(websocket.TextMessage)
	if err != nil {
		return err
	}
	// The writer keeps its first error for Close.
	_, _ = io.WriteString(writer, frame.prefix)
	_, _ = writer.Write(frame.payload)
	_, _ = io.WriteString(writer, frame.suffix)
	return writer.Close()
}

func (s *socket) recordRead() {
	s.lastReadAt.Store(new(time.Now()))
}

func (s *socket) getIdleDuration() time.Duration {
	return time.Since(*s.lastReadAt.Load())
}
