package console

import (
	"slices"

	"longthrow/server/internal/roland"
)

// CountEffects returns the number of effect processors: the owner's override, or else
// the highest that answered. A model that cannot be asked counts as fully fitted.
func (l *Link) CountEffects() int {
	switch {
	case l.profile == nil:
		return 0
	case l.effectCountOverride != nil:
		return min(*l.effectCountOverride, len(l.profile.Processors))
	case l.profile.Effects == nil:
		return len(l.profile.Processors)
	default:
		return l.countDetectedEffects()
	}
}

// SetEffectCountOverride replaces the detected count; nil restores detection.
func (l *Link) SetEffectCountOverride(count *int) {
	l.effectCountOverride = count
	l.observers.notifyEvent(Event{Kind: EventProgressed})
}

func (l *Link) countDetectedEffects() int {
	for _, processor := range slices.Backward(l.profile.Processors) {
		if l.isHeaderValid(processor) {
			return processor.Number
		}
	}
	return 0
}

func (l *Link) isHeaderValid(processor *roland.Processor) bool {
	_, hasAlgorithm := l.GetValue(processor.Algorithm)
	_, hasName := l.GetValue(processor.PatchName)
	return hasAlgorithm && hasName
}

// GetAlgorithm returns the processor's algorithm, or nil while it is unknown or being changed.
func (l *Link) GetAlgorithm(processor *roland.Processor) *roland.Algorithm {
	if !l.isHeaderValid(processor) || l.isChangeUnsent(processor) {
		return nil
	}
	header := l.entries[processor.Algorithm.Index]
	if !header.isRead && l.state != StateDisconnected {
		return nil
	}
	return l.profile.Effects.Algorithms[header.value.Raw]
}

// GetEffectParameter returns what the slot means under its processor's algorithm, or nil.
func (l *Link) GetEffectParameter(slot *roland.Parameter) *roland.EffectParameter {
	if slot.Block == nil || slot.Block.Role != roland.RoleEffectParameters {
		return nil
	}
	if algorithm := l.GetAlgorithm(l.profile.Processors[slot.Number-1]); algorithm != nil {
		return algorithm.FindParameter(getSlotIndex(slot))
	}
	return nil
}

func getSlotIndex(slot *roland.Parameter) int {
	return int(slot.Address-slot.Block.Address) / slot.Encoding.Size()
}

func (l *Link) getScale(parameter *roland.Parameter) *roland.Scale {
	if meaning := l.GetEffectParameter(parameter); meaning != nil {
		return &meaning.Scale
	}
	return &parameter.Scale
}

// checkEffectWritable admits only the slots of the current algorithm; SelectAlgorithm writes the algorithm.
func (l *Link) checkEffectWritable(parameter *roland.Parameter) error {
	switch {
	case parameter.Block.Role != roland.RoleEffectParameters || parameter.Number > l.CountEffects():
		return ErrUnsupported
	case l.GetAlgorithm(l.profile.Processors[parameter.Number-1]) == nil:
		return ErrNotRead
	case l.GetEffectParameter(parameter) == nil:
		return ErrUnsupported
	case l.isReadable(parameter) && !l.entries[parameter.Index].isRead:
		return ErrNotRead
	default:
		return nil
	}
}

func (l *Link) isSentAsNRPN(parameter *roland.Parameter) bool {
	return parameter.Category == roland.CategoryEffect &&
		(l.profile.Processors[parameter.Number-1].IsAddressUnconfirmed || !l.isReadable(parameter))
}

// getReadSize returns the size of the block's RQ1, or 0 when it must not be read now.
func (l *Link) getReadSize(block *roland.Block) int {
	switch block.Role {
	case roland.RoleEffectHeader:
		if l.isChangeUnsent(l.profile.Processors[block.Number-1]) {
			return 0
		}
	case roland.RoleEffectParameters:
		if algorithm := l.GetAlgorithm(l.profile.Processors[block.Number-1]); algorithm != nil {
			return algorithm.GetReadSize()
		}
		return 0
	}
	return block.Size
}

// skipUnreadableEffectBlocks ends the sync of what a processor's header shows to be absent or unreadable.
func (l *Link) skipUnreadableEffectBlocks(processor *roland.Processor) {
	if l.getReadSize(processor.ParameterBlock) == 0 {
		l.blocks[processor.ParameterBlock.Index].needsSync = false
	}
	isFirstOfBoard := processor.Number%2 == 1 && processor.Number < len(l.profile.Processors)
	if isFirstOfBoard && !l.blocks[processor.Header.Index].isAnswered {
		second := l.profile.Processors[processor.Number]
		l.blocks[second.Header.Index].needsSync = false
		l.blocks[second.ParameterBlock.Index].needsSync = false
		l.forgetProcessor(second)
	}
}

// followEffectHeader re-reads the parameters when the console reports another algorithm or patch name.
func (l *Link) followEffectHeader(processor *roland.Processor, changes []Change) []Change {
	if len(changes) == 0 {
		return nil
	}
	l.loop.Defer(func() { l.observers.notifyEvent(Event{Kind: EventProgressed}) })
	changes = l.forgetParameters(changes, processor.Slots)
	if !l.blocks[processor.ParameterBlock.Index].needsSync && l.getReadSize(processor.ParameterBlock) > 0 {
		l.scheduleRead(processor.ParameterBlock, 0)
	}
	return changes
}

// receiveUnawaitedHeader reads the processor again instead of taking the readings, which
// may be the echo of an earlier change: a wrong algorithm gives every slot a wrong meaning.
func (l *Link) receiveUnawaitedHeader(processor *roland.Processor, readings []reading) {
	if slices.ContainsFunc(readings, func(read reading) bool {
		return l.isDifferent(read) || read.isInRange && !l.entries[read.Parameter.Index].isKnown
	}) {
		l.rereadProcessor(processor)
		l.observers.notifyChanges(l.forgetParameters(nil, processor.Slots))
	}
}

func (l *Link) forgetProcessor(processor *roland.Processor) {
	changes := l.forgetParameters(nil, processor.Header.Parameters)
	l.observers.notifyChanges(l.forgetParameters(changes, processor.Slots))
}

// forgetParameters drops their writes, makes them unknown, and outdates every reply in progress.
func (l *Link) forgetParameters(changes []Change, parameters []*roland.Parameter) []Change {
	sequence := l.nextSequence()
	for _, parameter := range parameters {
		l.dropPending(parameter)
		delete(l.unverified, parameter)
		l.entries[parameter.Index].isRead, l.entries[parameter.Index].sequence = false, sequence
		changes = l.appendChange(changes, parameter, roland.Value{}, false, SourceRead)
	}
	return changes
}
