// Package storetest opens real databases for the tests of other packages.
package storetest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/store"
)

// Open returns an empty, migrated database that is closed when the test ends.
func Open(t testing.TB) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}
