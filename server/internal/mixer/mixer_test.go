package mixer_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/roland"
)

// rawValues maps parameter paths to raw console values.
type rawValues = map[string]int

// fixture is a running bridge with one engineer.
type fixture struct {
	*bridgetest.Harness
	engineer *bridgetest.Client
	t        *testing.T
}

func runOnModel(t *testing.T, modelID string, initial rawValues, test func(*testing.T, *fixture)) {
	t.Helper()
	prepare := func(console *consoletest.Console) {
		for path, raw := range initial {
			console.SetRaw(path, raw)
		}
	}
	bridgetest.Run(t, bridgetest.Options{ModelID: modelID, Prepare: prepare}, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, &fixture{harness, harness.Join(hub.Engineer, "engineer"), t})
	})
}

func runBridge(t *testing.T, initial rawValues, test func(*testing.T, *fixture)) {
	t.Helper()
	runOnModel(t, "vs-2480", initial, test)
}

func (f *fixture) restartBridge() {
	f.Settle()
	f.Restart()
	f.engineer = f.Join(hub.Engineer, "engineer")
}

func (f *fixture) movePanel(path string, raw int) {
	f.Settle()
	f.Console.MovePanel(path, raw)
	f.Settle()
}

func (f *fixture) assertConsole(expected rawValues) {
	f.t.Helper()
	f.Settle()
	actual := rawValues{}
	for path := range expected {
		actual[path] = f.Console.GetRaw(path)
	}
	assert.Equal(f.t, expected, actual)
}

func (f *fixture) assertNoWrites() {
	f.t.Helper()
	f.Settle()
	assert.Empty(f.t, f.Console.ListWrittenPaths())
}

func TestNameIsKeptAsTyped(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		for _, name := range []string{"<b>Хор</b>", "ボーカルボーカルボーカル", "غناء 🎤"} {
			f.engineer.Set("inputs.1.name", name)
			assert.Equal(t, name, f.engineer.Get("inputs.1.name"))
		}
	})
}

func TestInvalidSetIsRefusedAndChangesNothing(t *testing.T) {
	cases := []struct {
		path         string
		value        any
		expectedCode string
	}{
		{"inputs.1.name", "thirteen char", "limit_reached"},
		{"inputs.1.name", 5, "invalid_request"},
		{"inputs.1.colour", "red", "invalid_request"},
		{"inputs.1.dcaIds", []any{9}, "invalid_request"},
		{"inputs.1.dcaIds", []any{1.5}, "invalid_request"},
		{"inputs.1.muteGroupIds", "1", "invalid_request"},
		{"inputs.1.fader", "loud", "invalid_request"},
		{"inputs.1.mute", 1, "invalid_request"},
		{"inputs.1.eq.bands.5.on", false, "unsupported"},
		{"inputs.1.eq.bands.1.q", 1, "unknown_path"},
		{"fxReturns.1.dyn.ratio", 2, "unknown_path"},
		{"aux.1.pan", 10, "unsupported"},
		{"inputs.25.name", "Kick", "unknown_path"},
		{"inputs.0.fader", 5, "unknown_path"},
		{"dcas.9.fader", 5, "unknown_path"},
	}
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		before := f.engineer.GetState()
		for _, refused := range cases {
			assert.Equal(t, refused.expectedCode, f.engineer.TrySet(refused.path, refused.value), "%s = %v", refused.path, refused.value)
		}
		assert.Equal(t, before, f.engineer.GetState())
		f.assertNoWrites()
	})
}

func TestStoredValuesSurviveRestart(t *testing.T) {
	expected := map[string]any{
		"inputs.1.name": "Kick", "inputs.1.colour": "#FF6B5E", "inputs.1.linkedTo": "inputs.2",
		"inputs.1.dcaIds": []any{1.0, 3.0}, "inputs.1.muteGroupIds": []any{2.0}, "master.name": "PA",
		"dcas.2.name": "Drums", "dcas.2.faderDb": -4.5, "dcas.2.mute": true, "muteGroups.1.name": "Band", "muteGroups.1.on": true,
	}
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		for path, value := range expected {
			f.engineer.Set(path, value)
		}
		f.restartBridge()
		assert.Subset(t, f.engineer.GetState(), expected)
	})
}

func TestShownStepKeepsALevelBetweenSteps(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.fader": -121}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.fader", f.engineer.Get("inputs.1.fader"))
		f.assertNoWrites()
	})
}

func TestGroupsAreRefusedWhileTheConsoleIsDisconnected(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.Console.Unplug()
		f.Settle()
		assert.Equal(t, "console_disconnected", f.engineer.TrySet("dcas.1.fader", 20))
		assert.Equal(t, "console_disconnected", f.engineer.TrySet("muteGroups.1.on", true))
	})
}

func TestAnotherModelRemovesThePathsThatItLacks(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.Console.Unplug()
		f.Console = consoletest.New("vs-1680", 2)
		f.Replug()
		state := f.engineer.GetState()
		for _, path := range []string{"inputs.24.name", "inputs.1.eq.bands.1.on", "inputs.1.dyn.ratio", "inputs.1.muteGroupIds", "aux.1.solo"} {
			assert.NotContains(t, state, path)
		}
		assert.Contains(t, state, "tracks.16.muteGroupIds")
	})
}

func TestEveryStoredValueIsValidAndClassified(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.fader": 50, "aux.1.fader": 0}, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.linkedTo", "inputs.2")
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("aux.1.dcaIds", []int{1})
		f.engineer.Set("dcas.1.faderDb", 3)
		f.engineer.Set("dcas.1.mute", true)
		f.engineer.Set("inputs.1.eq.bands.2.on", false)
		f.Hub.Loop.Call(func() {
			for _, path := range f.Hub.Values.ListPaths("held.") {
				_, _, isMixValue := mixer.ClassifyValue(path)
				assert.True(t, isMixValue, path)
				assert.NoError(t, mixer.ValidateValue(path, f.Hub.Values.GetJSON(path)))
			}
		})
	})
}

func TestClassifyValueGivesTheScopeAndChannelOfAHeldValue(t *testing.T) {
	category, channelID, isMixValue := mixer.ClassifyValue("held.bandGain.tracks.3.eq.bands.2.gainDb")
	require.True(t, isMixValue)
	assert.Equal(t, roland.CategoryEQ, category)
	assert.Equal(t, "tracks.3", channelID)
}

func TestValidateValueRefusesWhatTheMixerCannotStore(t *testing.T) {
	for path, encoded := range map[string]string{
		"inputs.1.name":               `"more than twelve"`,
		"inputs.99.name":              `"Kick"`,
		"inputs.1.linkedTo":           `"inputs.3"`,
		"inputs.1.dcaIds":             `[0]`,
		"dcas.1.fader":                `61`,
		"held.mutedLevel.aux.1.fader": `"silent"`,
		"owner.port":                  `8080`,
	} {
		assert.Error(t, mixer.ValidateValue(path, json.RawMessage(encoded)), path)
	}
}
