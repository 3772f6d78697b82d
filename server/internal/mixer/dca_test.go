package mixer_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/roland"
)

// memberLevels has a level between two steps, one near the top, one near the bottom and a silent one.
var memberLevels = rawValues{"inputs.1.fader": -121, "inputs.2.fader": 43, "inputs.3.fader": -800, "inputs.4.fader": roland.SilentLevel}

func runWithDca(t *testing.T, test func(*testing.T, *fixture)) {
	t.Helper()
	runBridge(t, memberLevels, func(t *testing.T, f *fixture) {
		for _, channelID := range []string{"inputs.1", "inputs.2", "inputs.3", "inputs.4"} {
			f.engineer.Set(channelID+".dcaIds", []int{1})
		}
		test(t, f)
	})
}

func TestDcaOffsetsAndClampsItsMembersAndKeepsASilentOneSilent(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.faderDb", 6)
		f.assertConsole(rawValues{"inputs.1.fader": -61, "inputs.2.fader": 60, "inputs.3.fader": -740, "inputs.4.fader": roland.SilentLevel})
	})
}

func TestDcaAtTheBottomSilencesEveryMember(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.fader", 0)
		f.assertConsole(rawValues{"inputs.1.fader": roland.SilentLevel, "inputs.2.fader": roland.SilentLevel})
	})
}

func TestDcaRestoresItsMembersExactlyAfterARestartAtTheBottom(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.fader", 0)
		f.restartBridge()
		f.engineer.Set("dcas.1.fader", roland.UnityStep)
		f.assertConsole(memberLevels)
	})
}

func TestAnyMovesOfTwoDcasRestoreTheirMembersExactly(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.dcaIds", []int{1, 2})
		f.engineer.Set("inputs.3.dcaIds", []int{1, 2})
		random := rand.New(rand.NewPCG(1, 2))
		for range 300 {
			f.engineer.Set([]string{"dcas.1.fader", "dcas.2.fader"}[random.IntN(2)], random.IntN(170)-20)
		}
		f.engineer.Set("dcas.1.faderDb", 0)
		f.engineer.Set("dcas.2.faderDb", 0)
		f.assertConsole(memberLevels)
	})
}

func TestMemberExactlyAtSilenceComesBack(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.faderDb", -10.6)
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(memberLevels)
	})
}

func TestOffsetsOfSeveralDcasAdd(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1, 2})
		f.engineer.Set("dcas.1.faderDb", -3)
		f.engineer.Set("dcas.2.faderDb", -2)
		f.assertConsole(rawValues{"inputs.1.fader": -171})
	})
}

func TestLinkedMembersMoveOnce(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.linkedTo", "inputs.2")
		f.engineer.Set("dcas.1.faderDb", -3)
		f.assertConsole(rawValues{"inputs.1.fader": -151, "inputs.2.fader": 13})
	})
}

func TestLinkPartnerOfAMemberMovesWithIt(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.2.dcaIds", []int{})
		f.engineer.Set("inputs.1.linkedTo", "inputs.2")
		f.engineer.Set("dcas.1.faderDb", -3)
		f.assertConsole(rawValues{"inputs.2.fader": 13})
	})
}

func TestConsoleLinkedMembersMoveTheirOffsetFaderOnce(t *testing.T) {
	runBridge(t, consoleLinkedPair, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("inputs.2.dcaIds", []int{1})
		f.engineer.Set("dcas.1.faderDb", -3)
		f.assertConsole(rawValues{"inputs.1.offsetFader": -130, "inputs.1.fader": -30, "inputs.2.fader": -50})
	})
}

func TestJoiningAndLeavingADcaMovesNothing(t *testing.T) {
	runBridge(t, memberLevels, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.faderDb", -10)
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("inputs.1.dcaIds", []int{})
		f.assertNoWrites()
	})
}

func TestPanelMoveReplacesAMembersPosition(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.faderDb", 6)
		f.movePanel("inputs.2.fader", 0)
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(rawValues{"inputs.2.fader": -60})
	})
}

func TestMemberRaisedWhileTheDcaIsSilentNeverExceedsThatLevel(t *testing.T) {
	runWithDca(t, func(_ *testing.T, f *fixture) {
		f.engineer.Set("dcas.1.fader", 0)
		f.engineer.Set("inputs.1.faderDb", -20)
		f.engineer.Set("dcas.1.faderDb", -40)
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(rawValues{"inputs.1.fader": -200})
	})
}

func TestDcaRestoresAMemberThatIsSentInSteps(t *testing.T) {
	runOnModel(t, "vs-1680", nil, func(_ *testing.T, f *fixture) {
		f.engineer.Set("tracks.1.fader", 13)
		f.engineer.Set("tracks.1.dcaIds", []int{1})
		for step := 99; step >= 0; step-- {
			f.engineer.Set("dcas.1.fader", step)
		}
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(rawValues{"tracks.1.fader": roland.ConvertStepToLevel(13)})
	})
}

func TestDcaLeavesAnUnknownLevelAlone(t *testing.T) {
	runOnModel(t, "vs-1680", nil, func(t *testing.T, f *fixture) {
		f.engineer.Set("tracks.1.dcaIds", []int{1})
		f.engineer.Set("dcas.1.faderDb", -3)
		assert.Nil(t, f.engineer.Get("tracks.1.fader"))
		f.assertNoWrites()
	})
}

func TestSilentDcaRestoresAMemberThatLeftAnotherDca(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.fader": -60}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1, 2})
		f.engineer.Set("dcas.1.fader", 0)
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(rawValues{"inputs.1.fader": -60})
	})
}

func TestMemberStaysSilentWhileAnyOfItsDcasIsSilent(t *testing.T) {
	runBridge(t, rawValues{"inputs.1.fader": -60}, func(_ *testing.T, f *fixture) {
		f.engineer.Set("inputs.1.dcaIds", []int{1})
		f.engineer.Set("dcas.1.fader", 0)
		f.engineer.Set("dcas.2.fader", 0)
		f.engineer.Set("inputs.1.dcaIds", []int{1, 2})
		f.engineer.Set("dcas.2.faderDb", 0)
		f.assertConsole(rawValues{"inputs.1.fader": roland.SilentLevel})
		f.engineer.Set("dcas.1.faderDb", 0)
		f.assertConsole(rawValues{"inputs.1.fader": -60})
	})
}
