package backup_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/backup"
	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/project/projecttest"
)

type payload = bridgetest.Payload

var settings = backup.Settings{Port: 8080, KeepAwake: true}

// fixture adds backups to a running bridge.
type fixture struct {
	*projecttest.Fixture
	t *testing.T
}

func runBridge(t *testing.T, test func(t *testing.T, f *fixture)) {
	t.Helper()
	projecttest.Run(t, func(t *testing.T, f *projecttest.Fixture) { test(t, &fixture{f, t}) })
}

// createGig stores the project "Gig" with the scene "Verse" and a named channel.
func (f *fixture) createGig() {
	f.Engineer.Set("inputs.1.name", "Bjørn 鼓")
	f.Engineer.Set("inputs.1.dcaIds", []int{1, 2})
	f.Engineer.Set("inputs.1.faderDb", -12.3)
	f.CreateProject("Gig")
	f.StoreScene("Verse")
	bridgetest.Wait(5 * time.Second)
}

func (f *fixture) export() []byte {
	var file bytes.Buffer
	require.NoError(f.t, f.Backup.Export(context.Background(), &file, settings))
	return file.Bytes()
}

// exportContent returns the decoded backup without the time at which it was made.
func (f *fixture) exportContent() map[string]any {
	content := decodeFile(f.t, f.export())
	delete(content, "createdAt")
	return content
}

func (f *fixture) restore(file []byte) backup.Summary {
	summary, err := f.Backup.Restore(bytes.NewReader(file), settings)
	require.NoError(f.t, err)
	bridgetest.Wait(0)
	return summary
}

// exportGig returns the backup of a bridge on which createGig ran.
func exportGig(t *testing.T) (file []byte) {
	runBridge(t, func(_ *testing.T, f *fixture) {
		f.createGig()
		file = f.export()
	})
	return file
}

func decodeFile(t *testing.T, file []byte) (content map[string]any) {
	require.NoError(t, json.Unmarshal(file, &content))
	return content
}

// editFile returns file after edit, indented and with its keys in alphabetical order, which puts the version last.
func editFile(t *testing.T, file []byte, edit func(content map[string]any)) []byte {
	content := decodeFile(t, file)
	edit(content)
	edited, err := json.MarshalIndent(content, "", "\t")
	require.NoError(t, err)
	return edited
}

// findObject follows keys, and takes the first element of each array on the way.
func findObject(content map[string]any, keys ...string) map[string]any {
	for _, key := range keys {
		value := content[key]
		if elements, isArray := value.([]any); isArray {
			value = elements[0]
		}
		content = value.(map[string]any)
	}
	return content
}

func requireRefusal(t *testing.T, err error) *hub.Error {
	t.Helper()
	refusal, isRefusal := errors.AsType[*hub.Error](err)
	require.True(t, isRefusal, "error %v is not a refusal", err)
	return refusal
}
