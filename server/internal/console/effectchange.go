package console

import (
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const programsPerBank = 100

// EffectChange says who changes a processor's algorithm or patch. The caller checks the algorithm's restrictions.
type EffectChange struct {
	Processor *roland.Processor
	Class     Class
	OwnerID   string
	// Done, unless nil, runs once the processor has been read again, or with false if that failed.
	Done func(isRead bool)
}

// effectBarrier exists from a change's request until the processor has been read again.
type effectBarrier struct {
	unsentCount int
	callbacks   []func(isRead bool)
}

// SelectAlgorithm writes the algorithm, alone, and resends it once if the console did not take it.
// It drops the processor's pending writes; its parameters are unknown until they have been read again.
func (l *Link) SelectAlgorithm(change EffectChange, algorithm int) error {
	if err := l.checkEffectChange(change.Processor); err != nil {
		return err
	}
	parameter := change.Processor.Algorithm
	if parameter == nil || change.Processor.IsAddressUnconfirmed {
		return ErrUnsupported
	}
	value := roland.Value{Raw: algorithm}
	if !parameter.Contains(value) {
		return ErrOutOfRange
	}
	messages := []midi.Message{l.codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(value))}
	previous, _ := l.GetValue(parameter)
	firstAttempt := change
	firstAttempt.Done = func(isRead bool) {
		if actual, _ := l.GetValue(parameter); isRead && actual != value && actual == previous {
			l.queueEffectChange(change, messages)
		} else if change.Done != nil {
			change.Done(isRead)
		}
	}
	l.queueEffectChange(firstAttempt, messages)
	return nil
}

// SelectPatch loads a patch, with the same barrier as SelectAlgorithm. patch counts
// through the banks: presets are 0-299 and user patches 300-499.
func (l *Link) SelectPatch(change EffectChange, patch int) error {
	if err := l.checkEffectChange(change.Processor); err != nil {
		return err
	}
	l.queueEffectChange(change, midi.EncodePatchSelect(change.Processor.Number, patch/programsPerBank, patch%programsPerBank))
	return nil
}

func (l *Link) checkEffectChange(processor *roland.Processor) error {
	if l.state == StateDisconnected {
		return ErrDisconnected
	}
	if processor.Number > l.CountEffects() {
		return ErrUnsupported
	}
	return nil
}

func (l *Link) queueEffectChange(change EffectChange, messages []midi.Message) {
	processor := change.Processor
	barrier := l.effectBarriers[processor]
	if barrier == nil {
		barrier = &effectBarrier{}
		l.effectBarriers[processor] = barrier
	}
	barrier.unsentCount++
	if change.Done != nil {
		barrier.callbacks = append(barrier.callbacks, change.Done)
	}
	for index, message := range messages {
		command := Command{Class: change.Class, OwnerID: change.OwnerID, Message: message}
		if index == len(messages)-1 {
			command.OnSent = func() { l.rereadProcessor(processor, barrier) }
		}
		l.queueCommand(command)
	}
	l.observers.notifyChanges(l.forgetParameters(nil, processor.Slots))
}

func (l *Link) rereadProcessor(processor *roland.Processor, barrier *effectBarrier) {
	barrier.unsentCount--
	if processor.Header == nil {
		return
	}
	sequence := l.nextSequence()
	for _, block := range []*roland.Block{processor.Header, processor.ParameterBlock} {
		l.blocks[block.Index].needsSync, l.blocks[block.Index].failedCount = true, 0
		for _, parameter := range block.Parameters {
			l.entries[parameter.Index].isRead, l.entries[parameter.Index].sequence = false, sequence
		}
	}
	l.scheduleRead(processor.Header, readBackDelay)
}

func (l *Link) isChangeUnsent(processor *roland.Processor) bool {
	barrier := l.effectBarriers[processor]
	return barrier != nil && barrier.unsentCount > 0
}

func (l *Link) resolveEffectBarriers() {
	for processor, barrier := range l.effectBarriers {
		isLost := l.state == StateDisconnected
		if !isLost && (barrier.unsentCount > 0 || l.needsProcessorSync(processor)) {
			continue
		}
		delete(l.effectBarriers, processor)
		for _, callback := range barrier.callbacks {
			callback(!isLost && l.GetAlgorithm(processor) != nil)
		}
	}
}

func (l *Link) needsProcessorSync(processor *roland.Processor) bool {
	return processor.Header != nil && (l.blocks[processor.Header.Index].needsSync || l.blocks[processor.ParameterBlock.Index].needsSync)
}
