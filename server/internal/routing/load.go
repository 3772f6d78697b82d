package routing

import (
	"cmp"
	"context"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	loadProgressPath = "routing.loadProgress"
	progressInterval = 200 * time.Millisecond
	loadTimeout      = 45 * time.Second
)

// change is one difference between the console and a profile.
type change struct {
	Path string `json:"path"`
	From any    `json:"from"`
	To   any    `json:"to"`
	// Reason says why the change is skipped.
	Reason string `json:"reason,omitempty"`
}

// loadPlan is what loading a profile would do now.
type loadPlan struct {
	Changes       []change `json:"changes"`
	Skipped       []change `json:"skipped"`
	MusicianNames []string `json:"musicianNames"`

	writes []console.Write
}

func (s *Service) handlePreview(request *hub.Request, payload profilePayload) error {
	s.fetchPlan(request, payload.ID, func(plan loadPlan) { request.Respond(plan, nil) })
	return nil
}

// handleLoad writes the differences as one edit, and answers once the console has confirmed them.
func (s *Service) handleLoad(request *hub.Request, payload profilePayload) error {
	s.fetchPlan(request, payload.ID, func(plan loadPlan) {
		ownerID := eventName + ":" + request.Client.ID
		if err := s.hub.Apply(request, hub.Edit{Writes: plan.writes, Class: console.ClassBulk, OwnerID: ownerID}); err != nil {
			request.Respond(nil, err)
			return
		}
		s.awaitLoad(request, plan, ownerID)
	})
	return nil
}

// fetchPlan reads the profile and passes its plan to use, or answers request with the failure.
func (s *Service) fetchPlan(request *hub.Request, id string, use func(loadPlan)) {
	var profile Profile
	s.hub.Loop.Offload(func(ctx context.Context) (err error) {
		profile, err = s.repository.FindRoutingProfile(ctx, id)
		return err
	}, func(err error) {
		switch err := cmp.Or(hub.NewStorageError(err), s.checkSynced()); {
		case err != nil:
			request.Respond(nil, err)
		case profile.ModelID != s.link.Profile().ID:
			request.Respond(nil, hub.NewError(codeOtherModel, "routing profile has modelId %q, expected %q", profile.ModelID, s.link.Profile().ID))
		default:
			use(s.planLoad(profile))
		}
	})
}

func (s *Service) planLoad(profile Profile) loadPlan {
	plan := loadPlan{Changes: []change{}, Skipped: []change{}}
	differences := s.listDifferences(profile)
	// Each patch is checked against what precedes it, and not against one that the profile replaces.
	planned := overlay{}
	for _, difference := range differences {
		planned[difference.Parameter.Path] = nil
	}
	for _, difference := range differences {
		path := difference.Parameter.Path
		entry := change{Path: path, From: s.link.GetView(path), To: difference.getView(), Reason: s.findRefusalReason(difference, planned)}
		if entry.Reason != "" {
			delete(planned, path)
			plan.Skipped = append(plan.Skipped, entry)
			continue
		}
		planned[path] = entry.To
		plan.Changes = append(plan.Changes, entry)
		plan.writes = append(plan.writes, difference.Write)
	}
	plan.MusicianNames = append([]string{}, s.listAffectedMusicians(plan.writes)...)
	return plan
}

// listDifferences returns the removals first, so that an effect leaves one channel before it enters another.
func (s *Service) listDifferences(profile Profile) []patch {
	var removals, additions []patch
	for _, parameter := range s.listParameters() {
		value, err := parameter.ConvertFromView(profile.Patches[parameter.Path])
		if current, _ := s.link.GetValue(parameter); err != nil || value == current || !s.isStorable(parameter) {
			continue
		}
		if difference := (patch{console.Write{Parameter: parameter, Value: value}}); difference.isOff() {
			removals = append(removals, difference)
		} else {
			additions = append(additions, difference)
		}
	}
	return slices.Concat(removals, additions)
}

func (s *Service) awaitLoad(request *hub.Request, plan loadPlan, ownerID string) {
	isWritten := map[*roland.Parameter]bool{}
	for _, write := range plan.writes {
		isWritten[write.Parameter] = true
	}
	var progressTimer *eventloop.Timer
	progressTimer = s.hub.Loop.NewTimer(func() {
		pendingFraction := float64(s.link.CountPending(console.ClassBulk, ownerID)) / float64(max(len(plan.writes), 1))
		request.Client.State.Publish(loadProgressPath, max(1-pendingFraction, 0))
		progressTimer.Reset(progressInterval)
	})
	progressTimer.Reset(progressInterval)
	s.link.AwaitSettled(func(parameter *roland.Parameter) bool { return isWritten[parameter] }, loadTimeout, func(isSettled bool) {
		progressTimer.Stop()
		request.Client.State.Remove(loadProgressPath)
		if !isSettled {
			request.Respond(nil, hub.NewError(codeLoadIncomplete, "load: the console did not confirm all %d writes", len(plan.writes)))
			return
		}
		request.Respond(map[string]int{"changeCount": len(plan.Changes), "skippedCount": len(plan.Skipped)}, nil)
	})
}
