package realtime

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBudgetAllowsAThousandEventsEachSecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget := newEventBudget(1, 1)
		for range 2 {
			for range 1000 {
				require.Nil(t, budget.spend(60))
			}
			assert.Equal(t, eventRateLimit, budget.spend(60))
			time.Sleep(time.Second)
		}
	})
}

func TestBudgetAllows256KilobytesEachSecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget := newEventBudget(1, 1)
		for range 4 {
			require.Nil(t, budget.spend(64<<10))
		}

		assert.Equal(t, byteRateLimit, budget.spend(1))
	})
}

func TestSustainedFloodIsReadAtTwiceTheLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		throttle := newEventBudget(throttleRateFactor, throttleBurstFactor)
		startedAt := time.Now()

		for range 8000 + 20_000 {
			require.NoError(t, throttle.wait(t.Context(), 60))
		}

		assert.InDelta(t, 10, time.Since(startedAt).Seconds(), 0.01)
	})
}
