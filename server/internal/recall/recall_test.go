package recall_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/project/projecttest"
)

func TestRecallRestoresLevelBetweenSteps(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		setAll(f, payload{"inputs.1.faderDb": -33.3})
		id := f.StoreScene("Verse")
		setAll(f, payload{"inputs.1.faderDb": -33.2})

		f.Recall(id, nil)

		assert.Equal(t, -333, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestRecallWritesOnlyDifferencesWithDecreasesFirstAndIncreasesLast(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		setAll(f, payload{"inputs.1.faderDb": -20, "inputs.2.pan": 30, "inputs.3.faderDb": 6})

		f.Recall(id, nil)

		assert.Equal(t, []string{"inputs.3.fader", "inputs.2.pan", "inputs.1.fader"}, f.Console.ListWrittenPaths())
	})
}

func TestRecallStaysWithinItsScopes(t *testing.T) {
	changedPaths := map[string]string{
		"faders": "inputs.1.pan", "mutes": "inputs.1.mute", "eq": "inputs.1.eq.bands.2.gainDb",
		"dynamics": "inputs.1.dyn.on", "sends": "inputs.1.sends.3", "effects": "effects.1.params.0",
	}
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		for _, path := range changedPaths {
			f.Console.MovePanel(path, 1)
		}
		f.Settle()
		for scope, path := range changedPaths {
			f.Console.ClearMessages()

			f.Recall(id, payload{"scopes": []string{scope}})

			assert.Equal(t, []string{path}, f.Console.ListWrittenPaths(), scope)
		}
	})
}

func TestRecallRefusesUnknownScope(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		response := f.Engineer.Request("scene", payload{"action": "recall", "id": f.StoreScene("Verse"), "scopes": []string{"phantom"}})

		assert.Equal(t, "invalid_request", response["error"])
	})
}

func TestSceneHoldsNoTrackStatusVTrackSoloOrRouting(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		for path, raw := range map[string]int{"tracks.1.status": 2, "tracks.1.activeVTrack": 5, "inputs.1.solo": 1, "inputs.1.mainSend": 0} {
			f.Console.MovePanel(path, raw)
		}
		f.Settle()

		f.Recall(id, payload{"scopes": []string{"faders", "mutes", "eq", "dynamics", "sends", "effects", "routing", "vTracks"}})

		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestPreviewListsChangesAndWritesNothing(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		setAll(f, payload{"inputs.1.faderDb": -12.5})

		preview := f.Engineer.Call("scene", payload{"action": "preview", "id": id})
		f.Settle()

		change := payload{"path": "inputs.1.fader", "from": -12.5, "to": 0.0}
		assert.Equal(t, payload{"faders": payload{"count": 1.0, "changes": []any{change}}}, preview["scopes"])
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestRecallLeavesSafeChannelAndItsPartnerAlone(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		f.Engineer.Set("inputs.1.linkedTo", "inputs.2")
		setAll(f, payload{"inputs.1.faderDb": -20, "inputs.3.faderDb": -20, "safeChannelIds": []string{"inputs.1"}})

		f.Recall(id, nil)

		assert.Equal(t, []string{"inputs.3.fader"}, f.Console.ListWrittenPaths())
	})
}

func TestRecallLeavesClaimedBusAlone(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		setAll(f, payload{"inputs.1.sends.5": 80, "inputs.1.sendPans.3": 20, "aux.5.fader": 60, "inputs.1.sends.3": 80})
		f.ClaimBus("Drummer", 5)

		response := f.Recall(id, nil)

		assert.Equal(t, []string{"inputs.1.sends.3"}, f.Console.ListWrittenPaths())
		assert.Equal(t, 3, getSkipCount(response, "claimedBus"))
	})
}

func TestRecallRestoresGainOfBandThatWasOff(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.eq.bands.2.gainDb", 7.5)
		f.Engineer.Set("inputs.1.eq.bands.2.on", false)
		id := f.StoreScene("Verse")
		f.Engineer.Set("inputs.1.eq.bands.2.on", true)
		setAll(f, payload{"inputs.1.eq.bands.2.gainDb": -3})

		f.Recall(id, nil)
		setAll(f, payload{"inputs.1.eq.bands.2.on": true})

		assert.Equal(t, 75, f.Console.GetRaw("inputs.1.eq.bands.2.gainDb"))
	})
}

func TestRecallRestoresMuteGroupThatCanBeReleased(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.muteGroupIds", []int{1})
		f.Engineer.Set("muteGroups.1.on", true)
		id := f.StoreScene("Verse")
		setAll(f, payload{"muteGroups.1.on": false})

		f.Recall(id, nil)
		assert.Equal(t, true, f.Engineer.Get("muteGroups.1.on"))
		setAll(f, payload{"muteGroups.1.on": false})

		assert.Equal(t, false, f.Console.GetView("inputs.1.mute"))
	})
}

func TestRecallOfFadersKeepsBusMutedAtStoredLevel(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("aux.1.faderDb", -6)
		id := f.StoreScene("Verse")
		f.Engineer.Set("aux.1.faderDb", -20)
		setAll(f, payload{"aux.1.mute": true})

		f.Recall(id, payload{"scopes": []string{"faders"}})

		assert.Empty(t, f.Console.ListWrittenPaths())
		assert.Equal(t, -6.0, f.Engineer.Get("aux.1.faderDb"))
	})
}

func TestRecallOfMutesUnmutesBusAtCurrentLevel(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		f.Engineer.Set("aux.1.faderDb", -20)
		setAll(f, payload{"aux.1.mute": true})

		f.Recall(id, payload{"scopes": []string{"mutes"}})

		assert.Equal(t, -200, f.Console.GetRaw("aux.1.fader"))
	})
}

func TestRecallRestoresAlgorithmNameAndParameters(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		setAll(f, payload{"effects.1.params.3": 321})
		expected := f.Console.TakeSnapshot()
		id := f.StoreScene("Verse")
		selectAlgorithm(f, 1, 0)
		f.Console.SetView("effects.1.presetName", "Hall")
		f.WaitForSync()

		f.Recall(id, nil)

		actual := f.Console.TakeSnapshot()
		for _, path := range []string{"effects.1.algorithm", "effects.1.presetName", "effects.1.params.3"} {
			assert.Equal(t, expected[path], actual[path], path)
		}
	})
}

func TestRecallLoadsSecondProcessorOnlyOnceFirstHasReleasedIt(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		startChainedRecall(f)

		f.WaitForRecall()

		expected := []string{"effects.1.algorithm", "effects.1.presetName", "effects.2.algorithm", "effects.2.presetName"}
		assert.Equal(t, expected, f.Console.ListWrittenPaths())
	})
}
