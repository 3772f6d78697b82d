package transport

import (
	"math"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/timecode"
)

// All clients share one owner, so that their commands leave in the order of arrival.
const (
	ownerID   = "transport"
	locateTag = "locate"
	recordTag = "record"
	stopTag   = "stop"
)

// The MMC information fields.
const (
	currentTimeField  = 0x01
	firstLocatorField = 0x08
)

// Send queues a command that has no data. It is never resent.
func (t *Transport) Send(command midi.MMCCommand) error {
	return t.queueCommand(console.ClassTransport, "", func() { t.followCommand(command, nil) }, command)
}

// Record queues the record strobe, and calls onSent once it has left.
func (t *Transport) Record(onSent func()) error {
	return t.queueCommand(console.ClassTransport, recordTag, func() {
		t.followCommand(midi.MMCRecordStrobe, nil)
		onSent()
	}, midi.MMCRecordStrobe)
}

// CancelRecord deletes a queued record strobe.
func (t *Transport) CancelRecord() {
	t.cancelTagged(recordTag)
}

// ExitRecord queues the punch-out, after which playback continues.
func (t *Transport) ExitRecord() error {
	t.isTakeEnding = true
	return t.Send(midi.MMCRecordExit)
}

// Locate replaces any queued locate with one to seconds. While the frame rate is
// unknown it goes to the whole second before, which has the same label at every rate.
func (t *Transport) Locate(seconds float64) error {
	if !t.GetFrameRate().IsKnown() {
		seconds = math.Floor(seconds)
	}
	target := timecode.EncodeLocate(seconds+t.getSyncOffset(), t.GetLabelRate())
	return t.queueLocate(Position{Seconds: seconds, IsKnown: true}, target...)
}

// LocateToLocator is Locate for the console's locator number, from 1 to 8, which is at position.
func (t *Transport) LocateToLocator(number int, position Position) error {
	return t.queueLocate(position, 0x02, 0x00, getLocatorField(number))
}

// StoreLocator makes the console copy its current time to locator number, from 1 to 8.
func (t *Transport) StoreLocator(number int) error {
	return t.queueCommand(console.ClassTransport, "", nil, midi.MMCMove, 0x02, getLocatorField(number), currentTimeField)
}

// Stop deletes every queued transport command, and repeats until time code stops.
func (t *Transport) Stop() error {
	t.cancelCommands()
	t.isTakeEnding = true
	return t.queueStop()
}

// cancelCommands deletes every queued command except a Stop.
func (t *Transport) cancelCommands() {
	t.link.CancelCommands(func(queued console.Command) bool {
		return queued.OwnerID == ownerID && queued.Class == console.ClassTransport
	})
}

func (t *Transport) cancelTagged(tag string) {
	t.link.CancelCommands(func(queued console.Command) bool { return queued.OwnerID == ownerID && queued.Tag == tag })
}

func (t *Transport) queueStop() error {
	t.cancelTagged(stopTag)
	return t.queueCommand(console.ClassStop, stopTag, t.watchStop, midi.MMCStop)
}

func (t *Transport) repeatStop() {
	// A console that is lost resets the transport through its event.
	_ = t.queueStop()
}

// watchStop runs when a Stop has left. The state stays until time code confirms it, and the guards with it.
// A transport that moves without time code, as when it winds, gets a second Stop instead.
func (t *Transport) watchStop() {
	isUnconfirmable := t.state != Stopped && !t.silenceTimer.IsActive()
	if isUnconfirmable {
		t.enterState(Stopped)
	}
	if t.CheckRemoteControl() != nil {
		return
	}
	t.isStopping = true
	t.stopTimer.Reset(haltDelay)
	if isUnconfirmable {
		t.repeatStop()
	}
}

func (t *Transport) confirmStop() {
	if time.Since(t.lastQuarterFrameAt) < haltDelay/2 {
		t.repeatStop()
		return
	}
	// Time code may only be late, or about to start: the Stop is repeated if it comes before the silence timeout.
	t.state = Stopped
	t.silenceTimer.Reset(max(silenceTimeout, time.Until(t.startDeadline)))
	t.notify()
}

func (t *Transport) queueLocate(position Position, data ...byte) error {
	t.cancelTagged(locateTag)
	return t.queueCommand(console.ClassTransport, locateTag, func() { t.followJump(position) }, midi.MMCLocate, data...)
}

func (t *Transport) queueCommand(class console.Class, tag string, onSent func(), command midi.MMCCommand, data ...byte) error {
	message := midi.EncodeMMC(t.link.Codec().DeviceID, command, data...)
	return t.link.Send(console.Command{Class: class, OwnerID: ownerID, Tag: tag, Message: message, OnSent: onSent})
}

// CountQueued returns the number of commands, other than Stop, that have not left yet.
func (t *Transport) CountQueued() int {
	return t.link.CountPending(console.ClassTransport, ownerID)
}

func getLocatorField(number int) byte {
	return byte(firstLocatorField + number - 1)
}
