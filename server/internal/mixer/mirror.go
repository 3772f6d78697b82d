package mixer

import (
	"log/slog"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	// mirrorDelay leaves time for the partner's own panel message to arrive.
	mirrorDelay = 60 * time.Millisecond
	// panelMoveWindow is how long a control counts as being moved on the panel after its last message.
	panelMoveWindow = 500 * time.Millisecond
	mirrorOwnerID   = "stereoLink"
)

var mirroredFields = []string{"fader", "pan", "mute", "solo"}

// mirror repeats a panel move on the other side of a bridge link.
type mirror struct {
	hub     *hub.Hub
	timer   *eventloop.Timer
	movedAt map[*roland.Parameter]time.Time
	// pendingSince holds the time of each parameter's first move that has not been mirrored.
	pendingSince map[*roland.Parameter]time.Time
}

func registerMirror(h *hub.Hub) {
	m := &mirror{hub: h, movedAt: map[*roland.Parameter]time.Time{}, pendingSince: map[*roland.Parameter]time.Time{}}
	m.timer = h.Loop.NewTimer(m.writeDueMoves)
	h.Console.ObserveChanges(m.recordMoves)
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventProfileChanged || event.Kind == console.EventSyncStarted {
			clear(m.movedAt)
			clear(m.pendingSince)
		}
	})
}

func (m *mirror) recordMoves(changes []console.Change) {
	for _, change := range changes {
		parameter := change.Parameter
		if change.Source != console.SourcePanel {
			delete(m.pendingSince, parameter)
			continue
		}
		if _, isLinked := newDraft(m.hub).findBridgePartner(parseChannel(parameter.Path)); !isLinked || !slices.Contains(mirroredFields, parameter.Field()) {
			continue
		}
		m.movedAt[parameter] = time.Now()
		if m.pendingSince[parameter].IsZero() {
			m.pendingSince[parameter] = time.Now()
			m.timer.Start(mirrorDelay)
		}
	}
}

func (m *mirror) writeDueMoves() {
	nextDelay := mirrorDelay
	for parameter, since := range m.pendingSince {
		if remaining := mirrorDelay - time.Since(since); remaining > 0 {
			nextDelay = min(nextDelay, remaining)
			continue
		}
		delete(m.pendingSince, parameter)
		if err := m.writeMove(parameter); err != nil {
			slog.Info("panel move not mirrored", "path", parameter.Path, "error", err)
		}
	}
	if len(m.pendingSince) > 0 {
		m.timer.Reset(nextDelay)
	}
}

func (m *mirror) writeMove(moved *roland.Parameter) error {
	d := newDraft(m.hub)
	partner, isLinked := d.findBridgePartner(parseChannel(moved.Path))
	target := d.findParameter(partner, moved.Field())
	raw, isKnown := d.getRaw(moved)
	if !isLinked || !isKnown || time.Since(m.movedAt[target]) < panelMoveWindow {
		return nil
	}
	switch moved.Category {
	case roland.CategoryFader:
		d.writeOwnLevel(partner, raw)
	case roland.CategoryMute:
		d.writeOwnMute(partner, d.isMuted(moved))
	case roland.CategoryPan:
		d.writeRaw(target, target.MinRaw+target.MaxRaw-raw)
	default:
		d.writeRaw(target, raw)
	}
	d.edit.Class, d.edit.OwnerID = console.ClassEngineer, mirrorOwnerID
	return m.hub.Apply(nil, d.edit)
}
