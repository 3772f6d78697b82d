package monitor_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
)

func TestClaimWritesNothing(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		h.Settle()
		assert.Empty(t, h.Console.ListWrittenPaths())
		assert.Equal(t, []any{100.0, 100.0}, []any{singer.Get("monitor.meLevel"), singer.Get("monitor.bandLevel")})
	})
}

func TestClaimRefusals(t *testing.T) {
	tests := map[string]struct {
		fields   payload
		expected string
	}{
		"occupied bus":            {payload{"auxBusId": 5, "name": "Drums"}, "bus_in_use"},
		"bus of an effect":        {payload{"auxBusId": 1, "name": "Drums"}, "forbidden"},
		"bus of a recorder track": {payload{"auxBusId": 8, "name": "Drums"}, "forbidden"},
		"bus out of range":        {payload{"auxBusId": 9, "name": "Drums"}, "invalid_request"},
		"empty name":              {payload{"auxBusId": 6, "name": " "}, "name_required"},
		"long name":               {payload{"auxBusId": 6, "name": strings.Repeat("a", 61)}, "limit_reached"},
		"unknown me channel":      {payload{"auxBusId": 6, "name": "Drums", "meChannelIds": []string{"inputs.25"}}, "invalid_request"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			runBridge(t, map[string]int{"aux.8.recordTrack": 3}, func(t *testing.T, h *harness) {
				claimBus(h, "Singer", 5)
				assert.Equal(t, test.expected, tryAction(h.Join(hub.Musician, "drums"), "claim", test.fields))
			})
		})
	}
}

func TestMeIncludesTheTrackThatAnInputRecordsTo(t *testing.T) {
	runBridge(t, map[string]int{"inputs.1.recordTrack": 6}, func(t *testing.T, h *harness) {
		claim := claimBus(h, "Singer", 5).Get("monitor.claim").(map[string]any)
		assert.Equal(t, []any{"inputs.1", "tracks.7"}, claim["meChannelIds"])
	})
}

func TestOneAddressHoldsOneClaim(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		first := h.JoinFrom("192.168.1.9", hub.Identity{SessionID: "first", Role: hub.Musician})
		second := h.JoinFrom("192.168.1.9", hub.Identity{SessionID: "second", Role: hub.Musician})
		callAction(first, "claim", payload{"auxBusId": 5, "name": "Singer"})
		assert.Equal(t, "limit_reached", tryAction(second, "claim", payload{"auxBusId": 6, "name": "Drums"}))
	})
}

func TestClaimAndBalanceSurviveRestart(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		callAction(claimBus(h, "Singer", 5), "set", payload{"bandLevel": 0})
		h.Settle()
		h.Restart()
		singer := h.Join(hub.Musician, "Singer")
		assert.Equal(t, false, singer.Get("monitor.canRestore"))
		callAction(singer, "set", payload{"bandLevel": 100})
		h.Settle()
		assert.Equal(t, rawSends, readRawSends(h, 5))
	})
}

func TestNameRegainsItsBusWhileTheHolderIsOffline(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		claimBus(h, "Singer", 6).Disconnect()
		newPhone := h.Join(hub.Musician, "newPhone")
		callAction(newPhone, "claim", payload{"name": "singer"})
		assert.Equal(t, 6.0, getClaimedBus(newPhone))
		assert.Equal(t, "forbidden", tryAction(h.Join(hub.Musician, "Singer"), "set", payload{"meLevel": 1}))
	})
}

func TestEngineerDecidesOnANameWhoseHolderIsOnline(t *testing.T) {
	for _, isApproved := range []bool{true, false} {
		runBridge(t, nil, func(t *testing.T, h *harness) {
			oldPhone, newPhone := claimBus(h, "Singer", 6), h.Join(hub.Musician, "newPhone")
			assert.Equal(t, "name_in_use", tryAction(newPhone, "claim", payload{"name": "Singer"}))
			callAction(joinEngineer(h), "answerTakeover", payload{"id": newPhone.ID, "isApproved": isApproved})
			assert.Equal(t, isApproved, getClaimedBus(newPhone) != nil)
			assert.Equal(t, isApproved, getClaimedBus(oldPhone) == nil)
		})
	}
}

func TestReleasedMusicianIsToldWhy(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(joinEngineer(h), "release", payload{"auxBusId": 5})
		assert.Nil(t, getClaimedBus(singer))
		assert.Subset(t, singer.Get("monitor.departure"), payload{"reason": "released"})
	})
}

func TestEngineerAssignsABusThatFeedsAnEffect(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(joinEngineer(h), "assign", payload{"auxBusId": 2, "name": "Singer"})
		assert.Equal(t, 2.0, getClaimedBus(singer))
		assert.Equal(t, "forbidden", singer.TrySet("fxReturns.2.sends.2", 100), "the effect's own return would feed back")
	})
}

func TestLockedBusRefusesItsMusician(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		callAction(joinEngineer(h), "configure", payload{"auxBusId": 5, "isLocked": true})
		assert.Equal(t, "bus_locked", tryAction(singer, "set", payload{"meLevel": 1}))
		assert.Equal(t, "bus_locked", singer.TrySet("inputs.1.sends.5", 1))
	})
}

func TestAnotherModelReleasesTheClaims(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		h.Console.Unplug()
		h.Console = consoletest.New("vs-1680", 2)
		h.Replug()
		assert.Subset(t, singer.Get("monitor.departure"), payload{"reason": "consoleChanged"})
		assert.Len(t, singer.Get("monitors.buses"), 1)
	})
}

func TestMusicianSeesOnlyTheirOwnSends(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		claimBus(h, "Drums", 6)
		for path := range claimBus(h, "Singer", 5).GetState() {
			assert.Regexp(t, `^(profile|monitor\..*|monitors\.(buses|musicianNames)|.*\.(name|colour|recordTrack|sends\.5|sendOn\.5))$`, path)
		}
	})
}
