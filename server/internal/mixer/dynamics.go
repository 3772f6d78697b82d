package mixer

import (
	"slices"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

const (
	modeExpander = "exp"
	modeBoth     = "both"

	stageCompressor = "dyn.comp."
	stageExpander   = "dyn.exp."

	// maxGainWithAutoGain is the console's limit on the compressor's gain while auto gain is on, in 0.1 dB.
	maxGainWithAutoGain = 60
)

// activeDynamicsFields are the fields under `dyn` that stand for those of the active mode.
var activeDynamicsFields = []string{"thresholdDb", "ratio", "attackMs", "releaseMs"}

// getActiveStage returns the prefix of the fields that activeDynamicsFields stand for; "both" selects the compressor's.
func (d *draft) getActiveStage(c channel) string {
	if d.getView(d.findParameter(c, "dyn.mode")) == modeExpander {
		return stageExpander
	}
	return stageCompressor
}

func (d *draft) listBothModeChannels(sections ...string) []channel {
	return slices.DeleteFunc(d.listChannels(sections...), func(c channel) bool { return d.getView(d.findParameter(c, "dyn.mode")) != modeBoth })
}

func setActiveDynamics(d *draft, c channel, set hub.Set) error {
	return d.writeView(c.getPath(d.getActiveStage(c)+strings.TrimPrefix(c.getField(set.Path), "dyn.")), set.Value)
}

// setActiveGain accepts for the expander only the 0 dB that it shows.
func setActiveGain(d *draft, c channel, set hub.Set) error {
	switch {
	case d.getActiveStage(c) == stageCompressor:
		return setCompressorGain(d, c, set)
	case set.Value == 0.0:
		return nil
	default:
		return hub.NewError(hub.CodeUnsupported, "set %s: the expander has no gain", set.Path)
	}
}

func setCompressorGain(d *draft, c channel, set hub.Set) error {
	if err := d.writeView(c.getPath("dyn.comp.gainDb"), set.Value); err != nil {
		return err
	}
	if d.getView(d.findParameter(c, "dyn.comp.autoGain")) == true {
		d.limitCompressorGain(d.findParameter(c, "dyn.comp.gainDb"))
	}
	return nil
}

// setAutoGain lowers the gain before it turns auto gain on.
func setAutoGain(d *draft, c channel, set hub.Set) error {
	if set.Value == true {
		d.limitCompressorGain(d.findParameter(c, "dyn.comp.gainDb"))
	}
	return d.writeView(set.Path, set.Value)
}

func (d *draft) limitCompressorGain(gain *roland.Parameter) {
	if raw, _ := d.getRaw(gain); raw > maxGainWithAutoGain {
		d.writeRaw(gain, maxGainWithAutoGain)
	}
}

// setDynamicsMode asks before a section's first "both", which takes the dynamics away from the whole other section.
func setDynamicsMode(d *draft, c channel, set hub.Set) error {
	isFirstBoth := set.Value == modeBoth && len(d.listBothModeChannels(c.section)) == 0
	if err := d.writeView(set.Path, set.Value); err != nil || !isFirstBoth || d.isConfirmed {
		return err
	}
	if c.section == sectionInputs {
		return hub.NewConfirmationError("tracksLoseDynamics")
	}
	return hub.NewConfirmationError("inputsLoseDynamics")
}
