package monitor

import (
	"errors"
	"fmt"
	"maps"
	"math"
	"regexp"
	"slices"

	"longthrow/server/internal/roland"
)

const (
	// initialLevel leaves room above for "more of me".
	initialLevel = 100
	maxLevel     = 127
	// maxBase is the base of the highest send at initialLevel.
	maxBase = 161
	// maxTrim can cancel the highest base.
	maxTrim = maxBase
	maxPan  = 63
	// maxChannelCount is above the channel count of every model.
	maxChannelCount = 64
)

var channelIDPattern = regexp.MustCompile(`^(inputs|tracks|fxReturns)\.[1-9][0-9]?$`)

// Balance is the part of a mix from which its sends are computed.
type Balance struct {
	MeChannelIDs []string `json:"meChannelIds"`
	MeLevel      int      `json:"meLevel"`
	BandLevel    int      `json:"bandLevel"`
	// Trims is in steps, by channel id. An absent trim is 0.
	Trims map[string]int `json:"trims"`
	// Sources has no entry for a channel whose send is unknown.
	Sources map[string]Source `json:"sources"`
	// Pans is empty for a mono bus.
	Pans map[string]int `json:"pans,omitempty"`
}

// Source is what Me or Band scales on one channel.
type Source struct {
	Base int `json:"base"`
	// RawSend is the console's value from which Base was computed, in 0.1 dB.
	RawSend int `json:"rawSend"`
	// RawSides holds the sends to a linked pair's two buses if they differ. RawSend is the higher one.
	RawSides []int `json:"rawSides,omitempty"`
}

func newBalance(meChannelIDs []string) Balance {
	return Balance{MeChannelIDs: meChannelIDs, MeLevel: initialLevel, BandLevel: initialLevel}.clone()
}

// clone returns a deep copy, with no nil member.
func (b Balance) clone() Balance {
	b.MeChannelIDs = append([]string{}, b.MeChannelIDs...)
	b.Trims, b.Sources, b.Pans = cloneMap(b.Trims), cloneMap(b.Sources), cloneMap(b.Pans)
	return b
}

func cloneMap[Value any](source map[string]Value) map[string]Value {
	copied := make(map[string]Value, len(source))
	maps.Copy(copied, source)
	return copied
}

func (b Balance) isMe(channelID string) bool {
	return slices.Contains(b.MeChannelIDs, channelID)
}

func (b Balance) getLevel(channelID string) int {
	if b.isMe(channelID) {
		return b.MeLevel
	}
	return b.BandLevel
}

func scaleBase(base, level int) int {
	return int(math.Round(float64(base*level) / maxLevel))
}

// computeSends returns the channel's raw send to each of busCount buses, or nil while it is unknown.
// As a step, the send is clamp(round(base * level / 127 + trim)).
func (b Balance) computeSends(channelID string, busCount int) []int {
	source, isKnown := b.Sources[channelID]
	if !isKnown {
		return nil
	}
	step := clamp(scaleBase(source.Base, b.getLevel(channelID))+b.Trims[channelID], 0, roland.MaxStep)
	sourceStep := roland.ConvertLevelToStep(source.RawSend)
	rawSends := slices.Repeat([]int{source.RawSend}, busCount)
	if len(source.RawSides) == busCount {
		copy(rawSends, source.RawSides)
	}
	for index, rawSend := range rawSends {
		switch {
		case step == sourceStep:
		case rawSend == source.RawSend:
			rawSends[index] = roland.ConvertStepToLevel(step)
		default:
			rawSends[index] = roland.ConvertStepToLevel(step * roland.ConvertLevelToStep(rawSend) / max(sourceStep, 1))
		}
	}
	return rawSends
}

// adoptSends changes the channel's base so that computeSends returns rawSends, which is nil
// for an unknown send. What the base cannot hold goes to the trim.
func (b Balance) adoptSends(channelID string, rawSends []int) {
	if rawSends == nil {
		delete(b.Sources, channelID)
		delete(b.Trims, channelID)
		return
	}
	source := Source{Base: b.Sources[channelID].Base, RawSend: slices.Max(rawSends)}
	if slices.Min(rawSends) != source.RawSend {
		source.RawSides = rawSends
	}
	step, level := roland.ConvertLevelToStep(source.RawSend), b.getLevel(channelID)
	if level > 0 {
		if step == 0 {
			// Otherwise a negative trim would leave a base that the fader could make audible again.
			delete(b.Trims, channelID)
		}
		source.Base = clamp(int(math.Round(float64((step-b.Trims[channelID])*maxLevel)/float64(level))), 0, maxBase)
	}
	b.Sources[channelID] = source
	b.setTrim(channelID, step-scaleBase(source.Base, level))
}

// isSilent reports whether the channel's send is known, and silent at every position of its fader.
func (b Balance) isSilent(channelID string) bool {
	source, isKnown := b.Sources[channelID]
	return isKnown && source.Base == 0 && b.Trims[channelID] <= 0
}

func (b Balance) setTrim(channelID string, trim int) {
	b.Trims[channelID] = trim
	if trim == 0 {
		delete(b.Trims, channelID)
	}
}

func (b Balance) validate() error {
	errs := []error{checkRange("meLevel", b.MeLevel, 0, maxLevel), checkRange("bandLevel", b.BandLevel, 0, maxLevel)}
	for _, channelIDs := range [][]string{b.MeChannelIDs, slices.Collect(maps.Keys(b.Trims)), slices.Collect(maps.Keys(b.Sources)), slices.Collect(maps.Keys(b.Pans))} {
		if err := checkChannelIDs(channelIDs); err != nil {
			return err
		}
	}
	for channelID, trim := range b.Trims {
		errs = append(errs, checkRange("trim of "+channelID, trim, -maxTrim, maxTrim))
	}
	for channelID, source := range b.Sources {
		errs = append(errs, checkRange("base of "+channelID, source.Base, 0, maxBase))
		errs = append(errs, checkRange("rawSend of "+channelID, source.RawSend, roland.SilentLevel, roland.MaxLevel))
		errs = append(errs, checkRange("rawSides length of "+channelID, len(source.RawSides), 0, 2))
		for _, rawSide := range source.RawSides {
			errs = append(errs, checkRange("rawSides of "+channelID, rawSide, roland.SilentLevel, source.RawSend))
		}
	}
	for channelID, pan := range b.Pans {
		errs = append(errs, checkRange("pan of "+channelID, pan, -maxPan, maxPan))
	}
	return errors.Join(errs...)
}

func checkChannelIDs(channelIDs []string) error {
	for _, channelID := range channelIDs {
		if !channelIDPattern.MatchString(channelID) {
			return fmt.Errorf("channel id %.40q is not an input, a track or an FX return", channelID)
		}
	}
	return checkRange("channel count", len(channelIDs), 0, maxChannelCount)
}

func clamp(value, minimum, maximum int) int {
	return min(max(value, minimum), maximum)
}
