package console_test

import (
	"context"
	"fmt"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/roland"
)

const (
	syncDuration   = 7 * time.Second
	settleDuration = 3 * time.Second
)

// harness is a link with a fake console, without the hub.
type harness struct {
	t      require.TestingT
	loop   *eventloop.Loop
	link   *console.Link
	fake   *consoletest.Console
	events []console.Event
}

// runUnplugged calls test with a console of the model that is not plugged in yet.
func runUnplugged(t *testing.T, modelID string, test func(*testing.T, *harness)) {
	synctest.Test(t, func(t *testing.T) {
		h, stop := startHarness(t, modelID)
		defer stop()
		test(t, h)
	})
}

// runSynced calls test with a synced console of the model, in an idle moment of the link.
func runSynced(t *testing.T, modelID string, test func(*testing.T, *harness)) {
	runUnplugged(t, modelID, func(t *testing.T, h *harness) {
		h.plug()
		h.fake.ClearMessages()
		test(t, h)
	})
}

func startHarness(t require.TestingT, modelID string) (h *harness, stop func()) {
	loop := eventloop.New()
	h = &harness{t: t, loop: loop, link: console.NewLink(loop), fake: consoletest.New(modelID, 4)}
	h.link.ObserveEvents(func(event console.Event) { h.events = append(h.events, event) })
	ctx, cancel := context.WithCancel(context.Background())
	go loop.Run(ctx)
	return h, func() {
		h.fake.Unplug()
		wait(settleDuration)
		cancel()
	}
}

func wait(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func query[T any](h *harness, get func() T) (result T) {
	h.loop.Call(func() { result = get() })
	return result
}

func (h *harness) plug() {
	h.fake.Plug(h.link)
	wait(syncDuration)
}

// tryWrite writes alternating paths and raw values in one batch.
func (h *harness) tryWrite(class console.Class, ownerID string, pathsAndValues ...any) error {
	return query(h, func() error {
		batch := console.Batch{Class: class, OwnerID: ownerID}
		for pair := range slices.Chunk(pathsAndValues, 2) {
			batch.Writes = append(batch.Writes, console.NewWrite(h.link.FindParameter(pair[0].(string)), pair[1].(int)))
		}
		return h.link.Write(batch)
	})
}

func (h *harness) writeAs(class console.Class, ownerID string, pathsAndValues ...any) {
	require.NoError(h.t, h.tryWrite(class, ownerID, pathsAndValues...))
}

func (h *harness) write(pathsAndValues ...any) {
	h.writeAs(console.ClassEngineer, "engineer", pathsAndValues...)
}

// listFaderWrites returns the arguments that set faders first to last of section to raw.
func listFaderWrites(section string, first, last, raw int) []any {
	var pathsAndValues []any
	for number := first; number <= last; number++ {
		pathsAndValues = append(pathsAndValues, fmt.Sprintf("%s.%d.fader", section, number), raw)
	}
	return pathsAndValues
}

func (h *harness) getValue(path string) (value roland.Value, isKnown bool) {
	h.loop.Call(func() { value, isKnown = h.link.GetValue(h.link.FindParameter(path)) })
	return value, isKnown
}

func (h *harness) getRaw(path string) int {
	value, isKnown := h.getValue(path)
	require.True(h.t, isKnown, "%s is unknown", path)
	return value.Raw
}

func (h *harness) getState() console.State {
	return query(h, h.link.State)
}

func (h *harness) listSyncReasons() []console.SyncReason {
	return query(h, func() (reasons []console.SyncReason) {
		for _, event := range h.events {
			if event.Kind == console.EventSyncStarted {
				reasons = append(reasons, event.Reason)
			}
		}
		return reasons
	})
}

// listWrites returns the received messages that are not requests.
func (h *harness) listWrites() []consoletest.Message {
	return slices.DeleteFunc(h.fake.ListMessages(), func(message consoletest.Message) bool { return message.IsRequest })
}

// loseWrites loses the next count messages that write a parameter.
func (h *harness) loseWrites(count int) {
	h.fake.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool {
		isLost := len(message.Paths) > 0 && count > 0
		if isLost {
			count--
		}
		return isLost
	}})
}

// ignoreRequests makes the console ignore each RQ1 that isIgnored accepts.
func (h *harness) ignoreRequests(isIgnored func(block *roland.Block, size int) bool) {
	h.fake.SetBehavior(consoletest.Behavior{IsLost: func(message consoletest.Message) bool {
		request, _ := h.fake.Codec.Decode(message.Message)
		return request.IsRequest && isIgnored(h.fake.Profile.FindBlock(request.Address), roland.EncodingU28.Decode(request.Data).Raw)
	}})
}

// listWrittenHex returns listWrites as the charts print them.
func (h *harness) listWrittenHex() (sent []string) {
	for _, message := range h.listWrites() {
		sent = append(sent, message.Hex())
	}
	return sent
}
