package hub_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
)

func runEngineer(t *testing.T, test func(*testing.T, *bridgetest.Harness, *bridgetest.Client)) {
	options := bridgetest.Options{Prepare: func(fake *consoletest.Console) { fake.SetRaw("tracks.3.fader", -9) }}
	bridgetest.Run(t, options, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, harness, harness.Join(hub.Engineer, "engineer"))
	})
}

func getLastPatch(client *bridgetest.Client) bridgetest.Payload {
	patches := client.ListEvents("state")
	return patches[len(patches)-1]
}

func TestSetReachesOtherClientsWithItsSender(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		other := harness.Join(hub.Engineer, "other")

		engineer.Set("tracks.3.fader", 100)

		assert.Equal(t, bridgetest.Payload{
			"isSnapshot": false, "from": engineer.ID,
			"values": map[string]any{"tracks.3.fader": 100.0, "tracks.3.faderDb": 0.0},
		}, getLastPatch(other))
	})
}

func TestPanelMoveIsBroadcastAsFromTheConsole(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		harness.Console.MovePanel("inputs.1.pan", 1)
		bridgetest.Wait(100 * time.Millisecond)

		assert.Equal(t, -63.0, engineer.Get("inputs.1.pan"))
		assert.Equal(t, "console", getLastPatch(engineer)["from"])
	})
}

func TestShownStepIsNotWrittenBackOverAFinerLevel(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		engineer.Set("tracks.3.fader", engineer.Get("tracks.3.fader"))
		harness.Settle()

		assert.Empty(t, harness.Console.ListWrittenPaths())
	})
}

func TestLevelInDbIsWrittenExactly(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		engineer.Set("inputs.1.sendsDb.5", -12.3)
		harness.Settle()

		assert.Equal(t, -123, harness.Console.GetRaw("inputs.1.sends.5"))
	})
}

func TestNumberOutOfRangeIsClamped(t *testing.T) {
	runEngineer(t, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		engineer.Set("inputs.1.attenuatorDb", 1e9)

		assert.Equal(t, 6.0, engineer.Get("inputs.1.attenuatorDb"))
	})
}

func TestBadSetIsRefusedAndChangesNothing(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		before := engineer.GetState()
		for _, testCase := range []struct {
			payload  any
			expected string
		}{
			{bridgetest.Payload{"path": "inputs.25.fader", "v": 1}, "unknown_path"},
			{bridgetest.Payload{"path": "inputs.*.fader", "v": 1}, "unknown_path"},
			{bridgetest.Payload{"path": "inputs.01.fader", "v": 1}, "unknown_path"},
			{bridgetest.Payload{"path": "inputs.1.fader", "v": "loud"}, "invalid_request"},
			{bridgetest.Payload{"path": "inputs.1.fader", "v": nil}, "invalid_request"},
			{bridgetest.Payload{"path": "inputs.1.mute", "v": 1}, "invalid_request"},
			{bridgetest.Payload{"path": "inputs.1.fader"}, "invalid_request"},
			{bridgetest.Payload{"path": 7, "v": 1}, "invalid_request"},
			{bridgetest.Payload{"path": "inputs.1.fader", "v": 1, "gesture": strings.Repeat("x", 65)}, "limit_reached"},
			{[]int{1}, "invalid_request"},
			{bridgetest.Payload{"path": "settings.sysExReceive", "v": "Off"}, "forbidden"},
			{bridgetest.Payload{"path": "song.name", "v": "Other"}, "forbidden"},
		} {
			assert.Equal(t, testCase.expected, engineer.Request("set", testCase.payload)["error"], "%v", testCase.payload)
		}
		harness.Settle()

		assert.Equal(t, before, engineer.GetState())
		assert.Empty(t, harness.Console.ListWrittenPaths())
	})
}

func TestRefusalIsAlsoAnErrorEvent(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		harness.Console.Unplug()

		engineer.TrySet("inputs.1.fader", 1)

		assert.Subset(t, engineer.ListEvents("error")[0], bridgetest.Payload{"code": "console_disconnected", "event": "set", "path": "inputs.1.fader"})
	})
}

func TestClientWithoutAuthGetsOnlyTheStatus(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		stranger := harness.Connect("127.0.0.1")
		engineer.Set("inputs.1.fader", 1)

		assert.Equal(t, "forbidden", stranger.TrySet("inputs.1.fader", 2))
		assert.Empty(t, stranger.ListEvents("state"))
		assert.Equal(t, "connected", stranger.GetStatus()["consoleState"])
	})
}

func TestMusicianSeesNoEngineerValue(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		musician := harness.Join(hub.Musician, "musician")
		engineer.Set("inputs.1.attenuatorDb", -3)

		assert.NotContains(t, musician.GetState(), "inputs.1.attenuatorDb")
	})
}

func TestStoredValueSurvivesARestart(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, _ *bridgetest.Client) {
		harness.Hub.Loop.Call(func() { harness.Hub.Values.Set(map[string]any{"test.count": 3}) })

		harness.Restart()

		harness.Hub.Loop.Call(func() {
			count, _ := hub.GetValue[int](harness.Hub.Values, "test.count")
			assert.Equal(t, 3, count)
		})
	})
}

func TestFailedSaveIsReportedToItsCaller(t *testing.T) {
	runEngineer(t, func(t *testing.T, harness *bridgetest.Harness, _ *bridgetest.Client) {
		require.NoError(t, harness.Store.Close())

		err := harness.Hub.Loop.Await(func(done func(error)) {
			harness.Hub.Values.Set(map[string]any{"test.count": 3})
			harness.Hub.Values.Commit(done)
		})

		assert.Equal(t, "storage_failed", hub.ConvertError(err).Code)
	})
}

func TestNameLengthCountsCharactersOfAnyScript(t *testing.T) {
	name, err := hub.CleanName(" ボーカルとコーラスの合計 ", hub.MaxChannelNameLength)
	require.NoError(t, err)
	assert.Equal(t, "ボーカルとコーラスの合計", name)

	_, err = hub.CleanName(name+"!", hub.MaxChannelNameLength)
	assert.Equal(t, "limit_reached", hub.ConvertError(err).Code)
}
