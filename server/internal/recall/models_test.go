package recall_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/roland"
)

func runOnVS1680(t *testing.T, test func(t *testing.T, f *fixture)) {
	t.Helper()
	projecttest.RunWithOptions(t, bridgetest.Options{ModelID: "vs-1680"}, test)
}

func swapConsole(f *fixture, modelID string, effectCount int) {
	f.Console.Unplug()
	f.Console = consoletest.New(modelID, effectCount)
	f.Replug()
	f.WaitForSync()
	f.Console.ClearMessages()
}

func TestSceneOverControlChangeHoldsOnlyKnownValues(t *testing.T) {
	runOnVS1680(t, func(t *testing.T, f *fixture) {
		setAll(f, payload{"tracks.1.fader": 90})
		id := f.StoreScene("Verse")
		setAll(f, payload{"tracks.1.fader": 20, "tracks.2.fader": 20})

		f.Recall(id, nil)

		assert.Equal(t, []string{"tracks.1.fader"}, f.Console.ListWrittenPaths())
		assert.Equal(t, 90, f.Console.GetView("tracks.1.fader"))
	})
}

func TestRecallNeverDisarmsTrackThroughItsMute(t *testing.T) {
	const record = 2
	runOnVS1680(t, func(t *testing.T, f *fixture) {
		f.Console.MovePanel("tracks.1.mute", 1)
		f.Settle()
		id := f.StoreScene("Verse")
		f.Console.MovePanel("tracks.1.status", record)
		f.Settle()

		response := f.Recall(id, payload{"includesUnverifiedMutes": true, "isConfirmed": true})

		assert.Equal(t, 1, getSkipCount(response, "armedTrack"))
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestPlainRecallSkipsMuteOfTrackWithUnknownStatus(t *testing.T) {
	runOnVS1680(t, func(t *testing.T, f *fixture) {
		f.Console.MovePanel("tracks.1.mute", 1)
		f.Settle()
		id := f.StoreScene("Verse")
		swapConsole(f, "vs-1680", 4)

		response := f.Recall(id, nil)

		assert.Equal(t, 1, getSkipCount(response, "unverifiedMute"))
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestSceneFromAnotherModelSaysWhatItSkips(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		swapConsole(f, "vs-1680", 4)

		preview := f.Engineer.Call("scene", payload{"action": "preview", "id": id})

		assert.Equal(t, "VS-2480", preview["otherModelName"])
		assert.Subset(t, preview["skipped"].(payload)["otherModel"].(payload)["scopes"], []string{"eq", "dynamics", "sends"})
	})
}

func TestSceneFromAnotherModelSetsFadersButNoBusOfAnotherKind(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		setAll(f, payload{"tracks.1.fader": 70, "tracks.1.sends.2": 100})
		id := f.StoreScene("Verse")
		swapConsole(f, "vs-1680", 4)

		f.Recall(id, nil)

		assert.Equal(t, 70, f.Console.GetView("tracks.1.fader"))
		for _, path := range []string{"tracks.1.sends.2", "aux.2.fader", "fxReturns.5.fader"} {
			assert.NotContains(t, f.Console.ListWrittenPaths(), path)
		}
	})
}

func TestRecallSkipsProcessorsThatAreNotFitted(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		swapConsole(f, "vs-2400cd", 2)

		assert.Equal(t, 2, getSkipCount(f.Recall(id, nil), "effectUnavailable"))
	})
}

func TestRecallWritesNothingToModelWithoutMixerAddresses(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		swapConsole(f, "vs-2000", 2)

		assert.Equal(t, 0.0, f.Recall(id, nil)["changeCount"])
	})
}

func TestRecallWritesOnlyTheChangedFaderOnEachModel(t *testing.T) {
	for _, modelID := range []string{"vs-2400cd", "vs-1880", "vs-890", "vs-880ex", "vsr-880"} {
		t.Run(modelID, func(t *testing.T) {
			projecttest.RunWithOptions(t, bridgetest.Options{ModelID: modelID, EffectCount: 2}, func(t *testing.T, f *fixture) {
				setAll(f, payload{"tracks.1.fader": 90, "tracks.2.fader": 70})
				id := f.StoreScene("Verse")
				setAll(f, payload{"tracks.1.fader": 20})

				f.Recall(id, nil)

				assert.Equal(t, []string{"tracks.1.fader"}, f.Console.ListWrittenPaths())
				assert.Equal(t, roland.ConvertStepToLevel(90), f.Console.GetRaw("tracks.1.fader"))
			})
		})
	}
}
