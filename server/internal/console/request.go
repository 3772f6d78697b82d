package console

import (
	"time"

	"longthrow/server/internal/roland"
)

const (
	// replyTimeout is how long a reply may take beyond its time on the wire.
	replyTimeout     = 200 * time.Millisecond
	replyFramingSize = 28
)

// request is an RQ1. Only one is outstanding at a time.
type request struct {
	address roland.Address
	size    int
	// extraTimeout lengthens a retry, for a console that answers slowly.
	extraTimeout time.Duration
	// done receives the data, or nil when no whole reply came.
	done func(data []byte)

	deadline time.Time
	received []byte
}

// reader holds the outstanding RQ1 and what decides the next one.
type reader struct {
	outstanding   *request
	queued        []*request
	lastRequestAt time.Time

	syncReason     SyncReason
	viewedIDs      []string
	nextPollAt     time.Time
	nextRotationAt time.Time
	rotationCount  int
}

// Request sends one RQ1 ahead of the link's own reads. done receives the data, or
// nil when no whole reply came or the console was lost.
func (l *Link) Request(address roland.Address, size int, done func(data []byte)) {
	if l.state == StateDisconnected {
		l.loop.Defer(func() { done(nil) })
		return
	}
	l.reader.queued = append(l.reader.queued, &request{address: address, size: size, done: done})
	l.requestPump()
}

func (l *Link) takeRequest(sent *request) []byte {
	sent.extendDeadline()
	l.reader.outstanding = sent
	l.reader.lastRequestAt = time.Now()
	return l.codec.EncodeDataRequest(sent.address, sent.size)
}

func (r *request) extendDeadline() {
	r.deadline = time.Now().Add(replyTimeout + r.extraTimeout + getWireTime(r.size+replyFramingSize))
}

// acceptReply reports whether the DT1 is the outstanding request's reply or its next
// part. A short DT1 at the right address is a panel move unless it completes the reply.
func (l *Link) acceptReply(address roland.Address, data []byte) bool {
	awaited := l.reader.outstanding
	if awaited == nil || address != awaited.address+roland.Address(len(awaited.received)) {
		return false
	}
	remainingSize := awaited.size - len(awaited.received)
	if len(data) > remainingSize || len(data) < remainingSize && len(data) <= maxDataSetSize {
		return false
	}
	awaited.received = append(awaited.received, data...)
	l.liveness.recordReply()
	if len(awaited.received) == awaited.size {
		l.reader.outstanding = nil
		awaited.done(awaited.received)
	}
	return true
}

func (l *Link) expireRequest(now time.Time) {
	if expired := l.reader.outstanding; expired != nil && !now.Before(expired.deadline) {
		l.reader.outstanding = nil
		expired.done(nil)
	}
}

func (l *Link) dropRequests() {
	dropped := l.reader.queued
	if l.reader.outstanding != nil {
		dropped = append(dropped, l.reader.outstanding)
	}
	l.reader.outstanding, l.reader.queued = nil, nil
	for _, unanswered := range dropped {
		unanswered.done(nil)
	}
}

func (l *Link) receiveDataSet(address roland.Address, data []byte) {
	if l.acceptReply(address, data) {
		return
	}
	if l.observers.offerDataSet(address, data) {
		// A long run of marker replies delays the reply that is queued behind it in the console.
		l.liveness.recordReply()
		if l.reader.outstanding != nil {
			l.reader.outstanding.extendDeadline()
		}
		return
	}
	if block := l.profile.FindBlock(address); block != nil {
		l.receiveUnawaitedData(block, address, data)
	}
}
