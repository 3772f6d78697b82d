// Package recordertest gives the fake console of consoletest a transport and markers.
package recordertest

import (
	"slices"
	"sync"
	"time"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/timecode"
)

const maxMarkerCount = 1000

// Marker is a marker as the console holds it, with its time in blocks.
type Marker struct {
	Time int
	Name string
}

// Recorder obeys MMC, sends time code and answers marker commands.
type Recorder struct {
	// Rate, OffsetSeconds and FirstNumber, the number of the earliest marker, are set before use.
	Rate          timecode.Rate
	OffsetSeconds float64
	FirstNumber   int

	console *consoletest.Console

	mutex sync.Mutex
	// playback, unless nil, is the timer of the next quarter frame.
	playback *time.Timer
	seconds  float64
	markers  []Marker
}

// Attach makes console act as a recorder that holds markers, which are in time order.
func Attach(console *consoletest.Console, markers ...Marker) *Recorder {
	recorder := &Recorder{Rate: timecode.Rate30, console: console, markers: slices.Clone(markers)}
	recorder.SetBehavior(consoletest.Behavior{})
	return recorder
}

// SetBehavior is that of the console, but keeps OnMessage for the recorder.
func (r *Recorder) SetBehavior(behavior consoletest.Behavior) {
	behavior.OnMessage = r.receive
	r.console.SetBehavior(behavior)
}

// ListMarkers returns the console's markers.
func (r *Recorder) ListMarkers() []Marker {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.markers)
}

// AddMarker adds a marker as the panel does, without reporting it.
func (r *Recorder) AddMarker(added Marker) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.insertMarker(added)
}

// Execute acts on an MMC command without reporting it.
func (r *Recorder) Execute(command midi.MMCCommand, data ...byte) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	switch command {
	case midi.MMCDeferredPlay, midi.MMCRecordStrobe:
		if r.playback == nil {
			r.scheduleQuarterFrame(0, nil)
		}
	case midi.MMCStop, midi.MMCRewind, midi.MMCFastForward:
		r.playback = nil
	case midi.MMCLocate:
		if reading, isTime := timecode.DecodeLocate(data); isTime {
			_, seconds, _ := reading.Resolve(r.Rate)
			r.seconds = seconds - r.OffsetSeconds
		}
	}
}

// PressButton acts on an MMC command and reports it, as a button of the panel does.
func (r *Recorder) PressButton(command midi.MMCCommand, data ...byte) {
	r.Execute(command, data...)
	r.console.Transmit(midi.EncodeMMC(midi.BroadcastDeviceID, command, data...))
}

func (r *Recorder) receive(message consoletest.Message) {
	if command, data, isMMC := midi.DecodeMMC(message.Message); isMMC {
		r.Execute(command, data...)
	}
	if exclusive, err := r.console.Codec.Decode(message.Message); err == nil && !exclusive.IsRequest && exclusive.Address == r.console.Profile.Markers.CommandAddress {
		r.executeMarkerCommand(exclusive.Data[0])
	}
}

// scheduleQuarterFrame sends one piece of fields, which are the hours, minutes, seconds and frames bytes.
func (r *Recorder) scheduleQuarterFrame(piece int, fields []byte) {
	interval := 1 / r.Rate.FramesPerSecond / 4
	var timer *time.Timer
	timer = time.AfterFunc(time.Duration(interval*float64(time.Second)), func() {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		if r.playback != timer {
			return
		}
		if piece == 0 {
			fields = timecode.EncodeLocate(r.seconds+r.OffsetSeconds, r.Rate)[2:]
		}
		r.console.Transmit([]byte{midi.StatusQuarterFrame, byte(piece<<4) | fields[3-piece/2]>>(piece%2*4)&0x0F})
		r.seconds += interval
		r.scheduleQuarterFrame((piece+1)%8, fields)
	})
	r.playback = timer
}

func (r *Recorder) executeMarkerCommand(command byte) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	layout := r.console.Profile.Markers
	encoding := layout.ArgumentEncoding
	stored := r.console.LoadBytes(layout.ArgumentAddress, encoding.Size())
	argument := encoding.Decode(stored).Raw
	isAll := slices.Equal(stored, encoding.Encode(roland.Value{Raw: -1}))
	var selected []Marker
	if index := argument - r.FirstNumber; argument >= maxMarkerCount {
		selected = r.markers
	} else if index >= 0 && index < len(r.markers) {
		selected = r.markers[index : index+1]
	}
	switch command {
	case 1:
		r.insertMarker(Marker{Time: argument})
	case 2:
		r.markers = slices.DeleteFunc(r.markers, func(marker Marker) bool { return isAll || marker.Time == argument })
	}
	r.reply(layout.ArgumentAddress, encoding, roland.Value{Raw: len(r.markers)})
	for index, marker := range selected {
		switch command {
		case 0:
			r.reply(layout.ArgumentAddress, encoding, roland.Value{Raw: marker.Time})
		case 3:
			r.reply(layout.NameAddress, roland.EncodingName, roland.Value{Text: marker.Name})
		case 4:
			selected[index].Name = roland.EncodingName.Decode(r.console.LoadBytes(layout.NameAddress, roland.NameSize)).Text
		}
	}
}

func (r *Recorder) insertMarker(added Marker) {
	index, isFound := slices.BinarySearchFunc(r.markers, added, func(a, b Marker) int { return a.Time - b.Time })
	if !isFound && len(r.markers) < maxMarkerCount {
		r.markers = slices.Insert(r.markers, index, added)
	}
}

func (r *Recorder) reply(address roland.Address, encoding roland.Encoding, value roland.Value) {
	r.console.Transmit(r.console.Codec.EncodeDataSet(address, encoding.Encode(value)))
}
