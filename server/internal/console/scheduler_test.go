package console_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
)

// findShortestGap returns the shortest time from the end of one message to the start of the next.
func findShortestGap(messages []consoletest.Message) time.Duration {
	shortest := time.Hour
	for index := 1; index < len(messages); index++ {
		startedAt := messages[index].ReceivedAt.Add(-time.Duration(len(messages[index].Message)) * midi.ByteDuration)
		shortest = min(shortest, startedAt.Sub(messages[index-1].ReceivedAt))
	}
	return shortest
}

// abbreviateSections returns the first letter of each written path: "iit" for two inputs and a track.
func abbreviateSections(paths []string) string {
	var letters strings.Builder
	for _, path := range paths {
		letters.WriteByte(path[0])
	}
	return letters.String()
}

func TestMessagesAreExactlyTheConsoleIntervalApartUnderLoad(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("inputs", 1, 24, -100)...)
		wait(settleDuration)

		assert.Equal(t, 25*time.Millisecond, findShortestGap(h.fake.ListMessages()))
	})
}

func TestNewValueReplacesThePendingOneAndKeepsItsPosition(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("inputs", 1, 3, -100)...)
		h.write("inputs.2.fader", -200)
		wait(settleDuration)

		assert.Equal(t, []string{"inputs.1.fader", "inputs.2.fader", "inputs.3.fader"}, h.fake.ListWrittenPaths())
		assert.Equal(t, -200, h.fake.GetRaw("inputs.2.fader"))
	})
}

func TestDraggedControlIsWrittenAtMostThirtyTimesASecond(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		for step := 1; step <= 120; step++ {
			h.write("inputs.1.fader", -step)
			wait(time.Second / 120)
		}

		assert.InDelta(t, 28, len(h.listWrites()), 2)
		wait(settleDuration)
		assert.Equal(t, -120, h.fake.GetRaw("inputs.1.fader"))
	})
}

func TestEveryFourthSlotRotatesAmongTheLowerClasses(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("inputs", 1, 12, -100)...)
		h.writeAs(console.ClassMusician, "musician", listFaderWrites("tracks", 1, 8, -100)...)
		h.writeAs(console.ClassBulk, "scene", listFaderWrites("fxReturns", 1, 8, -100)...)
		wait(settleDuration)

		assert.Equal(t, "iiitiiifiiitiiif", abbreviateSections(h.fake.ListWrittenPaths())[:16])
	})
}

func TestClientsOfOneClassTakeTurns(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("master.fader", -1)
		h.writeAs(console.ClassEngineer, "first", listFaderWrites("inputs", 1, 4, -100)...)
		h.writeAs(console.ClassEngineer, "second", listFaderWrites("tracks", 1, 2, -100)...)
		wait(settleDuration)

		assert.Equal(t, "mititii", abbreviateSections(h.fake.ListWrittenPaths()))
	})
}

func TestPendingWriteMovesToTheHigherClassOfItsNewWriter(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeAs(console.ClassBulk, "scene", listFaderWrites("inputs", 1, 24, -100)...)
		h.write("inputs.24.fader", -50)
		wait(settleDuration)

		assert.LessOrEqual(t, slices.Index(h.fake.ListWrittenPaths(), "inputs.24.fader"), 1)
	})
}

func TestReadsGetASlotEachSecondOfContinuousWrites(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		for step := 1; step <= 200; step++ {
			h.write(listFaderWrites("inputs", 1, 8, -step)...)
			wait(time.Second / 60)
		}

		assert.Equal(t, 3, len(h.fake.ListMessages())-len(h.listWrites()))
	})
}

func TestStopGoesAheadOfUrgentWrites(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loop.Call(func() {
			mute := console.NewWrite(h.link.FindParameter("aux.1.fader"), -906)
			require.NoError(t, h.link.Write(console.Batch{Writes: []console.Write{mute}, Class: console.ClassUrgent}))
			require.NoError(t, h.link.Send(console.Command{Class: console.ClassStop, Message: midi.EncodeMMC(0x10, midi.MMCStop)}))
		})
		wait(settleDuration)

		assert.Equal(t, "F0 7F 10 06 01 F7", h.listWrites()[0].Hex())
	})
}

func TestAdjacentParametersShareOneDataSet(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("inputs.1.sends.2", -100, "inputs.1.sends.1", 0)
		wait(settleDuration)

		require.Len(t, h.listWrites(), 1)
		assert.Equal(t, "F0 41 10 00 40 12 04 00 00 1A 00 00 7F 1C 47 F7", h.listWrites()[0].Hex())
	})
}

func TestDataSetNeverBridgesAParameterThatNobodySet(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("inputs.1.sends.1", 0, "inputs.1.sends.3", 0)
		wait(settleDuration)

		assert.Equal(t, []string{"inputs.1.sends.1", "inputs.1.sends.3"}, h.fake.ListWrittenPaths())
	})
}

func TestDataSetHoldsAtMostThirtyTwoBytes(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("transport.punchIn", 1, "transport.punchOut", 2, "transport.loopFrom", 3, "transport.loopTo", 4, "transport.punchOn", 1)
		wait(settleDuration)

		require.Len(t, h.listWrites(), 2)
		assert.Equal(t, []string{"transport.punchOn"}, h.listWrites()[1].Paths)
	})
}

func (h *harness) writeLoopAtomically(from, to int) {
	writes := []console.Write{
		console.NewWrite(h.fake.Profile.FindParameter("transport.loopFrom"), from),
		console.NewWrite(h.fake.Profile.FindParameter("transport.loopTo"), to),
	}
	require.NoError(h.t, query(h, func() error {
		return h.link.Write(console.Batch{Writes: writes, Class: console.ClassEngineer, IsAtomic: true})
	}))
	wait(settleDuration)
}

func TestAtomicBatchIncludesItsUnchangedValue(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeLoopAtomically(0, 9000)

		assert.Equal(t, []string{"transport.loopFrom", "transport.loopTo"}, h.listWrites()[0].Paths)
	})
}

func TestLostAtomicBatchIsResentInOneDataSet(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loseWrites(1)
		h.writeLoopAtomically(3000, 9000)

		assert.Equal(t, []string{"transport.loopFrom", "transport.loopTo"}, h.listWrites()[0].Paths)
	})
}

func TestBulkChangeGetsQuieterBeforeItGetsLouder(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeAs(console.ClassBulk, "scene", "inputs.1.fader", 30, "inputs.2.pan", 10, "inputs.3.mute", 1, "inputs.4.fader", -30)
		wait(settleDuration)

		assert.Equal(t, []string{"inputs.3.mute", "inputs.4.fader", "inputs.2.pan", "inputs.1.fader"}, h.fake.ListWrittenPaths())
	})
}

func TestUnchangedValueIsNotWritten(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeAs(console.ClassBulk, "scene", "inputs.1.fader", 0, "inputs.2.fader", -10)
		wait(settleDuration)

		assert.Equal(t, []string{"inputs.2.fader"}, h.fake.ListWrittenPaths())
	})
}

func TestCancelledBulkChangeLeavesTheConsoleValues(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeAs(console.ClassBulk, "scene", listFaderWrites("inputs", 1, 24, -100)...)
		wait(200 * time.Millisecond)

		h.loop.Call(func() { h.link.CancelWrites(console.ClassBulk, "scene") })
		wait(10 * time.Millisecond)

		assert.Equal(t, 0, h.getRaw("inputs.24.fader"))
		for number := 1; number <= 24; number++ {
			path := fmt.Sprintf("inputs.%d.fader", number)
			assert.Equal(t, h.fake.GetRaw(path), h.getRaw(path), path)
		}
	})
}

func TestBatchWithOneBadWriteChangesNothing(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		err := h.tryWrite(console.ClassEngineer, "engineer", "inputs.1.fader", -10, "inputs.1.pan", 0)

		require.ErrorIs(t, err, console.ErrOutOfRange)
		assert.Equal(t, 0, h.getRaw("inputs.1.fader"))
	})
}

type silentPort struct{ sentAt, closedAt time.Time }

func (p *silentPort) Send([]byte) { p.sentAt = time.Now() }
func (p *silentPort) Close()      { p.closedAt = time.Now() }

func TestFirstFrameOnANewSocketWaitsFiftyMilliseconds(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		port, attachedAt := &silentPort{}, time.Now()
		h.link.Attach(port)
		wait(settleDuration)

		assert.Equal(t, 50*time.Millisecond, port.sentAt.Sub(attachedAt))
	})
}

func TestSocketClosesAfterOneSecondWithoutAcknowledgement(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		port := &silentPort{}
		h.link.Attach(port)
		wait(settleDuration)

		assert.Equal(t, time.Second, port.closedAt.Sub(port.sentAt))
	})
}
