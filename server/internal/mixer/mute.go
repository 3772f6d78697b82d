package mixer

import (
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// findMute returns the parameter that carries the channel's mute: the fader
// of an AUX bus, which has no mute of its own, and nil when there is none.
func (d *draft) findMute(c channel) *roland.Parameter {
	if c.section == sectionAux {
		return d.findParameter(c, "fader")
	}
	return d.findParameter(c, "mute")
}

func (d *draft) getMutedLevel(fader *roland.Parameter) (level int, isMuted bool) {
	return d.getHeldBehind(heldMutedLevel, fader, roland.SilentLevel)
}

func (d *draft) isMuted(mute *roland.Parameter) bool {
	if mute != nil && mute.Kind == roland.KindLevel {
		return d.isHeld(heldMutedLevel, mute)
	}
	return d.getView(mute) == true
}

// getOwnMute returns the mute that releasing the channel's groups will restore.
func (d *draft) getOwnMute(mute *roland.Parameter) (ownMute, isMutedByGroup bool) {
	if _, isKnown := d.getRaw(mute); mute == nil || isKnown && !d.isMuted(mute) {
		return false, false
	}
	return getStored[bool](d, heldOwnMute.getPath(mute))
}

func (d *draft) writeMute(mute *roland.Parameter, isMuted bool) {
	if mute.Kind != roland.KindLevel {
		d.writeRaw(mute, roland.ConvertBoolToRaw(isMuted))
		return
	}
	level, isKnown := d.getLevel(mute)
	switch {
	case isMuted && isKnown:
		d.storeValue(heldMutedLevel.getPath(mute), level)
		d.writeRaw(mute, roland.SilentLevel)
	case isMuted:
		// An unknown level cannot be restored, so the bus stays silent when it is unmuted.
		d.storeValue(heldMutedLevel.getPath(mute), roland.SilentLevel)
		d.writeRaw(mute, roland.SilentLevel)
	case isKnown:
		d.storeValue(heldMutedLevel.getPath(mute), nil)
		d.writeRaw(mute, level)
	}
}

// writeOwnMute sets the channel's own mute. Unmuting overrides its groups.
func (d *draft) writeOwnMute(c channel, isMuted bool) {
	mute := d.findMute(c)
	_, wasMutedByGroup := d.getOwnMute(mute)
	d.writeMute(mute, isMuted)
	if wasMutedByGroup && isMuted {
		d.storeValue(heldOwnMute.getPath(mute), true)
		return
	}
	d.storeValue(heldOwnMute.getPath(mute), nil)
	if wasMutedByGroup {
		d.turnOffIdleGroups(c)
	}
}

func setMute(d *draft, c channel, set hub.Set) error {
	isMuted, err := parseValue[bool](set)
	if err != nil {
		return err
	}
	if d.findMute(c) == nil {
		return newUnsupportedError(set)
	}
	for _, side := range d.listSides(c) {
		d.writeOwnMute(side, isMuted)
	}
	return nil
}
