package mixer

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
)

// The fields of a channel that list its groups.
const (
	fieldDcaIDs       = "dcaIds"
	fieldMuteGroupIDs = "muteGroupIds"
)

func getMembershipField(group channel) string {
	if group.section == sectionDcas {
		return fieldDcaIDs
	}
	return fieldMuteGroupIDs
}

// getGroupMutePath returns the path of the switch with which group mutes its members.
func getGroupMutePath(group channel) string {
	if group.section == sectionDcas {
		return group.getPath("mute")
	}
	return group.getPath("on")
}

// listMembers returns the group's members and their link partners, each once.
func (d *draft) listMembers(group channel) []channel {
	var members []channel
	for _, c := range d.listChannels(hub.Sections...) {
		if !slices.Contains(members, c) && d.isAssigned(c, group) {
			members = append(members, d.listSides(c)...)
		}
	}
	return members
}

// isMember reports whether group holds c or its link partner.
func (d *draft) isMember(c, group channel) bool {
	return slices.ContainsFunc(d.listSides(c), func(side channel) bool { return d.isAssigned(side, group) })
}

func (d *draft) isAssigned(c, group channel) bool {
	return slices.Contains(getStoredOrZero[[]int](d, c.getPath(getMembershipField(group))), group.number)
}

// listGroupsOf deletes from groups those of which c is not a member.
func (d *draft) listGroupsOf(c channel, groups []channel) []channel {
	return slices.DeleteFunc(groups, func(group channel) bool { return !d.isMember(c, group) })
}

// listMutingGroups returns the DCAs and mute groups that are muting, and of which c is a member.
func (d *draft) listMutingGroups(c channel) []channel {
	return d.listGroupsOf(c, slices.DeleteFunc(listGroups(), func(group channel) bool { return !getStoredOrZero[bool](d, getGroupMutePath(group)) }))
}

// muteByGroup takes an unknown mute for "muted", so that the release never unmutes a channel by guess.
func (d *draft) muteByGroup(c channel) {
	mute := d.findMute(c)
	if mute == nil {
		return
	}
	if !d.isHeld(heldOwnMute, mute) {
		_, isKnown := d.getRaw(mute)
		d.storeValue(heldOwnMute.getPath(mute), !isKnown || d.isMuted(mute))
	}
	d.writeMute(mute, true)
}

// releaseFromGroups restores the own mute of each of channels that no group mutes any longer.
func (d *draft) releaseFromGroups(channels []channel) {
	for _, c := range channels {
		mute := d.findMute(c)
		if ownMute, isMutedByGroup := d.getOwnMute(mute); isMutedByGroup && len(d.listMutingGroups(c)) == 0 {
			d.storeValue(heldOwnMute.getPath(mute), nil)
			d.writeMute(mute, ownMute)
		}
	}
}

// turnOffIdleGroups turns off each group of c that no longer holds any member muted.
func (d *draft) turnOffIdleGroups(c channel) {
	for _, group := range d.listMutingGroups(c) {
		if !slices.ContainsFunc(d.listMembers(group), func(member channel) bool { return d.isHeld(heldOwnMute, d.findMute(member)) }) {
			d.storeValue(getGroupMutePath(group), nil)
		}
	}
}

func setGroupMute(d *draft, group channel, set hub.Set) error {
	isMuted, err := parseValue[bool](set)
	if err != nil {
		return err
	}
	if d.hub.Console.State() == console.StateDisconnected {
		return console.ErrDisconnected
	}
	storeUnlessZero(d, set.Path, isMuted)
	d.edit.IsIndirect = true
	if !isMuted {
		// Not only the members: a channel that was muted through a link may have been unlinked since.
		d.releaseFromGroups(d.listChannels(hub.Sections...))
		return nil
	}
	for _, member := range d.listMembers(group) {
		d.muteByGroup(member)
	}
	return nil
}

func setMuteGroupIDs(d *draft, c channel, set hub.Set) error {
	if d.findMute(c) == nil {
		return newUnsupportedError(set)
	}
	return setMembership(d, c, set)
}

// setMembership mutes a channel that joins a muting group, and restores one that leaves the last.
func setMembership(d *draft, c channel, set hub.Set) error {
	numbers, err := parseGroupNumbers(set)
	if err != nil {
		return err
	}
	previousGroups := d.listMutingGroups(c)
	if len(numbers) == 0 {
		d.storeValue(set.Path, nil)
	} else {
		d.storeValue(set.Path, numbers)
	}
	if slices.ContainsFunc(d.listMutingGroups(c), func(group channel) bool { return !slices.Contains(previousGroups, group) }) {
		for _, side := range d.listSides(c) {
			d.muteByGroup(side)
		}
	}
	d.releaseFromGroups(d.listSides(c))
	d.edit.IsIndirect = true
	return nil
}

// parseGroupNumbers returns the numbers of set, sorted and without duplicates.
func parseGroupNumbers(set hub.Set) ([]int, error) {
	elements, err := parseValue[[]any](set)
	if err != nil {
		return nil, err
	}
	numbers := make([]int, len(elements))
	for index, element := range elements {
		number, _ := element.(float64)
		if numbers[index] = int(number); float64(numbers[index]) != number || !isGroupNumber(numbers[index]) {
			return nil, hub.NewError(hub.CodeInvalidRequest, "set %s: element %d is not an integer from 1 to %d", set.Path, index, groupCount)
		}
	}
	slices.Sort(numbers)
	return slices.Compact(numbers), nil
}

func isGroupNumber(number int) bool {
	return number >= 1 && number <= groupCount
}
