package mixer

import (
	"slices"

	"longthrow/server/internal/console"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// publication is one category of one channel's paths.
type publication struct {
	channel  channel
	category roland.Category
}

// categoryLabel stands for names, colours, links and memberships.
const categoryLabel roland.Category = ""

var publishedCategories = []roland.Category{
	categoryLabel, roland.CategoryFader, roland.CategoryPan, roland.CategoryMute,
	roland.CategorySolo, roland.CategoryEQ, roland.CategoryDynamics,
}

// publisher keeps the stored and the derived paths in the hub's State. It runs at
// the end of a task, so that its views replace the raw values that the hub published.
type publisher struct {
	*draft
	pending        map[publication]bool
	publishedPaths map[string]bool
	requestFlush   func()
}

func registerPublisher(h *hub.Hub) {
	p := &publisher{draft: newDraft(h), pending: map[publication]bool{}, publishedPaths: map[string]bool{}}
	p.requestFlush = h.Loop.Coalesce(p.flush)
	h.Console.ObserveChanges(func(changes []console.Change) {
		for _, change := range changes {
			p.markParameter(change.Parameter)
		}
	})
	h.Values.Observe(p.markValues)
	h.Console.ObserveEvents(func(event console.Event) {
		if event.Kind == console.EventProfileChanged {
			p.resetPaths()
		}
	})
	p.resetPaths()
	p.flush()
}

// resetPaths replaces the paths of the previous console with those of the current one.
func (p *publisher) resetPaths() {
	for path := range p.publishedPaths {
		p.hub.State.Remove(path)
	}
	clear(p.publishedPaths)
	channels := append(listGroups(), parseChannel(sectionMaster))
	if profile := p.hub.Console.Profile(); profile != nil {
		for _, section := range hub.Sections {
			channels = append(channels, listSection(section, profile.Counts[section])...)
		}
	}
	for _, c := range channels {
		p.markChannel(c, publishedCategories...)
	}
	p.markValues(p.hub.Values.ListPaths(""))
}

func (p *publisher) markChannel(c channel, categories ...roland.Category) {
	for _, category := range categories {
		p.pending[publication{c, category}] = true
	}
	p.requestFlush()
}

func (p *publisher) markSection(section string, categories ...roland.Category) {
	for _, c := range listSection(section, p.hub.Console.Profile().Counts[section]) {
		p.markChannel(c, categories...)
	}
}

func (p *publisher) markParameter(parameter *roland.Parameter) {
	c := parseChannel(parameter.Path)
	switch {
	case c.section == sectionAuxPairs:
		p.markSection(sectionAux, categoryLabel, roland.CategoryPan, roland.CategorySolo)
	case parameter.Path == monitorSourcePath:
		p.markSection(sectionAux, roland.CategorySolo)
	case !slices.Contains(hub.Sections, c.section):
	case parameter.Field() == "consoleLink":
		p.markSection(c.section, categoryLabel, roland.CategoryFader, roland.CategoryPan)
	case c.section == sectionAux && parameter.Category == roland.CategoryFader:
		p.markChannel(c, roland.CategoryFader, roland.CategoryMute)
	case parameter.Field() == "offsetFader", parameter.Field() == "offsetPan":
		p.markChannel(c, parameter.Category)
		p.markChannel(c.getNeighbour(), parameter.Category)
	default:
		p.markChannel(c, parameter.Category)
	}
}

func (p *publisher) markValues(paths []string) {
	for _, path := range paths {
		kind, c, exists := findStoredKind(path)
		switch {
		case !exists:
		case kind.category == roland.CategorySolo:
			for _, bus := range p.listChannels(sectionAux) {
				p.markChannel(bus, roland.CategorySolo)
			}
		case c.section == sectionAux:
			p.markChannel(c, kind.category, roland.CategoryMute)
		default:
			p.markChannel(c, kind.category)
		}
	}
}

func (p *publisher) flush() {
	changedCategories := map[roland.Category]bool{}
	for pending := range p.pending {
		changedCategories[pending.category] = true
		if pending.channel.isGroup() {
			p.publishGroup(pending.channel)
		} else {
			p.publishChannel(pending.channel, pending.category)
		}
	}
	// A new map, because iterating a cleared one takes as long as when it held a whole sync.
	p.pending = map[publication]bool{}
	if changedCategories[roland.CategorySolo] {
		_, isAuxSoloed := p.getAuxSolo()
		p.publishValue("hasSolo", isAuxSoloed || len(p.listSoloedChannels()) > 0)
	}
	if changedCategories[roland.CategoryDynamics] {
		p.publishBothModeChannels()
	}
}

// publishValue removes path when value is nil.
func (p *publisher) publishValue(path string, value any) {
	if value == nil {
		p.hub.State.Remove(path)
		return
	}
	p.publishedPaths[path] = true
	p.hub.State.Publish(path, value)
}
