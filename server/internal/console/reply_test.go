package console_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

func TestSplitRepliesCompleteASync(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{PacketSize: 128})
		h.plug()

		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestLateReplyIsNeverAPanelMove(t *testing.T) {
	for name, testCase := range map[string]struct {
		modelID, path string
		packetSize    int
	}{
		"short block":  {"vs-890", "master.pan", 0},
		"first packet": {"vs-2480", "tracks.1.pan", 128},
		"last packet":  {"vs-2480", "tracks.1.activeVTrack", 128},
	} {
		t.Run(name, func(t *testing.T) {
			runSynced(t, testCase.modelID, func(t *testing.T, h *harness) {
				var sources []console.Source
				h.loop.Call(func() {
					h.link.ObserveChanges(func(changes []console.Change) { sources = append(sources, changes[0].Source) })
				})
				h.fake.SetBehavior(consoletest.Behavior{ReplyDelay: 1500 * time.Millisecond, PacketSize: testCase.packetSize})
				h.write(testCase.path, 5)
				wait(500 * time.Millisecond)
				h.fake.SetBehavior(consoletest.Behavior{})
				h.write(testCase.path, 9)
				wait(settleDuration)

				assert.Equal(t, []console.Source{console.SourceWrite, console.SourceWrite}, sources)
			})
		})
	}
}

func TestUnrequestedBlockIsFollowed(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetRaw("fxReturns.8.fader", -50)
		block := h.fake.Profile.FindParameter("fxReturns.8.fader").Block
		h.fake.Transmit(h.fake.Codec.EncodeDataSet(block.Address, h.fake.LoadBytes(block.Address, block.Size)))
		wait(time.Second)

		assert.Equal(t, -50, h.getRaw("fxReturns.8.fader"))
	})
}

func TestConsoleThatIgnoresMixerRequestsIsNotLost(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.ignoreRequests(func(block *roland.Block, _ int) bool { return block.Role == roland.RoleMixer })
		h.plug()
		wait(2 * time.Minute)

		assert.Len(t, h.listSyncReasons(), 1)
		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestConsoleThatAnswersOnlyWholePagesIsFound(t *testing.T) {
	runUnplugged(t, "vs-880ex", func(t *testing.T, h *harness) {
		h.ignoreRequests(func(_ *roland.Block, size int) bool { return size != 128 })
		h.plug()

		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestSyncEndsWhileGroupedFadersMoveOnThePanel(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetView("inputs.1.consoleGroup", "1")
		h.fake.SetView("tracks.24.consoleGroup", "1")
		h.plug()
		assert.NoError(t, query(h, func() error { return h.link.Resync(console.ReasonOwnerRequest) }))
		for step := range 400 {
			h.fake.MovePanel("inputs.1.fader", -step)
			wait(30 * time.Millisecond)
		}

		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestAnotherSongIsRecognisedAfterItPassedForASceneRecall(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		assert.NoError(t, query(h, func() error {
			h.fake.SetView("song.name", "Second song")
			return h.link.Resync(console.ReasonPanelRecall)
		}))
		wait(syncDuration)

		assert.Contains(t, h.listSyncReasons(), console.ReasonSongChange)
	})
}

func TestAnotherSongIsFoundDuringContinuousWrites(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		for step := 1; step <= 16; step++ {
			if step == 4 {
				h.fake.SetView("song.name", "Second song")
			}
			_ = h.tryWrite(console.ClassBulk, "recall", listFaderWrites("inputs", 1, 24, -step)...)
			wait(500 * time.Millisecond)
		}

		assert.Contains(t, h.listSyncReasons(), console.ReasonSongChange)
	})
}

func TestOwnersResyncKeepsTheReasonOfTheSyncInProgress(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Plug(h.link)
		wait(time.Second)
		assert.NoError(t, query(h, func() error { return h.link.Resync(console.ReasonOwnerRequest) }))
		wait(syncDuration)

		assert.Equal(t, console.ReasonConnect, query(h, func() console.SyncReason {
			return h.events[slices.IndexFunc(h.events, func(event console.Event) bool { return event.Kind == console.EventSynced })].Reason
		}))
	})
}

func TestUnknownDeviceDoesNotKeepTheLinkAlive(t *testing.T) {
	runSynced(t, "vs-1680", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{IsLost: func(consoletest.Message) bool {
			h.fake.Transmit(consoletest.ParseHex("F0 7E 10 06 02 41 55 01 00 00 00 00 00 00 F7"))
			return true
		}})
		wait(syncDuration)

		assert.Equal(t, console.StateDisconnected, h.getState())
	})
}

func TestIdentityReplyWithAnotherDeviceIDThanTheDataKeepsTheLink(t *testing.T) {
	runUnplugged(t, "vs-1680", func(t *testing.T, h *harness) {
		h.fake.Codec.DeviceID = 0x03
		h.plug()

		assert.Len(t, h.listSyncReasons(), 1)
	})
}

func TestSlowConsoleCompletesASync(t *testing.T) {
	for _, packetSize := range []int{0, 128} {
		runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
			h.fake.SetBehavior(consoletest.Behavior{ReplyDelay: 350 * time.Millisecond, PacketSize: packetSize})
			h.plug()
			wait(2 * time.Minute)

			assert.Len(t, h.listSyncReasons(), 1, "packetSize %d", packetSize)
			assert.NoError(t, h.tryWrite(console.ClassEngineer, "engineer", "tracks.24.fader", -10), "packetSize %d", packetSize)
		})
	}
}
