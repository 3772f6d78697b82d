package monitor

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// buildBusModeEdit returns writes as an edit whose level decreases reach the console before its switches.
// Its class is above the musicians', so that their pending writes of those sends join its order.
// It is not undoable, because an undo would raise the sends at once.
func buildBusModeEdit(writes []console.Write) hub.Edit {
	return hub.Edit{Writes: writes, Class: console.ClassEngineer, OwnerID: "monitor.busMode", IsOrdered: true, SkipsHistory: true}
}

func (s *Service) handlePreFaderSet(_ *hub.Request, set hub.Set) (hub.Edit, error) {
	write, err := s.hub.BuildWrite(set.Path, set.Value)
	if err == nil {
		err = s.checkConnected()
	}
	if err != nil {
		return hub.Edit{}, err
	}
	var lowered, switches []console.Write
	for _, bus := range s.listLinkedBuses(write.Parameter.Number) {
		lowered = append(lowered, s.listCompensations(bus, set.Value == true)...)
		switches = append(switches, console.Write{Parameter: s.link.FindParameter(getPreFaderPath(bus)), Value: write.Value})
	}
	return buildBusModeEdit(append(lowered, switches...)), nil
}

// listCompensations lowers each send by what it would gain when the bus becomes pre-fader or post-fader.
func (s *Service) listCompensations(bus int, isPreFader bool) []console.Write {
	if s.link.IsOn(getPreFaderPath(bus)) == isPreFader {
		return nil
	}
	var writes []console.Write
	for _, source := range s.listChannels([]int{bus}) {
		feed := source.sends[0]
		level, _ := feed.getAudibleLevel(s.link.GetValue)
		correction, _ := s.getFaderLevel(source.id)
		if !isPreFader {
			correction = -correction
		}
		if level > roland.SilentLevel && correction < 0 {
			writes = append(writes, console.NewWrite(feed.level, addLevels(level, correction)))
		}
	}
	return writes
}

func (s *Service) handleLinkSet(_ *hub.Request, set hub.Set) (hub.Edit, error) {
	write, err := s.hub.BuildWrite(set.Path, set.Value)
	if err == nil && set.Value == true {
		err = s.checkLinkable(write.Parameter.Number)
	}
	return hub.Edit{Writes: []console.Write{write}, SkipsHistory: true}, err
}

func (s *Service) checkLinkable(pair int) error {
	if buses := listPairBuses(pair); s.hasTwoClaims(buses) {
		return hub.NewError(codeBusInUse, "buses %v have two musicians", buses).With("reason", "twoMusicians").With("buses", buses)
	}
	return nil
}
