package scene

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/snapshot"
)

// The limits on stored scenes, over all projects. Automatic scenes do not count toward MaxSceneCount.
const (
	MaxSceneCount     = 2000
	MaxAutomaticCount = 20
)

// Reason says what was about to replace the mix that an automatic scene holds.
type Reason string

// The reasons.
const (
	ReasonResync       Reason = "resync"
	ReasonSongChange   Reason = "songChange"
	ReasonConsoleScene Reason = "consoleScene"
	ReasonProjectMix   Reason = "projectMix"
	ReasonBackup       Reason = "backup"
)

var automaticNames = map[Reason]string{
	ReasonResync:       "Before resync",
	ReasonSongChange:   "Before song change",
	ReasonConsoleScene: "Before console scene",
	ReasonProjectMix:   "Earlier project mix",
	ReasonBackup:       "Mix at backup",
}

// Summary is a scene without its values.
type Summary struct {
	ID        string    `json:"id"`
	Name      string    `json:"name"`
	CreatedAt time.Time `json:"createdAt"`
	// ModelID is that of the snapshot, or "" for a scene stored before any console answered.
	ModelID string `json:"modelId"`
	// AutomaticReason is "" for a scene that the engineer stored.
	AutomaticReason Reason `json:"automaticReason,omitempty"`
}

// Scene is a stored mix.
type Scene struct {
	Summary
	// ProjectID is "" for a scene stored before any project.
	ProjectID string `json:"-"`
	// Snapshot is an encoded snapshot.Snapshot, so that a copy or a backup need not decode it.
	Snapshot json.RawMessage `json:"snapshot"`
}

// Repository stores scenes. Its methods block on the disk, and refuse an unknown id with `not_found`.
type Repository interface {
	// ListScenes returns the project's scenes in the engineer's order.
	ListScenes(ctx context.Context, projectID string) ([]Summary, error)
	FindScene(ctx context.Context, id string) (Scene, error)
	// CreateScene appends scene to its project. It refuses more than MaxSceneCount, and
	// deletes the oldest automatic scenes beyond MaxAutomaticCount.
	CreateScene(ctx context.Context, scene Scene) error
	// UpdateScene replaces the scene that has scene.ID and keeps its position. It refuses
	// to turn an automatic scene into one more than MaxSceneCount.
	UpdateScene(ctx context.Context, scene Scene) error
	// OrderScenes gives each scene its index in ids as its position.
	OrderScenes(ctx context.Context, ids []string) error
	DeleteScene(ctx context.Context, id string) error
}

// NewAutomaticScene returns a scene that has no project and no snapshot yet.
func NewAutomaticScene(reason Reason, createdAt time.Time) Scene {
	return Scene{Summary: Summary{ID: uuid.NewString(), Name: automaticNames[reason], CreatedAt: createdAt, AutomaticReason: reason}}
}

// DecodeSnapshot returns the scene's values.
func (s Scene) DecodeSnapshot() (snapshot.Snapshot, error) {
	var decoded snapshot.Snapshot
	err := json.Unmarshal(s.Snapshot, &decoded)
	return decoded, err
}

// SetSnapshot replaces the scene's values.
func (s *Scene) SetSnapshot(mix snapshot.Snapshot) (err error) {
	s.ModelID = mix.ModelID
	s.Snapshot, err = json.Marshal(mix)
	return err
}

// Validate returns an error for a name or a reason that a stored scene cannot have.
func (s Summary) Validate() error {
	if _, isKnown := automaticNames[s.AutomaticReason]; s.AutomaticReason != "" && !isKnown {
		return fmt.Errorf("automaticReason %.40q is unknown", s.AutomaticReason)
	}
	_, err := hub.CleanRequiredName(s.Name)
	return err
}

// moveID returns ids with id at index, which is clamped to the list.
func moveID(ids []string, id string, index int) []string {
	others := slices.DeleteFunc(ids, func(other string) bool { return other == id })
	return slices.Insert(others, min(max(index, 0), len(others)), id)
}
