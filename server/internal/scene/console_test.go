package scene_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/recorder/recordertest"
)

func runWithRecorder(t *testing.T, test func(t *testing.T, f *fixture)) {
	t.Helper()
	projecttest.RunWithOptions(t, bridgetest.Options{Prepare: func(c *consoletest.Console) { recordertest.Attach(c) }}, test)
}

func recallConsoleScene(f *fixture, number int, isConfirmed bool) payload {
	return f.Engineer.Request("scene", payload{"action": "recallConsole", "number": number, "isConfirmed": isConfirmed})
}

func listProgramChanges(f *fixture) (messages []string) {
	for _, message := range f.Console.ListMessages() {
		if message.Status() == midi.StatusProgramChange {
			messages = append(messages, message.Hex())
		}
	}
	return messages
}

func TestEachModelRecallsItsLastSceneAndNoHigherOne(t *testing.T) {
	for _, model := range []struct {
		id         string
		sceneCount int
		message    string
	}{{"vs-2480", 100, "CF 63"}, {"vs-2400cd", 100, "CF 63"}, {"vs-2000", 96, "CF 5F"}, {"vs-1680", 8, "CF 07"}, {"vs-890", 8, "CF 07"}} {
		projecttest.RunWithOptions(t, bridgetest.Options{ModelID: model.id, EffectCount: 2}, func(t *testing.T, f *fixture) {
			assert.Equal(t, "invalid_request", recallConsoleScene(f, model.sceneCount+1, true)["error"], model.id)
			recallConsoleScene(f, model.sceneCount, true)
			f.Settle()

			assert.Equal(t, []string{model.message}, listProgramChanges(f), model.id)
		})
	}
}

func TestConsoleRecallAsksFirstAndNamesMusicians(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.ClaimBus("Drummer", 5)

		response := recallConsoleScene(f, 1, false)
		f.Settle()

		assert.Equal(t, "confirmation_required", response["error"])
		assert.Equal(t, []any{"Drummer"}, response["musicianNames"])
		assert.Empty(t, listProgramChanges(f))
	})
}

func TestConsoleRecallReadsNewMixAndKeepsEarlierOne(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		recallConsoleScene(f, 2, true)
		f.Console.SetRaw("tracks.24.fader", -60)
		f.WaitForSync()

		assert.Equal(t, -6.0, f.Engineer.Get("tracks.24.faderDb"))
		assert.Equal(t, []string{"Before console scene"}, f.ListNames("scenes"))
	})
}

func TestConsoleRecallWarnsDuringPlayback(t *testing.T) {
	runWithRecorder(t, func(t *testing.T, f *fixture) {
		f.Engineer.Call("transport", payload{"action": "play"})
		f.Settle()

		assert.Equal(t, true, recallConsoleScene(f, 1, false)["isRunning"])
	})
}

func TestConsoleRecallIsRefusedDuringTake(t *testing.T) {
	runWithRecorder(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("tracks.1.status", "record")
		f.Engineer.Call("transport", payload{"action": "record", "isConfirmed": true})
		f.Settle()

		assert.Equal(t, "recording_in_progress", recallConsoleScene(f, 1, true)["error"])
	})
}

func TestConsoleRecallIsRefusedWhileConsoleIgnoresProgramChange(t *testing.T) {
	ignoreScenes := func(c *consoletest.Console) { c.SetView("settings.sceneProgramChange", "Off") }
	projecttest.RunWithOptions(t, bridgetest.Options{Prepare: ignoreScenes}, func(t *testing.T, f *fixture) {
		assert.Equal(t, "console_setting", recallConsoleScene(f, 1, true)["error"])
	})
}

func TestConsoleSceneLabelSurvivesRestart(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("consoleScenes.3.label", " No drums ")

		f.Restart()

		assert.Equal(t, "No drums", f.Engineer.Get("consoleScenes.3.label"))
	})
}

func TestInvalidLabelOrSafeChannelIsRefused(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		assert.Equal(t, "unknown_path", f.Engineer.TrySet("consoleScenes.101.label", "Encore"))
		assert.Equal(t, "invalid_request", f.Engineer.TrySet("consoleScenes.1.label", 7))
		assert.Equal(t, "invalid_request", f.Engineer.TrySet("safeChannelIds", []string{"owner.consents"}))
	})
}
