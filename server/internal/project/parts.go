package project

import (
	"math"
	"slices"

	"longthrow/server/internal/recorder"
	"longthrow/server/internal/snapshot"
)

// Part is a piece of a project that also lives on the console.
type Part string

// The parts.
const (
	PartMix     = Part(snapshot.KindMix)
	PartRouting = Part(snapshot.KindRouting)
	PartVTracks = Part(snapshot.KindVTracks)
	PartMarkers = Part("markers")
)

var (
	allParts       = []Part{PartMix, PartRouting, PartVTracks, PartMarkers}
	partsExceptMix = []Part{PartRouting, PartVTracks, PartMarkers}
)

// The values of the path "project.mixState".
const (
	// mixStateWaiting: there is no project, or no console that has been read.
	mixStateWaiting   = "waiting"
	mixStateFollowing = "following"
	mixStateOtherSong = "otherSong"
	mixStateDiffers   = "differs"
	// mixStateUnreadable: the model cannot report its mix.
	mixStateUnreadable = "unreadable"
)

// markerToleranceSeconds covers the rounding of a time to blocks at another sample rate.
const markerToleranceSeconds = 0.001

func (s *Service) isDetached(part Part) bool {
	return slices.Contains(s.detachedParts, part)
}

// isConsoleDecided reports whether the console has been read, and its song compared with the project's.
func (s *Service) isConsoleDecided() bool {
	return s.tracker.IsSynced() && s.undecidedSyncCount == 0
}

func (s *Service) isOtherSong() bool {
	return s.open.SongKey != "" && s.open.SongKey != s.hub.Console.GetSongKey()
}

// attachMatchingParts lets each part follow the console once that loses nothing. During
// a recall the link's values include writes that a cancel would still take back.
func (s *Service) attachMatchingParts() {
	if s.isOtherSong() || s.runner.IsRunning() {
		return
	}
	if s.isDetached(PartMix) {
		// No part has been following, so one that matched earlier may differ by now.
		s.detachedParts = allParts
	}
	s.detachedParts = slices.DeleteFunc(slices.Clone(s.detachedParts), func(part Part) bool {
		if part == PartMarkers {
			return s.countMissingMarkers() == 0
		}
		return s.open.getSnapshot(snapshot.Kind(part)).IsWithin(s.tracker.Capture(snapshot.Kind(part)))
	})
}

// captureParts binds record to the console's song and takes parts from it. A value that the console cannot report stays as stored.
func (s *Service) captureParts(record *Project, parts []Part) {
	s.bindToSong(record)
	for _, part := range parts {
		if part != PartMarkers {
			stored := record.getSnapshot(snapshot.Kind(part))
			*stored = s.tracker.Capture(snapshot.Kind(part)).FillFrom(*stored)
		} else if markers, isComplete := s.recorder.ListMarkers(); isComplete && !s.markerHold.IsActive() {
			record.Markers = append([]recorder.Marker{}, markers...)
		}
	}
}

func (s *Service) bindToSong(record *Project) {
	record.SongKey, record.SongName = s.hub.Console.GetSongKey(), s.hub.Console.GetText("song.name")
}

// countMissingMarkers counts every marker of the project while the console's have not been read.
func (s *Service) countMissingMarkers() int {
	consoleMarkers, isComplete := s.recorder.ListMarkers()
	count := 0
	for _, marker := range s.open.Markers {
		isSameTime := func(other recorder.Marker) bool {
			return math.Abs(other.Seconds-marker.Seconds) <= markerToleranceSeconds
		}
		if !isComplete || !slices.ContainsFunc(consoleMarkers, isSameTime) {
			count++
		}
	}
	return count
}

func (s *Service) getMixState() string {
	switch {
	case s.open == nil || !s.isConsoleDecided():
		return mixStateWaiting
	case !s.isDetached(PartMix):
		return mixStateFollowing
	case s.isOtherSong():
		return mixStateOtherSong
	case !s.hub.Console.Profile().HasFeature("readBack"):
		return mixStateUnreadable
	default:
		return mixStateDiffers
	}
}

// listUnsentParts returns the parts that the engineer has yet to send, or to replace with the console's.
func (s *Service) listUnsentParts() []Part {
	if s.open == nil || !s.isConsoleDecided() {
		return []Part{}
	}
	_, hasReadMarkers := s.recorder.ListMarkers()
	return slices.DeleteFunc(append([]Part{}, s.detachedParts...), func(part Part) bool { return part == PartMarkers && !hasReadMarkers })
}
