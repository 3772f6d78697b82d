package console

import (
	"fmt"
	"slices"

	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// reading is one parameter's value in a message from the console.
type reading struct {
	Write
	isInRange bool
}

// decodeReadings returns the parameters that lie whole within data, which starts at address.
func decodeReadings(block *roland.Block, address roland.Address, data []byte) []reading {
	var readings []reading
	for _, parameter := range block.Parameters {
		start, end := int(parameter.Address-address), int(parameter.EndAddress()-address)
		if start >= 0 && end <= len(data) {
			value, isInRange := parameter.Decode(data[start:end])
			readings = append(readings, reading{Write{parameter, value}, isInRange})
		}
	}
	return readings
}

// receiveLateReply takes a reply that came after its timeout, which must not pass for a panel move.
func (l *Link) receiveLateReply(block *roland.Block, data []byte) {
	if l.blocks[block.Index].requestSequence != 0 {
		l.liveness.recordReply()
		l.receiveBlock(block, data, false)
	}
}

func (l *Link) receiveBlock(block *roland.Block, data []byte, isRotation bool) {
	state := &l.blocks[block.Index]
	requestSequence := state.requestSequence
	state.requestSequence, state.failedCount, state.isAnswered = 0, 0, true
	readings := decodeReadings(block, block.Address, data)
	if l.rejectUnconfirmedBlock(block, readings) {
		l.finishBlockSync(block)
		return
	}
	if isRotation {
		l.detectPanelRecall(block, readings, requestSequence)
	}
	if block.Role == roland.RoleSong && l.state == StateConnected && slices.ContainsFunc(readings, l.isDifferent) {
		l.startSync(Event{Reason: ReasonSongChange})
		requestSequence = l.nextSequence()
	}
	var changes []Change
	isComplete := true
	for _, read := range readings {
		if l.entries[read.Parameter.Index].sequence > requestSequence {
			isComplete = false
			continue
		}
		changes = l.reconcileReading(changes, read)
	}
	if !isComplete && state.readAt.IsZero() {
		l.scheduleRead(block, 0)
	}
	l.publishConsoleChanges(block, changes)
	if isComplete {
		l.finishBlockSync(block)
	}
}

func (l *Link) isDifferent(read reading) bool {
	current := l.entries[read.Parameter.Index]
	return current.isKnown && current.value != read.Value
}

// reconcileReading applies a value that was requested after the parameter's last write was sent.
func (l *Link) reconcileReading(changes []Change, read reading) []Change {
	parameter := read.Parameter
	current := &l.entries[parameter.Index]
	current.isRead = true
	sent := l.unverified[parameter]
	delete(l.unverified, parameter)
	if queued := l.pending[parameter]; queued != nil {
		queued.previous, queued.wasKnown = read.Value, read.isInRange
		return changes
	}
	if sent != nil && read.Value != current.value {
		if !sent.isResend && (!read.isInRange || slices.Contains(sent.earlierValues, read.Value)) {
			l.addPending(&item{
				class: sent.class, ownerID: sent.ownerID, parameter: parameter,
				previous: read.Value, wasKnown: read.isInRange, isResend: true, isAtomic: sent.isAtomic,
			})
			return changes
		}
		l.failWaiters(parameter)
		l.observers.notifyProblem("write_rejected", fmt.Sprintf("write %s = %d: the console holds %d", parameter.Path, current.value.Raw, read.Value.Raw))
	}
	return l.appendChange(changes, parameter, read.Value, read.isInRange, SourceRead)
}

func (l *Link) receivePanelData(block *roland.Block, address roland.Address, data []byte) {
	if block.Role == roland.RoleSong {
		l.scheduleRead(block, 0)
		return
	}
	if l.profile.IsMapUnconfirmed && !l.isBlockEnabled(block) {
		return
	}
	var changes []Change
	for _, read := range decodeReadings(block, address, data) {
		if !read.isInRange || l.consumeEcho(read.Write) {
			l.scheduleRead(block, readBackDelay)
			continue
		}
		changes = l.applyPanelMove(changes, read.Write)
		l.schedulePartnerReads(read.Parameter)
	}
	l.publishConsoleChanges(block, changes)
}

func (l *Link) receiveControlChange(message midi.Message) {
	parameters := l.profile.FindByController(roland.Controller{Channel: message.Channel(), Number: int(message[1])})
	var moves []Write
	for _, parameter := range parameters {
		value, isInRange := parameter.Decode(message[2:])
		if !isInRange || l.consumeEcho(Write{parameter, value}) {
			return
		}
		moves = append(moves, Write{parameter, value})
	}
	var changes []Change
	for _, move := range moves {
		changes = l.applyPanelMove(changes, move)
	}
	l.observers.notifyChanges(changes)
}

func (l *Link) applyPanelMove(changes []Change, move Write) []Change {
	parameter := move.Parameter
	l.dropPending(parameter)
	if l.unverified[parameter] != nil {
		// The block stays due for its read-back, which shows whether the write crossed the move.
		delete(l.unverified, parameter)
		l.failWaiters(parameter)
	}
	current := &l.entries[parameter.Index]
	current.isRead, current.sequence = true, l.nextSequence()
	return l.appendChange(changes, parameter, move.Value, true, SourcePanel)
}

func (l *Link) publishConsoleChanges(block *roland.Block, changes []Change) {
	if block.Role == roland.RoleEffectHeader {
		changes = l.followEffectHeader(l.profile.Processors[block.Number-1], changes)
	}
	l.observers.notifyChanges(changes)
}
