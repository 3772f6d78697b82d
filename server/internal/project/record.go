package project

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/mixer"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

// MaxProjectCount is the number of projects that the bridge stores.
const MaxProjectCount = 200

const (
	maxMarkerCount   = 1000
	maxMarkerSeconds = 24 * 60 * 60
	maxSongKeyLength = 100
)

// Summary is a project without its content.
type Summary struct {
	ID        string    `json:"id"`
	Name      string    `json:"name"`
	UpdatedAt time.Time `json:"updatedAt"`
	// SongKey identifies the console's song that the project belongs to, or is "" if none is known.
	SongKey  string `json:"songKey"`
	SongName string `json:"songName"`
}

// Content is what a project holds apart from its scenes, routing profiles and monitor mixes.
type Content struct {
	Mix     snapshot.Snapshot `json:"mix"`
	Routing snapshot.Snapshot `json:"routing"`
	VTracks snapshot.Snapshot `json:"vTracks"`
	Markers []recorder.Marker `json:"markers"`
	// Layout holds the stored values that IsLayoutValue accepts.
	Layout map[string]json.RawMessage `json:"layout"`
}

// Project is a band's setup for one song or show. Its maps and slices are replaced, never modified,
// so a copy is safe to hand to another goroutine.
type Project struct {
	Summary
	Content
}

// Usage counts the stored records that have a limit.
type Usage struct {
	ProjectCount        int
	SceneCount          int
	RoutingProfileCount int
	// MonitorMixOwners has one entry a mix.
	MonitorMixOwners []string
}

// Repository stores projects. Its methods block on the disk, and refuse an unknown id with `not_found`.
type Repository interface {
	scene.Repository
	// ListProjects returns every project, the most recently changed first.
	ListProjects(ctx context.Context) ([]Summary, error)
	FindProject(ctx context.Context, id string) (Project, error)
	// CreateProject stores project, which adopts the records that belong to no project. It enforces Usage.Check.
	CreateProject(ctx context.Context, project Project) error
	// DuplicateProject stores duplicate with copies of the source's records, except its automatic scenes. It enforces Usage.Check.
	DuplicateProject(ctx context.Context, sourceID string, duplicate Project) error
	UpdateProject(ctx context.Context, project Project) error
	// DeleteProject also deletes the project's scenes, routing profiles and monitor mixes.
	DeleteProject(ctx context.Context, id string) error
}

// Check returns a `limit_reached` error for the first limit that the usage exceeds.
func (u Usage) Check() error {
	switch {
	case u.ProjectCount > MaxProjectCount:
		return hub.NewLimitError("projects", MaxProjectCount)
	case u.SceneCount > scene.MaxSceneCount:
		return hub.NewLimitError("scenes", scene.MaxSceneCount)
	case u.RoutingProfileCount > routing.MaxProfileCount:
		return hub.NewLimitError("routingProfiles", routing.MaxProfileCount)
	default:
		return monitor.CheckMixLimits(u.MonitorMixOwners)
	}
}

// Validate returns an error for the first field that is missing or out of range.
func (p *Project) Validate() error {
	if _, err := hub.CleanRequiredName(p.Name); err != nil {
		return err
	}
	if len(p.SongKey) > maxSongKeyLength || len(p.SongName) > maxSongKeyLength {
		return fmt.Errorf("songKey or songName is longer than %d bytes", maxSongKeyLength)
	}
	for _, kind := range snapshot.Kinds {
		if err := p.getSnapshot(kind).Validate(kind); err != nil {
			return fmt.Errorf("%s: %w", kind, err)
		}
	}
	for path, value := range p.Layout {
		if err := ValidateLayoutValue(path, value); err != nil {
			return err
		}
	}
	return validateMarkers(p.Markers)
}

// IsLayoutValue reports whether the stored value at path belongs to a project and changes no
// sound: a name, a colour, a link, a group membership, a safe channel or a console scene's label.
func IsLayoutValue(path string) bool {
	category, _, isMixValue := mixer.ClassifyValue(path)
	return isMixValue && category == "" || scene.IsStoredValue(path)
}

// ValidateLayoutValue returns an error unless value is valid for a path that IsLayoutValue accepts.
func ValidateLayoutValue(path string, value json.RawMessage) error {
	switch {
	case !IsLayoutValue(path):
		return fmt.Errorf("a project has no value %.80q", path)
	case string(value) == "null":
		return fmt.Errorf("%s is null; leave it out instead", path)
	case scene.IsStoredValue(path):
		return scene.ValidateStoredValue(path, value)
	default:
		return mixer.ValidateValue(path, value)
	}
}

func validateMarkers(markers []recorder.Marker) error {
	if len(markers) > maxMarkerCount {
		return fmt.Errorf("markers has %d entries, expected at most %d", len(markers), maxMarkerCount)
	}
	for index, marker := range markers {
		if marker.Seconds < 0 || marker.Seconds > maxMarkerSeconds {
			return fmt.Errorf("markers[%d].seconds is %g, expected 0 to %d", index, marker.Seconds, maxMarkerSeconds)
		}
		if len(marker.Name) > hub.MaxNameLength {
			return fmt.Errorf("markers[%d].name is longer than %d bytes", index, hub.MaxNameLength)
		}
	}
	return nil
}

func (c *Content) getSnapshot(kind snapshot.Kind) *snapshot.Snapshot {
	switch kind {
	case snapshot.KindRouting:
		return &c.Routing
	case snapshot.KindVTracks:
		return &c.VTracks
	default:
		return &c.Mix
	}
}
