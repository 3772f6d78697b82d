package routing

import (
	"fmt"
	"strconv"
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// The fields of the routing parameters, without their number.
const (
	fieldSource      = "source"
	fieldRecordTrack = "recordTrack"
	fieldMainSend    = "mainSend"
	fieldDirSends    = "dirSends"
	fieldInserts     = "inserts"
)

// The choices that have rules. The insert modes "left" and "right" use one side of the effect.
const (
	choiceOff    = "off"
	choiceInsert = "insert"
	choiceLeft   = "left"
	choiceRight  = "right"
)

// patch is one routing parameter's value.
type patch struct{ console.Write }

func (p patch) getView() any {
	return p.Parameter.ConvertToView(p.Value)
}

// getChoice returns "" for a switch.
func (p patch) getChoice() string {
	return p.Parameter.GetChoiceName(p.Value.Raw)
}

func (p patch) isOff() bool {
	return p.getView() == false || p.getChoice() == choiceOff
}

// parseField splits "inputs.3.inserts.2" into "inserts" and 2. The number is 0 for a field that has none.
func parseField(parameter *roland.Parameter) (field string, number int) {
	segments := strings.Split(parameter.Path, ".")
	last := len(segments) - 1
	if number, err := strconv.Atoi(segments[last]); err == nil {
		return segments[last-1], number
	}
	return segments[last], 0
}

func formatID(section string, number int) string {
	return fmt.Sprintf("%s.%d", section, number)
}

func formatPartnerID(parameter *roland.Parameter) string {
	return formatID(parameter.Section(), roland.GetPartnerNumber(parameter.Number))
}

// isConsoleLinked reports whether the console itself links the parameter's channel to its neighbour.
func (s *Service) isConsoleLinked(parameter *roland.Parameter) bool {
	return s.link.IsOn(parameter.InstancePath+".consoleLink") || s.link.IsOn(formatPartnerID(parameter)+".consoleLink")
}

// handlePatch turns one `set` into one edit, with the other half of a pair and the removal of conflicting inserts.
func (s *Service) handlePatch(request *hub.Request, set hub.Set) (hub.Edit, error) {
	if err := s.checkSynced(); err != nil {
		return hub.Edit{}, err
	}
	write, err := s.hub.BuildWrite(set.Path, set.Value)
	if err != nil {
		return hub.Edit{}, err
	}
	requested := patch{write}
	if err := s.checkPatch(requested, nil); err != nil {
		return hub.Edit{}, err
	}
	writes := []console.Write{write}
	if partner := s.findPairedParameter(write.Parameter); partner != nil {
		writes = append(writes, console.Write{Parameter: partner, Value: write.Value})
	}
	removals := s.listDisplacedInserts(requested)
	if len(removals) > 0 && !request.IsConfirmed {
		return hub.Edit{}, newEffectInUseError(removals)
	}
	return hub.Edit{Writes: append(removals, writes...)}, nil
}

// findPairedParameter returns the parameter that takes the same value, or nil. Jacks always patch in
// pairs, and a channel that the console links shares its inserts and buses, but has its own track.
func (s *Service) findPairedParameter(parameter *roland.Parameter) *roland.Parameter {
	field, _ := parseField(parameter)
	isJack := field == fieldSource && parameter.Section() == "inputs"
	if isJack || field != fieldRecordTrack && s.isConsoleLinked(parameter) {
		return s.link.FindParameter(formatPartnerID(parameter) + "." + parameter.Field())
	}
	return nil
}

// listDisplacedInserts returns the writes that take the effect out of the other channels that use a side it needs.
func (s *Service) listDisplacedInserts(requested patch) []console.Write {
	if field, _ := parseField(requested.Parameter); field != fieldInserts || requested.isOff() {
		return nil
	}
	partner := s.findPairedParameter(requested.Parameter)
	var removals []console.Write
	for _, other := range s.listParameters() {
		if other.Field() != requested.Parameter.Field() || other == requested.Parameter || other == partner {
			continue
		}
		if mode := s.link.GetText(other.Path); mode != "" && mode != choiceOff && !canShareEffect(mode, requested.getChoice()) {
			offRaw, _ := other.FindChoice(choiceOff)
			removals = append(removals, console.NewWrite(other, offRaw))
		}
	}
	return removals
}

func canShareEffect(firstMode, secondMode string) bool {
	return firstMode == choiceLeft && secondMode == choiceRight || firstMode == choiceRight && secondMode == choiceLeft
}

func newEffectInUseError(removals []console.Write) error {
	channelIDs := make([]string, len(removals))
	for index, removal := range removals {
		channelIDs[index] = removal.Parameter.InstancePath
	}
	_, effectNumber := parseField(removals[0].Parameter)
	return hub.NewConfirmationError("effectInUse").With("channelIds", channelIDs).With("effectNumber", effectNumber)
}
