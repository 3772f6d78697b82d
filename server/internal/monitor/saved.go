package monitor

import (
	"context"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/hub"
)

// maxQueuedJobs bounds the requests for saved mixes that wait for a slow disk.
const maxQueuedJobs = 500

type mixPayload struct {
	busPayload
	ID   string `json:"id"`
	Name string `json:"name"`
}

type saveResult struct {
	ID string `json:"id"`
}

// registerMixActions registers the actions on saved mixes, each of which needs a claim and one storage job.
func (s *Service) registerMixActions() {
	for action, handle := range map[string]func(*hub.Request, *claim, mixPayload) error{
		"save": s.handleSave, "recall": s.handleRecall, "rename": s.handleRename, "delete": s.handleDelete,
	} {
		hub.HandleAsync(s.hub, eventName, action, hub.Musician, func(request *hub.Request, payload mixPayload) error {
			busClaim, err := s.getOwnClaim(request, payload.AuxBusID)
			if err != nil {
				return err
			}
			if s.storageQueue.Len() >= maxQueuedJobs {
				return hub.NewError("rate_limited", "%d requests for saved mixes are already waiting", maxQueuedJobs)
			}
			return handle(request, busClaim, payload)
		})
	}
}

// queueStorageJob runs job off the event loop after the earlier ones, and passes its error to done as a refusal.
func (s *Service) queueStorageJob(job func(context.Context) error, done func(error)) {
	s.storageQueue.Add(func(finish func()) {
		s.hub.Loop.Offload(job, func(err error) {
			done(hub.NewStorageError(err))
			finish()
		})
	})
}

// handleSave stores the current mix as a new one, or with an id over the musician's earlier one.
func (s *Service) handleSave(request *hub.Request, busClaim *claim, payload mixPayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	mix := Mix{
		ID: payload.ID, ProjectID: s.hub.GetProjectID(), Owner: busClaim.MusicianName, Name: name,
		AuxBusID: busClaim.Bus, SavedAt: time.Now(), Balance: busClaim.Balance.clone(),
	}
	store := s.buildMixUpdate(mix.ID, mix.Owner, func(stored *Mix) {
		stored.Name, stored.AuxBusID, stored.SavedAt, stored.Balance = mix.Name, mix.AuxBusID, mix.SavedAt, mix.Balance
	})
	if mix.ID == "" {
		mix.ID = uuid.NewString()
		store = func(ctx context.Context) error { return s.repository.CreateMonitorMix(ctx, mix) }
	}
	s.changeMixes(store, func(err error) {
		if err == nil {
			busClaim.MixID = mix.ID
			s.markChanged(busClaim)
		}
		request.Respond(saveResult{ID: mix.ID}, err)
	})
	return nil
}

func (s *Service) handleRecall(request *hub.Request, busClaim *claim, payload mixPayload) error {
	var mix Mix
	owner := busClaim.MusicianName
	s.queueStorageJob(func(ctx context.Context) (err error) {
		mix, err = s.loadOwnMix(ctx, payload.ID, owner)
		return err
	}, func(err error) {
		if err == nil {
			err = s.recallMix(request, mix)
		}
		request.Respond(nil, err)
	})
	return nil
}

// recallMix looks the claim up again, because it may have changed while mix was being loaded.
func (s *Service) recallMix(request *hub.Request, mix Mix) error {
	busClaim, err := s.getWritableClaim(request, 0)
	if err != nil {
		return err
	}
	if err := s.recallBalance(busClaim, mix.Balance); err != nil {
		return err
	}
	busClaim.MixID = mix.ID
	return nil
}

func (s *Service) handleRename(request *hub.Request, busClaim *claim, payload mixPayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	rename := s.buildMixUpdate(payload.ID, busClaim.MusicianName, func(stored *Mix) { stored.Name = name })
	s.changeMixes(rename, func(err error) { request.Respond(nil, err) })
	return nil
}

func (s *Service) handleDelete(request *hub.Request, busClaim *claim, payload mixPayload) error {
	owner := busClaim.MusicianName
	s.changeMixes(func(ctx context.Context) error {
		if _, err := s.loadOwnMix(ctx, payload.ID, owner); err != nil {
			return err
		}
		return s.repository.DeleteMonitorMix(ctx, payload.ID)
	}, func(err error) { request.Respond(nil, err) })
	return nil
}

// loadOwnMix runs off the event loop.
func (s *Service) loadOwnMix(ctx context.Context, id, owner string) (Mix, error) {
	mix, err := s.repository.FindMonitorMix(ctx, id)
	switch {
	case err != nil:
		return Mix{}, err
	case !isSameName(mix.Owner, owner):
		return Mix{}, hub.NewError(hub.CodeForbidden, "monitor mix %s belongs to another musician", id)
	}
	return mix, nil
}

// buildMixUpdate returns the job that applies change to one of owner's stored mixes.
func (s *Service) buildMixUpdate(id, owner string, change func(stored *Mix)) func(context.Context) error {
	return func(ctx context.Context) error {
		mix, err := s.loadOwnMix(ctx, id, owner)
		if err != nil {
			return err
		}
		change(&mix)
		return s.repository.UpdateMonitorMix(ctx, mix)
	}
}

// changeMixes runs job off the event loop, and calls done when the list of mixes shows its result.
func (s *Service) changeMixes(job func(context.Context) error, done func(error)) {
	var mixes []Mix
	projectID := s.hub.GetProjectID()
	s.queueStorageJob(func(ctx context.Context) (err error) {
		if err = job(ctx); err == nil {
			mixes, err = s.repository.ListMonitorMixes(ctx, projectID)
		}
		return err
	}, func(err error) {
		if err == nil {
			s.mixes = mixes
			s.markOverviewStale()
		}
		done(err)
	})
}

func (s *Service) reloadMixes() {
	s.changeMixes(func(context.Context) error { return nil }, func(err error) {
		if err != nil {
			s.hub.ReportProblem(hub.CodeStorageFailed, err.Error())
		}
	})
}
