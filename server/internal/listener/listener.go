// Package listener serves HTTP on loopback and on one LAN address, and moves
// to another port or address while it runs. It never binds a wildcard address.
package listener

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"sync"
	"syscall"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// idleTimeout outlasts the five minutes for which Android's HTTP client reuses a connection.
	idleTimeout    = 6 * time.Minute
	maxHeaderBytes = 16 << 10
	// drainTimeout is how long a request may go on after its listener was closed.
	drainTimeout = 2 * time.Second
)

// Reasons why Listen fails.
var (
	ErrPortInUse          = errors.New("port is in use")
	ErrAddressUnavailable = errors.New("address is not available on this device")
)

var loopbackAddress = netip.AddrFrom4([4]byte{127, 0, 0, 1})

// Group is the server's listeners. It is safe for concurrent use.
type Group struct {
	// Handler must be set before the first Listen.
	Handler http.Handler

	mutex      sync.Mutex
	loopback   *endpoint
	lan        *endpoint // nil while the group listens on loopback only
	isClosed   bool
	goroutines sync.WaitGroup
}

// endpoint is one bound address.
type endpoint struct {
	address netip.AddrPort
	socket  net.Listener
	server  *http.Server
	// lifetime is the parent of each request's context. It ends when the IP
	// address is given up, so open WebSockets outlive a change of port.
	lifetime context.Context
	cancel   context.CancelFunc
}

// Listen serves on port, on loopback and on lanAddress unless that is the zero
// address. Port 0 chooses a free port. If Listen fails, the previous listeners
// keep serving.
func (g *Group) Listen(port int, lanAddress netip.Addr) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.isClosed {
		return net.ErrClosed
	}
	loopback, err := bind(g.loopback, netip.AddrPortFrom(loopbackAddress, uint16(port)))
	if err != nil {
		return err
	}
	var lan *endpoint
	if lanAddress.IsValid() {
		if lan, err = bind(g.lan, netip.AddrPortFrom(lanAddress, loopback.address.Port())); err != nil {
			if loopback != g.loopback {
				_ = loopback.socket.Close()
			}
			return err
		}
	}
	g.replace(&g.loopback, loopback)
	g.replace(&g.lan, lan)
	return nil
}

// GetAddress returns the port, and the LAN address or "".
func (g *Group) GetAddress() (port int, lanAddress string) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.loopback != nil {
		port = int(g.loopback.address.Port())
	}
	if g.lan != nil {
		lanAddress = g.lan.address.Addr().String()
	}
	return port, lanAddress
}

// Close stops accepting, cancels the context of every request, and waits up to
// drainTimeout for those that are not WebSockets.
func (g *Group) Close() {
	g.mutex.Lock()
	g.isClosed = true
	g.replace(&g.loopback, nil)
	g.replace(&g.lan, nil)
	g.mutex.Unlock()
	g.goroutines.Wait()
}

// bind returns current if it is bound to address, or else a new endpoint that does not serve yet.
func bind(current *endpoint, address netip.AddrPort) (*endpoint, error) {
	if current != nil && current.address == address {
		return current, nil
	}
	socket, err := net.ListenTCP("tcp4", net.TCPAddrFromAddrPort(address))
	switch {
	case errors.Is(err, syscall.EADDRINUSE):
		return nil, fmt.Errorf("listen on %s: %w", address, ErrPortInUse)
	case errors.Is(err, syscall.EADDRNOTAVAIL):
		return nil, fmt.Errorf("listen on %s: %w", address, ErrAddressUnavailable)
	case err != nil:
		return nil, err
	}
	boundPort := socket.Addr().(*net.TCPAddr).AddrPort().Port()
	return &endpoint{address: netip.AddrPortFrom(address.Addr(), boundPort), socket: limitConnections(socket)}, nil
}

// replace retires the endpoint in slot and starts next. Either may be nil.
func (g *Group) replace(slot **endpoint, next *endpoint) {
	previous := *slot
	if previous == next {
		return
	}
	*slot = next
	isSameAddress := previous != nil && next != nil && previous.address.Addr() == next.address.Addr()
	if previous != nil {
		g.retire(previous)
		if !isSameAddress {
			previous.cancel()
		}
	}
	if next == nil {
		return
	}
	if isSameAddress {
		next.lifetime, next.cancel = previous.lifetime, previous.cancel
	} else {
		next.lifetime, next.cancel = context.WithCancel(context.Background())
	}
	g.serve(next)
}

func (g *Group) serve(bound *endpoint) {
	bound.server = &http.Server{
		Handler:           g.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		BaseContext:       func(net.Listener) context.Context { return bound.lifetime },
	}
	g.goroutines.Go(func() {
		err := bound.server.Serve(bound.socket)
		if !errors.Is(err, http.ErrServerClosed) && !errors.Is(err, net.ErrClosed) {
			slog.Error("serve HTTP", "address", bound.address, "error", err)
		}
	})
}

// retire frees the port at once and drains in the background, because the
// request that changes the port is itself being served by bound.
func (g *Group) retire(bound *endpoint) {
	_ = bound.socket.Close()
	bound.server.SetKeepAlivesEnabled(false)
	g.goroutines.Go(func() {
		ctx, cancel := context.WithTimeout(context.Background(), drainTimeout)
		defer cancel()
		_ = bound.server.Shutdown(ctx)
		_ = bound.server.Close()
	})
}
