package backup_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/store"
)

func readFixture(t *testing.T, name string) []byte {
	content, err := os.ReadFile(filepath.Join("testdata", "v1", name))
	require.NoError(t, err)
	return content
}

// assertVersion1Content checks one record of each kind that the version 1 fixtures hold.
func assertVersion1Content(t *testing.T, f *fixture) {
	assert.Equal(t, "Friday gig", f.Engineer.Get("project.name"))
	assert.Equal(t, []string{"Verse", "Before resync"}, f.ListNames("scenes"))
	assert.Equal(t, "Bjørn", f.Engineer.Get("inputs.17.name"))
	assert.Equal(t, "No drums", f.Engineer.Get("consoleScenes.2.label"))

	project := findObject(f.exportContent(), "projects")
	assert.Equal(t, "Tracking", findObject(project, "routingProfiles")["name"])
	assert.Equal(t, "Drummer", findObject(project, "monitorMixes")["owner"])
	assert.Equal(t, "Intro", findObject(project, "markers")["name"])

	f.Recall(f.ListField("scenes", "id")[0], nil)
	// -12.3 dB, and -3 dB from the channel's DCA.
	assert.Equal(t, -153, f.Console.GetRaw("inputs.1.fader"))
	assert.Equal(t, true, f.Engineer.Get("aux.3.mute"))
}

func TestVersion1BackupRestores(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(readFixture(t, "backup.json"))

		assertVersion1Content(t, f)
	})
}

func TestVersion1DatabaseOpens(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.DataDirectory = t.TempDir()
		require.NoError(t, os.WriteFile(filepath.Join(f.DataDirectory, store.FileName), readFixture(t, store.FileName), 0o600))

		f.Restart()

		assertVersion1Content(t, f)
	})
}
