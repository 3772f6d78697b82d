// Package snapshot records the console's raw values in a form that is compact, and that
// does not depend on the order or the number of the parameters in a model's profile.
package snapshot

import (
	"encoding/json"
	"maps"
	"reflect"
	"slices"

	"longthrow/server/internal/roland"
)

// Kind says which of the console's parameters a snapshot holds.
type Kind string

// The kinds. A scene is a snapshot of KindMix.
const (
	KindMix     Kind = "mix"
	KindRouting Kind = "routing"
	KindVTracks Kind = "vTracks"
)

// Kinds lists every kind.
var Kinds = []Kind{KindMix, KindRouting, KindVTracks}

const (
	vTrackPattern = "tracks.*.activeVTrack"
	// monitorSourcePath is what the control room hears, which an AUX solo changes. It is no part of a song's routing.
	monitorSourcePath = "outputs.monitor.source"
)

// Snapshot is part of one console's state. The zero Snapshot is empty.
type Snapshot struct {
	ModelID string `json:"modelId"`
	// Channels maps a parameter's pattern to the raw value of each instance; nil is unknown.
	Channels map[string][]*int `json:"channels,omitempty"`
	// Effects is keyed by processor number.
	Effects map[int]Effect `json:"effects,omitempty"`
	// Values holds the stored values that shape the sound, such as a DCA's level.
	Values map[string]json.RawMessage `json:"values,omitempty"`
}

// Effect is the state of one processor.
type Effect struct {
	Algorithm  int    `json:"algorithm"`
	PresetName string `json:"presetName"`
	// Params holds raw values by slot index; nil is unknown or unused.
	Params []*int `json:"params"`
}

// Holds reports whether parameter belongs in the Channels of a snapshot of this kind.
func (k Kind) Holds(parameter *roland.Parameter) bool {
	switch {
	case parameter.Access == roland.AccessReadOnly:
		return false
	case k == KindRouting:
		return parameter.Category == roland.CategoryRouting && parameter.Path != monitorSourcePath
	case k == KindVTracks:
		return parameter.Pattern == vTrackPattern
	default:
		return parameter.Category != roland.CategoryEffect && GetScope(parameter.Category) != ""
	}
}

// IsEmpty reports whether the snapshot holds no value of the console.
func (s Snapshot) IsEmpty() bool {
	return len(s.Channels) == 0 && len(s.Effects) == 0
}

// Equals reports whether both snapshots hold the same values.
func (s Snapshot) Equals(other Snapshot) bool {
	return s.ModelID == other.ModelID && isSameMap(s.Channels, other.Channels) && isSameMap(s.Effects, other.Effects) && HasSameValues(s.Values, other.Values)
}

// IsWithin reports whether other has every value of s, so that nothing is lost when other replaces it.
func (s Snapshot) IsWithin(other Snapshot) bool {
	return s.IsEmpty() || s.FillFrom(other).Equals(other)
}

// GetRaw returns the raw value of parameter, or false when the snapshot lacks it.
func (s Snapshot) GetRaw(parameter *roland.Parameter) (int, bool) {
	return getCell(s.Channels[parameter.Pattern], parameter.Number-1)
}

// SetRaw records the raw value of parameter.
func (s *Snapshot) SetRaw(parameter *roland.Parameter, raw int) {
	if s.Channels == nil {
		s.Channels = map[string][]*int{}
	}
	s.Channels[parameter.Pattern] = setCell(s.Channels[parameter.Pattern], parameter.Number-1, raw)
}

// GetRaw returns the raw value of the slot at index, or false when the effect lacks it.
func (e Effect) GetRaw(index int) (int, bool) {
	return getCell(e.Params, index)
}

// FillFrom returns s with the values of earlier, if it is of the same model, wherever s has none.
func (s Snapshot) FillFrom(earlier Snapshot) Snapshot {
	if s.ModelID != earlier.ModelID {
		return s
	}
	filled := Snapshot{ModelID: s.ModelID, Channels: map[string][]*int{}, Effects: map[int]Effect{}, Values: s.Values}
	maps.Copy(filled.Channels, earlier.Channels)
	for pattern, cells := range s.Channels {
		filled.Channels[pattern] = fillCells(cells, earlier.Channels[pattern])
	}
	maps.Copy(filled.Effects, earlier.Effects)
	for number, effect := range s.Effects {
		if earlierEffect := earlier.Effects[number]; earlierEffect.Algorithm == effect.Algorithm {
			effect.Params = fillCells(effect.Params, earlierEffect.Params)
		}
		filled.Effects[number] = effect
	}
	return filled
}

func getCell(cells []*int, index int) (int, bool) {
	if index >= len(cells) || cells[index] == nil {
		return 0, false
	}
	return *cells[index], true
}

func setCell(cells []*int, index, raw int) []*int {
	for len(cells) <= index {
		cells = append(cells, nil)
	}
	cells[index] = &raw
	return cells
}

func fillCells(cells, earlier []*int) []*int {
	filled := slices.Clone(earlier)
	for index, cell := range cells {
		if cell != nil {
			filled = setCell(filled, index, *cell)
		}
	}
	return filled
}

// isSameMap treats a nil map as an empty one.
func isSameMap[Key comparable, Value any](first, second map[Key]Value) bool {
	return maps.EqualFunc(first, second, func(a, b Value) bool { return reflect.DeepEqual(a, b) })
}
