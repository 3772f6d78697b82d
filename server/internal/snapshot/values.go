package snapshot

import (
	"bytes"
	"encoding/json"
	"maps"
	"reflect"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

// CaptureValues returns the stored values whose path isIncluded accepts.
func CaptureValues(h *hub.Hub, isIncluded func(path string) bool) map[string]json.RawMessage {
	values := map[string]json.RawMessage{}
	for _, path := range h.Values.ListPaths("") {
		if isIncluded(path) {
			values[path] = h.Values.GetJSON(path)
		}
	}
	return values
}

// IsSoundValue reports whether the stored value at path shapes the sound, and so belongs in a snapshot.
func IsSoundValue(path string) bool {
	category, _, isMixValue := mixer.ClassifyValue(path)
	return isMixValue && category != ""
}

// IsSameValue ignores spacing, escapes and key order, which a re-saved backup may have changed. nil is an absent value.
func IsSameValue(first, second json.RawMessage) bool {
	if bytes.Equal(first, second) {
		return true
	}
	var decodedFirst, decodedSecond any
	return json.Unmarshal(first, &decodedFirst) == nil && json.Unmarshal(second, &decodedSecond) == nil && reflect.DeepEqual(decodedFirst, decodedSecond)
}

// HasSameValues is IsSameValue for every path of both maps.
func HasSameValues(first, second map[string]json.RawMessage) bool {
	return maps.EqualFunc(first, second, IsSameValue)
}
