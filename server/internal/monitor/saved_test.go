package monitor_test

import (
	"fmt"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
)

func TestRecallLowersFirstThenRampsUp(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		saved := callAction(singer, "save", payload{"name": "Verse"})
		callAction(singer, "set", payload{"meLevel": 127, "bandLevel": 0})
		h.Settle()
		listWrites := recordWrites(h)
		callAction(singer, "recall", saved)
		bridgetest.Wait(longSettleDuration)
		writes := listWrites()
		assert.Equal(t, "inputs.1.sends.5", writes[0].path)
		assert.GreaterOrEqual(t, writes[len(writes)-1].time.Sub(writes[1].time), time.Second)
		assert.Equal(t, rawSends, readRawSends(h, 5))
		assert.Equal(t, saved["id"], singer.Get("monitor.mixId"))
	})
}

func TestRampOverManyChannelsKeepsItsSteps(t *testing.T) {
	overrides := map[string]int{}
	for input := 1; input <= 24; input++ {
		overrides[getSendPath(input, 5)], overrides[fmt.Sprintf("inputs.%d.sendOn.5", input)] = 0, 1
	}
	runBridge(t, overrides, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		saved := callAction(singer, "save", payload{"name": "Verse"})
		callAction(singer, "set", payload{"bandLevel": 0})
		h.Settle()
		listWrites := recordWrites(h)
		callAction(singer, "recall", saved)
		bridgetest.Wait(longSettleDuration)
		lastChannel := slices.DeleteFunc(listWrites(), func(write timedWrite) bool { return write.path != "inputs.24.sends.5" })
		assert.GreaterOrEqual(t, len(lastChannel), 4)
		assert.Equal(t, 0, h.Console.GetRaw("inputs.24.sends.5"))
	})
}

func TestRecallWritesToTheBusClaimedNow(t *testing.T) {
	runBridge(t, map[string]int{"inputs.1.sends.5": -222}, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		saved := callAction(singer, "save", payload{"name": "Verse"})
		callAction(singer, "claim", payload{"auxBusId": 7, "name": "Singer"})
		callAction(singer, "recall", saved)
		h.Settle()
		assert.Equal(t, []string{"inputs.1.sends.7"}, h.Console.ListWrittenPaths())
		assert.Equal(t, -222, h.Console.GetRaw("inputs.1.sends.7"))
	})
}

func TestAnotherMusiciansMixIsForbidden(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		id := callAction(claimBus(h, "Singer", 5), "save", payload{"name": "Verse"})["id"]
		drums := claimBus(h, "Drums", 6)
		for _, action := range []string{"recall", "rename", "delete", "save"} {
			assert.Equal(t, "forbidden", tryAction(drums, action, payload{"id": id, "name": "Mine"}), action)
		}
		assert.Empty(t, drums.Get("monitor.mixes"))
	})
}

func TestRenameAndDeleteUpdateTheList(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		first, second := callAction(singer, "save", payload{"name": "Verse"}), callAction(singer, "save", payload{"name": "Chorus"})
		callAction(singer, "rename", payload{"id": second["id"], "name": "Припев"})
		callAction(singer, "delete", first)
		assert.Equal(t, []any{payload{"id": second["id"], "name": "Припев"}}, singer.Get("monitor.mixes"))
	})
}

func TestSavedMixPassesValidation(t *testing.T) {
	runBridge(t, map[string]int{"auxPairs.3.linked": 1, "inputs.2.sends.6": -207}, func(t *testing.T, h *harness) {
		id := callAction(claimBus(h, "Singer", 5), "save", payload{"name": "Verse"})["id"].(string)
		mix, err := h.Store.FindMonitorMix(t.Context(), id)
		require.NoError(t, err)
		require.NoError(t, mix.Validate())
		mix.Sources["master"] = monitor.Source{}
		assert.ErrorContains(t, mix.Validate(), `"master"`)
	})
}

func TestSavesStopAtTheMusiciansLimit(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		for range monitor.MaxMixesPerMusician {
			callAction(singer, "save", payload{"name": "Verse"})
		}
		assert.Equal(t, "limit_reached", tryAction(singer, "save", payload{"name": "Verse"}))
		assert.Nil(t, tryAction(claimBus(h, "Drums", 6), "save", payload{"name": "Verse"}))
	})
}

func TestProjectChangeKeepsTheClaimAndChangesTheList(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(singer, "save", payload{"name": "Verse"})
		h.Hub.Loop.Call(func() { h.Hub.Values.Set(payload{hub.ProjectIDPath: "other"}) })
		h.Settle()
		assert.Equal(t, 5.0, getClaimedBus(singer))
		assert.Empty(t, singer.Get("monitor.mixes"))
	})
}

func TestOverwrittenMixIsRestoredOnlyOnRequest(t *testing.T) {
	detections := map[string]func(h *harness){
		"scene recalled by the bridge": func(h *harness) {
			h.Hub.Loop.Call(func() { _ = h.Hub.Console.Resync(console.ReasonSceneRecall) })
		},
		"scene recalled on the panel": func(*harness) {},
	}
	for name, detect := range detections {
		t.Run(name, func(t *testing.T) {
			runBridge(t, nil, func(t *testing.T, h *harness) {
				singer := claimBus(h, "Singer", 5)
				for index := range rawSends {
					h.Console.SetRaw(getSendPath(index+1, 5), -500)
				}
				detect(h)
				bridgetest.Wait(3 * longSettleDuration)
				require.Empty(t, h.Console.ListWrittenPaths())
				require.Equal(t, []any{"Singer"}, joinEngineer(h).Get("monitors.overwrittenNames"))
				callAction(singer, "restore", nil)
				bridgetest.Wait(longSettleDuration)
				assert.Equal(t, rawSends, readRawSends(h, 5))
			})
		})
	}
}

func TestFirstProjectKeepsTheMixesSavedBeforeIt(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(singer, "save", payload{"name": "Verse"})
		joinEngineer(h).Call("project", payload{"action": "create", "name": "Gig"})
		h.Settle()
		assert.Len(t, singer.Get("monitor.mixes"), 1)
	})
}

func TestMixesOfAllMusiciansShareOneLimit(t *testing.T) {
	owners := make([]string, monitor.MaxMixes+1)
	for index := range owners {
		owners[index] = strconv.Itoa(index)
	}

	assert.NoError(t, monitor.CheckMixLimits(owners[1:]))
	assert.ErrorContains(t, monitor.CheckMixLimits(owners), "monitorMixes")
}
