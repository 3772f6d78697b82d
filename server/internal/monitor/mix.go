package monitor

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"longthrow/server/internal/hub"
)

// The limits on saved mixes, over all projects.
const (
	MaxMixes            = 2000
	MaxMixesPerMusician = 100
)

const (
	maxIDLength  = 64
	maxBusNumber = 8
)

// Mix is a saved headphone mix.
type Mix struct {
	ID string `json:"id"`
	// ProjectID is "" for a mix saved before any project was opened.
	ProjectID string `json:"-"`
	// Owner is the musician's name.
	Owner string `json:"owner"`
	Name  string `json:"name"`
	// AuxBusID is the bus on which the mix was saved. A recall never writes to it.
	AuxBusID int       `json:"auxBusId"`
	SavedAt  time.Time `json:"savedAt"`
	Balance
}

// Repository stores saved mixes. Its methods block on the disk.
type Repository interface {
	// ListMonitorMixes returns the project's mixes, oldest first, with an empty Balance.
	ListMonitorMixes(ctx context.Context, projectID string) ([]Mix, error)
	// FindMonitorMix refuses an unknown id with `not_found`.
	FindMonitorMix(ctx context.Context, id string) (Mix, error)
	// CreateMonitorMix stores mix, unless CheckMixLimits refuses it.
	CreateMonitorMix(ctx context.Context, mix Mix) error
	UpdateMonitorMix(ctx context.Context, mix Mix) error
	DeleteMonitorMix(ctx context.Context, id string) error
}

// Validate reports the first field that is missing or out of range.
func (m Mix) Validate() error {
	if m.ID == "" || len(m.ID) > maxIDLength {
		return fmt.Errorf("monitor mix id %.80q must have 1 to %d bytes", m.ID, maxIDLength)
	}
	_, ownerErr := hub.CleanRequiredName(m.Owner)
	_, nameErr := hub.CleanRequiredName(m.Name)
	if err := errors.Join(ownerErr, nameErr, checkRange("auxBusId", m.AuxBusID, 1, maxBusNumber), m.validate()); err != nil {
		return fmt.Errorf("monitor mix %s: %w", m.ID, err)
	}
	return nil
}

// isSameName reports whether two names mean one musician. Case is ignored, because phone keyboards change it.
func isSameName(first, second string) bool {
	return getNameKey(first) == getNameKey(second)
}

// getNameKey converts to upper case first, because a letter can have two lower-case forms.
func getNameKey(name string) string {
	return strings.ToLower(strings.ToUpper(name))
}

// CheckMixLimits returns a `limit_reached` error if owners, which has one entry a mix, exceeds a limit.
func CheckMixLimits(owners []string) error {
	if len(owners) > MaxMixes {
		return hub.NewLimitError("monitorMixes", MaxMixes)
	}
	mixCounts := map[string]int{}
	for _, owner := range owners {
		key := getNameKey(owner)
		if mixCounts[key]++; mixCounts[key] > MaxMixesPerMusician {
			return hub.NewLimitError("monitorMixesPerMusician", MaxMixesPerMusician)
		}
	}
	return nil
}

func checkRange(field string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return fmt.Errorf("%s is %d, expected %d to %d", field, value, minimum, maximum)
	}
	return nil
}
