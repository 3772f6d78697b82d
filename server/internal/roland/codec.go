// Package roland holds what the manufacturer's MIDI charts say about the VS
// consoles: the DT1 and RQ1 codec, and one data profile per model.
package roland

import (
	"errors"
	"fmt"

	"longthrow/server/internal/midi"
)

// ManufacturerID is Roland's SysEx identifier.
const ManufacturerID = 0x41

const (
	commandDataRequest = 0x11
	commandDataSet     = 0x12
	headerSize         = 6
	trailerSize        = 2
)

// ErrOtherDevice means that a message is not a DT1 or RQ1 with the codec's model ID.
var ErrOtherDevice = errors.New("decode SysEx: not a DT1 or RQ1 of this model")

// Address is a console address as a plain integer, so that adding a size carries
// across its 7-bit bytes.
type Address int

// Codec encodes and decodes the messages of one console.
type Codec struct {
	DeviceID byte
	// ModelID is the second model ID byte; the first is 00 on every supported model.
	ModelID     byte
	AddressSize int
}

// Exclusive is a decoded DT1 or RQ1.
type Exclusive struct {
	DeviceID  byte
	IsRequest bool
	Address   Address
	// Data holds the data of a DT1, or the size bytes of an RQ1.
	Data []byte
}

// EncodeDataSet builds the DT1 that stores data from address onward.
func (c Codec) EncodeDataSet(address Address, data []byte) midi.Message {
	return c.encode(commandDataSet, address, data)
}

// EncodeDataRequest builds the RQ1 for size bytes from address onward.
func (c Codec) EncodeDataRequest(address Address, size int) midi.Message {
	return c.encode(commandDataRequest, address, encodeDigits(size, c.AddressSize, 7))
}

func (c Codec) encode(command byte, address Address, data []byte) midi.Message {
	message := midi.Message{midi.StatusSysEx, ManufacturerID, c.DeviceID, 0x00, c.ModelID, command}
	message = append(message, encodeDigits(int(address), c.AddressSize, 7)...)
	message = append(message, data...)
	return append(message, computeChecksum(message[headerSize:]), midi.StatusEndOfSysEx)
}

// Decode parses a DT1 or RQ1 with any device ID. An error other than
// ErrOtherDevice means that the message is corrupt.
func (c Codec) Decode(message midi.Message) (Exclusive, error) {
	if len(message) <= headerSize || message[1] != ManufacturerID || message[3] != 0x00 || message[4] != c.ModelID {
		return Exclusive{}, ErrOtherDevice
	}
	command := message[5]
	if command != commandDataSet && command != commandDataRequest {
		return Exclusive{}, ErrOtherDevice
	}
	if minimumSize := headerSize + c.AddressSize + 1 + trailerSize; len(message) < minimumSize {
		return Exclusive{}, fmt.Errorf("decode SysEx: size %d, expected at least %d", len(message), minimumSize)
	}
	body := message[headerSize : len(message)-trailerSize]
	if actual, expected := message[len(message)-trailerSize], computeChecksum(body); actual != expected {
		return Exclusive{}, fmt.Errorf("decode SysEx: checksum %#02x, expected %#02x", actual, expected)
	}
	return Exclusive{
		DeviceID:  message[2],
		IsRequest: command == commandDataRequest,
		Address:   Address(decodeDigits(body[:c.AddressSize], 7)),
		Data:      body[c.AddressSize:],
	}, nil
}

func computeChecksum(body []byte) byte {
	var sum byte
	for _, value := range body {
		sum += value
	}
	return -sum & 0x7F
}

// encodeDigits splits value into count digits of bitCount bits, most significant first.
func encodeDigits(value, count, bitCount int) []byte {
	digits := make([]byte, count)
	for index := count - 1; index >= 0; index-- {
		digits[index] = byte(value & (1<<bitCount - 1))
		value >>= bitCount
	}
	return digits
}

// decodeDigits is the inverse of encodeDigits. It wraps at 32 bits on every platform.
func decodeDigits(digits []byte, bitCount int) int {
	var value int32
	for _, digit := range digits {
		value = value<<bitCount | int32(digit)
	}
	return int(value)
}
