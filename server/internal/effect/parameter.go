package effect

import (
	"slices"
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

func (s *Service) setParameter(_ *hub.Request, set hub.Set) (hub.Edit, error) {
	link := s.hub.Console
	processor, err := s.findProcessor(set.Numbers[0])
	if err != nil {
		return hub.Edit{}, err
	}
	slot := link.FindParameter(set.Path)
	if slot == nil {
		return hub.Edit{}, hub.NewError(hub.CodeUnknownPath, "set %s: the processor has no such parameter", set.Path)
	}
	if err := link.CheckWritable(slot); err != nil {
		return hub.Edit{}, err
	}
	algorithm, parameter := link.GetAlgorithm(processor), link.GetEffectParameter(slot)
	value, err := parameter.ConvertFromView(set.Value)
	if err != nil {
		return hub.Edit{}, hub.NewError(hub.CodeInvalidRequest, "set %s: %v", set.Path, err)
	}
	if linkSwitch := findLinkSwitch(algorithm, parameter); linkSwitch != nil {
		if linked, _ := link.GetValue(processor.Slots[linkSwitch.Index]); linked.Raw == 1 {
			return hub.Edit{}, newRestriction("followsChannelA", "set %s: channel B follows channel A while they are linked", set.Path)
		}
	}
	if partner := findDelayPartner(algorithm, parameter); partner != nil {
		other, _ := link.GetValue(processor.Slots[partner.Index])
		remaining := parameter.MaxRaw - max(other.Raw, -other.Raw)
		value.Raw = min(max(value.Raw, -remaining), remaining)
	}
	return hub.Edit{Writes: []console.Write{{Parameter: slot, Value: value}}}, nil
}

// findLinkSwitch returns the switch that makes parameter follow channel A, or nil.
func findLinkSwitch(algorithm *roland.Algorithm, parameter *roland.EffectParameter) *roland.EffectParameter {
	if !strings.Contains(parameter.Name, " channel B: ") {
		return nil
	}
	return findParameter(algorithm, func(name string) bool { return name == "Link: SW" })
}

// findDelayPartner returns a delay time's shift, or a shift's delay time. The time
// plus the absolute shift must not exceed the maximum that the two share.
func findDelayPartner(algorithm *roland.Algorithm, parameter *roland.EffectParameter) *roland.EffectParameter {
	block, field, _ := strings.Cut(parameter.Name, ": ")
	partnerField := map[string]string{"Delay Time": "Shift", "Shift": "Delay Time"}[field]
	return findParameter(algorithm, func(name string) bool { return name == block+": "+partnerField })
}

func findParameter(algorithm *roland.Algorithm, isMatch func(name string) bool) *roland.EffectParameter {
	if index := slices.IndexFunc(algorithm.Parameters, func(parameter *roland.EffectParameter) bool { return isMatch(parameter.Name) }); index >= 0 {
		return algorithm.Parameters[index]
	}
	return nil
}
