package mixer

import (
	"maps"
	"slices"
	"strings"

	"longthrow/server/internal/hub"
)

type pastePayload struct {
	ChannelID string `json:"channelId"`
	// Values maps fields under `eq` or `dyn` to values as a `set` takes them.
	Values map[string]any `json:"values"`
}

// pasteValues sets EQ or dynamics fields of one channel, all or none.
func pasteValues(d *draft, payload pastePayload) error {
	c, err := d.parseChannelID(payload.ChannelID)
	if err != nil {
		return err
	}
	if len(payload.Values) == 0 {
		return hub.NewError(hub.CodeInvalidRequest, "paste: values is empty")
	}
	for _, field := range sortFields(payload.Values) {
		if !strings.HasPrefix(field, "eq.") && !strings.HasPrefix(field, "dyn.") {
			return hub.NewError(hub.CodeInvalidRequest, "paste: field %.40q is not under eq or dyn", field)
		}
		if err := d.pasteField(c, field, payload.Values[field]); err != nil {
			return err
		}
	}
	d.edit.IsIndirect, d.edit.IsContinuous, d.edit.IsOrdered = true, false, true
	return nil
}

// sortFields puts the mode before the fields that follow it, and by name, autoGain before the gainDb that it limits.
func sortFields(values map[string]any) []string {
	const modeField = "dyn.mode"
	fields := slices.Sorted(maps.Keys(values))
	if index := slices.Index(fields, modeField); index >= 0 {
		return slices.Insert(slices.Delete(fields, index, index+1), 0, modeField)
	}
	return fields
}

func (d *draft) pasteField(c channel, field string, value any) error {
	pattern, _ := hub.ParsePath(field)
	if apply := channelSetters[pattern]; apply != nil {
		return apply(d, c, hub.Set{Path: c.getPath(field), Value: value})
	}
	return d.writeView(c.getPath(field), value)
}
