package store

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

type valueMap = map[string]json.RawMessage

func openStore(t *testing.T, dataDirectory string) *Store {
	t.Helper()
	database, err := Open(t.Context(), dataDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

func requireValues(t *testing.T, database *Store, expected valueMap) {
	t.Helper()
	actual, err := database.LoadValues(t.Context())
	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestValuesSurviveReopening(t *testing.T) {
	dataDirectory := t.TempDir()
	values := valueMap{"inputs.1.name": []byte(`"ボーカル"`), "inputs.1.linkedTo": []byte(`null`)}
	first := openStore(t, dataDirectory)
	require.NoError(t, first.SaveValues(t.Context(), values))
	require.NoError(t, first.Close())

	requireValues(t, openStore(t, dataDirectory), values)
}

func TestSaveValuesReplacesDeletesAndKeeps(t *testing.T) {
	database := openStore(t, t.TempDir())
	require.NoError(t, database.SaveValues(t.Context(), valueMap{"a": []byte(`1`), "b": []byte(`2`), "c": []byte(`3`)}))

	require.NoError(t, database.SaveValues(t.Context(), valueMap{"a": []byte(`4`), "b": nil}))

	requireValues(t, database, valueMap{"a": []byte(`4`), "c": []byte(`3`)})
}

func TestSaveValuesAcceptsMoreValuesThanOneStatementHolds(t *testing.T) {
	database := openStore(t, t.TempDir())
	values := valueMap{}
	for index := range 3*valueBatchSize + 1 {
		values[fmt.Sprint("path.", index)] = []byte(`true`)
	}

	require.NoError(t, database.SaveValues(t.Context(), values))

	requireValues(t, database, values)
}

func TestFailedWriteChangesNothing(t *testing.T) {
	database := openStore(t, t.TempDir())

	err := database.write(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, saveValues(tx, valueMap{"a": []byte(`1`)}))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	requireValues(t, database, valueMap{})
}

func TestWritesAreDurable(t *testing.T) {
	database := openStore(t, t.TempDir())
	const synchronousFull = "2"
	for pragma, expected := range map[string]string{"journal_mode": "wal", "synchronous": synchronousFull, "foreign_keys": "1"} {
		var actual string
		require.NoError(t, database.writer.Raw("PRAGMA "+pragma).Scan(&actual).Error)
		assert.Equal(t, expected, actual, pragma)
	}
}

func TestOpenReadBlocksNothingAndKeepsItsSnapshot(t *testing.T) {
	database := openStore(t, t.TempDir())

	err := database.read(t.Context(), func(tx *gorm.DB) error {
		before, err := loadValues(tx)
		require.NoError(t, err)
		require.NoError(t, database.SaveValues(t.Context(), valueMap{"a": []byte(`1`)}))
		requireValues(t, database, valueMap{"a": []byte(`1`)})
		after, err := loadValues(tx)
		assert.Equal(t, before, after)
		return err
	})

	require.NoError(t, err)
}

func TestOpenWriteDoesNotBlockReads(t *testing.T) {
	database := openStore(t, t.TempDir())

	err := database.write(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, saveValues(tx, valueMap{"a": []byte(`1`)}))
		requireValues(t, database, valueMap{})
		return nil
	})

	require.NoError(t, err)
}

func TestWriteBehindAnEndlessWriteTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		database := openStore(t, t.TempDir())

		err := database.write(t.Context(), func(*gorm.DB) error {
			return database.SaveValues(context.Background(), valueMap{"a": []byte(`1`)})
		})

		require.ErrorIs(t, err, ErrBusy)
	})
}

func TestOpenAcceptsURISyntaxInTheDirectoryName(t *testing.T) {
	dataDirectory := filepath.Join(t.TempDir(), "my gig? 100% #1")

	openStore(t, dataDirectory)

	assert.FileExists(t, filepath.Join(dataDirectory, FileName))
}

func TestOpenLeavesAForeignFileUntouched(t *testing.T) {
	dataDirectory := t.TempDir()
	path := filepath.Join(dataDirectory, FileName)
	content := []byte("This text is not a SQLite database.")
	require.NoError(t, os.WriteFile(path, content, 0o600))

	_, err := Open(t.Context(), dataDirectory)

	require.ErrorContains(t, err, FileName)
	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, content, actual)
}

func TestOpenRefusesANewerSchema(t *testing.T) {
	dataDirectory := t.TempDir()
	database := openStore(t, dataDirectory)
	require.NoError(t, database.writer.Exec("INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, 1)").Error)
	require.NoError(t, database.Close())

	_, err := Open(t.Context(), dataDirectory)

	require.ErrorContains(t, err, "schema version 9999 is newer")
}
