package mixer

import "longthrow/server/internal/roland"

// GetMutedLevelPath returns the path of the stored value that holds the level of an AUX fader while its bus is muted.
func GetMutedLevelPath(fader *roland.Parameter) string {
	return heldMutedLevel.getPath(fader)
}
