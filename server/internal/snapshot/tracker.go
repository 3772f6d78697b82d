package snapshot

import (
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// HoldDuration outlasts the link's poll of the song, which takes up to a second to find that another one was loaded.
const HoldDuration = 2 * time.Second

// Sync describes a finished sync of the console.
type Sync struct {
	Reason console.SyncReason
	// WasReconnected means that the console was lost, or reported another song, since the last Sync.
	WasReconnected bool
	// PreviousMix is the mix from before the sync. It is empty for the first sync of the process.
	PreviousMix Snapshot
}

// Tracker knows when the link's values form one consistent mix. During a sync they are part old and
// part new, and a change that a read finds may be the first sign of another song or scene.
type Tracker struct {
	hub      *hub.Hub
	isSynced bool
	pending  Sync
	// held holds the state from before a read found a change, for HoldDuration.
	held      map[Kind]Snapshot
	holdTimer *eventloop.Timer

	mixWaiters      []func(Snapshot)
	syncObservers   []func(Sync)
	changeObservers []func()
	// beforeSyncObservers run while Capture still returns the earlier state.
	beforeSyncObservers []func()
}

// NewTracker returns a tracker that follows the console link.
func NewTracker(h *hub.Hub) *Tracker {
	t := &Tracker{hub: h}
	t.holdTimer = h.Loop.NewTimer(func() {
		t.ReleaseHold()
		notifyAll(t.changeObservers)
	})
	h.Console.ObserveChanges(t.followChanges)
	h.Console.ObserveEvents(t.followEvent)
	return t
}

// IsSynced reports whether the console is connected and has been read.
func (t *Tracker) IsSynced() bool {
	return t.isSynced
}

// Capture returns the last state that is known to belong to the synced song. It needs IsSynced.
func (t *Tracker) Capture(kind Kind) Snapshot {
	if t.held != nil {
		return t.held[kind]
	}
	return Capture(t.hub, kind)
}

// ReleaseHold makes Capture return the current values.
func (t *Tracker) ReleaseHold() {
	t.held = nil
	t.holdTimer.Stop()
}

// AwaitMix calls use with the console's mix: now, or once a running sync has ended.
// While the console is disconnected, that is the last mix that was read in full.
func (t *Tracker) AwaitMix(use func(Snapshot)) {
	if t.isSynced || t.hub.Console.State() == console.StateDisconnected {
		use(t.CaptureLastMix())
	} else {
		t.mixWaiters = append(t.mixWaiters, use)
	}
}

// CaptureLastMix returns the current mix, or the last one that was read in full while IsSynced is false.
func (t *Tracker) CaptureLastMix() Snapshot {
	if t.isSynced {
		return Capture(t.hub, KindMix)
	}
	return t.pending.PreviousMix
}

// ObserveChanges registers observer for whenever Capture may return something else.
func (t *Tracker) ObserveChanges(observer func()) {
	t.changeObservers = append(t.changeObservers, observer)
}

// ObserveSyncs registers before, for the last moment at which IsSynced holds, and after, for each finished sync.
func (t *Tracker) ObserveSyncs(before func(), after func(Sync)) {
	t.beforeSyncObservers = append(t.beforeSyncObservers, before)
	t.syncObservers = append(t.syncObservers, after)
}

func (t *Tracker) followChanges(changes []console.Change) {
	if !t.isSynced || !slices.ContainsFunc(changes, isCaptured) {
		return
	}
	if changes[0].Source == console.SourceRead && t.hub.Console.State() == console.StateConnected {
		t.holdStateBefore(changes)
	}
	notifyAll(t.changeObservers)
}

func isCaptured(change console.Change) bool {
	return change.Parameter.Category == roland.CategoryEffect || slices.ContainsFunc(Kinds, func(kind Kind) bool { return kind.Holds(change.Parameter) })
}

func (t *Tracker) holdStateBefore(changes []console.Change) {
	if t.held != nil {
		return
	}
	t.held = map[Kind]Snapshot{}
	for _, kind := range Kinds {
		t.held[kind] = CaptureBefore(t.hub, kind, changes)
	}
	t.holdTimer.Reset(HoldDuration)
}

func (t *Tracker) followEvent(event console.Event) {
	switch event.Kind {
	case console.EventSyncStarted:
		t.leaveSynced(event.Overwritten)
		t.pending.WasReconnected = t.pending.WasReconnected || event.Reason == console.ReasonConnect || event.Reason == console.ReasonSongChange
	case console.EventLost:
		t.leaveSynced(nil)
		t.resumeWaiters()
	case console.EventSynced:
		finished := t.pending
		finished.Reason = event.Reason
		t.isSynced, t.pending = true, Sync{}
		for _, observer := range t.syncObservers {
			observer(finished)
		}
		t.resumeWaiters()
	}
}

// leaveSynced records the mix as it was before the reads that overwrote some of its values.
func (t *Tracker) leaveSynced(overwritten map[*roland.Parameter]roland.Value) {
	if !t.isSynced {
		return
	}
	t.holdStateBefore(nil)
	for kind, held := range t.held {
		var earlier Snapshot
		for parameter, value := range overwritten {
			if kind.Holds(parameter) {
				earlier.SetRaw(parameter, value.Raw)
			}
		}
		earlier.ModelID, earlier.Values = held.ModelID, held.Values
		t.held[kind] = earlier.FillFrom(held)
	}
	notifyAll(t.beforeSyncObservers)
	t.pending.PreviousMix = t.held[KindMix]
	t.isSynced = false
	t.ReleaseHold()
}

func (t *Tracker) resumeWaiters() {
	waiters := t.mixWaiters
	t.mixWaiters = nil
	for _, waiter := range waiters {
		t.AwaitMix(waiter)
	}
}

func notifyAll(observers []func()) {
	for _, observer := range observers {
		observer()
	}
}
