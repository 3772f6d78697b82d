package timecode

import (
	"bytes"

	"longthrow/server/internal/midi"
)

const (
	subframesPerFrame = 100
	piecesPerTime     = 8
	piecesPerFrame    = 4
	fullFrameSize     = 10
)

var (
	locateToTimeHeader = []byte{0x06, 0x01}
	fullFrameSubIDs    = []byte{0x01, 0x01}
)

// Reading is a time as a message carried it.
type Reading struct {
	Label
	Type byte
	// ElapsedFrames is how far the position is past the start of the labelled frame.
	ElapsedFrames float64
}

// Resolve returns the reading's rate, as ResolveRate does, and its time. It returns false for a label that does not exist.
func (r Reading) Resolve(expected Rate) (rate Rate, seconds float64, ok bool) {
	rate = ResolveRate(r.Type, expected)
	return rate, rate.ConvertToSeconds(r.Label) + r.ElapsedFrames/rate.FramesPerSecond, rate.HasLabel(r.Label)
}

// QuarterFrameDecoder assembles MTC quarter frames. Its zero value is ready to use.
type QuarterFrameDecoder struct {
	// fields holds the frames, seconds, minutes and hours bytes, in sending order.
	fields    [4]byte
	nextPiece byte
}

// Add takes a quarter frame's data byte, and returns a reading after eight consecutive pieces.
func (d *QuarterFrameDecoder) Add(data byte) (Reading, bool) {
	piece, nibble := data>>4, data&0x0F
	if piece == 0 || piece != d.nextPiece {
		*d = QuarterFrameDecoder{}
	}
	if piece != d.nextPiece {
		return Reading{}, false
	}
	d.fields[piece/2] |= nibble << (piece % 2 * 4)
	if d.nextPiece++; d.nextPiece < piecesPerTime {
		return Reading{}, false
	}
	reading := decodeFields(d.fields[3], d.fields[2], d.fields[1], d.fields[0])
	// The pieces spell the time at which the first of them was sent.
	reading.ElapsedFrames = float64(piecesPerTime-1) / piecesPerFrame
	return reading, true
}

// DecodeFullFrame returns false when message is not an MTC full frame.
func DecodeFullFrame(message midi.Message) (Reading, bool) {
	if len(message) != fullFrameSize || message[1] != 0x7F || !bytes.HasPrefix(message[3:], fullFrameSubIDs) {
		return Reading{}, false
	}
	return decodeFields(message[5], message[6], message[7], message[8]), true
}

// DecodeLocate reads the bytes after an MMC locate command. It returns false unless they give a time.
func DecodeLocate(data []byte) (Reading, bool) {
	fields, isTime := bytes.CutPrefix(data, locateToTimeHeader)
	if !isTime || len(fields) != 5 {
		return Reading{}, false
	}
	reading := decodeFields(fields[0], fields[1], fields[2], fields[3])
	reading.ElapsedFrames = float64(fields[4]) / subframesPerFrame
	return reading, true
}

// EncodeLocate returns the bytes after an MMC locate command to seconds.
func EncodeLocate(seconds float64, rate Rate) []byte {
	label := rate.ConvertToLabel(seconds)
	elapsedFrames := seconds*rate.FramesPerSecond - float64(rate.countFrames(seconds))
	subframes := max(int(elapsedFrames*subframesPerFrame+frameTolerance), 0)
	return append(bytes.Clone(locateToTimeHeader),
		rate.Type<<5|byte(label.Hours), byte(label.Minutes), byte(label.Seconds), byte(label.Frames), byte(subframes))
}

// decodeFields drops the flag bits that MMC keeps above the minutes, seconds and frames.
func decodeFields(hours, minutes, seconds, frames byte) Reading {
	return Reading{
		Label: Label{int(hours & 0x1F), int(minutes & 0x3F), int(seconds & 0x3F), int(frames & 0x1F)},
		Type:  hours >> 5 & 0x03,
	}
}
