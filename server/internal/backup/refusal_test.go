package backup_test

import (
	"bytes"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/backup"
)

type badFile struct {
	name    string
	content []byte
	code    string
	// cause is a part of the message.
	cause string
}

func listBadFiles(t *testing.T, file []byte) []badFile {
	setMember := func(value any, keys ...string) []byte {
		return editFile(t, file, func(content map[string]any) { findObject(content, keys[:len(keys)-1]...)[keys[len(keys)-1]] = value })
	}
	setChannels := func(pattern string, cells ...any) []byte {
		return setMember(cells, "projects", "scenes", "snapshot", "channels", pattern)
	}
	scene := findObject(decodeFile(t, file), "projects", "scenes")
	var manyProjects []any
	for index := range 201 {
		manyProjects = append(manyProjects, payload{"id": fmt.Sprint(index), "name": "Gig"})
	}
	unnamedScene := maps.Clone(scene)
	unnamedScene["name"] = ""
	return []badFile{
		{"empty", nil, backup.CodeTruncated, "ends before"},
		{"half", file[:len(file)/2], backup.CodeTruncated, "ends before"},
		{"half, with the version last", setMember(1, "version")[:2000], backup.CodeTruncated, "ends before"},
		{"other JSON", []byte(`{"name":"app","version":"1.0.0"}`), backup.CodeForeign, "not a Longthrow backup"},
		{"other JSON with a high version", []byte(`{"version":3,"sources":[]}`), backup.CodeForeign, "not a Longthrow backup"},
		{"console check report", []byte(`{"format":"longthrow-console-check","version":1}`), backup.CodeForeign, "not a Longthrow backup"},
		{"array", []byte(`[1,2]`), backup.CodeForeign, "not a Longthrow backup"},
		{"image", []byte("\x89PNG\r\n\x1a\n"), backup.CodeForeign, "not a Longthrow backup"},
		{"newer", bytes.Replace(file, []byte(`"version":1`), []byte(`"version":2`), 1), backup.CodeNewerVersion, "version 2"},
		{"newer, in another shape", []byte(`{"projects":{"a":[]},"format":"longthrow-backup","version":2}`), backup.CodeNewerVersion, "version 2"},
		{"version 0", setMember(0, "version"), backup.CodeInvalid, "version 0"},
		{"no projects", editFile(t, file, func(content map[string]any) { delete(content, "projects") }), backup.CodeInvalid, "projects is missing"},
		{"fader out of range", setChannels("inputs.*.fader", 0, 61), backup.CodeInvalid, "inputs.2.fader is 61"},
		{"fractional value", setChannels("inputs.*.fader", 1.5), backup.CodeInvalid, "1.5"},
		{"too many channels", setChannels("master.fader", 0, 0), backup.CodeInvalid, "master.fader"},
		{"track status in a scene", setChannels("tracks.*.status", 2), backup.CodeInvalid, "tracks.1.status"},
		{"routing in a scene", setChannels("inputs.*.mainSend", 0), backup.CodeInvalid, "inputs.1.mainSend"},
		{"unknown algorithm", setMember(99, "projects", "mix", "effects", "1", "algorithm"), backup.CodeInvalid, "algorithm is 99"},
		{"unknown model", setMember("vs-9", "projects", "mix", "modelId"), backup.CodeInvalid, "vs-9"},
		{"negative marker", setMember([]any{payload{"seconds": -1}}, "projects", "markers"), backup.CodeInvalid, "markers[0]"},
		{"long project name", setMember(strings.Repeat("x", 61), "projects", "name"), backup.CodeInvalid, "nameLength"},
		{"unnamed scene", setMember([]any{unnamedScene}, "projects", "scenes"), backup.CodeInvalid, "name is empty"},
		{"repeated id", setMember([]any{scene, scene}, "projects", "scenes"), backup.CodeInvalid, "appears twice"},
		{"too many projects", setMember(manyProjects, "projects"), backup.CodeInvalid, "projects is 200"},
		{"owner's consent", setMember([]string{"midi"}, "values", "owner.consents"), backup.CodeInvalid, "owner.consents"},
		{"port out of range", setMember(70000, "settings", "port"), backup.CodeInvalid, "settings.port"},
		{"Latin-1", bytes.ReplaceAll(file, []byte("ø"), []byte{0xF8}), backup.CodeInvalid, "UTF-8"},
		{"huge name", setMember(strings.Repeat("x", 4<<20), "projects", "name"), backup.CodeInvalid, "larger than"},
		{"deep nesting", []byte(`{"format":"longthrow-backup","extra":` + strings.Repeat("[", 100)), backup.CodeInvalid, "nested"},
		{"missing comma", bytes.Replace(file, []byte(`,"name":"Verse"`), []byte(`"name":"Verse"`), 1), backup.CodeInvalid, "not valid JSON"},
		{"two backups", slices.Concat(file, file), backup.CodeInvalid, "follows the end"},
	}
}

func TestBadFileIsRefusedWithItsCauseAndChangesNothing(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.createGig()
		expected := f.exportContent()
		for _, bad := range listBadFiles(t, f.export()) {
			_, err := f.Backup.Restore(bytes.NewReader(bad.content), settings)

			refusal := requireRefusal(t, err)
			assert.Equal(t, bad.code, refusal.Code, bad.name)
			assert.Contains(t, refusal.Message, bad.cause, bad.name)
		}
		assert.Equal(t, expected, f.exportContent())
		assert.Empty(t, f.listAutomaticBackups())
	})
}

func TestFileCutOffAnywhereIsCalledTruncated(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.name", "Bjørn 鼓")
		file := bytes.TrimSpace(f.export())
		for length := range len(file) {
			_, err := f.Backup.Preview(bytes.NewReader(file[:length]))

			assert.Equal(t, backup.CodeTruncated, requireRefusal(t, err).Code, "%s", file[:length])
		}
	})
}

func TestNullIsNotReadAsZero(t *testing.T) {
	edits := map[string]func(content map[string]any){
		"markers[0].seconds": func(content map[string]any) { findObject(content, "projects", "markers")["seconds"] = nil },
		"monitorBuses.5":     func(content map[string]any) { findObject(content, "values")["monitorBuses.5"] = nil },
		"inputs.1.name":      func(content map[string]any) { findObject(content, "projects", "layout")["inputs.1.name"] = nil },
	}
	runBridge(t, func(t *testing.T, f *fixture) {
		for location, edit := range edits {
			_, err := f.Backup.Preview(bytes.NewReader(editFile(t, readFixture(t, "backup.json"), edit)))

			assert.ErrorContains(t, err, location)
		}
	})
}
