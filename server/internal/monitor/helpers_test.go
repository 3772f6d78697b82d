package monitor_test

import (
	"fmt"
	"maps"
	"sync"
	"testing"
	"time"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

type (
	harness = bridgetest.Harness
	client  = bridgetest.Client
	payload = bridgetest.Payload
)

// longSettleDuration covers a ramp or a sync over every channel.
const longSettleDuration = 20 * time.Second

// rawSends holds the sends of inputs 1-4 to buses 5-8. They lie between steps, so that a rounded write shows.
var rawSends = []int{-103, -61, -147, -29}

// prepareConsole feeds the four effects from buses 1-4, and leaves only rawSends audible.
func prepareConsole(console *consoletest.Console) {
	for _, parameter := range console.Profile.Parameters {
		switch pattern, numbers := hub.ParsePath(parameter.Path); {
		case pattern == "fxReturns.*.source":
			console.SetView(parameter.Path, fmt.Sprintf("aux.%d", numbers[0]))
		case parameter.Category == roland.CategorySend && parameter.Kind == roland.KindLevel:
			console.SetRaw(parameter.Path, roland.SilentLevel)
		case parameter.Field() == "recordTrack":
			console.SetView(parameter.Path, "off")
		}
	}
	for index, rawSend := range rawSends {
		for bus := 5; bus <= 8; bus++ {
			console.SetRaw(getSendPath(index+1, bus), rawSend)
			console.SetRaw(fmt.Sprintf("inputs.%d.sendOn.%d", index+1, bus), 1)
		}
	}
}

// runBridge runs test on prepareConsole's console, with the raw values of overrides.
func runBridge(t *testing.T, overrides map[string]int, test func(t *testing.T, h *harness)) {
	bridgetest.Run(t, bridgetest.Options{Prepare: func(console *consoletest.Console) {
		prepareConsole(console)
		for path, raw := range overrides {
			console.SetRaw(path, raw)
		}
	}}, func(t *testing.T, h *harness) {
		h.Console.ClearMessages()
		test(t, h)
	})
}

func getSendPath(input, bus int) string {
	return fmt.Sprintf("inputs.%d.sends.%d", input, bus)
}

func readRawSends(h *harness, bus int) []int {
	levels := make([]int, len(rawSends))
	for index := range levels {
		levels[index] = h.Console.GetRaw(getSendPath(index+1, bus))
	}
	return levels
}

func readStep(h *harness, path string) int {
	return roland.ConvertLevelToStep(h.Console.GetRaw(path))
}

func buildEvent(action string, fields payload) payload {
	event := payload{"action": action}
	maps.Copy(event, fields)
	return event
}

func callAction(sender *client, action string, fields payload) payload {
	return sender.Call("monitor", buildEvent(action, fields))
}

// tryAction returns the error code, or nil.
func tryAction(sender *client, action string, fields payload) any {
	return sender.Request("monitor", buildEvent(action, fields))["error"]
}

func joinEngineer(h *harness) *client {
	return h.Join(hub.Engineer, "engineer")
}

// claimBus joins with name as the session id, and with input 1 as "me".
func claimBus(h *harness, name string, bus int) *client {
	musician := h.Join(hub.Musician, name)
	callAction(musician, "claim", payload{"auxBusId": bus, "name": name, "meChannelIds": []string{"inputs.1"}})
	return musician
}

func getClaimedBus(musician *client) any {
	claim, _ := musician.Get("monitor.claim").(map[string]any)
	return claim["auxBusId"]
}

type timedWrite struct {
	time time.Time
	path string
	raw  int
}

// recordWrites returns a function that lists the values written to the console from now on.
func recordWrites(h *harness) func() []timedWrite {
	var mutex sync.Mutex
	var writes []timedWrite
	h.Console.SetBehavior(consoletest.Behavior{OnMessage: func(message consoletest.Message) {
		mutex.Lock()
		defer mutex.Unlock()
		for _, path := range message.Paths {
			writes = append(writes, timedWrite{message.ReceivedAt, path, h.Console.GetRaw(path)})
		}
	}})
	return func() []timedWrite {
		mutex.Lock()
		defer mutex.Unlock()
		return writes
	}
}
