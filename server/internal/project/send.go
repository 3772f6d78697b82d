package project

import (
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/recall"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

type sendPreview struct {
	recall.Preview
	MissingMarkerCount int `json:"missingMarkerCount"`
}

func (s *Service) registerSendActions() {
	for action, handle := range map[string]func(*hub.Request, recall.Options, hub.Respond) error{
		"preview": s.previewSend, "send": s.sendProject, "keepConsole": s.keepConsole,
	} {
		hub.HandleQueued(s.hub, s.queue, eventName, action, func(request *hub.Request, options recall.Options, respond hub.Respond) error {
			if err := s.checkComparable(); err != nil {
				return err
			}
			s.releaseHolds()
			s.autosave()
			return handle(request, options, respond)
		})
	}
	hub.HandleAsync(s.hub, eventName, "sendMarkers", hub.Engineer, s.sendMarkers)
}

func (s *Service) checkComparable() error {
	switch {
	case s.open == nil:
		return hub.NewError(hub.CodeNotFound, "no project is open")
	case s.hub.Console.State() == console.StateDisconnected:
		return console.ErrDisconnected
	case !s.isConsoleDecided():
		return console.ErrNotRead
	default:
		return nil
	}
}

func (s *Service) buildTarget() recall.Target {
	target := recall.Target{Kind: recall.KindProject, Name: s.open.Name, Snapshots: map[snapshot.Kind]snapshot.Snapshot{}}
	for _, kind := range snapshot.Kinds {
		target.Snapshots[kind] = *s.open.getSnapshot(kind)
	}
	return target
}

func (s *Service) previewSend(_ *hub.Request, options recall.Options, respond hub.Respond) error {
	preview, err := s.runner.Preview(s.buildTarget(), options)
	respond(sendPreview{preview, s.countMissingMarkers()}, err)
	return nil
}

// sendProject recalls the open project. Once the whole mix has been sent, the project follows the console.
func (s *Service) sendProject(request *hub.Request, options recall.Options, respond hub.Respond) error {
	sent, partsBefore, openCount := s.open.Summary, s.detachedParts, s.openCount
	isStillOpen := func() bool { return s.open != nil && s.openCount == openCount && !s.isReplacingAll }
	isWholeMix := !slices.ContainsFunc(snapshot.MixScopes, func(scope snapshot.Scope) bool { return !options.Includes(scope) })
	target := s.buildTarget()
	target.OnFinish = func(isComplete bool) {
		if isComplete && isWholeMix && isStillOpen() && s.isConsoleDecided() {
			s.attachMix()
		}
		s.autosave()
	}
	target.OnUndo = func() {
		if isStillOpen() {
			restored := *s.open
			restored.SongKey, restored.SongName = sent.SongKey, sent.SongName
			s.open, s.detachedParts = &restored, partsBefore
			s.autosave()
		}
	}
	preview, err := s.runner.Start(request, target, options)
	respond(preview.Summarize(), err)
	return nil
}

// keepConsole replaces every part of the open project with the console's.
func (s *Service) keepConsole(_ *hub.Request, _ recall.Options, respond hub.Respond) error {
	s.attachMix()
	s.detachedParts = nil
	s.Save(func(err error) { respond(nil, err) })
	return nil
}

// attachMix binds the project to the console's song and takes its mix. A stored mix that this would lose becomes an automatic scene.
func (s *Service) attachMix() {
	if !s.isDetached(PartMix) {
		return
	}
	attached := *s.open
	attached.Mix, attached.UpdatedAt = snapshot.Capture(s.hub, snapshot.KindMix), time.Now()
	s.bindToSong(&attached)
	if !s.open.Mix.IsWithin(attached.Mix) {
		s.scenes.StoreAutomatic(scene.ReasonProjectMix, s.open.Mix)
	}
	s.open, s.detachedParts = &attached, partsExceptMix
}

// sendMarkers adds the project's markers that the console lacks, and deletes none.
func (s *Service) sendMarkers(request *hub.Request, _ struct{}) error {
	if err := s.checkComparable(); err != nil {
		return err
	}
	s.recorder.AddMissingMarkers(s.open.Markers, func(err error) { request.Respond(nil, err) })
	return nil
}
