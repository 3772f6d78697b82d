package mixer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
)

const (
	bandGain   = "inputs.1.eq.bands.2.gainDb"
	bandSwitch = "inputs.1.eq.bands.2.on"
)

func runWithBandOff(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	runBridge(t, rawValues{bandGain: 45, "inputs.1.eq.bands.4.gainDb": -20, "inputs.1.eq.filter.type": 2}, func(t *testing.T, f *fixture) {
		f.engineer.Set(bandSwitch, false)
		test(t, f)
	})
}

func buildPaste(channelID string, values map[string]any) bridgetest.Payload {
	return bridgetest.Payload{"action": "paste", "channelId": channelID, "values": values}
}

func TestBandValuesClampToTheBandsRange(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		f.engineer.Set(bandGain, 40)
		f.engineer.Set("inputs.1.eq.bands.1.freqHz", 5000)
		assert.Subset(t, f.engineer.GetState(), map[string]any{bandGain: 15.0, "inputs.1.eq.bands.1.freqHz": 1000.0})
	})
}

func TestBandOffWritesZeroAndKeepsShowingItsGain(t *testing.T) {
	runWithBandOff(t, func(t *testing.T, f *fixture) {
		f.assertConsole(rawValues{bandGain: 0})
		assert.Subset(t, f.engineer.GetState(), map[string]any{bandSwitch: false, bandGain: 4.5})
	})
}

func TestBandOnRestoresItsGainAfterARestart(t *testing.T) {
	runWithBandOff(t, func(_ *testing.T, f *fixture) {
		f.restartBridge()
		f.engineer.Set(bandSwitch, true)
		f.assertConsole(rawValues{bandGain: 45})
	})
}

func TestGainOfABandThatIsOffStaysUnheard(t *testing.T) {
	runWithBandOff(t, func(t *testing.T, f *fixture) {
		f.engineer.Set(bandGain, -9)
		f.assertConsole(rawValues{bandGain: 0})
		assert.Equal(t, -9.0, f.engineer.Get(bandGain))
	})
}

func TestGainChangedWhileDisconnectedTurnsTheBandOn(t *testing.T) {
	runWithBandOff(t, func(t *testing.T, f *fixture) {
		f.Settle()
		f.Console.SetRaw(bandGain, 10)
		f.restartBridge()
		assert.Subset(t, f.engineer.GetState(), map[string]any{bandSwitch: true, bandGain: 1.0})
	})
}

func TestFlatZeroesEveryBandAndKeepsTheFilter(t *testing.T) {
	runWithBandOff(t, func(t *testing.T, f *fixture) {
		f.engineer.Call("mixer", bridgetest.Payload{"action": "flattenEq", "channelId": "inputs.1"})
		f.assertConsole(rawValues{bandGain: 0, "inputs.1.eq.bands.4.gainDb": 0, "inputs.1.eq.filter.type": 2})
		assert.Subset(t, f.engineer.GetState(), map[string]any{bandSwitch: true, bandGain: 0.0})
	})
}

func TestPasteCarriesABandThatIsOff(t *testing.T) {
	runBridge(t, rawValues{bandGain: 20}, func(t *testing.T, f *fixture) {
		f.engineer.Call("mixer", buildPaste("inputs.1", map[string]any{"eq.bands.2.gainDb": 7, "eq.bands.2.on": false, "eq.bands.3.gainDb": -1}))
		f.assertConsole(rawValues{bandGain: 0, "inputs.1.eq.bands.3.gainDb": -10})
		assert.Equal(t, 7.0, f.engineer.Get(bandGain))
	})
}

func TestPasteWithOneInvalidFieldChangesNothing(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		for _, field := range []string{"fader", "eq.bands.9.q", "eq.filter.type"} {
			response := f.engineer.Request("mixer", buildPaste("inputs.1", map[string]any{"eq.bands.2.gainDb": 7, field: 3}))
			assert.Contains(t, response, "error", field)
		}
		f.assertNoWrites()
	})
}
