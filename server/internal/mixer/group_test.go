package mixer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/roland"
)

// runWithMuteGroup starts with group 1 on. Input 2 was muted before it.
func runWithMuteGroup(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	runBridge(t, rawValues{"inputs.1.mute": 0, "inputs.2.mute": 1, "aux.5.fader": -33}, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.muteGroupIds", []int{1, 2})
		f.engineer.Set("inputs.2.muteGroupIds", []int{1})
		f.engineer.Set("muteGroups.1.on", true)
		test(t, f)
	})
}

func TestMuteGroupMutesItsMembersAndSaysSo(t *testing.T) {
	runWithMuteGroup(t, func(t *testing.T, f *fixture) {
		f.assertConsole(rawValues{"inputs.1.mute": 1, "inputs.3.mute": 0})
		assert.Equal(t, true, f.engineer.Get("inputs.1.isMutedByGroup"))
	})
}

func TestReleaseRestoresEachOwnMuteAfterARestart(t *testing.T) {
	runWithMuteGroup(t, func(t *testing.T, f *fixture) {
		f.restartBridge()
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 0, "inputs.2.mute": 1})
		assert.Equal(t, false, f.engineer.Get("inputs.2.isMutedByGroup"))
	})
}

func TestMemberStaysMutedUntilItsLastGroupIsReleased(t *testing.T) {
	runWithMuteGroup(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("muteGroups.2.on", true)
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 1})
		f.engineer.Set("muteGroups.2.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 0})
	})
}

func TestMutedDcaActsAsAMuteGroup(t *testing.T) {
	runWithMuteGroup(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{4})
		f.engineer.Set("dcas.4.mute", true)
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 1})
		f.engineer.Set("dcas.4.mute", false)
		f.assertConsole(rawValues{"inputs.1.mute": 0})
	})
}

func TestJoiningAGroupThatIsOnMutesAndLeavingRestores(t *testing.T) {
	runWithMuteGroup(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("aux.5.muteGroupIds", []int{1})
		f.assertConsole(rawValues{"aux.5.fader": roland.SilentLevel})
		f.engineer.Set("aux.5.muteGroupIds", []int{})
		f.assertConsole(rawValues{"aux.5.fader": -33})
	})
}

func TestUnmutingAMemberOverridesItsGroup(t *testing.T) {
	runWithMuteGroup(t, func(t *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.mute", false)
		assert.Equal(t, true, f.engineer.Get("muteGroups.1.on"))
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.2.mute": 0})
	})
}

func TestMuteSetOnThePanelSurvivesTheRelease(t *testing.T) {
	runWithMuteGroup(t, func(_ *testing.T, f *fixture) {
		f.movePanel("inputs.1.mute", 0)
		f.movePanel("inputs.1.mute", 1)
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 1})
	})
}

func TestGroupTurnsOffWhenTheConsoleUnmutesEveryMember(t *testing.T) {
	runWithMuteGroup(t, func(t *testing.T, f *fixture) {
		f.movePanel("inputs.1.mute", 0)
		f.movePanel("inputs.2.mute", 0)
		assert.Equal(t, false, f.engineer.Get("muteGroups.1.on"))
	})
}

func TestLinkPartnerIsReleasedEvenAfterUnlinking(t *testing.T) {
	runBridge(t, nil, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.linkedTo", "inputs.2")
		f.engineer.Set("inputs.1.muteGroupIds", []int{1})
		f.engineer.Set("muteGroups.1.on", true)
		f.assertConsole(rawValues{"inputs.2.mute": 1})
		f.engineer.Set("inputs.1.linkedTo", nil)
		f.engineer.Set("muteGroups.1.on", false)
		f.assertConsole(rawValues{"inputs.1.mute": 0, "inputs.2.mute": 0})
	})
}
