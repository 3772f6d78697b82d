// Package mixer has the rules for channels, links and groups, and emulates the
// controls that the console lacks.
package mixer

import (
	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
)

// Service is the feature's state on the event loop.
type Service struct {
	hub *hub.Hub
}

// setter adds the effect of one `set` on a channel or a group to the draft.
type setter func(d *draft, c channel, set hub.Set) error

// channelSetters is keyed by the path pattern below a numbered channel's id.
var channelSetters = map[string]setter{
	"name":              setName,
	"colour":            setColour,
	"linkedTo":          setLink,
	"dcaIds":            setDcaIDs,
	"muteGroupIds":      setMuteGroupIDs,
	"fader":             setFader,
	"faderDb":           setFader,
	"pan":               setPan,
	"mute":              setMute,
	"solo":              setSolo,
	"eq.bands.*.gainDb": setBandGain,
	"eq.bands.*.on":     setBandOn,
	"dyn.mode":          setDynamicsMode,
	"dyn.comp.gainDb":   setCompressorGain,
	"dyn.comp.autoGain": setAutoGain,
	"dyn.gainDb":        setActiveGain,
	"dyn.thresholdDb":   setActiveDynamics,
	"dyn.ratio":         setActiveDynamics,
	"dyn.attackMs":      setActiveDynamics,
	"dyn.releaseMs":     setActiveDynamics,
}

// otherSetters is keyed by the whole path pattern.
var otherSetters = map[string]setter{
	"master.name":       setName,
	"master.colour":     setColour,
	"dcas.*.name":       setName,
	"dcas.*.colour":     setColour,
	"dcas.*.fader":      setDcaFader,
	"dcas.*.faderDb":    setDcaFader,
	"dcas.*.mute":       setGroupMute,
	"muteGroups.*.name": setName,
	"muteGroups.*.on":   setGroupMute,
}

// New registers the feature with the hub.
func New(h *hub.Hub) *Service {
	s := &Service{hub: h}
	for _, section := range hub.Sections {
		for field, apply := range channelSetters {
			s.registerSetter(section+".*."+field, apply)
		}
	}
	for pattern, apply := range otherSetters {
		s.registerSetter(pattern, apply)
	}
	registerAction(h, "clearSolo", clearSolo)
	registerAction(h, "flattenEq", flattenEq)
	registerAction(h, "paste", pasteValues)
	h.Console.ObserveChanges(s.discardStaleHeldValues)
	registerSourceTracker(h)
	registerMirror(h)
	registerPublisher(h)
	return s
}

// BuildAuxMuteEdit returns the edit that mutes or unmutes one bus, whether or not it is half of a pair.
func (s *Service) BuildAuxMuteEdit(bus int, isMuted bool) (hub.Edit, error) {
	d, c := newDraft(s.hub), newChannel(sectionAux, bus)
	if err := d.checkChannel(c); err != nil {
		return hub.Edit{}, err
	}
	d.writeOwnMute(c, isMuted)
	return d.edit, nil
}

// IsAuxMuted reports whether the bridge holds the bus at silence.
func (s *Service) IsAuxMuted(bus int) bool {
	d := newDraft(s.hub)
	return d.isMuted(d.findMute(newChannel(sectionAux, bus)))
}

func (s *Service) registerSetter(pattern string, apply setter) {
	s.hub.HandleSet(pattern, func(request *hub.Request, set hub.Set) (hub.Edit, error) {
		d, c := newDraft(s.hub), parseChannel(set.Path)
		d.isConfirmed = request.IsConfirmed
		if err := d.checkChannel(c); err != nil {
			return hub.Edit{}, err
		}
		err := apply(d, c, set)
		return d.edit, err
	})
}

func registerAction[Payload any](h *hub.Hub, action string, apply func(*draft, Payload) error) {
	hub.HandleAsync(h, "mixer", action, hub.Engineer, func(request *hub.Request, payload Payload) error {
		if h.Console.State() == console.StateDisconnected {
			return console.ErrDisconnected
		}
		d := newDraft(h)
		d.isConfirmed = request.IsConfirmed
		if err := apply(d, payload); err != nil {
			return err
		}
		h.ApplyAndRespond(request, d.edit)
		return nil
	})
}
