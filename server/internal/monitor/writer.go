package monitor

import (
	"maps"
	"slices"
	"strconv"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	// writeTag marks the writes that a Balance already accounts for.
	writeTag = "monitor"

	// A ramp takes at least (rampStepCount - 1) * rampInterval from its first increase to its last.
	rampInterval  = 100 * time.Millisecond
	rampStepCount = 12
	// maxRampAdvance bounds each increase when a round of writes takes several intervals.
	maxRampAdvance = 4

	// readBackTimeout allows for a read-back of every channel while other musicians drag.
	readBackTimeout = 30 * time.Second
)

// mixChange is what one action asks of a mix.
type mixChange struct {
	// targets holds raw sends.
	targets map[send]int
	pans    []console.Write
	// isRamped spreads the increases over a ramp. Decreases are never delayed.
	isRamped bool
}

// move is a send that has not reached its target.
type move struct {
	target    int
	isRamped  bool
	rampStart int
	// cancelReadBack is set while the send's switch waits for its level to be read back.
	cancelReadBack func()
}

// sendWriter takes the sends of one mix to their targets. It is one owner to the
// scheduler, so each mix gets the same share of the MIDI link.
type sendWriter struct {
	hub     *hub.Hub
	ownerID string
	moves   map[send]*move
	// onSettled runs when a ramp has ended or a move was given up.
	onSettled func()

	rampTimer           *eventloop.Timer
	rampStep            int
	waitedIntervalCount int
}

func newSendWriter(h *hub.Hub, bus int, onSettled func()) *sendWriter {
	writer := &sendWriter{hub: h, ownerID: "monitor." + strconv.Itoa(bus), moves: map[send]*move{}, onSettled: onSettled}
	writer.rampTimer = h.Loop.NewTimer(writer.advanceRamp)
	return writer
}

// getIntendedLevel returns the send's target, or else its audible level.
func (w *sendWriter) getIntendedLevel(feed send, read valueReader) (rawSend int, isKnown bool) {
	if pendingMove := w.moves[feed]; pendingMove != nil {
		return pendingMove.target, true
	}
	return feed.getAudibleLevel(read)
}

func (w *sendWriter) isRamping() bool {
	return w.rampTimer.IsActive()
}

// apply starts change. A send that is still ramping stays in its ramp, toward the new target.
func (w *sendWriter) apply(change mixChange) error {
	for feed, target := range change.targets {
		if w.moves[feed] == nil {
			w.moves[feed] = &move{}
		}
		w.moves[feed].target = target
	}
	if change.isRamped {
		w.startRamp()
	}
	return w.writeMoves(change.pans...)
}

func (w *sendWriter) startRamp() {
	for feed, pendingMove := range w.moves {
		// An unknown send starts from silence, because no other level is sure to be no increase.
		pendingMove.rampStart, _ = feed.getAudibleLevel(w.hub.Console.GetValue)
		pendingMove.isRamped = pendingMove.target > pendingMove.rampStart
	}
	w.rampStep, w.waitedIntervalCount = 0, 0
	w.rampTimer.Reset(rampInterval)
}

// advanceRamp takes a step only after the previous one has been sent, because the scheduler would merge the two into a jump.
func (w *sendWriter) advanceRamp() {
	hasRampedMove, isSwitchingOn := false, false
	for _, pendingMove := range w.moves {
		hasRampedMove = hasRampedMove || pendingMove.isRamped
		isSwitchingOn = isSwitchingOn || pendingMove.cancelReadBack != nil
	}
	if !hasRampedMove {
		w.onSettled()
		return
	}
	w.rampTimer.Reset(rampInterval)
	isSending := w.hub.Console.CountPending(console.ClassMusician, w.ownerID) > 0
	switch {
	case isSwitchingOn, isSending && w.rampStep == 0:
		// Nothing has become louder yet, so this time is not part of the ramp.
		w.waitedIntervalCount = 0
	case isSending:
		w.waitedIntervalCount++
	default:
		w.rampStep += min(1+w.waitedIntervalCount, maxRampAdvance)
		w.waitedIntervalCount = 0
		// A refusal has cancelled the ramp, and no request waits for it.
		_ = w.writeMoves()
	}
}

// getAllowedLevel returns how far the move may have come by now.
func (w *sendWriter) getAllowedLevel(pendingMove *move) int {
	if !pendingMove.isRamped || w.rampStep >= rampStepCount {
		return pendingMove.target
	}
	startStep, targetStep := roland.ConvertLevelToStep(pendingMove.rampStart), roland.ConvertLevelToStep(pendingMove.target)
	step := startStep + (targetStep-startStep)*w.rampStep/rampStepCount
	if step == startStep {
		return min(pendingMove.rampStart, pendingMove.target)
	}
	return min(roland.ConvertStepToLevel(step), pendingMove.target)
}

// writeMoves queues writes, and each move as far as it may go. A refusal gives up every move.
func (w *sendWriter) writeMoves(writes ...console.Write) error {
	var switchedOff []send
	for _, feed := range slices.SortedFunc(maps.Keys(w.moves), func(first, second send) int { return first.level.Index - second.level.Index }) {
		pendingMove := w.moves[feed]
		level := w.getAllowedLevel(pendingMove)
		switch {
		case !feed.isOff(w.hub.Console.GetValue):
			writes = append(writes, console.NewWrite(feed.level, level))
			if level == pendingMove.target {
				w.cancelMove(feed)
			}
		case pendingMove.target == roland.SilentLevel:
			w.cancelMove(feed)
		case pendingMove.cancelReadBack != nil:
			// The level may only fall, so that a drag cannot postpone the switch until it would be a jump.
			written, _ := w.hub.Console.GetValue(feed.level)
			writes = append(writes, console.NewWrite(feed.level, min(level, written.Raw)))
		case level > roland.SilentLevel:
			writes = append(writes, console.NewWrite(feed.level, level))
			switchedOff = append(switchedOff, feed)
		}
	}
	if err := w.write(writes); err != nil {
		w.cancelMoves()
		w.onSettled()
		return err
	}
	for _, feed := range switchedOff {
		w.switchOnAfterReadBack(feed)
	}
	return nil
}

func (w *sendWriter) switchOnAfterReadBack(feed send) {
	pendingMove := w.moves[feed]
	isLevel := func(parameter *roland.Parameter) bool { return parameter == feed.level }
	pendingMove.cancelReadBack = w.hub.Console.AwaitSettled(isLevel, readBackTimeout, func(isSettled bool) {
		pendingMove.cancelReadBack = nil
		if !isSettled || w.write([]console.Write{console.NewWrite(feed.onSwitch, 1)}) != nil || w.writeMoves() != nil {
			w.cancelMove(feed)
			w.onSettled()
		}
	})
}

func (w *sendWriter) write(writes []console.Write) error {
	return w.hub.Apply(nil, w.buildEdit(writes, writeTag))
}

func (w *sendWriter) buildEdit(writes []console.Write, tag string) hub.Edit {
	return hub.Edit{Writes: writes, Class: console.ClassMusician, OwnerID: w.ownerID, Tag: tag, SkipsHistory: true}
}

// cancelMove leaves the send where it is.
func (w *sendWriter) cancelMove(feed send) {
	if pendingMove := w.moves[feed]; pendingMove != nil && pendingMove.cancelReadBack != nil {
		pendingMove.cancelReadBack()
	}
	delete(w.moves, feed)
}

func (w *sendWriter) cancelMoves() {
	for feed := range w.moves {
		w.cancelMove(feed)
	}
	w.rampTimer.Stop()
}
