package recall_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/project/projecttest"
)

const partOfRecall = 250 * time.Millisecond

// startLongRecall is partway through raising every track from -20 dB to 0 dB when it returns.
func startLongRecall(f *fixture) {
	id := f.StoreScene("Verse")
	setTrackFaders(f, -20)
	f.StartRecall(id, nil)
	bridgetest.Wait(partOfRecall)
}

func TestRecallReportsProgress(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startLongRecall(f)
		require.Equal(t, "running", f.GetRecall()["state"])
		assert.InDelta(t, 0.3, f.GetRecall()["progress"], 0.2)

		f.WaitForRecall()

		assert.Equal(t, "done", f.GetRecall()["state"])
	})
}

func TestLiveMovesWinOverRecall(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startLongRecall(f)

		f.Engineer.Set("tracks.24.faderDb", -40)
		f.Console.MovePanel("tracks.23.fader", -500)
		f.WaitForRecall()

		assert.Equal(t, -400, f.Console.GetRaw("tracks.24.fader"))
		assert.Equal(t, -500, f.Console.GetRaw("tracks.23.fader"))
		assert.Equal(t, 0, f.Console.GetRaw("tracks.22.fader"))
	})
}

func TestCancelLeavesUnsentValuesAsConsoleHasThem(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startLongRecall(f)

		f.Engineer.Call("scene", payload{"action": "cancelRecall"})
		f.Settle()

		assert.Equal(t, "cancelled", f.GetRecall()["state"])
		assert.Equal(t, -200, f.Console.GetRaw("tracks.24.fader"))
		assert.Equal(t, -20.0, f.Engineer.Get("tracks.24.faderDb"))
	})
}

func TestCancelKeepsLevelOfBusThatStaysMuted(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		f.Engineer.Set("aux.1.faderDb", -9)
		f.Engineer.Set("aux.1.mute", true)
		setTrackFaders(f, -20)
		f.StartRecall(id, nil)

		f.Engineer.Call("scene", payload{"action": "cancelRecall"})

		assert.Equal(t, true, f.Engineer.Get("aux.1.mute"))
		assert.Equal(t, -9.0, f.Engineer.Get("aux.1.faderDb"))
	})
}

func TestUndoRestoresMixFromBeforeRecall(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		selectAlgorithm(f, 1, 2)
		setAll(f, payload{"inputs.1.faderDb": -7.7, "aux.2.mute": true, "effects.1.params.3": 123, "effects.2.params.3": 45})
		expected := f.Console.TakeSnapshot()
		f.Recall(id, nil)

		undoRecall(f)

		actual := f.Console.TakeSnapshot()
		for _, path := range []string{"inputs.1.fader", "aux.2.fader", "effects.1.algorithm", "effects.1.params.3", "effects.2.params.3"} {
			assert.Equal(t, expected[path], actual[path], path)
		}
		assert.Equal(t, true, f.Engineer.Get("aux.2.mute"))
	})
}

func TestUndoKeepsMovesMadeAfterRecall(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		setAll(f, payload{"inputs.1.faderDb": -10, "inputs.2.faderDb": -10})
		f.Recall(id, nil)
		setAll(f, payload{"inputs.2.faderDb": -3, "inputs.3.faderDb": -3})

		undoRecall(f)

		assert.Equal(t, []string{"inputs.1.fader"}, f.Console.ListWrittenPaths())
	})
}

func TestUndoDuringRecallTakesBackWhatWasSent(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startLongRecall(f)

		undoRecall(f)

		assert.Equal(t, -200, f.Console.GetRaw("tracks.1.fader"))
		assert.NotContains(t, f.Console.ListWrittenPaths(), "tracks.24.fader")
	})
}

func TestUnplugInterruptsRecallAndEndsItsUndo(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startLongRecall(f)

		f.Console.Unplug()
		f.Replug()

		assert.Equal(t, "interrupted", f.GetRecall()["state"])
		assert.Equal(t, "nothing_to_undo", f.Engineer.Request("scene", payload{"action": "undoRecall"})["error"])
	})
}

func TestRecallIsRefusedWhileConsoleIsDisconnected(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		f.Console.Unplug()

		assert.Equal(t, "console_disconnected", f.Engineer.Request("scene", payload{"action": "recall", "id": id})["error"])
	})
}
