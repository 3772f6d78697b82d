package console

import (
	"slices"
	"time"

	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const (
	maxDataSetSize = 32
	readBackDelay  = 150 * time.Millisecond
	echoWindow     = time.Second
	// maxEarlierValues bounds the memory of a long drag. More consecutive losses than this are not resent.
	maxEarlierValues = 8
)

// unverifiedWrite is a sent write that no read has confirmed.
type unverifiedWrite struct {
	class   Class
	ownerID string
	rank    rank
	// earlierValues are those that the console would hold if the last writes were lost.
	earlierValues []roland.Value
	isResend      bool
	isAtomic      bool
}

// recentWrite lets a DT1 from the console be recognised as a possible echo.
type recentWrite struct {
	Write
	sentAt time.Time
}

// takeWrite builds the frame for head and for the pending neighbours that can share it.
func (l *Link) takeWrite(head *item) []byte {
	parameter := head.parameter
	if parameter.Block == nil || l.isSentAsNRPN(parameter) {
		data := l.markSent(head)
		if parameter.Block == nil {
			return midi.EncodeControlChange(parameter.Controller.Channel, parameter.Controller.Number, data[0])
		}
		return midi.EncodeNRPN(parameter.Number, getSlotIndex(parameter), data[0], data[1])
	}
	run := l.listAdjacentWrites(head)
	var data []byte
	for _, queued := range run {
		data = append(data, l.markSent(queued)...)
	}
	return l.codec.EncodeDataSet(run[0].parameter.Address, data)
}

// listAdjacentWrites returns head with its pending neighbours, in address order.
func (l *Link) listAdjacentWrites(head *item) []*item {
	run := []*item{head}
	if head.isResend && !head.isAtomic {
		return run
	}
	parameters := head.parameter.Block.Parameters
	first := slices.Index(parameters, head.parameter)
	last := first
	horizon := time.Now().Add(readinessLookahead)
	canJoin := func(index, first, last int) bool {
		queued := l.pending[parameters[index]]
		return queued != nil && queued.isResend == head.isResend && queued.isAtomic == head.isAtomic &&
			queued.rank == l.scheduler.queues[queued.class].getLowestRank(queued.ownerID) &&
			!l.getItemReadyTime(queued).After(horizon) &&
			parameters[last].EndAddress()-parameters[first].Address <= maxDataSetSize
	}
	for first > 0 && parameters[first-1].EndAddress() == parameters[first].Address && canJoin(first-1, first-1, last) {
		first--
		run = slices.Insert(run, 0, l.pending[parameters[first]])
	}
	for last+1 < len(parameters) && parameters[last].EndAddress() == parameters[last+1].Address && canJoin(last+1, first, last+1) {
		last++
		run = append(run, l.pending[parameters[last]])
	}
	return run
}

// markSent moves a write from pending to unverified, and returns its data bytes.
func (l *Link) markSent(queued *item) []byte {
	now := time.Now()
	parameter := queued.parameter
	current := &l.entries[parameter.Index]
	current.sentAt, current.sequence = now, l.nextSequence()
	l.removePending(queued)
	l.expireRecentWrites(now)
	l.recentWrites = append(l.recentWrites, recentWrite{Write{parameter, current.value}, now})
	if l.isReadable(parameter) {
		var earlierValues []roland.Value
		if earlier := l.unverified[parameter]; earlier != nil {
			earlierValues = earlier.earlierValues[max(0, len(earlier.earlierValues)-maxEarlierValues+1):]
		}
		l.unverified[parameter] = &unverifiedWrite{queued.class, queued.ownerID, queued.rank, append(earlierValues, queued.previous), queued.isResend, queued.isAtomic}
		l.scheduleRead(parameter.Block, readBackDelay)
		l.schedulePartnerReads(parameter)
		if parameter.Category == roland.CategoryEffect {
			// The panel may have changed the algorithm, and with it the slot's meaning, without reporting it.
			l.scheduleRead(l.profile.Processors[parameter.Number-1].Header, readBackDelay)
		}
	}
	return parameter.Encoding.Encode(current.value)
}

func (l *Link) expireRecentWrites(now time.Time) {
	l.recentWrites = slices.DeleteFunc(l.recentWrites, func(write recentWrite) bool { return now.Sub(write.sentAt) > echoWindow })
}

// consumeEcho reports whether isMatch accepts a write of the last second, and forgets that one.
func (l *Link) consumeEcho(isMatch func(sent Write) bool) bool {
	l.expireRecentWrites(time.Now())
	index := slices.IndexFunc(l.recentWrites, func(recent recentWrite) bool { return isMatch(recent.Write) })
	if index >= 0 {
		l.recentWrites = slices.Delete(l.recentWrites, index, index+1)
	}
	return index >= 0
}

func (l *Link) isReadable(parameter *roland.Parameter) bool {
	block := parameter.Block
	return block != nil && parameter.EndAddress() <= block.Address+roland.Address(l.getReadSize(block))
}
