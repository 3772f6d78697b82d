package monitor

import (
	"longthrow/server/internal/hub"
)

// finishSync adopts what the sync has read, and keeps each balance that it overwrote for "Restore my mix".
func (s *Service) finishSync() {
	for _, busClaim := range s.claims {
		earlier := busClaim.Balance.clone()
		if !s.adoptConsole(busClaim, s.link.GetValue) {
			continue
		}
		busClaim.MixID = ""
		if busClaim.Overwritten == nil || busClaim.IsAdjusted {
			s.setOverwritten(busClaim, &earlier)
		}
	}
	s.markClaimsChanged()
}

func (s *Service) setOverwritten(busClaim *claim, balance *Balance) {
	busClaim.Overwritten, busClaim.IsAdjusted = balance, false
	s.markChanged(busClaim)
	s.markOverviewStale()
}

func (s *Service) handleRestore(request *hub.Request, payload busPayload) (any, error) {
	busClaim, err := s.getWritableClaim(request, payload.AuxBusID)
	if err != nil {
		return nil, err
	}
	if busClaim.Overwritten == nil {
		return nil, hub.NewError(hub.CodeNotFound, "the mix on bus %d was not overwritten", busClaim.Bus)
	}
	return nil, s.recallBalance(busClaim, *busClaim.Overwritten)
}

func (s *Service) handleRestoreAll(*hub.Request, struct{}) (any, error) {
	if err := s.checkConnected(); err != nil {
		return nil, err
	}
	for _, busClaim := range s.claims {
		if busClaim.Overwritten == nil {
			continue
		}
		if err := s.recallBalance(busClaim, *busClaim.Overwritten); err != nil {
			return nil, err
		}
	}
	return nil, nil
}

// handleDismissRestore withdraws the offer from the musician who asks, or for an engineer from everyone.
func (s *Service) handleDismissRestore(request *hub.Request, _ struct{}) (any, error) {
	for _, busClaim := range s.claims {
		if request.Client.Role == hub.Engineer || busClaim.SessionID == request.Client.SessionID {
			s.setOverwritten(busClaim, nil)
		}
	}
	return nil, nil
}
