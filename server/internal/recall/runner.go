// Package recall brings the console to a stored state. It writes only what differs, behind every
// live move, and lets the engineer preview, cancel and undo it. It runs on the event loop.
package recall

import (
	"math"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/console"
	"longthrow/server/internal/effect"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/recorder"
)

const (
	statusPath = "recall"
	tag        = "recall"
	// Effects have their own turn in the queue, so that their read-back overlaps the other writes.
	mixOwnerID    = "recall"
	effectOwnerID = "recallEffects"

	progressInterval = 100 * time.Millisecond
	// effectStepWork is the time that a processor takes to load and be read, in writes.
	effectStepWork = 20
)

// Runner runs one recall at a time.
type Runner struct {
	hub      *hub.Hub
	effects  *effect.Service
	monitors *monitor.Service
	recorder *recorder.Service
	timer    *eventloop.Timer
	// last is nil before the first recall.
	last *run
	// mixGeneration increases whenever the console may have come to hold another mix.
	mixGeneration int
}

// NewRunner returns a runner that follows the console link.
func NewRunner(h *hub.Hub, effects *effect.Service, monitors *monitor.Service, recorderService *recorder.Service) *Runner {
	r := &Runner{hub: h, effects: effects, monitors: monitors, recorder: recorderService}
	r.timer = h.Loop.NewTimer(r.updateProgress)
	h.Console.ObserveEvents(r.followLink)
	return r
}

// Preview returns what Start would change and skip.
func (r *Runner) Preview(target Target, options Options) (Preview, error) {
	planned, err := r.buildPlan(target, options, nil)
	return planned.preview, err
}

// Start applies the target and queues its writes. It takes over from a recall that is still running,
// and is refused during a take.
func (r *Runner) Start(request *hub.Request, target Target, options Options) (Preview, error) {
	return r.start(request, target, options, nil)
}

// IsRunning reports whether a recall has writes left to send.
func (r *Runner) IsRunning() bool {
	return r.last != nil && r.last.status.State == stateRunning
}

// Cancel drops the unsent writes of the running recall, if any. What was sent can still be undone.
func (r *Runner) Cancel() {
	if r.IsRunning() {
		r.abort(stateCancelled)
	}
}

// Undo takes back what the last recall changed, except the values that have been changed again since.
func (r *Runner) Undo(request *hub.Request) error {
	undone := r.last
	if undone == nil || !undone.status.CanUndo {
		return hub.NewError("nothing_to_undo", "there is no recall to undo")
	}
	r.Cancel()
	options := undone.options
	options.Scopes = AllScopes
	if _, err := r.start(request, Target{Kind: KindUndo, Name: undone.target.Name, Snapshots: undone.before}, options, undone); err != nil {
		return err
	}
	if undone.target.OnUndo != nil {
		undone.target.OnUndo()
	}
	return nil
}

func (r *Runner) start(request *hub.Request, target Target, options Options, undone *run) (Preview, error) {
	if err := r.recorder.CheckNoTake(); err != nil {
		return Preview{}, err
	}
	planned, err := r.buildPlan(target, options, undone)
	if err != nil {
		return Preview{}, err
	}
	started := newRun(r.hub, target, options, planned)
	writes, ramp := r.monitors.SplitIncreases(planned.writes)
	started.ramp = ramp
	edit := hub.Edit{
		Writes: writes, Values: map[string]any{},
		Class: console.ClassBulk, OwnerID: mixOwnerID, Tag: tag, IsIndirect: true, SkipsHistory: true,
	}
	for path, value := range planned.values {
		edit.Values[path] = value
	}
	if err := r.hub.Apply(request, edit); err != nil {
		return Preview{}, err
	}
	if r.IsRunning() {
		r.last.ramp.Stop()
		r.finish(stateCancelled)
	}
	started.status = status{ID: uuid.NewString(), Kind: target.Kind, Name: target.Name, State: stateRunning, CanUndo: undone == nil && started.hasChanges()}
	r.last = started
	for _, chain := range planned.effectChains {
		r.runChain(started, chain)
	}
	r.updateProgress()
	return planned.preview, nil
}

func (r *Runner) updateProgress() {
	link, active := r.hub.Console, r.last
	remainingWork := link.CountPending(console.ClassBulk, mixOwnerID) + link.CountPending(console.ClassBulk, effectOwnerID) + active.unfinishedStepCount*effectStepWork
	if remainingWork == 0 {
		remainingWork = active.ramp.Advance()
	}
	if remainingWork == 0 {
		active.status.Progress = 1
		r.finish(stateDone)
		return
	}
	active.totalWork = max(active.totalWork, remainingWork)
	active.status.Progress = max(active.status.Progress, math.Floor(100*(1-float64(remainingWork)/float64(active.totalWork)))/100)
	r.publishStatus()
	r.timer.Reset(progressInterval)
}

func (r *Runner) finish(state string) {
	r.timer.Stop()
	r.last.status.State = state
	r.publishStatus()
	if r.last.target.OnFinish != nil {
		r.last.target.OnFinish(state == stateDone)
	}
}

func (r *Runner) publishStatus() {
	r.hub.State.Publish(statusPath, r.last.status)
}

// followLink ends a recall, and the chance to undo it, once the console may hold another mix.
func (r *Runner) followLink(event console.Event) {
	isMixReplaced := event.Kind == console.EventSyncStarted && event.Reason != console.ReasonOwnerRequest
	if r.last == nil || !isMixReplaced && event.Kind != console.EventLost {
		return
	}
	r.mixGeneration++
	r.last.status.CanUndo = false
	if r.IsRunning() {
		r.abort(stateInterrupted)
	}
	r.publishStatus()
}
