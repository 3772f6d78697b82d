package eventloop_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"longthrow/server/internal/eventloop"
)

func runLoop(t *testing.T, test func(*testing.T, *eventloop.Loop)) {
	synctest.Test(t, func(t *testing.T) {
		loop := eventloop.New()
		go loop.Run(t.Context())
		test(t, loop)
	})
}

func TestCoalescedTaskRunsOnceAfterTheCurrentTask(t *testing.T) {
	runLoop(t, func(t *testing.T, loop *eventloop.Loop) {
		var order []string
		loop.Call(func() {
			request := loop.Coalesce(func() { order = append(order, "deferred") })
			request()
			request()
			order = append(order, "task")
		})
		synctest.Wait()

		assert.Equal(t, []string{"task", "deferred"}, order)
	})
}

func TestTimerThatFiredWhileTheLoopWasBusyCanStillBeStopped(t *testing.T) {
	runLoop(t, func(t *testing.T, loop *eventloop.Loop) {
		hasRun := false
		loop.Call(func() {
			timer := loop.NewTimer(func() { hasRun = true })
			timer.Reset(time.Second)
			time.Sleep(2 * time.Second)
			timer.Stop()
		})
		synctest.Wait()

		assert.False(t, hasRun)
	})
}

func TestBlockedJobDelaysNoTask(t *testing.T) {
	runLoop(t, func(t *testing.T, loop *eventloop.Loop) {
		startedAt := time.Now()
		loop.Call(func() {
			loop.Offload(func(context.Context) error {
				<-t.Context().Done()
				return nil
			}, func(error) {})
		})
		loop.Call(func() {})

		assert.Zero(t, time.Since(startedAt))
	})
}

func TestRunFinishesQueuedJobsBeforeItReturns(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loop, isSaved := eventloop.New(), false
		ctx, cancel := context.WithCancel(t.Context())
		loop.Offload(func(context.Context) error {
			time.Sleep(time.Second)
			isSaved = true
			return nil
		}, func(error) {})
		cancel()

		loop.Run(ctx)

		assert.True(t, isSaved)
	})
}
