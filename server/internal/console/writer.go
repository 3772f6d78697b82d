package console

import (
	"time"

	"longthrow/server/internal/midi"
)

const (
	// minMessageInterval is the console's documented minimum between received messages.
	minMessageInterval = 25 * time.Millisecond
	// minControlChangeInterval separates two mixer Control Changes, for which the charts give no minimum.
	minControlChangeInterval = 4 * time.Millisecond
)

// pacing keeps one frame in flight and the console's interval between frames.
type pacing struct {
	// inFlightSize is the size of the unacknowledged frame, or 0.
	inFlightSize     int
	wireFreeAt       time.Time
	wasControlChange bool
}

// slot is the next frame. Choosing it has no effect; take builds it and records that it was sent.
type slot struct {
	readyAt         time.Time
	isControlChange bool
	take            func() []byte
}

func (p *pacing) getReadyTime(isControlChange bool) time.Time {
	if isControlChange && p.wasControlChange {
		return p.wireFreeAt.Add(minControlChangeInterval)
	}
	return p.wireFreeAt.Add(minMessageInterval)
}

// pump sends the next frame if one is due, and otherwise sets the timer for when one may be.
func (l *Link) pump() {
	now := time.Now()
	l.expireRequest(now)
	l.checkLiveness(now)
	l.resolveWaiters()
	if l.attachment == nil || l.pacing.inFlightSize > 0 {
		return
	}
	wakeAt := l.pacing.getReadyTime(true)
	if !wakeAt.After(now) {
		next, isFound := l.chooseSlot(now)
		if !isFound {
			l.wakeTimer.Reset(l.getIdleWakeTime(now).Sub(now))
			return
		}
		wakeAt = getLaterTime(next.readyAt, l.pacing.getReadyTime(next.isControlChange))
		if !wakeAt.After(now) {
			l.sendFrame(next)
			return
		}
	}
	l.wakeTimer.Reset(wakeAt.Sub(now))
}

func (l *Link) sendFrame(next slot) {
	frame := next.take()
	l.pacing.inFlightSize = len(frame)
	l.pacing.wasControlChange = next.isControlChange
	l.wakeTimer.Stop()
	l.ackTimer.Reset(ackTimeout)
	l.attachment.port.Send(frame)
	l.recordTraffic(ToConsole, frame)
}

func (l *Link) completeSend(completedAt time.Time) {
	if l.pacing.inFlightSize == 0 {
		return
	}
	l.pacing.wireFreeAt = completedAt.Add(getWireTime(l.pacing.inFlightSize))
	l.pacing.inFlightSize = 0
	l.ackTimer.Stop()
	l.requestPump()
}

func (l *Link) getIdleWakeTime(now time.Time) time.Time {
	if l.scheduler.hasItems() {
		return now.Add(readinessLookahead)
	}
	if l.state == StateDisconnected {
		return l.search.nextRequestAt
	}
	return l.getNextReadTime()
}

func getWireTime(byteCount int) time.Duration {
	return time.Duration(byteCount) * midi.ByteDuration
}

func getLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
