package realtime

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/auth"
)

const (
	loopbackAddress = "127.0.0.1"
	tabletAddress   = "192.168.1.20"
	phoneAddress    = "192.168.1.21"
)

type testMember struct {
	member
	idleDuration time.Duration
	evictedBy    *limit
}

func newTestMember(address string) *testMember {
	created := &testMember{}
	created.member = member{
		address:         netip.MustParseAddr(address),
		getIdleDuration: func() time.Duration { return created.idleDuration },
		evict:           func(reached *limit) { created.evictedBy = reached },
	}
	return created
}

func admitMembers(t *testing.T, clients *roster, count int, address string, role auth.Role) (admitted []*testMember) {
	t.Helper()
	for range count {
		created := newTestMember(address)
		require.Nil(t, clients.admit(&created.member))
		require.Nil(t, clients.assignRole(&created.member, role))
		admitted = append(admitted, created)
	}
	return admitted
}

func TestNinthConnectionOfAnAddressIsRefused(t *testing.T) {
	var clients roster
	admitMembers(t, &clients, 8, tabletAddress, auth.Musician)

	assert.Equal(t, addressLimit, clients.admit(&newTestMember(tabletAddress).member))
	assert.Nil(t, clients.admit(&newTestMember(phoneAddress).member))
}

func TestAddressAtItsLimitEvictsOnlyItsOwnAnonymousSocket(t *testing.T) {
	var clients roster
	other := admitMembers(t, &clients, 1, phoneAddress, "")[0]
	admitMembers(t, &clients, 7, tabletAddress, auth.Musician)
	own := admitMembers(t, &clients, 1, tabletAddress, "")[0]

	assert.Nil(t, clients.admit(&newTestMember(tabletAddress).member))

	assert.Equal(t, addressLimit, own.evictedBy)
	assert.Nil(t, other.evictedBy)
}

func TestReconnectingDeviceReplacesItsStaleSocket(t *testing.T) {
	var clients roster
	stale := admitMembers(t, &clients, 8, tabletAddress, auth.Engineer)[3]
	stale.idleDuration = staleDuration

	assert.Nil(t, clients.admit(&newTestMember(tabletAddress).member))

	assert.Equal(t, addressLimit, stale.evictedBy)
}

func TestFullRosterEvictsTheOldestAnonymousSocket(t *testing.T) {
	var clients roster
	admitMembers(t, &clients, 62, loopbackAddress, auth.Engineer)
	anonymous := admitMembers(t, &clients, 2, loopbackAddress, "")

	assert.Nil(t, clients.admit(&newTestMember(phoneAddress).member))

	assert.Equal(t, clientLimit, anonymous[0].evictedBy)
	assert.Nil(t, anonymous[1].evictedBy)
}

func TestLeavingFreesASlot(t *testing.T) {
	var clients roster
	admitted := admitMembers(t, &clients, 64, loopbackAddress, auth.Engineer)
	require.Equal(t, clientLimit, clients.admit(&newTestMember(phoneAddress).member))

	clients.remove(&admitted[0].member)

	assert.Nil(t, clients.admit(&newTestMember(phoneAddress).member))
}

func TestMusicianAtTheLimitMayAuthenticateAgain(t *testing.T) {
	var clients roster
	admitted := admitMembers(t, &clients, 56, loopbackAddress, auth.Musician)

	assert.Nil(t, clients.assignRole(&admitted[0].member, auth.Musician))
}
