package history

import (
	"encoding/json"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// entry is one path's change. A stored value has no parameter, and keeps its JSON in the states' Text.
type entry struct {
	parameter *roland.Parameter
	// states holds the value before the change at index undo, and after it at index redo.
	states [2]roland.Value
	// isPreviousUnknown marks the first write on a console that cannot be read.
	isPreviousUnknown bool
	ownership         *ownership
}

// step is one gesture.
type step struct {
	gesture string
	class   console.Class
	entries map[string]entry
}

func newStep(gesture string, class console.Class) *step {
	return &step{gesture: gesture, class: class, entries: map[string]entry{}}
}

func (s *step) recordEdit(edit hub.AppliedEdit, o *owners, values *hub.Values) {
	for _, change := range edit.Changes {
		states := [2]roland.Value{change.Previous, change.Value}
		s.recordEntry(change.Parameter.Path, entry{parameter: change.Parameter, states: states, isPreviousUnknown: !change.WasKnown}, o)
	}
	for path, previous := range edit.PreviousValues {
		s.recordEntry(path, entry{states: [2]roland.Value{{Text: string(previous)}, {Text: string(values.GetJSON(path))}}}, o)
	}
}

// recordEntry keeps the gesture's first previous value, unless the path has been changed from elsewhere since.
func (s *step) recordEntry(path string, added entry, o *owners) {
	added.ownership = o.getOwnership(path)
	if earlier, exists := s.entries[path]; exists && earlier.ownership == added.ownership {
		added.states[undo], added.isPreviousUnknown = earlier.states[undo], earlier.isPreviousUnknown
	}
	if added.states[undo] == added.states[redo] && !added.isPreviousUnknown {
		delete(s.entries, path)
	} else {
		s.entries[path] = added
	}
}

func (e entry) isValid(path string, o *owners) bool {
	return !e.isPreviousUnknown && e.ownership != nil && e.ownership == o.getOwnership(path)
}

func (s *step) hasValidEntry(o *owners) bool {
	for path, candidate := range s.entries {
		if candidate.isValid(path, o) {
			return true
		}
	}
	return false
}

// buildEdit returns the edit that takes the valid entries to their state at towards.
func (s *step) buildEdit(towards direction, o *owners) hub.Edit {
	edit := hub.Edit{Values: map[string]any{}, Class: s.class, Tag: editTag, IsIndirect: true, IsOrdered: true}
	for path, candidate := range s.entries {
		state := candidate.states[towards]
		switch {
		case !candidate.isValid(path, o):
		case candidate.parameter != nil:
			edit.Writes = append(edit.Writes, console.Write{Parameter: candidate.parameter, Value: state})
		case state.Text == "":
			edit.Values[path] = nil
		default:
			edit.Values[path] = json.RawMessage(state.Text)
		}
	}
	slices.SortFunc(edit.Writes, func(a, b console.Write) int { return a.Parameter.Index - b.Parameter.Index })
	return edit
}
