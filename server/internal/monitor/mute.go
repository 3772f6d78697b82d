package monitor

import (
	"maps"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// mutedBusesPath holds the buses that muteAll has muted, so that it unmutes no others.
const mutedBusesPath = "monitors.mutedBuses"

type muteAllPayload struct {
	// IsMuted defaults to true.
	IsMuted *bool `json:"isMuted"`
}

// listHeadphoneBuses returns the claimed buses, and the free ones that may reach an output.
func (s *Service) listHeadphoneBuses() []int {
	var headphoneBuses []int
	for _, buses := range s.listMixes() {
		mayReachOutput := !s.areOutputsKnown() || len(s.listOutputs(buses)) > 0
		if s.findClaimOn(buses) != nil || mayReachOutput && s.findOtherUse(buses) == "" {
			headphoneBuses = append(headphoneBuses, buses...)
		}
	}
	return headphoneBuses
}

// isSilenced is false for a muted bus whose level has become unknown, because it may have been raised since.
func (s *Service) isSilenced(bus int) bool {
	_, isKnown := s.link.GetValue(s.getBusFader(bus).level)
	return isKnown && s.mixer.IsAuxMuted(bus)
}

// stopMutedFaders ends the ramp of a fader that was muted while it was still silent, which changed no parameter.
func (s *Service) stopMutedFaders() {
	for _, bus := range s.listMonitorBuses() {
		if s.mixer.IsAuxMuted(bus) {
			s.getWriter(bus).cancelMove(s.getBusFader(bus))
		}
	}
}

// ListMutedBuses returns the buses that "Mute all headphones" holds silent.
func (s *Service) ListMutedBuses() []int {
	buses, _ := hub.GetValue[[]int](s.hub.Values, mutedBusesPath)
	return slices.DeleteFunc(buses, func(bus int) bool { return !s.mixer.IsAuxMuted(bus) })
}

// areAllMuted is false while any headphones are audible, so that the next tap mutes them.
func (s *Service) areAllMuted() bool {
	return len(s.ListMutedBuses()) > 0 && !slices.ContainsFunc(s.listHeadphoneBuses(), func(bus int) bool { return !s.isSilenced(bus) })
}

func (s *Service) handleMuteAll(request *hub.Request, payload muteAllPayload) error {
	if s.link.State() == console.StateDisconnected {
		return console.ErrDisconnected
	}
	isMuted := payload.IsMuted == nil || *payload.IsMuted
	buses := s.ListMutedBuses()
	edit := hub.Edit{Values: map[string]any{mutedBusesPath: nil}, SkipsHistory: true}
	if isMuted {
		if len(s.listHeadphoneBuses()) == 0 {
			return hub.NewError(codeNoHeadphones, "no bus is claimed or reaches an output")
		}
		audibleBuses := slices.DeleteFunc(s.listHeadphoneBuses(), s.isSilenced)
		edit.Values[mutedBusesPath] = slices.Compact(slices.Sorted(slices.Values(append(buses, audibleBuses...))))
		edit.Class, buses = console.ClassUrgent, audibleBuses
	}
	for _, bus := range buses {
		busEdit, err := s.buildMuteEdit(bus, isMuted)
		if err != nil {
			return err
		}
		edit.Writes = append(edit.Writes, busEdit.Writes...)
		maps.Copy(edit.Values, busEdit.Values)
	}
	s.hub.ApplyAndRespond(request, edit)
	return nil
}

// buildMuteEdit silences even a bus whose level is unknown, though it then has no level to restore.
func (s *Service) buildMuteEdit(bus int, isMuted bool) (hub.Edit, error) {
	fader := s.getBusFader(bus).level
	if _, isKnown := s.link.GetValue(fader); isMuted && !isKnown {
		return hub.Edit{Writes: []console.Write{console.NewWrite(fader, roland.SilentLevel)}}, nil
	}
	return s.mixer.BuildAuxMuteEdit(bus, isMuted)
}
