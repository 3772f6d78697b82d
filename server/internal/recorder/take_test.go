package recorder_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder/recordertest"
)

var withArmedTrack = options{prepare: func(fake *consoletest.Console, _ *recordertest.Recorder) {
	fake.SetView("tracks.3.status", "record")
	fake.SetView("inputs.1.recordTrack", "tracks.3")
}}

func writesVTrack(message consoletest.Message) bool {
	return slices.Contains(message.Paths, "tracks.3.activeVTrack")
}

func TestRecordNeverStartsOnThePreviousVTrackWithOneMessageLost(t *testing.T) {
	for lostIndex := range 6 {
		runSession(t, withArmedTrack, func(t *testing.T, s *session) {
			s.loseMessages(func(message consoletest.Message) bool { return !isMMC(message) }, func(index int) bool { return index == lostIndex })
			s.engineer.Set("tracks.3.activeVTrack", 2)
			s.call("record")

			messages := s.Console.ListMessages()
			require.Equal(t, []string{"06"}, s.listCommands())
			assert.True(t, slices.ContainsFunc(messages[:slices.IndexFunc(messages, isMMC)], writesVTrack), "lost index %d", lostIndex)
		})
	}
}

func TestRecordIsRefusedWhenTheVTrackNeverArrives(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.loseMessages(writesVTrack, func(int) bool { return true })
		s.engineer.Set("tracks.3.activeVTrack", 2)

		assert.Equal(t, "record_not_ready", s.request("record")["error"])
		s.Settle()
		assert.Empty(t, s.listCommands())
		assert.Equal(t, false, s.engineer.Get("transport.isTakeRunning"))
	})
}

func TestStopCancelsARecordThatWaitsForItsReadBack(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.engineer.Set("tracks.3.activeVTrack", 2)
		s.Hub.Dispatch(s.engineer.Client, "transport", []byte(`{"action":"record"}`), nil)
		s.call("stop")
		s.Settle()

		assert.Equal(t, []string{"01"}, s.listCommands())
		assert.Equal(t, "record_cancelled", s.engineer.ListEvents("error")[0]["code"])
	})
}

func TestRecordPressedAgainPunchesOut(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")
		s.call("record")

		assert.Equal(t, []string{"06", "07"}, s.listCommands())
		assert.Equal(t, "playing", s.engineer.Get("transport.state"))
	})
}

func TestRecordRightAfterStopStartsANewTake(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")
		s.request("stop")
		s.call("record")

		assert.Equal(t, []string{"06", "01", "06"}, s.listCommands())
	})
}

func TestATakeRefusesTransportTrackAndRegionChanges(t *testing.T) {
	for _, start := range []string{"record", "play"} {
		runSession(t, withArmedTrack, func(t *testing.T, s *session) {
			s.call(start)

			for _, action := range []string{"locate", "rewind", "ffwd"} {
				assert.Equal(t, "recording_in_progress", s.request(action)["error"], action)
			}
			assert.Equal(t, "recording_in_progress", s.request("recallLocator", payload{"number": 1})["error"])
			assert.Equal(t, "recording_in_progress", s.request("setRegion", payload{"region": "loop", "startSeconds": 1, "endSeconds": 5})["error"])
			for path, value := range map[string]any{
				"tracks.3.status": "play", "tracks.4.status": "record", "tracks.3.activeVTrack": 2, "transport.punchOn": true, "transport.loopOn": true,
			} {
				assert.Equal(t, "recording_in_progress", s.engineer.TrySet(path, value), path)
			}
		})
	}
}

func TestATakeRefusesRoutingButNotTheMonitorSource(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")

		assert.ErrorContains(t, s.applyEdit(nil, "inputs.2.recordTrack", "tracks.3"), "recording_in_progress")
		assert.NoError(t, s.applyEdit(nil, "outputs.monitor.source", "aux.1"))
	})
}

func TestATakeRefusesAnAppSceneRecall(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.engineer.Call("project", payload{"action": "create", "name": "Gig"})
		sceneID := s.engineer.Call("scene", payload{"action": "store", "name": "Verse"})["id"]
		s.engineer.Set("inputs.1.fader", 50)
		s.call("record")

		response := s.engineer.Request("scene", payload{"action": "recall", "id": sceneID, "isConfirmed": true})
		assert.Equal(t, "recording_in_progress", response["error"])
	})
}

func TestPlaybackWithNoArmedTrackIsNoTake(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("play")

		assert.Empty(t, s.request("locate", payload{"seconds": 30}))
	})
}

// applyEdit writes one value as a group, a paste or an undo does.
func (s *session) applyEdit(request *hub.Request, path string, view any) (err error) {
	s.Hub.Loop.Call(func() {
		var write console.Write
		if write, err = s.Hub.BuildWrite(path, view); err == nil {
			err = s.Hub.Apply(request, hub.Edit{Writes: []console.Write{write}, Class: console.ClassEngineer, IsIndirect: true, SkipsHistory: true})
		}
	})
	return err
}

func TestAnIndirectChangeOfAFeedingStripAsksDuringATake(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")
		request := &hub.Request{Client: s.engineer.Client}

		assert.NoError(t, s.applyEdit(request, "inputs.2.mute", true))
		assert.ErrorContains(t, s.applyEdit(request, "inputs.1.mute", true), "takeInProgress")
		request.IsConfirmed = true
		assert.NoError(t, s.applyEdit(request, "inputs.1.mute", true))
	})
}

func TestADirectChangeOfAFeedingStripNeedsNoConfirmation(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")

		assert.Empty(t, s.engineer.TrySet("inputs.1.fader", 90))
	})
}

func TestAStripFeedsAnArmedTrackThroughABusAndAnEffect(t *testing.T) {
	prepare := func(fake *consoletest.Console, _ *recordertest.Recorder) {
		fake.SetView("fxReturns.1.recordTrack", "tracks.3")
		fake.SetView("fxReturns.1.source", "aux.2")
		fake.SetView("inputs.5.sendOn.2", true)
		fake.SetRaw("inputs.5.sends.2", -100)
	}
	runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
		s.engineer.Set("tracks.3.status", "record")
		for _, channelID := range []string{"fxReturns.1", "aux.2", "inputs.5"} {
			assert.Equal(t, true, s.engineer.Get(channelID+".feedsArmedTrack"), channelID)
		}
		assert.Nil(t, s.engineer.Get("inputs.6.feedsArmedTrack"))

		s.engineer.Set("tracks.3.status", "play")
		assert.Nil(t, s.engineer.Get("inputs.5.feedsArmedTrack"))
	})
}

func TestAutoPunchEndsTheRecordingAtThePunchOut(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("setRegion", payload{"region": "punch", "startSeconds": 1, "endSeconds": 3})
		s.engineer.Set("transport.punchOn", true)
		s.call("record")
		bridgetest.Wait(2 * time.Second)
		assert.Equal(t, "recording", s.engineer.Get("transport.state"))

		bridgetest.Wait(2 * time.Second)
		assert.Equal(t, "playing", s.engineer.Get("transport.state"))
	})
}

func TestRetakeLocatesToThePunchInLessThePreRoll(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		assert.Equal(t, "no_punch_in", s.request("retake")["error"])
		s.call("setRegion", payload{"region": "punch", "startSeconds": 10, "endSeconds": 20})

		s.call("retake", payload{"preRollSeconds": 2})
		assert.Equal(t, "00:00:08:00", s.engineer.Get("transport.timeCode"))
		s.call("retake", payload{"preRollSeconds": 16})
		assert.Equal(t, "00:00:00:00", s.engineer.Get("transport.timeCode"))
	})
}

func TestRetakeWithoutAutoPunchReturnsToTheLastRecord(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("locate", payload{"seconds": 30})
		s.call("record")
		s.call("stop")
		s.call("retake")

		assert.Equal(t, "00:00:26:00", s.engineer.Get("transport.timeCode"))
	})
}
