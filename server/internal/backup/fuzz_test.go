package backup

import (
	"bytes"
	"encoding/json"
	"errors"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"longthrow/server/internal/hub"
)

const smallBackup = `{"format":"longthrow-backup","version":1,"createdAt":"2027-01-11T19:30:00Z","settings":{"port":8080},
"values":{"inputs.1.name":"Kick","safeChannelIds":["aux.5"],"consoleScenes.1.label":"Intro","monitorBuses.5":{"maxSend":90}},
"unassigned":{"routingProfiles":[{"id":"r","name":"Live","modelId":"vs-2480","patches":{"inputs.1.mainSend":true}}]},
"projects":[{"id":"p","name":"Gig","markers":[{"seconds":1.5,"name":"Verse"}],"layout":{"inputs.1.dcaIds":[1]},
"vTracks":{"modelId":"vs-2480","channels":{"tracks.*.activeVTrack":[3]}},
"scenes":[{"id":"s","name":"Verse","snapshot":{"modelId":"vs-1680","channels":{"inputs.*.fader":[0,null,-906]},
"effects":{"1":{"algorithm":1,"presetName":"Delay","params":[1]}},"values":{"dcas.1.fader":-30}}}],
"monitorMixes":[{"id":"m","name":"Loud","owner":"Drummer","auxBusId":5,"meChannelIds":["inputs.1"],"sources":{"inputs.1":{"base":9,"rawSend":-600}}}]}]}`

// checkRecord fails unless a record that the reader accepted can be written to a backup again.
func checkRecord(_ int, record Record) error {
	_, err := json.Marshal(record)
	return err
}

func TestFuzzSeedIsValidBackup(t *testing.T) {
	_, err := readFile(bytes.NewReader([]byte(smallBackup)), checkRecord)

	require.NoError(t, err)
}

func FuzzReadFile(f *testing.F) {
	released, err := os.ReadFile("testdata/v1/backup.json")
	require.NoError(f, err)
	for _, seed := range []string{smallBackup, string(released), "\ufeff{}", "\xff\xfe{\x00", `{"projects":[[{"version":2}]],"version":1}`, `{"version":1,"version":2}`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := readFile(bytes.NewReader(content), checkRecord)
		if err == nil {
			require.Equal(t, formatVersion, file.getSummary().Version)
			return
		}
		refusal, isRefusal := errors.AsType[*hub.Error](err)
		require.True(t, isRefusal, "error %v names no cause", err)
		require.Contains(t, []string{CodeTruncated, CodeForeign, CodeNewerVersion, CodeInvalid}, refusal.Code)
	})
}
