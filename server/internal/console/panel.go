package console

import (
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

func (l *Link) receivePanelMoves(block *roland.Block, readings []reading) {
	var changes []Change
	for _, read := range readings {
		if !read.isInRange || l.consumeEcho(func(sent Write) bool { return sent == read.Write }) {
			l.scheduleRead(block, readBackDelay)
			continue
		}
		changes = l.applyPanelMove(changes, read)
		l.schedulePartnerReads(read.Parameter)
	}
	l.observers.notifyChanges(changes)
}

// receiveControlChange recognises an echo by its bytes, because one controller can carry
// two parameters: an armed track decodes as "not muted", like the echo of an unmute.
func (l *Link) receiveControlChange(message midi.Message) {
	controller := roland.Controller{Channel: message.Channel(), Number: int(message[1])}
	if l.consumeEcho(func(sent Write) bool {
		return sent.Parameter.Controller == controller && sent.Parameter.Encoding.Encode(sent.Value)[0] == message[2]
	}) {
		return
	}
	var changes []Change
	for _, parameter := range l.profile.FindByController(controller) {
		value, isInRange := parameter.Decode(message[2:])
		changes = l.applyPanelMove(changes, reading{Write{parameter, value}, isInRange})
	}
	l.observers.notifyChanges(changes)
}

func (l *Link) applyPanelMove(changes []Change, move reading) []Change {
	parameter := move.Parameter
	l.dropPending(parameter)
	if l.unverified[parameter] != nil {
		// The block stays due for its read-back, which shows whether the write crossed the move.
		delete(l.unverified, parameter)
		l.failWaiters(parameter)
	}
	current := &l.entries[parameter.Index]
	current.isRead, current.sequence = true, l.nextSequence()
	return l.appendChange(changes, parameter, move.Value, move.isInRange, SourcePanel)
}
