package mixer

import (
	"longthrow/server/internal/hub"
)

const codeLinkRefused = "link_refused"

// isLinkedOnConsole reports whether the console itself treats c and its neighbour as a stereo pair.
func (d *draft) isLinkedOnConsole(c channel) bool {
	if c.section == sectionAux {
		return d.hub.Console.IsOn(c.getAuxPair().getPath("linked"))
	}
	return d.hub.Console.IsOn(c.getPath("consoleLink")) || d.hub.Console.IsOn(c.getNeighbour().getPath("consoleLink"))
}

// findBridgePartner returns the channel that the bridge links to c. A link on the console takes precedence.
func (d *draft) findBridgePartner(c channel) (partner channel, isLinked bool) {
	partnerID, isLinked := getStored[string](d, c.getPath("linkedTo"))
	if !isLinked {
		return channel{}, false
	}
	partner = parseChannel(partnerID)
	isMutual := getStoredOrZero[string](d, partner.getPath("linkedTo")) == c.id
	isMissing := d.hub.Console.Profile() != nil && d.findParameter(partner, "fader") == nil
	return partner, isMutual && !isMissing && !d.isLinkedOnConsole(c) && !d.isLinkedOnConsole(partner)
}

// listSides returns c, followed by its link partner if it has one.
func (d *draft) listSides(c channel) []channel {
	if d.isLinkedOnConsole(c) {
		return []channel{c, c.getNeighbour()}
	}
	if partner, isLinked := d.findBridgePartner(c); isLinked {
		return []channel{c, partner}
	}
	return []channel{c}
}

// unlinkChannel keeps a partner's link to a third channel, which a partly superseded undo can leave.
func (d *draft) unlinkChannel(c channel) {
	partnerPath := parseChannel(getStoredOrZero[string](d, c.getPath("linkedTo"))).getPath("linkedTo")
	if getStoredOrZero[string](d, partnerPath) == c.id {
		d.storeValue(partnerPath, nil)
	}
	d.storeValue(c.getPath("linkedTo"), nil)
}

func isAdjacent(c channel, partnerID string) bool {
	return partnerID == newChannel(c.section, c.number-1).id || partnerID == newChannel(c.section, c.number+1).id
}

func newLinkError(set hub.Set, reason, cause string) error {
	return hub.NewError(codeLinkRefused, "set %s: %s", set.Path, cause).With("reason", reason)
}

// setLink replaces the links of both channels, and writes nothing to the console.
func setLink(d *draft, c channel, set hub.Set) error {
	switch {
	case c.section == sectionAux:
		return newLinkError(set, "auxPair", "an AUX bus is linked through "+c.getAuxPair().getPath("linked"))
	case d.isLinkedOnConsole(c):
		return newLinkError(set, "linkedOnConsole", c.id+" is linked on the console")
	case set.Value == nil:
		d.unlinkChannel(c)
		return nil
	}
	partnerID, err := parseValue[string](set)
	if err != nil {
		return err
	}
	partner := parseChannel(partnerID)
	switch {
	case !isAdjacent(c, partnerID) || d.checkChannel(partner) != nil:
		return newLinkError(set, "notAdjacent", "v is not an adjacent channel of section "+c.section)
	case d.isLinkedOnConsole(partner):
		return newLinkError(set, "linkedOnConsole", partner.id+" is linked on the console")
	}
	d.unlinkChannel(c)
	d.unlinkChannel(partner)
	d.storeValue(c.getPath("linkedTo"), partner.id)
	d.storeValue(partner.getPath("linkedTo"), c.id)
	return nil
}
