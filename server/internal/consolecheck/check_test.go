package consolecheck_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/consolecheck"
)

func runCheck(t *testing.T, modelID string, test func(*testing.T, *bridgetest.Harness)) {
	bridgetest.Run(t, bridgetest.Options{ModelID: modelID}, func(t *testing.T, harness *bridgetest.Harness) {
		harness.Check.Start()
		harness.Settle()
		test(t, harness)
	})
}

func TestPanelMovesPassTheirStepsWithTheDecodedValue(t *testing.T) {
	for _, modelID := range []string{"vs-2480", "vs-1680"} {
		runCheck(t, modelID, func(t *testing.T, harness *bridgetest.Harness) {
			harness.Console.MovePanel("tracks.3.fader", -60)
			harness.Console.MovePanel("inputs.1.pan", 1)
			harness.Console.MovePanel("tracks.2.mute", 1)
			harness.Settle()

			assert.Equal(t, []consolecheck.Step{
				{ID: "fader", State: "passed", Detail: "Track 3: -6.0 dB"},
				{ID: "pan", State: "passed", Detail: "Input 1: L63"},
				{ID: "mute", State: "passed", Detail: "Track 2: muted"},
			}, harness.Check.GetStatus().Steps[2:])
		})
	}
}

func TestCheckWritesNothing(t *testing.T) {
	runCheck(t, "vs-2480", func(t *testing.T, harness *bridgetest.Harness) {
		for _, message := range harness.Console.ListMessages() {
			assert.True(t, message.IsRequest, message.Hex())
		}
	})
}

func TestModelWithoutMixerControlSkipsThePanelSteps(t *testing.T) {
	runCheck(t, "vs-2000", func(t *testing.T, harness *bridgetest.Harness) {
		var states []string
		for _, step := range harness.Check.GetStatus().Steps {
			states = append(states, step.State)
		}

		assert.Equal(t, []string{"passed", "passed", "unsupported", "unsupported", "unsupported"}, states)
	})
}

func TestReportCountsAndCapturesACorruptMessage(t *testing.T) {
	const corrupt = "F0 41 10 00 40 12 04 22 00 06 00 00 55 F7"
	runCheck(t, "vs-2480", func(t *testing.T, harness *bridgetest.Harness) {
		harness.Console.Transmit(consoletest.ParseHex(corrupt))
		harness.Settle()
		harness.Check.Stop()

		report := harness.Check.GetReport()
		var captured []string
		for _, message := range report.Capture {
			captured = append(captured, message.Bytes)
		}
		assert.Equal(t, 1, report.CorruptMessageCount)
		assert.Contains(t, captured, corrupt)
	})
}
