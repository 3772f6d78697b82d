package recorder_test

import (
	"fmt"
	"maps"
	"sync/atomic"
	"testing"
	"time"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/recorder/recordertest"
)

// blocksPerSecond is that of the fake console's 48 kHz song.
const blocksPerSecond = 3000

type payload = bridgetest.Payload

type options struct {
	modelID string
	markers []recordertest.Marker
	prepare func(*consoletest.Console, *recordertest.Recorder)
}

// session is a synced bridge with a recorder and one engineer.
type session struct {
	*bridgetest.Harness
	recorder *recordertest.Recorder
	engineer *bridgetest.Client
}

func runSession(t *testing.T, given options, test func(t *testing.T, s *session)) {
	t.Helper()
	s := &session{}
	prepare := func(console *consoletest.Console) {
		s.recorder = recordertest.Attach(console, given.markers...)
		if given.prepare != nil {
			given.prepare(console, s.recorder)
		}
	}
	bridgetest.Run(t, bridgetest.Options{ModelID: given.modelID, Prepare: prepare}, func(t *testing.T, harness *bridgetest.Harness) {
		defer s.recorder.Execute(midi.MMCStop)
		s.Harness, s.engineer = harness, harness.Join(hub.Engineer, "engineer")
		harness.Settle()
		harness.Console.ClearMessages()
		test(t, s)
	})
}

func buildAction(action string, fields []payload) payload {
	event := payload{"action": action}
	for _, field := range fields {
		maps.Copy(event, field)
	}
	return event
}

// call sends a transport action that must succeed, and waits for its effect.
func (s *session) call(action string, fields ...payload) {
	s.engineer.Call("transport", buildAction(action, fields))
	bridgetest.Wait(300 * time.Millisecond)
}

// request sends a transport action, and returns its response at once.
func (s *session) request(action string, fields ...payload) payload {
	return s.engineer.Request("transport", buildAction(action, fields))
}

// listCommands returns the bytes of each MMC command that the console received, without their frame.
func (s *session) listCommands() []string {
	var commands []string
	for _, message := range s.Console.ListMessages() {
		if command, data, isMMC := midi.DecodeMMC(message.Message); isMMC {
			commands = append(commands, fmt.Sprintf("% X", append([]byte{byte(command)}, data...)))
		}
	}
	return commands
}

// loseMessages loses those messages toward the console that isMatch accepts and whose index among them isLost accepts.
func (s *session) loseMessages(isMatch func(consoletest.Message) bool, isLost func(index int) bool) {
	var matchCount atomic.Int32
	s.recorder.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool {
		return isMatch(message) && isLost(int(matchCount.Add(1))-1)
	}})
}

func isMMC(message consoletest.Message) bool {
	_, _, ok := midi.DecodeMMC(message.Message)
	return ok
}
