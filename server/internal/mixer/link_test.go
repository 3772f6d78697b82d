package mixer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
)

var consoleLinkedPair = rawValues{
	"inputs.1.consoleLink": 1, "inputs.2.consoleLink": 1,
	"inputs.1.fader": -30, "inputs.2.fader": -50, "inputs.1.offsetFader": -100,
}

func runLinked(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	runBridge(t, rawValues{"inputs.1.fader": -30, "inputs.2.fader": -50, "inputs.1.pan": 20}, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.linkedTo", "inputs.2")
		test(t, f)
	})
}

func TestLinkingChangesNoSound(t *testing.T) {
	runLinked(t, func(t *testing.T, f *fixture) {
		assert.Equal(t, "inputs.1", f.engineer.Get("inputs.2.linkedTo"))
		f.assertNoWrites()
	})
}

func TestLinkMirrorsFaderMuteSoloAndInvertedPan(t *testing.T) {
	runLinked(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.faderDb", -12.3)
		f.engineer.Set("inputs.1.mute", true)
		f.engineer.Set("inputs.1.solo", true)
		f.engineer.Set("inputs.1.pan", -200)
		f.assertConsole(rawValues{"inputs.1.fader": -123, "inputs.2.fader": -123, "inputs.2.mute": 1, "inputs.2.solo": 1, "inputs.1.pan": 1, "inputs.2.pan": 127})
	})
}

func TestLinkLeavesSendsAndEqAlone(t *testing.T) {
	runLinked(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.sends.5", 70)
		f.engineer.Set("inputs.1.eq.bands.2.gainDb", 3)
		f.Settle()
		assert.ElementsMatch(t, []string{"inputs.1.sends.5", "inputs.1.eq.bands.2.gainDb"}, f.Console.ListWrittenPaths())
	})
}

func TestUnlinkingEitherSideEndsTheLink(t *testing.T) {
	runLinked(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.linkedTo", nil)
		f.engineer.Set("inputs.1.faderDb", 0)
		assert.Nil(t, f.engineer.Get("inputs.1.linkedTo"))
		f.assertConsole(rawValues{"inputs.2.fader": -50})
	})
}

func TestNewLinkReplacesTheEarlierOne(t *testing.T) {
	runLinked(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.3.linkedTo", "inputs.2")
		assert.Nil(t, f.engineer.Get("inputs.1.linkedTo"))
		assert.Equal(t, "inputs.3", f.engineer.Get("inputs.2.linkedTo"))
	})
}

func TestLinkToANonAdjacentChannelIsRefusedWithTheReason(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, f *fixture) {
		for _, partnerID := range []string{"inputs.3", "inputs.1", "inputs.0", "tracks.2", "inputs.2.fader", ""} {
			response := f.engineer.Request("set", bridgetest.Payload{"path": "inputs.1.linkedTo", "v": partnerID})
			assert.Equal(t, bridgetest.Payload{"error": "link_refused", "reason": "notAdjacent"}, response, partnerID)
		}
	})
}

func TestPanelMoveIsMirrored(t *testing.T) {
	runLinked(t, func(_ *testing.T, f *fixture) {
		f.Console.MovePanel("inputs.2.fader", -200)
		f.Console.MovePanel("inputs.1.pan", 10)
		f.Console.MovePanel("inputs.1.mute", 1)
		f.assertConsole(rawValues{"inputs.1.fader": -200, "inputs.2.pan": 118, "inputs.2.mute": 1})
	})
}

func TestPanelMoveIsNotMirroredWhenThePartnerMovedToo(t *testing.T) {
	runLinked(t, func(_ *testing.T, f *fixture) {
		for level := -100; level > -120; level-- {
			f.Console.MovePanel("inputs.1.fader", level)
			bridgetest.Wait(25 * time.Millisecond)
			f.Console.MovePanel("inputs.2.fader", level-40)
			bridgetest.Wait(25 * time.Millisecond)
		}
		f.assertNoWrites()
	})
}

func TestValueLearnedFromAReadIsNotMirrored(t *testing.T) {
	runLinked(t, func(t *testing.T, f *fixture) {
		f.Console.Unplug()
		f.Console.SetRaw("inputs.1.fader", -200)
		f.Replug()
		assert.Equal(t, -20.0, f.engineer.Get("inputs.1.faderDb"))
		f.assertNoWrites()
	})
}

func TestConsoleLinkShowsAsLinkedWithItsOffsetFader(t *testing.T) {
	runBridge(t, consoleLinkedPair, func(t *testing.T, f *fixture) {
		assert.Subset(t, f.engineer.GetState(), map[string]any{
			"inputs.1.linkedTo": "inputs.2", "inputs.2.linkedTo": "inputs.1", "inputs.1.faderDb": -10.0, "inputs.2.faderDb": -10.0,
		})
	})
}

func TestConsoleLinkIsDrivenThroughItsOffsets(t *testing.T) {
	runBridge(t, consoleLinkedPair, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.faderDb", -6)
		f.engineer.Set("inputs.2.pan", 20)
		f.assertConsole(rawValues{"inputs.1.offsetFader": -60, "inputs.1.offsetPan": 84})
		assert.ElementsMatch(t, []string{"inputs.1.offsetFader", "inputs.1.offsetPan"}, f.Console.ListWrittenPaths())
		assert.Equal(t, 20.0, f.engineer.Get("inputs.1.pan"))
	})
}

func TestConsoleLinkCannotBeUndoneByTheBridge(t *testing.T) {
	runBridge(t, consoleLinkedPair, func(t *testing.T, f *fixture) {
		assert.Equal(t, "link_refused", f.engineer.TrySet("inputs.1.linkedTo", nil))
		assert.Equal(t, "link_refused", f.engineer.TrySet("inputs.3.linkedTo", "inputs.2"))
	})
}

func TestUnlinkingOnTheConsoleShowsEachChannelsOwnFader(t *testing.T) {
	runBridge(t, consoleLinkedPair, func(t *testing.T, f *fixture) {
		f.movePanel("inputs.1.consoleLink", 0)
		f.movePanel("inputs.2.consoleLink", 0)
		assert.Subset(t, f.engineer.GetState(), map[string]any{"inputs.1.linkedTo": nil, "inputs.1.faderDb": -3.0, "inputs.2.faderDb": -5.0})
	})
}
