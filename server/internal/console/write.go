package console

import (
	"fmt"

	"longthrow/server/internal/roland"
)

// Write is one parameter's new value.
type Write struct {
	Parameter *roland.Parameter
	Value     roland.Value
}

// NewWrite returns the write of a raw value.
func NewWrite(parameter *roland.Parameter, raw int) Write {
	return Write{Parameter: parameter, Value: roland.Value{Raw: raw}}
}

// Batch is a set of writes that is accepted or refused as a whole.
type Batch struct {
	Writes []Write
	Class  Class
	// OwnerID gives the batch its round-robin turn within Class: a client's or a bulk operation's id.
	OwnerID string
	// Tag is passed on in each Change, so that a feature recognises its own writes.
	Tag string
	// IsOrdered sends mutes and level decreases first, and unmutes and increases
	// last. ClassMusician and ClassBulk are always ordered.
	IsOrdered bool
	// IsAtomic sends adjacent writes in one DT1, unchanged ones included, and resends them together.
	IsAtomic bool
}

// Write applies the batch to the bridge's values at once, notifies the observers,
// and queues what differs from the current values.
func (l *Link) Write(batch Batch) error {
	if err := l.CheckWrites(batch.Writes); err != nil {
		return err
	}
	var changes []Change
	for _, write := range batch.Writes {
		changes = l.queueWrite(changes, write, batch)
	}
	for index := range changes {
		changes[index].OwnerID, changes[index].Tag = batch.OwnerID, batch.Tag
	}
	l.requestPump()
	l.observers.notifyChanges(changes)
	return nil
}

// CheckWrites returns the error that Write would return.
func (l *Link) CheckWrites(writes []Write) error {
	for _, write := range writes {
		if err := l.CheckWritable(write.Parameter); err != nil {
			return err
		}
		if !l.getScale(write.Parameter).Contains(write.Value) {
			return fmt.Errorf("write %s = %v: %w", write.Parameter.Path, write.Value, ErrOutOfRange)
		}
	}
	return nil
}

// CheckWritable returns nil when parameter can be written now. A nil parameter is unsupported.
func (l *Link) CheckWritable(parameter *roland.Parameter) error {
	if l.state == StateDisconnected {
		return ErrDisconnected
	}
	if !l.hasParameter(parameter) {
		return ErrUnsupported
	}
	var err error
	switch {
	case parameter.Access == roland.AccessReadOnly:
		err = ErrUnsupported
	case parameter.Category == roland.CategoryEffect:
		err = l.checkEffectWritable(parameter)
	case parameter.Block != nil && !l.entries[parameter.Index].isRead:
		err = ErrNotRead
	case parameter.Block != nil && !l.isBlockEnabled(parameter.Block):
		err = ErrUnsupported
	}
	if err != nil {
		return fmt.Errorf("write %s: %w", parameter.Path, err)
	}
	return nil
}

func (l *Link) queueWrite(changes []Change, write Write, batch Batch) []Change {
	parameter := write.Parameter
	// The console holds what the encoding can carry, so a level over Control Change is rounded to a step.
	data := parameter.Encoding.Encode(write.Value)
	value, _ := parameter.Decode(data)
	current := l.entries[parameter.Index]
	queued := l.pending[parameter]
	if queued == nil && current.isKnown && current.value == value && !batch.IsAtomic {
		return changes
	}
	switch {
	case queued == nil:
		queued = &item{class: batch.Class, ownerID: batch.OwnerID, parameter: parameter, previous: current.value, wasKnown: current.isKnown}
		l.addPending(queued)
	case batch.Class < queued.class:
		l.removePending(queued)
		queued.class, queued.ownerID = batch.Class, batch.OwnerID
		l.addPending(queued)
	}
	queued.isResend, queued.isAtomic = false, batch.IsAtomic
	queued.rank = rankFirst
	if batch.IsOrdered || queued.class >= ClassMusician {
		queued.rank = rankByLoudness(queued, value)
	}
	changes = l.appendChange(changes, parameter, value, true, SourceWrite)
	return l.updateControllerSiblings(changes, parameter, data)
}

// updateControllerSiblings updates the other views of the same Control Change, such as a track's status and its mute.
func (l *Link) updateControllerSiblings(changes []Change, written *roland.Parameter, data []byte) []Change {
	for _, sibling := range l.profile.FindByController(written.Controller) {
		if sibling != written {
			l.dropPending(sibling)
			value, isValid := sibling.Decode(data)
			changes = l.appendChange(changes, sibling, value, isValid, SourceWrite)
		}
	}
	return changes
}

func rankByLoudness(queued *item, value roland.Value) rank {
	switch direction := queued.parameter.Loudness * (value.Raw - queued.previous.Raw); {
	case direction < 0 && queued.wasKnown:
		return rankFirst
	case direction > 0, !queued.wasKnown && queued.parameter.Loudness != 0:
		return rankLouder
	default:
		return rankNeutral
	}
}

// CountPending returns the number of the owner's unsent writes and commands.
func (l *Link) CountPending(class Class, ownerID string) int {
	return len(l.scheduler.queues[class].items[ownerID])
}

// CancelWrites drops the owner's unsent writes, and returns their parameters to the console's values.
func (l *Link) CancelWrites(class Class, ownerID string) {
	l.revertWrites(func(queued *item) bool { return queued.class == class && queued.ownerID == ownerID })
}

func (l *Link) revertWrites(isMatch func(*item) bool) {
	var changes []Change
	for _, queued := range l.scheduler.listItems(func(queued *item) bool { return queued.parameter != nil && isMatch(queued) }) {
		l.dropPending(queued.parameter)
		changes = l.appendChange(changes, queued.parameter, queued.previous, queued.wasKnown, SourceRevert)
		for _, sibling := range l.profile.FindByController(queued.parameter.Controller) {
			if sibling != queued.parameter {
				changes = l.appendChange(changes, sibling, roland.Value{}, false, SourceRevert)
			}
		}
	}
	l.observers.notifyChanges(changes)
}

func (l *Link) addPending(queued *item) {
	l.pending[queued.parameter] = queued
	l.scheduler.queues[queued.class].add(queued)
}

func (l *Link) removePending(queued *item) {
	delete(l.pending, queued.parameter)
	l.scheduler.queues[queued.class].remove(queued)
}

// dropPending removes the parameter's pending write, if any, without sending it.
func (l *Link) dropPending(parameter *roland.Parameter) {
	if queued := l.pending[parameter]; queued != nil {
		l.removePending(queued)
		l.failWaiters(parameter)
	}
}
