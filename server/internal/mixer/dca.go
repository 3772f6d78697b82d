package mixer

import (
	"errors"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// silentOffset is the offset of a DCA at the bottom of its travel, in 0.1 dB.
// It exceeds what the other DCAs can add, so that every member is silent.
const silentOffset = -10000

// dcaPosition is a member's unclamped level, which counts while its fader shows Level.
type dcaPosition struct {
	Position int `json:"position"`
	Level    int `json:"level"`
}

func (d *draft) getDcaPosition(fader *roland.Parameter) (position int, isHeld bool) {
	held, exists := getStored[dcaPosition](d, heldDcaPosition.getPath(fader))
	level, isKnown := d.getLevel(fader)
	return held.Position, exists && (!isKnown || held.Level == level)
}

func convertLevelToOffset(dcaLevel int) int {
	if dcaLevel == roland.SilentLevel {
		return silentOffset
	}
	return dcaLevel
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
	for _, fader := range d.listMemberFaders(dca) {
		if err := d.hub.Console.CheckWritable(fader); errors.Is(err, console.ErrNotRead) {
			return err
		}
		d.offsetMember(fader, convertLevelToOffset(previousLevel), convertLevelToOffset(level))
	}
	return nil
}

// listMemberFaders returns each fader once: a pair that is linked on the console shares one.
func (d *draft) listMemberFaders(dca channel) []*roland.Parameter {
	var faders []*roland.Parameter
	for _, member := range d.listMembers(dca) {
		if fader := d.findFader(member); !slices.Contains(faders, fader) {
			faders = append(faders, fader)
		}
	}
	return faders
}

// offsetMember moves a fader by the change of its DCA's offset. A silent or unknown level stays as it is.
func (d *draft) offsetMember(fader *roland.Parameter, previousOffset, offset int) {
	level, isKnown := d.getLevel(fader)
	position, isHeld := d.getDcaPosition(fader)
	if !isKnown || !isHeld && level == roland.SilentLevel {
		return
	}
	if !isHeld {
		position = level
	}
	if previousOffset == silentOffset && position > silentOffset/2 {
		// The member joined or was raised while the DCA was silent. Adding the DCA's
		// whole travel would drive it to the maximum, so its level counts as the one for 0 dB.
		previousOffset = 0
	}
	position += offset - previousOffset
	// A level that is sent as a Control Change is rounded to a step.
	encodable, _ := fader.Decode(fader.Encoding.Encode(roland.Value{Raw: min(max(position, roland.SilentLevel), roland.MaxLevel)}))
	d.writeLevel(fader, encodable.Raw)
	if position == encodable.Raw && position != roland.SilentLevel {
		d.storeValue(heldDcaPosition.getPath(fader), nil)
	} else {
		d.storeValue(heldDcaPosition.getPath(fader), dcaPosition{Position: position, Level: encodable.Raw})
	}
}
