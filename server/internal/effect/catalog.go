package effect

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// catalog is all that the Effects screen needs to draw any algorithm of the connected model.
type catalog struct {
	Algorithms []algorithmDescription `json:"algorithms"`
	// Presets is empty on a model whose presets are chosen by number.
	Presets        []presetDescription  `json:"presets"`
	PresetCount    int                  `json:"presetCount"`
	UserPatchCount int                  `json:"userPatchCount"`
	Tables         map[string][]float64 `json:"tables"`
	// AlgorithmProcessors lists the processors whose algorithm can be chosen without a patch.
	AlgorithmProcessors []int `json:"algorithmProcessors"`
}

type algorithmDescription struct {
	Number                int                    `json:"number"`
	Name                  string                 `json:"name"`
	DisablesNextProcessor bool                   `json:"disablesNextProcessor"`
	Parameters            []parameterDescription `json:"parameters"`
}

type parameterDescription struct {
	Index int    `json:"index"`
	Name  string `json:"name"`
	hub.ScaleDescription
	// SpecialValues names the values of a number or table that are not quantities, such as "Thru".
	SpecialValues []specialValue `json:"specialValues,omitempty"`
	// LinkIndex is the switch that makes this parameter follow channel A.
	LinkIndex *int `json:"linkIndex,omitempty"`
	// DelayPartnerIndex is the parameter whose absolute value counts against this one's maximum.
	DelayPartnerIndex *int `json:"delayPartnerIndex,omitempty"`
}

type specialValue struct {
	Value float64 `json:"value"`
	Name  string  `json:"name"`
}

type presetDescription struct {
	Number     int    `json:"number"`
	Name       string `json:"name"`
	Algorithm  int    `json:"algorithm"`
	Connection string `json:"connection"`
	Input      string `json:"input"`
}

func (s *Service) getCatalog(*hub.Request, struct{}) (any, error) {
	profile := s.hub.Console.Profile()
	if profile == nil {
		return nil, console.ErrDisconnected
	}
	result := catalog{
		Algorithms:          []algorithmDescription{},
		Presets:             []presetDescription{},
		PresetCount:         profile.Counts["presets"],
		UserPatchCount:      profile.Counts["userPatches"],
		Tables:              map[string][]float64{},
		AlgorithmProcessors: []int{},
	}
	if profile.Effects == nil {
		return result, nil
	}
	for _, processor := range profile.Processors {
		if !processor.IsAddressUnconfirmed {
			result.AlgorithmProcessors = append(result.AlgorithmProcessors, processor.Number)
		}
	}
	for _, algorithm := range profile.Effects.Algorithms {
		result.Algorithms = append(result.Algorithms, describeAlgorithm(algorithm, result.Tables))
	}
	for _, preset := range profile.Effects.Presets {
		result.Presets = append(result.Presets, presetDescription(preset))
	}
	return result, nil
}

func describeAlgorithm(algorithm *roland.Algorithm, tables map[string][]float64) algorithmDescription {
	description := algorithmDescription{
		Number:                algorithm.Number,
		Name:                  algorithm.Name,
		DisablesNextProcessor: algorithm.DisablesNextProcessor,
	}
	for _, parameter := range algorithm.Parameters {
		described := parameterDescription{Index: parameter.Index, Name: parameter.Name, ScaleDescription: hub.DescribeScale(&parameter.Scale, tables)}
		if parameter.Kind != roland.KindChoice {
			for _, choice := range parameter.Choices {
				described.SpecialValues = append(described.SpecialValues, specialValue{parameter.ConvertToNumber(choice.Raw), choice.Name})
			}
		}
		if linkSwitch := findLinkSwitch(algorithm, parameter); linkSwitch != nil {
			described.LinkIndex = &linkSwitch.Index
		}
		if partner := findDelayPartner(algorithm, parameter); partner != nil {
			described.DelayPartnerIndex = &partner.Index
		}
		description.Parameters = append(description.Parameters, described)
	}
	return description
}
