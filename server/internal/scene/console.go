package scene

import (
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
)

const (
	sceneChannel = 16
	// sceneSwitchDelay lets the console finish switching before it is read. The charts give no figure.
	sceneSwitchDelay = 300 * time.Millisecond
)

type consoleScenePayload struct {
	// Number counts from 1, and is the program number plus 1.
	Number int `json:"number"`
}

// recallConsoleScene always asks first, because the console replaces every headphone mix too.
func (s *Service) recallConsoleScene(request *hub.Request, p consoleScenePayload) (any, error) {
	link := s.hub.Console
	if link.State() == console.StateDisconnected {
		return nil, console.ErrDisconnected
	}
	if count := link.Profile().Counts["scenes"]; p.Number < 1 || p.Number > count {
		return nil, hub.NewError(hub.CodeInvalidRequest, "console scene number is %d, expected 1 to %d", p.Number, count)
	}
	if err := s.Recorder.CheckNoTake(); err != nil {
		return nil, err
	}
	if link.State() == console.StateSyncing {
		return nil, console.ErrNotRead
	}
	if err := s.hub.CheckSetting("sceneProgramChange"); err != nil {
		return nil, err
	}
	if !request.IsConfirmed {
		return nil, hub.NewConfirmationError("consoleScene").With("musicianNames", s.listMusicianNames()).With("isRunning", s.Recorder.IsRunning())
	}
	s.Runner.Cancel()
	// A console that is lost by then is read again when it returns.
	rereadTimer := s.hub.Loop.NewTimer(func() { _ = link.Resync(console.ReasonSceneRecall) })
	return nil, link.Send(console.Command{
		Class: console.ClassEngineer, OwnerID: request.Client.ID, Message: midi.EncodeProgramChange(sceneChannel, p.Number-1),
		OnSent: func() { rereadTimer.Reset(sceneSwitchDelay) },
	})
}

func (s *Service) listMusicianNames() []string {
	names := []string{}
	for _, claim := range s.Monitors.ListClaims() {
		names = append(names, claim.MusicianName)
	}
	return names
}
