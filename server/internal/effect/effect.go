// Package effect has the rules for the effect processors: which algorithm and patch
// each may load, and the limits that one parameter puts on another.
package effect

import (
	"fmt"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	codeRestricted = "effect_restricted"
	// firstUserPatch is the position of user patch 0 in the program banks.
	firstUserPatch = 300
)

var highSampleRates = []string{"64000", "88200", "96000"}

// Service applies the rules on the event loop.
type Service struct {
	hub *hub.Hub
}

type selection struct {
	Processor int  `json:"processor"`
	Number    *int `json:"number"`
}

// New registers the feature with the hub.
func New(h *hub.Hub) *Service {
	s := &Service{hub: h}
	hub.Handle(h, "effect", "getCatalog", hub.Engineer, s.getCatalog)
	hub.HandleAsync(h, "effect", "selectAlgorithm", hub.Engineer, s.handleSelection(s.selectAlgorithm))
	hub.HandleAsync(h, "effect", "selectPreset", hub.Engineer, s.handleSelection(s.selectPreset))
	hub.HandleAsync(h, "effect", "selectUserPatch", hub.Engineer, s.handleSelection(s.selectUserPatch))
	h.HandleSet("effects.*.algorithm", s.setAlgorithm)
	h.HandleSet("effects.*.params.*", s.setParameter)
	requestPublish := h.Loop.Coalesce(s.publishAvailability)
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventProfileChanged {
			h.State.RemovePrefix("effects.")
		}
		requestPublish()
	})
	return s
}

// CheckAlgorithm returns why the processor cannot run the algorithm, or nil.
func (s *Service) CheckAlgorithm(processorNumber, algorithmNumber int) error {
	link := s.hub.Console
	if link.Profile() == nil || link.Profile().Effects == nil {
		return console.ErrUnsupported
	}
	algorithms := link.Profile().Effects.Algorithms
	if algorithmNumber < 0 || algorithmNumber >= len(algorithms) {
		return hub.NewError(hub.CodeInvalidRequest, "algorithm %d, expected 0 to %d", algorithmNumber, len(algorithms)-1)
	}
	algorithm := algorithms[algorithmNumber]
	if reason := s.findRestriction(processorNumber, algorithm); reason != "" {
		return newRestriction(reason, "processor %d cannot run algorithm %q: %s", processorNumber, algorithm.Name, reason)
	}
	return nil
}

func (s *Service) findRestriction(processorNumber int, algorithm *roland.Algorithm) (reason string) {
	switch {
	case algorithm.IsOddProcessorOnly && processorNumber%2 == 0:
		return "oddProcessorOnly"
	case algorithm.IsLowSampleRateOnly && slices.Contains(highSampleRates, s.hub.Console.GetText("song.sampleRate")):
		return "sampleRate"
	case algorithm.IsNRPNOnly:
		return "presetOnly"
	default:
		return ""
	}
}

func newRestriction(reason, format string, arguments ...any) *hub.Error {
	return hub.NewError(codeRestricted, format, arguments...).With("reason", reason)
}

// findProcessor returns the processor if the console has it and can use it.
func (s *Service) findProcessor(number int) (*roland.Processor, error) {
	link := s.hub.Console
	if link.State() == console.StateDisconnected {
		return nil, console.ErrDisconnected
	}
	if number < 1 || number > link.CountEffects() {
		return nil, hub.NewError(hub.CodeUnsupported, "processor %d, expected 1 to %d", number, link.CountEffects())
	}
	if s.isDisabled(number) {
		return nil, newRestriction("disabledByPrevious", "the algorithm of processor %d also uses processor %d", number-1, number)
	}
	return link.Profile().Processors[number-1], nil
}

func (s *Service) isDisabled(number int) bool {
	if number%2 == 1 {
		return false
	}
	previous := s.hub.Console.GetAlgorithm(s.hub.Console.Profile().Processors[number-2])
	return previous != nil && previous.DisablesNextProcessor
}

// publishAvailability publishes whether each processor is usable, and why it cannot run an algorithm.
func (s *Service) publishAvailability() {
	profile := s.hub.Console.Profile()
	if profile == nil || profile.Effects == nil {
		return
	}
	for _, processor := range profile.Processors {
		reasons := map[int]string{}
		for _, algorithm := range profile.Effects.Algorithms {
			if reason := s.findRestriction(processor.Number, algorithm); reason != "" {
				reasons[algorithm.Number] = reason
			}
		}
		s.hub.State.Publish(fmt.Sprintf("effects.%d.restrictions", processor.Number), reasons)
		s.hub.State.Publish(fmt.Sprintf("effects.%d.isDisabled", processor.Number), s.isDisabled(processor.Number))
	}
}
