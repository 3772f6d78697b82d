package console

import (
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const (
	programsPerBank = 100
	effectChangeTag = "effectChange"
)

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
	// class and ownerID name the queue of the unsent changes. One queue keeps two
	// clients' bank selects apart, and makes the later change the one that stays.
	class       Class
	ownerID     string
	unsentCount int
	// resend is set while the last selection is an algorithm that has been sent at most once.
	resend    *algorithmResend
	callbacks []func(isRead bool)
}

// algorithmResend is sent if the console still holds the previous algorithm.
type algorithmResend struct {
	message  midi.Message
	previous roland.Value
}

// SelectAlgorithm writes the algorithm, alone, and resends it once if the console did not take it.
// It drops the processor's pending writes; its parameters are unknown until they have been read again.
func (l *Link) SelectAlgorithm(change EffectChange, algorithm int) error {
	parameter, value := change.Processor.Algorithm, roland.Value{Raw: algorithm}
	if err := l.checkHeaderWrite(change, parameter, value); err != nil {
		return err
	}
	if l.profile.Effects.Algorithms[algorithm].IsNRPNOnly {
		return ErrUnsupported
	}
	message := l.codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(value))
	previous, _ := l.GetValue(parameter)
	barrier := l.queueEffectChange(change, message)
	barrier.resend = nil
	if previous != value {
		barrier.resend = &algorithmResend{message, previous}
	}
	return nil
}

// SelectPatch loads a patch, with the same barrier as SelectAlgorithm. patch counts
// through the banks: presets are 0-299 and user patches 300-499.
func (l *Link) SelectPatch(change EffectChange, patch int) error {
	if err := l.checkEffectChange(change); err != nil {
		return err
	}
	barrier := l.queueEffectChange(change, midi.EncodePatchSelect(change.Processor.Number, patch/programsPerBank, patch%programsPerBank)...)
	barrier.resend = nil
	return nil
}

// WritePatchName writes the name that the console shows for the processor. It takes the same
// barrier as SelectAlgorithm, because a read that finds another name passes for a patch change.
func (l *Link) WritePatchName(change EffectChange, name string) error {
	parameter, value := change.Processor.PatchName, roland.Value{Text: name}
	if err := l.checkHeaderWrite(change, parameter, value); err != nil {
		return err
	}
	if !roland.IsStorableName(name) {
		// The excess characters would be stored in the first parameters.
		return ErrOutOfRange
	}
	l.queueEffectChange(change, l.codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(value)))
	return nil
}

func (l *Link) checkEffectChange(change EffectChange) error {
	if err := l.checkSendable(change.Class); err != nil {
		return err
	}
	if change.Processor.Number > l.CountEffects() {
		return ErrUnsupported
	}
	return nil
}

func (l *Link) checkHeaderWrite(change EffectChange, parameter *roland.Parameter, value roland.Value) error {
	if err := l.checkEffectChange(change); err != nil {
		return err
	}
	if !l.hasParameter(parameter) || change.Processor.IsAddressUnconfirmed {
		return ErrUnsupported
	}
	if !parameter.Contains(value) {
		return ErrOutOfRange
	}
	return nil
}

func (l *Link) queueEffectChange(change EffectChange, messages ...midi.Message) *effectBarrier {
	processor := change.Processor
	barrier := l.effectBarriers[processor]
	if barrier == nil {
		barrier = &effectBarrier{}
		l.effectBarriers[processor] = barrier
	}
	if barrier.unsentCount == 0 {
		barrier.class, barrier.ownerID = change.Class, change.OwnerID
	}
	barrier.unsentCount++
	if change.Done != nil {
		barrier.callbacks = append(barrier.callbacks, change.Done)
	}
	for index, message := range messages {
		command := Command{Class: barrier.class, OwnerID: barrier.ownerID, Tag: effectChangeTag, Message: message}
		if index == len(messages)-1 {
			command.OnSent = func() {
				barrier.unsentCount--
				l.rereadProcessor(processor)
			}
		}
		l.queueCommand(command)
	}
	l.observers.notifyChanges(l.forgetParameters(nil, processor.Slots))
	return barrier
}

func (l *Link) rereadProcessor(processor *roland.Processor) {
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
		if barrier.unsentCount > 0 || l.needsProcessorSync(processor) || l.resendAlgorithm(processor, barrier) {
			continue
		}
		delete(l.effectBarriers, processor)
		for _, callback := range barrier.callbacks {
			callback(l.GetAlgorithm(processor) != nil)
		}
	}
}

// dropEffectChanges fails every change in progress, because it was meant for another song, scene or console.
func (l *Link) dropEffectChanges() {
	l.CancelCommands(func(queued Command) bool { return queued.Tag == effectChangeTag })
	for _, barrier := range l.effectBarriers {
		for _, callback := range barrier.callbacks {
			l.loop.Defer(func() { callback(false) })
		}
	}
	clear(l.effectBarriers)
}

// resendAlgorithm reports whether it queued the barrier's algorithm again.
func (l *Link) resendAlgorithm(processor *roland.Processor, barrier *effectBarrier) bool {
	resend := barrier.resend
	if actual, isKnown := l.GetValue(processor.Algorithm); resend == nil || !isKnown || actual != resend.previous {
		return false
	}
	barrier.resend = nil
	l.queueEffectChange(EffectChange{Processor: processor, Class: barrier.class, OwnerID: barrier.ownerID}, resend.message)
	return true
}

func (l *Link) needsProcessorSync(processor *roland.Processor) bool {
	return processor.Header != nil && (l.blocks[processor.Header.Index].needsSync || l.blocks[processor.ParameterBlock.Index].needsSync)
}
