package recall

import (
	"encoding/json"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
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
	// heldPaths lists the changed stored values by the path of the parameter that they stand behind.
	heldPaths map[string][]string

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
		heldPaths:         map[string][]string{},
	}
	for kind := range target.Snapshots {
		created.before[kind] = snapshot.Capture(h, kind)
	}
	for _, write := range planned.writes {
		created.writtenValues[write.Parameter] = write.Value
	}
	for path := range planned.values {
		controlPath := mixer.GetControlPath(path)
		created.heldPaths[controlPath] = append(created.heldPaths[controlPath], path)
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

func (r *run) isValueUndoable(path string, current json.RawMessage) bool {
	stored, wasStored := r.storedValues[path]
	return wasStored && snapshot.IsSameValue(stored, current)
}

// isEffectUndoable takes a nil current algorithm for one that the run is still changing.
func (r *run) isEffectUndoable(processor *roland.Processor, current *roland.Algorithm) bool {
	written, wasWritten := r.writtenAlgorithms[processor]
	return wasWritten && (current == nil || current.Number == written)
}
