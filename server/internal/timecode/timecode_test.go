package timecode_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/timecode"
)

func formatHex(data []byte) string {
	return fmt.Sprintf("% X", data)
}

func TestTimesEncodeAsTheChartPrintsThem(t *testing.T) {
	oneMinute, lastFrame := timecode.Label{Minutes: 1}, timecode.Label{Hours: 23, Minutes: 59, Seconds: 59, Frames: 29}
	for _, example := range []struct {
		label      timecode.Label
		sampleRate int
		expected   string
	}{
		{oneMinute, 96000, "00 00 00 05 07 0E 04 00"},
		{oneMinute, 88200, "00 00 00 05 00 0B 0F 0E"},
		{oneMinute, 64000, "00 00 00 03 0A 09 08 00"},
		{oneMinute, 48000, "00 00 00 02 0B 0F 02 00"},
		{oneMinute, 44100, "00 00 00 02 08 05 0F 0F"},
		{oneMinute, 32000, "00 00 00 01 0D 04 0C 00"},
		{lastFrame, 96000, "01 0E 0E 06 02 07 03 08"},
		{lastFrame, 88200, "01 0C 06 03 07 04 00 08"},
		{lastFrame, 48000, "00 0F 07 03 01 03 09 0C"},
		{lastFrame, 44100, "00 0E 03 01 0B 0A 00 04"},
		{lastFrame, 32000, "00 0A 04 0C 0B 07 0B 0D"},
	} {
		blockCount := timecode.ConvertToBlocks(timecode.Rate30.ConvertToSeconds(example.label), example.sampleRate)
		assert.Equal(t, example.expected, formatHex(roland.EncodingNibble32.Encode(roland.Value{Raw: blockCount})))
		assert.Equal(t, example.label, timecode.Rate30.ConvertToLabel(timecode.ConvertBlocksToSeconds(blockCount, example.sampleRate)))
	}
}

func TestEveryFrameOfElevenMinutesKeepsItsLabel(t *testing.T) {
	for _, rate := range timecode.Rates {
		for frame := range 11 * 60 * rate.LabelsPerSecond {
			seconds := float64(frame) / rate.FramesPerSecond
			if label := rate.ConvertToLabel(seconds); !rate.HasLabel(label) || rate.ConvertToSeconds(label) != seconds {
				t.Fatalf("rate %s, frame %d: label %s is at %g s, expected %g", rate.Name, frame, label, rate.ConvertToSeconds(label), seconds)
			}
		}
	}
}

func TestDropFrameSkipsTwoLabelsExceptEveryTenthMinute(t *testing.T) {
	rate := timecode.Rate29Drop
	for frame, expected := range map[float64]string{1799: "00:00:59:29", 1800: "00:01:00:02", 17982: "00:10:00:00", 107892: "01:00:00:00"} {
		assert.Equal(t, expected, rate.ConvertToLabel(frame/rate.FramesPerSecond).String())
	}
}

func TestNonDropTimeCodeFallsBehindTheClock(t *testing.T) {
	assert.Equal(t, "00:59:56:12", timecode.Rate29NonDrop.ConvertToLabel(3600).String())
}

func TestLocateEncodesRateLabelAndSubframes(t *testing.T) {
	encode := func(seconds float64, rate timecode.Rate) string {
		return formatHex(midi.EncodeMMC(0x10, midi.MMCLocate, timecode.EncodeLocate(seconds, rate)...))
	}
	assert.Equal(t, "F0 7F 10 06 44 06 01 60 01 00 00 00 F7", encode(60, timecode.Rate30))
	assert.Equal(t, "F0 7F 10 06 44 06 01 21 00 01 0C 32 F7", encode(3601.5, timecode.Rate25))
}

func TestLocateToAFieldHasNoTime(t *testing.T) {
	_, isTime := timecode.DecodeLocate([]byte{0x02, 0x00, 0x08})
	assert.False(t, isTime)
}

func decodeQuarterFrames(pieces ...byte) (readings []timecode.Reading) {
	var decoder timecode.QuarterFrameDecoder
	for _, piece := range pieces {
		if reading, isComplete := decoder.Add(piece); isComplete {
			readings = append(readings, reading)
		}
	}
	return readings
}

func TestEightQuarterFramesGiveTheTimeOfTheLast(t *testing.T) {
	readings := decodeQuarterFrames(0x00, 0x11, 0x24, 0x33, 0x45, 0x52, 0x61, 0x72)

	require.Len(t, readings, 1)
	rate, seconds, ok := readings[0].Resolve(timecode.Rate{})
	assert.True(t, ok)
	assert.Equal(t, timecode.Rate25, rate)
	assert.InDelta(t, 3600+37*60+52+17.75/25, seconds, 1e-9)
}

func TestALostQuarterFrameDiscardsItsTime(t *testing.T) {
	assert.Empty(t, decodeQuarterFrames(0x00, 0x11, 0x24, 0x45, 0x52, 0x61, 0x72))
}

func TestFullFrameGivesItsLabel(t *testing.T) {
	reading, ok := timecode.DecodeFullFrame(midi.Message{0xF0, 0x7F, 0x7F, 0x01, 0x01, 0x41, 0x02, 0x03, 0x04, 0xF7})

	assert.True(t, ok)
	assert.Equal(t, timecode.Reading{Label: timecode.Label{Hours: 1, Minutes: 2, Seconds: 3, Frames: 4}, Type: 2}, reading)
}

func TestTypeThreeKeepsAnExpectedNonDropRate(t *testing.T) {
	assert.Equal(t, timecode.Rate29NonDrop, timecode.ResolveRate(3, timecode.Rate29NonDrop))
	assert.Equal(t, timecode.Rate30, timecode.ResolveRate(3, timecode.Rate25))
}
