package recorder

import (
	"fmt"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/recorder/transport"
)

const armedStatus = "record"

// IsTakeRunning reports whether the console records, or is about to. Time code cannot
// tell play from record, so playback while a track may be armed counts as a take.
func (s *Service) IsTakeRunning() bool {
	state := s.transport.State()
	return s.pendingRecord != nil || state == transport.Recording || state == transport.Playing && s.mayHaveArmedTrack()
}

// mayHaveArmedTrack is also true while the first sync has not reached the tracks, as after a restart during a take.
func (s *Service) mayHaveArmedTrack() bool {
	isUnread := s.link.State() == console.StateSyncing && s.link.Profile().HasFeature("readBack") && !s.areArmedTracksKnown()
	return isUnread || len(s.listArmedTracks()) > 0
}

// CheckNoTake returns a recording_in_progress error while IsTakeRunning.
func (s *Service) CheckNoTake() error {
	if !s.IsTakeRunning() {
		return nil
	}
	refusal := hub.NewError("recording_in_progress", "refused during a take: transport state is %s", s.transport.State())
	if s.pendingRecord == nil && s.transport.State() == transport.Playing {
		return refusal.With("reason", "armedPlayback")
	}
	return refusal
}

func (s *Service) registerTrackActions() {
	s.hub.HandleSet("tracks.*.status", s.buildStatusEdit)
}

func (s *Service) buildStatusEdit(_ *hub.Request, set hub.Set) (hub.Edit, error) {
	write, err := s.hub.BuildWrite(set.Path, set.Value)
	if err != nil {
		return hub.Edit{}, err
	}
	if err := s.CheckNoTake(); err != nil {
		return hub.Edit{}, err
	}
	// These consoles ignore most status changes while they run, and no read would reveal it.
	if s.IsRunning() && write.Parameter.Block == nil {
		return hub.Edit{}, hub.NewError("transport_running", "set %s: the console takes a track status only while stopped", set.Path)
	}
	return hub.Edit{Writes: []console.Write{write}, SkipsHistory: true}, nil
}

// listArmedTracks returns the ids of the tracks that are known to be armed.
func (s *Service) listArmedTracks() []string {
	var armedIDs []string
	for _, trackID := range s.listChannelIDs("tracks") {
		if s.link.GetText(trackID+".status") == armedStatus {
			armedIDs = append(armedIDs, trackID)
		}
	}
	return armedIDs
}

// areArmedTracksKnown is false on a model whose track status cannot be read, and until it has been.
func (s *Service) areArmedTracksKnown() bool {
	trackIDs := s.listChannelIDs("tracks")
	isUnknown := func(trackID string) bool { return s.link.GetText(trackID+".status") == "" }
	return len(trackIDs) > 0 && s.link.Profile().HasFeature("readBack") && !slices.ContainsFunc(trackIDs, isUnknown)
}

func (s *Service) listChannelIDs(section string) []string {
	if s.link.Profile() == nil {
		return nil
	}
	channelIDs := make([]string, s.link.CountChannels(section))
	for index := range channelIDs {
		channelIDs[index] = fmt.Sprintf("%s.%d", section, index+1)
	}
	return channelIDs
}

// guardTake refuses what would change a running take's tracks, region or routing.
// It asks before a group, paste or undo changes the sound that is being recorded.
func (s *Service) guardTake(request *hub.Request, edit hub.Edit) error {
	if !s.IsTakeRunning() {
		return nil
	}
	var reachedIDs []string
	for _, write := range edit.Writes {
		if current, isKnown := s.link.GetValue(write.Parameter); isKnown && current == write.Value {
			continue
		}
		if decidesTake(write.Parameter) {
			return s.CheckNoTake()
		}
		if channelID := write.Parameter.InstancePath; s.mayFeedTake(channelID) && !slices.Contains(reachedIDs, channelID) {
			reachedIDs = append(reachedIDs, channelID)
		}
	}
	if edit.IsIndirect && len(reachedIDs) > 0 && request != nil && !request.IsConfirmed {
		return hub.NewConfirmationError("takeInProgress").With("channelIds", reachedIDs).With("count", len(reachedIDs))
	}
	return nil
}
