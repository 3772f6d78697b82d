package eventloop

import "time"

// Timer runs a task on the loop after a delay. Unlike time.Timer, its task never
// runs after Stop or for an earlier Reset.
type Timer struct {
	loop     *Loop
	task     func()
	timer    *time.Timer
	deadline time.Time
	isActive bool
}

// NewTimer returns a stopped timer for task.
func (l *Loop) NewTimer(task func()) *Timer {
	return &Timer{loop: l, task: task}
}

// Reset schedules the task after delay, replacing any earlier schedule.
func (t *Timer) Reset(delay time.Duration) {
	t.deadline = time.Now().Add(delay)
	t.isActive = true
	if t.timer == nil {
		t.timer = time.AfterFunc(delay, func() { t.loop.Post(t.runIfDue) })
		return
	}
	t.timer.Reset(delay)
}

// Start schedules the task after delay, unless it is already scheduled.
func (t *Timer) Start(delay time.Duration) {
	if !t.isActive {
		t.Reset(delay)
	}
}

// Stop cancels the scheduled task, if any.
func (t *Timer) Stop() {
	t.isActive = false
	if t.timer != nil {
		t.timer.Stop()
	}
}

// IsActive reports whether the task is scheduled.
func (t *Timer) IsActive() bool {
	return t.isActive
}

func (t *Timer) runIfDue() {
	if t.isActive && !time.Now().Before(t.deadline) {
		t.isActive = false
		t.task()
	}
}
