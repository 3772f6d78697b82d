package mixer

import (
	"slices"

	"longthrow/server/internal/hub"
)

const monitorSourcePath = "outputs.monitor.source"

// auxSolo is a soloed AUX bus, which the console can only hear as its monitor source.
type auxSolo struct {
	ChannelID      string `json:"channelId"`
	PreviousSource int    `json:"previousSource"`
}

func (d *draft) getAuxSolo() (solo auxSolo, isSoloed bool) {
	solo, exists := getStored[auxSolo](d, string(heldAuxSolo)+monitorSourcePath)
	return solo, exists && d.getView(d.hub.Console.FindParameter(monitorSourcePath)) == solo.ChannelID
}

// isAuxSoloed is true for both buses of a linked pair.
func (d *draft) isAuxSoloed(bus channel) bool {
	solo, isSoloed := d.getAuxSolo()
	return isSoloed && slices.Contains(d.listSides(bus), parseChannel(solo.ChannelID))
}

func (d *draft) startAuxSolo(bus channel) error {
	source := d.hub.Console.FindParameter(monitorSourcePath)
	solo, isSoloed := d.getAuxSolo()
	if !isSoloed {
		solo.PreviousSource, _ = d.getRaw(source)
	}
	solo.ChannelID = bus.id
	d.storeValue(heldAuxSolo.getPath(source), solo)
	return d.writeView(monitorSourcePath, bus.id)
}

func (d *draft) endAuxSolo() {
	if solo, isSoloed := d.getAuxSolo(); isSoloed {
		source := d.hub.Console.FindParameter(monitorSourcePath)
		d.storeValue(heldAuxSolo.getPath(source), nil)
		d.writeRaw(source, solo.PreviousSource)
	}
}

func (d *draft) listSoloedChannels() []channel {
	return slices.DeleteFunc(d.listChannels(hub.Sections...), func(c channel) bool { return !d.hub.Console.IsOn(c.getPath("solo")) })
}

// setSolo stays out of the undo history: a solo is for listening to the change that an undo then reverts.
func setSolo(d *draft, c channel, set hub.Set) error {
	isSoloed, err := parseValue[bool](set)
	if err != nil {
		return err
	}
	d.edit.SkipsHistory = true
	if c.section == sectionAux {
		return setAuxSolo(d, c, set, isSoloed)
	}
	for _, side := range d.listSides(c) {
		if err := d.writeView(side.getPath("solo"), isSoloed); err != nil {
			return err
		}
	}
	return nil
}

func setAuxSolo(d *draft, bus channel, set hub.Set, isSoloed bool) error {
	switch {
	case d.hub.Console.FindParameter(monitorSourcePath) == nil:
		return newUnsupportedError(set)
	case isSoloed:
		return d.startAuxSolo(bus)
	case d.isAuxSoloed(bus):
		d.endAuxSolo()
	}
	return nil
}

func clearSolo(d *draft, _ struct{}) error {
	for _, c := range d.listSoloedChannels() {
		d.writeRaw(d.findParameter(c, "solo"), 0)
	}
	d.endAuxSolo()
	d.edit.SkipsHistory = true
	return nil
}
