package mixer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryChannelFieldIsSettableOnAFreshBridge(t *testing.T) {
	valuesByField := map[string]any{
		"name": "Kick", "colour": "#FF8800", "fader": 96.0, "pan": -63.0, "mute": true, "solo": true, "sends.5": 80.0,
		"dcaIds": []any{1.0, 8.0}, "muteGroupIds": []any{2.0},
		"eq.bypass": true, "eq.bands.2.on": false, "eq.bands.2.freqHz": 1000.0, "eq.bands.2.gainDb": 15.0, "eq.bands.2.q": 16.0,
		"dyn.mode": "comp", "dyn.on": true, "dyn.thresholdDb": -12.0, "dyn.ratio": 4.0, "dyn.attackMs": 50.0, "dyn.releaseMs": 100.0, "dyn.gainDb": 3.0,
	}
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		expected := map[string]any{}
		for _, channelID := range []string{"inputs.1", "tracks.24"} {
			for field, value := range valuesByField {
				f.engineer.Set(channelID+"."+field, value)
				expected[channelID+"."+field] = value
			}
		}
		f.Settle()
		for path, value := range expected {
			assert.Equal(t, value, f.engineer.Get(path), path)
		}
	})
}

func TestNoPathOrValueCausesAnInternalError(t *testing.T) {
	channelIDs := []string{"inputs.0", "inputs.1", "inputs.11", "tracks.17", "tracks.25", "fxReturns.1", "aux.1", "aux.9", "dcas.1", "dcas.9", "muteGroups.1", "master", "inputs.9223372036854775807"}
	fields := []string{
		"name", "linkedTo", "dcaIds", "muteGroupIds", "fader", "faderDb", "pan", "mute", "solo", "on", "status", "activeVTrack",
		"eq.bands.0.on", "eq.bands.1.on", "eq.bands.5.gainDb", "dyn.mode", "dyn.gainDb", "dyn.ratio", "dyn.comp.autoGain",
	}
	values := []any{nil, true, false, -1e308, 1e308, "inputs.2", "tracks.18", []any{1}, map[string]any{}}
	for _, modelID := range []string{"vs-2480", "vs-2400cd", "vs-2000", "vs-1880", "vs-890"} {
		runOnModel(t, modelID, nil, func(t *testing.T, f *fixture) {
			for _, channelID := range channelIDs {
				for _, field := range fields {
					for _, value := range values {
						assert.NotEqual(t, "internal_error", f.engineer.TrySet(channelID+"."+field, value), "%s: %s.%s = %v", modelID, channelID, field, value)
					}
				}
			}
		})
	}
}
