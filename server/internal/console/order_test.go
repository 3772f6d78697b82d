package console_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/console"
)

func TestIncreaseDoesNotOvertakeItsOwnersDecreasesInASharedDataSet(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.writeAs(console.ClassMusician, "drummer", append(listFaderWrites("tracks", 1, 8, -100), "inputs.1.sends.6", 0)...)
		h.writeAs(console.ClassMusician, "singer", "inputs.1.sends.5", 0)
		wait(settleDuration)

		paths := h.fake.ListWrittenPaths()
		assert.Equal(t, "inputs.1.sends.6", paths[len(paths)-1])
	})
}

func TestResentIncreaseWaitsForItsOwnersDecreases(t *testing.T) {
	runSynced(t, "vs-2480", func(t *testing.T, h *harness) {
		h.loseWrites(1)
		h.writeAs(console.ClassBulk, "recall", "inputs.1.sends.6", 0)
		wait(100 * time.Millisecond)
		for step := 1; step <= 4; step++ {
			h.writeAs(console.ClassBulk, "recall", listFaderWrites("tracks", 1, 24, -step)...)
			wait(500 * time.Millisecond)
		}
		wait(syncDuration)

		paths := h.fake.ListWrittenPaths()
		assert.Equal(t, len(paths)-1, slices.Index(paths, "inputs.1.sends.6"))
	})
}
