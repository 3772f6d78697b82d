package midi

import "bytes"

const (
	universalNonRealTime = 0x7E
	generalInformation   = 0x06
	identityRequest      = 0x01
	identityReply        = 0x02
	identityReplySize    = 15
)

// Identity is the content of an identity reply.
type Identity struct {
	DeviceID       byte
	ManufacturerID byte
	FamilyCode     [2]byte
}

// EncodeIdentityRequest builds the request that asks every device for its identity.
func EncodeIdentityRequest() Message {
	return Message{StatusSysEx, universalNonRealTime, BroadcastDeviceID, generalInformation, identityRequest, StatusEndOfSysEx}
}

// IsIdentityRequest reports whether message is the broadcast identity request.
func IsIdentityRequest(message Message) bool {
	return bytes.Equal(message, EncodeIdentityRequest())
}

// DecodeIdentityReply returns false when message is not an identity reply.
func DecodeIdentityReply(message Message) (Identity, bool) {
	if len(message) != identityReplySize || message[1] != universalNonRealTime ||
		message[3] != generalInformation || message[4] != identityReply {
		return Identity{}, false
	}
	return Identity{DeviceID: message[2], ManufacturerID: message[5], FamilyCode: [2]byte(message[6:8])}, true
}
