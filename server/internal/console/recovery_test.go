package console_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// rotationDuration lets the idle rotation read every block twice.
const rotationDuration = time.Minute

func TestLinkRecoversFromAnySequenceOfFaults(t *testing.T) {
	for _, model := range roland.ListModels() {
		for seed := range uint64(3) {
			t.Run(fmt.Sprint(model.ID, " seed ", seed), func(t *testing.T) {
				runSynced(t, model.ID, func(t *testing.T, h *harness) {
					random := rand.New(rand.NewPCG(seed, 1))
					for range 300 {
						h.takeRandomAction(random)
						wait(time.Duration(random.IntN(200)) * time.Millisecond)
					}
					h.fake.SetBehavior(consoletest.Behavior{})
					wait(rotationDuration)

					require.Equal(t, console.StateConnected, h.getState())
					assert.Empty(t, h.listStalePaths())
					assert.GreaterOrEqual(t, findShortestGap(h.listSysExMessages()), 25*time.Millisecond)
				})
			})
		}
	}
}

func (h *harness) takeRandomAction(random *rand.Rand) {
	profile := h.fake.Profile
	processor := profile.Processors[random.IntN(2)]
	change := console.EffectChange{Processor: processor, Class: console.ClassEngineer + console.Class(random.IntN(3))}
	paths := []string{"master.pan", "tracks.1.pan", "tracks.2.pan", "effects.1.params.2", "effects.2.params.3"}
	path, raw, algorithm := paths[random.IntN(len(paths))], 1+random.IntN(3), random.IntN(masteringAlgorithm)
	switch action := random.IntN(100); {
	case action < 6:
		h.fake.SetBehavior(buildRandomBehavior(random))
	case action < 7:
		h.fake.Unplug()
		wait(100 * time.Millisecond)
		h.fake.Plug(h.link)
	case action < 8:
		h.fake.Transmit(midi.EncodeMMC(midi.BroadcastDeviceID, midi.MMCReset))
	case action < 10:
		reason := []console.SyncReason{console.ReasonOwnerRequest, console.ReasonSceneRecall}[random.IntN(2)]
		h.loop.Call(func() { _ = h.link.Resync(reason) })
	case action < 15:
		h.loop.Call(func() { _ = h.link.SelectAlgorithm(change, algorithm) })
	case action < 18:
		h.loop.Call(func() { _ = h.link.SelectPatch(change, algorithm) })
	case action < 22 && processor.Algorithm != nil:
		h.fake.MovePanel(processor.Algorithm.Path, algorithm)
	case action < 40 && profile.FindParameter(path) != nil:
		h.fake.MovePanel(path, raw)
	default:
		_ = h.tryWrite(change.Class, "engineer", path, raw)
	}
}

func buildRandomBehavior(random *rand.Rand) consoletest.Behavior {
	lossRandom, lossPercent := rand.New(rand.NewPCG(random.Uint64(), 2)), random.IntN(3)*20
	return consoletest.Behavior{
		IsSilent:   random.IntN(8) == 0,
		EchoDelay:  time.Duration(random.IntN(3)) * 250 * time.Millisecond,
		ReplyDelay: time.Duration(random.IntN(4)) * 150 * time.Millisecond,
		PacketSize: random.IntN(3) * 64,
		IsLost:     func(consoletest.Message) bool { return lossRandom.IntN(100) < lossPercent },
	}
}

// listStalePaths returns the readable parameters whose value the bridge lacks or holds wrongly.
func (h *harness) listStalePaths() []string {
	expected := h.fake.TakeSnapshot()
	return query(h, func() (paths []string) {
		for _, parameter := range h.link.Profile().Parameters {
			isAbsent := parameter.Category == roland.CategoryEffect && parameter.Number > 4
			if parameter.Block == nil || isAbsent || parameter.Block.Role == roland.RoleEffectParameters && !h.isSlotReadable(parameter) {
				continue
			}
			if actual, isKnown := h.link.GetValue(parameter); !isKnown || actual != expected[parameter.Path] {
				paths = append(paths, parameter.Path)
			}
		}
		return paths
	})
}

func (h *harness) isSlotReadable(slot *roland.Parameter) bool {
	return h.link.GetEffectParameter(slot) != nil && !h.link.GetAlgorithm(h.link.Profile().Processors[slot.Number-1]).IsNRPNOnly
}

func (h *harness) listSysExMessages() (messages []consoletest.Message) {
	for _, message := range h.fake.ListMessages() {
		if message.Status() == midi.StatusSysEx {
			messages = append(messages, message)
		}
	}
	return messages
}
