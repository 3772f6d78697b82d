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

// changeProfiles runs change off the event loop, and responds with result once clients have the new list.
func (s *Service) changeProfiles(result any, respond hub.Respond, change func(context.Context) error) {
	s.hub.Loop.Offload(change, func(err error) {
		if err != nil {
			respond(nil, hub.NewStorageError(err))
			return
		}
		s.reloadProfiles(func() { respond(result, nil) })
	})
}

func (s *Service) handleSave(_ *hub.Request, payload profilePayload, respond hub.Respond) error {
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
	s.changeProfiles(map[string]string{"id": profile.ID}, respond, func(ctx context.Context) error {
		return s.repository.CreateRoutingProfile(ctx, profile)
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

func (s *Service) handleRename(_ *hub.Request, payload profilePayload, respond hub.Respond) error {
	name, err := hub.CleanRequiredName(payload.Name)
	if err != nil {
		return err
	}
	s.changeProfiles(nil, respond, func(ctx context.Context) error {
		return s.repository.RenameRoutingProfile(ctx, payload.ID, name)
	})
	return nil
}

func (s *Service) handleDelete(_ *hub.Request, payload profilePayload, respond hub.Respond) error {
	s.changeProfiles(nil, respond, func(ctx context.Context) error {
		return s.repository.DeleteRoutingProfile(ctx, payload.ID)
	})
	return nil
}
