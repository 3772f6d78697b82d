package hub

import (
	"bytes"
	"context"
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"time"

	"longthrow/server/internal/eventloop"
)

const (
	saveDelay      = 250 * time.Millisecond
	saveRetryDelay = 5 * time.Second
)

// ValueRepository stores the values that the bridge keeps.
type ValueRepository interface {
	LoadValues(ctx context.Context) (map[string]json.RawMessage, error)
	// SaveValues stores values in one transaction. A nil value deletes its path.
	SaveValues(ctx context.Context, values map[string]json.RawMessage) error
}

// Values is a persistent map from path to JSON. It is not published: a feature
// observes it and publishes what clients need. The first segment of a path gives its
// lifetime: a channel id, "dcas" or "muteGroups" belongs to the mix; "held" is state
// behind an emulated control; "owner" is this bridge's setup; others belong to their feature.
type Values struct {
	hub        *Hub
	repository ValueRepository
	current    map[string]json.RawMessage
	unsaved    map[string]bool
	observers  []func(paths []string)
	saveTimer  *eventloop.Timer
	isSaving   bool
	// commitCallbacks wait for the next save.
	commitCallbacks []func(error)
}

func newValues(h *Hub, repository ValueRepository, loaded map[string]json.RawMessage) *Values {
	values := &Values{hub: h, repository: repository, current: map[string]json.RawMessage{}, unsaved: map[string]bool{}}
	maps.Copy(values.current, loaded)
	values.saveTimer = h.Loop.NewTimer(values.save)
	return values
}

// GetValue returns the value at path, or false when it is absent or of another type.
func GetValue[T any](values *Values, path string) (T, bool) {
	var value, zero T
	if encoded := values.current[path]; encoded == nil || json.Unmarshal(encoded, &value) != nil {
		return zero, false
	}
	return value, true
}

// GetJSON returns the encoded value at path, or nil.
func (v *Values) GetJSON(path string) json.RawMessage {
	return v.current[path]
}

// ListPaths returns the sorted paths that begin with prefix.
func (v *Values) ListPaths(prefix string) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(v.current)), func(path string) bool { return !strings.HasPrefix(path, prefix) })
}

// Set changes values outside an Edit; nil deletes one. They reach the disk within saveDelay.
func (v *Values) Set(values map[string]any) {
	v.notify(v.store(values))
}

// Observe registers observer for the paths that changed together.
func (v *Values) Observe(observer func(paths []string)) {
	v.observers = append(v.observers, observer)
}

// Commit saves at once, and calls done when every earlier change is on disk or with a storage_failed error.
func (v *Values) Commit(done func(error)) {
	v.commitCallbacks = append(v.commitCallbacks, done)
	v.save()
}

// Replace adopts values, which the database already holds, as after a restore.
func (v *Values) Replace(values map[string]json.RawMessage) {
	previous := v.current
	v.current = map[string]json.RawMessage{}
	maps.Copy(v.current, values)
	maps.Copy(previous, values)
	// A save that was queued during the restore may have overwritten some, so all are saved again.
	for path := range previous {
		v.unsaved[path] = true
	}
	v.save()
	v.notify(previous)
}

// store returns the earlier JSON of the values that changed.
func (v *Values) store(values map[string]any) map[string]json.RawMessage {
	previous := map[string]json.RawMessage{}
	for path, value := range values {
		encoded := encodeJSON(value)
		if string(encoded) == "null" {
			encoded = nil
		}
		if bytes.Equal(encoded, v.current[path]) {
			continue
		}
		previous[path] = v.current[path]
		v.current[path] = encoded
		if encoded == nil {
			delete(v.current, path)
		}
		v.unsaved[path] = true
		v.saveTimer.Start(saveDelay)
	}
	return previous
}

func (v *Values) notify(changed map[string]json.RawMessage) {
	if len(changed) == 0 {
		return
	}
	paths := slices.Sorted(maps.Keys(changed))
	for _, observer := range v.observers {
		observer(paths)
	}
}

func (v *Values) save() {
	if v.isSaving {
		return
	}
	v.saveTimer.Stop()
	batch := map[string]json.RawMessage{}
	for path := range v.unsaved {
		batch[path] = v.current[path]
	}
	callbacks := v.commitCallbacks
	v.unsaved, v.commitCallbacks, v.isSaving = map[string]bool{}, nil, true
	v.hub.Loop.Offload(func(ctx context.Context) error {
		if len(batch) == 0 {
			return nil
		}
		return v.repository.SaveValues(ctx, batch)
	}, func(err error) { v.finishSave(batch, callbacks, err) })
}

func (v *Values) finishSave(batch map[string]json.RawMessage, callbacks []func(error), err error) {
	v.isSaving = false
	if err != nil {
		for path := range batch {
			v.unsaved[path] = true
		}
		v.hub.ReportProblem(CodeStorageFailed, err.Error())
		v.saveTimer.Reset(saveRetryDelay)
	} else if len(v.unsaved) > 0 {
		v.saveTimer.Start(saveDelay)
	}
	for _, callback := range callbacks {
		callback(NewStorageError(err))
	}
	if len(v.commitCallbacks) > 0 {
		v.save()
	}
}
