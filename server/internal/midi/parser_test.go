package midi_test

import (
	"bytes"
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
)

const faderMessage = "F0 41 10 00 40 12 04 22 00 06 00 00 54 F7"

func formatHex(data []byte) string {
	return fmt.Sprintf("% X", data)
}

// parseChunks returns the messages in hexadecimal, and the number of corrupt ones.
func parseChunks(chunks ...[]byte) (messages []string, corruptCount int) {
	parser := midi.Parser{
		OnMessage: func(message midi.Message) { messages = append(messages, formatHex(message)) },
		OnCorrupt: func() { corruptCount++ },
	}
	for _, chunk := range chunks {
		parser.Write(chunk)
	}
	return messages, corruptCount
}

func TestParser(t *testing.T) {
	for name, testCase := range map[string]struct {
		stream       string
		expected     []string
		corruptCount int
	}{
		"follows running status":                  {"AF 02 0C 03 0D", []string{"AF 02 0C", "AF 03 0D"}, 0},
		"skips real-time bytes inside a message":  {"F0 7E F8 7F 06 FE 01 F7 AF F8 02 0C", []string{"F0 7E 7F 06 01 F7", "AF 02 0C"}, 0},
		"reads two-byte messages":                 {"CF 05 06 F1 23", []string{"CF 05", "CF 06", "F1 23"}, 0},
		"ends running status at a system message": {"AF 02 0C F1 23 03 0D", []string{"AF 02 0C", "F1 23"}, 1},
		"drops a SysEx without its F7":            {"F0 41 10 00" + faderMessage, []string{faderMessage}, 1},
		"drops a SysEx without its F0":            {"41 10 00 40 F7" + faderMessage, []string{faderMessage}, 1},
		"drops a truncated channel message":       {"AF 02 B0 07 64", []string{"B0 07 64"}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			messages, corruptCount := parseChunks(consoletest.ParseHex(testCase.stream))

			assert.Equal(t, testCase.expected, messages)
			assert.Equal(t, testCase.corruptCount, corruptCount)
		})
	}
}

func TestSysExIsAcceptedUpToTheSizeLimit(t *testing.T) {
	for size, expectedCount := range map[int]int{midi.MaxSysExSize: 1, midi.MaxSysExSize + 1: 0} {
		messages, corruptCount := parseChunks([]byte{0xF0}, make([]byte, size-2), []byte{0xF7})

		assert.Len(t, messages, expectedCount, "size %d", size)
		assert.Equal(t, 1-expectedCount, corruptCount, "size %d", size)
	}
}

// FuzzParser checks that any stream, split anywhere, yields the same well-formed
// messages, and that the next valid message is accepted.
func FuzzParser(f *testing.F) {
	f.Add(consoletest.ParseHex(faderMessage+"AF 02 0C 03 0D"), uint8(3))
	f.Add(consoletest.ParseHex("F0 41 10 F8 00 40 12"), uint8(0))
	f.Add(consoletest.ParseHex("F7 F7 00 F4 F2 01 B0"), uint8(1))
	f.Add(append([]byte{0xF0}, bytes.Repeat([]byte{0x01}, 5000)...), uint8(200))
	f.Fuzz(func(t *testing.T, noise []byte, chunkSize uint8) {
		stream := slices.Concat(noise, consoletest.ParseHex(faderMessage))

		whole, _ := parseChunks(stream)
		split, _ := parseChunks(slices.Collect(slices.Chunk(stream, int(chunkSize)+1))...)

		require.Equal(t, whole, split)
		require.Equal(t, faderMessage, whole[len(whole)-1])
		for _, message := range whole {
			require.LessOrEqual(t, len(consoletest.ParseHex(message)), midi.MaxSysExSize)
		}
	})
}
