package recorder_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/recorder/recordertest"
)

var at44100 = options{prepare: func(fake *consoletest.Console, _ *recordertest.Recorder) { fake.SetView("song.sampleRate", "44100") }}

func buildLoop(startSeconds, endSeconds float64) payload {
	return payload{"region": "loop", "startSeconds": startSeconds, "endSeconds": endSeconds}
}

func (s *session) listWrites() (messages []string) {
	for _, message := range slices.DeleteFunc(s.Console.ListMessages(), func(message consoletest.Message) bool { return message.IsRequest }) {
		messages = append(messages, message.Hex())
	}
	return messages
}

func TestARegionIsOneDataSetAtTheSongsSampleRate(t *testing.T) {
	runSession(t, at44100, func(t *testing.T, s *session) {
		s.call("setRegion", buildLoop(60, 120))

		assert.Equal(t, []string{"F0 41 10 00 40 12 02 08 00 10 00 00 00 02 08 05 0F 0F 00 00 00 05 00 0B 0F 0E 0C F7"}, s.listWrites())
	})
}

func TestARegionOfExactlyOneSecondIsNotRoundedShorter(t *testing.T) {
	runSession(t, at44100, func(t *testing.T, s *session) {
		s.call("setRegion", buildLoop(0.4, 1.4))

		assert.GreaterOrEqual(t, (s.Console.GetRaw("transport.loopTo")-s.Console.GetRaw("transport.loopFrom"))*16, 44100)
	})
}

func TestBadRegionsAreRefusedWithTheReason(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		assert.Equal(t, "region_too_short", s.request("setRegion", buildLoop(10, 10.99))["error"])
		assert.Equal(t, "region_too_short", s.request("setRegion", buildLoop(10, 5))["error"])
		assert.Equal(t, "time_out_of_range", s.request("setRegion", buildLoop(10, 86400))["error"])
		assert.Equal(t, "invalid_request", s.request("setRegion", payload{"region": "loop"})["error"])
		assert.Equal(t, "region_too_short", s.engineer.TrySet("transport.loopTo", 5))
		s.Settle()
		assert.Empty(t, s.listWrites())
	})
}

func TestTheLastLocatorStoresAndRecallsThePlayhead(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("locate", payload{"seconds": 90})
		s.call("storeLocator", payload{"number": 100})
		s.call("locate")
		s.call("recallLocator", payload{"number": 100})

		assert.Equal(t, 90*blocksPerSecond, s.Console.GetRaw("locators.100.time"))
		assert.Equal(t, "00:01:30:00", s.engineer.Get("transport.timeCode"))
		assert.Equal(t, "invalid_request", s.request("storeLocator", payload{"number": 101})["error"])
	})
}

func TestALocatorTakesOnlyANameThatTheConsoleCanStore(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.engineer.Set("locators.2.name", " Bridge ")
		assert.Equal(t, "name_not_storable", s.engineer.TrySet("locators.2.name", "Brücke"))
		s.Settle()

		assert.Equal(t, "Bridge", s.Console.GetView("locators.2.name"))
	})
}

func TestBothEndsAreWrittenWhenOneMoves(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.call("setRegion", buildLoop(10, 20))
		s.Console.ClearMessages()
		s.call("setRegion", buildLoop(10, 30))

		assert.Len(t, s.listWrites(), 1)
		assert.Equal(t, []string{"transport.loopFrom", "transport.loopTo"}, s.Console.ListWrittenPaths())
	})
}

func TestALostRegionIsResentAsOneDataSet(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.loseMessages(func(message consoletest.Message) bool { return len(message.Paths) > 0 }, func(index int) bool { return index == 0 })
		s.call("setRegion", buildLoop(10, 30))
		s.Settle()

		assert.Len(t, s.listWrites(), 1)
		assert.Equal(t, []string{"transport.loopFrom", "transport.loopTo"}, s.Console.ListWrittenPaths())
	})
}

func TestOneEndOfARegionIsSettableInBlocks(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		s.engineer.Set("transport.punchOut", 20*blocksPerSecond)
		s.engineer.Set("transport.punchIn", 10*blocksPerSecond)
		assert.Equal(t, "region_too_short", s.engineer.TrySet("transport.punchIn", 19.5*blocksPerSecond))
		assert.Equal(t, "time_out_of_range", s.engineer.TrySet("transport.punchOut", 25*3600*blocksPerSecond))
		s.Settle()

		assert.Equal(t, 10*blocksPerSecond, s.Console.GetRaw("transport.punchIn"))
		assert.Equal(t, 20*blocksPerSecond, s.Console.GetRaw("transport.punchOut"))
	})
}
