package console_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console"
	"longthrow/server/internal/console/consoletest"
)

func TestBridgeAndConsoleAgreeAfterAnyInterleaving(t *testing.T) {
	paths := []string{"inputs.1.fader", "inputs.1.sends.1", "inputs.1.sends.2", "inputs.2.fader", "tracks.9.fader", "master.fader", "aux.1.fader"}
	for seed := range uint64(20) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
				random, lossRandom := rand.New(rand.NewPCG(seed, 1)), rand.New(rand.NewPCG(seed, 2))
				h.fake.SetBehavior(consoletest.Behavior{
					EchoDelay:  time.Duration(random.IntN(3)) * 250 * time.Millisecond,
					ReplyDelay: time.Duration(random.IntN(3)) * 110 * time.Millisecond,
					IsLost:     func(consoletest.Message) bool { return lossRandom.IntN(10) == 0 },
				})
				for range 300 {
					path, raw := paths[random.IntN(len(paths))], -random.IntN(4)
					switch random.IntN(8) {
					case 0:
						h.fake.MovePanel(path, raw)
					case 1:
						h.loop.Call(func() { h.link.CancelWrites(console.ClassBulk, "0") })
					default:
						h.writeAs(console.ClassEngineer+console.Class(random.IntN(3)), fmt.Sprint(random.IntN(2)), path, raw)
					}
					wait(time.Duration(random.IntN(60)) * time.Millisecond)
				}
				h.fake.SetBehavior(consoletest.Behavior{})
				wait(syncDuration)

				for _, path := range paths {
					assert.Equal(t, h.fake.GetRaw(path), h.getRaw(path), path)
				}
				assert.GreaterOrEqual(t, findShortestGap(h.fake.ListMessages()), 25*time.Millisecond)
			})
		})
	}
}
