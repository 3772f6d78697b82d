package listener

import (
	"net"
	"net/netip"
	"sync"
)

// maxConnectionsPerAddress bounds the memory and file descriptors that one
// device can hold. A browser uses six connections and one WebSocket for a tab.
const maxConnectionsPerAddress = 64

// limitedListener closes a connection from an address that is at its limit. Loopback is exempt.
type limitedListener struct {
	net.Listener
	mutex            sync.Mutex
	connectionCounts map[netip.Addr]int
}

func limitConnections(socket net.Listener) net.Listener {
	return &limitedListener{Listener: socket, connectionCounts: map[netip.Addr]int{}}
}

func (l *limitedListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil {
			return nil, err
		}
		address := connection.RemoteAddr().(*net.TCPAddr).AddrPort().Addr()
		if address.IsLoopback() {
			return connection, nil
		}
		if l.acquire(address) {
			return &countedConnection{TCPConn: connection.(*net.TCPConn), release: sync.OnceFunc(func() { l.release(address) })}, nil
		}
		_ = connection.Close()
	}
}

func (l *limitedListener) acquire(address netip.Addr) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.connectionCounts[address] >= maxConnectionsPerAddress {
		return false
	}
	l.connectionCounts[address]++
	return true
}

func (l *limitedListener) release(address netip.Addr) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.connectionCounts[address]--; l.connectionCounts[address] == 0 {
		delete(l.connectionCounts, address)
	}
}

type countedConnection struct {
	*net.TCPConn
	release func()
}

func (c *countedConnection) Close() error {
	c.release()
	return c.TCPConn.Close()
}
