package routing

import (
	"errors"
	"fmt"
	"time"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// MaxProfileCount is the number of routing profiles that the bridge stores, over all projects.
const MaxProfileCount = 500

// Profile is a saved set of patches.
type Profile struct {
	ID        string `json:"id"`
	ProjectID string `json:"-"`
	Name      string `json:"name"`
	ModelID   string `json:"modelId"`
	// Patches maps the path of each routing parameter to its value as clients see it.
	Patches   map[string]any `json:"patches"`
	CreatedAt time.Time      `json:"createdAt"`
}

// Validate returns why the profile cannot be stored, or nil.
func (p *Profile) Validate() error {
	if p.ID == "" {
		return errors.New("routing profile has no id")
	}
	if _, err := hub.CleanRequiredName(p.Name); err != nil {
		return fmt.Errorf("routing profile %.60q: %w", p.Name, err)
	}
	model := roland.FindModel(p.ModelID)
	if model == nil {
		return fmt.Errorf("routing profile %q: modelId %.40q is unknown", p.Name, p.ModelID)
	}
	for path, view := range p.Patches {
		parameter := model.LoadProfile().FindParameter(path)
		if parameter == nil || parameter.Category != roland.CategoryRouting {
			return fmt.Errorf("routing profile %q: %.80q is not a routing path", p.Name, path)
		}
		if _, err := parameter.ConvertFromView(view); err != nil {
			return fmt.Errorf("routing profile %q: %s: %w", p.Name, path, err)
		}
	}
	return nil
}
