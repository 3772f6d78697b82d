package console_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

func TestSyncReadsViewedChannelsFirst(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loop.Call(func() { h.link.SetViewedChannels([]string{"fxReturns.8"}) })
		h.fake.Plug(h.link)
		wait(300 * time.Millisecond)

		assert.NoError(t, h.tryWrite(console.ClassEngineer, "engineer", "fxReturns.8.fader", -10))
		assert.ErrorIs(t, h.tryWrite(console.ClassEngineer, "engineer", "tracks.1.fader", -10), console.ErrNotRead)
	})
}

func TestWritesCarryTheConsolesOwnDeviceID(t *testing.T) {
	runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Codec.DeviceID = 0x03
		h.plug()

		h.write("master.fader", -10)
		wait(settleDuration)

		assert.Equal(t, byte(0x03), h.listWrites()[0].Message[2])
	})
}

func TestUnpluggingKeepsValuesAndRefusesWrites(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Unplug()

		require.ErrorIs(t, h.tryWrite(console.ClassEngineer, "engineer", "inputs.1.fader", -10), console.ErrDisconnected)
		assert.Equal(t, 0, h.getRaw("inputs.1.fader"))
	})
}

func TestWritesPendingAtAnUnplugAreNeverSent(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.write(listFaderWrites("inputs", 1, 24, -100)...)
		h.fake.Unplug()
		h.plug()

		assert.Equal(t, 0, h.fake.GetRaw("inputs.24.fader"))
		assert.Equal(t, 0, h.getRaw("inputs.24.fader"))
	})
}

func TestSilentConsoleIsLostAfterThreeSeconds(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{IsSilent: true})

		wait(2500 * time.Millisecond)
		assert.Equal(t, console.StateConnected, h.getState())
		wait(time.Second)
		assert.Equal(t, console.StateDisconnected, h.getState())
	})
}

func TestConsoleThatSendsMetersButHearsNothingIsLost(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{IsLost: func(consoletest.Message) bool { return true }})
		for range 70 {
			h.fake.Transmit(consoletest.ParseHex("AF 02 0C"))
			wait(100 * time.Millisecond)
		}

		assert.Equal(t, console.StateDisconnected, h.getState())
	})
}

func TestIdleLinkSendsFiveRequestsASecond(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		wait(10 * time.Second)

		assert.InDelta(t, 48, len(h.fake.ListMessages()), 2)
	})
}

func TestAnotherSongStartsASync(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetView("song.name", "Second song")
		h.fake.SetRaw("tracks.24.fader", -50)
		wait(syncDuration)

		assert.Equal(t, []console.SyncReason{console.ReasonConnect, console.ReasonSongChange}, h.listSyncReasons())
		assert.Equal(t, -50, h.getRaw("tracks.24.fader"))
	})
}

func TestMMCResetStartsASync(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.Transmit(midi.EncodeMMC(midi.BroadcastDeviceID, midi.MMCReset))
		wait(syncDuration)

		assert.Len(t, h.listSyncReasons(), 2)
		assert.Equal(t, console.StateConnected, h.getState())
	})
}

func TestUnreportedSceneRecallStartsASync(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		for number := 1; number <= 24; number++ {
			h.fake.SetRaw(fmt.Sprintf("inputs.%d.fader", number), -50)
		}
		wait(syncDuration)

		assert.Equal(t, []console.SyncReason{console.ReasonConnect, console.ReasonPanelRecall}, h.listSyncReasons())
		assert.Equal(t, -50, h.getRaw("inputs.24.fader"))
	})
}

func TestOneUnreportedChangeIsFoundWithoutASync(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.fake.SetRaw("fxReturns.8.mute", 1)
		wait(30 * time.Second)

		assert.Equal(t, 1, h.getRaw("fxReturns.8.mute"))
		assert.Len(t, h.listSyncReasons(), 1)
	})
}

func TestDiagnosisNamesWhyTheConsoleDoesNotAnswer(t *testing.T) {
	for expected, reply := range map[console.Diagnosis]string{
		console.DiagnosisUnresponsive: "FE",
		console.DiagnosisThru:         "F0 7E 7F 06 01 F7",
		console.DiagnosisDamaged:      "F0 7E 10 06 F0",
		console.DiagnosisUnknownModel: "F0 7E 10 06 02 41 55 01 00 00 00 00 00 00 F7",
	} {
		t.Run(string(expected), func(t *testing.T) {
			runUnplugged(t, "vs-2480", func(t *testing.T, h *harness) {
				h.fake.SetBehavior(consoletest.Behavior{IsLost: func(consoletest.Message) bool {
					h.fake.Transmit(consoletest.ParseHex(reply))
					return true
				}})
				h.plug()

				assert.Equal(t, expected, query(h, h.link.Diagnose))
			})
		})
	}
}

func TestOverrideConnectsAConsoleThatIgnoresIdentityRequests(t *testing.T) {
	runUnplugged(t, "vs-890", func(t *testing.T, h *harness) {
		h.fake.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool { return midi.IsIdentityRequest(message.Message) }})
		h.loop.Call(func() { h.link.SetModelOverride(roland.FindModel("vs-890")) })
		h.plug()
		wait(time.Minute)

		assert.Equal(t, console.StateConnected, h.getState())
		assert.Len(t, h.listSyncReasons(), 1)
	})
}

func TestConsoleSetToItsCompatibilityIDIsAddressedWithIt(t *testing.T) {
	runUnplugged(t, "vs-1880", func(t *testing.T, h *harness) {
		h.fake.Codec.ModelID = 0x0E
		h.plug()

		assert.Equal(t, byte(0x0E), query(h, h.link.Codec).ModelID)
		assert.Equal(t, "vs-1880", query(h, h.link.Profile).ID)
	})
}

func TestUnconfirmedSectionWithAValueOutOfRangeStaysDisabled(t *testing.T) {
	runUnplugged(t, "vs-2400cd", func(t *testing.T, h *harness) {
		h.fake.SetRaw("tracks.9.mute", 5)
		h.plug()

		assert.Equal(t, 0, query(h, func() int { return h.link.CountChannels("tracks") }))
		assert.ErrorIs(t, h.tryWrite(console.ClassEngineer, "engineer", "tracks.1.fader", -10), console.ErrUnsupported)
		assert.NoError(t, h.tryWrite(console.ClassEngineer, "engineer", "inputs.1.fader", -10))
	})
}
