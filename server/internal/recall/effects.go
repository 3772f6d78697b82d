package recall

import (
	"maps"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

// effectStep brings one processor to a stored state. Its parameters can be compared only after its header has been written and read back.
type effectStep struct {
	processor *roland.Processor
	effect    snapshot.Effect
	// changesHeader is false when the processor already has the algorithm and the name.
	changesHeader bool
}

func (p *planner) addEffects(effects map[int]snapshot.Effect) {
	if !p.options.Includes(snapshot.ScopeEffects) {
		return
	}
	steps := map[int]*effectStep{}
	for _, number := range slices.Sorted(maps.Keys(effects)) {
		steps[number] = p.buildEffectStep(number, effects[number])
	}
	for number := 1; number <= p.link.CountEffects(); number += 2 {
		p.addBoard(p.profile.Processors[number-1], steps[number], steps[number+1])
	}
}

// buildEffectStep returns nil for a processor that is skipped.
func (p *planner) buildEffectStep(number int, effect snapshot.Effect) *effectStep {
	if p.profile.Effects == nil || number > p.link.CountEffects() {
		p.preview.addSkip(SkipEffectUnavailable, snapshot.ScopeEffects)
		return nil
	}
	processor := p.profile.Processors[number-1]
	current := p.link.GetAlgorithm(processor)
	changesAlgorithm := current == nil || current.Number != effect.Algorithm
	changesName := p.link.GetText(processor.PatchName.Path) != effect.PresetName && !processor.IsAddressUnconfirmed
	if changesAlgorithm && (processor.IsAddressUnconfirmed || p.effects.CheckAlgorithm(number, effect.Algorithm) != nil) {
		p.preview.addSkip(SkipEffectUnavailable, snapshot.ScopeEffects)
		return nil
	}
	if p.undone != nil && (changesAlgorithm || changesName) && !p.undone.isEffectUndoable(processor, current) {
		return nil
	}
	return &effectStep{processor, effect, changesAlgorithm || changesName}
}

// addBoard orders the steps of two processors, of which the first can take over the second.
func (p *planner) addBoard(firstProcessor *roland.Processor, first, second *effectStep) {
	current := p.link.GetAlgorithm(firstProcessor)
	isSecondDisabled := current != nil && current.DisablesNextProcessor
	willSecondBeDisabled := isSecondDisabled
	if first != nil {
		willSecondBeDisabled = p.profile.Effects.Algorithms[first.effect.Algorithm].DisablesNextProcessor
	}
	switch {
	case second == nil || isSecondDisabled && willSecondBeDisabled:
		p.addChain(first)
	case isSecondDisabled:
		p.addChain(first, second)
	case willSecondBeDisabled:
		p.addChain(second, first)
	default:
		p.addChain(first)
		p.addChain(second)
	}
}

// addChain plans steps in order. Those that come before any change of a header are plain writes.
func (p *planner) addChain(steps ...*effectStep) {
	var chain []effectStep
	for _, step := range steps {
		switch {
		case step == nil:
		case chain == nil && !step.changesHeader:
			for _, write := range listSlotWrites(p.link, *step) {
				if p.addWrite(write.Parameter, snapshot.ScopeEffects, write.Value.Raw) {
					p.addEffectChange(step.processor, p.describeWrite(write.Parameter, write.Value.Raw))
				}
			}
		default:
			chain = append(chain, *step)
			name := step.processor.PatchName.Path
			p.addEffectChange(step.processor, Change{Path: name, From: p.link.GetView(name), To: step.effect.PresetName})
		}
	}
	if chain != nil {
		p.effectChains = append(p.effectChains, chain)
	}
}

func (p *planner) addEffectChange(processor *roland.Processor, change Change) {
	p.preview.addChange(snapshot.ScopeEffects, change)
}

// listSlotWrites returns the stored parameters that the processor accepts now: none unless it runs the stored algorithm.
func listSlotWrites(link *console.Link, step effectStep) []console.Write {
	algorithm := link.GetAlgorithm(step.processor)
	if algorithm == nil || algorithm.Number != step.effect.Algorithm {
		return nil
	}
	var writes []console.Write
	for _, meaning := range algorithm.Parameters {
		raw, isStored := step.effect.GetRaw(meaning.Index)
		if write := console.NewWrite(step.processor.Slots[meaning.Index], raw); isStored && link.CheckWrites([]console.Write{write}) == nil {
			writes = append(writes, write)
		}
	}
	return writes
}

// runChain starts no step once the run has ended. A step that has started is finished even after a cancel, so that
// its effect is not left on a preset, unless the console has come to hold another mix.
func (r *Runner) runChain(active *run, chain []effectStep) {
	if len(chain) == 0 || active.status.State != stateRunning {
		return
	}
	step, mixGeneration := chain[0], r.mixGeneration
	finishStep := func(isRead bool) {
		if r.mixGeneration != mixGeneration {
			return
		}
		writes := listSlotWrites(r.hub.Console, step)
		edit := hub.Edit{Writes: writes, Class: console.ClassBulk, OwnerID: effectOwnerID, Tag: tag, SkipsHistory: true}
		if !isRead || len(writes) == 0 || r.hub.Apply(nil, edit) != nil {
			active.status.FailedEffectCount++
		}
		active.unfinishedStepCount--
		r.runChain(active, chain[1:])
	}
	if !step.changesHeader {
		finishStep(true)
	} else if err := r.writeHeader(step, finishStep); err != nil {
		finishStep(false)
	}
}

// writeHeader calls done once the processor has been read again, unless it returns an error.
func (r *Runner) writeHeader(step effectStep, done func(isRead bool)) error {
	link := r.hub.Console
	change := console.EffectChange{Processor: step.processor, Class: console.ClassBulk, OwnerID: effectOwnerID, Done: done}
	if current := link.GetAlgorithm(step.processor); current != nil && current.Number == step.effect.Algorithm {
		return link.WritePatchName(change, step.effect.PresetName)
	}
	if err := link.SelectAlgorithm(change, step.effect.Algorithm); err != nil {
		return err
	}
	// The name shares the algorithm's barrier, and cannot be refused once the algorithm was accepted.
	change.Done = nil
	_ = link.WritePatchName(change, step.effect.PresetName)
	return nil
}
