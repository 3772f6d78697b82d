package hub

import (
	"encoding/json"
	"maps"
	"slices"
	"strconv"
)

// patch is the payload of a `state` event under construction.
type patch struct {
	// members holds the `"path":value` pairs, each followed by a comma.
	members []byte
	removed []string
}

func (p *patch) add(state *State, path string) {
	value, exists := state.values[path]
	if !exists {
		p.removed = append(p.removed, path)
		return
	}
	// The server builds every path from ASCII words and numbers, whose Go and JSON quoting agree.
	p.members = append(strconv.AppendQuote(p.members, path), ':')
	p.members = append(append(p.members, value...), ',')
}

func (p *patch) isEmpty() bool {
	return len(p.members) == 0 && len(p.removed) == 0
}

func (p *patch) encode(isSnapshot bool, origin string) json.RawMessage {
	payload := make([]byte, 0, len(p.members)+64)
	payload = strconv.AppendBool(append(payload, `{"isSnapshot":`...), isSnapshot)
	payload = append(append(payload, `,"values":{`...), p.members[:max(0, len(p.members)-1)]...)
	payload = append(payload, '}')
	if len(p.removed) > 0 {
		payload = append(append(payload, `,"removed":`...), encodeJSON(p.removed)...)
	}
	if origin != "" {
		payload = strconv.AppendQuote(append(payload, `,"from":`...), origin)
	}
	return append(payload, '}')
}

func (h *Hub) buildPatch(paths []string, role Role) *patch {
	built := &patch{}
	for _, path := range paths {
		if h.State.isVisible(path, role) {
			built.add(h.State, path)
		}
	}
	return built
}

// broadcastPatches encodes the shared changes once for each role.
func (h *Hub) broadcastPatches() {
	paths, origin := h.State.takeChangedPaths(), h.State.origin
	h.State.origin = ""
	payloads := map[Role]json.RawMessage{}
	for _, client := range h.clients {
		privatePaths := client.State.takeChangedPaths()
		switch {
		case client.Role == "":
		case client.needsSnapshot:
			client.needsSnapshot = false
			snapshot := h.buildPatch(slices.Collect(maps.Keys(h.State.values)), client.Role)
			for path := range client.State.values {
				snapshot.add(client.State, path)
			}
			client.connection.Send("state", snapshot.encode(true, ""))
		case len(privatePaths) > 0:
			own := h.buildPatch(paths, client.Role)
			for _, path := range privatePaths {
				own.add(client.State, path)
			}
			client.connection.Send("state", own.encode(false, origin))
		case len(paths) > 0:
			if _, isBuilt := payloads[client.Role]; !isBuilt {
				payloads[client.Role] = nil
				if shared := h.buildPatch(paths, client.Role); !shared.isEmpty() {
					payloads[client.Role] = shared.encode(false, origin)
				}
			}
			if payload := payloads[client.Role]; payload != nil {
				client.connection.Send("state", payload)
			}
		}
	}
}
