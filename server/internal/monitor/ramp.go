package monitor

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

// Ramp holds the increases that a bulk change makes in musicians' headphones, so that they rise gradually and last.
type Ramp struct {
	service   *Service
	increases []increase
	isStarted bool
}

// increase is one send, or one bus's own fader, that a Ramp raises. Both levels are raw.
type increase struct {
	bus           int
	feed          send
	start, target int
}

// SplitIncreases returns the writes that may be queued now, and a ramp for those that make a claimed
// bus louder. The returned writes also lower the sends that a bus's pre-fader switch would make louder.
func (s *Service) SplitIncreases(writes []console.Write) ([]console.Write, *Ramp) {
	plannedValues := map[*roland.Parameter]roland.Value{}
	for _, write := range writes {
		plannedValues[write.Parameter] = write.Value
	}
	ramp := &Ramp{service: s}
	for _, busClaim := range s.claims {
		for _, bus := range s.listClaimedBuses(busClaim) {
			ramp.increases = append(ramp.increases, s.listIncreases(bus, plannedValues)...)
		}
	}
	immediate := slices.Clone(writes)
	for _, entry := range ramp.increases {
		immediate = slices.DeleteFunc(immediate, func(write console.Write) bool { return entry.feed.hasParameter(write.Parameter) })
		if level, _ := entry.feed.getAudibleLevel(s.link.GetValue); level > entry.start {
			immediate = append(immediate, console.NewWrite(entry.feed.level, entry.start))
		}
	}
	return immediate, ramp
}

func (s *Service) listIncreases(bus int, plannedValues map[*roland.Parameter]roland.Value) []increase {
	readPlanned := s.overlayValues(plannedValues)
	loweredValues := map[*roland.Parameter]roland.Value{}
	preFader := s.link.FindParameter(getPreFaderPath(bus))
	if value, isPlanned := plannedValues[preFader]; isPlanned {
		for _, write := range s.listCompensations(bus, preFader.ConvertToView(value) == true) {
			loweredValues[write.Parameter] = write.Value
		}
	}
	feeds := []send{s.getBusFader(bus)}
	for _, source := range s.listChannels([]int{bus}) {
		feeds = append(feeds, source.sends...)
	}
	var increases []increase
	for _, feed := range feeds {
		start, _ := feed.getAudibleLevel(s.overlayValues(loweredValues))
		if target, _ := feed.getAudibleLevel(readPlanned); target > start {
			increases = append(increases, increase{bus: bus, feed: feed, start: start, target: target})
		}
	}
	return increases
}

// Advance starts the ramp unless it has started, and returns how many of its levels are still rising.
// A level that was moved after SplitIncreases, or a bus that was muted, stays as it is.
func (r *Ramp) Advance() (risingCount int) {
	if !r.isStarted {
		r.increases, r.isStarted = r.listUnfinished(), true
		targetsByBus := map[int]map[send]int{}
		for _, entry := range r.increases {
			bus := r.service.listMixBuses(entry.bus)[0]
			if targetsByBus[bus] == nil {
				targetsByBus[bus] = map[send]int{}
			}
			targetsByBus[bus][entry.feed] = entry.target
		}
		for bus, targets := range targetsByBus {
			// A refusal ends this bus's ramp at the quieter levels.
			_ = r.service.writers[bus].apply(mixChange{targets: targets, isRamped: true})
			r.service.followBus(bus)
		}
	}
	return len(r.listUnfinished())
}

// Stop leaves each level where it is, and returns the parameters that have not reached their target.
func (r *Ramp) Stop() []*roland.Parameter {
	var parameters []*roland.Parameter
	for _, entry := range r.listUnfinished() {
		r.service.getWriter(entry.bus).cancelMove(entry.feed)
		r.service.followBus(entry.bus)
		parameters = append(parameters, entry.feed.level)
	}
	r.increases = nil
	return parameters
}

// listUnfinished leaves out the increases that someone else has taken over.
func (r *Ramp) listUnfinished() []increase {
	return slices.DeleteFunc(slices.Clone(r.increases), func(entry increase) bool {
		pendingMove := r.service.getWriter(entry.bus).moves[entry.feed]
		if r.isStarted {
			return pendingMove == nil || pendingMove.target != entry.target
		}
		level, _ := entry.feed.getAudibleLevel(r.service.link.GetValue)
		isMutedFader := entry.feed == r.service.getBusFader(entry.bus) && r.service.mixer.IsAuxMuted(entry.bus)
		return pendingMove != nil || level != entry.start || isMutedFader
	})
}
