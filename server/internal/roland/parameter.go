package roland

import "strings"

// Category groups parameters for scene scopes, recording guards and undo.
type Category string

// The categories.
const (
	CategoryFader    Category = "fader"    // faders, offset faders and bus masters
	CategoryPan      Category = "pan"      // pans and balances
	CategoryMute     Category = "mute"     // channel mutes
	CategorySolo     Category = "solo"     // channel solos
	CategorySend     Category = "send"     // AUX send levels, switches and pans
	CategoryEQ       Category = "eq"       // EQ and filter
	CategoryDynamics Category = "dynamics" // compressor and expander
	CategoryInput    Category = "input"    // attenuator and phase
	CategoryLink     Category = "link"     // the console's own channel links and fader groups
	CategoryBus      Category = "bus"      // AUX pre/post and pair link
	CategoryEffect   Category = "effect"   // algorithm, patch name and parameters
	CategoryRouting  Category = "routing"  // every patch, insert and output source
	CategoryRecorder Category = "recorder" // track status, V-Track, punch and loop
	CategoryLocator  Category = "locator"  // locator times and names
	CategoryOption   Category = "option"   // metronome, record monitor and solo/mute type
	CategorySetting  Category = "setting"  // MIDI, sync and meter settings
	CategoryInfo     Category = "info"     // what the bridge only reads
)

// Access says who may write a parameter.
type Access string

// The access levels.
const (
	AccessReadOnly Access = "read"    // nobody
	AccessManaged  Access = "managed" // only the feature that has rules for it
	AccessWrite    Access = "write"   // also a plain `set` event
)

// Controller is the Control Change that carries a parameter.
type Controller struct {
	Channel, Number int
}

// Declaration is what all instances of a parameter share.
type Declaration struct {
	Scale
	// Pattern is the path with * for the instance number: "inputs.*.sends.5".
	Pattern  string
	Encoding Encoding
	Category Category
	Access   Access
	// Loudness is 1 when a higher raw value is louder, -1 when it is quieter, and otherwise 0.
	Loudness int
}

// Parameter is one value in one console.
type Parameter struct {
	*Declaration
	// Index is the position in Profile.Parameters.
	Index int
	Path  string
	// InstancePath is the path up to the instance number: "inputs.3", "effects.1", "master".
	InstancePath string
	// Number is the instance number, from 1.
	Number int
	// Block is nil for a parameter that has no address and so cannot be read.
	Block   *Block
	Address Address
	// Controller has Channel 0 for a parameter that is not sent as a Control Change.
	Controller Controller
}

// Block is a range of addresses that one RQ1 reads.
type Block struct {
	// Index is the position in Profile.Blocks.
	Index int
	// ID is the channel id for a channel's block: "inputs.3".
	ID      string
	Role    BlockRole
	Number  int
	Address Address
	Size    int
	// Parameters is in address order.
	Parameters []*Parameter
}

// BlockRole says when a block is read.
type BlockRole string

// The block roles.
const (
	RoleSong             BlockRole = "song"
	RoleMixer            BlockRole = "mixer"
	RoleUtility          BlockRole = "utility"
	RoleEffectHeader     BlockRole = "effectHeader"
	RoleEffectParameters BlockRole = "effectParameters"
	RoleLocators         BlockRole = "locators"
)

// Field returns the path after InstancePath: "sends.5".
func (p *Parameter) Field() string {
	return p.Path[len(p.InstancePath)+1:]
}

// Section returns the first segment of the path: "inputs".
func (p *Parameter) Section() string {
	section, _, _ := strings.Cut(p.Path, ".")
	return section
}

// EndAddress returns the address after the parameter's last byte.
func (p *Parameter) EndAddress() Address {
	return p.Address + Address(p.Encoding.Size())
}

// Decode returns the value in data, and whether it is in range. Every level below -90.5 dB is SilentLevel.
func (p *Parameter) Decode(data []byte) (Value, bool) {
	value := p.Encoding.Decode(data)
	if p.Kind == KindLevel {
		value.Raw = max(value.Raw, SilentLevel)
	}
	return value, p.Contains(value)
}

// GetDbPath returns the path of a level's view in dB: "inputs.1.faderDb" for
// "inputs.1.fader", and "inputs.1.sendsDb.5" for "inputs.1.sends.5".
func GetDbPath(path string) string {
	if before, after, isSend := strings.Cut(path, ".sends."); isSend {
		return before + ".sendsDb." + after
	}
	return path + "Db"
}

// GetPartnerNumber returns the other channel or bus of a stereo pair: 2 for 1, and 1 for 2.
func GetPartnerNumber(number int) int {
	if number%2 == 1 {
		return number + 1
	}
	return number - 1
}
