package recall_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/recorder/recordertest"
)

const vocoder2 = 28

// startChainedRecall starts a recall that must load processor 1 before it can load processor 2.
func startChainedRecall(f *fixture) {
	id := f.StoreScene("Verse")
	selectAlgorithm(f, 2, 2)
	selectAlgorithm(f, 1, vocoder2)
	f.Console.ClearMessages()
	f.StartRecall(id, nil)
}

func TestCancelLoadsNoFurtherProcessor(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startChainedRecall(f)

		f.Engineer.Call("scene", payload{"action": "cancelRecall"})
		f.Settle()

		assert.NotContains(t, f.Console.ListWrittenPaths(), "effects.2.algorithm")
	})
}

func TestRecallLoadsNoProcessorInAnotherSong(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startChainedRecall(f)

		f.Hub.Loop.Call(func() { _ = f.Hub.Console.Resync(console.ReasonSongChange) })
		f.WaitForSync()

		assert.NotContains(t, f.Console.ListWrittenPaths(), "effects.2.algorithm")
	})
}

func TestRecallWritesNoEffectParameterIntoAnotherSong(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("effects.1.params.3", 45)
		id := f.StoreScene("Verse")
		selectAlgorithm(f, 1, 2)
		f.Console.ClearMessages()
		f.StartRecall(id, nil)
		bridgetest.Wait(100 * time.Millisecond)

		f.Console.SetRaw("effects.1.params.3", 20)
		f.Hub.Loop.Call(func() { _ = f.Hub.Console.Resync(console.ReasonSongChange) })
		f.WaitForSync()

		assert.NotContains(t, f.Console.ListWrittenPaths(), "effects.1.params.3")
	})
}

func TestRecallIsRefusedDuringTake(t *testing.T) {
	options := bridgetest.Options{Prepare: func(c *consoletest.Console) { recordertest.Attach(c) }}
	projecttest.RunWithOptions(t, options, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		selectAlgorithm(f, 1, 2)
		f.Engineer.Set("tracks.1.status", "record")
		f.Engineer.Call("transport", payload{"action": "record", "isConfirmed": true})
		f.Settle()
		f.Console.ClearMessages()

		response := f.Engineer.Request("scene", payload{"action": "recall", "id": id})
		f.Settle()

		assert.Equal(t, "recording_in_progress", response["error"])
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}
