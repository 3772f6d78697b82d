package recall_test

import (
	"math/rand/v2"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/project/projecttest"
	"longthrow/server/internal/roland"
)

const sendPath = "inputs.1.sends.5"

var withClaimedBuses = payload{"includesClaimedBuses": true}

// storeLoudMix returns a scene in which input 1 is sent to the claimed bus 5 at -3.3 dB, and then applies changes.
func storeLoudMix(f *fixture, changes payload) (id string, musician *bridgetest.Client) {
	setAll(f, payload{"inputs.1.sendOn.5": true, "inputs.1.sendsDb.5": -3.3})
	id = f.StoreScene("Verse")
	setAll(f, changes)
	return id, f.ClaimBus("Drummer", 5)
}

// measureWriteSpan returns the time from the first write of path to the last.
func measureWriteSpan(f *fixture, path string) time.Duration {
	messages := slices.DeleteFunc(f.Console.ListMessages(), func(message consoletest.Message) bool { return !slices.Contains(message.Paths, path) })
	return messages[len(messages)-1].ReceivedAt.Sub(messages[0].ReceivedAt)
}

func TestIncludedHeadphonesRampToTheStoredBytes(t *testing.T) {
	cases := map[string]struct {
		changes    payload
		rampedPath string
	}{
		"lower send":        {payload{"inputs.1.sendsDb.5": -40}, sendPath},
		"switched-off send": {payload{"inputs.1.sendOn.5": false}, sendPath},
		"lower bus":         {payload{"aux.5.faderDb": -40}, "aux.5.fader"},
		"muted bus":         {payload{"aux.5.mute": true}, "aux.5.fader"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			projecttest.Run(t, func(t *testing.T, f *fixture) {
				id, _ := storeLoudMix(f, testCase.changes)

				f.Recall(id, withClaimedBuses)

				assert.GreaterOrEqual(t, measureWriteSpan(f, testCase.rampedPath), time.Second)
				assert.Equal(t, []int{-33, 1, 0}, []int{f.Console.GetRaw(sendPath), f.Console.GetRaw("inputs.1.sendOn.5"), f.Console.GetRaw("aux.5.fader")})
			})
		})
	}
}

func TestIncludedBusThatBecomesPreFaderRampsItsSends(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		setAll(f, payload{"aux.5.preFader": true, "inputs.1.faderDb": -40})
		id, _ := storeLoudMix(f, payload{"aux.5.preFader": false})

		f.Recall(id, withClaimedBuses)

		writtenPaths := f.Console.ListWrittenPaths()
		require.Less(t, slices.Index(writtenPaths, sendPath), slices.Index(writtenPaths, "aux.5.preFader"))
		require.Contains(t, writtenPaths, sendPath)
		assert.GreaterOrEqual(t, measureWriteSpan(f, sendPath), time.Second)
		assert.Equal(t, -33, f.Console.GetRaw(sendPath))
	})
}

func TestUndoTakesBackPartOfHeadphoneRamp(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id, _ := storeLoudMix(f, payload{"inputs.1.sendsDb.5": -40})
		f.StartRecall(id, withClaimedBuses)
		bridgetest.Wait(600 * time.Millisecond)

		undoRecall(f)

		assert.Equal(t, -400, f.Console.GetRaw(sendPath))
	})
}

func TestMusiciansMoveWinsOverRampThatHasNotStarted(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id, drummer := storeLoudMix(f, payload{"inputs.1.sendsDb.5": -40})
		setTrackFaders(f, -20)
		f.StartRecall(id, withClaimedBuses)

		drummer.Set("inputs.1.sendsDb.5", -50)
		f.WaitForRecall()

		assert.Equal(t, -500, f.Console.GetRaw(sendPath))
	})
}

func TestMuteAllStopsTheRampOfABus(t *testing.T) {
	for _, delay := range []time.Duration{0, 600 * time.Millisecond} {
		projecttest.Run(t, func(t *testing.T, f *fixture) {
			id, _ := storeLoudMix(f, payload{"aux.5.mute": true})
			f.StartRecall(id, withClaimedBuses)
			bridgetest.Wait(delay)

			f.Engineer.Call("monitor", payload{"action": "muteAll"})
			f.WaitForRecall()

			assert.Equal(t, roland.SilentLevel, f.Console.GetRaw("aux.5.fader"), "delay %s", delay)
		})
	}
}

func TestRecallDoesNotEndMuteAll(t *testing.T) {
	projecttest.Run(t, func(t *testing.T, f *fixture) {
		id, _ := storeLoudMix(f, nil)
		f.Engineer.Call("monitor", payload{"action": "muteAll"})

		f.Recall(id, withClaimedBuses)

		assert.Equal(t, true, f.Engineer.Get("monitors.isMuted"))
	})
}

// randomizeHeadphones sets every parameter of buses 5 and 6 on the console, and waits until the bridge has read them.
func randomizeHeadphones(f *fixture, random *rand.Rand) {
	busPattern := regexp.MustCompile(`\.(sends|sendOn)\.[56]$|^aux\.[56]\.(fader|preFader)$|^auxPairs\.3\.linked$`)
	f.Console.Unplug()
	for _, parameter := range f.Console.Profile.Parameters {
		if busPattern.MatchString(parameter.Path) {
			f.Console.SetRaw(parameter.Path, parameter.MinRaw+random.IntN(parameter.MaxRaw-parameter.MinRaw+1))
		}
	}
	f.Replug()
}

func TestRecallOfIncludedHeadphonesRestoresEveryByte(t *testing.T) {
	for seed := range uint64(4) {
		projecttest.Run(t, func(t *testing.T, f *fixture) {
			random := rand.New(rand.NewPCG(seed, 0))
			randomizeHeadphones(f, random)
			id, expected := f.StoreScene("Verse"), f.Console.TakeSnapshot()
			randomizeHeadphones(f, random)
			f.ClaimBus("Drummer", 5)

			f.Recall(id, withClaimedBuses)
			f.WaitForSync()

			for path, value := range f.Console.TakeSnapshot() {
				require.Equal(t, expected[path], value, "seed %d, %s", seed, path)
			}
		})
	}
}
