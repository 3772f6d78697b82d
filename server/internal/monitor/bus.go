package monitor

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// BusSettingsPrefix begins the paths of the stored values that hold each bus's lock and maximum.
const BusSettingsPrefix = "monitorBuses."

type busSettings struct {
	IsLocked bool `json:"isLocked"`
	// MaxSend is the step above which a musician cannot raise a send.
	MaxSend int `json:"maxSend"`
}

// output is a jack that a bus reaches.
type output struct {
	ID string `json:"id"`
	// Side is "left" or "right" for a mono bus, and "both" for a linked pair.
	Side string `json:"side"`
}

// ValidateValue checks a stored value under BusSettingsPrefix that comes from a backup.
func ValidateValue(path string, encoded json.RawMessage) error {
	pattern, numbers := hub.ParsePath(path)
	if pattern != BusSettingsPrefix+"*" || len(numbers) != 1 || checkRange("bus", numbers[0], 1, maxBusNumber) != nil {
		return fmt.Errorf("path %.80q is not a bus's settings", path)
	}
	// The maximum starts out of range, so that a missing one is refused rather than read as silence.
	settings := busSettings{MaxSend: -1}
	if err := json.Unmarshal(encoded, &settings); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return checkRange(path+".maxSend", settings.MaxSend, 0, roland.MaxStep)
}

func getBusSettingsPath(bus int) string {
	return fmt.Sprintf("%s%d", BusSettingsPrefix, bus)
}

// getSettings returns the stricter settings of buses.
func (s *Service) getSettings(buses []int) busSettings {
	merged := busSettings{MaxSend: roland.MaxStep}
	for _, bus := range buses {
		if settings, isStored := hub.GetValue[busSettings](s.hub.Values, getBusSettingsPath(bus)); isStored {
			merged = busSettings{IsLocked: merged.IsLocked || settings.IsLocked, MaxSend: min(merged.MaxSend, settings.MaxSend)}
		}
	}
	return merged
}

func (s *Service) getMaxRawSend(buses []int) int {
	return roland.ConvertStepToLevel(s.getSettings(buses).MaxSend)
}

func getPairNumber(bus int) int {
	return (bus + 1) / 2
}

func listPairBuses(pair int) []int {
	return []int{2*pair - 1, 2 * pair}
}

func getLinkPath(pair int) string {
	return fmt.Sprintf("auxPairs.%d.linked", pair)
}

// listLinkedBuses returns bus, with its partner while their pair is linked.
func (s *Service) listLinkedBuses(bus int) []int {
	if pair := getPairNumber(bus); s.link.IsOn(getLinkPath(pair)) {
		return listPairBuses(pair)
	}
	return []int{bus}
}

// listMixBuses returns the buses that form one mix with bus. A pair that was linked
// on the panel while two musicians held it stays two mixes.
func (s *Service) listMixBuses(bus int) []int {
	buses := s.listLinkedBuses(bus)
	if s.hasTwoClaims(buses) {
		return []int{bus}
	}
	return buses
}

// listMonitorBuses returns the buses that can feed headphones on this console.
func (s *Service) listMonitorBuses() []int {
	profile := s.link.Profile()
	if profile == nil || !profile.HasFeature("monitors") || s.link.CountChannels("aux") == 0 {
		return nil
	}
	return profile.MonitorBuses
}

// listMixes returns the buses of every possible headphone mix, in bus order.
func (s *Service) listMixes() [][]int {
	var mixes [][]int
	for _, bus := range s.listMonitorBuses() {
		if buses := s.listMixBuses(bus); buses[0] == bus {
			mixes = append(mixes, buses)
		}
	}
	return mixes
}

// findMixBuses returns the buses of the mix that a client's auxBusId names.
func (s *Service) findMixBuses(auxBusID int) ([]int, error) {
	if !slices.Contains(s.listMonitorBuses(), auxBusID) {
		return nil, hub.NewError(hub.CodeInvalidRequest, "auxBusId %d is not one of %v", auxBusID, s.listMonitorBuses())
	}
	return s.listMixBuses(auxBusID), nil
}

// findOtherUse returns "effect" or "track" if one of buses feeds an installed effect or the recorder, and otherwise "".
func (s *Service) findOtherUse(buses []int) string {
	for _, bus := range buses {
		for number := 1; number <= s.link.CountEffects(); number++ {
			if s.isReturnFedBy(number, bus) {
				return "effect"
			}
		}
		if strings.HasPrefix(s.link.GetText(fmt.Sprintf("aux.%d.recordTrack", bus)), "tracks.") {
			return "track"
		}
	}
	return ""
}

func (s *Service) isReturnFedBy(returnNumber, bus int) bool {
	return returnNumber <= s.link.CountEffects() && s.link.GetText(fmt.Sprintf("fxReturns.%d.source", returnNumber)) == fmt.Sprintf("aux.%d", bus)
}

func getOutputPath(outputID string) string {
	return "outputs." + outputID + ".source"
}

// areOutputsKnown is false on a model without output addresses, and in the modes that give their values other meanings.
func (s *Service) areOutputsKnown() bool {
	return s.link.GetText(getOutputPath(headphoneOutputIDs[0])) != "" && !s.link.IsOn("outputs.surround") && !s.link.IsOn("outputs.trackDirect")
}

// listOutputs returns the jacks that buses reach, or nil when that is unknown.
func (s *Service) listOutputs(buses []int) []output {
	if !s.areOutputsKnown() {
		return nil
	}
	outputs := []output{}
	source := fmt.Sprintf("auxPairs.%d", getPairNumber(buses[0]))
	for _, declaration := range s.link.Profile().Declarations {
		if rest, isOutput := strings.CutPrefix(declaration.Pattern, "outputs."); isOutput && s.link.GetText(declaration.Pattern) == source {
			outputs = append(outputs, output{ID: strings.TrimSuffix(rest, ".source"), Side: getSide(buses)})
		}
	}
	return outputs
}

func getSide(buses []int) string {
	switch {
	case len(buses) == 2:
		return "both"
	case buses[0]%2 == 1:
		return "left"
	default:
		return "right"
	}
}
