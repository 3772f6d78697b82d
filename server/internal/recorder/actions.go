package recorder

import (
	"cmp"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/timecode"
)

const (
	// maxQueuedCommands bounds how long the transport can go on acting after the last press.
	maxQueuedCommands     = 32
	defaultPreRollSeconds = 4
	maxPreRollSeconds     = 60
)

type locatePayload struct {
	Seconds  float64 `json:"seconds"`
	TimeCode string  `json:"timeCode"`
}

type retakePayload struct {
	PreRollSeconds *float64 `json:"preRollSeconds"`
}

func (s *Service) registerTransportActions() {
	handleAction(s, "play", "transport", s.play)
	handleAction(s, "stop", "transport", s.stop)
	handleAction(s, "rewind", "transport", s.buildWindHandler(midi.MMCRewind))
	handleAction(s, "ffwd", "transport", s.buildWindHandler(midi.MMCFastForward))
	handleAction(s, "locate", "transport", s.locate)
	handleAction(s, "retake", "transport", s.retake)
	handleAction(s, "recordExit", "transport", s.exitRecord)
	handleAsyncAction(s, "record", "transport", s.record)
}

func (s *Service) play(*hub.Request, struct{}) error {
	if err := s.checkCanCommand(); err != nil {
		return err
	}
	if s.pendingRecord != nil {
		// The record strobe starts playback, and a Play must not overtake it.
		return nil
	}
	return s.transport.Send(midi.MMCDeferredPlay)
}

// stop is sent even to a console that is set to ignore it.
func (s *Service) stop(*hub.Request, struct{}) error {
	s.cancelRecord()
	return cmp.Or(s.transport.Stop(), s.transport.CheckRemoteControl())
}

func (s *Service) buildWindHandler(command midi.MMCCommand) func(*hub.Request, struct{}) error {
	return func(request *hub.Request, _ struct{}) error {
		if err := s.checkCanMove(request); err != nil {
			return err
		}
		return s.transport.Send(command)
	}
}

// locate goes to the song's start when the payload gives no time.
func (s *Service) locate(request *hub.Request, payload locatePayload) error {
	if payload.TimeCode == "" {
		return s.locateTo(request, payload.Seconds)
	}
	label, err := timecode.ParseLabel(payload.TimeCode)
	if err != nil {
		return hub.NewError(hub.CodeInvalidRequest, "%v", err)
	}
	rate := s.transport.GetLabelRate()
	if err := checkTime(rate.ConvertToSeconds(label)); err != nil {
		return err
	}
	if !rate.HasLabel(label) {
		return hub.NewError(hub.CodeInvalidRequest, "time code %s does not exist at frame rate %s", label, rate.Name)
	}
	return s.locateTo(request, rate.ConvertToSeconds(label))
}

func (s *Service) retake(request *hub.Request, payload retakePayload) error {
	preRollSeconds := float64(defaultPreRollSeconds)
	if payload.PreRollSeconds != nil {
		preRollSeconds = *payload.PreRollSeconds
	}
	if preRollSeconds < 0 || preRollSeconds > maxPreRollSeconds {
		return hub.NewError(hub.CodeInvalidRequest, "preRollSeconds is %g, expected 0 to %d", preRollSeconds, maxPreRollSeconds)
	}
	seconds, isFound := s.findRetakePoint()
	if !isFound {
		return hub.NewError("no_punch_in", "retake: the song has no Auto Punch region and no earlier take")
	}
	return s.locateTo(request, max(seconds-preRollSeconds, 0))
}

// findRetakePoint returns the punch-in: that of Auto Punch, or while that is off, where Record was last pressed.
func (s *Service) findRetakePoint() (seconds float64, isFound bool) {
	takeStart := s.transport.GetTakeStart()
	if takeStart.IsKnown && !s.link.IsOn("transport.punchOn") {
		return takeStart.Seconds, true
	}
	return s.getRegionStart(punchRegion)
}

func (s *Service) locateTo(request *hub.Request, seconds float64) error {
	if err := checkTime(seconds); err != nil {
		return err
	}
	if err := s.checkCanMove(request); err != nil {
		return err
	}
	return s.transport.Locate(seconds)
}

func (s *Service) checkCanCommand() error {
	if err := s.transport.CheckRemoteControl(); err != nil {
		return err
	}
	if s.transport.CountQueued() >= maxQueuedCommands {
		return hub.NewError("rate_limited", "%d transport commands are already queued", maxQueuedCommands)
	}
	return nil
}

// checkCanMove refuses to move the transport during a take. Where the armed tracks
// are unknown, so that playback may be a take, it asks once for each run.
func (s *Service) checkCanMove(request *hub.Request) error {
	if err := s.CheckNoTake(); err != nil {
		return err
	}
	if s.transport.State().IsAtPlaySpeed() && !s.areArmedTracksKnown() && !s.isPlaybackConfirmed {
		if !request.IsConfirmed {
			return hub.NewConfirmationError("takeUnknown")
		}
		s.isPlaybackConfirmed = true
	}
	return s.checkCanCommand()
}
