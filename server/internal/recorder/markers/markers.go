// Package markers keeps a copy of the song's markers, and adds, renames and deletes
// them one operation at a time, so that no lost message can touch another marker.
package markers

import (
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
)

// MaxCount is the number of markers that a song can hold.
const MaxCount = 1000

const (
	maxQueuedOperations = 32
	maxReadAttempts     = 3
	// While names are read, observers hear of them after notifyIntervalPerMarker for each
	// marker in the list, because clients then fetch the whole list.
	notifyIntervalPerMarker = 10 * time.Millisecond
)

// Marker is one of the console's markers.
type Marker struct {
	// Time, in blocks of 16 samples, identifies the marker.
	Time int    `json:"time"`
	Name string `json:"name"`

	isNameRead bool
}

// Status says how much of the list has been read.
type Status string

// The statuses. After Failed, the list holds what was read last.
const (
	ReadingTimes Status = "readingTimes"
	ReadingNames Status = "readingNames"
	Complete     Status = "complete"
	Failed       Status = "failed"
)

// operation is a sequence of exchanges, which run ends by calling finish.
type operation struct {
	run  func(finish func(error))
	done func(error)
}

// List is the bridge's copy of the markers, in time order. It runs on the event loop.
type List struct {
	link   *console.Link
	port   *port
	notify func()

	markers    []Marker
	isTimeRead bool
	// failedCount counts consecutive reads that failed. At maxReadAttempts, reading waits for Reload.
	failedCount int
	// firstNumber is the number of the earliest marker once known: the charts give both 0 and 1.
	firstNumber *int

	active         *operation
	queued         []operation
	lastCheckAt    time.Time
	lastNotifiedAt time.Time
}

// New returns a list that follows link's song, and calls notify after the markers or the status may have changed.
func New(loop *eventloop.Loop, link *console.Link, notify func()) *List {
	l := &List{link: link, port: newPort(loop, link), notify: notify}
	link.ObserveEvents(l.handleEvent)
	return l
}

// Markers returns the markers. The caller must not modify or keep the slice.
func (l *List) Markers() []Marker {
	return l.markers
}

// Status returns how much of the list has been read.
func (l *List) Status() Status {
	switch {
	case l.failedCount >= maxReadAttempts:
		return Failed
	case !l.isTimeRead:
		return ReadingTimes
	case l.findUnreadName() >= 0:
		return ReadingNames
	default:
		return Complete
	}
}

// Reload reads every time and name again.
func (l *List) Reload() {
	for index := range l.markers {
		l.markers[index].isNameRead = false
	}
	l.isTimeRead, l.failedCount = false, 0
	l.notify()
	l.runNext()
}

func (l *List) handleEvent(event console.Event) {
	switch {
	case event.Kind == console.EventLost:
		l.abortOperations(console.ErrDisconnected)
	case event.Kind == console.EventSyncStarted && (event.Reason == console.ReasonConnect || event.Reason == console.ReasonSongChange):
		l.abortOperations(console.ErrNotRead)
		l.markers, l.firstNumber, l.port.isEchoing = nil, nil, false
		l.Reload()
	case event.Kind == console.EventSyncStarted && event.Reason == console.ReasonOwnerRequest:
		l.Reload()
	case event.Kind == console.EventSynced:
		l.runNext()
	}
}

func (l *List) abortOperations(err error) {
	l.port.abort()
	aborted := l.queued
	if l.active != nil {
		// Its command may have reached the console.
		aborted, l.isTimeRead = append(aborted, *l.active), false
	}
	l.active, l.queued = nil, nil
	for _, unfinished := range aborted {
		unfinished.done(err)
	}
}

func (l *List) enqueue(run func(finish func(error)), done func(error)) {
	switch {
	case l.link.State() == console.StateDisconnected:
		done(console.ErrDisconnected)
	case l.link.State() == console.StateSyncing && !l.isTimeRead:
		done(console.ErrNotRead)
	case len(l.queued) >= maxQueuedOperations:
		done(hub.NewError("rate_limited", "%d marker operations are already queued", len(l.queued)))
	default:
		l.queued = append(l.queued, operation{run, done})
		l.runNext()
	}
}

// runNext starts, in order of priority, the read of the times, a queued operation, or the read of one name.
func (l *List) runNext() {
	canRead := l.link.State() == console.StateConnected && l.link.Profile().HasFeature("markers") && l.failedCount < maxReadAttempts
	switch {
	case l.active != nil:
	case canRead && !l.isTimeRead:
		l.start(operation{l.readTimes, l.countTimesRead})
	case len(l.queued) > 0:
		next := l.queued[0]
		l.queued = l.queued[1:]
		l.start(next)
	case canRead && l.findUnreadName() >= 0:
		l.start(operation{l.readNextName, l.countRead})
	}
}

func (l *List) start(started operation) {
	l.active = &started
	started.run(func(err error) {
		l.active = nil
		started.done(err)
		l.runNext()
	})
}

func (l *List) findIndex(blockTime int) (index int, isFound bool) {
	return slices.BinarySearchFunc(l.markers, blockTime, func(marker Marker, target int) int { return marker.Time - target })
}

func newUnconfirmedError(action string) error {
	return hub.NewError("marker_not_confirmed", "%s: the console's reply was missing or unexpected", action)
}
