package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createFrame(byteCount int) outboundFrame {
	return encodeEvent("state", make([]byte, byteCount))
}

func TestQueueHoldsASnapshotAndABurstOfPatches(t *testing.T) {
	queue := newSendQueue()

	require.True(t, queue.push(createFrame(200_000), maxQueuedBytes))
	for range 1000 {
		require.True(t, queue.push(createFrame(1500), maxQueuedBytes))
	}

	assert.Len(t, queue.take(nil), 1001)
}

func TestFramesCountUntilTheyAreWritten(t *testing.T) {
	queue := newSendQueue()
	require.True(t, queue.push(createFrame(maxDroppableBacklog), maxQueuedBytes))

	beingWritten := queue.take(nil)
	assert.False(t, queue.push(createFrame(100), maxDroppableBacklog))

	require.True(t, queue.push(createFrame(100), maxQueuedBytes))
	queue.take(beingWritten)
	assert.True(t, queue.push(createFrame(100), maxDroppableBacklog))
}

func TestClosedQueueDeliversOnlyEarlierFrames(t *testing.T) {
	queue := newSendQueue()
	queue.push(createFrame(1), maxQueuedBytes)

	queue.close()
	queue.push(createFrame(2), maxQueuedBytes)

	frames := queue.take(nil)
	assert.Equal(t, []outboundFrame{createFrame(1)}, frames)
	assert.Empty(t, queue.take(frames))
}
