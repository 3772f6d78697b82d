package mixer

import (
	"strconv"
	"strings"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/roland"
)

// listBandGains is empty on a console whose gains are not documented in dB, where 0 dB has no known value.
func (d *draft) listBandGains(c channel) []*roland.Parameter {
	var gains []*roland.Parameter
	for {
		gain := d.findParameter(c, "eq.bands."+strconv.Itoa(len(gains)+1)+".gainDb")
		if gain == nil {
			return gains
		}
		gains = append(gains, gain)
	}
}

func getBandSwitchPath(gain *roland.Parameter) string {
	return strings.TrimSuffix(gain.Path, "gainDb") + "on"
}

func (d *draft) getHeldGain(gain *roland.Parameter) (raw int, isBandOff bool) {
	return d.getHeldBehind(heldBandGain, gain, 0)
}

// getBand returns the gain that the band shows, which is the held one while it is off.
func (d *draft) getBand(gain *roland.Parameter) (raw int, isOn bool) {
	if heldRaw, isOff := d.getHeldGain(gain); isOff {
		return heldRaw, false
	}
	raw, _ = d.getRaw(gain)
	return raw, true
}

func (d *draft) writeBand(gain *roland.Parameter, raw int, isOn bool) {
	if isOn {
		d.storeValue(heldBandGain.getPath(gain), nil)
		d.writeRaw(gain, raw)
	} else {
		d.storeValue(heldBandGain.getPath(gain), raw)
		d.writeRaw(gain, 0)
	}
}

func setBandGain(d *draft, _ channel, set hub.Set) error {
	write, err := d.hub.BuildWrite(set.Path, set.Value)
	if err != nil {
		return err
	}
	_, isOn := d.getBand(write.Parameter)
	d.writeBand(write.Parameter, write.Value.Raw, isOn)
	d.edit.IsContinuous = true
	return nil
}

func setBandOn(d *draft, _ channel, set hub.Set) error {
	isOn, err := parseValue[bool](set)
	if err != nil {
		return err
	}
	gain := d.hub.Console.FindParameter(strings.TrimSuffix(set.Path, "on") + "gainDb")
	if gain == nil {
		return newUnsupportedError(set)
	}
	raw, _ := d.getBand(gain)
	d.writeBand(gain, raw, isOn)
	return nil
}

type flattenEqPayload struct {
	ChannelID string `json:"channelId"`
}

// flattenEq turns every band on at 0 dB. It keeps the frequencies, the Qs and the filter.
func flattenEq(d *draft, payload flattenEqPayload) error {
	c, err := d.parseChannelID(payload.ChannelID)
	if err != nil {
		return err
	}
	gains := d.listBandGains(c)
	if len(gains) == 0 {
		return hub.NewError(hub.CodeUnsupported, "flattenEq: %s has no EQ gains in dB", c.id)
	}
	for _, gain := range gains {
		d.writeBand(gain, 0, true)
	}
	return nil
}
