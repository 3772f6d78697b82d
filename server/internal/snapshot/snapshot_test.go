package snapshot_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

func decodeSnapshot(t *testing.T, text string) (decoded snapshot.Snapshot) {
	require.NoError(t, json.Unmarshal([]byte(text), &decoded))
	return decoded
}

func TestFillFromTakesOnlyUnknownValues(t *testing.T) {
	current := decodeSnapshot(t, `{"modelId":"vs-1680","channels":{"inputs.*.fader":[null,20]}}`)
	earlier := decodeSnapshot(t, `{"modelId":"vs-1680","channels":{"inputs.*.fader":[1,2,3],"master.fader":[4]}}`)

	expected := decodeSnapshot(t, `{"modelId":"vs-1680","channels":{"inputs.*.fader":[1,20,3],"master.fader":[4]}}`)
	assert.True(t, expected.Equals(current.FillFrom(earlier)))
}

func TestFillFromNeverMixesParametersOfTwoAlgorithms(t *testing.T) {
	current := decodeSnapshot(t, `{"modelId":"vs-2480","effects":{"1":{"algorithm":2,"params":[1]}}}`)
	earlier := decodeSnapshot(t, `{"modelId":"vs-2480","effects":{"1":{"algorithm":1,"params":[0,0,0,350]}}}`)

	assert.True(t, current.Equals(current.FillFrom(earlier)))
}

func TestSnapshotIsWithinOneThatAddsParameters(t *testing.T) {
	older := decodeSnapshot(t, `{"modelId":"vs-2480","channels":{"master.fader":[0]}}`)
	newer := decodeSnapshot(t, `{"modelId":"vs-2480","channels":{"master.fader":[0],"master.pan":[64]}}`)

	assert.True(t, older.IsWithin(newer))
	assert.False(t, newer.IsWithin(older))
}

func TestKeyOrderOfStoredValueDoesNotMatter(t *testing.T) {
	assert.True(t, snapshot.IsSameValue([]byte(`{"position":90,"level":60}`), []byte("{\n\t\"level\": 60, \"position\": 90}")))
}

// A backup must restore whatever any model can store, and 2,000 scenes must leave room for the other records.
func TestLargestSnapshotOfEveryModelIsValidAndCompact(t *testing.T) {
	const maxEncodedBytes = 30_000
	for _, model := range roland.ListModels() {
		for _, kind := range snapshot.Kinds {
			largest := snapshot.Snapshot{ModelID: model.ID}
			for _, parameter := range model.LoadProfile().Parameters {
				switch {
				case !kind.Holds(parameter):
				case parameter.Kind == roland.KindChoice:
					largest.SetRaw(parameter, parameter.Choices[0].Raw)
				case parameter.MinRaw < 0:
					largest.SetRaw(parameter, parameter.MinRaw)
				default:
					largest.SetRaw(parameter, parameter.MaxRaw)
				}
			}
			encoded, err := json.Marshal(largest)

			require.NoError(t, err)
			assert.NoError(t, largest.Validate(kind), "%s %s", model.ID, kind)
			assert.Less(t, len(encoded), maxEncodedBytes, "%s %s", model.ID, kind)
		}
	}
}
