package scene

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/recall"
)

const (
	labelPattern = "consoleScenes.*.label"
	// The next two are the highest counts of any model.
	maxConsoleSceneNumber = 100
	maxSafeChannelCount   = 80
)

var safeChannelPattern = regexp.MustCompile(`^(master|(inputs|tracks|fxReturns|aux|dcas)\.[1-9][0-9]?)$`)

// IsStoredValue reports whether path holds the safe channels or the label of a console scene.
func IsStoredValue(path string) bool {
	pattern, numbers := hub.ParsePath(path)
	return path == recall.SafeChannelsPath || pattern == labelPattern && len(numbers) == 1 && numbers[0] >= 1 && numbers[0] <= maxConsoleSceneNumber
}

// ValidateStoredValue returns an error unless encoded is valid at a path that IsStoredValue accepts.
func ValidateStoredValue(path string, encoded json.RawMessage) error {
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	_, err := cleanValue(path, value)
	return err
}

// registerStoredValues lets engineers set the values, and keeps them published.
func registerStoredValues(h *hub.Hub) {
	setValue := func(_ *hub.Request, set hub.Set) (hub.Edit, error) {
		if !IsStoredValue(set.Path) {
			return hub.Edit{}, hub.NewError(hub.CodeUnknownPath, "set %s: no console has that scene", set.Path)
		}
		value, err := cleanValue(set.Path, set.Value)
		return hub.Edit{Values: map[string]any{set.Path: value}, SkipsHistory: true}, err
	}
	h.HandleSet(recall.SafeChannelsPath, setValue)
	h.HandleSet(labelPattern, setValue)
	publishValues := func(paths []string) {
		for _, path := range paths {
			switch value := h.Values.GetJSON(path); {
			case !IsStoredValue(path):
			case value == nil:
				h.State.Remove(path)
			default:
				h.State.Publish(path, value)
			}
		}
	}
	h.Values.Observe(publishValues)
	publishValues(h.Values.ListPaths(""))
}

// cleanValue returns what to store for decoded JSON; nil deletes an empty label.
func cleanValue(path string, value any) (any, error) {
	if path == recall.SafeChannelsPath {
		channelIDs, isList := value.([]any)
		isInvalid := func(element any) bool {
			channelID, _ := element.(string)
			return !safeChannelPattern.MatchString(channelID)
		}
		if !isList || len(channelIDs) > maxSafeChannelCount || slices.ContainsFunc(channelIDs, isInvalid) {
			return nil, hub.NewError(hub.CodeInvalidRequest, "%s is not a list of at most %d channel ids", path, maxSafeChannelCount)
		}
		return channelIDs, nil
	}
	text, isText := value.(string)
	if !isText {
		return nil, hub.NewError(hub.CodeInvalidRequest, "%s is not a string", path)
	}
	label, err := hub.CleanName(text, hub.MaxNameLength)
	if label == "" {
		return nil, err
	}
	return label, nil
}
