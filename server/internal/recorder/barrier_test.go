package recorder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
)

const rawStatusRecord = 2

// startWaitingRecord sends a Record that has to wait for the read-back of a V-Track.
func (s *session) startWaitingRecord() {
	s.engineer.Set("tracks.3.activeVTrack", 2)
	s.Hub.Dispatch(s.engineer.Client, "transport", []byte(`{"action":"record"}`), nil)
	bridgetest.Wait(time.Millisecond)
}

func TestAWaitingRecordNeverStartsAfterAnInterruption(t *testing.T) {
	for name, testCase := range map[string]struct {
		interrupt    func(*session)
		expectedCode string
	}{
		"stop on the panel":     {func(s *session) { s.recorder.PressButton(midi.MMCStop) }, "record_cancelled"},
		"arming on the panel":   {func(s *session) { s.Console.MovePanel("tracks.4.status", rawStatusRecord) }, "record_not_ready"},
		"patching on the panel": {func(s *session) { s.Console.MovePanel("inputs.1.recordTrack", 5) }, "record_not_ready"},
		"scene on the panel": {func(s *session) {
			s.Hub.Loop.Call(func() { assert.NoError(t, s.Hub.Console.Resync(console.ReasonPanelRecall)) })
		}, "record_not_ready"},
		"replug": {func(s *session) { s.Console.Unplug(); s.Replug() }, "record_not_ready"},
	} {
		t.Run(name, func(t *testing.T) {
			runSession(t, withArmedTrack, func(t *testing.T, s *session) {
				s.startWaitingRecord()
				testCase.interrupt(s)
				bridgetest.Wait(10 * time.Second)

				assert.Empty(t, s.listCommands())
				if errors := s.engineer.ListEvents("error"); assert.Len(t, errors, 1) {
					assert.Equal(t, testCase.expectedCode, errors[0]["code"])
				}
			})
		})
	}
}

func TestAFaderMoveOnThePanelDoesNotCancelAWaitingRecord(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.startWaitingRecord()
		s.Console.MovePanel("inputs.1.fader", -60)
		s.Settle()

		assert.Equal(t, []string{"06"}, s.listCommands())
	})
}

func TestAnotherSongDeletesAQueuedStrobe(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		for range 4 {
			s.request("recordExit")
		}
		s.Hub.Dispatch(s.engineer.Client, "transport", []byte(`{"action":"record"}`), nil)
		bridgetest.Wait(time.Millisecond)
		s.Hub.Loop.Call(func() { assert.NoError(t, s.Hub.Console.Resync(console.ReasonSongChange)) })
		s.Settle()

		assert.NotContains(t, s.listCommands(), "06")
	})
}

func TestPlaybackIsATakeUntilTheTrackStatusesHaveBeenRead(t *testing.T) {
	runSession(t, withArmedTrack, func(t *testing.T, s *session) {
		s.call("record")
		s.Console.Unplug()
		unplugged := s.Console
		s.Console = newSilentConsole()
		s.Restart()
		s.Console.Unplug()
		s.Console = unplugged
		s.Console.Plug(s.Hub.Console)
		s.engineer = s.Join(hub.Engineer, "engineer")
		for s.engineer.Get("inputs.1.recordTrack") == nil {
			bridgetest.Wait(20 * time.Millisecond)
		}

		assert.Nil(t, s.engineer.Get("tracks.3.status"))
		assert.ErrorContains(t, s.applyEdit(nil, "inputs.1.recordTrack", "off"), "recording_in_progress")
	})
}

func newSilentConsole() *consoletest.Console {
	silent := consoletest.New("vs-2480", 4)
	silent.SetBehavior(consoletest.Behavior{IsSilent: true})
	return silent
}
