package transport

import (
	"time"

	"longthrow/server/internal/timecode"
)

func (t *Transport) receiveQuarterFrame(data byte) {
	t.lastQuarterFrameAt, t.startDeadline = time.Now(), time.Time{}
	if !t.state.IsAtPlaySpeed() {
		if time.Since(t.haltedAt) < haltDelay {
			return
		}
		t.state = Playing
		t.notify()
		if t.isStopping {
			t.repeatStop()
		}
	}
	t.silenceTimer.Reset(silenceTimeout)
	reading, isComplete := t.decoder.Add(data)
	if !isComplete {
		return
	}
	previous := t.position
	t.position = t.readPosition(reading)
	if t.state == Recording && t.hasPassedPunchOut(previous) {
		t.state = Playing
	}
	if time.Since(t.lastNotifiedAt) >= positionInterval {
		t.lastNotifiedAt = time.Now()
		t.notify()
	}
}

// hasPassedPunchOut detects the end of an Auto Punch take, which the console does not report. With Loop on, it may record again.
func (t *Transport) hasPassedPunchOut(previous Position) bool {
	punchOut, isKnown := t.link.GetRaw("transport.punchOut")
	if !isKnown || !t.link.IsOn("transport.punchOn") || t.link.IsOn("transport.loopOn") || t.GetSampleRate() == 0 {
		return false
	}
	seconds := timecode.ConvertBlocksToSeconds(punchOut, t.GetSampleRate())
	return previous.IsKnown && previous.Seconds < seconds && t.position.Seconds >= seconds
}

func (t *Transport) handleSilence() {
	t.enterState(Stopped)
}
