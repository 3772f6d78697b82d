package project_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/project"
	"longthrow/server/internal/project/projecttest"
)

type (
	payload = bridgetest.Payload
	fixture = projecttest.Fixture
)

func openProject(f *fixture, id string) {
	f.Engineer.Call("project", payload{"action": "open", "id": id})
}

// loadProject returns the project as the database holds it.
func loadProject(t *testing.T, f *fixture, id string) project.Project {
	stored, err := f.Store.FindProject(t.Context(), id)
	require.NoError(t, err)
	return stored
}

// loadFader returns the raw level of input 1 in the stored project.
func loadFader(t *testing.T, f *fixture, id string) int {
	return *loadProject(t, f, id).Mix.Channels["inputs.*.fader"][0]
}

func countMonitorMixes(t *testing.T, f *fixture, id string) int {
	mixes, err := f.Store.ListMonitorMixes(t.Context(), id)
	require.NoError(t, err)
	return len(mixes)
}

func TestCreateOpensProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")

		assert.Equal(t, id, f.Engineer.Get("project.id"))
		assert.Equal(t, "Gig", f.Engineer.Get("project.name"))
		assert.Equal(t, "following", f.Engineer.Get("project.mixState"))
	})
}

func TestFirstProjectAdoptsEarlierWork(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.name", "Kick")
		f.StoreScene("Soundcheck")
		f.ClaimBus("Drummer", 5).Call("monitor", payload{"action": "save", "name": "Loud"})

		id := f.CreateProject("Gig")

		assert.Equal(t, "Kick", f.Engineer.Get("inputs.1.name"))
		assert.Equal(t, []string{"Soundcheck"}, f.ListNames("scenes"))
		assert.Equal(t, 1, countMonitorMixes(t, f, id))
	})
}

func TestSceneSentRightAfterCreateBelongsToNewProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.CreateProject("Rehearsal")

		f.Hub.Dispatch(f.Engineer.Client, "project", []byte(`{"action":"create","name":"Gig"}`), nil)
		f.StoreScene("Verse")

		assert.Equal(t, "Gig", f.Engineer.Get("project.name"))
		assert.Equal(t, []string{"Verse"}, f.ListNames("scenes"))
	})
}

func TestOpenProjectSavesItself(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")

		f.Console.MovePanel("inputs.1.fader", -123)
		f.Engineer.Set("inputs.1.name", "Kick")
		f.Settle()

		assert.Equal(t, -123, loadFader(t, f, id))
		assert.JSONEq(t, `"Kick"`, string(loadProject(t, f, id).Layout["inputs.1.name"]))
	})
}

func TestOpeningBringsBackNamesAndScenesButChangesNoSound(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		gigID := f.CreateProject("Gig")
		f.StoreScene("Verse")
		f.Engineer.Set("inputs.1.name", "Kick")
		f.Engineer.Set("inputs.1.linkedTo", "inputs.2")
		f.CreateProject("Rehearsal")
		f.Engineer.Set("inputs.1.linkedTo", nil)
		f.Engineer.Set("inputs.1.name", "Cajon")
		f.Engineer.Set("inputs.1.faderDb", -20)
		f.Settle()
		f.Console.ClearMessages()

		openProject(f, gigID)
		f.WaitForSync()

		assert.Equal(t, "Kick", f.Engineer.Get("inputs.1.name"))
		assert.Equal(t, []string{"Verse"}, f.ListNames("scenes"))
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestOpenedProjectKeepsItsMixWhileConsoleDiffers(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		gigID := f.CreateProject("Gig")
		f.CreateProject("Rehearsal")
		f.Engineer.Set("inputs.1.faderDb", -20)

		openProject(f, gigID)
		f.Engineer.Set("inputs.1.faderDb", -30)
		f.Restart()

		assert.Equal(t, "differs", f.Engineer.Get("project.mixState"))
		assert.Equal(t, 0, loadFader(t, f, gigID))
	})
}

func TestRenameSurvivesLaterSaves(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		rehearsalID, gigID := f.CreateProject("Rehearsal"), f.CreateProject("Gig")

		f.Engineer.Call("project", payload{"action": "rename", "id": rehearsalID, "name": "Monday"})
		f.Engineer.Call("project", payload{"action": "rename", "id": gigID, "name": "Friday"})
		f.Engineer.Set("inputs.1.faderDb", -20)
		f.Restart()

		assert.Equal(t, []string{"Friday", "Monday"}, f.ListNames("projects"))
	})
}

func TestDuplicateOutlivesItsSource(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		gigID := f.CreateProject("Gig")
		f.StoreScene("Verse")
		f.StoreScene("Chorus")
		f.ClaimBus("Drummer", 5).Call("monitor", payload{"action": "save", "name": "Loud"})
		f.Engineer.Set("inputs.1.faderDb", -20)

		copyID := f.Engineer.Call("project", payload{"action": "duplicate", "id": gigID, "name": "Tour"})["id"].(string)
		f.Engineer.Call("project", payload{"action": "delete", "id": gigID})

		assert.Equal(t, "Tour", f.Engineer.Get("project.name"))
		assert.Equal(t, []string{"Verse", "Chorus"}, f.ListNames("scenes"))
		assert.Equal(t, 1, countMonitorMixes(t, f, copyID))
		assert.Equal(t, -200, loadFader(t, f, copyID))
	})
}

func TestDeletingLastProjectDeletesItsRecordsAndKeepsNames(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		f.Engineer.Set("inputs.1.name", "Kick")
		sceneID := f.StoreScene("Verse")
		f.ClaimBus("Drummer", 5).Call("monitor", payload{"action": "save", "name": "Loud"})

		f.Engineer.Call("project", payload{"action": "delete", "id": id})

		assert.Equal(t, "", f.Engineer.Get("project.id"))
		assert.Equal(t, "not_found", f.Engineer.Request("scene", payload{"action": "recall", "id": sceneID})["error"])
		assert.Zero(t, countMonitorMixes(t, f, id))
		assert.Equal(t, "Kick", f.Engineer.Get("inputs.1.name"))
	})
}

func TestUnknownProjectIsNotFound(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		for _, action := range []string{"open", "rename", "duplicate", "delete", "preview", "send", "sendMarkers", "keepConsole"} {
			assert.Equal(t, "not_found", f.Engineer.Request("project", payload{"action": action, "id": "missing", "name": "Gig"})["error"], action)
		}
	})
}
