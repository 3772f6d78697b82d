package recorder

import (
	"fmt"
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// stripSections are those whose channels have sends.
var stripSections = []string{"inputs", "tracks", "fxReturns"}

// mayFeedTake is true for every input of a model whose routing cannot be read.
func (s *Service) mayFeedTake(channelID string) bool {
	if !s.link.Profile().HasFeature("routing") {
		return strings.HasPrefix(channelID, "inputs.")
	}
	return s.publishedFeeds[channelID]
}

func (s *Service) publishFeeds() {
	feeds := s.findFeeds()
	for channelID := range s.publishedFeeds {
		if !feeds[channelID] {
			s.hub.State.Remove(channelID + ".feedsArmedTrack")
		}
	}
	for channelID := range feeds {
		s.hub.State.Publish(channelID+".feedsArmedTrack", true)
	}
	s.publishedFeeds = feeds
}

// findFeeds returns the strips and buses whose signal reaches an armed track, also through buses and effects.
func (s *Service) findFeeds() map[string]bool {
	feeds := map[string]bool{}
	armedIDs := s.listArmedTracks()
	if len(armedIDs) == 0 {
		return feeds
	}
	for _, section := range append(slices.Clone(hub.Sections), "dirs") {
		for number := 1; number <= s.link.Profile().Counts[section]; number++ {
			if channelID := fmt.Sprintf("%s.%d", section, number); slices.Contains(armedIDs, s.link.GetText(channelID+".recordTrack")) {
				s.addFeed(feeds, channelID)
			}
		}
	}
	return feeds
}

func (s *Service) addFeed(feeds map[string]bool, channelID string) {
	if feeds[channelID] {
		return
	}
	feeds[channelID] = true
	for _, sourceID := range s.listSources(channelID) {
		s.addFeed(feeds, sourceID)
	}
}

// listSources returns the channels that feed an FX return or a bus.
func (s *Service) listSources(channelID string) []string {
	section, number, _ := strings.Cut(channelID, ".")
	switch section {
	case "fxReturns":
		if busID := s.link.GetText(channelID + ".source"); busID != "" && busID != "off" {
			return []string{busID}
		}
	case "aux":
		return s.listStrips(func(stripID string) bool {
			level, _ := s.link.GetRaw(stripID + ".sends." + number)
			return s.link.IsOn(stripID+".sendOn."+number) && level != roland.SilentLevel
		})
	case "dirs":
		return s.listStrips(func(stripID string) bool { return s.link.IsOn(stripID + ".dirSends." + number) })
	}
	return nil
}

func (s *Service) listStrips(isMatch func(stripID string) bool) []string {
	var stripIDs []string
	for _, section := range stripSections {
		stripIDs = append(stripIDs, s.listChannelIDs(section)...)
	}
	return slices.DeleteFunc(stripIDs, func(stripID string) bool { return !isMatch(stripID) })
}
