package monitor

import (
	"fmt"
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
)

// headphoneOutputIDs lists the analog jacks in the order of use. Phones 1 is last, because it is usually the engineer's.
var headphoneOutputIDs = []string{"auxA", "auxB", "phones2", "phones1"}

type setupPayload struct {
	MusicianCount int  `json:"musicianCount"`
	IsStereo      bool `json:"isStereo"`
}

// setupPlan is what "Set up headphones" would do.
type setupPlan struct {
	Mixes   []plannedMix    `json:"mixes"`
	Changes []plannedChange `json:"changes"`
	// LoweredSendCount is the number of sends that are lowered before their bus becomes pre-fader.
	LoweredSendCount int `json:"loweredSendCount"`
	// MutedChannelIDs lists the muted channels that become audible in these mixes.
	MutedChannelIDs []string `json:"mutedChannelIds"`

	writes []console.Write
	// linkedPairs lists the pairs that become linked.
	linkedPairs []int
}

type plannedMix struct {
	Buses  []int  `json:"buses"`
	Output output `json:"output"`
}

type plannedChange struct {
	Path string `json:"path"`
	From any    `json:"from"`
	To   any    `json:"to"`
}

// listAvailableMixes returns the buses of every mono or stereo mix that feeds no effect and no track.
func (s *Service) listAvailableMixes(isStereo bool) [][]int {
	if !s.areOutputsKnown() {
		return nil
	}
	busCount := 1
	if isStereo {
		busCount = 2
	}
	mixes := slices.Collect(slices.Chunk(s.listMonitorBuses(), busCount))
	return slices.DeleteFunc(mixes, func(buses []int) bool { return s.findOtherUse(buses) != "" })
}

func (s *Service) handlePreviewSetup(_ *hub.Request, payload setupPayload) (any, error) {
	return s.planSetup(payload)
}

func (s *Service) handleApplySetup(request *hub.Request, payload setupPayload) (any, error) {
	plan, err := s.planSetup(payload)
	if err != nil {
		return nil, err
	}
	if err := s.hub.Apply(request, buildBusModeEdit(plan.writes)); err != nil {
		return nil, err
	}
	for _, pair := range plan.linkedPairs {
		if err := s.equalizeSides(listPairBuses(pair)); err != nil {
			return nil, err
		}
	}
	return plan, nil
}

func (s *Service) planSetup(payload setupPayload) (*setupPlan, error) {
	if err := s.checkConnected(); err != nil {
		return nil, err
	}
	available := s.listAvailableMixes(payload.IsStereo)
	switch {
	case !s.areOutputsKnown():
		return nil, hub.NewError(hub.CodeUnsupported, "the console's output sources are unknown").With("reason", "outputs")
	case payload.MusicianCount < 1:
		return nil, hub.NewError(hub.CodeInvalidRequest, "musicianCount is %d, expected at least 1", payload.MusicianCount)
	case payload.MusicianCount > len(available):
		return nil, hub.NewLimitError("headphoneMixes", len(available))
	}
	plan := &setupPlan{Mixes: s.assignOutputs(available[:payload.MusicianCount]), Changes: []plannedChange{}, MutedChannelIDs: []string{}}
	for _, mix := range plan.Mixes {
		if pair := getPairNumber(mix.Buses[0]); payload.IsStereo && !s.link.IsOn(getLinkPath(pair)) {
			if err := s.checkLinkable(pair); err != nil {
				return nil, err
			}
			plan.linkedPairs = append(plan.linkedPairs, pair)
		}
		s.planBusModes(plan, mix.Buses)
	}
	s.planChange(plan, soloMuteTypePath, "mainMixOnly")
	for _, mix := range plan.Mixes {
		s.planChange(plan, getOutputPath(mix.Output.ID), fmt.Sprintf("auxPairs.%d", getPairNumber(mix.Buses[0])))
	}
	return plan, nil
}

// assignOutputs gives each pair the jack that already carries it, or else the first that no other mix needs.
func (s *Service) assignOutputs(mixes [][]int) []plannedMix {
	outputIDs := map[int]string{}
	unusedIDs := slices.Clone(headphoneOutputIDs)
	takeOutput := func(buses []int, isSuitable func(outputID string) bool) {
		pair := getPairNumber(buses[0])
		if index := slices.IndexFunc(unusedIDs, isSuitable); index >= 0 && outputIDs[pair] == "" {
			outputIDs[pair] = unusedIDs[index]
			unusedIDs = slices.Delete(unusedIDs, index, index+1)
		}
	}
	for _, buses := range mixes {
		takeOutput(buses, func(outputID string) bool {
			return slices.Contains(s.listOutputs(buses), output{outputID, getSide(buses)})
		})
	}
	planned := make([]plannedMix, len(mixes))
	for index, buses := range mixes {
		takeOutput(buses, func(string) bool { return true })
		planned[index] = plannedMix{Buses: buses, Output: output{ID: outputIDs[getPairNumber(buses[0])], Side: getSide(buses)}}
	}
	return planned
}

func (s *Service) planBusModes(plan *setupPlan, buses []int) {
	s.planChange(plan, getLinkPath(getPairNumber(buses[0])), len(buses) == 2)
	for _, bus := range buses {
		lowered := s.listCompensations(bus, true)
		plan.writes = append(plan.writes, lowered...)
		plan.LoweredSendCount += len(lowered)
		s.planChange(plan, getPreFaderPath(bus), true)
		if !s.doesSoloReachBuses() {
			continue
		}
		for _, source := range s.listChannels([]int{bus}) {
			if s.link.IsOn(source.id+".mute") && source.sends[0].isAudible(s.link.GetValue) {
				plan.MutedChannelIDs = appendMissing(plan.MutedChannelIDs, source.id)
			}
		}
	}
}

// planChange adds the write of view to path, unless the console or the plan already has it.
func (s *Service) planChange(plan *setupPlan, path string, view any) {
	change := plannedChange{Path: path, From: s.link.GetView(path), To: view}
	write, err := s.hub.BuildWrite(path, view)
	// A model that lacks the setting needs no change of it.
	if err == nil && change.From != view && !slices.Contains(plan.Changes, change) {
		plan.Changes = append(plan.Changes, change)
		plan.writes = append(plan.writes, write)
	}
}

// equalizeSides ramps the even bus of a newly linked pair to the odd bus's sends, so that both ears hear the mix.
func (s *Service) equalizeSides(buses []int) error {
	change := mixChange{targets: map[send]int{}, isRamped: true}
	for _, source := range s.listChannels(buses) {
		change.targets[source.sends[1]], _ = source.sends[0].getAudibleLevel(s.link.GetValue)
	}
	err := s.writers[buses[0]].apply(change)
	s.followBus(buses[0])
	return err
}
