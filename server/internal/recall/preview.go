package recall

import (
	"slices"

	"longthrow/server/internal/snapshot"
)

// maxListedChanges bounds the detail of one scope. Counts are always complete.
const maxListedChanges = 200

// SkipReason says why a value that differs is left as it is.
type SkipReason string

// The skip reasons.
const (
	SkipOtherModel        SkipReason = "otherModel"
	SkipUnavailable       SkipReason = "unavailable"
	SkipEffectUnavailable SkipReason = "effectUnavailable"
	SkipSafeChannel       SkipReason = "safeChannel"
	SkipClaimedBus        SkipReason = "claimedBus"
	SkipArmedTrack        SkipReason = "armedTrack"
	SkipUnverifiedMute    SkipReason = "unverifiedMute"
)

// Preview says what a recall changes and what it skips.
type Preview struct {
	// Scopes has no entry for a scope in which nothing changes.
	Scopes  map[snapshot.Scope]*ScopePreview `json:"scopes"`
	Skipped map[SkipReason]*SkipPreview      `json:"skipped"`
	// OtherModelName names the model that the values come from, unless it is the connected one.
	OtherModelName string `json:"otherModelName,omitempty"`
	// MusicianNames lists those whose headphone mix differs from the recalled one.
	MusicianNames []string `json:"musicianNames"`
}

// ScopePreview lists the changes in one scope.
type ScopePreview struct {
	Count   int      `json:"count"`
	Changes []Change `json:"changes"`
}

// Change is one value before and after the recall, as clients see it; a level is in dB. From is nil when unknown.
type Change struct {
	Path string `json:"path"`
	// Label names an effect parameter, whose path does not.
	Label string `json:"label,omitempty"`
	From  any    `json:"from"`
	To    any    `json:"to"`
}

// SkipPreview counts the values that are skipped for one reason.
type SkipPreview struct {
	Count  int              `json:"count"`
	Scopes []snapshot.Scope `json:"scopes"`
}

func newPreview() Preview {
	return Preview{Scopes: map[snapshot.Scope]*ScopePreview{}, Skipped: map[SkipReason]*SkipPreview{}, MusicianNames: []string{}}
}

func (p *Preview) addChange(scope snapshot.Scope, change Change) {
	if p.Scopes[scope] == nil {
		p.Scopes[scope] = &ScopePreview{}
	}
	if p.Scopes[scope].Count++; p.Scopes[scope].Count <= maxListedChanges {
		p.Scopes[scope].Changes = append(p.Scopes[scope].Changes, change)
	}
}

func (p *Preview) addSkip(reason SkipReason, scope snapshot.Scope) {
	if p.Skipped[reason] == nil {
		p.Skipped[reason] = &SkipPreview{}
	}
	p.Skipped[reason].Count++
	p.Skipped[reason].Scopes = appendUnique(p.Skipped[reason].Scopes, scope)
}

func appendUnique[T comparable](elements []T, element T) []T {
	if slices.Contains(elements, element) {
		return elements
	}
	return append(elements, element)
}

// Result is the response to a recall that has started.
type Result struct {
	ChangeCount int                         `json:"changeCount"`
	Skipped     map[SkipReason]*SkipPreview `json:"skipped"`
}

// Summarize returns the preview without its lists of changes.
func (p *Preview) Summarize() Result {
	result := Result{Skipped: p.Skipped}
	for _, scope := range p.Scopes {
		result.ChangeCount += scope.Count
	}
	return result
}
