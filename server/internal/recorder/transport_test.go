package recorder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/recorder/recordertest"
	"longthrow/server/internal/timecode"
)

func TestEachActionSendsItsCommandAndEntersItsState(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		for _, step := range [][2]string{
			{"play", "playing"}, {"record", "recording"}, {"recordExit", "playing"}, {"rewind", "rewind"}, {"ffwd", "ffwd"}, {"stop", "stopped"},
		} {
			s.call(step[0])
			assert.Equal(t, step[1], s.engineer.Get("transport.state"), step[0])
		}
		assert.Equal(t, []string{"03", "06", "07", "05", "04", "01", "01"}, s.listCommands())
	})
}

func TestTimeCodeFollowsEveryFrameRateLessTheSyncOffset(t *testing.T) {
	for _, rate := range timecode.Rates {
		prepare := func(console *consoletest.Console, recorder *recordertest.Recorder) {
			console.SetView("sync.frameRate", rate.Name)
			console.SetRaw("sync.offset", 86390*blocksPerSecond)
			recorder.Rate, recorder.OffsetSeconds = rate, 86390
		}
		runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
			s.recorder.Execute(midi.MMCLocate, timecode.EncodeLocate(86390+600, rate)...)
			s.call("play")
			bridgetest.Wait(2 * time.Second)

			assert.Equal(t, rate.Name, s.engineer.Get("transport.frameRate"))
			assert.InDelta(t, 602.2, s.engineer.Get("transport.seconds"), 0.2, rate.Name)
			assert.Regexp(t, `^00:10:0[12]:\d\d$`, s.engineer.Get("transport.timeCode"))
		})
	}
}

func TestLocateAddsTheSyncOffset(t *testing.T) {
	prepare := func(console *consoletest.Console, _ *recordertest.Recorder) {
		console.SetView("sync.frameRate", "30")
		console.SetRaw("sync.offset", 3600*blocksPerSecond)
	}
	runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
		s.call("locate", payload{"timeCode": "00:01:00:15"})

		assert.Equal(t, []string{"44 06 01 61 01 00 0F 00"}, s.listCommands())
		assert.Equal(t, "00:01:00:15", s.engineer.Get("transport.timeCode"))
	})
}

func TestTimeCodePatchesStayBelowTenASecond(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("play")
		previousCount := len(s.engineer.ListEvents("state"))
		bridgetest.Wait(10 * time.Second)

		assert.InDelta(t, 75, len(s.engineer.ListEvents("state"))-previousCount, 25)
	})
}

func TestStateFollowsThePanelButtons(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		for _, step := range []struct {
			command  midi.MMCCommand
			expected string
		}{{midi.MMCDeferredPlay, "playing"}, {midi.MMCRecordStrobe, "recording"}, {midi.MMCRecordExit, "playing"}, {midi.MMCStop, "stopped"}} {
			s.recorder.PressButton(step.command)
			bridgetest.Wait(100 * time.Millisecond)
			assert.Equal(t, step.expected, s.engineer.Get("transport.state"))
		}
	})
}

func TestTimeCodeAloneStartsAndStopsPlayback(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.recorder.Execute(midi.MMCDeferredPlay)
		bridgetest.Wait(time.Second)
		assert.Equal(t, "playing", s.engineer.Get("transport.state"))

		s.recorder.Execute(midi.MMCStop)
		bridgetest.Wait(time.Second)
		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
	})
}

func TestStopRepeatsUntilTimeCodeStops(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("record")
		s.loseMessages(isMMC, func(index int) bool { return index < 4 })

		s.call("stop")
		assert.Equal(t, "recording", s.engineer.Get("transport.state"))
		s.Settle()

		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
		assert.Equal(t, []string{"06", "01"}, s.listCommands())
	})
}

func TestPlayAfterStopIsNotStoppedAgain(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("play")
		s.request("stop")
		s.request("play")
		s.Settle()

		assert.Equal(t, []string{"03", "01", "03"}, s.listCommands())
		assert.Equal(t, "playing", s.engineer.Get("transport.state"))
	})
}

func TestStopDeletesQueuedCommands(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		for _, action := range []string{"locate", "ffwd", "rewind", "play", "stop"} {
			s.request(action)
		}
		s.Settle()

		assert.Subset(t, []string{"44 06 01 00 00 00 00 00", "01"}, s.listCommands())
		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
	})
}

func TestALocateReplacesAQueuedLocate(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		for seconds := range 50 {
			s.request("locate", payload{"seconds": seconds})
		}
		s.Settle()

		assert.LessOrEqual(t, len(s.listCommands()), 2)
		assert.Equal(t, "00:00:49:00", s.engineer.Get("transport.timeCode"))
	})
}

func TestALostPlayIsNotResent(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.loseMessages(isMMC, func(index int) bool { return index == 0 })
		s.call("play")
		s.Settle()

		assert.Empty(t, s.listCommands())
		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
	})
}

func TestWindingMakesThePositionUnknown(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("locate", payload{"seconds": 5})
		s.call("ffwd")
		s.call("stop")

		assert.Equal(t, false, s.engineer.Get("transport.isPositionKnown"))
		assert.Equal(t, "position_unknown", s.request("addMarker")["error"])
	})
}

func TestWithoutTimeCodeARecordingStaysARecording(t *testing.T) {
	prepare := func(console *consoletest.Console, _ *recordertest.Recorder) {
		console.SetView("settings.syncGenerator", "Off")
		console.SetBehavior(consoletest.Behavior{})
	}
	runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
		s.call("record")
		s.Settle()

		assert.Equal(t, "recording", s.engineer.Get("transport.state"))
	})
}

func TestPlayNamesTheSettingThatBlocksIt(t *testing.T) {
	prepare := func(console *consoletest.Console, _ *recordertest.Recorder) {
		console.SetView("settings.mmcMode", "Master")
	}
	runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
		assert.Subset(t, s.request("play"), payload{"error": "console_setting", "setting": "MMC MODE"})
	})
}

func TestBadLocateTargetsAreRefused(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		assert.Equal(t, "time_out_of_range", s.request("locate", payload{"seconds": 86400})["error"])
		assert.Equal(t, "time_out_of_range", s.request("locate", payload{"seconds": -1})["error"])
		assert.Equal(t, "time_out_of_range", s.request("locate", payload{"timeCode": "24:00:00:00"})["error"])
		assert.Equal(t, "invalid_request", s.request("locate", payload{"timeCode": "00:00:00:24"})["error"])
		assert.Equal(t, "invalid_request", s.request("locate", payload{"timeCode": "soon"})["error"])
		s.Settle()
		assert.Empty(t, s.listCommands())
	})
}

func TestAMusicianCannotRunTheTransport(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		assert.Equal(t, "forbidden", s.Join(hub.Musician, "musician").Request("transport", payload{"action": "record"})["error"])
	})
}

func TestADisconnectedConsoleRefusesCommands(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("play")
		s.Console.Unplug()
		s.Settle()

		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
		assert.Equal(t, "console_disconnected", s.request("record")["error"])
	})
}
