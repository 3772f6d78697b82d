package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
)

type (
	payload = bridgetest.Payload
	views   = map[string]any
)

type fixture struct {
	*bridgetest.Harness
	engineer *bridgetest.Client
}

// runWithModel starts a console that holds initial, and joins an engineer.
func runWithModel(t *testing.T, modelID string, initial views, test func(*testing.T, fixture)) {
	t.Helper()
	prepare := func(fake *consoletest.Console) {
		for path, view := range initial {
			fake.SetView(path, view)
		}
	}
	bridgetest.Run(t, bridgetest.Options{ModelID: modelID, Prepare: prepare}, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, fixture{harness, harness.Join(hub.Engineer, "engineer")})
	})
}

func runWith(t *testing.T, initial views, test func(*testing.T, fixture)) {
	t.Helper()
	runWithModel(t, "vs-2480", initial, test)
}

func (f fixture) listWrittenPaths() []string {
	f.Settle()
	return f.Console.ListWrittenPaths()
}

func (f fixture) listSourceIDs(destinationID string) []string {
	var sourceIDs []string
	for _, source := range f.engineer.Call("routing", payload{"action": "listSources", "destinationId": destinationID})["sources"].([]any) {
		sourceIDs = append(sourceIDs, source.(payload)["sourceId"].(string))
	}
	return sourceIDs
}

func TestPatchWritesItsOwnParameters(t *testing.T) {
	linked := views{"inputs.1.consoleLink": true, "inputs.2.consoleLink": true}
	for name, testCase := range map[string]struct {
		initial  views
		path     string
		value    any
		expected []string
	}{
		"jacks patch in pairs":             {nil, "inputs.4.source", "rbus1.2", []string{"inputs.3.source", "inputs.4.source"}},
		"a second channel joins a track":   {views{"inputs.1.recordTrack": "tracks.5"}, "inputs.2.recordTrack", "tracks.5", []string{"inputs.2.recordTrack"}},
		"linked channels share an insert":  {linked, "inputs.2.inserts.1", "insert", []string{"inputs.1.inserts.1", "inputs.2.inserts.1"}},
		"linked channels share a bus":      {linked, "inputs.1.dirSends.3", true, []string{"inputs.1.dirSends.3", "inputs.2.dirSends.3"}},
		"linked channels keep own tracks":  {linked, "inputs.1.recordTrack", "tracks.9", []string{"inputs.1.recordTrack"}},
		"two channels share an effect":     {views{"inputs.1.inserts.2": "left"}, "tracks.7.inserts.2", "right", []string{"tracks.7.inserts.2"}},
		"an absent effect can be removed":  {views{"inputs.1.inserts.8": "insert"}, "inputs.1.inserts.8", "off", []string{"inputs.1.inserts.8"}},
		"surround leaves DIR pairs usable": {views{"outputs.surround": true}, "outputs.auxA.source", "dirPairs.1", []string{"outputs.auxA.source"}},
	} {
		t.Run(name, func(t *testing.T) {
			runWith(t, testCase.initial, func(t *testing.T, f fixture) {
				f.engineer.Set(testCase.path, testCase.value)

				assert.ElementsMatch(t, testCase.expected, f.listWrittenPaths())
				assert.Equal(t, testCase.value, f.Console.GetView(testCase.path))
			})
		})
	}
}

func TestIllegalPatchIsRefusedWithItsReason(t *testing.T) {
	for name, testCase := range map[string]struct {
		initial  views
		path     string
		value    any
		expected string
	}{
		"insert of an absent effect": {nil, "inputs.1.inserts.5", "insert", "effectAbsent"},
		"source of an absent effect": {nil, "fxReturns.5.source", "aux.1", "effectAbsent"},
		"mono insert while linked":   {views{"tracks.1.consoleLink": true}, "tracks.2.inserts.1", "left", "linkedChannel"},
		"track into itself":          {nil, "tracks.3.recordTrack", "tracks.3", "feedback"},
		"effect into its own bus":    {views{"fxReturns.1.source": "dirs.2"}, "fxReturns.1.dirSends.2", true, "feedback"},
		"loop through two effects": {
			views{"fxReturns.1.dirSends.1": true, "fxReturns.2.source": "dirs.1", "fxReturns.2.sendOn.3": true, "fxReturns.2.sends.3": 100.0},
			"fxReturns.1.source", "aux.3", "feedback",
		},
		"surround bus":     {views{"outputs.surround": true}, "outputs.phones1.source", "auxPairs.3", "surround"},
		"track direct out": {views{"outputs.trackDirect": true}, "outputs.phones1.source", "monitor", "trackDirect"},
	} {
		t.Run(name, func(t *testing.T) {
			runWith(t, testCase.initial, func(t *testing.T, f fixture) {
				response := f.engineer.Request("set", payload{"path": testCase.path, "v": testCase.value})

				assert.Equal(t, payload{"error": "illegal_patch", "reason": testCase.expected}, response)
				assert.Empty(t, f.listWrittenPaths())
			})
		})
	}
}

func TestSourceOutsideTheChartIsRefused(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		assert.Equal(t, "invalid_request", f.engineer.TrySet("outputs.phones1.source", "inputs.1"))
	})
}

func TestInsertOfAnEffectInUseAsksFirst(t *testing.T) {
	runWith(t, views{"inputs.1.inserts.2": "left"}, func(t *testing.T, f fixture) {
		response := f.engineer.Request("set", payload{"path": "master.inserts.2", "v": "insert"})

		assert.Equal(t, payload{"error": "confirmation_required", "reason": "effectInUse", "channelIds": []any{"inputs.1"}, "effectNumber": 2.0}, response)
	})
}

func TestConfirmedInsertLeavesTheOtherChannelFirst(t *testing.T) {
	runWith(t, views{"inputs.1.inserts.2": "left"}, func(t *testing.T, f fixture) {
		f.engineer.Call("set", payload{"path": "master.inserts.2", "v": "insert", "isConfirmed": true})

		assert.Equal(t, []string{"inputs.1.inserts.2", "master.inserts.2"}, f.listWrittenPaths())
	})
}

func TestOneUndoRevertsBothJacks(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		expected := f.Console.TakeSnapshot()
		f.engineer.Set("inputs.1.source", "analog.5")
		f.Settle()

		f.engineer.Call("history", payload{"action": "undo"})
		f.Settle()

		assert.Equal(t, expected, f.Console.TakeSnapshot())
	})
}

func TestTrackIsOfferedEveryOtherChannelAndBus(t *testing.T) {
	const inputCount, otherTrackCount, effectCount, busCount = 24, 23, 4, 16
	runWith(t, nil, func(t *testing.T, f fixture) {
		sourceIDs := f.listSourceIDs("tracks.3")

		assert.Len(t, sourceIDs, inputCount+otherTrackCount+effectCount+busCount)
		assert.NotContains(t, sourceIDs, "tracks.3")
	})
}

func TestOnlyInstalledEffectsAreOfferedAsInserts(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		assert.Equal(t, []string{"fxReturns.1", "fxReturns.2", "fxReturns.3", "fxReturns.4"}, f.listSourceIDs("master.inserts"))
	})
}

func TestDerivedModelOffersNoJacksOrOutputs(t *testing.T) {
	runWithModel(t, "vs-2400cd", nil, func(t *testing.T, f fixture) {
		assert.Empty(t, f.listSourceIDs("inputs.1"))
		assert.Empty(t, f.listSourceIDs("outputs.phones1"))
		assert.Contains(t, f.listSourceIDs("tracks.1"), "inputs.1")
	})
}

func TestMusicianCannotPatch(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		assert.Equal(t, "forbidden", f.Join(hub.Musician, "musician").TrySet("outputs.phones1.source", "monitor"))
	})
}
