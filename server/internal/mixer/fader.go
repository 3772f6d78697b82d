package mixer

import (
	"math"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// findFader returns the parameter that carries the channel's level.
func (d *draft) findFader(c channel) *roland.Parameter {
	if d.isLinkedOnConsole(c) {
		return d.findOffset(c, "offsetFader")
	}
	return d.findParameter(c, "fader")
}

// findPan returns the parameter that carries the channel's pan, or nil for a mono AUX bus.
func (d *draft) findPan(c channel) *roland.Parameter {
	switch {
	case !d.isLinkedOnConsole(c):
		return d.findParameter(c, "pan")
	case c.section == sectionAux:
		return d.findParameter(c.getAuxPair(), "balance")
	default:
		return d.findOffset(c, "offsetPan")
	}
}

// findOffset returns a console-linked pair's offset control, which the chart lists on the odd channel.
// A linked AUX pair has none, and keeps its two faders.
func (d *draft) findOffset(c channel, field string) *roland.Parameter {
	if c.section == sectionAux {
		return d.findParameter(c, "fader")
	}
	if c.number%2 == 0 {
		c = c.getNeighbour()
	}
	return d.findParameter(c, field)
}

// getLevel returns the level that the fader shows, which for a muted AUX bus is the held one.
func (d *draft) getLevel(fader *roland.Parameter) (level int, isKnown bool) {
	if level, isMuted := d.getMutedLevel(fader); isMuted {
		return level, true
	}
	return d.getRaw(fader)
}

// writeLevel moves the fader. A muted AUX bus stays silent.
func (d *draft) writeLevel(fader *roland.Parameter, level int) {
	if _, isMuted := d.getMutedLevel(fader); isMuted {
		d.storeValue(heldMutedLevel.getPath(fader), level)
		level = roland.SilentLevel
	} else {
		d.storeValue(heldMutedLevel.getPath(fader), nil)
	}
	d.writeRaw(fader, level)
}

// writeOwnLevel moves one channel's fader by itself, which ends its position beyond the travel.
func (d *draft) writeOwnLevel(c channel, level int) {
	fader := d.findFader(c)
	if current, isKnown := d.getLevel(fader); !isKnown || current != level {
		d.storeValue(heldDcaPosition.getPath(fader), nil)
	}
	d.writeLevel(fader, level)
}

// parseLevel returns the raw level of a set of `fader` or `faderDb`. The step
// that already shows currentLevel keeps it, because a step is a rounded view.
func parseLevel(set hub.Set, currentLevel int) (int, error) {
	number, err := parseValue[float64](set)
	if err != nil || strings.HasSuffix(set.Path, "Db") {
		return roland.ConvertDbToLevel(number), err
	}
	step := int(math.Round(min(max(number, 0), roland.MaxStep)))
	if step == roland.ConvertLevelToStep(currentLevel) {
		return currentLevel, nil
	}
	return roland.ConvertStepToLevel(step), nil
}

func setFader(d *draft, c channel, set hub.Set) error {
	currentLevel, isKnown := d.getLevel(d.findFader(c))
	if !isKnown {
		currentLevel = roland.SilentLevel
	}
	level, err := parseLevel(set, currentLevel)
	if err != nil {
		return err
	}
	for _, side := range d.listSides(c) {
		d.writeOwnLevel(side, level)
	}
	d.edit.IsContinuous = true
	return nil
}

func setPan(d *draft, c channel, set hub.Set) error {
	pan, err := parseValue[float64](set)
	if err != nil {
		return err
	}
	parameter := d.findPan(c)
	if parameter == nil {
		return newUnsupportedError(set)
	}
	if err := d.writeView(parameter.Path, pan); err != nil {
		return err
	}
	if partner, isLinked := d.findBridgePartner(c); isLinked {
		return d.writeView(partner.getPath("pan"), -pan)
	}
	return nil
}
