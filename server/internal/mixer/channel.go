package mixer

import (
	"strconv"
	"strings"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	sectionInputs     = "inputs"
	sectionTracks     = "tracks"
	sectionAux        = "aux"
	sectionAuxPairs   = "auxPairs"
	sectionMaster     = "master"
	sectionDcas       = "dcas"
	sectionMuteGroups = "muteGroups"

	// groupCount is the number of DCAs, and of mute groups.
	groupCount = 8
)

// channel identifies a strip, a DCA or a mute group. The master has number 0.
type channel struct {
	section string
	number  int
	id      string
}

func newChannel(section string, number int) channel {
	return channel{section, number, section + "." + strconv.Itoa(number)}
}

// parseChannel returns the channel that path begins with. Its number is 0 when the second segment is not a number.
func parseChannel(path string) channel {
	section, rest, _ := strings.Cut(path, ".")
	segment, _, _ := strings.Cut(rest, ".")
	if number, err := strconv.Atoi(segment); err == nil {
		return newChannel(section, number)
	}
	return channel{section: section, id: section}
}

func (c channel) getPath(field string) string {
	return c.id + "." + field
}

func (c channel) getField(path string) string {
	return strings.TrimPrefix(path, c.id+".")
}

func (c channel) isGroup() bool {
	return c.section == sectionDcas || c.section == sectionMuteGroups
}

// getNeighbour returns the other half of the odd/even pair.
func (c channel) getNeighbour() channel {
	return newChannel(c.section, roland.GetPartnerNumber(c.number))
}

// getAuxPair returns the pair that holds the AUX bus c.
func (c channel) getAuxPair() channel {
	return newChannel(sectionAuxPairs, (c.number+1)/2)
}

func listSection(section string, count int) []channel {
	channels := make([]channel, count)
	for index := range channels {
		channels[index] = newChannel(section, index+1)
	}
	return channels
}

func listDcas() []channel {
	return listSection(sectionDcas, groupCount)
}

func listGroups() []channel {
	return append(listDcas(), listSection(sectionMuteGroups, groupCount)...)
}

// listChannels returns the console's channels in the given sections.
func (d *draft) listChannels(sections ...string) []channel {
	var channels []channel
	for _, section := range sections {
		channels = append(channels, listSection(section, d.hub.Console.CountChannels(section))...)
	}
	return channels
}

// checkChannel refuses a channel that the console lacks, and a group number out of range.
func (d *draft) checkChannel(c channel) error {
	switch {
	case c.isGroup() && isGroupNumber(c.number):
		return nil
	case !c.isGroup() && d.hub.Console.Profile() == nil:
		return console.ErrDisconnected
	case d.findParameter(c, "fader") == nil:
		return hub.NewError(hub.CodeUnknownPath, "channel %.40q does not exist", c.id)
	}
	return nil
}

// parseChannelID returns the channel of an action's channelId.
func (d *draft) parseChannelID(channelID string) (channel, error) {
	c := parseChannel(channelID)
	if c.id != channelID {
		return c, hub.NewError(hub.CodeInvalidRequest, "channelId %.40q is not a channel id", channelID)
	}
	return c, d.checkChannel(c)
}
