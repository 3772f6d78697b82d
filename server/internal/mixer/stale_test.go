package mixer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

const resyncDuration = 10 * time.Second

func (f *fixture) changeSong(path string, data ...byte) {
	f.Settle()
	f.Console.StoreBytes(f.Console.Profile.FindParameter(path).Address, data)
	bridgetest.Wait(resyncDuration)
}

func (f *fixture) startResync(reason console.SyncReason) {
	f.Settle()
	f.Hub.Loop.Call(func() { assert.NoError(f.t, f.Hub.Console.Resync(reason)) })
}

func TestDcaDoesNotRaiseASilentChannelOfAnotherSong(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.fader": -60}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("dcas.1.fader", 0)
		f.changeSong("song.createdAt", 1, 2)
		f.engineer.Set("dcas.1.fader", 101)
		f.assertConsole(rawValues{"inputs.1.fader": roland.SilentLevel})
	})
}

func TestAnotherSongStartsWithNeutralGroupsAndBands(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.eq.bands.2.gainDb": 90}, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.eq.bands.2.on", false)
		f.engineer.Set("inputs.1.muteGroupIds", []int{1})
		f.engineer.Set("muteGroups.1.on", true)
		f.engineer.Set("dcas.1.fader", 0)
		f.changeSong("song.createdAt", 1, 2)
		assert.Subset(t, f.engineer.GetState(), map[string]any{
			"inputs.1.eq.bands.2.on": true, "inputs.1.eq.bands.2.gainDb": 0.0,
			"muteGroups.1.on": false, "inputs.1.isMutedByGroup": false, "dcas.1.faderDb": 0.0,
		})
	})
}

func TestRenamedSongKeepsItsHeldValues(t *testing.T) {
	runBridge(t, rawValues{"aux.1.fader": -60}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.1.mute", true)
		f.changeSong("song.name", 'X')
		f.engineer.Set("aux.1.mute", false)
		f.assertConsole(rawValues{"aux.1.fader": -60})
	})
}

func TestAnotherModelInheritsNoMute(t *testing.T) {
	runBridge(t, rawValues{"aux.1.fader": -60}, func(t *testing.T, f *fixture) {
		f.engineer.Set("aux.1.mute", true)
		f.engineer.Set("tracks.1.muteGroupIds", []int{1})
		f.engineer.Set("muteGroups.1.on", true)
		f.Settle()
		f.Console.Unplug()
		f.Console = consoletest.New("vs-1680", 2)
		f.Replug()
		assert.Subset(t, f.engineer.GetState(), map[string]any{"aux.1.mute": false, "muteGroups.1.on": false})
		assert.Nil(t, f.engineer.Get("aux.1.fader"))
	})
}

func TestSceneRecallEndsAnAuxMuteThatCannotBeRead(t *testing.T) {
	runOnModel(t, "vs-1680", nil, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.1.fader", 100)
		f.engineer.Set("aux.1.dcaIds", []int{1})
		f.engineer.Set("aux.1.mute", true)
		f.startResync(console.ReasonSceneRecall)
		f.Settle()
		f.Console.ClearMessages()
		f.engineer.Set("dcas.1.fader", 90)
		f.assertNoWrites()
	})
}

func TestDcaWaitsUntilASceneRecalledOnThePanelHasBeenRead(t *testing.T) {
	runBridge(t, rawValues{"tracks.24.fader": 0}, func(t *testing.T, f *fixture) {
		f.engineer.Set("tracks.24.dcaIds", []int{1})
		f.startResync(console.ReasonPanelRecall)
		f.Console.SetRaw("tracks.24.fader", -400)
		assert.Equal(t, "not_ready", f.engineer.TrySet("dcas.1.faderDb", -1))
		bridgetest.Wait(resyncDuration)
		f.engineer.Set("dcas.1.faderDb", -2)
		f.assertConsole(rawValues{"tracks.24.fader": -420})
	})
}

func TestReleaseKeepsAMemberMutedWhoseOwnMuteWasUnknown(t *testing.T) {
	runOnModel(t, "vs-1680", nil, func(t *testing.T, f *fixture) {
		f.engineer.Set("tracks.1.muteGroupIds", []int{1})
		f.engineer.Call("set", bridgetest.Payload{"path": "muteGroups.1.on", "v": true, "isConfirmed": true})
		f.engineer.Set("muteGroups.1.on", false)
		assert.Equal(t, true, f.engineer.Get("tracks.1.mute"))
	})
}

func TestAnotherSongLoadedWhileTheBridgeIsOffInheritsNoBand(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.eq.bands.2.gainDb": 90}, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.eq.bands.2.on", false)
		f.Settle()
		f.Console.Unplug()
		f.Console.StoreBytes(f.Console.Profile.FindParameter("song.createdAt").Address, []byte{1, 2})
		f.restartBridge()
		assert.Subset(t, f.engineer.GetState(), map[string]any{"inputs.1.eq.bands.2.on": true, "inputs.1.eq.bands.2.gainDb": 0.0})
	})
}
