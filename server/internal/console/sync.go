package console

import (
	"time"

	"longthrow/server/internal/roland"
)

// Resync reads the whole console again. After a scene recall it also drops the
// pending writes, and forgets the values that cannot be read.
func (l *Link) Resync(reason SyncReason) error {
	if l.state == StateDisconnected {
		return ErrDisconnected
	}
	l.startSync(Event{Reason: reason})
	return nil
}

// GetSyncProgress returns the fraction of the sync that is done, from 0 to 1.
func (l *Link) GetSyncProgress() float64 {
	if l.state != StateSyncing {
		return float64(roland.ConvertBoolToRaw(l.state == StateConnected))
	}
	return 1 - float64(l.countUnsyncedBlocks())/float64(len(l.blocks)+1)
}

// GetSongKey returns a text that identifies the console's song, or "" on a model that does not report one.
func (l *Link) GetSongKey() string {
	if l.GetText("song.createdAt") == "" {
		return ""
	}
	return l.GetText("song.createdAt") + "/" + l.GetText("song.sampleRate") + "/" + l.GetText("song.name")
}

func (l *Link) startSync(event Event) {
	event.Kind = EventSyncStarted
	l.unreported = unreportedChanges{}
	isConsoleReplaced := event.Reason != ReasonOwnerRequest && event.Reason != ReasonPanelRecall
	if isConsoleReplaced || l.state != StateSyncing {
		l.reader.syncReason = event.Reason
	}
	l.state = StateSyncing
	l.reader.nextPollAt = time.Now().Add(pollInterval)
	if isConsoleReplaced {
		l.dropWrites()
	}
	l.observers.notifyEvent(event)
	for index := range l.blocks {
		l.blocks[index].needsSync, l.blocks[index].failedCount = true, 0
	}
	if isConsoleReplaced {
		l.invalidateValues()
	}
	l.finishSyncIfComplete()
	l.requestPump()
}

// dropWrites forgets every write that the console has not confirmed.
func (l *Link) dropWrites() {
	l.revertWrites(func(*item) bool { return true })
	for parameter := range l.unverified {
		l.failWaiters(parameter)
	}
	clear(l.unverified)
	l.recentWrites = nil
	l.dropEffectChanges()
}

// invalidateValues makes each value unwritable until it has been read, and unknown if it cannot be.
func (l *Link) invalidateValues() {
	var changes []Change
	sequence := l.nextSequence()
	for _, parameter := range l.profile.Parameters {
		l.entries[parameter.Index].isRead, l.entries[parameter.Index].sequence = false, sequence
		if !l.isReadable(parameter) {
			changes = l.appendChange(changes, parameter, roland.Value{}, false, SourceRead)
		}
	}
	l.observers.notifyChanges(changes)
}

// findSyncBlock returns the unread block that has failed least, preferring the song, then what clients view.
func (l *Link) findSyncBlock() *roland.Block {
	var best *roland.Block
	bestCost := 0
	for _, block := range l.profile.Blocks {
		state := l.blocks[block.Index]
		if !state.needsSync || !state.readAt.IsZero() || l.getReadSize(block) == 0 {
			continue
		}
		cost := state.failedCount
		switch {
		case block.Role == roland.RoleSong || l.isViewed(block):
			cost -= 2
		case block.Role == roland.RoleLocators:
			cost += maxReadAttempts
		}
		if best == nil || cost < bestCost {
			best, bestCost = block, cost
		}
	}
	return best
}

func (l *Link) finishBlockSync(block *roland.Block) {
	if block.Role == roland.RoleEffectHeader {
		l.skipUnreadableEffectBlocks(l.profile.Processors[block.Number-1])
	}
	if state := &l.blocks[block.Index]; state.needsSync {
		state.needsSync = false
		l.observers.notifyEvent(Event{Kind: EventProgressed})
	}
	l.finishSyncIfComplete()
}

func (l *Link) finishSyncIfComplete() {
	if l.state != StateSyncing || l.countUnsyncedBlocks() > 0 {
		return
	}
	l.state = StateConnected
	l.reader.nextPollAt = time.Now().Add(pollInterval)
	l.reader.nextRotationAt = time.Now().Add(rotationInterval)
	l.observers.notifyEvent(Event{Kind: EventSynced, Reason: l.reader.syncReason})
}

// countUnsyncedBlocks leaves out the locators, which are read once the rest is usable.
func (l *Link) countUnsyncedBlocks() int {
	count := 0
	for _, block := range l.profile.Blocks {
		if l.blocks[block.Index].needsSync && block.Role != roland.RoleLocators {
			count++
		}
	}
	return count
}
