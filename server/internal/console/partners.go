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
		l.scheduleRead(l.FindParameter(partnerID+".fader").Block, readBackDelay)
	}
	group := l.GetText(channelID + ".consoleGroup")
	if group == "" || group == "off" {
		return
	}
	for _, block := range l.profile.Blocks {
		if block != parameter.Block && block.Role == roland.RoleMixer && l.GetText(block.ID+".consoleGroup") == group {
			l.scheduleRead(block, readBackDelay)
		}
	}
}
