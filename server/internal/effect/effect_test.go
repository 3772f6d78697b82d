package effect_test

import (
	"encoding/csv"
	"fmt"
	"os"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	reverb           = 0
	graphicEQ        = 24
	voiceTransformer = 27
	reverbPreset     = 0
)

func runEngineer(t *testing.T, options bridgetest.Options, test func(*testing.T, *bridgetest.Harness, *bridgetest.Client)) {
	bridgetest.Run(t, options, func(t *testing.T, harness *bridgetest.Harness) {
		test(t, harness, harness.Join(hub.Engineer, "engineer"))
	})
}

func requestSelection(engineer *bridgetest.Client, action string, processor, number int) bridgetest.Payload {
	return engineer.Request("effect", bridgetest.Payload{"action": action, "processor": processor, "number": number})
}

// The rows of limits.csv give, from the chart, each parameter's address on processor 1 and the bytes of its limits.
func TestEveryParameterReachesItsLimitsAtTheChartsAddress(t *testing.T) {
	file, err := os.Open("testdata/limits.csv")
	require.NoError(t, err)
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows[1:], 827)

	runEngineer(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		for _, row := range rows[1:] {
			algorithm, _ := strconv.Atoi(row[0])
			index, _ := strconv.Atoi(row[1])
			if index == 0 {
				require.Empty(t, requestSelection(engineer, "selectAlgorithm", 1, algorithm))
			}
			parameter := harness.Console.Profile.Effects.Algorithms[algorithm].FindParameter(index)
			path := "effects.1.params." + row[1]
			for _, limit := range []struct {
				raw   int
				bytes string
			}{{parameter.MaxRaw, row[4]}, {parameter.MinRaw, row[3]}} {
				harness.Console.ClearMessages()
				if parameter.Name == "Delay: Delay Time" || parameter.Name == "Delay RSS: Delay Time" {
					zeroShift(harness, engineer, algorithm)
				}
				engineer.Set(path, parameter.ConvertToView(roland.Value{Raw: limit.raw}))
				bridgetest.Wait(100 * time.Millisecond)

				messages := harness.Console.ListMessages()
				written := slices.IndexFunc(messages, func(message consoletest.Message) bool { return slices.Contains(message.Paths, path) })
				require.GreaterOrEqual(t, written, 0, "algorithm %d, %s", algorithm, parameter.Name)
				assert.Equal(t, row[2]+" "+limit.bytes, fmt.Sprintf("% X", []byte(messages[written].Message[6:12])), "algorithm %d, %s", algorithm, parameter.Name)
			}
		}
	})
}

// zeroShift frees the whole range of the algorithm's delay time.
func zeroShift(harness *bridgetest.Harness, engineer *bridgetest.Client, algorithm int) {
	for _, parameter := range harness.Console.Profile.Effects.Algorithms[algorithm].Parameters {
		if parameter.Name == "Delay: Shift" || parameter.Name == "Delay RSS: Shift" {
			engineer.Set(fmt.Sprint("effects.1.params.", parameter.Index), 0)
			bridgetest.Wait(100 * time.Millisecond)
		}
	}
}

func TestParameterIsSetAndShownInItsOwnUnit(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		requestSelection(engineer, "selectAlgorithm", 1, reverb)

		engineer.Set("effects.1.params.14", 2.5)
		harness.Settle()

		assert.Equal(t, 25, harness.Console.GetRaw("effects.1.params.14"))
		assert.Equal(t, 2.5, engineer.Get("effects.1.params.14"))
	})
}

func TestDelayTimeIsClampedToWhatTheShiftLeaves(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		engineer.Set("effects.1.params.3", -500)

		engineer.Set("effects.1.params.2", 1200)

		assert.Equal(t, 700.0, engineer.Get("effects.1.params.2"))
	})
}

func TestLinkedChannelBIsRefused(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		requestSelection(engineer, "selectAlgorithm", 1, graphicEQ)
		engineer.Set("effects.1.params.0", true)

		assert.Equal(t, "effect_restricted", engineer.TrySet("effects.1.params.16", 3))
	})
}

func TestOddOnlyAlgorithmIsRefusedOnAnEvenProcessor(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		assert.Equal(t, "oddProcessorOnly", requestSelection(engineer, "selectAlgorithm", 2, reverb)["reason"])
		assert.Equal(t, "oddProcessorOnly", requestSelection(engineer, "selectPreset", 2, reverbPreset)["reason"])
		assert.Equal(t, "effect_restricted", engineer.TrySet("effects.2.algorithm", "Reverb"))
	})
}

func TestAlgorithmIsRefusedAtASampleRateThatLacksIt(t *testing.T) {
	options := bridgetest.Options{Prepare: func(fake *consoletest.Console) { fake.SetView("song.sampleRate", "96000") }}
	runEngineer(t, options, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		assert.Equal(t, "sampleRate", requestSelection(engineer, "selectAlgorithm", 1, reverb)["reason"])
	})
}

func TestAlgorithmThatTakesTheWholeBoardDisablesTheNextProcessor(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		requestSelection(engineer, "selectAlgorithm", 1, voiceTransformer)

		assert.Equal(t, true, engineer.Get("effects.2.isDisabled"))
		assert.Equal(t, "effect_restricted", engineer.TrySet("effects.2.params.2", 10))
	})
}

func TestAbsentProcessorIsRefused(t *testing.T) {
	runEngineer(t, bridgetest.Options{EffectCount: 2}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		assert.Equal(t, "unsupported", requestSelection(engineer, "selectPreset", 3, reverbPreset)["error"])
	})
}

func TestSettingTheCurrentAlgorithmWritesNothing(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness, engineer *bridgetest.Client) {
		engineer.Set("effects.1.algorithm", "Delay")
		harness.Settle()

		assert.Empty(t, harness.Console.ListWrittenPaths())
	})
}

func TestPresetIsRefusedWhileTheConsoleWouldIgnoreIt(t *testing.T) {
	options := bridgetest.Options{Prepare: func(fake *consoletest.Console) { fake.SetView("settings.effectProgramChange", "Off") }}
	runEngineer(t, options, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		assert.Equal(t, "console_setting", requestSelection(engineer, "selectPreset", 1, reverbPreset)["error"])
	})
}

func TestPatchOfUnknownAlgorithmAsksFirstOnAnEvenProcessor(t *testing.T) {
	runEngineer(t, bridgetest.Options{ModelID: "vs-1680"}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		assert.Equal(t, "confirmation_required", requestSelection(engineer, "selectPreset", 2, 5)["error"])
	})
}

func TestCatalogListsEveryAlgorithmAndPreset(t *testing.T) {
	runEngineer(t, bridgetest.Options{}, func(t *testing.T, _ *bridgetest.Harness, engineer *bridgetest.Client) {
		catalog := engineer.Call("effect", bridgetest.Payload{"action": "getCatalog"})

		assert.Len(t, catalog["algorithms"], 36)
		assert.Len(t, catalog["presets"], 250)
	})
}
