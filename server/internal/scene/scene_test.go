package scene_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/scene"
)

type (
	payload = bridgetest.Payload
	fixture = projecttest.Fixture
)

// changeWhileUnplugged sets a fader that the bridge finds only when it reads the console again.
func changeWhileUnplugged(f *fixture, raw int) {
	f.Console.Unplug()
	f.Console.SetRaw("inputs.1.fader", raw)
	f.Replug()
}

func TestSceneStoredBeforeAnyProjectSurvivesRestart(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")

		f.Restart()

		assert.Equal(t, []string{id}, f.ListField("scenes", "id"))
	})
}

func TestSceneNameIsRequiredAndLimited(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		for name, code := range map[string]string{" ": "name_required", strings.Repeat("鼓", 61): "limit_reached"} {
			assert.Equal(t, code, f.Engineer.Request("scene", payload{"action": "store", "name": name})["error"])
		}
		assert.Empty(t, f.ListNames("scenes"))
	})
}

func TestMusicianCannotRecallScene(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		response := f.Join(hub.Musician, "musician").Request("scene", payload{"action": "recall", "id": f.StoreScene("Verse")})

		assert.Equal(t, "forbidden", response["error"])
	})
}

func TestUnknownSceneIsNotFound(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		for _, action := range []string{"recall", "preview", "overwrite", "rename", "move", "delete"} {
			assert.Equal(t, "not_found", f.Engineer.Request("scene", payload{"action": action, "id": "missing", "name": "Verse"})["error"], action)
		}
	})
}

func TestOverwriteReplacesValues(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		f.Engineer.Set("inputs.1.faderDb", -5)

		f.Engineer.Call("scene", payload{"action": "overwrite", "id": id})
		f.Engineer.Set("inputs.1.faderDb", -30)
		f.Recall(id, nil)

		assert.Equal(t, -50, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestMoveRenameAndDeleteShowInList(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		introID, verseID, chorusID := f.StoreScene("Intro"), f.StoreScene("Verse"), f.StoreScene("Chorus")

		f.Engineer.Call("scene", payload{"action": "move", "id": chorusID, "index": 0})
		f.Engineer.Call("scene", payload{"action": "rename", "id": introID, "name": "Opening"})
		f.Engineer.Call("scene", payload{"action": "delete", "id": verseID})
		f.StoreScene("Outro")

		assert.Equal(t, []string{"Chorus", "Opening", "Outro"}, f.ListNames("scenes"))
	})
}

func TestStoreDuringSyncWaitsForWholeMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Console.SetRaw("tracks.24.fader", -240)
		f.Hub.Loop.Call(func() { assert.NoError(t, f.Hub.Console.Resync(console.ReasonOwnerRequest)) })

		id := f.StoreScene("Verse")

		assert.Equal(t, 0.0, f.Recall(id, nil)["changeCount"])
	})
}

func TestStoreWhileUnpluggedHoldsLastMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.faderDb", -8)
		f.Settle()
		f.Console.Unplug()

		id := f.StoreScene("Verse")
		changeWhileUnplugged(f, 0)
		f.Recall(id, nil)

		assert.Equal(t, -80, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestResyncThatReplacesMixStoresItAsAutomaticScene(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		changeWhileUnplugged(f, -300)
		assert.Equal(t, []string{"resync"}, f.ListField("scenes", "automaticReason"))

		f.Recall(f.ListField("scenes", "id")[0], nil)

		assert.Equal(t, 0, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestResyncThatChangesNothingStoresNoScene(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		changeWhileUnplugged(f, 0)

		assert.Empty(t, f.ListNames("scenes"))
	})
}

func TestPanelRecallStoresWholeEarlierMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		expected := f.Console.TakeSnapshot()
		for number := 1; number <= 24; number++ {
			f.Console.SetRaw(fmt.Sprintf("inputs.%d.fader", number), -100)
		}
		bridgetest.Wait(time.Minute)
		assert.Equal(t, []string{"consoleScene"}, f.ListField("scenes", "automaticReason"))

		f.Recall(f.ListField("scenes", "id")[0], nil)

		assert.Equal(t, expected, f.Console.TakeSnapshot())
	})
}

func TestOnlyTwentyAutomaticScenesAreKeptBesideRenamedOne(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		changeWhileUnplugged(f, -500)
		f.Engineer.Call("scene", payload{"action": "rename", "id": f.ListField("scenes", "id")[0], "name": "Keeper"})

		for index := range scene.MaxAutomaticCount + 2 {
			changeWhileUnplugged(f, -index)
		}

		assert.Len(t, f.ListNames("scenes"), scene.MaxAutomaticCount+1)
		assert.Contains(t, f.ListNames("scenes"), "Keeper")
	})
}
