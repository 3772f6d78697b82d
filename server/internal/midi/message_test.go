package midi_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
)

func TestMessagesMatchTheCharts(t *testing.T) {
	for expected, message := range map[string]midi.Message{
		"F0 7E 7F 06 01 F7":                      midi.EncodeIdentityRequest(),
		"F0 7F 10 06 01 F7":                      midi.EncodeMMC(0x10, midi.MMCStop),
		"F0 7F 10 06 03 F7":                      midi.EncodeMMC(0x10, midi.MMCDeferredPlay),
		"F0 7F 7F 06 03 F7":                      midi.EncodeMMC(0x7F, midi.MMCDeferredPlay),
		"F0 7F 7F 06 05 F7":                      midi.EncodeMMC(0x7F, midi.MMCRewind),
		"F0 7F 7F 06 06 F7":                      midi.EncodeMMC(0x7F, midi.MMCRecordStrobe),
		"F0 7F 7F 06 07 F7":                      midi.EncodeMMC(0x7F, midi.MMCRecordExit),
		"F0 7F 7F 06 0D F7":                      midi.EncodeMMC(0x7F, midi.MMCReset),
		"F0 7F 7F 06 44 02 00 08 F7":             midi.EncodeMMC(0x7F, midi.MMCLocate, 0x02, 0x00, 0x08),
		"F0 7F 10 06 44 06 01 60 01 00 00 00 F7": midi.EncodeMMC(0x10, midi.MMCLocate, 0x06, 0x01, 0x60, 0x01, 0, 0, 0),
		"CF 05":                                  midi.EncodeProgramChange(16, 5),
		"B2 27 64":                               midi.EncodeControlChange(3, 39, 100),
		"B0 00 00 B0 20 01 C0 27":                slices.Concat(midi.EncodePatchSelect(1, 1, 39)...),
	} {
		assert.Equal(t, expected, formatHex(message))
	}
}

func TestIdentityReplyGivesTheDeviceAndItsFamily(t *testing.T) {
	identity, ok := midi.DecodeIdentityReply(consoletest.ParseHex("F0 7E 10 06 02 41 40 01 00 00 00 00 00 00 F7"))

	assert.True(t, ok)
	assert.Equal(t, midi.Identity{DeviceID: 0x10, ManufacturerID: 0x41, FamilyCode: [2]byte{0x40, 0x01}}, identity)
}

func TestMMCCommandIsDecodedWithItsData(t *testing.T) {
	command, data, ok := midi.DecodeMMC(consoletest.ParseHex("F0 7F 7F 06 44 02 00 08 F7"))

	assert.True(t, ok)
	assert.Equal(t, midi.MMCLocate, command)
	assert.Equal(t, "02 00 08", formatHex(data))
}
