package console

import (
	"slices"
	"time"

	"longthrow/server/internal/roland"
)

const (
	pollInterval     = time.Second
	rotationInterval = time.Second / 4
	maxReadAttempts  = 4
)

// blockState says when a block must be read.
type blockState struct {
	// needsSync is set from the start of a sync until the block has been read or given up.
	needsSync bool
	// readAt, unless zero, is when a read-back is due.
	readAt      time.Time
	failedCount int
	// requestSequence is that of the oldest request since the last reply, because a late reply cannot be told from a new one.
	requestSequence uint64
	isAnswered      bool
	// isRejected marks a block of an unconfirmed map that held a value out of range.
	isRejected bool
}

// SetViewedChannels gives the channels that clients show priority in syncs and in the rotation.
func (l *Link) SetViewedChannels(channelIDs []string) {
	l.reader.viewedIDs = channelIDs
}

func (l *Link) scheduleRead(block *roland.Block, delay time.Duration) {
	l.blocks[block.Index].readAt = time.Now().Add(delay)
}

func (l *Link) chooseReadSlot(now time.Time) (slot, bool) {
	switch {
	case l.state == StateDisconnected:
		return slot{take: l.takeSearchRequest}, !now.Before(l.search.nextRequestAt)
	case l.reader.outstanding != nil:
		return slot{}, false
	case l.liveness.needsIdentityCheck():
		return slot{take: l.takeIdentityCheck}, true
	case len(l.reader.queued) > 0:
		return slot{take: func() []byte {
			next := l.reader.queued[0]
			l.reader.queued = l.reader.queued[1:]
			return l.takeRequest(next)
		}}, true
	}
	// A sync polls only to tell a block that the console ignores from a console that is gone.
	isPollDue := (l.state == StateConnected || l.liveness.unansweredCount > 0) && !now.Before(l.reader.nextPollAt)
	isPollOverdue := isPollDue && now.Sub(l.reader.nextPollAt) >= pollInterval
	if block := l.findReadBackBlock(now); block != nil && (!isPollOverdue || l.isBlockAwaited(block)) {
		return slot{take: func() []byte { return l.takeBlockRequest(block, false) }}, true
	}
	if isPollDue {
		return slot{take: l.takePoll}, true
	}
	if block := l.findSyncBlock(); block != nil {
		return slot{take: func() []byte { return l.takeBlockRequest(block, false) }}, true
	}
	if l.state == StateConnected && !now.Before(l.reader.nextRotationAt) {
		return slot{take: l.takeRotationRequest}, true
	}
	return slot{}, false
}

// findReadBackBlock returns a due block that a waiter needs, or else the one that has been due longest.
func (l *Link) findReadBackBlock(now time.Time) *roland.Block {
	var oldest *roland.Block
	for _, block := range l.profile.Blocks {
		readAt := l.blocks[block.Index].readAt
		if readAt.IsZero() || readAt.After(now) || l.getReadSize(block) == 0 {
			continue
		}
		if l.isBlockAwaited(block) {
			return block
		}
		if oldest == nil || readAt.Before(l.blocks[oldest.Index].readAt) {
			oldest = block
		}
	}
	return oldest
}

func (l *Link) getNextReadTime() time.Time {
	if l.reader.outstanding != nil {
		return l.reader.outstanding.deadline
	}
	next := time.Now().Add(rotationInterval)
	consider := func(due time.Time) {
		if due.Before(next) {
			next = due
		}
	}
	if l.state == StateConnected {
		consider(l.reader.nextPollAt)
		consider(l.reader.nextRotationAt)
	}
	for _, block := range l.profile.Blocks {
		if readAt := l.blocks[block.Index].readAt; !readAt.IsZero() && l.getReadSize(block) > 0 {
			consider(readAt)
		}
	}
	return next
}

// takePoll asks for the song's identity, or on a model without one for any sign of life.
func (l *Link) takePoll() []byte {
	l.reader.nextPollAt = time.Now().Add(pollInterval)
	if song := l.FindParameter("song.name"); song != nil {
		return l.takeBlockRequest(song.Block, false)
	}
	if l.search.identifiedModel != nil {
		return l.takeIdentityCheck()
	}
	return l.takeRequest(&request{address: l.profile.Probe.Address, size: l.profile.Probe.Size, done: func(data []byte) {
		if data == nil {
			l.liveness.unansweredCount++
		}
	}})
}

// takeRotationRequest alternates between the viewed blocks and all blocks.
func (l *Link) takeRotationRequest() []byte {
	l.reader.nextRotationAt = time.Now().Add(rotationInterval)
	var all, viewed []*roland.Block
	for _, block := range l.profile.Blocks {
		if block.Role != roland.RoleSong && l.isInRotation(block) {
			all = append(all, block)
			if l.isViewed(block) {
				viewed = append(viewed, block)
			}
		}
	}
	if len(all) == 0 {
		l.reader.nextRotationAt = time.Now().Add(time.Hour)
		return l.takePoll()
	}
	l.reader.rotationCount++
	candidates, index := all, l.reader.rotationCount
	if len(viewed) > 0 {
		index /= 2
		if l.reader.rotationCount%2 == 1 {
			candidates = viewed
		}
	}
	block := candidates[index%len(candidates)]
	if !l.blocks[block.Index].readAt.IsZero() {
		// The block is being written, and has its own read-back.
		return l.takePoll()
	}
	return l.takeBlockRequest(block, true)
}

func (l *Link) isInRotation(block *roland.Block) bool {
	if block.Role == roland.RoleEffectHeader && block.Number > l.CountEffects()+1 {
		return false
	}
	return l.getReadSize(block) > 0
}

func (l *Link) isViewed(block *roland.Block) bool {
	return slices.Contains(l.reader.viewedIDs, block.ID)
}

func (l *Link) takeBlockRequest(block *roland.Block, isRotation bool) []byte {
	state := &l.blocks[block.Index]
	state.readAt = time.Time{}
	if state.requestSequence == 0 {
		state.requestSequence = l.nextSequence()
	}
	size := l.getReadSize(block)
	requestSize := size
	if l.profile.RetryReadSize > 0 && state.failedCount%2 == 1 {
		requestSize = l.profile.RetryReadSize
	}
	var extraTimeout time.Duration
	if state.needsSync && state.failedCount > 0 && !l.mayBeAbsent(block) {
		extraTimeout = replyTimeout
	}
	return l.takeRequest(&request{address: block.Address, size: requestSize, extraTimeout: extraTimeout, done: func(data []byte) {
		switch {
		case l.state == StateDisconnected:
		case data == nil:
			l.handleMissingReply(block, isRotation)
		default:
			l.receiveBlock(block, data[:size], isRotation)
		}
	}})
}

func (l *Link) handleMissingReply(block *roland.Block, isRotation bool) {
	state := &l.blocks[block.Index]
	state.failedCount++
	if state.isAnswered || !l.mayBeAbsent(block) {
		l.liveness.unansweredCount++
	}
	switch {
	case state.failedCount < l.getMaxReadAttempts(block):
		if !state.needsSync && !isRotation {
			l.scheduleRead(block, 0)
		}
	case state.needsSync:
		state.isAnswered = false
		if block.Role == roland.RoleEffectHeader {
			l.forgetProcessor(l.profile.Processors[block.Number-1])
		}
		l.finishBlockSync(block)
	}
}

func (l *Link) mayBeAbsent(block *roland.Block) bool {
	return block.Role == roland.RoleEffectHeader || l.profile.IsMapUnconfirmed && block.Role != roland.RoleSong
}

func (l *Link) getMaxReadAttempts(block *roland.Block) int {
	switch {
	case !l.mayBeAbsent(block) || l.blocks[block.Index].isAnswered:
		return maxReadAttempts
	case block.Role == roland.RoleEffectHeader && block.Number > l.countDetectedEffects()+1:
		return 1
	default:
		return 2
	}
}
