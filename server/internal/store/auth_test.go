package store

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/auth"
)

var testSessionLimits = auth.SessionLimits{PerAddress: 2, PerRole: 3}

func createSession(t *testing.T, database *Store, id string, role auth.Role, address string) {
	t.Helper()
	record := auth.SessionRecord{ID: id, TokenHash: id, Role: role, Address: address, LastUsedAt: time.UnixMilli(1)}
	require.NoError(t, database.CreateSession(t.Context(), record, testSessionLimits))
}

func listSessionIDs(t *testing.T, database *Store) (ids []string) {
	t.Helper()
	require.NoError(t, database.reader.Model(&sessionRow{}).Order("id").Pluck("id", &ids).Error)
	return ids
}

func TestOneAddressDisplacesOnlyItsOwnSessions(t *testing.T) {
	database := openStore(t, t.TempDir())
	createSession(t, database, "other", auth.Musician, "192.168.1.2")

	for _, id := range []string{"a", "b", "c", "d"} {
		createSession(t, database, id, auth.Musician, "192.168.1.3")
	}

	assert.Equal(t, []string{"c", "d", "other"}, listSessionIDs(t, database))
}

func TestLeastRecentlyUsedSessionOfTheRoleIsEvicted(t *testing.T) {
	database := openStore(t, t.TempDir())
	createSession(t, database, "engineer", auth.Engineer, "192.168.1.1")
	createSession(t, database, "a", auth.Musician, "192.168.1.2")
	createSession(t, database, "b", auth.Musician, "192.168.1.3")
	createSession(t, database, "c", auth.Musician, "192.168.1.4")
	require.NoError(t, database.RecordSessionUse(t.Context(), "a", time.UnixMilli(2)))

	createSession(t, database, "d", auth.Musician, "192.168.1.5")

	assert.Equal(t, []string{"a", "c", "d", "engineer"}, listSessionIDs(t, database))
}
