package mixer

import (
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

const heldPrefix = "held."

// heldKind is the prefix of a held value's path; the path of the console parameter
// that it stands behind follows. A held value counts only while that parameter
// still has the value that the bridge wrote, or is unknown.
type heldKind string

const (
	// heldMutedLevel is the level of a muted AUX bus.
	heldMutedLevel heldKind = heldPrefix + "mutedLevel."
	// heldOwnMute is the mute that a channel had before a group muted it.
	heldOwnMute heldKind = heldPrefix + "ownMute."
	// heldDcaPosition is the dcaPosition of a member whose fader cannot show it.
	heldDcaPosition heldKind = heldPrefix + "dcaPosition."
	// heldBandGain is the gain of an EQ band that is off.
	heldBandGain heldKind = heldPrefix + "bandGain."
	// heldAuxSolo is the auxSolo behind the monitor source.
	heldAuxSolo heldKind = heldPrefix + "auxSolo."
)

// heldKinds lists heldMutedLevel first, because the validity of the next two depends on it.
var heldKinds = []heldKind{heldMutedLevel, heldOwnMute, heldDcaPosition, heldBandGain, heldAuxSolo}

func (kind heldKind) getPath(parameter *roland.Parameter) string {
	return string(kind) + parameter.Path
}

// GetMutedLevelPath returns the path of the stored value that holds the level of an AUX fader while its bus is muted.
func GetMutedLevelPath(fader *roland.Parameter) string {
	return heldMutedLevel.getPath(fader)
}

// GetControlPath returns the path of the parameter that a held value stands behind, and any other path unchanged.
func GetControlPath(path string) string {
	rest, isHeld := strings.CutPrefix(path, heldPrefix)
	if !isHeld {
		return path
	}
	_, parameterPath, _ := strings.Cut(rest, ".")
	return parameterPath
}

// getHeldBehind returns the held raw value of parameter, unless the console contradicts expectedRaw.
func (d *draft) getHeldBehind(kind heldKind, parameter *roland.Parameter, expectedRaw int) (heldRaw int, isHeld bool) {
	if raw, isKnown := d.getRaw(parameter); parameter == nil || isKnown && raw != expectedRaw {
		return 0, false
	}
	return getStored[int](d, kind.getPath(parameter))
}

func (d *draft) isHeld(kind heldKind, parameter *roland.Parameter) (isHeld bool) {
	switch kind {
	case heldMutedLevel:
		_, isHeld = d.getMutedLevel(parameter)
	case heldOwnMute:
		_, isHeld = d.getOwnMute(parameter)
	case heldDcaPosition:
		_, isHeld = d.getDcaPosition(parameter)
	case heldBandGain:
		_, isHeld = d.getHeldGain(parameter)
	case heldAuxSolo:
		_, isHeld = d.getAuxSolo()
	}
	return isHeld
}

// discardStaleHeldValues forgets what was held for a parameter that changed from outside. It never writes to the console.
func (s *Service) discardStaleHeldValues(changes []console.Change) {
	d := newDraft(s.hub)
	var unmutedChannels []channel
	for _, change := range changes {
		if !change.IsKnown {
			continue
		}
		wasMovedOnConsole := change.WasKnown && (change.Source == console.SourcePanel || change.Source == console.SourceRead)
		for _, kind := range heldKinds {
			path := kind.getPath(change.Parameter)
			if s.hub.Values.GetJSON(path) == nil || !wasMovedOnConsole && d.isHeld(kind, change.Parameter) {
				continue
			}
			d.storeValue(path, nil)
			if kind == heldOwnMute {
				unmutedChannels = append(unmutedChannels, parseChannel(change.Parameter.Path))
			}
		}
	}
	for _, c := range unmutedChannels {
		d.turnOffIdleGroups(c)
	}
	if len(d.edit.Values) > 0 {
		s.hub.Values.Set(d.edit.Values)
	}
}
