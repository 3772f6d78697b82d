package routing_test

import (
	"fmt"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/routing"
)

func (f fixture) saveProfile(name string) string {
	return f.engineer.Call("routing", payload{"action": "save", "name": name})["id"].(string)
}

func (f fixture) requestProfile(action, id string) payload {
	return f.engineer.Request("routing", payload{"action": action, "id": id})
}

func listProfileNames(client *bridgetest.Client) []string {
	var names []string
	for _, summary := range client.Get("routing.profiles").([]any) {
		names = append(names, summary.(payload)["name"].(string))
	}
	return names
}

func TestProfileRestoresEveryConsoleValue(t *testing.T) {
	initial := views{"inputs.1.inserts.1": "series", "aux.2.recordTrack": "tracks.24", "tracks.9.mainSend": true}
	for _, modelID := range []string{"vs-2480", "vs-2400cd"} {
		t.Run(modelID, func(t *testing.T) {
			runWithModel(t, modelID, initial, func(t *testing.T, f fixture) {
				expected := f.Console.TakeSnapshot()
				id := f.saveProfile("Tracking")
				for number := 1; number <= 24; number++ {
					f.engineer.Set(fmt.Sprintf("inputs.%d.recordTrack", number), "tracks.2")
					f.engineer.Set(fmt.Sprintf("tracks.%d.dirSends.8", number), true)
				}
				f.engineer.Set("inputs.1.inserts.1", "off")
				f.engineer.Set("aux.2.recordTrack", "off")
				f.engineer.Set("tracks.9.mainSend", false)
				f.Settle()

				assert.NotContains(t, f.requestProfile("load", id), "error")
				assert.Equal(t, expected, f.Console.TakeSnapshot())
			})
		})
	}
}

func TestLoadWritesOnlyWhatThePreviewLists(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.engineer.Set("inputs.7.recordTrack", "tracks.2")
		f.Settle()
		f.Console.ClearMessages()

		preview := f.requestProfile("preview", id)
		f.requestProfile("load", id)

		assert.Equal(t, []any{payload{"path": "inputs.7.recordTrack", "from": "tracks.2", "to": "off"}}, preview["changes"])
		assert.Equal(t, []string{"inputs.7.recordTrack"}, f.listWrittenPaths())
	})
}

func TestLoadSkipsAPatchThatIsIllegalNow(t *testing.T) {
	runWith(t, views{"inputs.1.inserts.1": "left"}, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.engineer.Set("inputs.1.inserts.1", "off")
		f.Console.MovePanel("inputs.1.consoleLink", 1)
		f.Settle()

		assert.Equal(t, payload{"changeCount": 0.0, "skippedCount": 1.0}, f.requestProfile("load", id))
	})
}

func TestLoadReversesAnEffectChain(t *testing.T) {
	runWith(t, views{"fxReturns.1.source": "dirs.1", "fxReturns.2.dirSends.1": true, "fxReturns.1.dirSends.2": true}, func(t *testing.T, f fixture) {
		id := f.saveProfile("Second into first")
		f.engineer.Set("fxReturns.1.source", "off")
		f.engineer.Set("fxReturns.2.source", "dirs.2")

		assert.Equal(t, payload{"changeCount": 2.0, "skippedCount": 0.0}, f.requestProfile("load", id))
	})
}

func TestLoadReportsWritesThatTheConsoleLost(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.engineer.Set("inputs.7.recordTrack", "tracks.2")
		f.Settle()
		f.Console.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool { return !message.IsRequest }})

		assert.Equal(t, "profile_load_incomplete", f.requestProfile("load", id)["error"])
	})
}

func TestProfileSavedDuringAnAuxSoloLeavesTheMonitorSource(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		f.engineer.Set("aux.5.solo", true)
		id := f.saveProfile("Tracking")
		f.engineer.Set("aux.5.solo", false)

		assert.Empty(t, f.requestProfile("preview", id)["changes"])
	})
}

func TestProfileOfAnotherModelIsRefused(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.Console.Unplug()
		f.Console = consoletest.New("vs-2400cd", 4)
		f.Replug()

		assert.Equal(t, "profile_other_model", f.requestProfile("load", id)["error"])
	})
}

func TestRenamedProfileSurvivesARestart(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		f.engineer.Call("routing", payload{"action": "rename", "id": f.saveProfile("Tracking"), "name": " Запись "})

		f.Restart()

		assert.Equal(t, []string{"Запись"}, listProfileNames(f.Join(hub.Engineer, "engineer")))
	})
}

func TestDeleteRemovesOnlyThatProfile(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.saveProfile("Mixdown")

		f.requestProfile("delete", id)

		assert.Equal(t, []string{"Mixdown"}, listProfileNames(f.engineer))
	})
}

func TestUnknownProfileIsNotFound(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		for _, action := range []string{"preview", "load", "rename", "delete"} {
			assert.Equal(t, "not_found", f.engineer.Request("routing", payload{"action": action, "id": "", "name": "Mixdown"})["error"], action)
		}
	})
}

func TestListFollowsTheOpenProject(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		f.engineer.Call("project", payload{"action": "create", "name": "Album"})
		f.saveProfile("Tracking")

		f.engineer.Call("project", payload{"action": "create", "name": "Gig"})
		f.Settle()

		assert.Empty(t, listProfileNames(f.engineer))
	})
}

func TestSaveIsRefusedWhileDisconnected(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		f.Console.Unplug()
		f.Settle()

		assert.Equal(t, "console_disconnected", f.engineer.Request("routing", payload{"action": "save", "name": "Tracking"})["error"])
	})
}

func TestSavePastTheLimitIsRefused(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		for index := range routing.MaxProfileCount {
			profile := routing.Profile{ID: strconv.Itoa(index), Patches: views{}}
			err := f.Store.CreateRoutingProfile(t.Context(), profile)
			require.NoError(t, err)
		}

		response := f.engineer.Request("routing", payload{"action": "save", "name": "Tracking"})

		assert.Equal(t, payload{"error": "limit_reached", "limit": "routingProfiles", "maximum": 500.0}, response)
	})
}

func TestOneUndoRevertsALoad(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Tracking")
		f.engineer.Set("inputs.7.recordTrack", "tracks.2")
		f.engineer.Set("outputs.phones1.source", "monitor")
		f.Settle()
		expected := f.Console.TakeSnapshot()
		require.NotContains(t, f.requestProfile("load", id), "error")

		f.engineer.Call("history", payload{"action": "undo"})
		f.Settle()

		assert.Equal(t, expected, f.Console.TakeSnapshot())
	})
}
