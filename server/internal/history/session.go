package history

import (
	"slices"
	"time"

	"longthrow/server/internal/hub"
)

const (
	maxStepCount = 100
	// maxEntryCount bounds a session's memory, since one scene recall can change thousands of values.
	maxEntryCount = 5000
)

// direction indexes a session's stacks and an entry's states.
type direction int

const (
	undo direction = iota
	redo
)

// session is one engineer's history.
type session struct {
	id     string
	usedAt time.Time
	stacks [2][]*step
}

func (s *session) getNewestStep(towards direction) *step {
	return s.stacks[towards][len(s.stacks[towards])-1]
}

func (s *session) dropNewestStep(towards direction) {
	stack := s.stacks[towards]
	s.stacks[towards] = slices.Delete(stack, len(stack)-1, len(stack))
}

// moveNewestStep moves a replayed step to the other stack.
func (s *session) moveNewestStep(towards direction) {
	opposite := redo - towards
	s.stacks[opposite] = append(s.stacks[opposite], s.getNewestStep(towards))
	s.dropNewestStep(towards)
}

// hasValidStep reports whether any step could still be replayed, and otherwise empties the stack.
func (s *session) hasValidStep(towards direction, o *owners) bool {
	for _, candidate := range slices.Backward(s.stacks[towards]) {
		if candidate.hasValidEntry(o) {
			return true
		}
	}
	s.stacks[towards] = nil
	return false
}

// recordEdit adds the edit to its gesture's step, which need not be the newest: several fingers interleave.
func (s *session) recordEdit(gesture string, edit hub.AppliedEdit, o *owners, values *hub.Values) {
	steps := s.stacks[undo]
	index := slices.IndexFunc(steps, func(candidate *step) bool { return gesture != "" && candidate.gesture == gesture })
	if index < 0 {
		index, steps = len(steps), append(steps, newStep(gesture, edit.Class))
	}
	steps[index].recordEdit(edit, o, values)
	if len(steps[index].entries) == 0 {
		steps = slices.Delete(steps, index, index+1)
	}
	s.stacks = [2][]*step{undo: trimSteps(steps)}
}

// trimSteps drops the oldest steps beyond the limits. The newest step always stays.
func trimSteps(steps []*step) []*step {
	entryCount := 0
	for index, candidate := range slices.Backward(steps) {
		entryCount += len(candidate.entries)
		if keptCount := len(steps) - index; keptCount > maxStepCount || keptCount > 1 && entryCount > maxEntryCount {
			return slices.Delete(steps, 0, index+1)
		}
	}
	return steps
}
