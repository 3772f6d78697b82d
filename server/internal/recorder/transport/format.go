package transport

import (
	"cmp"
	"strconv"

	"longthrow/server/internal/timecode"
)

// GetSampleRate returns the song's sample rate in Hz, or 0 while it is unknown.
func (t *Transport) GetSampleRate() int {
	if reported, err := strconv.Atoi(t.link.GetText("song.sampleRate")); err == nil {
		return reported
	}
	if profile := t.link.Profile(); profile != nil && profile.SampleRate != 0 {
		return profile.SampleRate
	}
	return t.manualSampleRate
}

// GetFrameRate returns the song's time code format, or the zero Rate while it is unknown.
func (t *Transport) GetFrameRate() timecode.Rate {
	if t.frameRate.IsKnown() {
		return t.frameRate
	}
	return timecode.FindRate(t.link.GetText("sync.frameRate"))
}

// SetSampleRate supplies the rate that the console does not report. It holds until the console reconnects.
func (t *Transport) SetSampleRate(sampleRate int) {
	t.manualSampleRate = sampleRate
	t.notify()
}

// SetFrameRate supplies the rate that the console does not report. Time code of another type replaces it.
func (t *Transport) SetFrameRate(rate timecode.Rate) {
	t.frameRate = rate
	t.notify()
}

// GetLabelRate returns the frame rate, or 30 frames a second for labelling times while that is unknown.
func (t *Transport) GetLabelRate() timecode.Rate {
	if rate := t.GetFrameRate(); rate.IsKnown() {
		return rate
	}
	return timecode.Rate30
}

// getSyncOffset returns the seconds that the console adds to the song's time in MTC and MMC.
func (t *Transport) getSyncOffset() float64 {
	blockCount, isKnown := t.link.GetRaw("sync.offset")
	if !isKnown || t.GetSampleRate() == 0 {
		return 0
	}
	return timecode.ConvertBlocksToSeconds(blockCount, t.GetSampleRate())
}

// convertToSongTime adopts the reading's frame rate, and returns its time less the sync offset.
func (t *Transport) convertToSongTime(reading timecode.Reading) (seconds float64, ok bool) {
	rate, seconds, ok := reading.Resolve(t.GetFrameRate())
	if !ok {
		return 0, false
	}
	t.frameRate = rate
	seconds -= t.getSyncOffset()
	// Less than a second before the offset is rounding to a frame; more is time code that has wrapped.
	if seconds < -1 {
		seconds += rate.GetDayLength()
	}
	return max(seconds, 0), true
}

// isTimeCodeExpected reports whether a console that plays would send time code.
func (t *Transport) isTimeCodeExpected() bool {
	if t.link.GetText("settings.syncGenerator") != "" {
		return t.hub.CheckSetting("syncGenerator") == nil && t.hub.CheckSetting("syncMode") == nil
	}
	return !t.lastQuarterFrameAt.IsZero()
}

// CheckRemoteControl returns an error while a console setting is known to make it ignore MMC.
func (t *Transport) CheckRemoteControl() error {
	return cmp.Or(t.hub.CheckSetting("mmcMode"), t.hub.CheckSetting("mmcSource"))
}
