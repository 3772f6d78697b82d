package markers

import (
	"slices"
	"time"

	"longthrow/server/internal/console"
)

const minCheckInterval = 2 * time.Second

// Check asks for the marker count and the first time, and reads the list again if
// either differs, since the console does not report what is changed on its panel.
func (l *List) Check() {
	if l.active != nil || l.Status() != Complete || time.Since(l.lastCheckAt) < minCheckInterval {
		return
	}
	l.lastCheckAt = time.Now()
	l.enqueue(func(finish func(error)) {
		l.port.run(exchange{class: console.ClassBulk, command: commandRead, done: func(answer replies) {
			hasOtherCount := len(answer.numbers) > 0 && !answer.hasCount(len(l.markers))
			hasOtherTime := len(answer.numbers) == 2 && len(l.markers) > 0 && answer.numbers[1] != l.markers[0].Time
			l.isTimeRead = l.isTimeRead && !hasOtherCount && !hasOtherTime
			finish(nil)
		}})
	}, func(error) {})
}

// countTimesRead keeps the failures while names are unread. A failed name reads the times again, which would otherwise never end.
func (l *List) countTimesRead(err error) {
	if err != nil || l.findUnreadName() < 0 {
		l.countRead(err)
	}
}

func (l *List) countRead(err error) {
	if err == nil {
		l.failedCount = 0
	} else {
		l.failedCount++
	}
	if l.Status() != ReadingNames || time.Since(l.lastNotifiedAt) >= time.Duration(len(l.markers))*notifyIntervalPerMarker {
		l.lastNotifiedAt = time.Now()
		l.notify()
	}
}

// readTimes replaces the list with the console's, and keeps the names of the markers that remain.
func (l *List) readTimes(finish func(error)) {
	l.isTimeRead = false
	l.port.run(exchange{class: console.ClassBulk, command: commandRead, argument: readAllArgument, done: func(answer replies) {
		if !answer.hasCount(len(answer.numbers) - 1) {
			finish(newUnconfirmedError("read all markers"))
			return
		}
		markers := make([]Marker, 0, answer.numbers[0])
		for _, blockTime := range slices.Sorted(slices.Values(answer.numbers[1:])) {
			marker := Marker{Time: blockTime}
			if index, isFound := l.findIndex(blockTime); isFound {
				marker = l.markers[index]
			}
			markers = append(markers, marker)
		}
		l.markers, l.isTimeRead = markers, true
		l.notify()
		finish(nil)
	}})
}

// findUnreadName returns the index of the first marker whose name is still to be read, or -1.
func (l *List) findUnreadName() int {
	if profile := l.link.Profile(); profile == nil || !profile.HasFeature("markerNames") {
		return -1
	}
	index := slices.IndexFunc(l.markers, func(marker Marker) bool { return !marker.isNameRead })
	if l.firstNumber != nil && index+*l.firstNumber >= readAllArgument {
		return -1
	}
	return index
}

func (l *List) readNextName(finish func(error)) {
	index := l.findUnreadName()
	if l.firstNumber == nil {
		l.confirmNumber(console.ClassBulk, index, finish)
	} else {
		l.readName(console.ClassBulk, index, finish)
	}
}

func (l *List) readName(class console.Class, index int, finish func(error)) {
	l.port.run(exchange{class: class, command: commandReadName, argument: index + *l.firstNumber, done: func(answer replies) {
		if len(answer.numbers) > 0 && !answer.hasCount(len(l.markers)) {
			// The panel has changed the list, and with it the numbers.
			l.isTimeRead = false
		}
		if !l.isTimeRead || len(answer.names) == 0 {
			finish(newUnconfirmedError("read marker name"))
			return
		}
		l.markers[index].Name, l.markers[index].isNameRead = answer.names[0], true
		finish(nil)
	}})
}

// confirmNumber succeeds once the console has given the marker's time for the number index + firstNumber.
func (l *List) confirmNumber(class console.Class, index int, finish func(error)) {
	candidates := []int{0, 1}
	if l.firstNumber != nil {
		candidates = []int{*l.firstNumber}
	}
	l.tryFirstNumbers(class, index, candidates, finish)
}

func (l *List) tryFirstNumbers(class console.Class, index int, candidates []int, finish func(error)) {
	if len(candidates) == 0 || index+candidates[0] >= readAllArgument {
		finish(newUnconfirmedError("find marker number"))
		return
	}
	l.port.run(exchange{class: class, command: commandRead, argument: index + candidates[0], done: func(answer replies) {
		if slices.Equal(answer.numbers, []int{len(l.markers), l.markers[index].Time}) {
			l.firstNumber = &candidates[0]
			finish(nil)
			return
		}
		if len(candidates) == 1 && len(answer.numbers) > 0 {
			l.isTimeRead = false
		}
		l.tryFirstNumbers(class, index, candidates[1:], finish)
	}})
}
