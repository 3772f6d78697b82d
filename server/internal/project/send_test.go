package project_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/recorder/recordertest"
)

// createGigOnOtherSong stores a project with an armed track, then loads a song in which every part differs.
func createGigOnOtherSong(f *fixture) (id string) {
	f.Console.MovePanel("tracks.1.status", 2)
	f.Settle()
	id = f.CreateProject("Gig")
	f.Console.SetRaw("tracks.1.status", 1)
	f.Console.SetRaw("tracks.1.activeVTrack", 4)
	f.Console.SetRaw("tracks.1.mainSend", 0)
	loadSong(f, "Other", -300)
	f.Console.ClearMessages()
	return id
}

func sendProject(f *fixture, scopes []string) {
	f.Engineer.Call("project", payload{"action": "send", "scopes": scopes})
	f.WaitForRecall()
}

func TestSendWritesMixAndLeavesRoutingAndVTracksUnsent(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		createGigOnOtherSong(f)

		sendProject(f, nil)

		assert.Len(t, f.Console.ListWrittenPaths(), 24)
		assert.Equal(t, "following", f.Engineer.Get("project.mixState"))
		assert.Equal(t, []any{"routing", "vTracks"}, f.Engineer.Get("project.unsentParts"))
	})
}

func TestSendOfEverythingNeverArmsTrack(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		createGigOnOtherSong(f)

		sendProject(f, []string{"faders", "mutes", "eq", "dynamics", "sends", "effects", "routing", "vTracks"})

		assert.Subset(t, f.Console.ListWrittenPaths(), []string{"tracks.1.activeVTrack", "tracks.1.mainSend"})
		assert.Equal(t, "play", f.Console.GetView("tracks.1.status"))
		assert.Empty(t, f.Engineer.Get("project.unsentParts"))
	})
}

func TestPartialSendKeepsStoredMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := createGigOnOtherSong(f)

		sendProject(f, []string{"routing"})

		assert.Equal(t, 0, loadFader(t, f, id))
	})
}

func TestCancelledSendKeepsStoredMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := createGigOnOtherSong(f)
		expected := loadProject(t, f, id).Mix
		f.Engineer.Call("project", payload{"action": "send"})

		f.Engineer.Call("scene", payload{"action": "cancelRecall"})
		f.Settle()

		assert.True(t, expected.Equals(loadProject(t, f, id).Mix))
	})
}

func TestUndoneSendKeepsStoredMix(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := createGigOnOtherSong(f)
		sendProject(f, nil)

		f.Engineer.Call("scene", payload{"action": "undoRecall"})
		f.WaitForRecall()

		assert.Equal(t, -300, f.Console.GetRaw("inputs.1.fader"))
		assert.Equal(t, 0, loadFader(t, f, id))
		assert.Equal(t, "otherSong", f.Engineer.Get("project.mixState"))
	})
}

func TestKeepingConsoleMixStoresEarlierOneAsScene(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := createGigOnOtherSong(f)

		f.Engineer.Call("project", payload{"action": "keepConsole"})

		assert.Equal(t, -300, loadFader(t, f, id))
		assert.Contains(t, f.ListNames("scenes"), "Earlier project mix")
		assert.Empty(t, f.Console.ListWrittenPaths())
	})
}

func TestSendingMarkersAddsMissingOnesAndDeletesNone(t *testing.T) {
	verse, bridge := recordertest.Marker{Time: 30000, Name: "Verse"}, recordertest.Marker{Time: 90000, Name: "Bridge"}
	options := bridgetest.Options{Prepare: func(c *consoletest.Console) { recordertest.Attach(c, verse) }}
	projecttest.RunWithOptions(t, options, func(t *testing.T, f *fixture) {
		f.CreateProject("Gig")
		f.WaitForSync()
		otherRecorder := recordertest.Attach(f.Console, bridge)
		loadSong(f, "Other", 0)
		assert.Equal(t, 1.0, f.Engineer.Call("project", payload{"action": "preview"})["missingMarkerCount"])

		f.Engineer.Call("project", payload{"action": "sendMarkers"})
		f.Settle()

		assert.Equal(t, []recordertest.Marker{verse, bridge}, otherRecorder.ListMarkers())
	})
}
