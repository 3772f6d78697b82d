package monitor

import (
	"longthrow/server/internal/hub"
)

// finishSync adopts what the sync has read, and keeps each balance that it overwrote for "Restore my mix".
func (s *Service) finishSync() {
	for _, held := range s.claims {
		earlier := held.Balance.clone()
		if !s.adoptConsole(held, s.link.GetValue) {
			continue
		}
		held.MixID = ""
		if held.Overwritten == nil || held.IsAdjusted {
			s.setOverwritten(held, &earlier)
		}
	}
	s.markClaimsChanged()
}

func (s *Service) setOverwritten(held *claim, balance *Balance) {
	held.Overwritten, held.IsAdjusted = balance, false
	s.markChanged(held)
	s.markOverviewStale()
}

func (s *Service) handleRestore(request *hub.Request, payload busPayload) (any, error) {
	held, err := s.getWritableClaim(request, payload.AuxBusID)
	if err != nil {
		return nil, err
	}
	if held.Overwritten == nil {
		return nil, hub.NewError(hub.CodeNotFound, "the mix on bus %d was not overwritten", held.Bus)
	}
	return nil, s.recallBalance(held, *held.Overwritten)
}

func (s *Service) handleRestoreAll(*hub.Request, struct{}) (any, error) {
	if err := s.checkConnected(); err != nil {
		return nil, err
	}
	for _, held := range s.claims {
		if held.Overwritten == nil {
			continue
		}
		if err := s.recallBalance(held, *held.Overwritten); err != nil {
			return nil, err
		}
	}
	return nil, nil
}

// handleDismissRestore withdraws the offer from the musician who asks, or for an engineer from everyone.
func (s *Service) handleDismissRestore(request *hub.Request, _ struct{}) (any, error) {
	for _, held := range s.claims {
		if request.Client.Role == hub.Engineer || held.SessionID == request.Client.SessionID {
			s.setOverwritten(held, nil)
		}
	}
	return nil, nil
}
