package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/hub"
)

const musicianName = "Drummer"

var headphoneRouting = views{"outputs.auxA.source": "auxPairs.3"}

func (f fixture) claimBus(bus int) {
	f.Join(hub.Musician, "musician").Call("monitor", payload{"action": "claim", "auxBusId": bus, "name": musicianName, "meChannelIds": []string{"inputs.1"}})
}

func TestRepatchOfAClaimedBusNamesTheMusician(t *testing.T) {
	for path, value := range (views{"outputs.auxA.source": "master", "fxReturns.1.source": "aux.6", "aux.6.recordTrack": "tracks.2"}) {
		t.Run(path, func(t *testing.T) {
			runWith(t, headphoneRouting, func(t *testing.T, f fixture) {
				f.claimBus(6)

				response := f.engineer.Request("set", payload{"path": path, "v": value})

				assert.Equal(t, payload{"error": "confirmation_required", "reason": "claimedBus", "musicianNames": []any{musicianName}}, response)
				assert.Empty(t, f.listWrittenPaths())
			})
		})
	}
}

func TestConfirmedRepatchOfAClaimedBusIsWritten(t *testing.T) {
	runWith(t, headphoneRouting, func(t *testing.T, f fixture) {
		f.claimBus(6)

		f.engineer.Call("set", payload{"path": "outputs.auxA.source", "v": "master", "isConfirmed": true})

		assert.Equal(t, []string{"outputs.auxA.source"}, f.listWrittenPaths())
	})
}

func TestSecondOutputForAClaimedBusNeedsNoConfirmation(t *testing.T) {
	runWith(t, headphoneRouting, func(t *testing.T, f fixture) {
		f.claimBus(6)

		assert.Empty(t, f.engineer.TrySet("outputs.phones2.source", "auxPairs.3"))
	})
}

func TestProfileThatRepatchesAClaimedBusAsksFirst(t *testing.T) {
	runWith(t, nil, func(t *testing.T, f fixture) {
		id := f.saveProfile("Mixdown")
		f.engineer.Set("outputs.auxA.source", "auxPairs.3")
		f.claimBus(6)

		assert.Equal(t, []any{musicianName}, f.requestProfile("preview", id)["musicianNames"])
		assert.Equal(t, "claimedBus", f.requestProfile("load", id)["reason"])
	})
}
