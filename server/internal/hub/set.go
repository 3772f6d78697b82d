package hub

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

const maxPathLength = 80

// Set is the content of a `set` event.
type Set struct {
	Path string
	// Value is decoded JSON: nil, bool, float64, string, []any or map[string]any.
	Value any
	// Numbers holds the path's numeric segments: 3 and 5 for "inputs.3.sends.5". They are not range-checked.
	Numbers []int
}

// SetHandler turns a `set` into the edit that the hub then applies.
type SetHandler func(*Request, Set) (Edit, error)

// HandleSet registers handle for engineers' sets of the paths that match pattern,
// in which every number is *: "inputs.*.sends.*". A path without a handler is
// written as it is, if its parameter has roland.AccessWrite.
func (h *Hub) HandleSet(pattern string, handle SetHandler) {
	if h.setHandlers[pattern] != nil {
		panic(fmt.Sprintf("hub: pattern %q already has a set handler", pattern))
	}
	h.setHandlers[pattern] = handle
}

// HandleMusicianSet registers the one handler for all sets from musicians.
func (h *Hub) HandleMusicianSet(handle SetHandler) {
	h.musicianSetHandler = handle
}

type setPayload struct {
	Path  string          `json:"path"`
	Value json.RawMessage `json:"v"`
}

func (h *Hub) handleSet(request *Request, payload setPayload) error {
	if payload.Path == "" || len(payload.Path) > maxPathLength {
		return NewError(CodeInvalidRequest, "set: path must have 1 to %d characters", maxPathLength)
	}
	request.Path = payload.Path
	pattern, numbers := ParsePath(payload.Path)
	set := Set{Path: payload.Path, Numbers: numbers}
	if err := json.Unmarshal(payload.Value, &set.Value); err != nil {
		return NewError(CodeInvalidRequest, "set %s: decode v: %v", set.Path, err)
	}
	handle := h.setHandlers[pattern]
	switch {
	case request.Client.Role == Musician && h.musicianSetHandler == nil:
		return NewError(CodeForbidden, "set %s: not a musician's path", set.Path)
	case request.Client.Role == Musician:
		handle = h.musicianSetHandler
	case handle == nil || strings.Contains(set.Path, "*"):
		handle = h.buildPlainEdit
	}
	edit, err := handle(request, set)
	if err != nil {
		return err
	}
	h.ApplyAndRespond(request, edit)
	return nil
}

// ParsePath returns path with each number replaced by *, and those numbers.
func ParsePath(path string) (pattern string, numbers []int) {
	segments := strings.Split(path, ".")
	for index, segment := range segments {
		if number, err := strconv.Atoi(segment); err == nil && number >= 0 && strconv.Itoa(number) == segment {
			numbers = append(numbers, number)
			segments[index] = "*"
		}
	}
	return strings.Join(segments, "."), numbers
}

func (h *Hub) buildPlainEdit(_ *Request, set Set) (Edit, error) {
	write, err := h.BuildWrite(set.Path, set.Value)
	if err != nil {
		return Edit{}, err
	}
	if write.Parameter.Access != roland.AccessWrite {
		return Edit{}, NewError(CodeForbidden, "set %s: the path is not settable", set.Path)
	}
	return Edit{Writes: []console.Write{write}}, nil
}

// BuildWrite converts a client's value for a parameter's path, or for a level's path
// in dB, into a write. It clamps a number, and refuses an unknown path or a wrong type.
func (h *Hub) BuildWrite(path string, view any) (console.Write, error) {
	profile := h.Console.Profile()
	if profile == nil {
		return console.Write{}, console.ErrDisconnected
	}
	if level := profile.FindLevelByDbPath(path); level != nil {
		decibels, isNumber := view.(float64)
		if !isNumber {
			return console.Write{}, NewError(CodeInvalidRequest, "set %s: v is not a number", path)
		}
		return console.NewWrite(level, roland.ConvertDbToLevel(decibels)), nil
	}
	parameter := profile.FindParameter(path)
	if parameter == nil {
		return console.Write{}, NewError(CodeUnknownPath, "set %s: the %s has no such path", path, profile.Name)
	}
	value, err := parameter.ConvertFromView(view)
	if err != nil {
		return console.Write{}, NewError(CodeInvalidRequest, "set %s: %v", path, err)
	}
	// A step is a rounded view, so the step that is already shown must not move a level that lies between steps.
	current, isKnown := h.Console.GetValue(parameter)
	if isKnown && parameter.Kind == roland.KindLevel && roland.ConvertLevelToStep(current.Raw) == roland.ConvertLevelToStep(value.Raw) {
		value = current
	}
	return console.Write{Parameter: parameter, Value: value}, nil
}
