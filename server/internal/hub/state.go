package hub

import (
	"encoding/json"
	"strings"
)

// State is a flat map from path to JSON value. Whatever one task changes reaches clients as one patch.
type State struct {
	// values holds encoded JSON, so that a snapshot is a concatenation.
	values map[string]string
	// sentValues holds the value that clients have for each path changed in this task; "" is absent.
	sentValues      map[string]string
	origin          string
	musicianFilters []func(path string) bool
}

func newState() *State {
	return &State{values: map[string]string{}, sentValues: map[string]string{}}
}

// Publish sets path to value, which is encoded at once. An unchanged value sends nothing.
func (s *State) Publish(path string, value any) {
	encoded := encodeJSON(value)
	if s.values[path] != string(encoded) {
		s.rememberSent(path)
		s.values[path] = string(encoded)
	}
}

// Remove makes path unknown to clients.
func (s *State) Remove(path string) {
	if _, exists := s.values[path]; exists {
		s.rememberSent(path)
		delete(s.values, path)
	}
}

// RemovePrefix removes every path that begins with prefix.
func (s *State) RemovePrefix(prefix string) {
	for path := range s.values {
		if strings.HasPrefix(path, prefix) {
			s.Remove(path)
		}
	}
}

// ShareWithMusicians lets musicians see the paths that isShared accepts. They see no other path of the hub's State.
func (s *State) ShareWithMusicians(isShared func(path string) bool) {
	s.musicianFilters = append(s.musicianFilters, isShared)
}

func (s *State) isVisible(path string, role Role) bool {
	if role != Musician {
		return true
	}
	for _, isShared := range s.musicianFilters {
		if isShared(path) {
			return true
		}
	}
	return false
}

func (s *State) rememberSent(path string) {
	if _, isRemembered := s.sentValues[path]; !isRemembered {
		s.sentValues[path] = s.values[path]
	}
}

// takeChangedPaths returns the paths whose value differs from the one that clients have.
func (s *State) takeChangedPaths() []string {
	if len(s.sentValues) == 0 {
		return nil
	}
	var paths []string
	for path, sent := range s.sentValues {
		if s.values[path] != sent {
			paths = append(paths, path)
		}
	}
	s.sentValues = map[string]string{}
	return paths
}

// encodeJSON is for values that the server built itself, whose encoding cannot fail.
func encodeJSON(value any) json.RawMessage {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}
