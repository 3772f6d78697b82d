package recall_test

import (
	"fmt"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/project/projecttest"
)

type (
	payload = bridgetest.Payload
	fixture = projecttest.Fixture
)

// setAll sets the values, waits for the console to have them, and forgets its messages.
func setAll(f *fixture, values payload) {
	for path, value := range values {
		f.Engineer.Set(path, value)
	}
	f.Settle()
	f.Console.ClearMessages()
}

// setTrackFaders makes a recall that lasts long enough to interrupt.
func setTrackFaders(f *fixture, levelDb float64) {
	values := payload{}
	for number := 1; number <= 24; number++ {
		values[fmt.Sprintf("tracks.%d.faderDb", number)] = levelDb
	}
	setAll(f, values)
}

func selectAlgorithm(f *fixture, processor, algorithm int) {
	f.Engineer.Call("effect", payload{"action": "selectAlgorithm", "processor": processor, "number": algorithm})
	f.Settle()
}

func undoRecall(f *fixture) {
	f.Engineer.Call("scene", payload{"action": "undoRecall"})
	f.WaitForRecall()
}

// getSkipCount returns how many values the response of a preview or a recall skips for reason.
func getSkipCount(response payload, reason string) int {
	skip, _ := response["skipped"].(map[string]any)[reason].(map[string]any)
	count, _ := skip["count"].(float64)
	return int(count)
}
