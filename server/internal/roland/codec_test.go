package roland_test

import (
	"encoding/csv"
	"fmt"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/roland"
)

var (
	vs2480      = roland.FindModel("vs-2480").LoadProfile()
	vs2480Codec = roland.Codec{DeviceID: 0x10, ModelID: 0x40, AddressSize: 4}
)

func formatHex(data []byte) string {
	return fmt.Sprintf("% X", data)
}

func TestValuesBecomeTheChartsDataSets(t *testing.T) {
	for _, vector := range []struct {
		path     string
		view     any
		expected string
	}{
		{"tracks.3.fader", 100.0, "04 22 00 06 00 00 54"},
		{"tracks.3.fader", 96.0, "04 22 00 06 7F 78 5D"},
		{"inputs.1.fader", 127.0, "04 00 00 06 00 3C 3A"},
		{"inputs.1.fader", 0.0, "04 00 00 06 78 76 08"},
		{"inputs.24.pan", -63.0, "04 17 00 0D 01 57"},
		{"tracks.24.mute", true, "04 37 00 10 01 34"},
		{"inputs.1.sendOn.5", true, "04 00 00 16 01 65"},
		{"inputs.1.sends.5", 61.0, "04 00 00 22 7F 1C 3F"},
		{"tracks.1.eq.bands.2.gainDb", 15.0, "04 20 00 76 01 16 4F"},
		{"tracks.1.eq.bands.4.freqHz", 20000.0, "04 20 01 04 01 0C 4A"},
		{"tracks.1.status", "record", "04 20 01 0D 02 4C"},
		{"tracks.1.activeVTrack", 16.0, "04 20 01 0E 0F 3E"},
		{"fxReturns.2.fader", 76.0, "04 41 00 08 7F 44 70"},
		{"master.fader", 100.0, "04 50 00 00 00 00 2C"},
		{"meters.section", "tracks", "02 00 00 08 04 72"},
		{"transport.loopFrom", 165375.0, "02 08 00 10 00 00 00 02 08 05 0F 0F 39"},
		{"transport.loopOn", true, "02 08 00 21 01 54"},
		{"effects.1.params.14", 25.0, "05 00 00 2A 00 19 38"},
	} {
		parameter := vs2480.FindParameter(vector.path)
		value, err := parameter.ConvertFromView(vector.view)
		require.NoError(t, err)

		message := vs2480Codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(value))

		assert.Equal(t, "F0 41 10 00 40 12 "+vector.expected+" F7", formatHex(message), vector.path)
	}
}

func TestDataRequestsMatchTheChart(t *testing.T) {
	for _, vector := range []struct {
		path     string
		size     int
		expected string
	}{
		{"tracks.3.fader", 2, "04 22 00 06 00 00 00 02 52"},
		{"inputs.1.attenuatorDb", vs2480.FindParameter("inputs.1.fader").Block.Size, "04 00 00 00 00 00 01 19 62"},
		{"settings.outThru", vs2480.FindParameter("settings.outThru").Block.Size, "02 04 00 00 00 00 00 0A 70"},
		{"song.name", 14, "03 00 00 00 00 00 00 0E 6F"},
		{"effects.1.algorithm", vs2480.Processors[0].Header.Size, "05 00 00 00 00 00 00 0E 6D"},
	} {
		message := vs2480Codec.EncodeDataRequest(vs2480.FindParameter(vector.path).Address, vector.size)

		assert.Equal(t, "F0 41 10 00 40 11 "+vector.expected+" F7", formatHex(message), vector.path)
	}
}

// The 3-byte rows of marker_messages.csv have corrected checksums; the charts misprint all eight.
func TestPrintedMarkerMessagesRoundTrip(t *testing.T) {
	file, err := os.Open("testdata/marker_messages.csv")
	require.NoError(t, err)
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)

	for _, row := range rows[1:] {
		addressSize, _ := strconv.Atoi(row[1])
		codec := roland.Codec{DeviceID: 0x10, ModelID: consoletest.ParseHex(row[0])[0], AddressSize: addressSize}

		decoded, err := codec.Decode(consoletest.ParseHex(row[2]))

		require.NoError(t, err)
		assert.Equal(t, row[2], formatHex(codec.EncodeDataSet(decoded.Address, decoded.Data)))
	}
}

func TestEncodingsMatchThePrintedValues(t *testing.T) {
	for _, vector := range []struct {
		encoding roland.Encoding
		bytes    string
		raw      int
	}{
		{roland.EncodingS14, "40 00", -8192},
		{roland.EncodingS14, "7F 7F", -1},
		{roland.EncodingS14, "00 00", 0},
		{roland.EncodingS14, "3F 7F", 8191},
		{roland.EncodingS14, "12 34", 2356},
		{roland.EncodingNibble32, "00 00 00 00 0A 03 09 0D", 41885},
		{roland.EncodingNibble32, "00 00 00 00 00 04 0E 0A", 1258},
		{roland.EncodingNibble32, "01 0E 0E 06 02 07 03 08", 518399800},
	} {
		assert.Equal(t, vector.bytes, formatHex(vector.encoding.Encode(roland.Value{Raw: vector.raw})))
		assert.Equal(t, vector.raw, vector.encoding.Decode(consoletest.ParseHex(vector.bytes)).Raw)
	}
}

func TestDecodeNamesABadChecksum(t *testing.T) {
	_, err := vs2480Codec.Decode(consoletest.ParseHex("F0 41 10 00 40 12 04 22 00 06 00 00 55 F7"))

	assert.EqualError(t, err, "decode SysEx: checksum 0x55, expected 0x54")
}

func TestDecodeSetsAsideAnotherModelsMessage(t *testing.T) {
	_, err := vs2480Codec.Decode(consoletest.ParseHex("F0 41 10 00 61 12 02 09 01 00 02 72 F7"))

	assert.ErrorIs(t, err, roland.ErrOtherDevice)
}
