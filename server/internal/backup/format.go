package backup

import (
	"context"
	"encoding/json"
	"iter"
	"strings"
	"time"

	"longthrow/server/internal/monitor"
	"longthrow/server/internal/project"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

const (
	formatName = "longthrow-backup"
	// formatVersion is the version that this release writes, and the highest that it reads.
	formatVersion = 1
)

// The error codes of a file that cannot be restored.
const (
	CodeTruncated    = "backup_truncated"
	CodeForeign      = "backup_foreign"
	CodeNewerVersion = "backup_newer_version"
	CodeInvalid      = "backup_invalid"
)

// Settings are the phone app's. The server only records them; the app applies them after a restore.
type Settings struct {
	Port      int  `json:"port"`
	KeepAwake bool `json:"keepAwake"`
	HadPin    bool `json:"hadPin"`
}

// Summary describes a file before and after it is restored.
type Summary struct {
	Version      int       `json:"version"`
	CreatedAt    time.Time `json:"createdAt"`
	ProjectNames []string  `json:"projectNames"`
	ProjectCount int       `json:"projectCount"`
	// SceneCount leaves out the automatic scenes.
	SceneCount          int      `json:"sceneCount"`
	RoutingProfileCount int      `json:"routingProfileCount"`
	MonitorMixCount     int      `json:"monitorMixCount"`
	Settings            Settings `json:"settings"`
}

// header holds the members of the file that are small enough to keep in memory.
type header struct {
	Format        string    `json:"format"`
	Version       int       `json:"version"`
	CreatedAt     time.Time `json:"createdAt"`
	Settings      Settings  `json:"settings"`
	OpenProjectID string    `json:"openProjectId"`
	// Values holds the stored values that isBackedUp accepts.
	Values map[string]json.RawMessage `json:"values"`
	// LiveMix is the console's mix in a backup that has no project. A restore keeps it as an automatic scene.
	LiveMix *snapshot.Snapshot `json:"liveMix,omitempty"`

	// openProject, unless nil, is written in place of the stored project that has its id.
	openProject *project.Project
}

// Record is one stored record. Exactly one field is set.
type Record struct {
	Project        *project.Project `json:",omitempty"`
	Scene          *scene.Scene     `json:",omitempty"`
	RoutingProfile *routing.Profile `json:",omitempty"`
	MonitorMix     *monitor.Mix     `json:",omitempty"`
}

// Archive is one consistent view of the stored records, which it visits in their order, one in memory at a time.
type Archive interface {
	VisitProjects(visit func(project.Project) error) error
	VisitScenes(projectID string, visit func(scene.Scene) error) error
	VisitRoutingProfiles(projectID string, visit func(routing.Profile) error) error
	VisitMonitorMixes(projectID string, visit func(monitor.Mix) error) error
}

// Repository reads and replaces all stored records. Its methods block on the disk.
type Repository interface {
	ReadArchive(ctx context.Context, read func(Archive) error) error
	// ReplaceArchive replaces every record, and saves values, in one transaction. A nil value deletes its path.
	ReplaceArchive(ctx context.Context, records iter.Seq2[Record, error], values map[string]json.RawMessage) error
}

// isBackedUp reports whether the stored value at path moves to another phone. The others
// describe the console as it sounds now, who is connected, or what this phone's owner allowed.
func isBackedUp(path string) bool {
	return project.IsLayoutValue(path) || isBusSetting(path)
}

func isBusSetting(path string) bool {
	return strings.HasPrefix(path, monitor.BusSettingsPrefix)
}

func validateValue(path string, value json.RawMessage) error {
	if isBusSetting(path) {
		return monitor.ValidateValue(path, value)
	}
	return project.ValidateLayoutValue(path, value)
}
