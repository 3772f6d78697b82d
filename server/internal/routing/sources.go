package routing

import (
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

type listSourcesPayload struct {
	DestinationID string `json:"destinationId"`
}

// legalSource is a source, with the `set` that patches it.
type legalSource struct {
	SourceID string `json:"sourceId"`
	Path     string `json:"path"`
	Value    any    `json:"value"`
}

// handleListSources offers exactly what handlePatch accepts, so that clients hold no rules.
func (s *Service) handleListSources(_ *hub.Request, payload listSourcesPayload) (any, error) {
	if err := s.checkSynced(); err != nil {
		return nil, err
	}
	sources := []legalSource{}
	for _, parameter := range s.listParameters() {
		for _, candidate := range listPatches(parameter) {
			sourceID, destinationID := candidate.getEnds()
			if destinationID == payload.DestinationID && s.checkPatch(candidate, nil) == nil {
				sources = append(sources, legalSource{SourceID: sourceID, Path: parameter.Path, Value: candidate.getView()})
			}
		}
	}
	return map[string]any{"sources": sources}, nil
}

// listPatches returns every value of parameter that connects something.
func listPatches(parameter *roland.Parameter) []patch {
	if parameter.Kind == roland.KindSwitch {
		return []patch{{console.NewWrite(parameter, roland.ConvertBoolToRaw(true))}}
	}
	var patches []patch
	for _, choice := range parameter.Choices {
		if choice.Name != choiceOff {
			patches = append(patches, patch{console.NewWrite(parameter, choice.Raw)})
		}
	}
	return patches
}

// getEnds returns what the patch connects. The destination of an insert is "inputs.1.inserts".
func (p patch) getEnds() (sourceID, destinationID string) {
	channelID := p.Parameter.InstancePath
	switch field, number := parseField(p.Parameter); field {
	case fieldRecordTrack:
		return channelID, p.getChoice()
	case fieldMainSend:
		return channelID, "master"
	case fieldDirSends:
		return channelID, formatID("dirs", number)
	case fieldInserts:
		return formatID("fxReturns", number), channelID + "." + fieldInserts
	default:
		return p.getChoice(), strings.TrimSuffix(p.Parameter.Path, "."+fieldSource)
	}
}
