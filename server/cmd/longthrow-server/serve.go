package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/netip"
	"sync"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/bridge"
	"longthrow/server/internal/httpapi"
	"longthrow/server/internal/listener"
	"longthrow/server/internal/realtime"
	"longthrow/server/internal/store"
	"longthrow/server/internal/webui"
)

var errDataDirectory = errors.New("cannot use data directory")

// serve wires the server together and runs it until ctx ends. The deferred
// calls shut it down in order: listeners, clients, the last save, the database.
func serve(ctx context.Context, parsed options, stdout io.Writer) error {
	// A shutdown during the start waits for it, so that it is not reported as a broken database.
	startContext := context.WithoutCancel(ctx)
	describeStoreError := func(err error) error {
		return fmt.Errorf("%w %s: %w", errDataDirectory, parsed.dataDirectory, err)
	}
	database, err := store.Open(startContext, parsed.dataDirectory)
	if err != nil {
		return describeStoreError(err)
	}
	defer database.Close()
	authService, err := auth.New(startContext, database, parsed.pinHash)
	if err != nil {
		return describeStoreError(err)
	}
	product, err := bridge.New(startContext, bridge.Options{Store: database, DataDirectory: parsed.dataDirectory, Version: version})
	if err != nil {
		return describeStoreError(err)
	}
	webConsole, err := webui.NewEmbedded()
	if err != nil {
		return err
	}

	defer startBridge(product)()
	authService.WatchPinRequired(product.Hub.SetPinRequired)
	sockets := realtime.NewServer(product.Hub, authService)
	defer sockets.Close()
	listeners := &listener.Group{}
	defer listeners.Close()
	listeners.Handler = httpapi.New(httpapi.Config{
		Version:    version,
		OwnerToken: parsed.ownerToken,
		Auth:       authService,
		Bridge:     product,
		Network:    listeners,
		Realtime:   sockets,
		WebConsole: webConsole,
	})
	if err := listen(listeners, parsed); err != nil {
		return err
	}

	port, _ := listeners.GetAddress()
	_, _ = fmt.Fprintf(stdout, "port %d\nlistening\n", port)
	<-ctx.Done()
	return nil
}

// startBridge returns a function that stops product and waits for its last save.
func startBridge(product *bridge.Bridge) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { product.Run(ctx) })
	return func() {
		cancel()
		running.Wait()
	}
}

// listen falls back to loopback when the phone has left its network since the
// start parameters were stored, so that the app can still send the new address.
func listen(listeners *listener.Group, parsed options) error {
	err := listeners.Listen(parsed.port, parsed.lanAddress)
	if errors.Is(err, listener.ErrAddressUnavailable) {
		slog.Warn("serving loopback only", "error", err)
		return listeners.Listen(parsed.port, netip.Addr{})
	}
	return err
}
