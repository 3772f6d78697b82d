// Package console keeps the bridge and the console in agreement over a MIDI link
// that carries one message per 25 ms: it detects the model, schedules writes,
// reads them back and follows the panel. docs/architecture.md states the rules.
//
// Except for Attach and the methods of Attachment, everything runs on the event loop.
package console

import (
	"errors"
	"time"

	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// The reasons for which a write is refused.
var (
	ErrDisconnected = errors.New("the console is disconnected")
	ErrNotRead      = errors.New("the parameter has not been read from the console")
	ErrUnsupported  = errors.New("the console does not accept this parameter")
	ErrOutOfRange   = errors.New("the value is out of range")
	ErrQueueFull    = errors.New("too many commands are waiting for the console")
)

// State says whether the console answers.
type State string

// The link states. Values that have been read are writable while syncing.
const (
	StateDisconnected State = "disconnected"
	StateSyncing      State = "syncing"
	StateConnected    State = "connected"
)

// Link is the bridge's side of the MIDI link, with its copy of the console's values.
type Link struct {
	loop      *eventloop.Loop
	observers observers
	traffic   traffic

	attachment *Attachment
	pacing     pacing
	scheduler  scheduler
	wakeTimer  *eventloop.Timer
	ackTimer   *eventloop.Timer
	// requestPump runs pump once the current task has queued all that it will.
	requestPump func()

	state    State
	search   search
	liveness liveness
	codec    roland.Codec
	profile  *roland.Profile

	entries []entry
	blocks  []blockState
	// sequence orders writes, panel moves and read requests.
	sequence     uint64
	pending      map[*roland.Parameter]*item
	unverified   map[*roland.Parameter]*unverifiedWrite
	recentWrites []recentWrite
	waiters      []*waiter
	reader       reader
	unreported   unreportedChanges

	effectBarriers      map[*roland.Processor]*effectBarrier
	modelOverride       *roland.Model
	effectCountOverride *int
}

// entry is the bridge's copy of one parameter. While a write is pending, value is the value to send.
type entry struct {
	value   roland.Value
	isKnown bool
	// isRead is false from the start of a full sync until the console has reported the parameter.
	isRead bool
	// sequence is that of the last sent write or panel move; an older request cannot change value.
	sequence uint64
	sentAt   time.Time
}

// NewLink returns a disconnected link.
func NewLink(loop *eventloop.Loop) *Link {
	link := &Link{
		loop:           loop,
		state:          StateDisconnected,
		pending:        map[*roland.Parameter]*item{},
		unverified:     map[*roland.Parameter]*unverifiedWrite{},
		effectBarriers: map[*roland.Processor]*effectBarrier{},
	}
	link.requestPump = loop.Coalesce(link.pump)
	link.wakeTimer = loop.NewTimer(link.pump)
	link.ackTimer = loop.NewTimer(link.closeStalledPort)
	return link
}

// State returns the link state.
func (l *Link) State() State {
	return l.state
}

// Profile returns the profile of the console that answered last, or nil before the first.
func (l *Link) Profile() *roland.Profile {
	return l.profile
}

// Codec returns the codec for the connected console, with its device ID.
func (l *Link) Codec() roland.Codec {
	return l.codec
}

// FindParameter returns the parameter at path, or nil when the console has none.
func (l *Link) FindParameter(path string) *roland.Parameter {
	return l.profile.FindParameter(path)
}

// GetValue returns the value including pending writes. It returns false for nil and for an unknown value.
func (l *Link) GetValue(parameter *roland.Parameter) (roland.Value, bool) {
	if !l.hasParameter(parameter) {
		return roland.Value{}, false
	}
	return l.entries[parameter.Index].value, l.entries[parameter.Index].isKnown
}

// GetRaw returns the raw value at path, or false when it is unknown or the console has none.
func (l *Link) GetRaw(path string) (int, bool) {
	value, isKnown := l.GetValue(l.FindParameter(path))
	return value.Raw, isKnown
}

// GetView returns what clients see at path, or nil when it is unknown or the console has none.
func (l *Link) GetView(path string) any {
	parameter := l.FindParameter(path)
	value, isKnown := l.GetValue(parameter)
	if !isKnown {
		return nil
	}
	return parameter.ConvertToView(value)
}

// IsOn reports whether the switch at path is known to be on.
func (l *Link) IsOn(path string) bool {
	return l.GetView(path) == true
}

// GetText returns the text or the choice name at path, or "" when it is unknown.
func (l *Link) GetText(path string) string {
	text, _ := l.GetView(path).(string)
	return text
}

func (l *Link) hasParameter(parameter *roland.Parameter) bool {
	return parameter != nil && parameter.Index < len(l.entries) && l.profile.Parameters[parameter.Index] == parameter
}

func (l *Link) nextSequence() uint64 {
	l.sequence++
	return l.sequence
}

func (l *Link) receiveMessage(message midi.Message) {
	l.recordTraffic(FromConsole, message)
	switch {
	case message.Status() == midi.StatusSysEx:
		l.receiveSysEx(message)
	case l.state != StateDisconnected:
		l.liveness.lastMessageAt = time.Now()
		if message.Status() == midi.StatusControlChange {
			l.receiveControlChange(message)
		}
		l.observers.notifyMessage(message)
	}
}

func (l *Link) receiveSysEx(message midi.Message) {
	defer l.requestPump()
	if identity, isIdentity := midi.DecodeIdentityReply(message); isIdentity {
		l.receiveIdentity(identity)
		return
	}
	if midi.IsIdentityRequest(message) {
		l.receiveOwnRequest()
		return
	}
	if l.state == StateDisconnected {
		l.receiveProbeReply(message)
		return
	}
	exclusive, err := l.codec.Decode(message)
	switch {
	case errors.Is(err, roland.ErrOtherDevice):
		l.receiveUniversal(message)
	case err != nil:
		l.countCorruptMessage(err.Error())
	case exclusive.IsRequest:
		l.receiveOwnRequest()
	case exclusive.DeviceID == l.codec.DeviceID:
		l.liveness.lastMessageAt = time.Now()
		l.receiveDataSet(exclusive.Address, exclusive.Data)
	}
}

func (l *Link) receiveUniversal(message midi.Message) {
	if command, _, isMMC := midi.DecodeMMC(message); isMMC && command == midi.MMCReset {
		// The console has just been switched on, and may be another one.
		l.loseConsole()
		return
	}
	l.observers.notifyMessage(message)
}
