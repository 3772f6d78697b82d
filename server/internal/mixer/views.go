package mixer

import (
	"longthrow/server/internal/roland"
)

func (p *publisher) publishGroup(group channel) {
	mutePath := getGroupMutePath(group)
	p.publishValue(mutePath, getStoredOrZero[bool](p.draft, mutePath))
	p.publishText(group, "name")
	if group.section == sectionDcas {
		p.publishText(group, "colour")
		p.hub.PublishLevel(group.getPath("fader"), getStoredOrZero[int](p.draft, group.getPath("fader")))
	}
}

func (p *publisher) publishChannel(c channel, category roland.Category) {
	if category == categoryLabel {
		p.publishLabels(c)
	}
	if c.section == sectionMaster || p.findParameter(c, "fader") == nil {
		return
	}
	switch category {
	case roland.CategoryFader:
		p.publishFader(c)
	case roland.CategoryPan:
		p.publishValue(c.getPath("pan"), p.getView(p.findPan(c)))
	case roland.CategoryMute:
		p.publishMute(c)
	case roland.CategorySolo:
		if c.section == sectionAux && p.hub.Console.GetView(monitorSourcePath) != nil {
			p.publishValue(c.getPath("solo"), p.isAuxSoloed(c))
		}
	case roland.CategoryEQ:
		p.publishBands(c)
	case roland.CategoryDynamics:
		p.publishActiveDynamics(c)
	}
}

func (p *publisher) publishText(c channel, field string) {
	p.publishValue(c.getPath(field), getStoredOrZero[string](p.draft, c.getPath(field)))
}

func (p *publisher) publishMembership(c channel, field string) {
	p.publishValue(c.getPath(field), append([]int{}, getStoredOrZero[[]int](p.draft, c.getPath(field))...))
}

func (p *publisher) publishLabels(c channel) {
	p.publishText(c, "name")
	p.publishText(c, "colour")
	if c.section == sectionMaster {
		return
	}
	var partnerID *string
	if sides := p.listSides(c); len(sides) > 1 {
		partnerID = &sides[1].id
	}
	p.publishValue(c.getPath("linkedTo"), partnerID)
	p.publishMembership(c, fieldDcaIDs)
	if p.hub.Console.Profile() == nil || p.findMute(c) != nil {
		p.publishMembership(c, fieldMuteGroupIDs)
	}
}

func (p *publisher) publishFader(c channel) {
	if level, isKnown := p.getLevel(p.findFader(c)); isKnown {
		p.hub.PublishLevel(c.getPath("fader"), level)
	} else {
		p.hub.RemoveLevel(c.getPath("fader"))
	}
}

func (p *publisher) publishMute(c channel) {
	mute := p.findMute(c)
	if mute == nil {
		return
	}
	p.publishValue(c.getPath("isMutedByGroup"), p.isHeld(heldOwnMute, mute))
	if c.section == sectionAux {
		p.publishValue(c.getPath("mute"), p.isMuted(mute))
	}
}

func (p *publisher) publishBands(c channel) {
	for _, gain := range p.listBandGains(c) {
		var isOnView, gainView any
		if _, isKnown := p.getRaw(gain); isKnown {
			raw, isOn := p.getBand(gain)
			isOnView, gainView = isOn, gain.ConvertToNumber(raw)
		}
		p.publishValue(getBandSwitchPath(gain), isOnView)
		p.publishValue(gain.Path, gainView)
	}
}

func (p *publisher) publishActiveDynamics(c channel) {
	stage := p.getActiveStage(c)
	for _, field := range activeDynamicsFields {
		p.publishValue(c.getPath("dyn."+field), p.getView(p.findParameter(c, stage+field)))
	}
	gain := p.getView(p.findParameter(c, "dyn.comp.gainDb"))
	if stage == stageExpander {
		gain = 0
	}
	p.publishValue(c.getPath("dyn.gainDb"), gain)
}

func (p *publisher) publishBothModeChannels() {
	channelIDs := []string{}
	for _, c := range p.listBothModeChannels(sectionInputs, sectionTracks) {
		channelIDs = append(channelIDs, c.id)
	}
	p.publishValue("bothModeChannelIds", channelIDs)
}
