package console

import (
	"errors"
	"slices"
	"time"

	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

const searchInterval = 400 * time.Millisecond

// search finds the console: an identity request names the model, and the reply to
// one RQ1 proves that it answers, with which model ID and which device ID.
type search struct {
	startedAt     time.Time
	nextRequestAt time.Time
	// requestIndex is 0 for the identity request, and from 1 for the probes.
	requestIndex       int
	identifiedModel    *roland.Model
	identifiedDeviceID byte
	unknownIdentityAt  time.Time
	ownRequestAt       time.Time
}

// SetModelOverride makes the link speak to model whatever the identity reply says; nil restores detection.
func (l *Link) SetModelOverride(model *roland.Model) {
	if model != l.modelOverride {
		l.modelOverride = model
		l.loseConsole()
	}
}

// GetExpectedModel returns the overridden or identified model, or nil.
func (l *Link) GetExpectedModel() *roland.Model {
	if l.modelOverride != nil {
		return l.modelOverride
	}
	return l.search.identifiedModel
}

func (l *Link) startSearch() {
	l.search = search{startedAt: time.Now()}
	l.requestPump()
}

func (l *Link) listProbeCodecs() []roland.Codec {
	model := l.GetExpectedModel()
	if model == nil {
		return nil
	}
	deviceID := byte(midi.BroadcastDeviceID)
	if l.search.identifiedModel != nil {
		deviceID = l.search.identifiedDeviceID
	}
	var codecs []roland.Codec
	for _, modelID := range model.ModelIDs {
		codecs = append(codecs, roland.Codec{DeviceID: deviceID, ModelID: byte(modelID), AddressSize: model.AddressSize})
	}
	return codecs
}

func (l *Link) takeSearchRequest() []byte {
	l.search.nextRequestAt = time.Now().Add(searchInterval)
	requests := []midi.Message{midi.EncodeIdentityRequest()}
	for _, codec := range l.listProbeCodecs() {
		model := l.GetExpectedModel()
		requests = append(requests, codec.EncodeDataRequest(model.Probe.Address, model.Probe.Size))
		if model.RetryReadSize > 0 {
			requests = append(requests, codec.EncodeDataRequest(model.Probe.Address, model.RetryReadSize))
		}
	}
	index := l.search.requestIndex % len(requests)
	l.search.requestIndex = index + 1
	return requests[index]
}

func (l *Link) receiveIdentity(identity midi.Identity) {
	var model *roland.Model
	if identity.ManufacturerID == roland.ManufacturerID {
		model = roland.FindModelByFamilyCode(identity.FamilyCode)
	}
	if l.state != StateDisconnected {
		if model == nil || l.search.identifiedModel == nil {
			return
		}
		if model == l.search.identifiedModel && identity.DeviceID == l.search.identifiedDeviceID {
			l.confirmIdentity()
			return
		}
		l.loseConsole()
	}
	if model == nil {
		l.search.unknownIdentityAt = time.Now()
		return
	}
	if model != l.search.identifiedModel {
		l.search.nextRequestAt, l.search.requestIndex = time.Now(), 1
	}
	l.search.identifiedModel, l.search.identifiedDeviceID = model, identity.DeviceID
}

// receiveOwnRequest handles a request that came back, which means that the console's jack is set to Thru.
func (l *Link) receiveOwnRequest() {
	if l.state != StateDisconnected {
		l.loseConsole()
	}
	l.search.ownRequestAt = time.Now()
}

func (l *Link) receiveProbeReply(message midi.Message) {
	for _, codec := range l.listProbeCodecs() {
		exclusive, err := codec.Decode(message)
		if err != nil && !errors.Is(err, roland.ErrOtherDevice) {
			l.countCorruptMessage(err.Error())
		}
		if model := l.GetExpectedModel(); err == nil && !exclusive.IsRequest && exclusive.Address == model.Probe.Address {
			codec.DeviceID = exclusive.DeviceID
			l.connect(model.LoadProfile(), codec)
			return
		}
	}
}

func (l *Link) connect(profile *roland.Profile, codec roland.Codec) {
	l.codec = codec
	l.liveness = liveness{}
	l.liveness.recordReply()
	l.reader.lastRequestAt = time.Now()
	l.blocks = slices.Repeat([]blockState{{needsSync: true}}, len(profile.Blocks))
	if profile != l.profile {
		l.profile = profile
		l.entries = make([]entry, len(profile.Parameters))
		l.observers.notifyEvent(Event{Kind: EventProfileChanged})
	}
	l.startSync(Event{Reason: ReasonConnect})
}
