package monitor_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
)

// startRamp is partway through raising the silent input 9 on bus 5 when it returns.
func startRamp(h *harness) {
	callAction(claimBus(h, "Singer", 5), "add", payload{"channelIds": []string{"inputs.9"}})
	bridgetest.Wait(600 * time.Millisecond)
}

func TestRampStopsWhenItsBusChanges(t *testing.T) {
	interruptions := map[string]func(h *harness){
		"lock":    func(h *harness) { callAction(joinEngineer(h), "configure", payload{"auxBusId": 5, "isLocked": true}) },
		"release": func(h *harness) { callAction(joinEngineer(h), "release", payload{"auxBusId": 5}) },
		"pre-fader switch on the panel": func(h *harness) {
			h.Console.MovePanel("aux.5.preFader", 1-h.Console.GetRaw("aux.5.preFader"))
		},
		"unplug": func(h *harness) {
			h.Console.Unplug()
			h.Replug()
		},
	}
	for name, interrupt := range interruptions {
		t.Run(name, func(t *testing.T) {
			runBridge(t, map[string]int{"inputs.9.sendOn.5": 1}, func(t *testing.T, h *harness) {
				startRamp(h)

				interrupt(h)
				bridgetest.Wait(longSettleDuration)

				assert.Less(t, readStep(h, getSendPath(9, 5)), 60)
			})
		})
	}
}

func TestFloodOfSavesFailsNoSaveOfTheEngineer(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		engineer := joinEngineer(h)
		unblockDisk := make(chan struct{})
		h.Hub.Loop.Call(func() {
			h.Hub.Loop.Offload(func(context.Context) error { <-unblockDisk; return nil }, func(error) {})
		})
		for range 300 {
			h.Hub.Dispatch(singer.Client, "monitor", []byte(`{"action":"save","name":"Verse"}`), nil)
		}
		time.AfterFunc(time.Second, func() { close(unblockDisk) })

		assert.NotContains(t, engineer.Request("scene", payload{"action": "store", "name": "Verse"}), "error")
		h.Settle()
	})
}

func TestRestoreAllBringsBackEveryOverwrittenMix(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 5)
		claimBus(h, "Drummer", 6)
		engineer := joinEngineer(h)
		h.Console.SetRaw(getSendPath(1, 5), -500)
		h.Console.SetRaw(getSendPath(2, 6), 0)
		h.Hub.Loop.Call(func() { _ = h.Hub.Console.Resync(console.ReasonSceneRecall) })
		bridgetest.Wait(longSettleDuration)
		require.Equal(t, []any{"Singer", "Drummer"}, engineer.Get("monitors.overwrittenNames"))

		callAction(engineer, "restoreAll", nil)
		bridgetest.Wait(longSettleDuration)

		assert.Equal(t, [][]int{rawSends, rawSends}, [][]int{readRawSends(h, 5), readRawSends(h, 6)})
		assert.Empty(t, engineer.Get("monitors.overwrittenNames"))
	})
}

func TestReturnThatStopsFeedingBackKeepsItsSend(t *testing.T) {
	runBridge(t, map[string]int{"fxReturns.1.sendOn.5": 1, "fxReturns.1.sends.5": 0}, func(t *testing.T, h *harness) {
		singer, engineer := claimBus(h, "Singer", 5), joinEngineer(h)
		h.Console.MovePanel("fxReturns.1.source", h.Console.GetRaw("fxReturns.5.source"))
		h.Settle()
		engineer.Set("fxReturns.1.sends.5", 10)
		engineer.Set("fxReturns.1.source", "aux.1")

		callAction(singer, "set", payload{"meLevel": 90})
		h.Settle()

		assert.Equal(t, 10, readStep(h, "fxReturns.1.sends.5"))
	})
}
