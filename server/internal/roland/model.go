package roland

import (
	"encoding/json"
	"slices"
)

// Model is the entry of one console in profiles/models.json.
type Model struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	// Evidence is "documented" or "derived".
	Evidence string `json:"evidence"`
	// Directory holds the model's parameters.csv and blocks.csv.
	Directory string `json:"directory"`
	// ModelIDs lists the native model ID, then any compatibility ID.
	ModelIDs []HexByte `json:"modelIds"`
	// FamilyCodes lists the identity replies, as "40 01", that suggest this model.
	FamilyCodes []string `json:"familyCodes"`
	AddressSize int      `json:"addressSize"`
	// Probe is the range whose reply proves the model and the model ID.
	Probe struct {
		Address Address `json:"address"`
		Size    int     `json:"size"`
	} `json:"probe"`
	// RetryReadSize, unless 0, is the size to request when an RQ1 got no reply.
	RetryReadSize int `json:"retryReadSize"`
	// IsMapUnconfirmed keeps a section disabled until its blocks have read back in range.
	IsMapUnconfirmed bool `json:"isMapUnconfirmed"`
	// Counts gives the instance count for the first segment of a pattern, and for
	// "vTracks", "scenes", "presets" and "userPatches".
	Counts map[string]int `json:"counts"`
	// Features gives the evidence of each feature that the model has.
	Features map[string]string `json:"features"`
	// ExcludedPatterns are path.Match patterns of rows of parameters.csv that do not apply.
	ExcludedPatterns []string `json:"excludedPatterns"`
	// ExcludedChoices lists, by path.Match pattern, the choices that do not apply.
	ExcludedChoices map[string][]string `json:"excludedChoices"`
	// ChannelLabels replaces the usual label of a channel: "aux.2" is "FX1".
	ChannelLabels map[string]string `json:"channelLabels"`
	// MonitorBuses lists the AUX buses that can feed headphones.
	MonitorBuses []int `json:"monitorBuses"`
	// SampleRate, unless 0, is the only rate for which the chart gives times.
	SampleRate int          `json:"sampleRate"`
	Markers    MarkerLayout `json:"markers"`
	// Settings is the name of the model's list in profiles/settings.json.
	Settings string `json:"settings"`
}

// MarkerLayout gives the addresses of the marker commands. NameAddress is 0 on a model without marker names.
type MarkerLayout struct {
	ArgumentAddress  Address  `json:"argumentAddress"`
	ArgumentEncoding Encoding `json:"argumentEncoding"`
	CommandAddress   Address  `json:"commandAddress"`
	NameAddress      Address  `json:"nameAddress"`
}

// Setting is a console setting that the bridge depends on.
type Setting struct {
	ID       string `json:"id"`
	Name     string `json:"name"`
	MenuPath string `json:"menuPath"`
	// Path is the setting's parameter, or "" when it can only be changed on the panel.
	Path string `json:"path"`
	// Required is the name of the required choice, as the console prints it.
	Required string `json:"required"`
	// Consent names the question that the owner answers before the bridge changes it.
	Consent string `json:"consent"`
	Purpose string `json:"purpose"`
}

// HexByte is a byte that JSON spells as two hexadecimal digits.
type HexByte byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (b *HexByte) UnmarshalText(text []byte) error {
	*b = HexByte(parseHex(string(text))[0])
	return nil
}

// UnmarshalText implements encoding.TextUnmarshaler for the charts' spelling, "04 50 00 10".
func (a *Address) UnmarshalText(text []byte) error {
	*a = parseAddress(string(text))
	return nil
}

var models = readJSON[[]*Model]("models.json")

// ListModels returns every supported model.
func ListModels() []*Model {
	return models
}

// FindModel returns the model that has id, or nil.
func FindModel(id string) *Model {
	if index := slices.IndexFunc(models, func(model *Model) bool { return model.ID == id }); index >= 0 {
		return models[index]
	}
	return nil
}

// FindModelByFamilyCode returns the model that an identity reply suggests, or nil.
func FindModelByFamilyCode(familyCode [2]byte) *Model {
	for _, model := range models {
		for _, code := range model.FamilyCodes {
			if [2]byte(parseHex(code)) == familyCode {
				return model
			}
		}
	}
	return nil
}

// HasFeature reports whether the model has the feature, such as "routing".
func (m *Model) HasFeature(name string) bool {
	return m.Features[name] != ""
}

// ListSettings returns the console settings that the bridge depends on.
func (m *Model) ListSettings() []Setting {
	return settingLists[m.Settings]
}

var settingLists = readJSON[map[string][]Setting]("settings.json")

func readJSON[T any](name string) T {
	var decoded T
	mustSucceed(json.Unmarshal(readFile(name), &decoded))
	return decoded
}
