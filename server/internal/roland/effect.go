package roland

import "fmt"

// EffectCatalog lists what a model's effect processors can run.
type EffectCatalog struct {
	// Algorithms is indexed by algorithm number.
	Algorithms []*Algorithm
	// Presets is indexed by preset number, and is empty on a model whose preset list is unknown.
	Presets []Preset
}

// Algorithm is one effect type with its restrictions.
type Algorithm struct {
	Number                int
	Name                  string
	IsOddProcessorOnly    bool
	DisablesNextProcessor bool
	// IsLowSampleRateOnly means that the algorithm is unavailable at 64 kHz and above.
	IsLowSampleRateOnly bool
	// IsNRPNOnly means that the model's addresses for its parameters are unknown, so they cannot be read.
	IsNRPNOnly bool
	// Parameters is in ascending Index order. It omits the indexes that the chart does not support on this model.
	Parameters []*EffectParameter
}

// EffectParameter gives one of a processor's slots its meaning under one algorithm.
type EffectParameter struct {
	Scale
	// Index is the position in Processor.Slots, and the NRPN number.
	Index int
	// Name is the block and the field, "Reverb: Pre Delay". A block's own switch has the field "SW".
	Name string
}

// Preset is a named factory patch.
type Preset struct {
	Number    int
	Name      string
	Algorithm int
	// Connection is "loop" or "insert", and Input is "mono" or "stereo".
	Connection, Input string
}

// Processor is one effect processor. Its blocks and parameters are nil on a model whose effect addresses are unknown.
type Processor struct {
	// Number counts from 1, and is also the MIDI channel of its patch select and NRPN.
	Number                 int
	Header, ParameterBlock *Block
	Algorithm, PatchName   *Parameter
	// Slots holds the raw parameters "effects.N.params.I", whose meaning depends on the algorithm.
	Slots []*Parameter
	// IsAddressUnconfirmed means that its address may be read but not written: parameters go as NRPN.
	IsAddressUnconfirmed bool
}

// FindParameter returns the parameter in slot index, or nil.
func (a *Algorithm) FindParameter(index int) *EffectParameter {
	for _, parameter := range a.Parameters {
		if parameter.Index == index {
			return parameter
		}
	}
	return nil
}

// GetReadSize returns the number of bytes to request for the algorithm's parameters.
func (a *Algorithm) GetReadSize() int {
	if a.IsNRPNOnly {
		return 0
	}
	return (a.Parameters[len(a.Parameters)-1].Index + 1) * EncodingS14.Size()
}

const (
	maxSlotCount       = 62
	compactAddressSize = 3
)

var slotDeclaration = &Declaration{
	Scale:    Scale{Kind: KindNumber, MinRaw: -8192, MaxRaw: 8191, Factor: 1},
	Pattern:  "effects.*.params",
	Encoding: EncodingS14,
	Category: CategoryEffect,
	Access:   AccessManaged,
}

func (p *Profile) addEffects() {
	isCompact := p.AddressSize == compactAddressSize
	for number := 1; number <= p.Counts["effects"]; number++ {
		processor := &Processor{
			Number:               number,
			Algorithm:            p.FindParameter(fmt.Sprintf("effects.%d.algorithm", number)),
			PatchName:            p.FindParameter(fmt.Sprintf("effects.%d.presetName", number)),
			IsAddressUnconfirmed: isCompact && number > 1,
		}
		if processor.Algorithm != nil {
			p.addSlots(processor)
		}
		p.Processors = append(p.Processors, processor)
	}
	if p.HasFeature("effectParameters") {
		p.Effects = readEffectCatalog(isCompact)
	}
}

func (p *Profile) addSlots(processor *Processor) {
	processor.Header = processor.Algorithm.Block
	processor.ParameterBlock = p.FindBlock(processor.PatchName.EndAddress())
	for index := range maxSlotCount {
		slot := &Parameter{
			Declaration: slotDeclaration,
			Path:        fmt.Sprintf("effects.%d.params.%d", processor.Number, index),
			Number:      processor.Number,
			Block:       processor.ParameterBlock,
			Address:     processor.ParameterBlock.Address + Address(index*EncodingS14.Size()),
		}
		p.indexParameter(slot)
		processor.Slots = append(processor.Slots, slot)
	}
}

// readEffectCatalog reads the VS-2480's tables. With isCompact it applies their
// compact_ columns, which say what holds on the models with 3-byte addresses.
func readEffectCatalog(isCompact bool) *EffectCatalog {
	catalog := &EffectCatalog{}
	for number, line := range readRows("tables/effect_algorithms.csv") {
		catalog.Algorithms = append(catalog.Algorithms, &Algorithm{
			Number:                number,
			Name:                  line["name"],
			IsOddProcessorOnly:    line["odd_processor_only"] == "1",
			DisablesNextProcessor: line["disables_next_processor"] == "1",
			IsLowSampleRateOnly:   line["low_sample_rate_only"] == "1",
			IsNRPNOnly:            isCompact && line["compact_nrpn_only"] == "1",
		})
	}
	for _, line := range readRows("tables/effect_parameters.csv") {
		parameter := &EffectParameter{Scale: parseScale(line), Index: parseInt(line["index"]), Name: line["name"]}
		if isCompact && line["compact_excluded"] == "1" {
			continue
		}
		if isCompact && line["compact_max"] != "" {
			parameter.MaxRaw = parseInt(line["compact_max"])
			parameter.Choices = parameter.Choices[:parameter.MaxRaw+1]
		}
		algorithm := catalog.Algorithms[parseInt(line["algorithm"])]
		algorithm.Parameters = append(algorithm.Parameters, parameter)
	}
	if !isCompact {
		for number, line := range readRows("tables/effect_presets.csv") {
			catalog.Presets = append(catalog.Presets, Preset{number, line["name"], parseInt(line["algorithm"]), line["connection"], line["input"]})
		}
	}
	return catalog
}
