package console

import (
	"slices"
	"time"

	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/roland"
)

type waiter struct {
	isMatch   func(*roland.Parameter) bool
	done      func(isSettled bool)
	timer     *eventloop.Timer
	hasFailed bool
}

// AwaitSettled calls done with true once every write to the parameters that isMatch
// accepts has been read back and matches, or has been sent if it cannot be read. It
// calls done with false if such a write is dropped or overridden, or after timeout.
// done runs after the current task, and not at all after cancel.
func (l *Link) AwaitSettled(isMatch func(*roland.Parameter) bool, timeout time.Duration, done func(isSettled bool)) (cancel func()) {
	added := &waiter{isMatch: isMatch, done: done, hasFailed: l.state == StateDisconnected}
	added.timer = l.loop.NewTimer(func() {
		added.hasFailed = true
		l.requestPump()
	})
	added.timer.Reset(timeout)
	l.waiters = append(l.waiters, added)
	l.requestPump()
	return func() { l.removeWaiter(added) }
}

func (l *Link) removeWaiter(removed *waiter) {
	removed.timer.Stop()
	l.waiters = deleteElement(l.waiters, removed)
}

func (l *Link) failWaiters(parameter *roland.Parameter) {
	for _, waiting := range l.waiters {
		if waiting.isMatch(parameter) {
			waiting.hasFailed = true
			l.requestPump()
		}
	}
}

func (l *Link) resolveWaiters() {
	for _, waiting := range slices.Clone(l.waiters) {
		isSettled := !waiting.hasFailed && l.state != StateDisconnected
		if slices.Contains(l.waiters, waiting) && (!isSettled || !l.hasUnsettledWrite(waiting.isMatch)) {
			l.removeWaiter(waiting)
			waiting.done(isSettled)
		}
	}
	l.resolveEffectBarriers()
}

func (l *Link) hasUnsettledWrite(isMatch func(*roland.Parameter) bool) bool {
	for parameter := range l.pending {
		if isMatch(parameter) {
			return true
		}
	}
	for parameter := range l.unverified {
		if isMatch(parameter) {
			return true
		}
	}
	return false
}

func (l *Link) isBlockAwaited(block *roland.Block) bool {
	return slices.ContainsFunc(l.waiters, func(waiting *waiter) bool {
		return slices.ContainsFunc(block.Parameters, func(parameter *roland.Parameter) bool {
			return l.unverified[parameter] != nil && waiting.isMatch(parameter)
		})
	})
}
