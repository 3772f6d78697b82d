package markers

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// CodeTooNear is the error code for an add that the console ignored because of another marker.
const CodeTooNear = "marker_too_near"

// Add adds a marker at blockTime. The console must be able to store name, which may be empty.
func (l *List) Add(blockTime int, name string, done func(error)) {
	l.enqueue(func(finish func(error)) {
		l.writeMarker(blockTime, func(err error) {
			if err != nil || name == "" {
				finish(err)
				return
			}
			l.writeName(blockTime, name, finish)
		})
	}, l.notifyBefore(done))
}

// Rename names the marker at blockTime. The console must be able to store name.
func (l *List) Rename(blockTime int, name string, done func(error)) {
	l.enqueue(func(finish func(error)) { l.writeName(blockTime, name, finish) }, l.notifyBefore(done))
}

// Delete deletes the marker at blockTime, and no other.
func (l *List) Delete(blockTime int, done func(error)) {
	l.enqueue(func(finish func(error)) { l.clearMarker(blockTime, finish) }, l.notifyBefore(done))
}

func (l *List) notifyBefore(done func(error)) func(error) {
	return func(err error) {
		l.notify()
		done(err)
	}
}

func (l *List) writeMarker(blockTime int, finish func(error)) {
	tooNear := hub.NewError(CodeTooNear, "add marker at block %d: another marker is too near", blockTime)
	index, isFound := l.findIndex(blockTime)
	switch {
	case isFound:
		finish(tooNear)
		return
	case len(l.markers) >= MaxCount:
		finish(hub.NewLimitError("markers", MaxCount))
		return
	}
	previousCount := len(l.markers)
	l.port.run(exchange{class: console.ClassEngineer, command: commandWrite, argument: blockTime, done: func(answer replies) {
		switch {
		case answer.hasCount(previousCount + 1):
			l.markers = slices.Insert(l.markers, index, Marker{Time: blockTime})
			finish(nil)
		case answer.hasCount(previousCount):
			finish(tooNear)
		default:
			l.verifyPresence(blockTime, true, finish)
		}
	}})
}

func (l *List) clearMarker(blockTime int, finish func(error)) {
	index, isFound := l.findIndex(blockTime)
	if !isFound || l.isAllOnes(blockTime) {
		finish(newNotFoundError(blockTime))
		return
	}
	l.port.run(exchange{class: console.ClassEngineer, command: commandClear, argument: blockTime, done: func(answer replies) {
		if !answer.hasCount(len(l.markers) - 1) {
			l.verifyPresence(blockTime, false, finish)
			return
		}
		l.markers = slices.Delete(l.markers, index, index+1)
		finish(nil)
	}})
}

// isAllOnes recognises the argument with which a clear deletes every marker.
func (l *List) isAllOnes(blockTime int) bool {
	encoding := l.link.Profile().Markers.ArgumentEncoding
	return slices.Equal(encoding.Encode(roland.Value{Raw: blockTime}), encoding.Encode(roland.Value{Raw: -1}))
}

// verifyPresence settles a command whose count was missing or unexpected, by reading the list.
func (l *List) verifyPresence(blockTime int, isExpected bool, finish func(error)) {
	l.readTimes(func(err error) {
		if _, isFound := l.findIndex(blockTime); err == nil && isFound != isExpected {
			err = newUnconfirmedError("change marker")
		}
		finish(err)
	})
}

// writeName first confirms the marker's number, which changes whenever the panel adds an earlier marker.
func (l *List) writeName(blockTime int, name string, finish func(error)) {
	index, isFound := l.findIndex(blockTime)
	if !isFound {
		finish(newNotFoundError(blockTime))
		return
	}
	l.confirmNumber(console.ClassEngineer, index, func(err error) {
		if err != nil {
			finish(err)
			return
		}
		l.markers[index].isNameRead = false
		l.port.run(exchange{class: console.ClassEngineer, command: commandWriteName, argument: index + *l.firstNumber, name: name, done: func(replies) {
			l.verifyName(index, name, finish)
		}})
	})
}

func (l *List) verifyName(index int, expected string, finish func(error)) {
	l.readName(console.ClassEngineer, index, func(err error) {
		if err == nil && l.markers[index].Name != expected {
			err = newUnconfirmedError("rename marker")
		}
		finish(err)
	})
}

func newNotFoundError(blockTime int) error {
	return hub.NewError(hub.CodeNotFound, "no marker is at block %d", blockTime)
}
