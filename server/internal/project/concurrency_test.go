package project_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/project/projecttest"
)

func TestNewProjectFollowsMoveMadeWhileItWasCreated(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.DispatchWhileDiskIsBusy(
			projecttest.Request{Client: f.Engineer, Event: "project", Payload: `{"action":"create","name":"Gig"}`},
			projecttest.Request{Client: f.Engineer, Event: "set", Payload: `{"path":"inputs.1.fader","v":10}`},
		)

		assert.Equal(t, "following", f.Engineer.Get("project.mixState"))
	})
}

func TestSavesMadeWhileProjectIsDeletedJoinTheNextOne(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.CreateProject("Gig")
		id := f.CreateProject("Rehearsal")
		drummer := f.ClaimBus("Drummer", 5)

		f.DispatchWhileDiskIsBusy(
			projecttest.Request{Client: f.Engineer, Event: "project", Payload: `{"action":"delete","id":"` + id + `"}`},
			projecttest.Request{Client: drummer, Event: "monitor", Payload: `{"action":"save","name":"Verse"}`},
			projecttest.Request{Client: f.Engineer, Event: "routing", Payload: `{"action":"save","name":"Tracking"}`},
		)

		assert.Len(t, drummer.Get("monitor.mixes"), 1)
		assert.Equal(t, []string{"Tracking"}, f.ListNames("routing.profiles"))
	})
}

func TestProjectCreatedDuringRecallFollowsOnceItEnds(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		for number := 1; number <= 24; number++ {
			for _, path := range []string{"tracks.%d.fader", "inputs.%d.fader", "inputs.%d.sends.8"} {
				f.Engineer.Set(fmt.Sprintf(path, number), 10)
			}
		}
		f.WaitForSync()
		f.StartRecall(id, nil)

		f.CreateProject("Gig")
		f.WaitForRecall()

		assert.Equal(t, "following", f.Engineer.Get("project.mixState"))
	})
}

func TestUndoOfEarlierSendKeepsMixOfReopenedProject(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := createGigOnOtherSong(f)
		sendProject(f, nil)
		sendProject(f, []string{"routing"})
		expected := loadProject(t, f, id).Mix
		f.CreateProject("Rehearsal")
		f.Engineer.Set("inputs.1.fader", 10)
		openProject(f, id)

		f.Engineer.Call("scene", payload{"action": "undoRecall"})
		f.WaitForRecall()

		assert.True(t, expected.Equals(loadProject(t, f, id).Mix))
	})
}

func TestBurstOfRoutingSavesIsStoredInFull(t *testing.T) {
	const saveCount = 150
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		save := projecttest.Request{Client: f.Engineer, Event: "routing", Payload: `{"action":"save","name":"Tracking"}`}

		f.DispatchWhileDiskIsBusy(slices.Repeat([]projecttest.Request{save}, saveCount)...)

		assert.Equal(t, saveCount, len(f.ListNames("routing.profiles")))
	})
}
