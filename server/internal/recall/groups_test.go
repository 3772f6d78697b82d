package recall_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/project/projecttest"
)

// cancelRecallBeforeIncreases cancels while the recall is still lowering the tracks.
func cancelRecallBeforeIncreases(f *fixture, changes payload) {
	setTrackFaders(f, -20)
	id := f.StoreScene("Verse")
	setTrackFaders(f, 0)
	setAll(f, changes)
	f.StartRecall(id, nil)
	f.Engineer.Call("scene", payload{"action": "cancelRecall"})
	f.Settle()
}

func TestCancelKeepsDcaWhoseMembersDidNotMove(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.dcaIds", []int{1})

		cancelRecallBeforeIncreases(f, payload{"dcas.1.fader": 0})
		setAll(f, payload{"dcas.1.faderDb": 0})

		assert.Equal(t, 0, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestCancelKeepsMuteGroupWhoseMembersStayMuted(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.muteGroupIds", []int{1})

		cancelRecallBeforeIncreases(f, payload{"muteGroups.1.on": true})

		assert.Equal(t, true, f.Engineer.Get("muteGroups.1.on"))
	})
}

func TestCancelDoesNotLeaveDcaBelowItsMembers(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		for number := 1; number <= 24; number++ {
			f.Engineer.Set(fmt.Sprintf("tracks.%d.dcaIds", number), []int{1})
		}
		setAll(f, payload{"dcas.1.faderDb": -30})
		id := f.StoreScene("Verse")
		setAll(f, payload{"dcas.1.faderDb": 0})
		f.StartRecall(id, nil)
		bridgetest.Wait(partOfRecall)

		f.Engineer.Call("scene", payload{"action": "cancelRecall"})
		setAll(f, payload{"dcas.1.faderDb": 0})

		assert.Equal(t, 0, f.Console.GetRaw("tracks.24.fader"))
	})
}

func TestUndoHoldsNoLevelForBusThatWasMovedSince(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id := f.StoreScene("Verse")
		setAll(f, payload{"aux.1.mute": true})
		f.Recall(id, nil)
		setAll(f, payload{"aux.1.faderDb": -20})

		undoRecall(f)

		f.Hub.Loop.Call(func() { assert.Empty(t, f.Hub.Values.ListPaths("held.")) })
	})
}
