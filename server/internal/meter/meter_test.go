package meter_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
)

// joinViewer returns an engineer who views section.
func joinViewer(harness *bridgetest.Harness, section string) *bridgetest.Client {
	engineer := harness.Join(hub.Engineer, section)
	engineer.Call("view", bridgetest.Payload{"section": section})
	return engineer
}

func TestViewerGetsTheLevelsOfItsSection(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		engineer := joinViewer(harness, "tracks")
		harness.Settle()

		harness.Console.Transmit(consoletest.ParseHex("AF 02 0C 22 06"))
		bridgetest.Wait(100 * time.Millisecond)

		frame := engineer.ListEvents("meter")[0]
		assert.Equal(t, "tracks", harness.Console.GetView("meters.section"))
		assert.Equal(t, -12.0, frame["levels"].([]any)[2])
		assert.Equal(t, []any{-6.0, -127.0}, frame["master"])
	})
}

func TestFramesAreLimitedToFifteenASecondAndKeepThePeak(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		engineer := joinViewer(harness, "tracks")
		harness.Settle()

		for range 100 {
			harness.Console.Transmit(consoletest.ParseHex("AF 00 00 00 30"))
			bridgetest.Wait(10 * time.Millisecond)
		}

		frames := engineer.ListEvents("meter")
		assert.InDelta(t, 14, len(frames), 1)
		assert.Equal(t, 0.0, frames[0]["levels"].([]any)[0])
	})
}

func TestSectionsRotateWhileViewsDiffer(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		joinViewer(harness, "inputs")
		joinViewer(harness, "aux")

		var sections []any
		bridgetest.Wait(500 * time.Millisecond)
		for range 3 {
			sections = append(sections, harness.Console.GetView("meters.section"))
			bridgetest.Wait(time.Second)
		}

		assert.Equal(t, []any{"inputs", "aux", "inputs"}, sections)
	})
}

func TestLevelsJustAfterASwitchAreDropped(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		engineer := joinViewer(harness, "tracks")

		harness.Console.Transmit(consoletest.ParseHex("AF 02 0C"))
		harness.Settle()

		assert.Empty(t, engineer.ListEvents("meter"))
	})
}
