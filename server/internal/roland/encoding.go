package roland

import (
	"encoding/hex"
	"fmt"
	"strings"
)

// Encoding names the way in which a value is laid out in MIDI data bytes.
type Encoding string

// The encodings. A level has the same raw unit, 0.1 dB, in every encoding.
const (
	EncodingU7       Encoding = "u7"
	EncodingS14      Encoding = "s14"      // two's complement, high 7 bits first
	EncodingU28      Encoding = "u28"      // four 7-bit bytes
	EncodingNibble32 Encoding = "nibble32" // eight 4-bit bytes
	EncodingName     Encoding = "name"     // 12 ASCII characters, padded with spaces
	EncodingDate     Encoding = "date"     // 8 bytes, kept as hexadecimal text
	EncodingStep7    Encoding = "step7"    // a level as its 0-127 step
	EncodingStatus7  Encoding = "status7"  // a track status in bands of 32 values
	EncodingMute7    Encoding = "mute7"    // the lowest band of status7, as a switch
)

// NameSize is the number of characters in a name that the console stores.
const NameSize = 12

const statusBandSize = 32

// Value is the console's own value of a parameter: Text for KindText, Raw for all other kinds.
type Value struct {
	Raw  int
	Text string
}

// Size returns the number of data bytes.
func (e Encoding) Size() int {
	switch e {
	case EncodingS14:
		return 2
	case EncodingU28:
		return 4
	case EncodingNibble32, EncodingDate:
		return 8
	case EncodingName:
		return NameSize
	default:
		return 1
	}
}

// Encode returns the data bytes of value.
func (e Encoding) Encode(value Value) []byte {
	switch e {
	case EncodingNibble32:
		return encodeDigits(value.Raw, e.Size(), 4)
	case EncodingName:
		return fmt.Appendf(nil, "%-*s", NameSize, value.Text)
	case EncodingStep7:
		return []byte{byte(ConvertLevelToStep(value.Raw))}
	case EncodingStatus7:
		return []byte{byte(value.Raw * statusBandSize)}
	case EncodingMute7:
		return []byte{byte((1 - value.Raw) * statusBandSize)}
	default:
		return encodeDigits(value.Raw, e.Size(), 7)
	}
}

// Decode returns the value of data, which holds Size bytes.
func (e Encoding) Decode(data []byte) Value {
	switch e {
	case EncodingS14:
		return Value{Raw: int(int16(decodeDigits(data, 7)<<2) >> 2)}
	case EncodingNibble32:
		return Value{Raw: decodeDigits(data, 4)}
	case EncodingName:
		return Value{Text: strings.TrimRight(string(data), " \x00")}
	case EncodingDate:
		return Value{Text: hex.EncodeToString(data)}
	case EncodingStep7:
		return Value{Raw: ConvertStepToLevel(int(data[0]))}
	case EncodingStatus7:
		return Value{Raw: int(data[0]) / statusBandSize}
	case EncodingMute7:
		return Value{Raw: ConvertBoolToRaw(data[0] < statusBandSize)}
	default:
		return Value{Raw: decodeDigits(data, 7)}
	}
}

// IsStorableName reports whether the console can store name: at most 12 printable ASCII characters.
func IsStorableName(name string) bool {
	return len(name) <= NameSize && !strings.ContainsFunc(name, func(character rune) bool {
		return character < 0x20 || character > 0x7F
	})
}

// ConvertBoolToRaw returns 1 for true and 0 for false.
func ConvertBoolToRaw(isOn bool) int {
	if isOn {
		return 1
	}
	return 0
}
