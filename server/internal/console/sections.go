package console

import (
	"slices"
	"strings"

	"longthrow/server/internal/roland"
)

// CountChannels returns the number of usable channels in a section such as "tracks".
// On a model whose map is unconfirmed it is 0 until all the section's blocks have
// been requested, and stays 0 if any held a value out of range.
func (l *Link) CountChannels(section string) int {
	if l.profile == nil {
		return 0
	}
	first := l.FindParameter(section + ".1.fader")
	switch {
	case first == nil || !l.profile.IsMapUnconfirmed:
		return l.profile.Counts[section]
	case first.Block.ID == first.InstancePath:
		return l.countConfirmedBlocks(section)
	default:
		return l.profile.Counts[section] * l.countConfirmedBlocks(first.Block.ID)
	}
}

func (l *Link) isBlockEnabled(block *roland.Block) bool {
	if !l.profile.IsMapUnconfirmed {
		return true
	}
	if block.Role != roland.RoleMixer {
		return l.blocks[block.Index].isAnswered && !l.blocks[block.Index].isRejected
	}
	return block.Number <= l.countConfirmedBlocks(getBlockSection(block))
}

// countConfirmedBlocks counts the section's blocks up to the first that the console did not answer.
func (l *Link) countConfirmedBlocks(section string) int {
	count := 0
	for _, block := range l.profile.Blocks {
		if getBlockSection(block) != section {
			continue
		}
		state := l.blocks[block.Index]
		if state.isRejected || state.needsSync && !state.isAnswered {
			return 0
		}
		if state.isAnswered && block.Number == count+1 {
			count++
		}
	}
	return count
}

func getBlockSection(block *roland.Block) string {
	section, _, _ := strings.Cut(block.ID, ".")
	return section
}

// rejectUnconfirmedBlock reports whether the readings contradict an unconfirmed
// map. Times are exempt, because an unset locator has no documented value.
func (l *Link) rejectUnconfirmedBlock(block *roland.Block, readings []reading) bool {
	if !l.profile.IsMapUnconfirmed || block.Role != roland.RoleMixer && block.Role != roland.RoleUtility {
		return false
	}
	index := slices.IndexFunc(readings, func(read reading) bool { return !read.isInRange && read.Parameter.Kind != roland.KindTime })
	state := &l.blocks[block.Index]
	if index < 0 || state.isRejected {
		return state.isRejected
	}
	state.isRejected = true
	l.observers.notifyProblem("map_mismatch", readings[index].Parameter.Path+" is out of range, so its section is disabled")
	l.observers.notifyEvent(Event{Kind: EventProgressed})
	return true
}
