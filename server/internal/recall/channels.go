package recall

import (
	"fmt"
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/roland"
)

// channelGuard knows which channels and buses a recall leaves alone.
type channelGuard struct {
	safeChannelIDs map[string]bool
	// musicianNames is keyed by claimed bus.
	musicianNames map[int]string
}

// newChannelGuard counts the other side of a safe stereo pair as safe too.
func newChannelGuard(h *hub.Hub, claims []monitor.Claim) channelGuard {
	guard := channelGuard{safeChannelIDs: map[string]bool{}, musicianNames: map[int]string{}}
	channelIDs, _ := hub.GetValue[[]string](h.Values, SafeChannelsPath)
	for _, channelID := range channelIDs {
		guard.safeChannelIDs[channelID] = true
		if partnerID := findPartnerID(h, channelID); partnerID != "" {
			guard.safeChannelIDs[partnerID] = true
		}
	}
	for _, claim := range claims {
		for _, bus := range claim.Buses {
			guard.musicianNames[bus] = claim.MusicianName
		}
	}
	return guard
}

func findPartnerID(h *hub.Hub, channelID string) string {
	if link := h.Console.FindParameter(channelID + ".consoleLink"); link != nil && h.Console.IsOn(link.Path) {
		return fmt.Sprintf("%s.%d", link.Section(), roland.GetPartnerNumber(link.Number))
	}
	partnerID, _ := hub.GetValue[string](h.Values, channelID+".linkedTo")
	return partnerID
}

// isSafe also protects every send to a safe bus.
func (g channelGuard) isSafe(channelID string, buses []int) bool {
	return g.safeChannelIDs[channelID] || slices.ContainsFunc(buses, func(bus int) bool { return g.safeChannelIDs[fmt.Sprintf("aux.%d", bus)] })
}

// listBuses returns the AUX buses whose own mix the parameter sets: it is a send to them, or a setting of theirs.
func listBuses(model *roland.Model, parameter *roland.Parameter) []int {
	isSend := parameter.Category == roland.CategorySend
	isPair := parameter.Section() == "auxPairs" || strings.Contains(parameter.Pattern, ".sendPans.") && hasBusPairs(model)
	if !isSend && !isPair && parameter.Section() != "aux" {
		return nil
	}
	_, numbers := hub.ParsePath(parameter.Path)
	number := numbers[len(numbers)-1]
	if isPair {
		return []int{2*number - 1, 2 * number}
	}
	return []int{number}
}

func hasBusPairs(model *roland.Model) bool {
	return model.Counts["auxPairs"] > 0
}

// hasSameMeaning reports whether a parameter of source is the same control on target, if target has its path.
// Bus 2 is a mono AUX bus on one model and the stereo FX1 bus on another.
func hasSameMeaning(source, target *roland.Model, parameter *roland.Parameter) bool {
	if hasBusPairs(source) != hasBusPairs(target) && listBuses(source, parameter) != nil {
		return false
	}
	return source.ChannelLabels[parameter.InstancePath] == target.ChannelLabels[parameter.InstancePath]
}
