package snapshot

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// Capture returns the console's known values of the given kind, including pending writes.
// It runs on the event loop, and returns an empty snapshot before a console has answered.
func Capture(h *hub.Hub, kind Kind) Snapshot {
	return CaptureBefore(h, kind, nil)
}

// CaptureBefore is Capture as of the moment before changes.
func CaptureBefore(h *hub.Hub, kind Kind, changes []console.Change) Snapshot {
	profile := h.Console.Profile()
	if profile == nil {
		return Snapshot{}
	}
	source := valueSource{link: h.Console, changes: map[*roland.Parameter]console.Change{}}
	for _, change := range changes {
		source.changes[change.Parameter] = change
	}
	captured := Snapshot{ModelID: profile.ID}
	for _, parameter := range profile.Parameters {
		if !kind.Holds(parameter) {
			continue
		}
		if value, isKnown := source.getValue(parameter); isKnown && parameter.Contains(value) {
			captured.SetRaw(parameter, value.Raw)
		}
	}
	if kind == KindMix {
		captured.Effects = source.captureEffects()
		captured.Values = CaptureValues(h, IsSoundValue)
	}
	return captured
}

// valueSource reads the link, with some changes taken back.
type valueSource struct {
	link    *console.Link
	changes map[*roland.Parameter]console.Change
}

func (s valueSource) getValue(parameter *roland.Parameter) (roland.Value, bool) {
	if change, isChanged := s.changes[parameter]; isChanged {
		return change.Previous, change.WasKnown
	}
	return s.link.GetValue(parameter)
}

func (s valueSource) captureEffects() map[int]Effect {
	profile := s.link.Profile()
	effects := map[int]Effect{}
	for _, processor := range profile.Processors[:s.link.CountEffects()] {
		algorithm, isKnown := s.getValue(processor.Algorithm)
		if !isKnown {
			continue
		}
		name, _ := s.getValue(processor.PatchName)
		effect := Effect{Algorithm: algorithm.Raw, PresetName: name.Text}
		for _, meaning := range profile.Effects.Algorithms[algorithm.Raw].Parameters {
			if value, isKnown := s.getValue(processor.Slots[meaning.Index]); isKnown && meaning.Contains(value) {
				effect.Params = setCell(effect.Params, meaning.Index, value.Raw)
			}
		}
		// A processor whose slots are all unknown is between two algorithms.
		if effect.Params != nil {
			effects[processor.Number] = effect
		}
	}
	return effects
}
