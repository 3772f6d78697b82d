package console_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

func TestLostWriteIsResent(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loseWrites(1)
		h.write("tracks.3.fader", -8)
		wait(settleDuration)

		assert.Equal(t, -8, h.fake.GetRaw("tracks.3.fader"))
	})
}

func TestLostLastValueOfADragIsResent(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("tracks.3.fader", -10)
		wait(100 * time.Millisecond)
		h.loseWrites(1)
		h.write("tracks.3.fader", -20)
		wait(settleDuration)

		assert.Equal(t, -20, h.fake.GetRaw("tracks.3.fader"))
	})
}

func TestConsoleWinsAfterOneResend(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loseWrites(2)
		h.write("tracks.3.fader", -8)
		wait(settleDuration)

		assert.Equal(t, 0, h.getRaw("tracks.3.fader"))
		assert.Empty(t, h.listWrites())
	})
}

func TestConsoleWinsWhenItHoldsAThirdValue(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("tracks.3.fader", -8)
		wait(100 * time.Millisecond)
		h.fake.SetRaw("tracks.3.fader", -77)
		wait(settleDuration)

		assert.Equal(t, -77, h.getRaw("tracks.3.fader"))
		assert.Len(t, h.listWrites(), 1)
	})
}

func TestPanelMoveCancelsThePendingWrite(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("inputs", 1, 24, -100)...)
		h.fake.MovePanel("inputs.24.fader", -33)
		wait(settleDuration)

		assert.Equal(t, -33, h.getRaw("inputs.24.fader"))
		assert.NotContains(t, h.fake.ListWrittenPaths(), "inputs.24.fader")
	})
}

func TestEchoesNeverMoveADraggedValueBack(t *testing.T) {
	for _, delay := range []time.Duration{50 * time.Millisecond, 200 * time.Millisecond, 500 * time.Millisecond} {
		t.Run(delay.String(), func(t *testing.T) {
			runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
				h.fake.SetBehavior(consoletest.Behavior{EchoDelay: delay})
				var values []int
				h.loop.Call(func() {
					h.link.ObserveChanges(func(changes []console.Change) { values = append(values, changes[0].Value.Raw) })
				})
				for raw := 1; raw <= 60; raw++ {
					h.write("inputs.1.fader", raw)
					wait(time.Second / 60)
				}
				wait(settleDuration)

				assert.IsIncreasing(t, values)
			})
		})
	}
}

func TestLateReplyDoesNotOverrideANewerWrite(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{ReplyDelay: 400 * time.Millisecond})
		h.write("inputs.1.fader", -10)
		wait(300 * time.Millisecond)
		h.fake.SetBehavior(consoletest.Behavior{})
		h.write("inputs.1.fader", -20)

		for range 100 {
			wait(10 * time.Millisecond)
			require.Equal(t, -20, h.getRaw("inputs.1.fader"))
		}
	})
}

func TestMessageWithABadChecksumIsCountedAndDropped(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Transmit(consoletest.ParseHex("F0 41 10 00 40 12 04 22 00 06 7F 78 00 F7"))
		wait(100 * time.Millisecond)

		assert.Equal(t, 0, h.getRaw("tracks.3.fader"))
		assert.Equal(t, 1, query(h, h.link.GetStatistics).CorruptMessageCount)
	})
}

func TestControlChangeIsIgnoredOnAModelThatUsesSysEx(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Transmit(consoletest.ParseHex("B0 07 10"))
		wait(100 * time.Millisecond)

		assert.Equal(t, 0, h.getRaw("inputs.1.fader"))
	})
}

func TestEveryLevelBelowTheRangeIsSilence(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.MovePanel("inputs.1.fader", -8192)
		wait(100 * time.Millisecond)

		assert.Equal(t, roland.SilentLevel, h.getRaw("inputs.1.fader"))
	})
}

func TestWriteReadsTheChannelsThatTheConsoleLinksOrGroups(t *testing.T) {
	for name, testCase := range map[string]struct{ field, partnerID string }{
		"link":  {"consoleLink", "inputs.2"},
		"group": {"consoleGroup", "tracks.20"},
	} {
		t.Run(name, func(t *testing.T) {
			runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
				h.fake.SetRaw("inputs.1."+testCase.field, 1)
				h.fake.SetRaw(testCase.partnerID+"."+testCase.field, 1)
				h.plug()

				h.write("inputs.1.fader", -50)
				h.fake.SetRaw(testCase.partnerID+".fader", -50)
				wait(500 * time.Millisecond)

				assert.Equal(t, -50, h.getRaw(testCase.partnerID+".fader"))
			})
		})
	}
}

func TestAwaitSettledReportsWhetherTheConsoleTookTheWrite(t *testing.T) {
	for lostCount, expected := range []bool{true, true, false} {
		runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
			h.loseWrites(lostCount)
			h.write("tracks.1.activeVTrack", 3)
			results := make(chan bool, 1)
			h.loop.Call(func() {
				isRecorder := func(parameter *roland.Parameter) bool { return parameter.Category == roland.CategoryRecorder }
				h.link.AwaitSettled(isRecorder, time.Minute, func(isSettled bool) { results <- isSettled })
			})

			assert.Equal(t, expected, <-results, "lostCount %d", lostCount)
			assert.Equal(t, expected, h.fake.GetRaw("tracks.1.activeVTrack") == 3, "lostCount %d", lostCount)
		})
	}
}
