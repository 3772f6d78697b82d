// Package midi parses a MIDI byte stream and builds the standard messages that
// the consoles use.
package midi

import "time"

// Status bytes. A channel message carries its channel in the low four bits.
const (
	StatusKeyPressure   = 0xA0
	StatusControlChange = 0xB0
	StatusProgramChange = 0xC0
	StatusSysEx         = 0xF0
	StatusQuarterFrame  = 0xF1
	StatusEndOfSysEx    = 0xF7
)

// BroadcastDeviceID addresses a SysEx message to every device.
const BroadcastDeviceID = 0x7F

// ByteDuration is the time of one byte on a MIDI cable: 10 bits at 31,250 bit/s.
const ByteDuration = 320 * time.Microsecond

const (
	controllerBankMSB      = 0
	controllerDataEntryMSB = 6
	controllerBankLSB      = 32
	controllerDataEntryLSB = 38
	controllerNRPNLSB      = 98
	controllerNRPNMSB      = 99
)

// Message is one whole MIDI message, beginning with its status byte.
type Message []byte

// Status returns the status byte without the channel.
func (m Message) Status() byte {
	if m[0] >= StatusSysEx {
		return m[0]
	}
	return m[0] & 0xF0
}

// Channel returns the channel of a channel message, from 1 to 16.
func (m Message) Channel() int {
	return int(m[0]&0x0F) + 1
}

// EncodeControlChange builds a Control Change for channel 1-16.
func EncodeControlChange(channel, controller int, value byte) Message {
	return Message{StatusControlChange | byte(channel-1), byte(controller), value}
}

// EncodeProgramChange builds a Program Change for channel 1-16.
func EncodeProgramChange(channel, program int) Message {
	return Message{StatusProgramChange | byte(channel-1), byte(program)}
}

// EncodePatchSelect builds the Bank Select pair and the Program Change, in sending order.
func EncodePatchSelect(channel, bank, program int) []Message {
	return []Message{
		EncodeControlChange(channel, controllerBankMSB, 0),
		EncodeControlChange(channel, controllerBankLSB, byte(bank)),
		EncodeProgramChange(channel, program),
	}
}

// EncodeNRPN builds the four Control Changes that set parameter number (0-127).
func EncodeNRPN(channel, number int, valueMSB, valueLSB byte) []byte {
	var encoded []byte
	encoded = append(encoded, EncodeControlChange(channel, controllerNRPNMSB, 0)...)
	encoded = append(encoded, EncodeControlChange(channel, controllerNRPNLSB, byte(number))...)
	encoded = append(encoded, EncodeControlChange(channel, controllerDataEntryMSB, valueMSB)...)
	return append(encoded, EncodeControlChange(channel, controllerDataEntryLSB, valueLSB)...)
}
