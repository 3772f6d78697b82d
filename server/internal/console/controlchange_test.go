package console_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console"
)

func TestControlChangeValueIsUnknownUntilThePanelReportsIt(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		_, wasKnown := h.getValue("tracks.3.fader")
		h.fake.MovePanel("tracks.3.fader", -100)
		wait(100 * time.Millisecond)

		assert.False(t, wasKnown)
		assert.Equal(t, -100, h.getRaw("tracks.3.fader"))
	})
}

func TestLevelIsSentAsTheNearestStep(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write("tracks.3.fader", -101)
		wait(settleDuration)

		assert.Equal(t, "B2 07 3D", h.listWrites()[0].Hex())
		assert.Equal(t, -100, h.getRaw("tracks.3.fader"))
	})
}

func TestControlChangesHaveTheirOwnPacing(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("tracks", 1, 16, -100)...)
		wait(settleDuration)

		assert.Equal(t, 4*time.Millisecond, findShortestGap(h.listWrites()))
	})
}

func TestMuteAndStatusOfOneControllerStayInStep(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write("tracks.1.mute", 1)

		assert.Equal(t, "off", query(h, func() string { return h.link.GetText("tracks.1.status") }))
	})
}

func TestSceneRecallMakesControlChangeValuesUnknown(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write("tracks.3.fader", -100)
		wait(settleDuration)

		assert.NoError(t, query(h, func() error { return h.link.Resync(console.ReasonSceneRecall) }))

		_, isKnown := h.getValue("tracks.3.fader")
		assert.False(t, isKnown)
	})
}

func TestArmingOnThePanelIsNotTheEchoOfAnUnmute(t *testing.T) {
	const recordStatus = 2
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.write("tracks.1.mute", 0)
		wait(200 * time.Millisecond)
		h.fake.MovePanel("tracks.1.status", recordStatus)
		wait(100 * time.Millisecond)

		assert.Equal(t, recordStatus, h.getRaw("tracks.1.status"))
	})
}

func TestControlChangeOutOfRangeMakesTheValueUnknown(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.fake.MovePanel("tracks.1.pan", 90)
		h.fake.MovePanel("tracks.1.pan", 0)
		wait(100 * time.Millisecond)

		_, isKnown := h.getValue("tracks.1.pan")
		assert.False(t, isKnown)
	})
}
