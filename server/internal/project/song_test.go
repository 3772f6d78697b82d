package project_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/recorder/recordertest"
)

const firstSongName = "Demo"

// songLoadDelays make the background reads reach the changed faders both before and after they reach the song's name.
var songLoadDelays = []time.Duration{0, 200 * time.Millisecond, 400 * time.Millisecond, 600 * time.Millisecond, 800 * time.Millisecond}

// loadSong replaces the console's song, whose input faders are all at raw, without reporting it.
func loadSong(f *fixture, name string, raw int) {
	f.Console.SetView("song.name", name)
	for number := 1; number <= 24; number++ {
		f.Console.SetRaw(fmt.Sprintf("inputs.%d.fader", number), raw)
	}
	f.WaitForSync()
}

func TestAnotherSongNeverOverwritesStoredMix(t *testing.T) {
	for _, delay := range songLoadDelays {
		projecttest.Run(t, func(t *testing.T, f *fixture) {
			id := f.CreateProject("Gig")
			expected := loadProject(t, f, id).Mix
			bridgetest.Wait(delay)

			loadSong(f, "Other", -300)
			f.Restart()

			assert.Equal(t, "otherSong", f.Engineer.Get("project.mixState"))
			assert.True(t, expected.Equals(loadProject(t, f, id).Mix), "delay %s", delay)
		})
	}
}

func TestMarkersOfProjectAreMissingFromAnotherSong(t *testing.T) {
	options := bridgetest.Options{Prepare: func(c *consoletest.Console) { recordertest.Attach(c, recordertest.Marker{Time: 30000, Name: "Verse"}) }}
	for _, delay := range songLoadDelays {
		projecttest.RunWithOptions(t, options, func(t *testing.T, f *fixture) {
			f.CreateProject("Gig")
			f.Settle()
			bridgetest.Wait(delay)

			recordertest.Attach(f.Console)
			loadSong(f, "Other", -300)

			assert.Equal(t, 1.0, f.Engineer.Call("project", payload{"action": "preview"})["missingMarkerCount"], "delay %s", delay)
		})
	}
}

func TestMoveJustBeforeSongChangeIsSaved(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		f.Console.MovePanel("inputs.1.fader", -45)

		loadSong(f, "Other", -300)

		assert.Equal(t, -45, loadFader(t, f, id))
	})
}

func TestLoadingKnownSongOpensItsProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.CreateProject("Gig")
		loadSong(f, "Other", -300)
		f.CreateProject("Rehearsal")

		loadSong(f, firstSongName, 0)

		assert.Equal(t, "Gig", f.Engineer.Get("project.name"))
		assert.Equal(t, "following", f.Engineer.Get("project.mixState"))
	})
}

func TestReplugKeepsProjectThatEngineerOpened(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		gigID := f.CreateProject("Gig")
		loadSong(f, "Other", -300)
		f.CreateProject("Rehearsal")
		openProject(f, gigID)

		f.Console.Unplug()
		f.Replug()

		assert.Equal(t, "Gig", f.Engineer.Get("project.name"))
	})
}

func TestProjectFollowsSameSongAgainAfterReplug(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		f.Console.Unplug()
		f.Console.SetRaw("inputs.1.fader", -70)

		f.Replug()

		assert.Equal(t, -70, loadFader(t, f, id))
		assert.Equal(t, []string{"Before resync"}, f.ListNames("scenes"))
	})
}

func TestRoutingThatConsoleLostStaysInProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		f.Console.Unplug()
		f.Console.SetRaw("inputs.1.mainSend", 0)

		f.Replug()

		assert.Equal(t, []any{"routing"}, f.Engineer.Get("project.unsentParts"))
		assert.Equal(t, 1, *loadProject(t, f, id).Routing.Channels["inputs.*.mainSend"][0])
	})
}

func TestProjectCreatedWithoutConsoleTakesFirstSong(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Console.Unplug()
		id := f.CreateProject("Gig")

		f.Replug()

		assert.Equal(t, firstSongName, loadProject(t, f, id).SongName)
	})
}

func TestModelWithoutReadBackAsksAfterReconnect(t *testing.T) {
	projecttest.RunWithOptions(t, bridgetest.Options{ModelID: "vs-1680"}, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		f.Engineer.Set("inputs.1.fader", 100)
		f.Settle()
		f.Console.Unplug()
		f.Replug()

		f.Console.MovePanel("inputs.1.fader", -906)
		f.WaitForSync()

		assert.Equal(t, "unreadable", f.Engineer.Get("project.mixState"))
		assert.Equal(t, 0, loadFader(t, f, id))
	})
}
