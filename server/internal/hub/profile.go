package hub

import "longthrow/server/internal/roland"

// profileDescription tells screens what the console has, and the range of each parameter.
type profileDescription struct {
	ID            string                      `json:"id"`
	Name          string                      `json:"name"`
	Evidence      string                      `json:"evidence"`
	Sections      map[string]int              `json:"sections"`
	Counts        map[string]int              `json:"counts"`
	Capabilities  map[string]bool             `json:"capabilities"`
	ChannelLabels map[string]string           `json:"channelLabels,omitempty"`
	LevelTableDb  []float64                   `json:"levelTableDb"`
	Tables        map[string][]float64        `json:"tables"`
	Parameters    map[string]ScaleDescription `json:"parameters"`
}

// ScaleDescription is a parameter's range in the units of its view.
type ScaleDescription struct {
	Kind       roland.Kind `json:"kind"`
	Min        *float64    `json:"min,omitempty"`
	Max        *float64    `json:"max,omitempty"`
	Step       float64     `json:"step,omitempty"`
	Unit       string      `json:"unit,omitempty"`
	Table      string      `json:"table,omitempty"`
	Choices    []string    `json:"choices,omitempty"`
	IsReadOnly bool        `json:"isReadOnly,omitempty"`
}

// DescribeScale returns the description of scale, and adds its table, if any, to tables.
func DescribeScale(scale *roland.Scale, tables map[string][]float64) ScaleDescription {
	description := ScaleDescription{Kind: scale.Kind, Unit: scale.Unit}
	switch scale.Kind {
	case roland.KindLevel:
		description.Min, description.Max, description.Step = new(0.0), new(float64(roland.MaxStep)), 1
	case roland.KindNumber, roland.KindTime, roland.KindTable:
		first, last := scale.ConvertToNumber(scale.MinRaw), scale.ConvertToNumber(scale.MaxRaw)
		description.Min, description.Max = new(min(first, last)), new(max(first, last))
		if scale.Table == nil {
			description.Step = max(scale.Factor, -scale.Factor)
		} else {
			description.Table = scale.Table.Name
			tables[scale.Table.Name] = scale.Table.Values
		}
	case roland.KindChoice:
		for _, choice := range scale.Choices {
			description.Choices = append(description.Choices, choice.Name)
		}
	}
	return description
}

func (h *Hub) describeProfile() profileDescription {
	profile := h.Console.Profile()
	description := profileDescription{
		ID:            profile.ID,
		Name:          profile.Name,
		Evidence:      profile.Evidence,
		Sections:      map[string]int{},
		Counts:        profile.Counts,
		Capabilities:  map[string]bool{},
		ChannelLabels: profile.ChannelLabels,
		Tables:        map[string][]float64{},
		Parameters:    map[string]ScaleDescription{},
	}
	for _, section := range Sections {
		description.Sections[section] = h.Console.CountChannels(section)
	}
	for feature := range profile.Features {
		description.Capabilities[feature] = true
	}
	for step := range roland.MaxStep + 1 {
		description.LevelTableDb = append(description.LevelTableDb, roland.ConvertLevelToDb(roland.ConvertStepToLevel(step)))
	}
	for _, declaration := range profile.Declarations {
		scale := DescribeScale(&declaration.Scale, description.Tables)
		scale.IsReadOnly = declaration.Access == roland.AccessReadOnly
		description.Parameters[declaration.Pattern] = scale
	}
	return description
}
