package monitor_test

import (
	"fmt"
	"math/rand/v2"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/roland"
)

const (
	seedCount  = 4
	eventCount = 400
)

// actionsByEvent holds engineers' actions as well as musicians'. It omits those that change which bus is the musician's own.
var actionsByEvent = map[string][]string{
	"monitor": {
		"set", "add", "save", "recall", "rename", "delete", "restore", "copyMainMix", "dismissRestore",
		"assign", "release", "configure", "muteAll", "restoreAll", "applySetup", "answerTakeover",
	},
	"mixer":     {"clearSolo", "paste"},
	"scene":     {"store", "recall"},
	"project":   {"create", "open"},
	"transport": {"play", "record", "stop"},
	"history":   {"undo", "redo"},
}

func pick[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func generateValue(random *rand.Rand) any {
	return pick(random, []any{random.IntN(128), random.IntN(128), random.Float64()*400 - 200, true, false, nil, "inputs.2", 1e300})
}

func generateChannelID(random *rand.Rand) string {
	return fmt.Sprintf("%s.%d", pick(random, []string{"inputs", "inputs", "tracks", "fxReturns", "aux", "dcas"}), random.IntN(6))
}

func generateEvent(random *rand.Rand, parameters []*roland.Parameter, mixIDs []any) (string, payload) {
	switch event := pick(random, []string{"set", "set", "monitor", "monitor", "monitor", "mixer", "scene", "project", "transport", "history"}); event {
	case "set":
		field := pick(random, []string{"sends", "sends", "sendsDb", "sendOn", "sendPans"})
		paths := []string{
			pick(random, parameters).Path, generateChannelID(random) + ".linkedTo", "dcas.1.fader", "muteGroups.1.on",
			fmt.Sprintf("%s.%s.%d", generateChannelID(random), field, 3+random.IntN(6)),
			fmt.Sprintf("inputs.%d.%s.5", 1+random.IntN(6), field),
		}
		return event, payload{"path": pick(random, paths), "v": generateValue(random), "isConfirmed": true}
	default:
		return event, payload{
			"action": pick(random, actionsByEvent[event]), "isConfirmed": true, "name": "Singer", "musicianCount": 1,
			"auxBusId": pick(random, []int{0, 0, 0, 5, 7, 1}), "id": pick(random, mixIDs),
			"meLevel": random.IntN(200), "bandLevel": random.IntN(128),
			"trims": payload{generateChannelID(random): random.IntN(200) - 100}, "channelIds": []string{generateChannelID(random)},
		}
	}
}

func TestMusicianChangesNothingOutsideTheirOwnSends(t *testing.T) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			isStereo := seed%2 == 1
			ownPaths := regexp.MustCompile(`^(inputs|tracks|fxReturns)\.\d+\.(sends|sendOn)\.5$`)
			if isStereo {
				ownPaths = regexp.MustCompile(`^(inputs|tracks|fxReturns)\.\d+\.((sends|sendOn)\.[56]|sendPans\.3)$`)
			}
			runBridge(t, map[string]int{"auxPairs.3.linked": roland.ConvertBoolToRaw(isStereo)}, func(t *testing.T, h *harness) {
				singer, mixIDs := prepareLinksAndMixes(h)
				before, random := h.Console.TakeSnapshot(), rand.New(rand.NewPCG(seed, seed))
				h.Console.ClearMessages()
				for range eventCount {
					singer.Request(generateEvent(random, h.Console.Profile.Parameters, mixIDs))
					bridgetest.Wait(time.Duration(random.IntN(80)) * time.Millisecond)
				}
				bridgetest.Wait(longSettleDuration)

				require.NotEmpty(t, h.Console.ListWrittenPaths())
				for _, message := range h.Console.ListMessages() {
					require.True(t, message.IsRequest || len(message.Paths) > 0 || strings.HasPrefix(message.Hex(), "F0 7E"), "command %s", message.Hex())
					for _, path := range message.Paths {
						require.Regexp(t, ownPaths, path)
					}
				}
				for path, value := range h.Console.TakeSnapshot() {
					assert.True(t, value == before[path] || ownPaths.MatchString(path), path)
				}
			})
		})
	}
}

// prepareLinksAndMixes links and groups channels, and returns a musician on bus 5 with the
// ids of a mix that they saved on another bus and of another musician's mix.
func prepareLinksAndMixes(h *harness) (singer *client, mixIDs []any) {
	engineer := joinEngineer(h)
	engineer.Set("inputs.1.linkedTo", "inputs.2")
	for _, channelID := range []string{"inputs.3", "inputs.4"} {
		engineer.Set(channelID+".dcaIds", []int{1})
		engineer.Set(channelID+".muteGroupIds", []int{1})
	}
	singer = claimBus(h, "Singer", 7)
	mixIDs = append(mixIDs, callAction(singer, "save", payload{"name": "On bus 7"})["id"])
	callAction(singer, "claim", payload{"auxBusId": 5, "name": "Singer"})
	mixIDs = append(mixIDs, callAction(claimBus(h, "Drums", 7), "save", payload{"name": "Drums"})["id"])
	h.Settle()
	return singer, mixIDs
}

func TestOtherBusesAndEngineerPathsAreForbidden(t *testing.T) {
	runBridge(t, nil, func(t *testing.T, h *harness) {
		singer := claimBus(h, "Singer", 5)
		for _, path := range []string{"inputs.1.sends.6", "inputs.1.sendOn.6", "inputs.1.fader", "aux.5.fader", "aux.5.preFader", "master.fader", "nothing"} {
			assert.Equal(t, "forbidden", singer.TrySet(path, 1), path)
		}
		assert.Equal(t, "forbidden", tryAction(singer, "set", payload{"auxBusId": 6, "meLevel": 1}))
		assert.Equal(t, "forbidden", tryAction(singer, "release", payload{"auxBusId": 5}))
	})
}
