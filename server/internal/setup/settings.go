package setup

import (
	"fmt"
	"log/slog"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// The consents, each one question to the owner.
const (
	consentTransmit  = "transmit"
	consentMIDI      = "midi"
	consentTransport = "transport"
	// consentSyncMode is never stored, because the console may be following another device's clock.
	consentSyncMode = "syncMode"
)

const (
	transmitInterval = 5 * time.Second
	transmitPath     = "settings.sysExTransmit"
	// defaultModelID is addressed until a console that the bridge can set up has answered.
	defaultModelID = "vs-2480"
	ownerID        = "setup"
)

// SettingStatus compares one console setting with what the bridge needs.
type SettingStatus struct {
	ID            string `json:"id"`
	Name          string `json:"name"`
	MenuPath      string `json:"menuPath"`
	RequiredLabel string `json:"requiredLabel"`
	CurrentLabel  string `json:"currentLabel"`
	// State is "correct", "wrong", "unknown", or "manual" for a setting without an address.
	State   string `json:"state"`
	Consent string `json:"consent"`
}

// EnableTransmit switches the console's SysEx transmission on, now and whenever it stops answering.
func (s *Service) EnableTransmit() error {
	return s.change(func() error {
		if err := s.sendTransmitSetting(); err != nil {
			return err
		}
		s.storeConsents([]string{consentTransmit})
		return nil
	})
}

// FixSettings corrects the wrong settings that consents cover, now and after each reconnect.
func (s *Service) FixSettings(consents []string) error {
	for _, consent := range consents {
		if !slices.Contains([]string{consentMIDI, consentTransport, consentSyncMode}, consent) {
			return fmt.Errorf("%w: consent %.40q is unknown", ErrInvalidArgument, consent)
		}
	}
	return s.change(func() error {
		if err := s.writeSettings(consents); err != nil {
			return err
		}
		s.storeConsents(consents)
		s.isReapplying = s.hub.Console.State() == console.StateSyncing
		return nil
	})
}

// RevokeConsents stops the bridge from changing any setting by itself.
func (s *Service) RevokeConsents() error {
	return s.change(func() error {
		s.hub.Values.Set(map[string]any{consentsPath: nil})
		return nil
	})
}

func (s *Service) listConsents() []string {
	consents, _ := hub.GetValue[[]string](s.hub.Values, consentsPath)
	return append([]string{}, consents...)
}

func (s *Service) storeConsents(added []string) {
	consents := slices.DeleteFunc(append(s.listConsents(), added...), func(consent string) bool { return consent == consentSyncMode })
	slices.Sort(consents)
	s.hub.Values.Set(map[string]any{consentsPath: slices.Compact(consents)})
}

func (s *Service) getModel() *roland.Model {
	if model := s.hub.Console.GetExpectedModel(); model != nil {
		return model
	}
	if last := s.hub.Console.Profile(); last != nil && last.HasFeature("consoleSetup") {
		return last.Model
	}
	return roland.FindModel(defaultModelID)
}

func (s *Service) listSettings() []SettingStatus {
	statuses := []SettingStatus{}
	for _, setting := range s.getModel().ListSettings() {
		status := SettingStatus{ID: setting.ID, Name: setting.Name, MenuPath: setting.MenuPath, RequiredLabel: setting.Required, Consent: setting.Consent}
		if s.isWritable(setting) {
			status.CurrentLabel = s.hub.Console.GetText(setting.Path)
		}
		switch {
		case setting.Path == "":
			status.State = "manual"
		case status.CurrentLabel == "":
			status.State = "unknown"
		case status.CurrentLabel == setting.Required:
			status.State = "correct"
		default:
			status.State = "wrong"
		}
		statuses = append(statuses, status)
	}
	return statuses
}

func (s *Service) isWritable(setting roland.Setting) bool {
	return s.hub.Console.CheckWritable(s.hub.Console.FindParameter(setting.Path)) == nil
}

// writeSettings leaves out the settings that the console has not reported yet.
func (s *Service) writeSettings(consents []string) error {
	if s.hub.Console.State() == console.StateDisconnected {
		return console.ErrDisconnected
	}
	batch := console.Batch{Class: console.ClassEngineer, OwnerID: ownerID}
	for _, setting := range s.getModel().ListSettings() {
		if slices.Contains(consents, setting.Consent) && s.isWritable(setting) {
			write, err := s.hub.BuildWrite(setting.Path, setting.Required)
			if err != nil {
				return err
			}
			batch.Writes = append(batch.Writes, write)
		}
	}
	return s.hub.Console.Write(batch)
}

// followSync reapplies each consented setting as soon as it has been read, because
// the console may not answer for its mixer until MIXER CONTROL TYPE is right.
func (s *Service) followSync(event console.Event) {
	switch event.Kind {
	case console.EventSyncStarted:
		s.isReapplying = s.isReapplying || event.Reason == console.ReasonConnect || event.Reason == console.ReasonSongChange
	case console.EventSynced, console.EventLost:
		s.isReapplying = false
	case console.EventProgressed:
		if !s.isReapplying {
			return
		}
		if err := s.writeSettings(s.listConsents()); err != nil {
			slog.Warn("reapply console settings", "error", err)
		}
	}
}

func (s *Service) repeatTransmitSetting() {
	s.transmitTimer.Reset(transmitInterval)
	consents := s.listConsents()
	hasConsent := slices.Contains(consents, consentTransmit) || slices.Contains(consents, consentMIDI)
	if hasConsent && s.hub.Console.Diagnose() == console.DiagnosisUnresponsive && s.getModel().HasFeature("consoleSetup") {
		if err := s.sendTransmitSetting(); err != nil {
			slog.Warn("repeat the SysEx transmit setting", "error", err)
		}
	}
}

func (s *Service) sendTransmitSetting() error {
	model := s.getModel()
	parameter := model.LoadProfile().FindParameter(transmitPath)
	if parameter == nil {
		return fmt.Errorf("set up the %s: %w", model.Name, console.ErrUnsupported)
	}
	codec := roland.Codec{DeviceID: midi.BroadcastDeviceID, ModelID: byte(model.ModelIDs[0]), AddressSize: model.AddressSize}
	on, _ := parameter.FindChoice("On")
	return s.hub.Console.SendUnanswered(codec.EncodeDataSet(parameter.Address, parameter.Encoding.Encode(roland.Value{Raw: on})))
}
