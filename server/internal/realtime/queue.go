package realtime

import "sync"

const (
	// maxQueuedBytes holds several snapshots, or thousands of patches. Clients
	// share the payload of a broadcast, so a full queue costs far less memory.
	maxQueuedBytes = 2 << 20
	// maxDroppableBacklog is the backlog beyond which a meter frame would arrive stale.
	maxDroppableBacklog = 8 << 10
	// frameOverheadBytes is about the memory of a queued frame besides its content.
	frameOverheadBytes = 64
	// maxReusedFrameCount keeps the memory of a burst from being held for good.
	maxReusedFrameCount = 64
)

// outboundFrame is one WebSocket text message in three parts, so that payload
// is never copied for each client.
type outboundFrame struct {
	prefix  string
	payload []byte
	suffix  string
}

func (f outboundFrame) getSize() int {
	return frameOverheadBytes + len(f.prefix) + len(f.payload) + len(f.suffix)
}

// sendQueue passes frames from any goroutine, which never blocks, to one writer.
type sendQueue struct {
	mutex     sync.Mutex
	changed   sync.Cond
	frames    []outboundFrame
	byteCount int // queued or being written
	isClosed  bool
}

func newSendQueue() *sendQueue {
	queue := &sendQueue{}
	queue.changed.L = &queue.mutex
	return queue
}

// push queues frame, unless the backlog would then exceed maxBytes. A closed
// queue discards the frame and still returns true.
func (q *sendQueue) push(frame outboundFrame, maxBytes int) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isClosed {
		return true
	}
	if q.byteCount+frame.getSize() > maxBytes {
		return false
	}
	q.frames = append(q.frames, frame)
	q.byteCount += frame.getSize()
	q.changed.Signal()
	return true
}

// take releases written, the result of the previous call, and waits for more
// frames. It returns none once the queue is closed and empty.
func (q *sendQueue) take(written []outboundFrame) []outboundFrame {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, frame := range written {
		q.byteCount -= frame.getSize()
	}
	clear(written)
	if cap(written) > maxReusedFrameCount {
		written = nil
	}
	for len(q.frames) == 0 && !q.isClosed {
		q.changed.Wait()
	}
	frames := q.frames
	q.frames = written[:0]
	return frames
}

// close admits no more frames; take still returns those that are queued.
func (q *sendQueue) close() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isClosed = true
	q.changed.Signal()
}
