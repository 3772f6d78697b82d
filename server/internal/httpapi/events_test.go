package httpapi

import (
	"encoding/json"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/realtime/realtimetest"
)

func TestCoreEventsMatchTheirSchemas(t *testing.T) {
	specification, err := loadSpecification()
	require.NoError(t, err)
	client := realtimetest.Dial(t, startFixture(t).url)

	payloads := map[string]realtimetest.Object{
		"StatusEvent":   client.ReadEvent("status"),
		"AuthResult":    client.Request("auth", realtimetest.Object{"role": "engineer"}),
		"StateEvent":    client.ReadEvent("state"),
		"FailureResult": client.Request("set", realtimetest.Object{"path": "tracks.3.fader", "v": 96}),
		"ErrorEvent":    client.ReadEvent("error"),
	}

	for schemaName, payload := range payloads {
		assert.NoError(t, specification.Components.Schemas[schemaName].Value.VisitJSON(payload), schemaName)
	}
}

// FuzzEventPayload sends any JSON to every feature of the bridge, in both roles.
func FuzzEventPayload(f *testing.F) {
	events := []string{"set", "view", "auth", "mixer", "history", "effect", "monitor", "transport", "routing", "project", "scene"}
	for index := range events {
		for _, payload := range []string{
			`[]`, `"text"`, `{"action":7}`, `{"action":"recall","id":null}`, `{"action":"create","name":"\u0000"}`,
			`{"path":"inputs.99999999999999999999.name","v":{}}`, `{"path":"dcas.0.fader","v":1e999}`,
			`{"action":"claim","auxBusId":-1,"meChannelIds":[""]}`, `{"section":"inputs","channelIds":["x.1",null]}`,
		} {
			f.Add(uint8(index), payload)
		}
	}
	url := startFixture(f).url
	f.Fuzz(func(t *testing.T, eventIndex uint8, payload string) {
		if !json.Valid([]byte(payload)) || !utf8.ValidString(payload) {
			t.Skip("FuzzDecodeEvent covers packets that are not JSON")
		}
		for _, role := range []string{"engineer", "musician"} {
			result := realtimetest.Join(t, url, role).Request(events[int(eventIndex)%len(events)], json.RawMessage(payload))
			assert.NotEqual(t, "internal_error", result["error"], role)
		}
	})
}
