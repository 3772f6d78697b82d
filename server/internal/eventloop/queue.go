package eventloop

// Queue runs operations that span several tasks one after the other, in the order of the calls.
// The zero Queue is ready for use on the loop.
type Queue struct {
	waiting   []func(finish func())
	isRunning bool
}

// Add runs operation now if the queue is idle, and otherwise after the earlier ones. operation must call finish once.
func (q *Queue) Add(operation func(finish func())) {
	q.waiting = append(q.waiting, operation)
	if !q.isRunning {
		q.runNext()
	}
}

// Len returns the number of operations that have not started.
func (q *Queue) Len() int {
	return len(q.waiting)
}

func (q *Queue) runNext() {
	if q.isRunning = len(q.waiting) > 0; q.isRunning {
		operation := q.waiting[0]
		q.waiting[0], q.waiting = nil, q.waiting[1:]
		operation(q.runNext)
	}
}
