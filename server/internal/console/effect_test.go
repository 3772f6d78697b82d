package console_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
)

const (
	reverbAlgorithm    = 0
	delayAlgorithm     = 1
	chorusAlgorithm    = 2
	masteringAlgorithm = 35
	unlistedAlgorithm  = 40
)

func (h *harness) describeEffectChange(processorNumber int) console.EffectChange {
	return console.EffectChange{Processor: h.link.Profile().Processors[processorNumber-1], Class: console.ClassEngineer}
}

func (h *harness) selectAlgorithm(processorNumber, algorithm int) error {
	return query(h, func() error { return h.link.SelectAlgorithm(h.describeEffectChange(processorNumber), algorithm) })
}

func TestEffectCountIsTheNumberOfProcessorsThatAnswer(t *testing.T) {
	for _, expected := range []int{0, 2, 4, 8} {
		runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
			h.fake = consoletest.New("vs-2480", expected)
			h.plug()

			assert.Equal(t, console.StateConnected, h.getState())
			assert.Equal(t, expected, query(h, h.link.CountEffects))
		})
	}
}

func TestAlgorithmChangeDropsTheProcessorsPendingWrites(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write("master.fader", -1, "effects.1.params.2", 500)
		require.NoError(t, h.selectAlgorithm(1, reverbAlgorithm))
		wait(settleDuration)

		assert.Equal(t, []string{"master.fader", "effects.1.algorithm"}, h.fake.ListWrittenPaths())
	})
}

func TestParametersAreWritableOnlyAfterTheNewAlgorithmIsRead(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		require.NoError(t, h.selectAlgorithm(1, reverbAlgorithm))
		require.ErrorIs(t, h.tryWrite(console.ClassEngineer, "engineer", "effects.1.params.14", 25), console.ErrNotRead)
		wait(settleDuration)

		h.write("effects.1.params.14", 25)
		wait(settleDuration)

		assert.Equal(t, "F0 41 10 00 40 12 05 00 00 2A 00 19 38 F7", h.listWrites()[1].Hex())
	})
}

func TestLostAlgorithmWriteIsResent(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loseWrites(1)
		require.NoError(t, h.selectAlgorithm(1, reverbAlgorithm))
		wait(settleDuration)

		assert.Equal(t, reverbAlgorithm, h.getRaw("effects.1.algorithm"))
	})
}

func TestAlgorithmChangedOnThePanelRereadsTheParameters(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.MovePanel("effects.1.algorithm", reverbAlgorithm)
		wait(settleDuration)

		assert.Equal(t, -12, h.getRaw("effects.1.params.2"))
	})
}

func TestPatchSelectSendsBankThenProgram(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		require.NoError(t, query(h, func() error { return h.link.SelectPatch(h.describeEffectChange(1), 139) }))
		wait(settleDuration)

		assert.Equal(t, []string{"B0 00 00", "B0 20 01", "C0 27"}, h.listWrittenHex())
	})
}

func TestProcessorWithAnUnconfirmedAddressIsWrittenByNRPN(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write("effects.2.params.2", 500)
		wait(settleDuration)

		assert.Equal(t, "B1 63 00 B1 62 02 B1 06 03 B1 26 74", h.listWrites()[0].Hex())
	})
}

func TestProcessorWithAnUnconfirmedAddressRefusesAnAlgorithm(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		assert.ErrorIs(t, h.selectAlgorithm(2, reverbAlgorithm), console.ErrUnsupported)
	})
}

func TestReturningToTheEarlierAlgorithmIsNotUndoneByAResend(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		require.NoError(t, h.selectAlgorithm(1, reverbAlgorithm))
		require.NoError(t, h.selectAlgorithm(1, delayAlgorithm))
		wait(settleDuration)

		assert.Equal(t, delayAlgorithm, h.fake.GetRaw("effects.1.algorithm"))
	})
}

func TestPatchSelectsOfTwoClientsDoNotInterleave(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loop.Call(func() {
			first, second := h.describeEffectChange(1), h.describeEffectChange(1)
			first.OwnerID, second.OwnerID = "first", "second"
			assert.NoError(t, h.link.SelectPatch(first, 139))
			assert.NoError(t, h.link.SelectPatch(second, 2))
		})
		wait(settleDuration)

		assert.Equal(t, []string{"B0 00 00", "B0 20 01", "C0 27", "B0 00 00", "B0 20 00", "C0 02"}, h.listWrittenHex())
	})
}

func TestLateEchoOfAnAlgorithmDoesNotReplaceTheNewerOne(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{EchoDelay: 800 * time.Millisecond})
		require.NoError(t, h.selectAlgorithm(1, reverbAlgorithm))
		wait(100 * time.Millisecond)
		h.fake.SetBehavior(consoletest.Behavior{})
		require.NoError(t, h.selectAlgorithm(1, chorusAlgorithm))
		wait(settleDuration)

		assert.Equal(t, chorusAlgorithm, h.getRaw("effects.1.algorithm"))
	})
}

func TestParameterWriteFindsAnUnreportedAlgorithmChange(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetRaw("effects.1.algorithm", reverbAlgorithm)
		h.write("effects.1.params.2", 500)
		wait(time.Second)

		assert.Equal(t, reverbAlgorithm, h.getRaw("effects.1.algorithm"))
	})
}

func TestUnlistedAlgorithmDoesNotHideTheOtherProcessorOfItsBoard(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake = consoletest.New("vs-2480", 2)
		h.fake.StoreBytes(h.fake.Profile.Processors[0].Algorithm.Address, []byte{0, unlistedAlgorithm})
		h.plug()

		assert.Equal(t, 2, query(h, h.link.CountEffects))
	})
}

func TestSyncEndsWhenAnAlgorithmBecomesUnreadableDuringIt(t *testing.T) {
	runUnplugged(t, "vs-1680", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{OnMessage: func(message consoletest.Message) {
			if request, _ := h.fake.Codec.Decode(message.Message); request.Address == h.fake.Profile.Processors[1].Header.Address {
				h.fake.MovePanel("effects.1.algorithm", masteringAlgorithm)
			}
		}})
		h.plug()

		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestAlgorithmWithoutAddressesIsNotSelectedBySysEx(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		assert.ErrorIs(t, h.selectAlgorithm(1, masteringAlgorithm), console.ErrUnsupported)
	})
}

func TestFloodOfPatchSelectsIsRefused(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		var err error
		for range 100 {
			err = query(h, func() error { return h.link.SelectPatch(h.describeEffectChange(1), 1) })
		}

		assert.ErrorIs(t, err, console.ErrQueueFull)
	})
}

func TestPatchNameLongerThanItsFieldIsRefused(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		err := query(h, func() error { return h.link.WritePatchName(h.describeEffectChange(1), "Fourteen chars") })

		assert.ErrorIs(t, err, console.ErrOutOfRange)
	})
}

func TestAnotherSongDropsAnUnsentPatchSelect(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		results := make(chan bool, 1)
		h.loop.Call(func() {
			change := h.describeEffectChange(1)
			change.Done = func(isRead bool) { results <- isRead }
			assert.NoError(t, h.link.SelectPatch(change, 139))
			assert.NoError(t, h.link.Resync(console.ReasonSongChange))
		})
		wait(syncDuration)

		assert.Empty(t, h.listWrites())
		assert.False(t, <-results)
	})
}
