package midi

const (
	universalRealTime = 0x7F
	machineCommand    = 0x06
)

// MMCCommand is the first byte of a MIDI Machine Control command.
type MMCCommand byte

// The MMC commands that the consoles recognise.
const (
	MMCStop         MMCCommand = 0x01
	MMCPlay         MMCCommand = 0x02
	MMCDeferredPlay MMCCommand = 0x03
	MMCFastForward  MMCCommand = 0x04
	MMCRewind       MMCCommand = 0x05
	MMCRecordStrobe MMCCommand = 0x06
	MMCRecordExit   MMCCommand = 0x07
	MMCReset        MMCCommand = 0x0D
	MMCLocate       MMCCommand = 0x44
	MMCMove         MMCCommand = 0x4C
)

// EncodeMMC builds an MMC command. data begins with the count byte, for commands that have one.
func EncodeMMC(deviceID byte, command MMCCommand, data ...byte) Message {
	message := Message{StatusSysEx, universalRealTime, deviceID, machineCommand, byte(command)}
	return append(append(message, data...), StatusEndOfSysEx)
}

// DecodeMMC returns the command and the bytes after it, or false when message is not an MMC command.
func DecodeMMC(message Message) (command MMCCommand, data []byte, ok bool) {
	if len(message) < 6 || message[1] != universalRealTime || message[3] != machineCommand {
		return 0, nil, false
	}
	return MMCCommand(message[4]), message[5 : len(message)-1], true
}
