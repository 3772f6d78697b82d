package mixer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/roland"
)

const (
	monitorSource = "outputs.monitor.source"
	// The raw values of monitorSource.
	sourceRecordBus = 1
	sourceAux6      = 7
)

func runWithMutedAux(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	runBridge(t, rawValues{"aux.5.fader": -33}, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.5.mute", true)
		test(t, f)
	})
}

func TestAuxMuteSilencesTheBusAndKeepsShowingItsLevel(t *testing.T) {
	runWithMutedAux(t, func(t *testing.T, f *fixture) {
		f.assertConsole(rawValues{"aux.5.fader": roland.SilentLevel})
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.mute": true, "aux.5.faderDb": -3.3})
	})
}

func TestAuxUnmuteRestoresTheLevelAfterARestart(t *testing.T) {
	runWithMutedAux(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.5.mute", true)
		f.restartBridge()
		f.engineer.Set("aux.5.mute", false)
		f.assertConsole(rawValues{"aux.5.fader": -33})
	})
}

func TestFaderOfAMutedAuxSetsTheLevelForTheUnmute(t *testing.T) {
	runWithMutedAux(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.5.faderDb", -10)
		f.assertConsole(rawValues{"aux.5.fader": roland.SilentLevel})
		f.engineer.Set("aux.5.mute", false)
		f.assertConsole(rawValues{"aux.5.fader": -100})
	})
}

func TestPanelMoveEndsAnAuxMute(t *testing.T) {
	runWithMutedAux(t, func(t *testing.T, f *fixture) {
		f.movePanel("aux.5.fader", -200)
		f.movePanel("aux.5.fader", roland.SilentLevel)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.mute": false, "aux.5.fader": 0.0})
	})
}

func TestAuxPanIsTheBalanceOnlyWhileThePairIsLinked(t *testing.T) {
	runBridge(t, rawValues{"auxPairs.3.linked": 1}, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.6.pan", -10)
		f.assertConsole(rawValues{"auxPairs.3.balance": 54})
		assert.Equal(t, -10.0, f.engineer.Get("aux.5.pan"))
		f.movePanel("auxPairs.3.linked", 0)
		assert.NotContains(t, f.engineer.GetState(), "aux.5.pan")
	})
}

func TestLinkedAuxPairMutesTogether(t *testing.T) {
	runBridge(t, rawValues{"auxPairs.3.linked": 1, "aux.5.fader": 0, "aux.6.fader": 0}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.5.mute", true)
		f.assertConsole(rawValues{"aux.5.fader": roland.SilentLevel, "aux.6.fader": roland.SilentLevel})
	})
}

func TestAuxSoloRestoresTheMonitorSourceFromBeforeTheFirstSolo(t *testing.T) {
	runBridge(t, rawValues{monitorSource: sourceRecordBus}, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.5.solo", true)
		f.engineer.Set("aux.6.solo", true)
		f.assertConsole(rawValues{monitorSource: sourceAux6})
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.solo": false, "aux.6.solo": true, "hasSolo": true})
		f.engineer.Set("aux.6.solo", false)
		f.assertConsole(rawValues{monitorSource: sourceRecordBus})
	})
}

func TestMonitorSourceChosenOnThePanelEndsAnAuxSolo(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.5.solo", true)
		f.movePanel(monitorSource, sourceRecordBus)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.5.solo": false, "hasSolo": false})
	})
}

func TestClearSoloEndsEverySolo(t *testing.T) {
	runBridge(t, rawValues{"inputs.3.solo": 1, "tracks.24.solo": 1, "fxReturns.2.solo": 1, monitorSource: 0}, func(t *testing.T, f *fixture) {
		assert.Equal(t, true, f.engineer.Get("hasSolo"))
		f.engineer.Set("aux.5.solo", true)
		f.engineer.Call("mixer", bridgetest.Payload{"action": "clearSolo"})
		f.assertConsole(rawValues{"inputs.3.solo": 0, "tracks.24.solo": 0, "fxReturns.2.solo": 0, monitorSource: 0})
		assert.Equal(t, false, f.engineer.Get("hasSolo"))
	})
}
