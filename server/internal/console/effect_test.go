package console_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
)

const reverbAlgorithm = 0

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

		var sent []string
		for _, message := range h.listWrites() {
			sent = append(sent, message.Hex())
		}
		assert.Equal(t, []string{"B0 00 00", "B0 20 01", "C0 27"}, sent)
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
