package console

import (
	"time"

	"longthrow/server/internal/roland"
)

// One unreported change is a lost message. Several close together are a scene recall.
const (
	panelRecallChangeCount = 3
	panelRecallWindow      = 10 * time.Second
)

// unreportedChanges holds the earlier values of what the rotation found changed.
type unreportedChanges struct {
	earlierValues map[*roland.Parameter]roland.Value
	lastFoundAt   time.Time
}

// detectPanelRecall starts a sync, before readings are applied, when the console changed without reporting it.
func (l *Link) detectPanelRecall(block *roland.Block, readings []reading, requestSequence uint64) {
	automix := l.GetText(block.ID + ".automix")
	if l.state != StateConnected || block.Role != roland.RoleMixer || automix != "" && automix != "manual" {
		return
	}
	for _, read := range readings {
		parameter := read.Parameter
		current := l.entries[parameter.Index]
		if !l.isDifferent(read) || current.sequence > requestSequence || l.pending[parameter] != nil || l.unverified[parameter] != nil {
			continue
		}
		if time.Since(l.unreported.lastFoundAt) > panelRecallWindow {
			l.unreported.earlierValues = map[*roland.Parameter]roland.Value{}
		}
		l.unreported.earlierValues[parameter] = current.value
		l.unreported.lastFoundAt = time.Now()
	}
	if len(l.unreported.earlierValues) >= panelRecallChangeCount {
		l.startSync(Event{Reason: ReasonPanelRecall, Overwritten: l.unreported.earlierValues})
	}
}
