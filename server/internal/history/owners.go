package history

import (
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

// ownership is an uninterrupted sequence of edits of one control by one session.
type ownership struct {
	sessionID string
}

// owners knows who changed each control last. A recorded change may be reverted only
// during the ownership in which it was made.
type owners struct {
	ownerships map[string]*ownership
	// unclaimedCounts holds, by path, the changes of the current task that no edit has claimed.
	unclaimedCounts map[string]int
}

func newOwners() *owners {
	return &owners{ownerships: map[string]*ownership{}, unclaimedCounts: map[string]int{}}
}

func (o *owners) getOwnership(path string) *ownership {
	return o.ownerships[getOwnedPath(path)]
}

// countChange notes a change, whose edit, if it has one, is reported later in the same task.
func (o *owners) countChange(path string) {
	o.unclaimedCounts[path]++
}

// claimEdit gives the session every control that the edit set, even to the value that it had. Session "" means no owner.
func (o *owners) claimEdit(sessionID string, edit hub.AppliedEdit) {
	for _, write := range edit.Writes {
		o.assignControl(write.Parameter.Path, sessionID)
	}
	for path := range edit.Values {
		o.assignControl(path, sessionID)
	}
	for _, change := range edit.Changes {
		o.unclaimedCounts[change.Parameter.Path]--
	}
	for path := range edit.PreviousValues {
		o.unclaimedCounts[path]--
	}
}

// releaseUnclaimed ends the ownerships of the controls that the panel, a read or the bridge itself changed.
func (o *owners) releaseUnclaimed() {
	for path, count := range o.unclaimedCounts {
		if count > 0 {
			o.assignControl(path, "")
		}
	}
	o.unclaimedCounts = map[string]int{}
}

func (o *owners) assignControl(path, sessionID string) {
	controlPath := getOwnedPath(path)
	if sessionID == "" {
		delete(o.ownerships, controlPath)
	} else if current := o.ownerships[controlPath]; current == nil || current.sessionID != sessionID {
		o.ownerships[controlPath] = &ownership{sessionID}
	}
}

// getOwnedPath returns the path whose ownership path shares. A held value shares that
// of its parameter, and auto gain that of the compressor gain whose range it limits.
func getOwnedPath(path string) string {
	return strings.Replace(mixer.GetControlPath(path), "dyn.comp.autoGain", "dyn.comp.gainDb", 1)
}
