package realtime

import (
	"net/netip"
	"slices"
	"sync"
	"time"

	"longthrow/server/internal/auth"
)

const (
	maxClients               = 64
	reservedEngineerCount    = 8
	maxMusicians             = maxClients - reservedEngineerCount
	maxConnectionsPerAddress = 8
	// staleDuration is far longer than the ping interval of a visible page. A
	// device on bad WiFi leaves such sockets behind as it reconnects.
	staleDuration = 15 * time.Second
)

var (
	clientLimit   = &limit{"clients", maxClients}
	musicianLimit = &limit{"musicians", maxMusicians}
	addressLimit  = &limit{"connectionsPerAddress", maxConnectionsPerAddress}
)

// member is one admitted socket.
type member struct {
	address         netip.Addr
	getIdleDuration func() time.Duration
	// evict is called, and must not block, when the member loses its slot to another.
	evict func(reached *limit)
	role  auth.Role // empty before auth; guarded by the roster's mutex
}

// roster enforces the limits on the number of clients. It is safe for concurrent use.
type roster struct {
	mutex   sync.Mutex
	members []*member // oldest first
}

// admit adds candidate and returns nil, or returns the limit that refuses it.
// At a limit, the oldest socket that has not authenticated is evicted first.
func (r *roster) admit(candidate *member) *limit {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	isSameAddress := func(m *member) bool { return m.address == candidate.address }
	if !candidate.address.IsLoopback() && r.countMembers(isSameAddress) >= maxConnectionsPerAddress {
		isEvicted := r.evictFirst(addressLimit, func(m *member) bool { return isSameAddress(m) && m.role == "" }) ||
			r.evictFirst(addressLimit, func(m *member) bool { return isSameAddress(m) && m.getIdleDuration() >= staleDuration })
		if !isEvicted {
			return addressLimit
		}
	}
	if len(r.members) >= maxClients && !r.evictFirst(clientLimit, func(m *member) bool { return m.role == "" }) {
		return clientLimit
	}
	r.members = append(r.members, candidate)
	return nil
}

// assignRole gives target the role and returns nil, or returns the limit that refuses it.
func (r *roster) assignRole(target *member, role auth.Role) *limit {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	isOtherMusician := func(m *member) bool { return m != target && m.role == auth.Musician }
	if role == auth.Musician && r.countMembers(isOtherMusician) >= maxMusicians {
		return musicianLimit
	}
	target.role = role
	return nil
}

func (r *roster) remove(target *member) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.members = slices.DeleteFunc(r.members, func(m *member) bool { return m == target })
}

func (r *roster) countMembers(matches func(*member) bool) (count int) {
	for _, m := range r.members {
		if matches(m) {
			count++
		}
	}
	return count
}

func (r *roster) evictFirst(reached *limit, matches func(*member) bool) bool {
	index := slices.IndexFunc(r.members, matches)
	if index < 0 {
		return false
	}
	r.members[index].evict(reached)
	r.members = slices.Delete(r.members, index, index+1)
	return true
}
