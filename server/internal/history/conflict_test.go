package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAnotherSongLoadedWhileDisconnectedClearsTheHistory(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, 0)
		f.Settle()
		f.Console.Unplug()
		f.Console.StoreBytes(f.Console.Profile.FindParameter("song.createdAt").Address, []byte{1, 2})
		f.Replug()
		assert.Equal(t, "history_empty", f.engineer.Request("history", undo)["error"])
	})
}

func TestUndoneUnlinkNeverEndsAColleaguesLink(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.linkedTo", "inputs.3")
		f.engineer.Set("inputs.2.linkedTo", nil)
		f.colleague.Set("inputs.3.linkedTo", "inputs.4")
		f.engineer.Call("history", undo)
		f.engineer.Set("inputs.2.linkedTo", "inputs.1")
		assert.Equal(t, "inputs.4", f.engineer.Get("inputs.3.linkedTo"))
	})
}

func TestUndoNeverExceedsTheGainLimitOfAColleaguesAutoGain(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dyn.comp.autoGain", false)
		f.engineer.Set("inputs.1.dyn.comp.gainDb", 20)
		f.engineer.Set("inputs.1.dyn.comp.gainDb", 3)
		f.colleague.Set("inputs.1.dyn.comp.autoGain", true)
		f.engineer.Request("history", undo)
		assert.Equal(t, 3.0, f.engineer.Get("inputs.1.dyn.comp.gainDb"))
	})
}

func TestUndoNeverTurnsAutoGainOnAboveItsGainLimit(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dyn.comp.autoGain", true)
		f.engineer.Set("inputs.1.dyn.comp.autoGain", false)
		f.Settle()
		f.Console.MovePanel("inputs.1.dyn.comp.gainDb", 200)
		f.Settle()
		f.engineer.Request("history", undo)
		assert.Equal(t, false, f.engineer.Get("inputs.1.dyn.comp.autoGain"))
	})
}
