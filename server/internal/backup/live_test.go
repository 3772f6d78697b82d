package backup_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/scene"
)

func TestBackupHoldsLiveMixBeforeAnyProject(t *testing.T) {
	var file []byte
	runBridge(t, func(_ *testing.T, f *fixture) {
		f.Engineer.Set("inputs.1.faderDb", -12.3)
		file = f.export()
	})
	runBridge(t, func(t *testing.T, f *fixture) {
		f.restore(file)
		require.Equal(t, []string{"Mix at backup"}, f.ListNames("scenes"))

		f.Recall(f.ListField("scenes", "id")[0], nil)

		assert.Equal(t, -123, f.Console.GetRaw("inputs.1.fader"))
	})
}

func TestRestoredLiveMixesStayWithinTheLimitOfAutomaticScenes(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		for range scene.MaxAutomaticCount + 2 {
			f.restore(f.export())
			bridgetest.Wait(time.Second)
		}

		assert.Len(t, f.ListNames("scenes"), scene.MaxAutomaticCount)
	})
}

func TestRestoreThatLiftsAMaximumRaisesNoSend(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		file := f.export()
		f.Engineer.Set("inputs.1.sendOn.5", true)
		f.Engineer.Set("inputs.1.sends.5", 80)
		f.Engineer.Call("monitor", payload{"action": "configure", "auxBusId": 5, "maxSend": 80})
		drummer := f.ClaimBus("Drummer", 5)
		drummer.Call("monitor", payload{"action": "set", "meLevel": 127})

		f.restore(file)
		drummer.Call("monitor", payload{"action": "set", "bandLevel": 99})

		assert.Equal(t, 80.0, f.Engineer.Get("inputs.1.sends.5"))
	})
}

func TestBackupRestoresMixesOfMusiciansWhoseNamesDifferOnlyInCase(t *testing.T) {
	runBridge(t, func(t *testing.T, f *fixture) {
		first, second := f.ClaimBus("İpek", 5), f.Join(hub.Musician, "second")
		for range monitor.MaxMixesPerMusician {
			first.Call("monitor", payload{"action": "save", "name": "Verse"})
		}
		first.Call("monitor", payload{"action": "leave"})
		second.Call("monitor", payload{"action": "claim", "auxBusId": 5, "name": "ipek"})
		second.Request("monitor", payload{"action": "save", "name": "Verse"})

		_, err := f.Backup.Preview(bytes.NewReader(f.export()))

		assert.NoError(t, err)
	})
}
