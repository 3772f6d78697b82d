package realtime

import (
	"encoding/json"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Socket.IO packets, without Engine.IO's leading 4.
var malformedPackets = []string{
	``, `2`, `0`, `9`, `31[{}]`, `2[]`, `2[1,{}]`, `2{"t":"set"}`, `2["set",`, `2["set",{"v":1e}]`,
	`2/admin,["set",{}]`, `21-["set",{}]`, `599999999999999999-["set",{}]`, `299999999999999999999["set",{}]`,
	"2[\"set\",{\"v\":\"\xff\"}]", `2["s\"et",{}]`,
}

func TestDecodeEventReadsNameAckAndPayload(t *testing.T) {
	decoded, err := decodeEvent([]byte(`217["set",{"v":1},"ignored"]`))

	require.NoError(t, err)
	assert.Equal(t, event{eventHeader{name: "set", ackID: 17, needsAck: true}, []byte(`{"v":1}`)}, decoded)
}

func TestDecodeEventTreatsAMissingPayloadAsEmpty(t *testing.T) {
	for _, packet := range []string{`2["view"]`, `2["view",null]`} {
		decoded, err := decodeEvent([]byte(packet))
		require.NoError(t, err)
		assert.JSONEq(t, `{}`, string(decoded.payload))
	}
}

func TestDecodeEventRefusesMalformedPackets(t *testing.T) {
	for _, packet := range malformedPackets {
		_, err := decodeEvent([]byte(packet))
		assert.Error(t, err, "%q", packet)
	}
}

func FuzzDecodeEvent(f *testing.F) {
	f.Add([]byte(`20["set",{"path":"tracks.3.fader","v":96}]`))
	for _, packet := range malformedPackets {
		f.Add([]byte(packet))
	}
	f.Fuzz(func(t *testing.T, packet []byte) {
		if decoded, err := decodeEvent(packet); err == nil {
			assert.NotEmpty(t, decoded.name)
			assert.True(t, json.Valid(decoded.payload) && utf8.Valid(decoded.payload))
		}
	})
}
