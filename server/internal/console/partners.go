package console

import (
	"fmt"

	"longthrow/server/internal/roland"
)

// schedulePartnerReads reads the channels that the console itself links or groups
// with the parameter's, because the chart does not say whether they follow.
func (l *Link) schedulePartnerReads(parameter *roland.Parameter) {
	channelID := parameter.InstancePath
	if l.IsOn(channelID+".consoleLink") || l.IsOn(channelID+".consoleFaderLink") {
		partnerID := fmt.Sprintf("%s.%d", parameter.Section(), roland.GetPartnerNumber(parameter.Number))
		l.schedulePartnerRead(l.FindParameter(partnerID + ".fader").Block)
	}
	group := l.GetText(channelID + ".consoleGroup")
	if group == "" || group == "off" {
		return
	}
	for _, block := range l.profile.Blocks {
		if block != parameter.Block && block.Role == roland.RoleMixer && l.GetText(block.ID+".consoleGroup") == group {
			l.schedulePartnerRead(block)
		}
	}
}

// schedulePartnerRead leaves a block to the sync in progress, which a moving fader must not postpone.
func (l *Link) schedulePartnerRead(block *roland.Block) {
	if !l.blocks[block.Index].needsSync {
		l.scheduleRead(block, readBackDelay)
	}
}
