package console

import (
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// Source says what caused a Change.
type Source int

// The sources.
const (
	// SourceWrite is a call of Write.
	SourceWrite Source = iota
	// SourcePanel is a move that the console reported.
	SourcePanel
	// SourceRead is a value learned from a read, or one that became unknown. It must never cause a write.
	SourceRead
	// SourceRevert is an unsent write that was cancelled or dropped. It must never cause a write.
	SourceRevert
)

// Change is one parameter's move from Previous to Value.
type Change struct {
	Parameter         *roland.Parameter
	Previous, Value   roland.Value
	WasKnown, IsKnown bool
	Source            Source
	// OwnerID and Tag are those of the Batch, for SourceWrite.
	OwnerID, Tag string
}

// EventKind says what happened to the link.
type EventKind int

// The event kinds.
const (
	// EventProfileChanged: another model answered. Every earlier Parameter is invalid and every value unknown.
	EventProfileChanged EventKind = iota
	// EventSyncStarted: the console is about to be read again. The values are still the earlier ones.
	EventSyncStarted
	// EventSynced: everything but the locators has been read, and the state is StateConnected.
	EventSynced
	// EventLost: the console no longer answers. Pending writes and queued commands have been dropped.
	EventLost
	// EventProgressed: the sync progress, the channel counts or the effect count may have changed.
	EventProgressed
	// EventProblem: something went wrong that the owner should see.
	EventProblem
)

// SyncReason says why the console is read again.
type SyncReason string

// The sync reasons.
const (
	ReasonConnect      SyncReason = "connect"
	ReasonSongChange   SyncReason = "songChange"
	ReasonOwnerRequest SyncReason = "ownerRequest"
	ReasonSceneRecall  SyncReason = "sceneRecall"
	// ReasonPanelRecall: reads found unreported changes, as after a scene recall on the panel.
	ReasonPanelRecall SyncReason = "panelRecall"
)

// Event reports a change of the link.
type Event struct {
	Kind EventKind
	// Reason is set for EventSyncStarted and EventSynced.
	Reason SyncReason
	// Overwritten holds, for ReasonPanelRecall, the earlier values of the few
	// parameters that changed before the recall was recognised.
	Overwritten map[*roland.Parameter]roland.Value
	// Code and Message are set for EventProblem.
	Code, Message string
}

type observers struct {
	changes  []func([]Change)
	events   []func(Event)
	messages []func(midi.Message)
	dataSets []func(roland.Address, []byte) bool
}

// ObserveChanges registers observer for the changes of each write, reply or panel
// message. An observer may write, so a later one should read the current value with GetValue.
func (l *Link) ObserveChanges(observer func([]Change)) {
	l.observers.changes = append(l.observers.changes, observer)
}

// ObserveEvents registers observer for every Event.
func (l *Link) ObserveEvents(observer func(Event)) {
	l.observers.events = append(l.observers.events, observer)
}

// ObserveMessages registers observer for the connected console's MMC, time code and channel messages.
func (l *Link) ObserveMessages(observer func(midi.Message)) {
	l.observers.messages = append(l.observers.messages, observer)
}

// InterceptDataSets offers interceptor each DT1 that is not the reply to an RQ1,
// such as a marker reply. It returns true to consume the message.
func (l *Link) InterceptDataSets(interceptor func(address roland.Address, data []byte) bool) {
	l.observers.dataSets = append(l.observers.dataSets, interceptor)
}

func (o *observers) notifyChanges(changes []Change) {
	if len(changes) == 0 {
		return
	}
	for _, observer := range o.changes {
		observer(changes)
	}
}

func (o *observers) notifyEvent(event Event) {
	for _, observer := range o.events {
		observer(event)
	}
}

func (o *observers) notifyProblem(code, message string) {
	o.notifyEvent(Event{Kind: EventProblem, Code: code, Message: message})
}

func (o *observers) notifyMessage(message midi.Message) {
	for _, observer := range o.messages {
		observer(message)
	}
}

func (o *observers) offerDataSet(address roland.Address, data []byte) (isConsumed bool) {
	for _, interceptor := range o.dataSets {
		if interceptor(address, data) {
			return true
		}
	}
	return false
}

// appendChange stores the value, and appends a Change unless it equals the current one.
func (l *Link) appendChange(changes []Change, parameter *roland.Parameter, value roland.Value, isKnown bool, source Source) []Change {
	if !isKnown {
		value = roland.Value{}
	}
	current := &l.entries[parameter.Index]
	if current.isKnown == isKnown && current.value == value {
		return changes
	}
	change := Change{Parameter: parameter, Previous: current.value, WasKnown: current.isKnown, Value: value, IsKnown: isKnown, Source: source}
	current.value, current.isKnown = value, isKnown
	return append(changes, change)
}
