package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/recorder/recordertest"
)

const (
	initialDb = -12.1
	fader1    = "inputs.1.faderDb"
	fader2    = "inputs.2.faderDb"
)

var (
	undo = bridgetest.Payload{"action": "undo"}
	redo = bridgetest.Payload{"action": "redo"}
)

// fixture is a running bridge with two engineers.
type fixture struct {
	*bridgetest.Harness
	engineer, colleague *bridgetest.Client
}

func runBridge(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	prepare := func(console *consoletest.Console) {
		for _, path := range []string{"inputs.1.fader", "inputs.2.fader", "aux.5.fader"} {
			console.SetRaw(path, initialDb*10)
		}
	}
	bridgetest.Run(t, bridgetest.Options{Prepare: prepare}, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, &fixture{harness, harness.Join(hub.Engineer, "engineer"), harness.Join(hub.Engineer, "colleague")})
	})
}

func (f *fixture) dragControl(gesture, path string, values ...any) {
	for _, value := range values {
		f.engineer.Call("set", bridgetest.Payload{"path": path, "v": value, "gesture": gesture})
	}
}

func TestOneDragIsOneStep(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.dragControl("a", fader1, -10, -8, -6)
		f.Settle()
		f.engineer.Call("history", undo)
		f.Settle()
		assert.Equal(t, -121, f.Console.GetRaw("inputs.1.fader"))
		assert.Subset(t, f.engineer.GetState(), map[string]any{"history.canUndo": false, "history.canRedo": true})
	})
}

func TestRedoRepeatsTheUndoneSteps(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, -6)
		f.engineer.Set(fader1, -3)
		f.engineer.Call("history", undo)
		f.engineer.Call("history", undo)
		f.engineer.Call("history", redo)
		assert.Equal(t, -6.0, f.engineer.Get(fader1))
	})
}

func TestNewGestureEndsRedo(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, -6)
		f.engineer.Call("history", undo)
		f.engineer.Set(fader2, -3)
		assert.Equal(t, "history_empty", f.engineer.Request("history", redo)["error"])
	})
}

func TestInterleavedDragsAreSeparateSteps(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		for _, level := range []float64{-10, -8} {
			f.dragControl("a", fader1, level)
			f.dragControl("b", fader2, level)
		}
		f.engineer.Call("history", undo)
		assert.Subset(t, f.engineer.GetState(), map[string]any{fader1: -8.0, fader2: initialDb})
	})
}

func TestDragThatReturnsToItsStartIsNoStep(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.dragControl("a", fader1, -10, initialDb)
		assert.Equal(t, false, f.engineer.Get("history.canUndo"))
	})
}

func TestHistoryBelongsToTheSessionAndSurvivesAReload(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, -6)
		f.engineer.Disconnect()
		assert.Equal(t, true, f.Join(hub.Engineer, "engineer").Get("history.canUndo"))
		assert.Equal(t, false, f.colleague.Get("history.canUndo"))
	})
}

func TestUndoNeverRevertsALaterChangeFromElsewhere(t *testing.T) {
	changes := map[string]func(*fixture){
		"colleague":                 func(f *fixture) { f.colleague.Set(fader1, -3) },
		"colleague, back and forth": func(f *fixture) { f.colleague.Set(fader1, -3); f.colleague.Set(fader1, -6) },
		"panel":                     func(f *fixture) { f.Console.MovePanel("inputs.1.fader", -30) },
		"found by a resync":         func(f *fixture) { f.Console.Unplug(); f.Console.SetRaw("inputs.1.fader", -30); f.Replug() },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			runBridge(t, func(t *testing.T, f *fixture) {
				f.engineer.Set(fader2, -6)
				f.engineer.Set(fader1, -6)
				f.Settle()
				change(f)
				f.Settle()
				f.Console.ClearMessages()
				assert.Equal(t, "history_superseded", f.engineer.Request("history", undo)["error"])
				f.engineer.Call("history", undo)
				f.Settle()
				assert.Equal(t, []string{"inputs.2.fader"}, f.Console.ListWrittenPaths())
			})
		})
	}
}

func TestUndoIsUnavailableOnceEveryStepIsSuperseded(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, -6)
		f.colleague.Set(fader1, -3)
		assert.Equal(t, false, f.engineer.Get("history.canUndo"))
	})
}

func TestUndoOfADcaSkipsTheMemberThatAColleagueMoved(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("inputs.2.dcaIds", []int{1})
		f.dragControl("a", "dcas.1.fader", 50, 0)
		f.colleague.Set(fader2, -30)
		f.engineer.Call("history", undo)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"dcas.1.faderDb": 0.0, fader1: initialDb, fader2: -30.0})
	})
}

func TestUndoRestoresAnEmulatedControl(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.5.mute", true)
		f.engineer.Set("aux.5.mute", false)
		f.engineer.Call("history", undo)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.mute": true, "aux.5.faderDb": initialDb})
	})
}

func TestUndoKeepsAMutedBusWhoseLevelAColleagueChanged(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.5.mute", true)
		f.colleague.Set("aux.5.faderDb", -30)
		f.engineer.Request("history", undo)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.mute": true, "aux.5.faderDb": -30.0})
	})
}

func TestUndoKeepsAChannelThatAColleaguesGroupAlsoMutes(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.muteGroupIds", []int{1, 2})
		f.engineer.Set("muteGroups.1.on", true)
		f.colleague.Set("muteGroups.2.on", true)
		f.engineer.Call("history", undo)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"muteGroups.1.on": false, "inputs.1.mute": true})
	})
}

func TestRecorderOptionsBusModesAndSolosAreNotRecorded(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("tracks.1.activeVTrack", 3)
		f.engineer.Set("options.soloMuteType", "mainMixOnly")
		f.engineer.Set("auxPairs.4.linked", true)
		f.engineer.Set("inputs.1.solo", true)
		f.engineer.Set("aux.5.solo", true)
		assert.Equal(t, false, f.engineer.Get("history.canUndo"))
	})
}

func TestEffectParameterOfAnEarlierAlgorithmIsNotReverted(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		const path = "effects.1.params.4"
		f.engineer.Set(path, f.engineer.Get(path).(float64)+1)
		assert.Equal(t, true, f.engineer.Get("history.canUndo"))
		f.Settle()
		f.Console.MovePanel("effects.1.algorithm", f.Console.GetRaw("effects.1.algorithm")+1)
		f.Settle()
		assert.Equal(t, false, f.engineer.Get("history.canUndo"))
	})
}

func TestRoutingIsNotUndoneDuringATake(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		defer recordertest.Attach(f.Console).Execute(midi.MMCStop)
		f.engineer.Set("inputs.1.recordTrack", "tracks.3")
		f.engineer.Set("tracks.3.status", "record")
		f.engineer.Call("transport", bridgetest.Payload{"action": "record"})
		f.Settle()
		assert.Equal(t, "recording_in_progress", f.engineer.Request("history", undo)["error"])
		assert.Equal(t, "tracks.3", f.Console.GetView("inputs.1.recordTrack"))
	})
}

func TestRefusedUndoKeepsItsStep(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(fader1, -6)
		f.Settle()
		f.Console.Unplug()
		f.Settle()
		assert.Equal(t, "console_disconnected", f.engineer.Request("history", undo)["error"])
		f.Replug()
		f.engineer.Call("history", undo)
		assert.Equal(t, initialDb, f.engineer.Get(fader1))
	})
}

func TestHistoryKeepsTheLastHundredSteps(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		for step := 1; step <= 110; step++ {
			f.engineer.Set("inputs.1.fader", step)
		}
		for f.engineer.Get("history.canUndo") == true {
			f.engineer.Call("history", undo)
		}
		assert.Equal(t, 10.0, f.engineer.Get("inputs.1.fader"))
	})
}
