// Package eventloop runs all console and domain state on one goroutine, so that
// the rules need no locks and see events in one order.
package eventloop

import (
	"context"
	"errors"
)

const (
	taskQueueSize = 256
	jobQueueSize  = 128
)

// ErrOverloaded is passed to an Offload callback when the job queue is full.
var ErrOverloaded = errors.New("eventloop: job queue is full")

// ErrStopped is returned by Await once the loop has stopped.
var ErrStopped = errors.New("eventloop: the loop has stopped")

// Loop executes tasks one at a time. Post, Call and Await are for other goroutines;
// every other method must be called from a task, or before Run.
type Loop struct {
	tasks     chan func()
	jobs      chan func()
	stopped   chan struct{}
	deferred  []func()
	afterTask []func()
}

// New returns a loop that is ready to Run.
func New() *Loop {
	return &Loop{
		tasks:   make(chan func(), taskQueueSize),
		jobs:    make(chan func(), jobQueueSize),
		stopped: make(chan struct{}),
	}
}

// Run executes tasks until ctx ends, then waits for the queued Offload jobs.
func (l *Loop) Run(ctx context.Context) {
	jobsFinished := make(chan struct{})
	go func() {
		defer close(jobsFinished)
		for job := range l.jobs {
			job()
		}
	}()
	l.finishTask()
	for {
		select {
		case task := <-l.tasks:
			task()
			l.finishTask()
		case <-ctx.Done():
			close(l.stopped)
			close(l.jobs)
			<-jobsFinished
			return
		}
	}
}

func (l *Loop) finishTask() {
	for len(l.deferred) > 0 {
		task := l.deferred[0]
		l.deferred = l.deferred[1:]
		task()
	}
	for _, hook := range l.afterTask {
		hook()
	}
}

// Post queues task. It blocks while the queue is full, and discards task once the loop has stopped.
func (l *Loop) Post(task func()) {
	select {
	case l.tasks <- task:
	case <-l.stopped:
	}
}

// Call runs task on the loop and returns when it has finished or the loop has stopped.
func (l *Loop) Call(task func()) {
	finished := make(chan struct{})
	l.Post(func() {
		defer close(finished)
		task()
	})
	select {
	case <-finished:
	case <-l.stopped:
	}
}

// Defer runs task when the current task has returned, before the next one.
func (l *Loop) Defer(task func()) {
	l.deferred = append(l.deferred, task)
}

// Coalesce returns a function that defers task, at most once until task has run.
func (l *Loop) Coalesce(task func()) func() {
	isDeferred := false
	return func() {
		if isDeferred {
			return
		}
		isDeferred = true
		l.Defer(func() {
			isDeferred = false
			task()
		})
	}
}

// AfterEachTask registers hook to run after every task and its deferred tasks.
func (l *Loop) AfterEachTask(hook func()) {
	l.afterTask = append(l.afterTask, hook)
}

// Offload runs blocking work, such as a database call, on a second goroutine and
// then done on the loop. Jobs run one at a time, in the order of the calls. work
// must not touch state that belongs to the loop.
func (l *Loop) Offload(work func(ctx context.Context) error, done func(err error)) {
	job := func() {
		err := work(context.Background())
		l.Post(func() { done(err) })
	}
	select {
	case l.jobs <- job:
	default:
		l.Defer(func() { done(ErrOverloaded) })
	}
}

// Await runs start on the loop and returns the error that it passes to done, then or
// in a later task. Like Call, it is for other goroutines.
func (l *Loop) Await(start func(done func(error))) error {
	result := make(chan error, 1)
	l.Post(func() { start(func(err error) { result <- err }) })
	select {
	case err := <-result:
		return err
	case <-l.stopped:
		return ErrStopped
	}
}
