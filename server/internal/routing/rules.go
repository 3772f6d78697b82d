package routing

import (
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const monitorSourcePath = "outputs.monitor.source"

// The reasons of an illegal_patch.
const (
	reasonEffectAbsent  = "effectAbsent"
	reasonLinkedChannel = "linkedChannel"
	reasonFeedback      = "feedback"
	reasonSurround      = "surround"
	reasonTrackDirect   = "trackDirect"
)

// surroundChoices are the output sources that surround mode may give to its own buses.
var surroundChoices = []string{"auxPairs.2", "auxPairs.3", "auxPairs.4"}

// overlay holds the views, by path, that a plan will write. A nil overlay is the console as it is.
type overlay map[string]any

func (s *Service) getView(planned overlay, path string) any {
	if view, isPlanned := planned[path]; isPlanned {
		return view
	}
	return s.link.GetView(path)
}

// checkPatch returns nil when the console can take candidate once planned has been written.
func (s *Service) checkPatch(candidate patch, planned overlay) error {
	if reason := s.findRefusalReason(candidate, planned); reason != "" {
		return hub.NewError(codeIllegalPatch, "patch %s = %v: refused for reason %s", candidate.Parameter.Path, candidate.getView(), reason).
			With("reason", reason)
	}
	return s.link.CheckWritable(candidate.Parameter)
}

// findRefusalReason returns the reason for which candidate is illegal, or "".
func (s *Service) findRefusalReason(candidate patch, planned overlay) string {
	parameter, choice := candidate.Parameter, candidate.getChoice()
	field, number := parseField(parameter)
	isOutput := isJackOutput(parameter)
	switch {
	case candidate.isOff():
		return ""
	case field == fieldInserts && number > s.link.CountEffects(),
		parameter.Section() == "fxReturns" && parameter.Number > s.link.CountEffects():
		return reasonEffectAbsent
	case field == fieldInserts && choice != choiceInsert && s.isConsoleLinked(parameter):
		return reasonLinkedChannel
	case isOutput && s.link.IsOn("outputs.trackDirect"):
		return reasonTrackDirect
	case isOutput && s.link.IsOn("outputs.surround") && slices.Contains(surroundChoices, choice):
		return reasonSurround
	case s.createsFeedbackLoop(candidate, planned):
		return reasonFeedback
	}
	return ""
}

// isJackOutput leaves out the monitor source, which selects what the monitor bus carries.
func isJackOutput(parameter *roland.Parameter) bool {
	return parameter.Section() == "outputs" && parameter.Path != monitorSourcePath
}

// createsFeedbackLoop reports whether candidate feeds a track or an effect with its own output.
func (s *Service) createsFeedbackLoop(candidate patch, planned overlay) bool {
	parameter := candidate.Parameter
	field, number := parseField(parameter)
	switch {
	case field == fieldRecordTrack:
		return candidate.getChoice() == parameter.InstancePath
	case parameter.Section() != "fxReturns":
		return false
	case field == fieldSource:
		return s.reachesNode(parameter.InstancePath, candidate.getChoice(), planned)
	case field == fieldDirSends:
		return s.reachesNode(formatID("dirs", number), parameter.InstancePath, planned)
	}
	return false
}

// reachesNode searches the graph of effects and buses for a path from startID to endID.
func (s *Service) reachesNode(startID, endID string, planned overlay) bool {
	reachedIDs := []string{startID}
	for index := 0; index < len(reachedIDs); index++ {
		for _, nextID := range s.listFedNodes(reachedIDs[index], planned) {
			if !slices.Contains(reachedIDs, nextID) {
				reachedIDs = append(reachedIDs, nextID)
			}
		}
	}
	return slices.Contains(reachedIDs, endID)
}

// listFedNodes returns the buses that an effect feeds, or the effects that a bus feeds.
func (s *Service) listFedNodes(nodeID string, planned overlay) []string {
	var fedIDs []string
	if !strings.HasPrefix(nodeID, "fxReturns.") {
		for number := 1; number <= s.link.CountEffects(); number++ {
			if effectID := formatID("fxReturns", number); s.getView(planned, effectID+".source") == nodeID {
				fedIDs = append(fedIDs, effectID)
			}
		}
		return fedIDs
	}
	counts := s.link.Profile().Counts
	for number := 1; number <= counts["dirs"]; number++ {
		if s.getView(planned, formatID(nodeID+".dirSends", number)) == true {
			fedIDs = append(fedIDs, formatID("dirs", number))
		}
	}
	for number := 1; number <= counts["aux"]; number++ {
		level, _ := s.link.GetRaw(formatID(nodeID+".sends", number))
		if s.link.IsOn(formatID(nodeID+".sendOn", number)) && level > roland.SilentLevel {
			fedIDs = append(fedIDs, formatID("aux", number))
		}
	}
	return fedIDs
}
