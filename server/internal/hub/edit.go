package hub

import (
	"encoding/json"

	"longthrow/server/internal/console"
)

// Edit is one change of the mix: console writes and stored values that are accepted or refused together.
type Edit struct {
	Writes []console.Write
	// Values maps the paths of stored values to their new value; nil deletes one.
	Values map[string]any

	// Class and OwnerID default to the class of the client's role and to its id.
	Class   console.Class
	OwnerID string
	// Tag, IsOrdered and IsAtomic are those of console.Batch.
	Tag       string
	IsOrdered bool
	IsAtomic  bool

	// IsIndirect marks an edit that reaches channels the user is not touching: a group, a paste, an undo.
	IsIndirect bool
	// IsContinuous marks one step of a drag, which is acknowledged without waiting for the database.
	IsContinuous bool
	// SkipsHistory keeps the edit out of the engineer's undo history.
	SkipsHistory bool
}

// AppliedEdit is an edit with what it replaced.
type AppliedEdit struct {
	Edit
	// Changes holds the writes that changed a value.
	Changes []console.Change
	// PreviousValues holds the earlier JSON of the stored values that changed; nil was absent.
	PreviousValues map[string]json.RawMessage
}

// Guard refuses an edit by returning an error. request is nil for an edit that the bridge makes by itself.
type Guard func(request *Request, edit Edit) error

// AddGuard registers guard for every edit.
func (h *Hub) AddGuard(guard Guard) {
	h.guards = append(h.guards, guard)
}

// ObserveEdits registers observer for every applied edit. request is nil as for a Guard.
func (h *Hub) ObserveEdits(observer func(request *Request, edit AppliedEdit)) {
	h.editObservers = append(h.editObservers, observer)
}

// Apply checks edit against the console link and the guards, then stores its values and
// queues its writes. With a nil request, edit.Class is required.
func (h *Hub) Apply(request *Request, edit Edit) error {
	if request != nil && edit.Class == 0 {
		edit.Class = console.ClassMusician
		if request.Client.Role == Engineer {
			edit.Class = console.ClassEngineer
		}
	}
	if request != nil && edit.OwnerID == "" {
		edit.OwnerID = request.Client.ID
	}
	if err := h.Console.CheckWrites(edit.Writes); err != nil {
		return err
	}
	for _, guard := range h.guards {
		if err := guard(request, edit); err != nil {
			return err
		}
	}
	applied := AppliedEdit{Edit: edit, Changes: h.listChanges(edit.Writes), PreviousValues: h.Values.store(edit.Values)}
	err := h.Console.Write(console.Batch{
		Writes: edit.Writes, Class: edit.Class, OwnerID: edit.OwnerID,
		Tag: edit.Tag, IsOrdered: edit.IsOrdered, IsAtomic: edit.IsAtomic,
	})
	if err != nil {
		return err
	}
	h.Values.notify(applied.PreviousValues)
	for _, observer := range h.editObservers {
		observer(request, applied)
	}
	return nil
}

// ApplyAndRespond applies edit and answers request, once the edit's stored values are on disk.
func (h *Hub) ApplyAndRespond(request *Request, edit Edit) {
	if err := h.Apply(request, edit); err != nil || len(edit.Values) == 0 || edit.IsContinuous {
		request.Respond(nil, err)
		return
	}
	h.Values.Commit(func(err error) { request.Respond(nil, err) })
}

func (h *Hub) listChanges(writes []console.Write) []console.Change {
	var changes []console.Change
	for _, write := range writes {
		if previous, wasKnown := h.Console.GetValue(write.Parameter); !wasKnown || previous != write.Value {
			changes = append(changes, console.Change{Parameter: write.Parameter, Previous: previous, WasKnown: wasKnown, Value: write.Value, IsKnown: true})
		}
	}
	return changes
}
