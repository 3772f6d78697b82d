package setup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/setup"
)

const transmitOnMessage = "F0 41 7F 00 40 12 02 04 00 05 01 74 F7"

var silentConsole = bridgetest.Options{Prepare: func(fake *consoletest.Console) { fake.SetBehavior(consoletest.Behavior{IsSilent: true}) }}

func setWrongSettings(fake *consoletest.Console) {
	fake.SetView("settings.mixerControlType", "Off")
	fake.SetView("settings.mmcMode", "Master")
	fake.SetView("settings.syncMode", "EXT")
}

func listWrongSettings(harness *bridgetest.Harness) []string {
	var ids []string
	for _, setting := range harness.Setup.GetStatus().Settings {
		if setting.State == "wrong" {
			ids = append(ids, setting.ID)
		}
	}
	return ids
}

func listWrites(harness *bridgetest.Harness) []string {
	var writes []string
	for _, message := range harness.Console.ListMessages() {
		if !message.IsRequest {
			writes = append(writes, message.Hex())
		}
	}
	return writes
}

func TestSilentConsoleGetsNoWriteWithoutConsent(t *testing.T) {
	bridgetest.Run(t, silentConsole, func(t *testing.T, harness *bridgetest.Harness) {
		bridgetest.Wait(time.Minute)

		assert.EqualValues(t, "unresponsive", harness.Setup.GetStatus().LinkState)
		assert.Empty(t, listWrites(harness))
	})
}

func TestTransmitSettingRepeatsEveryFiveSecondsWhileTheConsoleIsSilent(t *testing.T) {
	bridgetest.Run(t, silentConsole, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.EnableTransmit())
		bridgetest.Wait(10 * time.Second)

		assert.Equal(t, []string{transmitOnMessage, transmitOnMessage, transmitOnMessage}, listWrites(harness))
	})
}

func TestFixChangesOnlyTheSettingsOfItsConsent(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{Prepare: setWrongSettings}, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.FixSettings([]string{"midi"}))
		harness.Settle()

		assert.Equal(t, []string{"settings.mixerControlType"}, harness.Console.ListWrittenPaths())
		assert.Equal(t, []string{"mmcMode", "syncMode"}, listWrongSettings(harness))
	})
}

func TestConsentsExceptSyncModeAreReappliedAfterARestart(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.FixSettings([]string{"midi", "transport", "syncMode"}))
		setWrongSettings(harness.Console)

		harness.Restart()

		assert.Equal(t, []string{"syncMode"}, listWrongSettings(harness))
	})
}

func TestRevokedConsentIsNotReapplied(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.FixSettings([]string{"midi"}))
		require.NoError(t, harness.Setup.RevokeConsents())
		setWrongSettings(harness.Console)

		harness.Replug()

		assert.Empty(t, harness.Console.ListWrittenPaths())
	})
}

func TestFullEffectCountNeedsConfirmationOnce(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{EffectCount: 8}, func(t *testing.T, harness *bridgetest.Harness) {
		assert.True(t, harness.Setup.GetStatus().NeedsEffectCountConfirmation)

		require.NoError(t, harness.Setup.SetEffectCountOverride(new(2)))
		harness.Restart()

		assert.False(t, harness.Setup.GetStatus().NeedsEffectCountConfirmation)
		assert.Equal(t, 2, harness.Setup.GetStatus().EffectCount)
	})
}

func TestUnknownModelOverrideIsRefused(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		assert.ErrorIs(t, harness.Setup.SetModelOverride("vs-9999"), setup.ErrInvalidArgument)
	})
}

func TestConsentedSettingIsReappliedBeforeTheMixerThatDependsOnItIsRead(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		fake := harness.Console
		require.NoError(t, harness.Setup.FixSettings([]string{"midi"}))
		setWrongSettings(fake)
		fake.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool {
			request, _ := fake.Codec.Decode(message.Message)
			return request.IsRequest && fake.Profile.FindBlock(request.Address).Role == roland.RoleMixer && fake.GetView("settings.mixerControlType") != "Excl"
		}})

		harness.Replug()

		assert.EqualValues(t, "connected", harness.Setup.GetStatus().LinkState)
	})
}

func TestOwnersResyncChangesNoSetting(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.FixSettings([]string{"transport"}))
		setWrongSettings(harness.Console)

		require.NoError(t, harness.Setup.Resync())
		bridgetest.Wait(10 * time.Second)

		assert.Empty(t, harness.Console.ListWrittenPaths())
	})
}

func TestTransmitSettingAddressesTheModelThatFellSilent(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{ModelID: "vs-2400cd"}, func(t *testing.T, harness *bridgetest.Harness) {
		require.NoError(t, harness.Setup.FixSettings([]string{"midi"}))

		harness.Console.SetBehavior(consoletest.Behavior{IsSilent: true})
		bridgetest.Wait(15 * time.Second)

		assert.Contains(t, listWrites(harness), "F0 41 7F 00 61 12 02 04 00 05 01 74 F7")
	})
}
