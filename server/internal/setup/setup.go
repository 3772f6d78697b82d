// Package setup is the owner's side of the console link: its status, the model and
// effect count overrides, and the console settings that the bridge depends on.
//
// The exported methods are for other goroutines.
package setup

import (
	"errors"
	"fmt"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	modelOverridePath = "owner.modelOverride"
	effectCountPath   = "owner.effectCount"
	consentsPath      = "owner.consents"
	maxEffectCount    = 8
)

// ErrInvalidArgument is wrapped by the errors that the caller's input caused. The
// others are console.ErrDisconnected, console.ErrUnsupported and failed saves.
var ErrInvalidArgument = errors.New("invalid argument")

// Service answers the owner's requests.
type Service struct {
	hub           *hub.Hub
	transmitTimer *eventloop.Timer
	// isReapplying is set during the sync that follows a reconnect or another song.
	isReapplying bool
}

// Status is the console's part of the owner's status.
type Status struct {
	LinkState                    console.Diagnosis `json:"linkState"`
	ModelID                      string            `json:"modelId"`
	ModelName                    string            `json:"modelName"`
	ModelOverride                string            `json:"modelOverride"`
	SongName                     string            `json:"songName"`
	SyncProgress                 float64           `json:"syncProgress"`
	LastContactAt                *time.Time        `json:"lastContactAt"`
	EffectCount                  int               `json:"effectCount"`
	MaxEffectCount               int               `json:"maxEffectCount"`
	EffectCountOverride          *int              `json:"effectCountOverride"`
	NeedsEffectCountConfirmation bool              `json:"needsEffectCountConfirmation"`
	CorruptMessageCount          int               `json:"corruptMessageCount"`
	MessageRates                 []int             `json:"messageRates"`
	Settings                     []SettingStatus   `json:"settings"`
	Consents                     []string          `json:"consents"`
}

// ModelSummary is one entry of the model picker.
type ModelSummary struct {
	ID       string `json:"id"`
	Name     string `json:"name"`
	Evidence string `json:"evidence"`
}

// New applies the stored overrides and follows the link.
func New(h *hub.Hub) *Service {
	service := &Service{hub: h}
	service.transmitTimer = h.Loop.NewTimer(service.repeatTransmitSetting)
	service.transmitTimer.Reset(transmitInterval)
	service.applyOverrides()
	h.Console.ObserveEvents(service.followSync)
	return service
}

// ListModels returns the supported models.
func (s *Service) ListModels() []ModelSummary {
	var summaries []ModelSummary
	for _, model := range roland.ListModels() {
		summaries = append(summaries, ModelSummary{model.ID, model.Name, model.Evidence})
	}
	return summaries
}

// GetStatus returns the state of the link and of the console's settings.
func (s *Service) GetStatus() (status Status) {
	s.hub.Loop.Call(func() { status = s.buildStatus() })
	return status
}

// SetModelOverride stores the owner's choice of model; "" restores detection.
func (s *Service) SetModelOverride(modelID string) error {
	if modelID != "" && roland.FindModel(modelID) == nil {
		return fmt.Errorf("%w: modelId %.40q is not a supported model", ErrInvalidArgument, modelID)
	}
	return s.change(func() error {
		s.hub.Values.Set(map[string]any{modelOverridePath: modelID})
		s.applyOverrides()
		return nil
	})
}

// SetEffectCountOverride stores the owner's effect count; nil restores detection.
func (s *Service) SetEffectCountOverride(count *int) error {
	if count != nil && (*count < 0 || *count > maxEffectCount) {
		return fmt.Errorf("%w: count %d, expected 0 to %d", ErrInvalidArgument, *count, maxEffectCount)
	}
	return s.change(func() error {
		s.hub.Values.Set(map[string]any{effectCountPath: count})
		s.applyOverrides()
		return nil
	})
}

// Resync reads the whole console again.
func (s *Service) Resync() error {
	return s.change(func() error { return s.hub.Console.Resync(console.ReasonOwnerRequest) })
}

// change runs task on the event loop and, if it succeeds, waits until its stored values are on disk.
func (s *Service) change(task func() error) error {
	return s.hub.Loop.Await(func(done func(error)) {
		if err := task(); err != nil {
			done(err)
			return
		}
		s.hub.Values.Commit(done)
	})
}

func (s *Service) applyOverrides() {
	modelID, _ := hub.GetValue[string](s.hub.Values, modelOverridePath)
	effectCount, _ := hub.GetValue[*int](s.hub.Values, effectCountPath)
	s.hub.Console.SetModelOverride(roland.FindModel(modelID))
	s.hub.Console.SetEffectCountOverride(effectCount)
}

func (s *Service) buildStatus() Status {
	link := s.hub.Console
	statistics := link.GetStatistics()
	status := Status{
		LinkState:           link.Diagnose(),
		SyncProgress:        link.GetSyncProgress(),
		MaxEffectCount:      maxEffectCount,
		CorruptMessageCount: statistics.CorruptMessageCount,
		MessageRates:        statistics.MessageRates,
		Settings:            s.listSettings(),
		Consents:            s.listConsents(),
	}
	status.ModelOverride, _ = hub.GetValue[string](s.hub.Values, modelOverridePath)
	status.EffectCountOverride, _ = hub.GetValue[*int](s.hub.Values, effectCountPath)
	if !statistics.LastContactAt.IsZero() {
		status.LastContactAt = &statistics.LastContactAt
	}
	if model := link.GetExpectedModel(); model != nil {
		status.ModelID, status.ModelName, status.MaxEffectCount = model.ID, model.Name, model.Counts["effects"]
	}
	if link.State() != console.StateDisconnected {
		status.SongName, status.EffectCount = link.GetText("song.name"), link.CountEffects()
		// An absent processor's reply is undocumented, so a full count proves nothing; nor does a probe of unconfirmed addresses.
		isUnproven := status.EffectCount == status.MaxEffectCount || !link.Profile().HasFeature("readBack")
		status.NeedsEffectCountConfirmation = link.State() == console.StateConnected && isUnproven && status.EffectCountOverride == nil
	}
	return status
}
