// Package bridgetest runs the whole bridge, with a real database and a fake console,
// on the fake clock of testing/synctest. In such a test time.Sleep costs nothing.
package bridgetest

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/store"
)

const (
	defaultModelID     = "vs-2480"
	defaultEffectCount = 4
	syncDuration       = 7 * time.Second
	settleDuration     = 3 * time.Second
)

// Options describes the console. The zero value is a VS-2480 with four effects.
type Options struct {
	ModelID     string
	EffectCount int
	// Prepare, unless nil, sets the console's values before it is plugged in.
	Prepare func(*consoletest.Console)
}

// Harness is a running bridge. Use Hub.Loop.Call to touch state that belongs to the event loop.
type Harness struct {
	*bridge.Bridge
	Console       *consoletest.Console
	Store         *store.Store
	DataDirectory string

	t    *testing.T
	stop func()
}

// Run calls test inside a synctest bubble, once the bridge has synced with the console.
func Run(t *testing.T, options Options, test func(t *testing.T, harness *Harness)) {
	t.Helper()
	if options.ModelID == "" {
		options.ModelID = defaultModelID
	}
	if options.EffectCount == 0 {
		options.EffectCount = defaultEffectCount
	}
	dataDirectory := t.TempDir()
	synctest.Test(t, func(t *testing.T) {
		harness := &Harness{Console: consoletest.New(options.ModelID, options.EffectCount), DataDirectory: dataDirectory, t: t}
		if options.Prepare != nil {
			options.Prepare(harness.Console)
		}
		harness.start()
		defer func() { harness.stop() }()
		harness.Console.ClearMessages()
		test(t, harness)
	})
}

func (h *Harness) start() {
	var err error
	h.Store, err = store.Open(context.Background(), h.DataDirectory)
	require.NoError(h.t, err)
	h.Bridge, err = bridge.New(context.Background(), bridge.Options{Store: h.Store, DataDirectory: h.DataDirectory, Version: "0.0.0"})
	require.NoError(h.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		h.Run(ctx)
	}()
	h.stop = func() {
		h.Console.Unplug()
		cancel()
		<-stopped
		time.Sleep(settleDuration)
		require.NoError(h.t, h.Store.Close())
	}
	h.Replug()
}

// Restart stops the bridge and starts it on the same data. Clients must connect again.
func (h *Harness) Restart() {
	h.stop()
	h.start()
}

// Replug plugs Console in, which a test may have replaced, and waits for the sync.
func (h *Harness) Replug() {
	h.Console.Plug(h.Hub.Console)
	Wait(syncDuration)
}

// Settle waits long enough for a few dozen writes to be sent and read back.
func (h *Harness) Settle() {
	Wait(settleDuration)
}

// Wait advances the clock, and returns once the bridge is idle.
func Wait(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}
