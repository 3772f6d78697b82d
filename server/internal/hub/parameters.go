package hub

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

// publishConsole keeps the console's parameters and the profile in State. Its
// observers run first, so a feature can publish its own view over a parameter's.
func (h *Hub) publishConsole() {
	var publishedProfile *roland.Profile
	var publishedCounts [4]int
	h.State.Publish("profile", nil)
	h.State.ShareWithMusicians(func(path string) bool { return path == "profile" })
	h.Console.ObserveChanges(func(changes []console.Change) {
		for _, change := range changes {
			if change.Source == console.SourcePanel && h.State.origin == "" {
				h.State.origin = "console"
			}
			h.PublishParameter(change.Parameter)
		}
	})
	h.Console.ObserveEvents(func(console.Event) {
		profile := h.Console.Profile()
		if profile == nil {
			return
		}
		if publishedProfile != nil && profile != publishedProfile {
			for _, parameter := range publishedProfile.Parameters {
				h.RemoveLevel(parameter.Path)
			}
		}
		var counts [4]int
		for index, section := range Sections {
			counts[index] = h.Console.CountChannels(section)
		}
		if profile != publishedProfile || counts != publishedCounts {
			publishedProfile, publishedCounts = profile, counts
			h.State.Publish("profile", h.describeProfile())
		}
		h.State.Publish("fxCount", h.Console.CountEffects())
	})
}

// PublishParameter publishes the parameter's current value, or removes it while unknown.
// An effect slot is shown as its algorithm defines it.
func (h *Hub) PublishParameter(parameter *roland.Parameter) {
	value, isKnown := h.Console.GetValue(parameter)
	scale := &parameter.Scale
	if parameter.Block != nil && parameter.Block.Role == roland.RoleEffectParameters {
		meaning := h.Console.GetEffectParameter(parameter)
		if isKnown = isKnown && meaning != nil && meaning.Contains(value); isKnown {
			scale = &meaning.Scale
		}
	}
	switch {
	case !isKnown:
		h.RemoveLevel(parameter.Path)
	case parameter.Kind == roland.KindLevel:
		h.PublishLevel(parameter.Path, value.Raw)
	default:
		h.State.Publish(parameter.Path, scale.ConvertToView(value))
	}
}

// PublishLevel publishes both views of a level: its step at path, and its value in dB.
func (h *Hub) PublishLevel(path string, level int) {
	h.State.Publish(path, roland.ConvertLevelToStep(level))
	h.State.Publish(roland.GetDbPath(path), roland.ConvertLevelToDb(level))
}

// RemoveLevel removes path and, if it has one, its view in dB.
func (h *Hub) RemoveLevel(path string) {
	h.State.Remove(path)
	h.State.Remove(roland.GetDbPath(path))
}
