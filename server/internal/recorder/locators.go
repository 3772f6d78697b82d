package recorder

import (
	"fmt"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder/transport"
	"longthrow/server/internal/roland"
)

type locatorPayload struct {
	Number int `json:"number"`
	// Seconds is nil for the playhead.
	Seconds *float64 `json:"seconds"`
}

func (s *Service) registerLocatorActions() {
	handleAction(s, "recallLocator", "locators", s.recallLocator)
	handleAction(s, "storeLocator", "locators", s.storeLocator)
	s.hub.HandleSet("locators.*.name", s.buildLocatorNameEdit)
}

func (s *Service) findLocatorTime(number int) (*roland.Parameter, error) {
	parameter := s.link.FindParameter(fmt.Sprintf("locators.%d.time", number))
	if parameter == nil {
		return nil, hub.NewError(hub.CodeInvalidRequest, "number is %d, expected 1 to %d", number, s.link.Profile().Counts["locators"])
	}
	return parameter, nil
}

// usesLocatorFields is true where the locators' addresses may only be read. MMC then reaches them without a sample rate.
func usesLocatorFields(locatorTime *roland.Parameter) bool {
	return locatorTime.Access == roland.AccessReadOnly
}

func (s *Service) recallLocator(request *hub.Request, payload locatorPayload) error {
	locatorTime, err := s.findLocatorTime(payload.Number)
	if err != nil {
		return err
	}
	seconds, isKnown := s.getSeconds(locatorTime.Path)
	if usesLocatorFields(locatorTime) {
		if err := s.checkCanMove(request); err != nil {
			return err
		}
		return s.transport.LocateToLocator(payload.Number, transport.Position{Seconds: seconds, IsKnown: isKnown})
	}
	if !isKnown {
		return fmt.Errorf("recall %s: %w", locatorTime.Path, console.ErrNotRead)
	}
	return s.locateTo(request, seconds)
}

func (s *Service) storeLocator(request *hub.Request, payload locatorPayload) error {
	locatorTime, err := s.findLocatorTime(payload.Number)
	if err != nil {
		return err
	}
	if usesLocatorFields(locatorTime) && payload.Seconds == nil {
		if err := s.checkCanCommand(); err != nil {
			return err
		}
		return s.transport.StoreLocator(payload.Number)
	}
	blockCount, err := s.convertToBlocks(payload.Seconds)
	if err != nil {
		return err
	}
	return s.hub.Apply(request, hub.Edit{Writes: []console.Write{console.NewWrite(locatorTime, blockCount)}, SkipsHistory: true})
}

func (s *Service) buildLocatorNameEdit(_ *hub.Request, set hub.Set) (hub.Edit, error) {
	text, isText := set.Value.(string)
	if !isText {
		return hub.Edit{}, hub.NewError(hub.CodeInvalidRequest, "set %s: v is not a string", set.Path)
	}
	name, err := cleanConsoleName(text)
	if err != nil {
		return hub.Edit{}, err
	}
	write, err := s.hub.BuildWrite(set.Path, name)
	return hub.Edit{Writes: []console.Write{write}, SkipsHistory: true}, err
}
