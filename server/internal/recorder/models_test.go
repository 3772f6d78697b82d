package recorder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/recorder/recordertest"
	"longthrow/server/internal/roland"
)

var vs1680 = options{modelID: "vs-1680", markers: []recordertest.Marker{{Time: 3000}, {Time: 6000}}}

func TestEveryModelPlaysAndDeletesAMarker(t *testing.T) {
	for _, model := range roland.ListModels() {
		t.Run(model.ID, func(t *testing.T) {
			runSession(t, options{modelID: model.ID, markers: vs1680.markers}, func(t *testing.T, s *session) {
				s.call("play")
				s.call("deleteMarker", payload{"time": 3000})

				assert.Equal(t, true, s.engineer.Get("transport.isPositionKnown"))
				assert.Equal(t, vs1680.markers[1:], s.recorder.ListMarkers())
			})
		})
	}
}

func TestThreeByteMarkerCommandsHaveValidChecksums(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("stateFormat", payload{"sampleRate": 48000})
		s.call("reloadMarkers")
		s.call("addMarker", payload{"seconds": 0.001})
		s.call("deleteMarker", payload{"time": 3})

		assert.Subset(t, s.listWrites(), []string{
			"F0 41 10 00 0E 12 03 01 00 00 00 00 03 79 F7",
			"F0 41 10 00 0E 12 03 01 04 00 78 F7",
			"F0 41 10 00 0E 12 03 01 04 01 77 F7",
			"F0 41 10 00 0E 12 03 01 04 02 76 F7",
		})
		assert.NotContains(t, s.listWrites(), "F0 41 10 00 0E 12 03 01 00 7F 7F 7F 7F 00 F7")
	})
}

func TestAnUnreportedSampleRateIsNeverGuessed(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		assert.Equal(t, "sample_rate_unknown", s.request("addMarker", payload{"seconds": 10})["error"])

		s.call("stateFormat", payload{"sampleRate": 32000})
		assert.EqualValues(t, 20000, s.request("addMarker", payload{"seconds": 10})["time"])
	})
}

func TestAStatedSampleRateEndsWithTheConnection(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("stateFormat", payload{"sampleRate": 32000})
		s.Console.Unplug()
		s.Replug()

		assert.EqualValues(t, 0, s.engineer.Get("transport.sampleRate"))
	})
}

func TestAReportedSampleRateCannotBeOverridden(t *testing.T) {
	runSession(t, options{}, func(t *testing.T, s *session) {
		assert.Equal(t, "unsupported", s.request("stateFormat", payload{"sampleRate": 32000})["error"])
	})
}

func TestLocateUsesWholeSecondsWhileTheFrameRateIsUnknown(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("locate", payload{"seconds": 61.9})

		assert.Equal(t, []string{"44 06 01 60 01 01 00 00"}, s.listCommands())
	})
}

func TestUnknownArmedTracksAskOnceForEachRun(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("play")
		assert.Equal(t, "takeUnknown", s.request("locate")["reason"])
		s.call("locate", payload{"isConfirmed": true})
		assert.Empty(t, s.request("locate"))

		s.call("stop")
		s.call("play")
		assert.Equal(t, "takeUnknown", s.request("rewind")["reason"])
	})
}

func TestAControlChangeStatusIsSentOnlyWhileStopped(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("play")
		assert.Equal(t, "transport_running", s.engineer.TrySet("tracks.2.status", "record"))

		s.call("stop")
		s.engineer.Set("tracks.2.status", "record")
		s.Settle()
		assert.Contains(t, s.listWrites(), "B1 03 40")
	})
}

func TestReadOnlyLocatorsAreStoredAndRecalledOverMMC(t *testing.T) {
	runSession(t, vs1680, func(t *testing.T, s *session) {
		s.call("storeLocator", payload{"number": 1})
		s.call("recallLocator", payload{"number": 8})

		assert.Equal(t, []string{"F0 7F 10 06 4C 02 08 01 F7", "F0 7F 10 06 44 02 00 0F F7"}, s.listWrites())
	})
}

func TestWhatAModelLacksIsUnsupported(t *testing.T) {
	runSession(t, options{modelID: "vs-2000"}, func(t *testing.T, s *session) {
		assert.Equal(t, "unsupported", s.request("setRegion", buildLoop(1, 5))["error"])
		assert.Equal(t, "unsupported", s.request("addMarker", payload{"seconds": 1, "name": "Intro"})["error"])
		assert.Equal(t, "unsupported", s.request("storeLocator", payload{"number": 1})["error"])
	})
}

func TestAnotherModelStartsWithNoMarkersOfThePreviousOne(t *testing.T) {
	runSession(t, withMarkers, func(t *testing.T, s *session) {
		s.Console.Unplug()
		s.Console = consoletest.New("vs-1680", 2)
		recordertest.Attach(s.Console)
		s.Replug()

		assert.Empty(t, s.listMarkers())
		assert.Equal(t, "complete", s.engineer.Get("markers.status"))
	})
}
