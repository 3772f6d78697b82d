package recall

import (
	"slices"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/snapshot"
)

// SafeChannelsPath is the stored value that lists the channels which no recall changes.
const SafeChannelsPath = "safeChannelIds"

// Kind says what is being recalled.
type Kind string

// The kinds.
const (
	KindScene   Kind = "scene"
	KindProject Kind = "project"
	KindUndo    Kind = "undo"
)

// Target is the state to bring the console to.
type Target struct {
	Kind      Kind
	Name      string
	Snapshots map[snapshot.Kind]snapshot.Snapshot
	// OnFinish, unless nil, runs once: with true when every write has been sent, and otherwise with false.
	OnFinish func(isComplete bool)
	// OnUndo, unless nil, runs when the engineer undoes the recall.
	OnUndo func()
}

// Options is the part of a request that narrows or widens a recall.
type Options struct {
	// Scopes defaults to snapshot.MixScopes.
	Scopes               []snapshot.Scope `json:"scopes"`
	IncludesClaimedBuses bool             `json:"includesClaimedBuses"`
	// IncludesUnverifiedMutes also sends the mutes that would disarm a track, where the track's status is unknown.
	IncludesUnverifiedMutes bool `json:"includesUnverifiedMutes"`
}

// AllScopes covers every kind of snapshot.
var AllScopes = slices.Concat(snapshot.MixScopes, []snapshot.Scope{snapshot.ScopeRouting, snapshot.ScopeVTracks})

// Includes reports whether the recall covers scope.
func (o Options) Includes(scope snapshot.Scope) bool {
	if o.Scopes == nil {
		return slices.Contains(snapshot.MixScopes, scope)
	}
	return slices.Contains(o.Scopes, scope)
}

func (o Options) validate() error {
	for _, scope := range o.Scopes {
		if !slices.Contains(AllScopes, scope) {
			return hub.NewError(hub.CodeInvalidRequest, "scope %.40q is unknown, expected one of %v", scope, AllScopes)
		}
	}
	return nil
}
