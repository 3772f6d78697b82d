// Package timecode converts between seconds, SMPTE time code, MIDI Time Code,
// MMC locate targets and the consoles' blocks of 16 samples.
package timecode

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
)

// SecondsPerDay is the end of the consoles' timeline, where time code wraps.
const SecondsPerDay = 24 * 60 * 60

const (
	ntscFrameRate = 30000.0 / 1001
	// Drop-frame time code skips two labels at the start of each minute, except every tenth.
	droppedPerMinute    = 2
	framesPerMinute     = 60*30 - droppedPerMinute
	framesPerTenMinutes = 10*framesPerMinute + droppedPerMinute
	// frameTolerance, in frames, keeps a frame's start in that frame after it was rounded to a block.
	frameTolerance = 0.01
)

// Rate is a time code format. The zero Rate means that the format is unknown.
type Rate struct {
	// Name is the console's: "24", "25", "29D", "29N" or "30".
	Name string
	// Type is the two-bit code in MTC and MMC, which cannot tell 29N from 30.
	Type            byte
	LabelsPerSecond int
	FramesPerSecond float64
	IsDropFrame     bool
}

// The rates that the consoles offer.
var (
	Rate24        = Rate{Name: "24", Type: 0, LabelsPerSecond: 24, FramesPerSecond: 24}
	Rate25        = Rate{Name: "25", Type: 1, LabelsPerSecond: 25, FramesPerSecond: 25}
	Rate29Drop    = Rate{Name: "29D", Type: 2, LabelsPerSecond: 30, FramesPerSecond: ntscFrameRate, IsDropFrame: true}
	Rate29NonDrop = Rate{Name: "29N", Type: 3, LabelsPerSecond: 30, FramesPerSecond: ntscFrameRate}
	Rate30        = Rate{Name: "30", Type: 3, LabelsPerSecond: 30, FramesPerSecond: 30}

	Rates = []Rate{Rate24, Rate25, Rate29Drop, Rate29NonDrop, Rate30}
)

var labelPattern = regexp.MustCompile(`^(\d\d):(\d\d):(\d\d)[:;](\d\d)$`)

// FindRate returns the rate that has name, or the zero Rate.
func FindRate(name string) Rate {
	for _, rate := range Rates {
		if rate.Name == name {
			return rate
		}
	}
	return Rate{}
}

// ResolveRate returns expected if it has the type code, and otherwise the code's standard rate.
func ResolveRate(typeCode byte, expected Rate) Rate {
	if expected.IsKnown() && expected.Type == typeCode {
		return expected
	}
	return [...]Rate{Rate24, Rate25, Rate29Drop, Rate30}[typeCode]
}

// IsKnown is false for the zero Rate.
func (r Rate) IsKnown() bool {
	return r.Name != ""
}

// Label names one frame.
type Label struct {
	Hours, Minutes, Seconds, Frames int
}

// ParseLabel reads HH:MM:SS:FF. Rate.HasLabel checks the ranges.
func ParseLabel(text string) (Label, error) {
	match := labelPattern.FindStringSubmatch(text)
	if match == nil {
		return Label{}, fmt.Errorf("parse time code %.20q: expected HH:MM:SS:FF", text)
	}
	var fields [4]int
	for index := range fields {
		fields[index], _ = strconv.Atoi(match[index+1])
	}
	return Label{fields[0], fields[1], fields[2], fields[3]}, nil
}

// String returns HH:MM:SS:FF.
func (l Label) String() string {
	return fmt.Sprintf("%02d:%02d:%02d:%02d", l.Hours, l.Minutes, l.Seconds, l.Frames)
}

// HasLabel reports whether a frame has label at this rate.
func (r Rate) HasLabel(label Label) bool {
	isDropped := r.IsDropFrame && label.Seconds == 0 && label.Frames < droppedPerMinute && label.Minutes%10 != 0
	return label.Hours < 24 && label.Minutes < 60 && label.Seconds < 60 && label.Frames < r.LabelsPerSecond && !isDropped
}

// ConvertToSeconds returns the time at which the labelled frame starts.
func (r Rate) ConvertToSeconds(label Label) float64 {
	minuteCount := label.Hours*60 + label.Minutes
	frameCount := (minuteCount*60+label.Seconds)*r.LabelsPerSecond + label.Frames
	if r.IsDropFrame {
		frameCount -= droppedPerMinute * (minuteCount - minuteCount/10)
	}
	return float64(frameCount) / r.FramesPerSecond
}

// ConvertToLabel returns the label of the frame that holds seconds, wrapping after 24 hours.
func (r Rate) ConvertToLabel(seconds float64) Label {
	labelCount := r.countFrames(seconds)
	if r.IsDropFrame {
		minutesInTen := max(labelCount%framesPerTenMinutes-droppedPerMinute, 0) / framesPerMinute
		labelCount += droppedPerMinute * (9*(labelCount/framesPerTenMinutes) + minutesInTen)
	}
	secondCount := labelCount / r.LabelsPerSecond
	return Label{secondCount / 3600 % 24, secondCount / 60 % 60, secondCount % 60, labelCount % r.LabelsPerSecond}
}

// GetDayLength returns the seconds after which the labels wrap, which is not 24 hours at 29.97 frames a second.
func (r Rate) GetDayLength() float64 {
	return r.ConvertToSeconds(Label{Hours: 24})
}

func (r Rate) countFrames(seconds float64) int {
	return int(math.Floor(seconds*r.FramesPerSecond + frameTolerance))
}
