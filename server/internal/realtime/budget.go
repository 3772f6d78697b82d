package realtime

import (
	"context"
	"time"

	"golang.org/x/time/rate"
)

// The limits on what one client sends.
const (
	maxEventBytes      = 64 << 10
	maxEventsPerSecond = 1000
	maxBytesPerSecond  = 256 << 10
	// Each auth costs a snapshot and may cost a disk write.
	maxAuthsPerSecond = 2
	maxAuthBurst      = 12
)

// A client beyond its limits still gets a refusal for each event, at once for
// a burst of throttleBurstFactor times the limits. After that the server reads
// it at throttleRateFactor times the limits, which bounds the CPU that it costs.
const (
	throttleRateFactor  = 2
	throttleBurstFactor = 8
)

var (
	eventSizeLimit = &limit{"eventBytes", maxEventBytes}
	eventRateLimit = &limit{"eventsPerSecond", maxEventsPerSecond}
	byteRateLimit  = &limit{"bytesPerSecond", maxBytesPerSecond}
	authRateLimit  = &limit{"authsPerSecond", maxAuthsPerSecond}
)

// eventBudget is a pair of token buckets, for events and for their bytes.
type eventBudget struct {
	events *rate.Limiter
	bytes  *rate.Limiter
}

// newEventBudget scales the per-second limits into a rate and a burst.
func newEventBudget(rateFactor, burstFactor int) *eventBudget {
	return &eventBudget{
		events: rate.NewLimiter(rate.Limit(rateFactor*maxEventsPerSecond), burstFactor*maxEventsPerSecond),
		bytes:  rate.NewLimiter(rate.Limit(rateFactor*maxBytesPerSecond), burstFactor*maxBytesPerSecond),
	}
}

// spend counts one event and returns nil, or returns the limit that it exceeds.
func (b *eventBudget) spend(byteCount int) *limit {
	now := time.Now()
	switch {
	case !b.events.AllowN(now, 1):
		return eventRateLimit
	case !b.bytes.AllowN(now, byteCount):
		return byteRateLimit
	}
	return nil
}

// wait counts one event, and blocks until the budget covers it.
func (b *eventBudget) wait(ctx context.Context, byteCount int) error {
	if err := b.events.Wait(ctx); err != nil {
		return err
	}
	return b.bytes.WaitN(ctx, byteCount)
}
