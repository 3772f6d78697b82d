package mixer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
)

const (
	compressorGain = "inputs.1.dyn.comp.gainDb"
	autoGain       = "inputs.1.dyn.comp.autoGain"
)

func TestDynamicsFieldsFollowTheActiveMode(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dyn.thresholdDb", -50)
		f.engineer.Set("inputs.1.dyn.mode", "exp")
		f.engineer.Set("inputs.1.dyn.thresholdDb", -50)
		f.assertConsole(rawValues{"inputs.1.dyn.comp.thresholdDb": -240, "inputs.1.dyn.exp.thresholdDb": -500})
		f.engineer.Set("inputs.1.dyn.mode", "comp")
		assert.Equal(t, -24.0, f.engineer.Get("inputs.1.dyn.thresholdDb"))
	})
}

func TestExpanderHasNoGain(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.dyn.mode": 1, compressorGain: 30}, func(t *testing.T, f *fixture) {
		assert.Equal(t, "unsupported", f.engineer.TrySet("inputs.1.dyn.gainDb", 3))
		assert.Equal(t, 0.0, f.engineer.Get("inputs.1.dyn.gainDb"))
	})
}

func TestAutoGainLimitsTheGain(t *testing.T) {
	runBridge(t, rawValues{autoGain: 1}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dyn.gainDb", 20)
		f.assertConsole(rawValues{compressorGain: 60})
	})
}

func TestTurningAutoGainOnLowersTheGainFirst(t *testing.T) {
	runBridge(t, rawValues{autoGain: 0, compressorGain: 200}, func(t *testing.T, f *fixture) {
		f.engineer.Set(autoGain, true)
		f.assertConsole(rawValues{compressorGain: 60})
		assert.Equal(t, []string{compressorGain, autoGain}, f.Console.ListWrittenPaths())
	})
}

func TestPasteTurnsAutoGainOffBeforeItRaisesTheGain(t *testing.T) {
	runBridge(t, rawValues{autoGain: 1}, func(t *testing.T, f *fixture) {
		f.engineer.Call("mixer", buildPaste("inputs.1", map[string]any{"dyn.comp.gainDb": 20, "dyn.comp.autoGain": false}))
		f.assertConsole(rawValues{compressorGain: 200})
		assert.Equal(t, []string{autoGain, compressorGain}, f.Console.ListWrittenPaths())
	})
}

func TestFirstBothModeOfASectionAsksFirst(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		expected := bridgetest.Payload{"error": "confirmation_required", "reason": "tracksLoseDynamics"}
		assert.Equal(t, expected, f.engineer.Request("set", bridgetest.Payload{"path": "inputs.1.dyn.mode", "v": "both"}))
		assert.Equal(t, expected, f.engineer.Request("mixer", buildPaste("inputs.1", map[string]any{"dyn.mode": "both"})))
		f.assertNoWrites()
	})
}

func TestFurtherBothModesOfASectionDoNotAsk(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.engineer.Call("set", bridgetest.Payload{"path": "inputs.1.dyn.mode", "v": "both", "isConfirmed": true})
		f.engineer.Set("inputs.2.dyn.mode", "both")
		assert.Equal(t, []any{"inputs.1", "inputs.2"}, f.engineer.Get("bothModeChannelIds"))
	})
}

func TestPasteGivesTheActiveFieldsToThePastedMode(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		compressorAttack := f.engineer.Get("inputs.1.dyn.comp.attackMs")
		f.engineer.Call("mixer", buildPaste("inputs.1", map[string]any{"dyn.mode": "exp", "dyn.attackMs": 50, "dyn.gainDb": 0}))
		assert.Subset(t, f.engineer.GetState(), map[string]any{"inputs.1.dyn.exp.attackMs": 50.0, "inputs.1.dyn.comp.attackMs": compressorAttack})
	})
}
