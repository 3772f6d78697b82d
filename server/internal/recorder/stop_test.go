package recorder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/midi"
)

func TestALostStopIsRepeatedWhenTimeCodeStartsAfterASeek(t *testing.T) {
	for _, modelID := range []string{"vs-2480", "vs-1680"} {
		runSession(t, options{modelID: modelID}, func(t *testing.T, s *session) {
			s.loseMessages(isMMC, func(index int) bool { return index < 2 })
			s.call("play")
			s.call("stop")
			bridgetest.Wait(time.Second)
			s.recorder.Execute(midi.MMCDeferredPlay)
			s.Settle()

			assert.Equal(t, "stopped", s.engineer.Get("transport.state"), modelID)
		})
	}
}

func TestUnreportedPlaybackASecondAfterStopContinues(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("play")
		s.call("stop")
		bridgetest.Wait(time.Second)
		s.recorder.Execute(midi.MMCDeferredPlay)
		s.Settle()

		assert.Equal(t, "playing", s.engineer.Get("transport.state"))
	})
}

func TestStopOnThePanelDeletesQueuedCommands(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		for _, action := range []string{"rewind", "ffwd", "rewind", "play"} {
			s.request(action)
		}
		s.recorder.PressButton(midi.MMCStop)
		s.Settle()

		assert.Equal(t, "stopped", s.engineer.Get("transport.state"))
	})
}

func TestAStopThatNoTimeCodeCanConfirmSurvivesOneLoss(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("ffwd")
		s.loseMessages(isMMC, func(index int) bool { return index == 0 })
		s.call("stop")
		s.Settle()

		assert.Equal(t, []string{"04", "01"}, s.listCommands())
	})
}
