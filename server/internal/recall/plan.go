package recall

import (
	"encoding/json"

	"longthrow/server/internal/console"
	"longthrow/server/internal/roland"
	"longthrow/server/internal/snapshot"
)

// plan is the difference between a target and the console.
type plan struct {
	writes []console.Write
	// values maps the paths of stored values to their new JSON; nil deletes one.
	values map[string]json.RawMessage
	// effectChains run side by side, each one step after the other.
	effectChains [][]effectStep
	preview      Preview
}

// planner builds one plan.
type planner struct {
	*Runner
	plan
	link    *console.Link
	profile *roland.Profile
	options Options
	guard   channelGuard
	// undone, unless nil, limits the plan to what that run changed and nobody has changed since.
	undone *run
}

func (r *Runner) buildPlan(target Target, options Options, undone *run) (plan, error) {
	link := r.hub.Console
	switch err := options.validate(); {
	case err != nil:
		return plan{}, err
	case link.State() == console.StateDisconnected:
		return plan{}, console.ErrDisconnected
	case link.State() == console.StateSyncing:
		return plan{}, console.ErrNotRead
	}
	p := &planner{
		Runner: r, link: link, profile: link.Profile(), options: options, undone: undone,
		guard: newChannelGuard(r.hub, r.monitors.ListClaims()),
		plan:  plan{values: map[string]json.RawMessage{}, preview: newPreview()},
	}
	// V-Tracks and routing are queued first, so that no level rises on a signal that is about to be replaced.
	for _, kind := range []snapshot.Kind{snapshot.KindVTracks, snapshot.KindRouting, snapshot.KindMix} {
		p.addSnapshot(kind, target.Snapshots[kind])
	}
	return p.plan, nil
}

func (p *planner) addSnapshot(kind snapshot.Kind, stored snapshot.Snapshot) {
	model := roland.FindModel(stored.ModelID)
	if model == nil {
		return
	}
	if model != p.profile.Model {
		p.preview.OtherModelName = model.Name
	}
	for _, source := range model.LoadProfile().Parameters {
		if raw, isStored := stored.GetRaw(source); isStored && kind.Holds(source) {
			p.addStoredParameter(model, source, kind.GetScope(source), raw, stored)
		}
	}
	if kind == snapshot.KindMix {
		p.addValues(model, stored.Values)
		p.addEffects(stored.Effects)
	}
}

func (p *planner) addStoredParameter(model *roland.Model, source *roland.Parameter, scope snapshot.Scope, raw int, stored snapshot.Snapshot) {
	parameter := p.profile.FindParameter(source.Path)
	isCompatible := parameter != nil && parameter.Contains(roland.Value{Raw: raw}) && hasSameMeaning(model, p.profile.Model, source)
	switch {
	case isCompatible && parameter.Pattern == auxFaderPattern:
		p.addAuxFader(parameter, raw, stored.Values)
	case !p.options.Includes(scope):
	case !isCompatible:
		p.preview.addSkip(SkipOtherModel, scope)
	case p.addWrite(parameter, scope, raw):
		p.preview.addChange(scope, p.describeWrite(parameter, raw))
	}
}

// addWrite plans the write and returns true, unless the console has that value or the write is skipped.
func (p *planner) addWrite(parameter *roland.Parameter, scope snapshot.Scope, raw int) bool {
	// A level that is sent as a Control Change arrives rounded to a step.
	value, _ := parameter.Decode(parameter.Encoding.Encode(roland.Value{Raw: raw}))
	current, isKnown := p.link.GetValue(parameter)
	if isKnown && current == value || p.undone != nil && !p.undone.isUndoable(parameter, current) {
		return false
	}
	if reason := p.findSkipReason(parameter); reason != "" {
		p.preview.addSkip(reason, scope)
		return false
	}
	p.writes = append(p.writes, console.Write{Parameter: parameter, Value: value})
	return true
}

func (p *planner) findSkipReason(parameter *roland.Parameter) SkipReason {
	if p.link.CheckWritable(parameter) != nil {
		return SkipUnavailable
	}
	if reason := p.findGuardReason(parameter.InstancePath, listBuses(p.profile.Model, parameter)); reason != "" {
		return reason
	}
	if parameter.Encoding != roland.EncodingMute7 {
		return ""
	}
	switch status := p.link.GetText(parameter.InstancePath + ".status"); {
	case status == "record" || status == "source":
		return SkipArmedTrack
	case status == "" && !p.options.IncludesUnverifiedMutes:
		return SkipUnverifiedMute
	default:
		return ""
	}
}

// findGuardReason returns why a value of the channel, which is heard on buses, must not change, or "".
func (p *planner) findGuardReason(channelID string, buses []int) SkipReason {
	if p.guard.isSafe(channelID, buses) {
		return SkipSafeChannel
	}
	reason := SkipReason("")
	for _, bus := range buses {
		if name, isClaimed := p.guard.musicianNames[bus]; isClaimed {
			p.preview.MusicianNames = appendUnique(p.preview.MusicianNames, name)
			reason = SkipClaimedBus
		}
	}
	if p.options.IncludesClaimedBuses {
		return ""
	}
	return reason
}

func (p *planner) describeWrite(parameter *roland.Parameter, raw int) Change {
	change, scale := Change{Path: parameter.Path}, &parameter.Scale
	if meaning := p.link.GetEffectParameter(parameter); meaning != nil {
		change.Label, scale = meaning.Name, &meaning.Scale
	}
	if current, isKnown := p.link.GetValue(parameter); isKnown && scale.Contains(current) {
		change.From = convertToView(scale, current.Raw)
	}
	change.To = convertToView(scale, raw)
	return change
}

func convertToView(scale *roland.Scale, raw int) any {
	if scale.Kind == roland.KindLevel {
		return roland.ConvertLevelToDb(raw)
	}
	return scale.ConvertToView(roland.Value{Raw: raw})
}
