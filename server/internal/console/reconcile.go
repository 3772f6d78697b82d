package console

import (
	"fmt"
	"slices"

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

// receiveUnawaitedData handles a DT1 that is not the outstanding request's reply. A reply that
// came after its timeout, whole or in packets, holds old values and must not pass for a panel move.
func (l *Link) receiveUnawaitedData(block *roland.Block, address roland.Address, data []byte) {
	readings := decodeReadings(block, address, data)
	endsBlock := address+roland.Address(len(data)) == block.Address+roland.Address(l.getReadSize(block))
	mayBeReply := len(data) > maxDataSetSize || endsBlock && len(readings) > 1
	switch {
	case endsBlock && address == block.Address && l.blocks[block.Index].requestSequence != 0:
		l.liveness.recordReply()
		l.receiveBlock(block, data, false)
	case block.Role == roland.RoleEffectHeader:
		l.receiveUnawaitedHeader(l.profile.Processors[block.Number-1], readings)
	case mayBeReply || block.Role == roland.RoleSong:
		if slices.ContainsFunc(readings, l.isDifferent) {
			l.scheduleRead(block, readBackDelay)
		}
	case l.isBlockEnabled(block):
		l.receivePanelMoves(block, readings)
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
	if block.Role == roland.RoleSong && l.isAnotherSong(readings) {
		l.startSync(Event{Reason: ReasonSongChange})
		requestSequence = l.nextSequence()
	}
	var changes []Change
	isOutdated, isComplete := false, true
	for _, read := range readings {
		if current := l.entries[read.Parameter.Index]; current.sequence > requestSequence {
			isOutdated, isComplete = true, isComplete && current.isRead
			continue
		}
		changes = l.reconcileReading(changes, read)
	}
	if isOutdated && state.readAt.IsZero() {
		l.scheduleRead(block, readBackDelay)
	}
	if block.Role == roland.RoleEffectHeader {
		changes = l.followEffectHeader(l.profile.Processors[block.Number-1], changes)
	}
	l.observers.notifyChanges(changes)
	if isComplete {
		l.finishBlockSync(block)
	}
}

// isAnotherSong also holds during a sync that kept the values, because another song first looks like a scene recall.
func (l *Link) isAnotherSong(readings []reading) bool {
	return slices.ContainsFunc(readings, func(read reading) bool { return l.entries[read.Parameter.Index].isRead && l.isDifferent(read) })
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
				class: sent.class, ownerID: sent.ownerID, rank: sent.rank, parameter: parameter,
				previous: read.Value, wasKnown: read.isInRange, isResend: true, isAtomic: sent.isAtomic,
			})
			return changes
		}
		l.failWaiters(parameter)
		l.observers.notifyProblem("write_rejected", fmt.Sprintf("write %s = %d: the console holds %d", parameter.Path, current.value.Raw, read.Value.Raw))
	}
	return l.appendChange(changes, parameter, read.Value, read.isInRange, SourceRead)
}
