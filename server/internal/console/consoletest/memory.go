package consoletest

import (
	"cmp"
	"slices"
	"strings"

	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const nrpnFrameSize = 12

type write struct {
	parameter *roland.Parameter
	data      []byte
}

// GetRaw returns the raw value at path.
func (c *Console) GetRaw(path string) int {
	return c.getValue(c.findParameter(path)).Raw
}

// GetView returns the value at path as clients see it.
func (c *Console) GetView(path string) any {
	parameter := c.findParameter(path)
	return parameter.ConvertToView(c.getValue(parameter))
}

// SetRaw changes the value at path without reporting it.
func (c *Console) SetRaw(path string, raw int) {
	parameter := c.findParameter(path)
	c.store(parameter, parameter.Encoding.Encode(roland.Value{Raw: raw}))
}

// SetView is SetRaw for a value as clients see it: a bool, a float64 or a string.
func (c *Console) SetView(path string, view any) {
	parameter := c.findParameter(path)
	value, err := parameter.ConvertFromView(view)
	if err != nil {
		panic(err)
	}
	c.store(parameter, parameter.Encoding.Encode(value))
}

// MovePanel changes the raw value at path and reports it, as a move on the panel does.
func (c *Console) MovePanel(path string, raw int) {
	c.SetRaw(path, raw)
	parameter := c.findParameter(path)
	data := parameter.Encoding.Encode(roland.Value{Raw: raw})
	if parameter.Block == nil {
		c.Transmit(midi.EncodeControlChange(parameter.Controller.Channel, parameter.Controller.Number, data[0]))
	} else {
		c.Transmit(c.Codec.EncodeDataSet(parameter.Address, data))
	}
}

// TakeSnapshot returns every value by its path.
func (c *Console) TakeSnapshot() map[string]roland.Value {
	snapshot := map[string]roland.Value{}
	for _, parameter := range c.Profile.Parameters {
		snapshot[parameter.Path] = c.getValue(parameter)
	}
	return snapshot
}

// StoreBytes changes the memory from address onward without reporting it.
func (c *Console) StoreBytes(address roland.Address, data []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for offset, value := range data {
		c.memory[address+roland.Address(offset)] = value
	}
}

// LoadBytes returns size bytes of memory from address onward.
func (c *Console) LoadBytes(address roland.Address, size int) []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	data := make([]byte, size)
	for offset := range data {
		data[offset] = c.memory[address+roland.Address(offset)]
	}
	return data
}

func (c *Console) findParameter(path string) *roland.Parameter {
	parameter := c.Profile.FindParameter(path)
	if parameter == nil {
		panic("consoletest: no parameter at path " + path)
	}
	return parameter
}

func (c *Console) getValue(parameter *roland.Parameter) roland.Value {
	if parameter.Block != nil {
		return parameter.Encoding.Decode(c.LoadBytes(parameter.Address, parameter.Encoding.Size()))
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return parameter.Encoding.Decode([]byte{c.controllers[parameter.Controller]})
}

func (c *Console) store(parameter *roland.Parameter, data []byte) {
	if parameter.Block == nil {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		c.controllers[parameter.Controller] = data[0]
		return
	}
	c.StoreBytes(parameter.Address, data)
	if parameter.Pattern == "effects.*.algorithm" {
		// A new algorithm reloads every parameter; this console loads the minimums.
		for _, meaning := range c.Profile.Effects.Algorithms[c.GetRaw(parameter.Path)].Parameters {
			c.SetRaw(c.Profile.Processors[parameter.Number-1].Slots[meaning.Index].Path, meaning.MinRaw)
		}
	}
}

func (c *Console) decodeWrites(frame midi.Message, exclusive roland.Exclusive) []write {
	var writes []write
	switch block := c.Profile.FindBlock(exclusive.Address); {
	case frame.Status() == midi.StatusControlChange && len(frame) == nrpnFrameSize:
		writes = append(writes, write{c.Profile.Processors[frame.Channel()-1].Slots[frame[5]], []byte{frame[8], frame[11]}})
	case frame.Status() == midi.StatusControlChange:
		for _, parameter := range c.Profile.FindByController(roland.Controller{Channel: frame.Channel(), Number: int(frame[1])}) {
			writes = append(writes, write{parameter, frame[2:]})
		}
	case block != nil && !exclusive.IsRequest:
		for _, parameter := range block.Parameters {
			if start := int(parameter.Address - exclusive.Address); start >= 0 && start < len(exclusive.Data) {
				writes = append(writes, write{parameter, exclusive.Data[start:][:parameter.Encoding.Size()]})
			}
		}
	}
	return writes
}

func (c *Console) buildReply(request roland.Exclusive, packetSize int) []byte {
	block := c.Profile.FindBlock(request.Address)
	if block != nil && strings.HasPrefix(block.ID, "effects.") && block.Number > c.effectCount {
		return nil
	}
	size := roland.EncodingU28.Decode(request.Data).Raw
	var reply []byte
	address := request.Address
	for packet := range slices.Chunk(c.LoadBytes(address, size), cmp.Or(packetSize, size)) {
		reply = append(reply, c.Codec.EncodeDataSet(address, packet)...)
		address += roland.Address(len(packet))
	}
	return reply
}

// loadDefaults sets faders to 0 dB, sends to silence, patches to off, the required
// settings, the Delay algorithm, and all else to the valid value nearest to neutral.
func (c *Console) loadDefaults() {
	for _, parameter := range c.Profile.Parameters {
		switch {
		case parameter.Kind == roland.KindText:
			c.store(parameter, []byte("Demo        ")[:parameter.Encoding.Size()])
		case parameter.Kind == roland.KindChoice:
			c.SetRaw(parameter.Path, parameter.Choices[0].Raw)
		case parameter.Kind == roland.KindLevel && parameter.Category == roland.CategorySend:
			c.SetRaw(parameter.Path, roland.SilentLevel)
		case parameter.Kind == roland.KindLevel:
			c.SetRaw(parameter.Path, 0)
		case parameter.Kind == roland.KindSwitch:
			c.SetView(parameter.Path, strings.HasSuffix(parameter.Path, ".mainSend"))
		default:
			c.SetView(parameter.Path, 0.0)
		}
	}
	for _, setting := range c.Profile.ListSettings() {
		if setting.Path != "" {
			c.SetView(setting.Path, setting.Required)
		}
	}
	for _, processor := range c.Profile.Processors {
		if processor.Algorithm != nil {
			c.SetRaw(processor.Algorithm.Path, 1)
		}
	}
}
