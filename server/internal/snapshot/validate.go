package snapshot

import (
	"fmt"
	"strconv"
	"strings"

	"longthrow/server/internal/mixer"
	"longthrow/server/internal/roland"
)

// Validate returns an error for a value that a snapshot of this kind cannot hold, or that its model would not accept.
func (s Snapshot) Validate(kind Kind) error {
	if s.ModelID == "" && s.IsEmpty() && len(s.Values) == 0 {
		return nil
	}
	model := roland.FindModel(s.ModelID)
	if model == nil {
		return fmt.Errorf("modelId %.40q is unknown", s.ModelID)
	}
	profile := model.LoadProfile()
	for pattern, cells := range s.Channels {
		if err := validateCells(profile, kind, pattern, cells); err != nil {
			return err
		}
	}
	if kind != KindMix && len(s.Effects)+len(s.Values) > 0 {
		return fmt.Errorf("a %s snapshot has no effects or values", kind)
	}
	for number, effect := range s.Effects {
		if err := effect.validate(profile, number); err != nil {
			return fmt.Errorf("effect %d: %w", number, err)
		}
	}
	for path, value := range s.Values {
		if !IsSoundValue(path) || string(value) == "null" {
			return fmt.Errorf("a mix cannot hold %.80s at %.80q", value, path)
		}
		if err := mixer.ValidateValue(path, value); err != nil {
			return err
		}
	}
	return nil
}

func validateCells(profile *roland.Profile, kind Kind, pattern string, cells []*int) error {
	// A model that has the last instance has the earlier ones too, with the same range.
	lastPath := expandPattern(pattern, len(cells))
	last := profile.FindParameter(lastPath)
	if last == nil || last.Pattern != pattern || last.Number != len(cells) || !kind.Holds(last) {
		return fmt.Errorf("the %s of a %s has no parameter %.80q", kind, profile.Name, lastPath)
	}
	for index, cell := range cells {
		if cell != nil && !last.Contains(roland.Value{Raw: *cell}) {
			return fmt.Errorf("%s is %d, which is out of range", expandPattern(pattern, index+1), *cell)
		}
	}
	return nil
}

func (e Effect) validate(profile *roland.Profile, number int) error {
	if profile.Effects == nil || number < 1 || number > len(profile.Processors) {
		return fmt.Errorf("a %s has no such processor", profile.Name)
	}
	processor := profile.Processors[number-1]
	if !processor.Algorithm.Contains(roland.Value{Raw: e.Algorithm}) {
		return fmt.Errorf("algorithm is %d, which is out of range", e.Algorithm)
	}
	if !processor.PatchName.Contains(roland.Value{Text: e.PresetName}) || len(e.PresetName) > processor.PatchName.Encoding.Size() {
		return fmt.Errorf("presetName %.40q is not a name that the console can hold", e.PresetName)
	}
	if len(e.Params) > len(processor.Slots) {
		return fmt.Errorf("params has %d entries, expected at most %d", len(e.Params), len(processor.Slots))
	}
	for index, cell := range e.Params {
		meaning := profile.Effects.Algorithms[e.Algorithm].FindParameter(index)
		if cell != nil && (meaning == nil || !meaning.Contains(roland.Value{Raw: *cell})) {
			return fmt.Errorf("params[%d] is %d, which is out of range", index, *cell)
		}
	}
	return nil
}

func expandPattern(pattern string, number int) string {
	return strings.Replace(pattern, "*", strconv.Itoa(number), 1)
}
