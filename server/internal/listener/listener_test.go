package listener

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

func TestMain(m *testing.M) { goleak.VerifyTestMain(m) }

var noLANAddress netip.Addr

// startGroup listens on a free port. Each request sends its base context to the returned channel.
func startGroup(t *testing.T) (*Group, <-chan context.Context) {
	t.Helper()
	lifetimes := make(chan context.Context, 16)
	group := &Group{Handler: http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		lifetimes <- r.Context().Value(http.ServerContextKey).(*http.Server).BaseContext(nil)
	})}
	t.Cleanup(group.Close)
	require.NoError(t, group.Listen(0, noLANAddress))
	return group, lifetimes
}

func getPort(group *Group) int {
	port, _ := group.GetAddress()
	return port
}

// occupyPort binds a free port on address until the test ends.
func occupyPort(t *testing.T, address netip.Addr) int {
	t.Helper()
	socket, err := net.ListenTCP("tcp4", net.TCPAddrFromAddrPort(netip.AddrPortFrom(address, 0)))
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	return socket.Addr().(*net.TCPAddr).Port
}

// getSecondAddress returns another loopback address, which stands in for the LAN.
func getSecondAddress(t *testing.T) netip.Addr {
	t.Helper()
	socket, err := net.Listen("tcp4", "127.0.0.2:0")
	if err != nil {
		t.Skip("this system has no second loopback address:", err)
	}
	require.NoError(t, socket.Close())
	return netip.MustParseAddr("127.0.0.2")
}

func sendRequest(address netip.Addr, port int) error {
	client := http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	response, err := client.Get(fmt.Sprintf("http://%s:%d/", address, port))
	if err != nil {
		return err
	}
	return response.Body.Close()
}

// assertUnbound proves that nothing listens on the address by binding it.
func assertUnbound(t *testing.T, address netip.Addr, port int) {
	t.Helper()
	socket, err := net.Listen("tcp4", fmt.Sprintf("%s:%d", address, port))
	if assert.NoError(t, err) {
		assert.NoError(t, socket.Close())
	}
}

func TestGroupBindsNoWildcardAddress(t *testing.T) {
	group, _ := startGroup(t)

	assertUnbound(t, getSecondAddress(t), getPort(group))
}

func TestPortChangeMovesTheListener(t *testing.T) {
	group, _ := startGroup(t)
	previousPort := getPort(group)

	require.NoError(t, group.Listen(0, noLANAddress))

	assert.NoError(t, sendRequest(loopbackAddress, getPort(group)))
	assertUnbound(t, loopbackAddress, previousPort)
}

func TestPortInUseKeepsThePreviousPort(t *testing.T) {
	group, _ := startGroup(t)
	previousPort := getPort(group)

	err := group.Listen(occupyPort(t, loopbackAddress), noLANAddress)

	assert.ErrorIs(t, err, ErrPortInUse)
	assert.Equal(t, previousPort, getPort(group))
	assert.NoError(t, sendRequest(loopbackAddress, previousPort))
}

func TestPortInUseOnTheLANReleasesTheNewLoopbackPort(t *testing.T) {
	group, _ := startGroup(t)
	lanAddress := getSecondAddress(t)
	port := occupyPort(t, lanAddress)

	err := group.Listen(port, lanAddress)

	assert.ErrorIs(t, err, ErrPortInUse)
	assertUnbound(t, loopbackAddress, port)
}

func TestLANAddressIsAddedOnTheSamePort(t *testing.T) {
	group, _ := startGroup(t)
	lanAddress, port := getSecondAddress(t), getPort(group)

	require.NoError(t, group.Listen(port, lanAddress))

	assert.NoError(t, sendRequest(lanAddress, port))
	assert.NoError(t, sendRequest(loopbackAddress, port))
}

func TestOpenSocketsOutliveAPortChange(t *testing.T) {
	group, lifetimes := startGroup(t)
	require.NoError(t, sendRequest(loopbackAddress, getPort(group)))

	require.NoError(t, group.Listen(0, noLANAddress))

	assert.NoError(t, (<-lifetimes).Err())
}

func TestOpenSocketsEndWithTheirLANAddress(t *testing.T) {
	group, lifetimes := startGroup(t)
	lanAddress, port := getSecondAddress(t), getPort(group)
	require.NoError(t, group.Listen(port, lanAddress))
	require.NoError(t, sendRequest(lanAddress, port))

	require.NoError(t, group.Listen(port, noLANAddress))

	assert.Error(t, (<-lifetimes).Err())
	assertUnbound(t, lanAddress, port)
}

func TestConnectionLimitAppliesToEachAddressAlone(t *testing.T) {
	limited := limitConnections(nil).(*limitedListener)
	greedy, other := netip.MustParseAddr("192.168.1.2"), netip.MustParseAddr("192.168.1.3")
	for range maxConnectionsPerAddress {
		require.True(t, limited.acquire(greedy))
	}

	assert.False(t, limited.acquire(greedy))
	assert.True(t, limited.acquire(other))
	limited.release(greedy)
	assert.True(t, limited.acquire(greedy))
}

func TestParseLANAddressAcceptsLocalNetworks(t *testing.T) {
	for _, text := range []string{"192.168.43.1", "10.0.0.7", "172.16.0.1", "169.254.10.20"} {
		address, err := ParseLANAddress(text)
		assert.NoError(t, err)
		assert.Equal(t, text, address.String())
	}
}

func TestParseLANAddressRefusesEverythingElse(t *testing.T) {
	for _, text := range []string{"0.0.0.0", "127.0.0.1", "203.0.113.5", "100.64.0.1", "::", "fd00::1", "::ffff:10.0.0.1", "bridge.local", "10.0.0.1:80"} {
		_, err := ParseLANAddress(text)
		assert.ErrorContains(t, err, text)
	}
}

func TestValidatePortAcceptsOnlyUnprivilegedPorts(t *testing.T) {
	for port, isValid := range map[int]bool{-1: false, 0: false, 1023: false, 1024: true, 65535: true, 65536: false} {
		assert.Equal(t, isValid, ValidatePort(port) == nil, port)
	}
}
