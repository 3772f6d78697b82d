package recorder_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/recorder/recordertest"
)

// The first two times equal arguments that reading the list leaves in the console.
var (
	songMarkers = []recordertest.Marker{{Time: 2, Name: "Count"}, {Time: 1000, Name: "Intro"}, {Time: 90000, Name: "Verse"}}
	withMarkers = options{markers: songMarkers}
)

func (s *session) listMarkers() (markers []recordertest.Marker) {
	for _, listed := range s.request("listMarkers")["markers"].([]any) {
		fields := listed.(payload)
		markers = append(markers, recordertest.Marker{Time: int(fields["time"].(float64)), Name: fields["name"].(string)})
	}
	return markers
}

func buildMarkers(count int) []recordertest.Marker {
	markers := make([]recordertest.Marker, count)
	for index := range markers {
		markers[index] = recordertest.Marker{Time: index * blocksPerSecond, Name: fmt.Sprint("M", index)}
	}
	return markers
}

func (s *session) loseMessage(lostIndex int) {
	s.loseMessages(func(consoletest.Message) bool { return true }, func(index int) bool { return index == lostIndex })
}

func TestMarkersAreReadWhicheverNumberTheyCountFrom(t *testing.T) {
	for firstNumber := range 2 {
		prepare := func(_ *consoletest.Console, recorder *recordertest.Recorder) { recorder.FirstNumber = firstNumber }
		runSession(t, options{markers: songMarkers, prepare: prepare}, func(t *testing.T, s *session) {
			assert.Equal(t, songMarkers, s.listMarkers())
			assert.Equal(t, "complete", s.engineer.Get("markers.status"))
		})
	}
}

func TestMarkersAreReadFromAConsoleThatEchoes(t *testing.T) {
	for _, delay := range []time.Duration{5 * time.Millisecond, 50 * time.Millisecond, 200 * time.Millisecond, 500 * time.Millisecond} {
		prepare := func(_ *consoletest.Console, recorder *recordertest.Recorder) {
			recorder.SetBehavior(consoletest.Behavior{EchoDelay: delay})
		}
		runSession(t, options{markers: songMarkers, prepare: prepare}, func(t *testing.T, s *session) {
			s.Settle()
			s.call("deleteMarker", payload{"time": 1000})
			s.Settle()

			assert.Equal(t, []recordertest.Marker{songMarkers[0], songMarkers[2]}, s.listMarkers(), "echo after %s", delay)
		})
	}
}

func TestMarkerCommandsAreThoseOfTheChart(t *testing.T) {
	runSession(t, options{markers: buildMarkers(4)}, func(t *testing.T, s *session) {
		s.call("renameMarker", payload{"time": 3 * blocksPerSecond, "name": "Solo"})
		s.call("addMarker", payload{"seconds": 60})
		s.call("deleteMarker", payload{"time": 0})

		assert.Subset(t, s.listWrites(), []string{
			"F0 41 10 00 40 12 02 09 00 00 00 00 00 00 00 00 00 03 72 F7",
			"F0 41 10 00 40 12 02 09 01 00 00 74 F7",
			"F0 41 10 00 40 12 02 09 01 00 01 73 F7",
			"F0 41 10 00 40 12 02 09 01 00 02 72 F7",
			"F0 41 10 00 40 12 02 09 01 00 03 71 F7",
			"F0 41 10 00 40 12 02 09 01 00 04 70 F7",
		})
	})
}

func TestAnAddedMarkerGetsItsName(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		s.call("addMarker", payload{"seconds": 10, "name": "Pickup"})

		expected := slices.Insert(slices.Clone(songMarkers), 2, recordertest.Marker{Time: 10 * blocksPerSecond, Name: "Pickup"})
		assert.Equal(t, expected, s.recorder.ListMarkers())
		assert.Equal(t, expected, s.listMarkers())
	})
}

func TestDeleteTouchesNoOtherMarkerWithOneMessageLost(t *testing.T) {
	for lostIndex := range 6 {
		runSession(t, withMarkers, func(t *testing.T, s *session) {
			s.loseMessage(lostIndex)
			response := s.request("deleteMarker", payload{"time": 90000})

			expected := songMarkers[:2]
			if response["error"] == "marker_not_confirmed" {
				expected = songMarkers
			}
			assert.Equal(t, expected, s.recorder.ListMarkers(), "lost index %d", lostIndex)
			assert.Equal(t, expected, s.listMarkers())
		})
	}
}

func TestRenameTouchesNoOtherMarkerWithOneMessageLost(t *testing.T) {
	for lostIndex := range 14 {
		runSession(t, withMarkers, func(t *testing.T, s *session) {
			s.loseMessage(lostIndex)
			response := s.request("renameMarker", payload{"time": 1000, "name": "Head"})
			s.Settle()

			markers := s.recorder.ListMarkers()
			assert.Equal(t, []string{"Count", "Verse"}, []string{markers[0].Name, markers[2].Name})
			assert.True(t, markers[1].Name == "Head" || markers[1].Name == "Intro" && response["error"] != nil, "lost index %d", lostIndex)
			assert.Equal(t, markers, s.listMarkers())
		})
	}
}

func TestRenameIsRefusedAfterThePanelRenumberedTheMarkers(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		s.recorder.AddMarker(recordertest.Marker{Time: 500, Name: "Panel"})
		expected := s.recorder.ListMarkers()

		assert.Equal(t, "marker_not_confirmed", s.request("renameMarker", payload{"time": 90000, "name": "Chorus"})["error"])
		s.Settle()
		assert.Equal(t, expected, s.recorder.ListMarkers())
		assert.Equal(t, expected, s.listMarkers())
	})
}

func TestCheckFindsAMarkerAddedOnThePanel(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		s.recorder.AddMarker(recordertest.Marker{Time: 500, Name: "Panel"})
		s.call("checkMarkers")
		s.Settle()

		assert.Equal(t, s.recorder.ListMarkers(), s.listMarkers())
	})
}

func TestBadMarkersAreRefusedWithTheReason(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		assert.Subset(t, s.request("addMarker", payload{"seconds": 5, "name": "Thirteen long"}), payload{"error": "name_not_storable", "reason": "length"})
		assert.Subset(t, s.request("addMarker", payload{"seconds": 5, "name": "Refrén"}), payload{"error": "name_not_storable", "reason": "characters"})
		assert.Equal(t, "time_out_of_range", s.request("addMarker", payload{"seconds": 86400})["error"])
		assert.Equal(t, "marker_too_near", s.request("addMarker", payload{"seconds": 30})["error"])
		assert.Equal(t, "not_found", s.request("deleteMarker", payload{"time": -1})["error"])
		assert.Equal(t, "invalid_request", s.request("deleteMarker")["error"])
		assert.Empty(t, s.listWrites())
	})
}

func TestAFullSongIsReadWithoutEnteringTheState(t *testing.T) {
	markers := buildMarkers(1000)
	runSession(t, options{markers: markers}, func(t *testing.T, s *session) {
		bridgetest.Wait(5 * time.Minute)

		require.Equal(t, markers, s.listMarkers())
		assert.NotContains(t, fmt.Sprint(s.engineer.ListEvents("state")), "M999")
		assert.Subset(t, s.request("addMarker", payload{"seconds": 0.5}), payload{"error": "limit_reached", "limit": "markers"})
	})
}

func TestUnpluggingAnswersAMarkerOperation(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		time.AfterFunc(50*time.Millisecond, s.Console.Unplug)

		assert.Equal(t, "console_disconnected", s.request("deleteMarker", payload{"time": 2})["error"])
		assert.Equal(t, songMarkers, s.recorder.ListMarkers())
	})
}

func TestReadingStopsWhenTheConsoleGivesNoMarkers(t *testing.T) {
	prepare := func(fake *consoletest.Console, _ *recordertest.Recorder) { fake.SetBehavior(consoletest.Behavior{}) }
	runSession(t, options{prepare: prepare}, func(t *testing.T, s *session) {
		s.Settle()

		assert.Equal(t, "failed", s.engineer.Get("markers.status"))
		assert.Empty(t, s.listWrites())
	})
}

func TestReadingStopsWhenNoNumberGivesTheFirstMarker(t *testing.T) {
	prepare := func(_ *consoletest.Console, recorder *recordertest.Recorder) { recorder.FirstNumber = 5 }
	runSession(t, options{markers: songMarkers, prepare: prepare}, func(t *testing.T, s *session) {
		s.Settle()

		assert.Equal(t, "failed", s.engineer.Get("markers.status"))
		assert.Len(t, s.listMarkers(), len(songMarkers))
	})
}
