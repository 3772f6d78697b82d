package monitor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

func TestBandWritesOnlyTheClaimedBusOnEachModel(t *testing.T) {
	busesByModel := map[string]int{"vs-2400cd": 8, "vs-1880": 1, "vs-890": 1, "vs-880ex": 1, "vsr-880": 1}
	for modelID, bus := range busesByModel {
		t.Run(modelID, func(t *testing.T) {
			bridgetest.Run(t, bridgetest.Options{ModelID: modelID, EffectCount: 2, Prepare: prepareModel}, func(t *testing.T, h *harness) {
				singer := claimBus(h, "Singer", bus)
				singer.Set(getSendPath(2, bus), 80)
				h.Settle()
				h.Console.ClearMessages()

				callAction(singer, "set", payload{"bandLevel": 50})
				h.Settle()

				assert.Equal(t, []string{getSendPath(2, bus)}, h.Console.ListWrittenPaths())
				assert.Equal(t, 40, readStep(h, getSendPath(2, bus)))
			})
		})
	}
}

// prepareModel silences every send, on a model of any size.
func prepareModel(fake *consoletest.Console) {
	for _, parameter := range fake.Profile.Parameters {
		if parameter.Category == roland.CategorySend && parameter.Kind == roland.KindLevel {
			fake.SetRaw(parameter.Path, roland.SilentLevel)
		}
	}
}

func TestMuteAllSilencesABusThatMayHaveBeenRaisedWhileUnplugged(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{ModelID: "vs-1680", EffectCount: 2}, func(t *testing.T, h *harness) {
		engineer := joinEngineer(h)
		engineer.Set("aux.1.fader", 100)
		callAction(engineer, "muteAll", nil)
		h.Settle()
		h.Console.Unplug()
		h.Console.SetRaw("aux.1.fader", 0)
		h.Replug()

		callAction(engineer, "muteAll", nil)
		h.Settle()

		assert.Equal(t, roland.SilentLevel, h.Console.GetRaw("aux.1.fader"))
	})
}
