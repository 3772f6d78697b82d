package mixer

import (
	"errors"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// dcaPosition is a member's unclamped level, which counts while its fader shows Level.
type dcaPosition struct {
	Position int `json:"position"`
	Level    int `json:"level"`
	// IsSilenced means that a DCA at the bottom of its travel keeps the member silent at any Position.
	IsSilenced bool `json:"isSilenced,omitempty"`
}

func (d *draft) getDcaPosition(fader *roland.Parameter) (held dcaPosition, isHeld bool) {
	held, exists := getStored[dcaPosition](d, heldDcaPosition.getPath(fader))
	level, isKnown := d.getLevel(fader)
	return held, exists && (!isKnown || held.Level == level)
}

// convertLevelToOffset gives a silent DCA no offset. So a member that joins or is raised
// meanwhile has its level at 0 dB, and the DCA's whole travel is never added to it.
func convertLevelToOffset(dcaLevel int) int {
	if dcaLevel == roland.SilentLevel {
		return 0
	}
	return dcaLevel
}

func (d *draft) isSilentDca(dca channel) bool {
	return getStoredOrZero[int](d, dca.getPath("fader")) == roland.SilentLevel
}

func (d *draft) hasSilentDca(c channel) bool {
	return slices.ContainsFunc(d.listGroupsOf(c, listDcas()), d.isSilentDca)
}

func setDcaFader(d *draft, dca channel, set hub.Set) error {
	path := dca.getPath("fader")
	previousLevel := getStoredOrZero[int](d, path)
	level, err := parseLevel(set, previousLevel)
	if err != nil {
		return err
	}
	if d.hub.Console.State() == console.StateDisconnected {
		return console.ErrDisconnected
	}
	if level == previousLevel {
		return nil
	}
	storeUnlessZero(d, path, level)
	d.edit.IsIndirect, d.edit.IsContinuous = true, true
	for _, member := range d.listFaderMembers(dca) {
		if err := d.hub.Console.CheckWritable(d.findFader(member)); errors.Is(err, console.ErrNotRead) {
			return err
		}
		d.offsetMember(member, convertLevelToOffset(level)-convertLevelToOffset(previousLevel), level == roland.SilentLevel)
	}
	return nil
}

// listFaderMembers returns one member for each fader: a pair that is linked on the console shares one.
func (d *draft) listFaderMembers(dca channel) []channel {
	return slices.CompactFunc(d.listMembers(dca), func(a, b channel) bool { return d.findFader(a) == d.findFader(b) })
}

// offsetMember moves a fader by the change of its DCA's offset. A silent or unknown level stays as it is.
func (d *draft) offsetMember(member channel, offsetChange int, isDcaSilent bool) {
	fader := d.findFader(member)
	level, isKnown := d.getLevel(fader)
	held, isHeld := d.getDcaPosition(fader)
	if !isKnown || !isHeld && level == roland.SilentLevel {
		return
	}
	if !isHeld {
		held = dcaPosition{Position: level}
	}
	held.Position += offsetChange
	held.IsSilenced = isDcaSilent || held.IsSilenced && d.hasSilentDca(member)
	held.Level = roland.SilentLevel
	if !held.IsSilenced {
		// A level that is sent as a Control Change is rounded to a step.
		encodable, _ := fader.Decode(fader.Encoding.Encode(roland.Value{Raw: min(max(held.Position, roland.SilentLevel), roland.MaxLevel)}))
		held.Level = encodable.Raw
	}
	d.writeLevel(fader, held.Level)
	if held.Position == held.Level && held.Level != roland.SilentLevel {
		d.storeValue(heldDcaPosition.getPath(fader), nil)
	} else {
		d.storeValue(heldDcaPosition.getPath(fader), held)
	}
}

// setDcaIDs moves no fader. A channel that leaves a DCA stays where its fader
// shows it, and keeps its position only if another DCA is what silences it.
func setDcaIDs(d *draft, c channel, set hub.Set) error {
	previousDcas := d.listGroupsOf(c, listDcas())
	if err := setMembership(d, c, set); err != nil {
		return err
	}
	removedDcas := slices.DeleteFunc(previousDcas, func(dca channel) bool { return d.isMember(c, dca) })
	if len(removedDcas) == 0 || d.hasSilentDca(c) && !slices.ContainsFunc(removedDcas, d.isSilentDca) {
		return nil
	}
	for _, side := range d.listSides(c) {
		d.storeValue(heldDcaPosition.getPath(d.findFader(side)), nil)
	}
	return nil
}
