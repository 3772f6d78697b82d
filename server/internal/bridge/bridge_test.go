package bridge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/bridge/bridgetest"
	"longthrow/server/internal/console/consoletest"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

func TestEveryModelConnectsWithoutAWrite(t *testing.T) {
	for _, model := range roland.ListModels() {
		t.Run(model.ID, func(t *testing.T) {
			bridgetest.Run(t, bridgetest.Options{ModelID: model.ID}, func(t *testing.T, harness *bridgetest.Harness) {
				harness.Replug()

				status := harness.Join(hub.Engineer, "a").GetStatus()
				assert.Equal(t, "connected", status["consoleState"])
				assert.Equal(t, model.Name, status["model"])
				assert.Empty(t, harness.Console.ListWrittenPaths())
			})
		})
	}
}

func TestSwappedConsoleLeavesNoValueOfTheOldModel(t *testing.T) {
	bridgetest.Run(t, bridgetest.Options{}, func(t *testing.T, harness *bridgetest.Harness) {
		engineer := harness.Join(hub.Engineer, "a")

		harness.Console = consoletest.New("vs-890", 2)
		harness.Replug()

		state := engineer.GetState()
		for _, path := range []string{"tracks.1.fader", "tracks.1.faderDb", "tracks.24.pan", "song.name", "effects.4.algorithm"} {
			assert.NotContains(t, state, path)
		}
	})
}
