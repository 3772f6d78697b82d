package hub_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

func TestBridgeSurvivesRandomConsoleMessagesAndModelSwaps(t *testing.T) {
	for seed, model := range roland.ListModels() {
		t.Run(model.ID, func(t *testing.T) {
			bridgetest.Run(t, bridgetest.Options{ModelID: model.ID}, func(t *testing.T, harness *bridgetest.Harness) {
				random := rand.New(rand.NewPCG(uint64(seed), 1))
				engineer, musician := harness.Join(hub.Engineer, "engineer"), harness.Join(hub.Musician, "musician")
				engineer.Call("view", bridgetest.Payload{"section": "fxReturns"})
				for step := range 400 {
					if step%200 == 199 {
						harness.Console.Unplug()
						harness.Console = consoletest.New(pickElement(random, roland.ListModels()).ID, 4)
						harness.Console.Plug(harness.Hub.Console)
					}
					harness.Console.Transmit(buildRandomMessage(random, harness.Console))
					sendRandomRequest(random, harness.Console.Profile, engineer, musician)
					bridgetest.Wait(time.Duration(random.IntN(100)) * time.Millisecond)
				}
				bridgetest.Wait(20 * time.Second)

				_, problems := harness.Hub.Summarize()
				for _, problem := range problems {
					assert.NotEqual(t, hub.CodeInternalError, problem.Code, problem.Message)
				}
				assert.Equal(t, "connected", engineer.GetStatus()["consoleState"])
			})
		})
	}
}

func pickElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

func buildRandomMessage(random *rand.Rand, fake *consoletest.Console) []byte {
	data := make([]byte, 2+random.IntN(12))
	limit := pickElement(random, []int{2, 16, 128})
	for index := range data {
		data[index] = byte(random.IntN(limit))
	}
	switch random.IntN(6) {
	case 0:
		return append([]byte{byte(0x80 + random.IntN(0x80))}, data...)
	case 1:
		return []byte{midi.StatusQuarterFrame, data[0], midi.StatusKeyPressure | 0x0F, data[0], data[1]}
	case 2:
		return midi.EncodeMMC(midi.BroadcastDeviceID, pickElement(random, []midi.MMCCommand{midi.MMCStop, midi.MMCPlay, midi.MMCLocate, midi.MMCRecordStrobe}), data[2:]...)
	case 3:
		return fake.Codec.EncodeDataSet(fake.Profile.Markers.ArgumentAddress, data)
	}
	if len(fake.Profile.Parameters) == 0 {
		return data
	}
	parameter := pickElement(random, fake.Profile.Parameters)
	if parameter.Block == nil {
		return midi.EncodeControlChange(parameter.Controller.Channel, parameter.Controller.Number, data[0])
	}
	fake.StoreBytes(parameter.Address, data)
	return fake.Codec.EncodeDataSet(parameter.Address, data)
}

func sendRandomRequest(random *rand.Rand, profile *roland.Profile, engineer, musician *bridgetest.Client) {
	number := 1 + random.IntN(8)
	switch random.IntN(40) {
	case 0:
		musician.Request("monitor", bridgetest.Payload{"action": "claim", "name": "Singer", "auxBusId": number, "meChannelIds": []string{"inputs.1"}})
	case 1, 2:
		musician.Request("monitor", bridgetest.Payload{"action": "set", "bandLevel": random.IntN(128)})
	case 3:
		engineer.Request("effect", bridgetest.Payload{"action": "selectPreset", "processor": number, "number": random.IntN(250)})
	case 4:
		engineer.Request("scene", bridgetest.Payload{"action": "recallConsole", "number": number, "isConfirmed": true})
	case 5:
		engineer.Request("transport", bridgetest.Payload{"action": pickElement(random, []string{"play", "stop", "record", "listMarkers"})})
	case 6, 7:
		engineer.TrySet(fmt.Sprintf("inputs.%d.linkedTo", number), fmt.Sprint("inputs.", roland.GetPartnerNumber(number)))
	case 8, 9:
		engineer.TrySet(fmt.Sprintf("aux.%d.%s", number, pickElement(random, []string{"mute", "solo", "preFader"})), random.IntN(2) == 0)
	default:
		if len(profile.Parameters) > 0 {
			engineer.TrySet(pickElement(random, profile.Parameters).Path, pickElement(random, []any{true, false, random.IntN(200) - 50, "off", nil}))
		}
	}
}
