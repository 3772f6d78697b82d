package recall

import (
	"encoding/json"
	"maps"
	"slices"
	"strconv"
	"strings"

	"longthrow/server/internal/mixer"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

const auxFaderPattern = "aux.*.fader"

// addValues plans the stored values behind groups and emulated controls, and deletes those that stored lacks.
func (p *planner) addValues(model *roland.Model, stored map[string]json.RawMessage) {
	union := snapshot.CaptureValues(p.hub, snapshot.IsSoundValue)
	maps.Copy(union, stored)
	for _, path := range slices.Sorted(maps.Keys(union)) {
		category, channelID, _ := mixer.ClassifyValue(path)
		scope, controlPath := snapshot.GetScope(category), mixer.GetControlPath(path)
		control := p.profile.FindParameter(controlPath)
		switch {
		case !p.options.Includes(scope) || snapshot.IsSameValue(p.hub.Values.GetJSON(path), stored[path]):
		case controlPath == path:
			p.addGroupValue(path, channelID, scope, stored[path])
		case control == nil || path == mixer.GetMutedLevelPath(control) || !hasSameMeaning(model, p.profile.Model, control):
		case p.findSkipReason(control) == "":
			p.addValue(path, stored[path])
		}
	}
}

// addGroupValue plans a DCA's level or mute, or a mute group's switch.
func (p *planner) addGroupValue(path, groupID string, scope snapshot.Scope, value json.RawMessage) {
	previous := p.hub.Values.GetJSON(path)
	if p.guard.isSafe(groupID, nil) || !p.addValue(path, value) {
		return
	}
	if scope == snapshot.ScopeFaders {
		p.preview.addChange(scope, Change{Path: path, From: roland.ConvertLevelToDb(decodeLevel(previous)), To: roland.ConvertLevelToDb(decodeLevel(value))})
	} else {
		p.preview.addChange(scope, Change{Path: path, From: string(previous) == "true", To: string(value) == "true"})
	}
}

// addValue plans the stored value and returns true, unless it is the current one or an undo must leave it.
func (p *planner) addValue(path string, value json.RawMessage) bool {
	current := p.hub.Values.GetJSON(path)
	if snapshot.IsSameValue(current, value) {
		return false
	}
	control := p.profile.FindParameter(mixer.GetControlPath(path))
	if p.undone != nil && (!p.undone.isValueUndoable(path, current) || p.undone.wasMovedSince(p.link, control)) {
		return false
	}
	p.values[path] = value
	return true
}

// auxState is a bus as the engineer sees it. The console has one value for both fields: a muted bus is silent.
type auxState struct {
	level   int
	isMuted bool
}

func newAuxState(raw int, mutedLevel json.RawMessage) auxState {
	if mutedLevel != nil && raw == roland.SilentLevel {
		return auxState{level: decodeLevel(mutedLevel), isMuted: true}
	}
	return auxState{level: raw}
}

// addAuxFader takes the bus's level from the scope of faders and its mute from the scope of mutes.
// Only the engineer ends "Mute all headphones".
func (p *planner) addAuxFader(fader *roland.Parameter, storedRaw int, storedValues map[string]json.RawMessage) {
	heldPath := mixer.GetMutedLevelPath(fader)
	currentValue, isKnown := p.link.GetValue(fader)
	current := newAuxState(currentValue.Raw, p.hub.Values.GetJSON(heldPath))
	target := newAuxState(storedRaw, storedValues[heldPath])
	if !p.options.Includes(snapshot.ScopeMutes) || slices.Contains(p.monitors.ListMutedBuses(), fader.Number) {
		target.isMuted = current.isMuted
	}
	if !p.options.Includes(snapshot.ScopeFaders) {
		target.level = current.level
	}
	if isKnown && target == current || !isKnown && !p.options.Includes(snapshot.ScopeFaders) {
		return
	}
	if reason := p.findSkipReason(fader); reason != "" {
		p.preview.addSkip(reason, snapshot.ScopeFaders)
		return
	}
	raw, held := target.level, json.RawMessage(nil)
	if target.isMuted {
		raw, held = roland.SilentLevel, json.RawMessage(strconv.Itoa(target.level))
	}
	p.addWrite(fader, snapshot.ScopeFaders, raw)
	p.addValue(heldPath, held)
	if target.isMuted != current.isMuted {
		p.preview.addChange(snapshot.ScopeMutes, Change{Path: strings.TrimSuffix(fader.Path, "fader") + "mute", From: current.isMuted, To: target.isMuted})
	}
	if change := (Change{Path: fader.Path, To: roland.ConvertLevelToDb(target.level)}); !isKnown {
		p.preview.addChange(snapshot.ScopeFaders, change)
	} else if target.level != current.level {
		change.From = roland.ConvertLevelToDb(current.level)
		p.preview.addChange(snapshot.ScopeFaders, change)
	}
}

// decodeLevel returns 0 dB for an absent level.
func decodeLevel(encoded json.RawMessage) int {
	level, _ := strconv.Atoi(string(encoded))
	return level
}
