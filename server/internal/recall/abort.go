package recall

import (
	"maps"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

// abort drops the running recall's unsent writes, and takes back what it stored for them.
func (r *Runner) abort(state string) {
	link, active := r.hub.Console, r.last
	unfinished := active.ramp.Stop()
	link.CancelWrites(console.ClassBulk, mixOwnerID)

	values := map[string]any{}
	for path := range active.storedValues {
		// The mixer has already discarded a held value that the console now contradicts.
		current := r.hub.Values.GetJSON(path)
		if (current == nil || active.isValueUndoable(path, current)) && r.isValueUnsent(path) {
			values[path] = active.before[snapshot.KindMix].Values[path]
		}
	}
	r.hub.Values.Set(values)

	// A level that is partway through its ramp can be undone from there.
	for _, parameter := range unfinished {
		active.writtenValues[parameter], _ = link.GetValue(parameter)
	}
	r.finish(state)
}

// isValueUnsent reports whether the writes that go with the stored value at path were dropped.
func (r *Runner) isValueUnsent(path string) bool {
	if controlPath := mixer.GetControlPath(path); controlPath != path {
		return r.isWriteUnsent(r.hub.Console.FindParameter(controlPath))
	}
	members := r.listWrittenMembers(path)
	if !slices.ContainsFunc(members, r.isWriteUnsent) {
		return false
	}
	if !slices.ContainsFunc(members, func(member *roland.Parameter) bool { return !r.isWriteUnsent(member) }) {
		return true
	}
	// A group that was partly sent keeps the value from which its next move raises no member
	// beyond either mix: the higher level of a DCA, and a switch that is on.
	previous := r.last.before[snapshot.KindMix].Values[path]
	if category, _, _ := mixer.ClassifyValue(path); category == roland.CategoryFader {
		return decodeLevel(previous) > decodeLevel(r.last.storedValues[path])
	}
	return string(previous) == "true"
}

func (r *Runner) isWriteUnsent(parameter *roland.Parameter) bool {
	_, wasPlanned := r.last.writtenValues[parameter]
	return wasPlanned && r.last.hasEarlierValue(r.hub.Console, parameter)
}

// listWrittenMembers returns the faders or mutes, among the recall's writes, that the group's value at path drives.
func (r *Runner) listWrittenMembers(path string) []*roland.Parameter {
	category, groupID, _ := mixer.ClassifyValue(path)
	pattern, numbers := hub.ParsePath(groupID)
	field := "muteGroupIds"
	if pattern == "dcas.*" {
		field = "dcaIds"
	}
	return slices.DeleteFunc(slices.Collect(maps.Keys(r.last.writtenValues)), func(parameter *roland.Parameter) bool {
		groupNumbers, _ := hub.GetValue[[]int](r.hub.Values, parameter.InstancePath+"."+field)
		// The mute of a bus is carried by its fader.
		isDriven := parameter.Category == category || parameter.Pattern == auxFaderPattern
		return !isDriven || !slices.Contains(groupNumbers, numbers[0])
	})
}
