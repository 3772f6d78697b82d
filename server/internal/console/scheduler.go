package console

import "time"

const (
	// minControlInterval limits one parameter to 30 writes a second.
	minControlInterval = time.Second / 30
	// readinessLookahead is how long a slot waits for a rate-limited write. Without
	// it a dragged fader would lose every second slot to a lower class.
	readinessLookahead = 5 * time.Millisecond
	// slotsBeforeSharedSlot slots go to the highest class, then one to a lower class or a read.
	slotsBeforeSharedSlot = 3
	maxTimeWithoutRead    = time.Second
)

// scheduler decides whose item gets the next slot.
type scheduler struct {
	queues           [classLimit]classQueue
	slotsSinceShared int
	lastSharedClass  Class
}

func (s *scheduler) hasItems() bool {
	for class := range s.queues {
		if len(s.queues[class].ownerIDs) > 0 {
			return true
		}
	}
	return false
}

// listItems returns the queued items that isMatch accepts.
func (s *scheduler) listItems(isMatch func(*item) bool) []*item {
	var matches []*item
	for class := range s.queues {
		for _, ownerID := range s.queues[class].ownerIDs {
			for _, queued := range s.queues[class].items[ownerID] {
				if isMatch(queued) {
					matches = append(matches, queued)
				}
			}
		}
	}
	return matches
}

func (l *Link) chooseSlot(now time.Time) (slot, bool) {
	heads := l.listClassHeads(now)
	if len(heads) == 0 {
		return l.chooseReadSlot(now)
	}
	isSharedSlot := l.scheduler.slotsSinceShared >= slotsBeforeSharedSlot && heads[0].class >= ClassTransport
	if isSharedSlot && now.Sub(l.reader.lastRequestAt) >= maxTimeWithoutRead {
		if read, isFound := l.chooseReadSlot(now); isFound {
			return slot{take: func() []byte {
				l.scheduler.slotsSinceShared = 0
				return read.take()
			}}, true
		}
	}
	if isSharedSlot && len(heads) > 1 {
		return l.buildItemSlot(l.scheduler.chooseSharedItem(heads[1:]), true), true
	}
	return l.buildItemSlot(heads[0], false), true
}

// listClassHeads returns the next item of each class that has one ready, highest class first.
func (l *Link) listClassHeads(now time.Time) []*item {
	horizon := now.Add(readinessLookahead)
	isReady := func(candidate *item) bool { return !l.getItemReadyTime(candidate).After(horizon) }
	var heads []*item
	for class := range l.scheduler.queues {
		if head := l.scheduler.queues[class].findNext(isReady); head != nil {
			heads = append(heads, head)
		}
	}
	return heads
}

// chooseSharedItem rotates among the lower classes.
func (s *scheduler) chooseSharedItem(lowerHeads []*item) *item {
	for _, head := range lowerHeads {
		if head.class > s.lastSharedClass {
			return head
		}
	}
	return lowerHeads[0]
}

func (l *Link) getItemReadyTime(queued *item) time.Time {
	if queued.parameter == nil || queued.class == ClassUrgent {
		return time.Time{}
	}
	return l.entries[queued.parameter.Index].sentAt.Add(minControlInterval)
}

func (l *Link) buildItemSlot(chosen *item, isShared bool) slot {
	return slot{
		readyAt:         l.getItemReadyTime(chosen),
		isControlChange: chosen.parameter != nil && chosen.parameter.Block == nil,
		take: func() []byte {
			l.scheduler.slotsSinceShared++
			if isShared {
				l.scheduler.slotsSinceShared = 0
				l.scheduler.lastSharedClass = chosen.class
			}
			defer l.scheduler.queues[chosen.class].endTurn(chosen.ownerID)
			if chosen.command != nil {
				return l.takeCommand(chosen)
			}
			return l.takeWrite(chosen)
		},
	}
}
