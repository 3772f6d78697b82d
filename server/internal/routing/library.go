package routing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"longthrow/server/internal/hub"
)

const profilesPath = "routing.profiles"

type profilePayload struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

type profileSummary struct {
	ID        string    `json:"id"`
	Name      string    `json:"name"`
	ModelID   string    `json:"modelId"`
	CreatedAt time.Time `json:"createdAt"`
}

func (s *Service) publishProfiles(profiles []Profile) {
	summaries := make([]profileSummary, len(profiles))
	for index, profile := range profiles {
		summaries[index] = profileSummary{profile.ID, profile.Name, profile.ModelID, profile.CreatedAt}
	}
	s.hub.State.Publish(profilesPath, summaries)
}

// reloadProfiles publishes the open project's profiles, then calls done unless it is nil.
func (s *Service) reloadProfiles(done func()) {
	s.listGeneration++
	generation, projectID := s.listGeneration, s.hub.GetProjectID()
	var profiles []Profile
	s.hub.Loop.Offload(func(ctx context.Context) (err error) {
		profiles, err = s.repository.ListRoutingProfiles(ctx, projectID)
		return err
	}, func(err error) {
		if err != nil {
			s.hub.ReportProblem(hub.CodeStorageFailed, err.Error())
		} else if generation == s.listGeneration {
			s.publishProfiles(profiles)
		}
		if done != nil {
			done()
		}
	})
}

// changeProfiles runs change off the event loop, and answers with refusal if it reports
// that nothing was stored, or else with result once clients have the new list.
func (s *Service) changeProfiles(request *hub.Request, result any, refusal error, change func(context.Context) (bool, error)) {
	s.hub.Loop.Offload(func(ctx context.Context) error {
		isStored, err := change(ctx)
		if err == nil && !isStored {
			return refusal
		}
		return err
	}, func(err error) {
		if err != nil {
			request.Respond(nil, hub.NewStorageError(err))
			return
		}
		s.reloadProfiles(func() { request.Respond(result, nil) })
	})
}

func newNotFoundError(id string) error {
	return hub.NewError(hub.CodeNotFound, "routing profile %.40q does not exist", id)
}

func (s *Service) handleSave(request *hub.Request, payload profilePayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	if err := s.checkSynced(); err != nil {
		return err
	}
	profile := Profile{
		ID: uuid.NewString(), ProjectID: s.hub.GetProjectID(), Name: name,
		ModelID: s.link.Profile().ID, Patches: s.capturePatches(), CreatedAt: time.Now().UTC(),
	}
	refusal := hub.NewLimitError("routingProfiles", MaxProfileCount)
	s.changeProfiles(request, map[string]string{"id": profile.ID}, refusal, func(ctx context.Context) (bool, error) {
		return s.repository.CreateRoutingProfile(ctx, profile, MaxProfileCount)
	})
	return nil
}

func (s *Service) capturePatches() map[string]any {
	patches := map[string]any{}
	for _, parameter := range s.listParameters() {
		if s.isStorable(parameter) {
			patches[parameter.Path] = s.link.GetView(parameter.Path)
		}
	}
	return patches
}

func (s *Service) handleRename(request *hub.Request, payload profilePayload) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	s.changeProfiles(request, nil, newNotFoundError(payload.ID), func(ctx context.Context) (bool, error) {
		return s.repository.RenameRoutingProfile(ctx, payload.ID, name)
	})
	return nil
}

func (s *Service) handleDelete(request *hub.Request, payload profilePayload) error {
	s.changeProfiles(request, nil, newNotFoundError(payload.ID), func(ctx context.Context) (bool, error) {
		return s.repository.DeleteRoutingProfile(ctx, payload.ID)
	})
	return nil
}
