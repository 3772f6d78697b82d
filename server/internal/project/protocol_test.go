package project_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/roland"
)

// These tests send the documented payloads and nothing else, as a client without the web console would.

func TestPlainEngineerCreatesProjectAndRecallsScene(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		projectID := f.Engineer.Call("project", payload{"action": "create", "name": "Gig"})["id"]
		f.Engineer.Set("tracks.3.fader", 64)
		sceneID := f.Engineer.Call("scene", payload{"action": "store", "name": "Verse"})["id"]
		f.Engineer.Set("tracks.3.fader", 10)

		f.Engineer.Call("scene", payload{"action": "recall", "id": sceneID})
		f.Settle()

		assert.Equal(t, projectID, f.Engineer.Get("project.id"))
		assert.Equal(t, roland.ConvertStepToLevel(64), f.Console.GetRaw("tracks.3.fader"))
	})
}

func TestPlainMusicianSavesAndRecallsMixBeforeAnyProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		musician := f.ClaimBus("Drummer", 5)
		musician.Call("monitor", payload{"action": "set", "meLevel": 127, "bandLevel": 60, "trims": payload{"inputs.1": 20}})
		f.WaitForSync()
		expected := f.Console.GetRaw("inputs.1.sends.5")
		id := musician.Call("monitor", payload{"action": "save", "name": "Verse"})["id"]
		musician.Call("monitor", payload{"action": "set", "meLevel": 0, "trims": payload{"inputs.1": 0}})
		f.Settle()
		require.NotEqual(t, expected, f.Console.GetRaw("inputs.1.sends.5"))

		musician.Call("monitor", payload{"action": "recall", "id": id})
		f.Settle()

		assert.Equal(t, expected, f.Console.GetRaw("inputs.1.sends.5"))
	})
}
