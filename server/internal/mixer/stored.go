package mixer

import (
	"encoding/json"
	"fmt"
	"slices"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// storedKind declares one pattern of stored values.
type storedKind struct {
	// category is the scene scope, or "" for what only a project holds.
	category roland.Category
	isValid  func(c channel, encoded json.RawMessage) bool
}

// maxBandGain is the largest magnitude of an EQ gain, in 0.1 dB.
const maxBandGain = 150

var storedKinds = declareStoredKinds()

func declareStoredKinds() map[string]storedKind {
	name := declareKind("", func(c channel, name string) bool {
		cleaned, err := hub.CleanName(name, getMaxNameLength(c.section))
		return err == nil && cleaned == name
	})
	colour := declareKind("", func(_ channel, colour string) bool { return colour == "" || colourPattern.MatchString(colour) })
	membership := declareKind("", func(_ channel, numbers []int) bool {
		return !slices.ContainsFunc(numbers, func(number int) bool { return !isGroupNumber(number) })
	})
	mute := declareKind(roland.CategoryMute, func(channel, bool) bool { return true })
	position := declareKind(roland.CategoryFader, func(c channel, held dcaPosition) bool { return isLevel(c, held.Level) })
	bandGain := declareKind(roland.CategoryEQ, func(_ channel, raw int) bool { return raw >= -maxBandGain && raw <= maxBandGain })

	kinds := map[string]storedKind{
		"master.name":                           name,
		"master.colour":                         colour,
		"dcas.*.name":                           name,
		"dcas.*.colour":                         colour,
		"dcas.*.fader":                          declareKind(roland.CategoryFader, isLevel),
		"dcas.*.mute":                           mute,
		"muteGroups.*.name":                     name,
		"muteGroups.*.on":                       mute,
		string(heldOwnMute) + "aux.*.fader":     mute,
		string(heldMutedLevel) + "aux.*.fader":  declareKind(roland.CategoryFader, isLevel),
		string(heldAuxSolo) + monitorSourcePath: declareKind(roland.CategorySolo, func(channel, auxSolo) bool { return true }),
	}
	for _, section := range hub.Sections {
		prefix := section + ".*."
		kinds[prefix+"name"] = name
		kinds[prefix+"colour"] = colour
		kinds[prefix+"linkedTo"] = declareKind("", isAdjacent)
		kinds[prefix+fieldDcaIDs] = membership
		kinds[prefix+fieldMuteGroupIDs] = membership
		kinds[string(heldOwnMute)+prefix+"mute"] = mute
		kinds[string(heldDcaPosition)+prefix+"fader"] = position
		kinds[string(heldDcaPosition)+prefix+"offsetFader"] = position
		kinds[string(heldBandGain)+prefix+"eq.bands.*.gainDb"] = bandGain
	}
	return kinds
}

func declareKind[T any](category roland.Category, isValid func(channel, T) bool) storedKind {
	return storedKind{category, func(c channel, encoded json.RawMessage) bool {
		var value T
		return json.Unmarshal(encoded, &value) == nil && isValid(c, value)
	}}
}

func isLevel(_ channel, level int) bool {
	return level >= roland.SilentLevel && level <= roland.MaxLevel
}

// findStoredKind returns false for a path that is not the mixer's, or whose channel no console has.
func findStoredKind(path string) (kind storedKind, c channel, exists bool) {
	pattern, numbers := hub.ParsePath(path)
	kind, exists = storedKinds[pattern]
	c = parseChannel(GetControlPath(path))
	return kind, c, exists && (len(numbers) == 0 || isPossibleChannel(c))
}

func isPossibleChannel(c channel) bool {
	if c.isGroup() {
		return isGroupNumber(c.number)
	}
	return c.number >= 1 && slices.ContainsFunc(roland.ListModels(), func(model *roland.Model) bool { return c.number <= model.Counts[c.section] })
}

// ClassifyValue reports whether the stored value at path belongs to a mix, with its
// channel or group ("dcas.1", "muteGroups.1") and its scene scope. category is empty
// for names, colours, links and memberships, which projects hold and scenes do not.
// A value at its default is not stored, so restoring a mix also deletes the values that it lacks.
func ClassifyValue(path string) (category roland.Category, channelID string, isMixValue bool) {
	kind, c, exists := findStoredKind(path)
	if !exists || kind.category == roland.CategorySolo {
		return "", "", false
	}
	return kind.category, c.id, true
}

// ValidateValue refuses a path that the mixer does not store, and a value that it could not have stored there.
func ValidateValue(path string, encoded json.RawMessage) error {
	kind, c, exists := findStoredKind(path)
	if !exists {
		return fmt.Errorf("path %.80q is not a stored value of the mixer", path)
	}
	if !kind.isValid(c, encoded) {
		return fmt.Errorf("value %.80s is not valid at %s", encoded, path)
	}
	return nil
}
