package trackstatus_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/hub"
)

const statusPlay, statusRecord = 1, 2

func runWithStatus(t *testing.T, status *int, test func(*testing.T, *bridgetest.Client)) {
	bridgetest.Run(t, bridgetest.Options{ModelID: "vs-1680"}, func(t *testing.T, harness *bridgetest.Harness) {
		if status != nil {
			harness.Console.MovePanel("tracks.1.status", *status)
			harness.Settle()
		}
		test(t, harness.Join(hub.Engineer, "engineer"))
	})
}

func TestPlayingTrackCanBeMuted(t *testing.T) {
	runWithStatus(t, new(statusPlay), func(t *testing.T, engineer *bridgetest.Client) {
		assert.Empty(t, engineer.TrySet("tracks.1.mute", true))
	})
}

func TestMuteNeverDisarmsATrack(t *testing.T) {
	runWithStatus(t, new(statusRecord), func(t *testing.T, engineer *bridgetest.Client) {
		assert.Equal(t, "track_armed", engineer.TrySet("tracks.1.mute", true))
	})
}

func TestMuteAsksFirstWhileTheStatusIsUnknown(t *testing.T) {
	runWithStatus(t, nil, func(t *testing.T, engineer *bridgetest.Client) {
		assert.Equal(t, "confirmation_required", engineer.TrySet("tracks.1.mute", true))
		assert.Empty(t, engineer.Request("set", bridgetest.Payload{"path": "tracks.1.mute", "v": true, "isConfirmed": true}))
	})
}
