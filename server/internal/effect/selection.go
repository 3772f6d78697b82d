package effect

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// selector starts the change to the algorithm or patch that has number.
type selector func(request *hub.Request, change console.EffectChange, number int) error

// handleSelection answers once the processor has been read again.
func (s *Service) handleSelection(start selector) func(*hub.Request, selection) error {
	return func(request *hub.Request, payload selection) error {
		processor, err := s.findProcessor(payload.Processor)
		if err != nil {
			return err
		}
		if payload.Number == nil {
			return hub.NewError(hub.CodeInvalidRequest, "effect %s: number is missing", request.Action)
		}
		change := describeChange(request, processor)
		change.Done = func(bool) {
			if s.hub.Console.State() == console.StateDisconnected {
				request.Respond(nil, console.ErrDisconnected)
			}
			request.Respond(nil, nil)
		}
		return start(request, change, *payload.Number)
	}
}

func describeChange(request *hub.Request, processor *roland.Processor) console.EffectChange {
	return console.EffectChange{Processor: processor, Class: console.ClassEngineer, OwnerID: request.Client.ID}
}

// setAlgorithm takes an algorithm's number or its name.
func (s *Service) setAlgorithm(request *hub.Request, set hub.Set) (hub.Edit, error) {
	processor, err := s.findProcessor(set.Numbers[0])
	if err != nil {
		return hub.Edit{}, err
	}
	number := -1
	if catalog := s.hub.Console.Profile().Effects; catalog != nil {
		number = slices.IndexFunc(catalog.Algorithms, func(algorithm *roland.Algorithm) bool {
			return set.Value == algorithm.Name || set.Value == float64(algorithm.Number)
		})
	}
	if current := s.hub.Console.GetAlgorithm(processor); current != nil && current.Number == number {
		// Writing it again would reload every parameter.
		return hub.Edit{SkipsHistory: true}, nil
	}
	return hub.Edit{SkipsHistory: true}, s.selectAlgorithm(request, describeChange(request, processor), number)
}

func (s *Service) selectAlgorithm(_ *hub.Request, change console.EffectChange, number int) error {
	if err := s.CheckAlgorithm(change.Processor.Number, number); err != nil {
		return err
	}
	return s.hub.Console.SelectAlgorithm(change, number)
}

func (s *Service) selectPreset(request *hub.Request, change console.EffectChange, number int) error {
	profile := s.hub.Console.Profile()
	if err := checkPatchNumber(number, profile.Counts["presets"]); err != nil {
		return err
	}
	if !profile.HasFeature("presetNames") {
		return s.selectUnknownPatch(request, change, number)
	}
	if err := s.CheckAlgorithm(change.Processor.Number, profile.Effects.Presets[number].Algorithm); err != nil {
		return err
	}
	return s.selectPatch(change, number)
}

func (s *Service) selectUserPatch(request *hub.Request, change console.EffectChange, number int) error {
	if err := checkPatchNumber(number, s.hub.Console.Profile().Counts["userPatches"]); err != nil {
		return err
	}
	return s.selectUnknownPatch(request, change, firstUserPatch+number)
}

// selectUnknownPatch asks first on an even processor: the patch's algorithm cannot be
// checked, and one that needs an odd processor makes a VS-880 beep loudly.
func (s *Service) selectUnknownPatch(request *hub.Request, change console.EffectChange, patch int) error {
	if change.Processor.Number%2 == 0 && !request.IsConfirmed {
		return hub.NewConfirmationError("unknownPatchOnEvenProcessor").With("processor", change.Processor.Number)
	}
	return s.selectPatch(change, patch)
}

func (s *Service) selectPatch(change console.EffectChange, patch int) error {
	if err := s.hub.CheckSetting("effectProgramChange"); err != nil {
		return err
	}
	return s.hub.Console.SelectPatch(change, patch)
}

func checkPatchNumber(number, count int) error {
	if number < 0 || number >= count {
		return hub.NewError(hub.CodeInvalidRequest, "patch number %d, expected 0 to %d", number, count-1)
	}
	return nil
}
