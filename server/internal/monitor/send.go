package monitor

import (
	"fmt"
	"slices"
	"strconv"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
)

// sourceSections lists the sections whose channels have sends.
var sourceSections = []string{"inputs", "tracks", "fxReturns"}

// send is one channel's feed to one bus.
type send struct {
	level *roland.Parameter
	// onSwitch is nil on a model without send switches.
	onSwitch *roland.Parameter
}

// channel is a source of one mix.
type channel struct {
	id string
	// sends has one entry for each bus of the mix.
	sends []send
	// pan is nil on a mono bus.
	pan *roland.Parameter
}

// valueReader returns a parameter's value, or false while it is unknown.
type valueReader func(*roland.Parameter) (roland.Value, bool)

// overlayValues returns a reader that prefers values to the link's.
func (s *Service) overlayValues(values map[*roland.Parameter]roland.Value) valueReader {
	return func(parameter *roland.Parameter) (roland.Value, bool) {
		if value, isFound := values[parameter]; isFound {
			return value, true
		}
		return s.link.GetValue(parameter)
	}
}

// getBusFader returns the bus's own fader as a send without a switch, which a sendWriter can ramp.
func (s *Service) getBusFader(bus int) send {
	return send{level: s.link.FindParameter(fmt.Sprintf("aux.%d.fader", bus))}
}

func (s send) hasParameter(parameter *roland.Parameter) bool {
	return parameter == s.level || parameter == s.onSwitch
}

func (s send) isOff(read valueReader) bool {
	if s.onSwitch == nil {
		return false
	}
	value, isKnown := read(s.onSwitch)
	return isKnown && value.Raw == 0
}

// getAudibleLevel counts a send whose switch is off as silent.
func (s send) getAudibleLevel(read valueReader) (rawSend int, isKnown bool) {
	value, isKnown := read(s.level)
	if !isKnown || s.isOff(read) {
		return roland.SilentLevel, isKnown
	}
	return value.Raw, true
}

func (s send) isAudible(read valueReader) bool {
	level, _ := s.getAudibleLevel(read)
	return level > roland.SilentLevel
}

func findSend(link *console.Link, channelID string, bus int) send {
	number := strconv.Itoa(bus)
	return send{level: link.FindParameter(channelID + ".sends." + number), onSwitch: link.FindParameter(channelID + ".sendOn." + number)}
}

// listChannels returns the sources of the mix on buses. It leaves out the return of an effect that they feed, which would feed back.
func (s *Service) listChannels(buses []int) []channel {
	var channels []channel
	panField := s.getPanField(buses)
	for _, section := range sourceSections {
		for number := 1; number <= s.link.CountChannels(section); number++ {
			source := channel{id: section + "." + strconv.Itoa(number)}
			for _, bus := range buses {
				source.sends = append(source.sends, findSend(s.link, source.id, bus))
			}
			isFeedback := section == "fxReturns" && slices.ContainsFunc(buses, func(bus int) bool { return s.isReturnFedBy(number, bus) })
			if source.sends[0].level != nil && !isFeedback {
				source.pan = s.link.FindParameter(source.id + "." + panField)
				channels = append(channels, source)
			}
		}
	}
	return channels
}

// getPanField returns the field that pans a channel in the mix on buses, or "" for a mono mix.
func (s *Service) getPanField(buses []int) string {
	switch {
	case len(buses) == 2:
		return fmt.Sprintf("sendPans.%d", getPairNumber(buses[0]))
	case s.link.FindParameter(getLinkPath(1)) == nil:
		// On a model without pairs, each bus is stereo by itself.
		return fmt.Sprintf("sendPans.%d", buses[0])
	default:
		return ""
	}
}

func findChannel(channels []channel, channelID string) (channel, bool) {
	index := slices.IndexFunc(channels, func(source channel) bool { return source.id == channelID })
	if index < 0 {
		return channel{}, false
	}
	return channels[index], true
}

func (s *Service) getPan(parameter *roland.Parameter) (pan int, isKnown bool) {
	value, isKnown := s.link.GetValue(parameter)
	if !isKnown {
		return 0, false
	}
	return int(parameter.ConvertToNumber(value.Raw)), true
}

func buildPanWrite(parameter *roland.Parameter, pan int) console.Write {
	// A number is the view of every pan, so the conversion cannot fail.
	value, _ := parameter.ConvertFromView(float64(pan))
	return console.Write{Parameter: parameter, Value: value}
}

// getFaderLevel returns the channel's raw fader level, with the offset of a pair that the console links.
func (s *Service) getFaderLevel(channelID string) (rawLevel int, isKnown bool) {
	rawLevel, isKnown = s.link.GetRaw(channelID + ".fader")
	if offset, hasOffset := s.link.GetRaw(channelID + ".offsetFader"); hasOffset && s.link.IsOn(channelID+".consoleLink") {
		rawLevel = addLevels(rawLevel, offset)
	}
	return rawLevel, isKnown
}

// addLevels returns the raw level of two gain stages in series.
func addLevels(first, second int) int {
	if min(first, second) <= roland.SilentLevel {
		return roland.SilentLevel
	}
	return clamp(first+second, roland.SilentLevel, roland.MaxLevel)
}
