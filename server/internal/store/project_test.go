package store

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/backup"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/project"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/scene"
)

const gigID = "gig"

func newProject(id string) project.Project {
	return project.Project{Summary: project.Summary{ID: id, Name: id}}
}

func newScene(id string) scene.Scene {
	return scene.Scene{Summary: scene.Summary{ID: id, Name: id}, ProjectID: gigID, Snapshot: []byte(`{}`)}
}

func newLargeScene(id string) scene.Scene {
	record := newScene(id)
	record.Snapshot = []byte(`"` + strings.Repeat("x", 100_000) + `"`)
	return record
}

// replaceRecords replaces the stored records with the project gigID and count records from build.
func replaceRecords(t *testing.T, database *Store, count int, build func(id string) backup.Record) error {
	return database.ReplaceArchive(t.Context(), func(yield func(backup.Record, error) bool) {
		canContinue := yield(backup.Record{Project: new(newProject(gigID))}, nil)
		for index := 0; index < count && canContinue; index++ {
			canContinue = yield(build(fmt.Sprint(index)), nil)
		}
	}, nil)
}

func openWithRecords(t *testing.T, count int, build func(id string) backup.Record) *Store {
	database := openStore(t, t.TempDir())
	require.NoError(t, replaceRecords(t, database, count, build))
	return database
}

func buildSceneRecord(id string) backup.Record {
	return backup.Record{Scene: new(newScene(id))}
}

// fillDisk makes SQLite fail as it does on a full disk, once the file would have to grow.
func fillDisk(t *testing.T, database *Store) {
	require.NoError(t, database.writer.Exec("PRAGMA max_page_count = 1").Error)
}

func countScenes(t *testing.T, database *Store) int {
	summaries, err := database.ListScenes(t.Context(), gigID)
	require.NoError(t, err)
	return len(summaries)
}

func assertLimit(t *testing.T, err error, limit string) {
	t.Helper()
	refusal, isRefusal := errors.AsType[*hub.Error](err)
	require.True(t, isRefusal, "error %v is not a refusal", err)
	assert.Equal(t, limit, refusal.Details["limit"])
}

func TestProjectPastLimitIsRefused(t *testing.T) {
	database := openWithRecords(t, project.MaxProjectCount-2, func(id string) backup.Record { return backup.Record{Project: new(newProject(id))} })

	require.NoError(t, database.CreateProject(t.Context(), newProject("last")))
	assertLimit(t, database.CreateProject(t.Context(), newProject("extra")), "projects")
}

func TestScenePastLimitIsRefused(t *testing.T) {
	database := openWithRecords(t, scene.MaxSceneCount-1, buildSceneRecord)

	require.NoError(t, database.CreateScene(t.Context(), newScene("last")))
	assertLimit(t, database.CreateScene(t.Context(), newScene("extra")), "scenes")
	assert.Equal(t, scene.MaxSceneCount, countScenes(t, database))
}

func TestAutomaticSceneIsStoredAtLimitButCannotBeKept(t *testing.T) {
	database := openWithRecords(t, scene.MaxSceneCount, buildSceneRecord)
	automatic := newScene("automatic")
	automatic.AutomaticReason = scene.ReasonResync

	require.NoError(t, database.CreateScene(t.Context(), automatic))
	assertLimit(t, database.UpdateScene(t.Context(), newScene("automatic")), "scenes")
}

func TestDuplicatePastAnyLimitIsRefused(t *testing.T) {
	buildProfile := func(id string) backup.Record {
		return backup.Record{RoutingProfile: &routing.Profile{ID: id, ProjectID: gigID, Patches: map[string]any{}}}
	}
	buildMix := func(id, owner string) backup.Record {
		return backup.Record{MonitorMix: &monitor.Mix{ID: id, ProjectID: gigID, Owner: owner}}
	}
	for limit, database := range map[string]*Store{
		"scenes":                  openWithRecords(t, scene.MaxSceneCount/2+1, buildSceneRecord),
		"routingProfiles":         openWithRecords(t, routing.MaxProfileCount/2+1, buildProfile),
		"monitorMixes":            openWithRecords(t, monitor.MaxMixes/2+1, func(id string) backup.Record { return buildMix(id, id) }),
		"monitorMixesPerMusician": openWithRecords(t, monitor.MaxMixesPerMusician/2+1, func(id string) backup.Record { return buildMix(id, "Drummer") }),
	} {
		assertLimit(t, database.DuplicateProject(t.Context(), gigID, newProject("copy")), limit)

		summaries, err := database.ListProjects(t.Context())
		require.NoError(t, err)
		assert.Len(t, summaries, 1, limit)
	}
}

func TestOverwriteOnFullDiskFailsAndKeepsScene(t *testing.T) {
	database := openWithRecords(t, 1, buildSceneRecord)
	fillDisk(t, database)

	require.ErrorContains(t, database.UpdateScene(t.Context(), newLargeScene("0")), "full")

	stored, err := database.FindScene(t.Context(), "0")
	require.NoError(t, err)
	assert.JSONEq(t, `{}`, string(stored.Snapshot))
}

func TestRestoreOnFullDiskFailsAndKeepsRecords(t *testing.T) {
	database := openWithRecords(t, 3, buildSceneRecord)
	fillDisk(t, database)

	err := replaceRecords(t, database, 1, func(id string) backup.Record { return backup.Record{Scene: new(newLargeScene(id))} })

	require.ErrorContains(t, err, "full")
	assert.Equal(t, 3, countScenes(t, database))
}
