package hub

import (
	"encoding/json"
	"iter"
	"maps"
	"slices"
	"strconv"
)

const (
	patchEnvelopeSize = 64
	memberSyntaxSize  = len(`"":,`)
)

// members yields paths with their encoded values; "" stands for a removed path.
type members = iter.Seq2[string, string]

// listMembers yields those of paths that role may see.
func (s *State) listMembers(paths iter.Seq[string], role Role) members {
	return func(yield func(path, value string) bool) {
		for path := range paths {
			if s.isVisible(path, role) && !yield(path, s.values[path]) {
				return
			}
		}
	}
}

// encodePatch returns the payload of a `state` event, or nil if it would be empty.
// It measures first, because growing a buffer to a snapshot's size makes megabytes of garbage.
func encodePatch(isSnapshot bool, origin string, sources ...members) json.RawMessage {
	size := 0
	for _, source := range sources {
		for path, value := range source {
			size += len(path) + len(value) + memberSyntaxSize
		}
	}
	if size == 0 {
		return nil
	}
	payload := make([]byte, 0, size+patchEnvelopeSize)
	payload = strconv.AppendBool(append(payload, `{"isSnapshot":`...), isSnapshot)
	payload = append(payload, `,"values":{`...)
	var removed []string
	separator := `"`
	for _, source := range sources {
		for path, value := range source {
			if value == "" {
				removed = append(removed, path)
				continue
			}
			// The server builds every path from ASCII words and numbers, which need no escapes.
			for _, part := range [...]string{separator, path, `":`, value} {
				payload = append(payload, part...)
			}
			separator = `,"`
		}
	}
	payload = append(payload, '}')
	if len(removed) > 0 {
		payload = append(append(payload, `,"removed":`...), encodeJSON(removed)...)
	}
	if origin != "" {
		payload = strconv.AppendQuote(append(payload, `,"from":`...), origin)
	}
	return append(payload, '}')
}

// broadcastPatches encodes the shared changes once for each role.
func (h *Hub) broadcastPatches() {
	paths, origin := h.State.takeChangedPaths(), h.State.origin
	h.State.origin = ""
	payloadsByRole := map[Role]json.RawMessage{}
	for _, client := range h.clients {
		privatePaths := client.State.takeChangedPaths()
		if client.Role == "" || !client.needsSnapshot && len(paths)+len(privatePaths) == 0 {
			continue
		}
		shared := h.State.listMembers(slices.Values(paths), client.Role)
		payload, isEncoded := payloadsByRole[client.Role]
		switch {
		case client.needsSnapshot:
			client.needsSnapshot = false
			payload = encodePatch(true, "", h.State.listMembers(maps.Keys(h.State.values), client.Role), maps.All(client.State.values))
		case len(privatePaths) > 0:
			payload = encodePatch(false, origin, shared, client.State.listMembers(slices.Values(privatePaths), Anyone))
		case !isEncoded:
			payload = encodePatch(false, origin, shared)
			payloadsByRole[client.Role] = payload
		}
		if payload != nil {
			client.connection.Send("state", payload)
		}
	}
}
