package history

import (
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
)

// tenure is an unbroken run of edits of one control by one session.
type tenure struct {
	sessionID string
}

// owners knows who changed each control last. A recorded change may be reverted only
// during the tenure in which it was made. A held value shares the tenure of its parameter.
type owners struct {
	tenures map[string]*tenure
	// unclaimedCounts holds, by path, the changes of the current task that no edit has claimed.
	unclaimedCounts map[string]int
}

func newOwners() *owners {
	return &owners{tenures: map[string]*tenure{}, unclaimedCounts: map[string]int{}}
}

func (o *owners) getTenure(path string) *tenure {
	return o.tenures[mixer.GetControlPath(path)]
}

// countChange notes a change, whose edit, if it has one, is reported later in the same task.
func (o *owners) countChange(path string) {
	o.unclaimedCounts[path]++
}

// claimEdit gives the session every control that the edit set, even to the value that it had. Session "" is nobody.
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

// releaseUnclaimed ends the tenures of the controls that the panel, a read or the bridge itself changed.
func (o *owners) releaseUnclaimed() {
	for path, count := range o.unclaimedCounts {
		if count > 0 {
			o.assignControl(path, "")
		}
	}
	o.unclaimedCounts = map[string]int{}
}

func (o *owners) assignControl(path, sessionID string) {
	controlPath := mixer.GetControlPath(path)
	if sessionID == "" {
		delete(o.tenures, controlPath)
	} else if current := o.tenures[controlPath]; current == nil || current.sessionID != sessionID {
		o.tenures[controlPath] = &tenure{sessionID}
	}
}
