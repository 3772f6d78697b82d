package mixer

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// draft is an edit under construction. Its getters return the mix as it will be
// after the edit, so that rules compose; an empty draft reads the current mix.
type draft struct {
	hub         *hub.Hub
	edit        hub.Edit
	isConfirmed bool
}

func newDraft(h *hub.Hub) *draft {
	return &draft{hub: h}
}

// findParameter returns nil when the console lacks the field.
func (d *draft) findParameter(c channel, field string) *roland.Parameter {
	return d.hub.Console.FindParameter(c.getPath(field))
}

func (d *draft) findWriteIndex(parameter *roland.Parameter) int {
	return slices.IndexFunc(d.edit.Writes, func(write console.Write) bool { return write.Parameter == parameter })
}

func (d *draft) getRaw(parameter *roland.Parameter) (raw int, isKnown bool) {
	if index := d.findWriteIndex(parameter); index >= 0 {
		return d.edit.Writes[index].Value.Raw, true
	}
	value, isKnown := d.hub.Console.GetValue(parameter)
	return value.Raw, isKnown
}

// getView returns nil while the value is unknown.
func (d *draft) getView(parameter *roland.Parameter) any {
	raw, isKnown := d.getRaw(parameter)
	if !isKnown {
		return nil
	}
	return parameter.ConvertToView(roland.Value{Raw: raw})
}

// writeRaw replaces the draft's earlier write to parameter, if any.
func (d *draft) writeRaw(parameter *roland.Parameter, raw int) {
	if index := d.findWriteIndex(parameter); index >= 0 {
		d.edit.Writes[index].Value.Raw = raw
		return
	}
	d.edit.Writes = append(d.edit.Writes, console.NewWrite(parameter, raw))
}

// writeView writes a client's value to the parameter at path.
func (d *draft) writeView(path string, view any) error {
	write, err := d.hub.BuildWrite(path, view)
	if err == nil {
		d.writeRaw(write.Parameter, write.Value.Raw)
	}
	return err
}

// storeValue sets a stored value; nil deletes it.
func (d *draft) storeValue(path string, value any) {
	if _, isDrafted := d.edit.Values[path]; value == nil && !isDrafted && d.hub.Values.GetJSON(path) == nil {
		return
	}
	if d.edit.Values == nil {
		d.edit.Values = map[string]any{}
	}
	d.edit.Values[path] = value
}

// storeUnlessZero stores value, or deletes the path when value is the default.
func storeUnlessZero[T comparable](d *draft, path string, value T) {
	var zero T
	if value == zero {
		d.storeValue(path, nil)
	} else {
		d.storeValue(path, value)
	}
}

func getStored[T any](d *draft, path string) (value T, exists bool) {
	if drafted, isDrafted := d.edit.Values[path]; isDrafted {
		value, exists = drafted.(T)
		return value, exists
	}
	return hub.GetValue[T](d.hub.Values, path)
}

func getStoredOrZero[T any](d *draft, path string) T {
	value, _ := getStored[T](d, path)
	return value
}

// parseValue returns the value of set as a T.
func parseValue[T any](set hub.Set) (T, error) {
	value, isExpectedType := set.Value.(T)
	if !isExpectedType {
		return value, hub.NewError(hub.CodeInvalidRequest, "set %s: v has type %T, expected %T", set.Path, set.Value, value)
	}
	return value, nil
}

func newUnsupportedError(set hub.Set) error {
	return hub.NewError(hub.CodeUnsupported, "set %s: the console has no such control", set.Path)
}
