package recall

import (
	"encoding/json"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

// The states of a recall.
const (
	stateRunning     = "running"
	stateDone        = "done"
	stateCancelled   = "cancelled"
	stateInterrupted = "interrupted"
)

// status is what clients see of the last recall.
type status struct {
	ID                string  `json:"id"`
	Kind              Kind    `json:"kind"`
	Name              string  `json:"name"`
	State             string  `json:"state"`
	Progress          float64 `json:"progress"`
	CanUndo           bool    `json:"canUndo"`
	FailedEffectCount int     `json:"failedEffectCount"`
}

// run is one recall, with what is needed to cancel and to undo it.
type run struct {
	status  status
	target  Target
	options Options
	before  map[snapshot.Kind]snapshot.Snapshot

	writtenValues     map[*roland.Parameter]roland.Value
	storedValues      map[string]json.RawMessage
	writtenAlgorithms map[*roland.Processor]int

	// ramp raises the levels in headphones once everything else has been sent.
	ramp                *monitor.Ramp
	unfinishedStepCount int
	// totalWork is the most work that remained at any time.
	totalWork int
}

// newRun must be called before the plan is applied.
func newRun(h *hub.Hub, target Target, options Options, planned plan) *run {
	created := &run{
		target: target, options: options, storedValues: planned.values,
		before:            map[snapshot.Kind]snapshot.Snapshot{},
		writtenValues:     map[*roland.Parameter]roland.Value{},
		writtenAlgorithms: map[*roland.Processor]int{},
	}
	for kind := range target.Snapshots {
		created.before[kind] = snapshot.Capture(h, kind)
	}
	for _, write := range planned.writes {
		created.writtenValues[write.Parameter] = write.Value
	}
	for _, chain := range planned.effectChains {
		for _, step := range chain {
			created.writtenAlgorithms[step.processor] = step.effect.Algorithm
			created.unfinishedStepCount++
		}
	}
	return created
}

func (r *run) hasChanges() bool {
	return len(r.writtenValues)+len(r.storedValues)+len(r.writtenAlgorithms) > 0
}

// isUndoable reports whether the run gave parameter its current value.
func (r *run) isUndoable(parameter *roland.Parameter, current roland.Value) bool {
	written, wasWritten := r.writtenValues[parameter]
	return wasWritten && written == current
}

// hasEarlierValue reports whether a parameter of the mix is as it was before the run, known or not.
func (r *run) hasEarlierValue(link *console.Link, parameter *roland.Parameter) bool {
	earlierRaw, wasKnown := r.before[snapshot.KindMix].GetRaw(parameter)
	current, isKnown := link.GetValue(parameter)
	return isKnown == wasKnown && (!isKnown || current.Raw == earlierRaw)
}

// wasMovedSince reports whether parameter, unless it is nil, has neither the run's value nor its earlier one.
func (r *run) wasMovedSince(link *console.Link, parameter *roland.Parameter) bool {
	current, _ := link.GetValue(parameter)
	return parameter != nil && !r.isUndoable(parameter, current) && !r.hasEarlierValue(link, parameter)
}

func (r *run) isValueUndoable(path string, current json.RawMessage) bool {
	stored, wasStored := r.storedValues[path]
	return wasStored && snapshot.IsSameValue(stored, current)
}

// isEffectUndoable takes a nil current algorithm for one that the run is still changing.
func (r *run) isEffectUndoable(processor *roland.Processor, current *roland.Algorithm) bool {
	written, wasWritten := r.writtenAlgorithms[processor]
	return wasWritten && (current == nil || current.Number == written)
}
