package monitor_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/roland"
)

// postFader is the raw value of `aux.N.preFader` for a post-fader bus.
const postFader = 1

func TestPreFaderSwitchLowersTheSendsFirst(t *testing.T) {
	overrides := map[string]int{"aux.5.preFader": postFader, "inputs.1.fader": -200, "inputs.2.fader": 30, "inputs.3.fader": roland.SilentLevel, "inputs.4.fader": 0}
	runBridge(t, overrides, func(t *testing.T, h *harness) {
		joinEngineer(h).Set("aux.5.preFader", true)
		h.Settle()
		assert.Equal(t, []string{"inputs.1.sends.5", "inputs.3.sends.5", "aux.5.preFader"}, h.Console.ListWrittenPaths())
		assert.Equal(t, []int{rawSends[0] - 200, rawSends[1], roland.SilentLevel, rawSends[3]}, readRawSends(h, 5))
	})
}

func TestTwoMusiciansBusesCannotBeLinked(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 5)
		claimBus(h, "Drums", 6)
		assert.Equal(t, "bus_in_use", joinEngineer(h).TrySet("auxPairs.3.linked", true))
	})
}

func TestCopyMainMixTakesTheFadersOfUnmutedChannels(t *testing.T) {
	overrides := map[string]int{
		"aux.5.preFader": 0, "inputs.1.fader": -33, "inputs.1.mainSend": 1,
		"inputs.2.mute": 1, "tracks.1.fader": -71, "tracks.1.mainSend": 1,
	}
	runBridge(t, overrides, func(t *testing.T, h *harness) {
		callAction(joinEngineer(h), "copyMainMix", payload{"auxBusId": 5})
		bridgetest.Wait(longSettleDuration)
		assert.Equal(t, []int{-33, roland.SilentLevel}, readRawSends(h, 5)[:2])
		assert.Equal(t, []int{-71, 1}, []int{h.Console.GetRaw("tracks.1.sends.5"), h.Console.GetRaw("tracks.1.sendOn.5")})
	})
}

func TestMuteAllGoesAheadOfQueuedWrites(t *testing.T) {
	runBridge(t, map[string]int{"aux.5.fader": -21}, func(t *testing.T, h *harness) {
		singer, engineer := claimBus(h, "Singer", 5), joinEngineer(h)
		callAction(singer, "set", payload{"meLevel": 127, "bandLevel": 127})
		engineer.Set("tracks.1.fader", 3)
		engineer.Set("tracks.2.fader", 3)
		callAction(engineer, "muteAll", nil)
		h.Settle()
		// One frame was already on the wire.
		assert.Contains(t, h.Console.ListWrittenPaths()[:2], "aux.5.fader")
		assert.Equal(t, true, engineer.Get("monitors.isMuted"))
	})
}

func TestUnmuteAllRestoresOnlyWhatMuteAllMuted(t *testing.T) {
	runBridge(t, map[string]int{"aux.5.fader": -21, "aux.6.fader": -42}, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 5)
		claimBus(h, "Drums", 6)
		engineer := joinEngineer(h)
		engineer.Set("aux.6.mute", true)
		callAction(engineer, "muteAll", nil)
		callAction(engineer, "muteAll", payload{"isMuted": false})
		h.Settle()
		assert.Equal(t, []int{-21, roland.SilentLevel}, []int{h.Console.GetRaw("aux.5.fader"), h.Console.GetRaw("aux.6.fader")})
	})
}

func TestSetupPreviewNamesEachJackAndSide(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		plan := callAction(joinEngineer(h), "previewSetup", payload{"musicianCount": 3})
		h.Settle()
		assert.Equal(t, []any{
			payload{"buses": []any{5.0}, "output": payload{"id": "auxA", "side": "left"}},
			payload{"buses": []any{6.0}, "output": payload{"id": "auxA", "side": "right"}},
			payload{"buses": []any{7.0}, "output": payload{"id": "auxB", "side": "left"}},
		}, plan["mixes"])
		assert.Empty(t, h.Console.ListWrittenPaths())
	})
}

func TestStereoSetupWritesTheOutputLast(t *testing.T) {
	overrides := map[string]int{"aux.5.preFader": postFader, "aux.6.preFader": postFader, "inputs.1.fader": -100, "inputs.2.sends.6": -800}
	runBridge(t, overrides, func(t *testing.T, h *harness) {
		callAction(joinEngineer(h), "applySetup", payload{"musicianCount": 1, "isStereo": true})
		bridgetest.Wait(longSettleDuration)
		expected := payload{
			"auxPairs.3.linked": true, "aux.5.preFader": true, "aux.6.preFader": true,
			"options.soloMuteType": "mainMixOnly", "outputs.auxA.source": "auxPairs.3",
		}
		written := h.Console.ListWrittenPaths()
		for path, view := range expected {
			require.Equal(t, view, h.Console.GetView(path), path)
			assert.LessOrEqual(t, slices.Index(written, path), slices.Index(written, "outputs.auxA.source"), path)
		}
		assert.Equal(t, readRawSends(h, 5), readRawSends(h, 6))
	})
}

func TestSetupRefusesMoreMixesThanFreeBuses(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		response := joinEngineer(h).Request("monitor", payload{"action": "applySetup", "musicianCount": 3, "isStereo": true})
		assert.Subset(t, response, payload{"error": "limit_reached", "maximum": 2.0})
	})
}

func TestMusiciansTakeTurnsOnTheLink(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer, drums := claimBus(h, "Singer", 5), claimBus(h, "Drums", 6)
		callAction(singer, "set", payload{"meLevel": 10, "bandLevel": 10})
		callAction(drums, "set", payload{"meLevel": 10})
		h.Settle()
		assert.Contains(t, h.Console.ListWrittenPaths()[:3], "inputs.1.sends.6")
	})
}

func TestSoloWarningIsActiveOnlyForAChannelsSolo(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 5)
		engineer := joinEngineer(h)
		engineer.Set("aux.5.solo", true)
		assert.Equal(t, "possible", engineer.Get("monitors.soloWarning"))
		engineer.Set("inputs.1.solo", true)
		assert.Equal(t, "active", engineer.Get("monitors.soloWarning"))
	})
}
