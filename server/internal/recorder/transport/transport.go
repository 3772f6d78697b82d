// Package transport sends MMC commands, and infers the transport's state and
// position from MMC and time code, because the consoles cannot be asked for either.
package transport

import (
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/timecode"
)

const (
	// startTimeout is how long the console may take to seek before its time code starts.
	startTimeout = 2 * time.Second
	// silenceTimeout without a quarter frame means that the transport has stopped.
	silenceTimeout = 750 * time.Millisecond
	// haltDelay is how long quarter frames may still arrive after a command that ends them.
	haltDelay = 150 * time.Millisecond
	// positionInterval limits how often observers hear of a running position.
	positionInterval = 100 * time.Millisecond
)

// State is what the transport does.
type State string

// The states. Time code alone gives Playing, since it cannot tell play from record.
const (
	Stopped     State = "stopped"
	Playing     State = "playing"
	Recording   State = "recording"
	FastForward State = "ffwd"
	Rewind      State = "rewind"
)

// IsAtPlaySpeed reports whether the state is one in which the console sends time code.
func (s State) IsAtPlaySpeed() bool {
	return s == Playing || s == Recording
}

// Position is a time in the song.
type Position struct {
	// Seconds is the last known time while IsKnown is false.
	Seconds float64
	IsKnown bool
}

// Transport is the bridge's model of the console's transport. It runs on the event loop.
type Transport struct {
	hub    *hub.Hub
	link   *console.Link
	notify func()
	// onPanelStop runs after the console has reported its own STOP button.
	onPanelStop func()

	state     State
	position  Position
	takeStart Position
	// isTakeEnding means that a Stop or a record exit has been queued since the last record strobe.
	isTakeEnding bool

	frameRate        timecode.Rate
	manualSampleRate int

	decoder            timecode.QuarterFrameDecoder
	lastQuarterFrameAt time.Time
	lastNotifiedAt     time.Time
	haltedAt           time.Time
	silenceTimer       *eventloop.Timer
	// startDeadline is when the time code of the last start must have begun. It is zero once it has.
	startDeadline time.Time

	// isStopping lasts from the bridge's Stop until time code has stayed silent, or something starts the transport.
	isStopping bool
	stopTimer  *eventloop.Timer
}

// New returns a transport that follows the console, and calls notify after anything about it may have changed.
func New(h *hub.Hub, notify, onPanelStop func()) *Transport {
	t := &Transport{hub: h, link: h.Console, notify: notify, onPanelStop: onPanelStop, state: Stopped}
	t.silenceTimer = h.Loop.NewTimer(t.handleSilence)
	t.stopTimer = h.Loop.NewTimer(t.confirmStop)
	t.link.ObserveMessages(t.receiveMessage)
	t.link.ObserveEvents(t.handleEvent)
	t.link.ObserveChanges(t.handleChanges)
	return t
}

// State returns the inferred state.
func (t *Transport) State() State {
	return t.state
}

// WillRecord reports whether the transport records, and no queued command ends that.
func (t *Transport) WillRecord() bool {
	return t.state == Recording && !t.isTakeEnding
}

// Position returns where the transport is. It is unknown until time code or a locate gives it, and after winding.
func (t *Transport) Position() Position {
	return t.position
}

// GetTakeStart returns where the last recording of this song began.
func (t *Transport) GetTakeStart() Position {
	return t.takeStart
}

func (t *Transport) handleEvent(event console.Event) {
	isNewSong := event.Kind == console.EventSyncStarted && (event.Reason == console.ReasonConnect || event.Reason == console.ReasonSongChange)
	if isNewSong {
		t.cancelCommands()
		t.position, t.takeStart = Position{}, Position{}
		t.frameRate, t.manualSampleRate, t.lastQuarterFrameAt = timecode.Rate{}, 0, time.Time{}
	}
	if isNewSong || event.Kind == console.EventLost {
		t.position.IsKnown = false
		t.enterState(Stopped)
	}
}

func (t *Transport) handleChanges(changes []console.Change) {
	if slices.ContainsFunc(changes, func(change console.Change) bool { return change.Parameter.Path == "sync.frameRate" }) {
		t.frameRate = timecode.Rate{}
		t.notify()
	}
}

func (t *Transport) receiveMessage(message midi.Message) {
	if message.Status() == midi.StatusQuarterFrame {
		t.receiveQuarterFrame(message[1])
	} else if command, data, isMMC := midi.DecodeMMC(message); isMMC {
		t.followCommand(command, data)
		if command == midi.MMCStop {
			t.cancelCommands()
			t.onPanelStop()
		}
	} else if reading, isFullFrame := timecode.DecodeFullFrame(message); isFullFrame {
		t.followJump(t.readPosition(reading))
	}
}

// followCommand takes a command that the bridge sent, or that the console reported from its own buttons.
func (t *Transport) followCommand(command midi.MMCCommand, data []byte) {
	switch command {
	case midi.MMCStop:
		t.enterState(Stopped)
	case midi.MMCPlay, midi.MMCDeferredPlay:
		if t.state == Recording {
			t.enterState(Recording)
		} else {
			t.enterState(Playing)
		}
	case midi.MMCRecordStrobe:
		t.takeStart, t.isTakeEnding = t.position, false
		t.enterState(Recording)
	case midi.MMCRecordExit:
		if t.state == Recording {
			t.state = Playing
			t.notify()
		}
	case midi.MMCFastForward:
		t.enterState(FastForward)
	case midi.MMCRewind:
		t.enterState(Rewind)
	case midi.MMCLocate:
		if reading, isTime := timecode.DecodeLocate(data); isTime {
			t.followJump(t.readPosition(reading))
		} else {
			t.followJump(Position{Seconds: t.position.Seconds})
		}
	}
}

func (t *Transport) enterState(state State) {
	t.state, t.isStopping = state, false
	t.stopTimer.Stop()
	t.silenceTimer.Stop()
	if state.IsAtPlaySpeed() {
		t.startDeadline = time.Now().Add(startTimeout)
	}
	switch {
	case state.IsAtPlaySpeed() && t.isTimeCodeExpected():
		t.silenceTimer.Reset(startTimeout)
	case state == Stopped:
		t.haltedAt = time.Now()
	default:
		// The transport moves without reporting where to.
		t.haltedAt, t.position.IsKnown = time.Now(), false
	}
	t.notify()
}

func (t *Transport) followJump(position Position) {
	t.decoder = timecode.QuarterFrameDecoder{}
	t.position = position
	if t.state != Stopped && !t.silenceTimer.IsActive() {
		t.position.IsKnown = false
	}
	if t.state.IsAtPlaySpeed() && t.silenceTimer.IsActive() {
		t.startDeadline = time.Now().Add(startTimeout)
		t.silenceTimer.Reset(startTimeout)
	}
	t.notify()
}

func (t *Transport) readPosition(reading timecode.Reading) Position {
	if seconds, ok := t.convertToSongTime(reading); ok {
		return Position{Seconds: seconds, IsKnown: true}
	}
	return t.position
}
