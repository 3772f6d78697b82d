package monitor_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

func TestSendFollowsTheFormula(t *testing.T) {
	step80 := roland.ConvertStepToLevel(80)
	runBridge(t, map[string]int{"inputs.1.sends.5": step80, "inputs.2.sends.5": step80}, func(t *testing.T, h *harness) {
		callAction(claimBus(h, "Singer", 5), "set", payload{"meLevel": 500, "bandLevel": 50, "trims": payload{"inputs.2": -3}})
		h.Settle()
		// The base of step 80 is 102.
		assert.Equal(t, []int{102, 37}, []int{readStep(h, "inputs.1.sends.5"), readStep(h, "inputs.2.sends.5")})
	})
}

func TestMeWritesOnlyTheMeChannels(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		callAction(claimBus(h, "Singer", 5), "set", payload{"meLevel": 110})
		h.Settle()
		assert.Equal(t, []string{"inputs.1.sends.5"}, h.Console.ListWrittenPaths())
	})
}

func TestBandDownAndBackRestoresEveryRawSend(t *testing.T) {
	runBridge(t, map[string]int{"auxPairs.3.linked": 1, "inputs.2.sends.6": -207}, func(t *testing.T, h *harness) {
		before, singer := h.Console.TakeSnapshot(), claimBus(h, "Singer", 6)
		callAction(singer, "set", payload{"bandLevel": 0})
		h.Settle()
		require.Equal(t, []int{rawSends[0], -906, -906, -906}, readRawSends(h, 6))
		callAction(singer, "set", payload{"bandLevel": 100})
		h.Settle()
		assert.Equal(t, before, h.Console.TakeSnapshot())
	})
}

func TestChangingMeChannelsWritesNothing(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(singer, "set", payload{"meLevel": 127, "bandLevel": 40})
		h.Settle()
		h.Console.ClearMessages()
		callAction(singer, "claim", payload{"name": "Singer", "meChannelIds": []string{"inputs.2"}})
		callAction(singer, "set", payload{"meLevel": 127})
		h.Settle()
		assert.Empty(t, h.Console.ListWrittenPaths())
	})
}

func TestPanelMoveSurvivesTheMusiciansNextMoves(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		h.Console.MovePanel("inputs.2.sends.5", -333)
		h.Settle()
		callAction(singer, "set", payload{"bandLevel": 20})
		callAction(singer, "set", payload{"bandLevel": 100})
		h.Settle()
		assert.Equal(t, -333, h.Console.GetRaw("inputs.2.sends.5"))
	})
}

func TestEngineersMoveBeyondTheBaseGoesToTheTrim(t *testing.T) {
	for bandLevel, expectedTrim := range map[int]float64{0: 100, 50: 37} {
		runBridge(t, nil, func(t *testing.T, h *harness) {
			singer := claimBus(h, "Singer", 5)
			callAction(singer, "set", payload{"bandLevel": bandLevel})
			joinEngineer(h).Set("inputs.2.sends.5", 100)
			assert.Equal(t, expectedTrim, singer.Get("monitor.trims.inputs.2"))
		})
	}
}

func TestSwitchedOffSendStaysSilent(t *testing.T) {
	runBridge(t, map[string]int{"inputs.9.sends.5": 0, "inputs.9.sendOn.5": 0}, func(t *testing.T, h *harness) {
		callAction(claimBus(h, "Singer", 5), "set", payload{"bandLevel": 127})
		h.Settle()
		assert.NotSubset(t, h.Console.ListWrittenPaths(), []string{"inputs.9.sendOn.5"})
	})
}

func TestSwitchTurnsOnAfterItsLevelIsReadBack(t *testing.T) {
	runBridge(t, map[string]int{"inputs.9.sends.5": 60, "inputs.9.sendOn.5": 0}, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 5).Set("inputs.9.sends.5", 40)
		h.Settle()
		require.Equal(t, []string{"inputs.9.sends.5", "inputs.9.sendOn.5"}, h.Console.ListWrittenPaths())
		messages := h.Console.ListMessages()
		findWrite := func(path string) int {
			return slices.IndexFunc(messages, func(message consoletest.Message) bool { return slices.Contains(message.Paths, path) })
		}
		between := messages[findWrite("inputs.9.sends.5"):findWrite("inputs.9.sendOn.5")]
		assert.True(t, slices.ContainsFunc(between, func(message consoletest.Message) bool { return message.IsRequest }))
	})
}

func TestSwitchStaysOffWhenItsLevelIsLost(t *testing.T) {
	runBridge(t, map[string]int{"inputs.9.sends.5": 60, "inputs.9.sendOn.5": 0}, func(t *testing.T, h *harness) {
		h.Console.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool {
			const levelMessageSize = 14
			return len(message.Message) == levelMessageSize
		}})
		claimBus(h, "Singer", 5).Set("inputs.9.sends.5", 40)
		bridgetest.Wait(longSettleDuration)
		assert.Equal(t, []int{60, 0}, []int{h.Console.GetRaw("inputs.9.sends.5"), h.Console.GetRaw("inputs.9.sendOn.5")})
	})
}

func TestAddRampsUpForAtLeastASecond(t *testing.T) {
	runBridge(t, map[string]int{"inputs.9.sends.5": 60, "inputs.9.sendOn.5": 0}, func(t *testing.T, h *harness) {
		listWrites := recordWrites(h)
		callAction(claimBus(h, "Singer", 5), "add", payload{"channelIds": []string{"inputs.9"}})
		bridgetest.Wait(longSettleDuration)
		writes := listWrites()
		require.Equal(t, "inputs.9.sendOn.5", writes[1].path)
		assert.Less(t, writes[0].raw, -400)
		assert.Equal(t, 80, readStep(h, "inputs.9.sends.5"))
		assert.GreaterOrEqual(t, writes[len(writes)-1].time.Sub(writes[1].time), time.Second)
	})
}

func TestMusicianCannotExceedTheMaximum(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(joinEngineer(h), "configure", payload{"auxBusId": 5, "maxSend": 70})
		callAction(singer, "set", payload{"meLevel": 127, "trims": payload{"inputs.2": 127}})
		singer.Set("inputs.3.sends.5", 127)
		h.Settle()
		assert.Equal(t, slices.Repeat([]int{roland.ConvertStepToLevel(70)}, 4), readRawSends(h, 5))
	})
}

func TestRaisingTheMaximumRaisesNoSend(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer, engineer := claimBus(h, "Singer", 5), joinEngineer(h)
		callAction(engineer, "configure", payload{"auxBusId": 5, "maxSend": 30})
		callAction(engineer, "configure", payload{"auxBusId": 5, "maxSend": 127})
		callAction(singer, "set", payload{"meLevel": 101})
		h.Settle()
		assert.Equal(t, 30, readStep(h, "inputs.4.sends.5"))
	})
}

func TestMusicianSetsAPanOnlyOnALinkedPair(t *testing.T) {
	runBridge(t, map[string]int{"auxPairs.4.linked": 1}, func(t *testing.T, h *harness) {
		assert.Equal(t, "forbidden", claimBus(h, "Mono", 5).TrySet("inputs.1.sendPans.3", 10))
		assert.Empty(t, claimBus(h, "Stereo", 7).TrySet("inputs.1.sendPans.4", 10))
	})
}

func TestPairLinkedOnThePanelStaysTwoMixes(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		claimBus(h, "Drums", 6)
		h.Console.MovePanel("auxPairs.3.linked", 1)
		h.Settle()
		callAction(singer, "set", payload{"bandLevel": 0})
		h.Settle()
		assert.Equal(t, rawSends, readRawSends(h, 6))
	})
}

func TestUnknownSendIsNeverComputedFrom(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{ModelID: "vs-1680", EffectCount: 2}, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 1)
		h.Console.MovePanel("inputs.2.sends.1", roland.ConvertStepToLevel(80))
		h.Settle()
		h.Console.ClearMessages()
		callAction(singer, "set", payload{"meLevel": 127, "bandLevel": 50})
		assert.Equal(t, "send_unknown", tryAction(singer, "set", payload{"trims": payload{"inputs.3": 5}}))
		h.Settle()
		assert.Equal(t, []string{"inputs.2.sends.1"}, h.Console.ListWrittenPaths())
		assert.Contains(t, singer.Get("monitor.unknownChannelIds"), "inputs.1")
	})
}
