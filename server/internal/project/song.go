package project

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

// lastSongPath is the stored value that holds the key of the song that the console had at its last sync.
const lastSongPath = "project.lastSongKey"

// queueSyncDecision stops the project from following the console until decideSync has had its turn.
func (s *Service) queueSyncDecision(sync snapshot.Sync) {
	s.undecidedSyncCount++
	songKey, mix := s.hub.Console.GetSongKey(), snapshot.Capture(s.hub, snapshot.KindMix)
	s.queue.Add(func(finish func()) {
		s.undecidedSyncCount--
		s.decideSync(sync, songKey, mix, finish)
	})
}

// decideSync keeps the mix that the sync replaced, protects the open project, and opens that of a newly loaded song.
func (s *Service) decideSync(sync snapshot.Sync, songKey string, mix snapshot.Snapshot, finish func()) {
	lastSongKey, _ := hub.GetValue[string](s.hub.Values, lastSongPath)
	isNewSong := songKey != lastSongKey
	s.hub.Values.Set(map[string]any{lastSongPath: songKey})
	if !sync.PreviousMix.IsWithin(mix) {
		s.scenes.StoreAutomatic(getAutomaticReason(sync.Reason, isNewSong), sync.PreviousMix)
	}
	switch {
	case s.open == nil:
	case s.open.SongKey != songKey, sync.WasReconnected && songKey == "":
		s.detachedParts = allParts
	case sync.WasReconnected && !s.isDetached(PartMix):
		// The automatic scene holds only the mix, so the other parts follow again only if they still match.
		s.detachedParts = partsExceptMix
	}
	s.autosave()
	if id := s.findProjectOfSong(songKey); isNewSong && id != "" {
		s.saveThenChange(id, func(error) { finish() }, nil)
		return
	}
	finish()
}

// findProjectOfSong returns the id of the song's most recently changed project, or "" if it has none or the open one is its own.
func (s *Service) findProjectOfSong(songKey string) string {
	if s.open == nil || songKey == "" || s.open.SongKey == songKey {
		return ""
	}
	if index := slices.IndexFunc(s.summaries, func(summary Summary) bool { return summary.SongKey == songKey }); index >= 0 {
		return s.summaries[index].ID
	}
	return ""
}

func getAutomaticReason(reason console.SyncReason, isNewSong bool) scene.Reason {
	switch {
	case isNewSong:
		return scene.ReasonSongChange
	case reason == console.ReasonSceneRecall || reason == console.ReasonPanelRecall:
		return scene.ReasonConsoleScene
	default:
		return scene.ReasonResync
	}
}
