package mixer

import (
	"fmt"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
)

// SourcePath is the stored value that changes when the console is another model or has another song.
const SourcePath = "owner.mixSource"

const songCreatedAtPath = "song.createdAt"

// source identifies the mix that the held values belong to. A renamed song is the same source.
type source struct {
	ModelID string `json:"modelId"`
	// SongCreatedAt is "" until it has been read, and on a model that does not report it.
	SongCreatedAt string `json:"songCreatedAt"`
}

// sourceTracker discards held values when the console replaces its whole mix. A
// parameter may then have the value that the bridge wrote by coincidence, or be unknown.
type sourceTracker struct {
	hub *hub.Hub
	// isRecallUnread means that the link's values may still be those from before a scene recall on the panel.
	isRecallUnread bool
}

func registerSourceTracker(h *hub.Hub) {
	t := &sourceTracker{hub: h}
	h.Console.ObserveEvents(t.followEvent)
	h.Console.ObserveChanges(t.followChanges)
	h.AddGuard(t.guardIndirectEdit)
}

func (t *sourceTracker) followEvent(event console.Event) {
	switch {
	case event.Kind == console.EventProfileChanged:
		t.followModel(t.hub.Console.Profile().ID)
	case event.Kind == console.EventSyncStarted && event.Reason == console.ReasonSceneRecall:
		t.discardUnreadableValues()
	case event.Kind == console.EventSyncStarted && event.Reason == console.ReasonPanelRecall:
		t.isRecallUnread = true
	case event.Kind == console.EventSynced:
		t.isRecallUnread = false
	}
}

func (t *sourceTracker) followChanges(changes []console.Change) {
	for _, change := range changes {
		if change.IsKnown && change.Parameter.Path == songCreatedAtPath {
			t.followSong(t.hub.Console.GetText(songCreatedAtPath))
		}
	}
}

func (t *sourceTracker) followModel(modelID string) {
	if previous, _ := hub.GetValue[source](t.hub.Values, SourcePath); previous.ModelID != modelID {
		t.storeSource(source{ModelID: modelID}, previous.ModelID != "")
	}
}

func (t *sourceTracker) followSong(createdAt string) {
	if previous, _ := hub.GetValue[source](t.hub.Values, SourcePath); previous.SongCreatedAt != createdAt {
		t.storeSource(source{ModelID: t.hub.Console.Profile().ID, SongCreatedAt: createdAt}, previous.SongCreatedAt != "")
	}
}

// storeSource also returns the groups and the emulated controls to their defaults if isReplacement. It writes nothing to the console.
func (t *sourceTracker) storeSource(current source, isReplacement bool) {
	values := map[string]any{SourcePath: current}
	for _, path := range t.hub.Values.ListPaths("") {
		if kind, _, exists := findStoredKind(path); isReplacement && exists && kind.category != categoryLabel {
			values[path] = nil
		}
	}
	t.hub.Values.Set(values)
}

// discardUnreadableValues discards what is held for Control Change parameters, which no read can contradict.
func (t *sourceTracker) discardUnreadableValues() {
	d := newDraft(t.hub)
	for _, path := range t.hub.Values.ListPaths(heldPrefix) {
		if parameter := t.hub.Console.FindParameter(GetControlPath(path)); parameter != nil && parameter.Block == nil {
			d.storeValue(path, nil)
			d.turnOffIdleGroups(parseChannel(parameter.Path))
		}
	}
	t.hub.Values.Set(d.edit.Values)
}

// guardIndirectEdit keeps a DCA, a group or an undo from writing values that were computed from the previous scene.
func (t *sourceTracker) guardIndirectEdit(_ *hub.Request, edit hub.Edit) error {
	if t.isRecallUnread && edit.IsIndirect && len(edit.Writes) > 0 {
		return fmt.Errorf("the console has recalled a scene: %w", console.ErrNotRead)
	}
	return nil
}
