package console

import (
	"time"

	"longthrow/server/internal/midi"
)

const (
	silenceTimeout = 3 * time.Second
	// replylessTimeout ends a link on which meters or time code still arrive but no request does.
	replylessTimeout   = 6 * time.Second
	maxUnansweredCount = 2
)

// liveness decides when the console counts as lost, since it has no heartbeat.
type liveness struct {
	lastMessageAt   time.Time
	lastReplyAt     time.Time
	unansweredCount int
	// identityCheckCount is the value of unansweredCount at the last identity request.
	identityCheckCount int
}

func (v *liveness) recordReply() {
	now := time.Now()
	*v = liveness{lastMessageAt: now, lastReplyAt: now}
}

// needsIdentityCheck is true when requests go unanswered, as they do after the console was swapped.
func (v *liveness) needsIdentityCheck() bool {
	return v.unansweredCount >= v.identityCheckCount+maxUnansweredCount
}

func (l *Link) takeIdentityCheck() []byte {
	l.liveness.unansweredCount++
	l.liveness.identityCheckCount = l.liveness.unansweredCount
	l.reader.lastRequestAt = time.Now()
	return midi.EncodeIdentityRequest()
}

// confirmIdentity counts an identity reply as a reply only where identity requests are
// the poll. Elsewhere a console may answer them with its SysEx transmission switched off.
func (l *Link) confirmIdentity() {
	if l.FindParameter("song.name") == nil {
		l.liveness.recordReply()
	}
}

func (l *Link) checkLiveness(now time.Time) {
	if l.state == StateDisconnected || l.liveness.unansweredCount < maxUnansweredCount {
		return
	}
	if now.Sub(l.liveness.lastMessageAt) >= silenceTimeout || now.Sub(l.liveness.lastReplyAt) >= replylessTimeout {
		l.observers.notifyProblem("console_lost", "the console stopped answering requests")
		l.loseConsole()
	}
}

// loseConsole drops everything that was meant for the console, keeps the values, and searches again.
func (l *Link) loseConsole() {
	wasAnswering := l.state != StateDisconnected
	l.state = StateDisconnected
	l.CancelCommands(func(Command) bool { return true })
	l.dropWrites()
	l.dropRequests()
	l.resolveWaiters()
	l.startSearch()
	if wasAnswering {
		l.observers.notifyEvent(Event{Kind: EventLost})
	}
}
