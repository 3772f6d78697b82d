package backup_test

import (
	"bytes"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/project"
)

func (f *fixture) listAutomaticBackups() []string {
	paths, err := filepath.Glob(filepath.Join(f.DataDirectory, "backups", "*.json"))
	require.NoError(f.t, err)
	return paths
}

func TestRestoreOnFreshBridgeBringsBackProjectSceneAndNames(t *testing.T) {
	file := exportGig(t)
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)

		assert.Equal(t, "Gig", f.Engineer.Get("project.name"))
		assert.Equal(t, []string{"Verse"}, f.ListNames("scenes"))
		assert.Equal(t, "Bjørn 鼓", f.Engineer.Get("inputs.1.name"))
	})
}

func TestRestoredDataSurvivesRestart(t *testing.T) {
	file := exportGig(t)
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)
		expected := f.exportContent()

		f.Restart()

		assert.Equal(t, expected, f.exportContent())
	})
}

func TestRestoreWritesNothingToConsoleAndKeepsStoredMix(t *testing.T) {
	file := exportGig(t)
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)
		bridgetest.Wait(time.Minute)

		assert.Empty(t, f.Console.ListWrittenPaths())
		assert.Equal(t, "differs", f.Engineer.Get("project.mixState"))
		assert.Equal(t, decodeFile(t, file)["projects"], f.exportContent()["projects"])
	})
}

func TestRestoreRemovesWhatTheFileLacks(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		emptyFile := f.export()
		f.createGig()

		f.restore(emptyFile)

		assert.Empty(t, f.ListNames("projects"))
		assert.Equal(t, []string{"Mix at backup"}, f.ListNames("scenes"))
		assert.Equal(t, "", f.Engineer.Get("inputs.1.name"))
	})
}

func TestRestoreKeepsLevelOfBusThatIsMutedNow(t *testing.T) {
	file := exportGig(t)
	runBridge(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("aux.1.faderDb", -6.5)
		f.Engineer.Set("aux.1.mute", true)

		f.restore(file)
		f.Engineer.Set("aux.1.mute", false)
		f.Settle()

		assert.Equal(t, -65, f.Console.GetRaw("aux.1.fader"))
	})
}

func TestBackupHoldsWorkDoneBeforeAnyProject(t *testing.T) {
	var file []byte
	runBridge(t, func(_ *testing.T, f *fixture) {
		f.Engineer.Set("tracks.2.name", "Snare")
		f.StoreScene("Soundcheck")
		file = f.export()
	})
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)

		assert.Empty(t, f.ListNames("projects"))
		assert.Equal(t, []string{"Soundcheck", "Mix at backup"}, f.ListNames("scenes"))
		assert.Equal(t, "Snare", f.Engineer.Get("tracks.2.name"))
	})
}

func TestBackupHoldsMoveThatHasNotBeenSavedYet(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.createGig()
		f.Engineer.Set("master.faderDb", -4.2)

		channels := findObject(f.exportContent(), "projects", "mix", "channels")

		assert.Equal(t, []any{-42.0}, channels["master.fader"])
	})
}

func TestBackupHoldsOpenProjectThatDatabaseLacks(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		id := f.CreateProject("Gig")
		require.NoError(t, f.Store.UpdateProject(t.Context(), project.Project{Summary: project.Summary{ID: id, Name: "Outdated"}}))

		assert.Equal(t, "Gig", findObject(f.exportContent(), "projects")["name"])
	})
}

func TestBackupHoldsNoSessionOrAddressOfMusician(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		musician := f.JoinFrom("192.168.1.77", hub.Identity{SessionID: "secret-session", Role: hub.Musician})
		musician.Call("monitor", payload{"action": "claim", "auxBusId": 5, "name": "Drummer", "meChannelIds": []string{"inputs.1"}})
		musician.Call("monitor", payload{"action": "save", "name": "Loud"})

		file := string(f.export())

		assert.Contains(t, file, `"owner":"Drummer"`)
		assert.NotContains(t, file, "secret-session")
		assert.NotContains(t, file, "192.168.1.77")
	})
}

func TestResavedFileRestoresTheSame(t *testing.T) {
	file := exportGig(t)
	reordered := editFile(t, file, func(map[string]any) {})
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().Bytes(file)
	require.NoError(t, err)
	variants := map[string][]byte{
		"byte order mark":           slices.Concat([]byte("\ufeff"), file),
		"key order and indentation": reordered,
		"CRLF":                      bytes.ReplaceAll(reordered, []byte("\n"), []byte("\r\n")),
		"UTF-16":                    utf16,
	}
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)
		expected := f.exportContent()
		for name, variant := range variants {
			f.restore(variant)
			f.Settle()

			assert.Equal(t, expected, f.exportContent(), name)
		}
	})
}

func TestPreviewSummarizesFileAndChangesNothing(t *testing.T) {
	file := exportGig(t)
	runBridge(t, func(t *testing.T, f *fixture) {
		summary, err := f.Backup.Preview(bytes.NewReader(file))

		require.NoError(t, err)
		assert.Equal(t, []string{"Gig"}, summary.ProjectNames)
		assert.Equal(t, 1, summary.SceneCount)
		assert.Equal(t, settings, summary.Settings)
		assert.Empty(t, f.ListNames("projects"))
	})
}

func TestAutomaticBackupUndoesRestore(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		emptyFile := f.export()
		f.createGig()
		expected := f.exportContent()
		f.restore(emptyFile)

		automatic, err := os.ReadFile(f.listAutomaticBackups()[0])
		require.NoError(t, err)
		f.restore(automatic)

		assert.Equal(t, expected, f.exportContent())
	})
}

func TestOnlyTenAutomaticBackupsAreKept(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		file := f.export()
		for range 12 {
			f.restore(file)
			bridgetest.Wait(time.Second)
		}

		assert.Len(t, f.listAutomaticBackups(), 10)
	})
}

func TestRestoreIsRefusedWhenAutomaticBackupCannotBeWritten(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		emptyFile := f.export()
		f.createGig()
		require.NoError(t, os.WriteFile(filepath.Join(f.DataDirectory, "backups"), nil, 0o600))

		_, err := f.Backup.Restore(bytes.NewReader(emptyFile), settings)

		require.Error(t, err)
		assert.Equal(t, []string{"Gig"}, f.ListNames("projects"))
	})
}
