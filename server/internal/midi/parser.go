package midi

import "slices"

// MaxSysExSize is the size in bytes past which an incoming SysEx message is corrupt.
const MaxSysExSize = 1024

const (
	firstStatusByte   = 0x80
	firstRealTimeByte = 0xF8
)

// Parser turns a byte stream, split anywhere, into messages. It follows running
// status and skips real-time bytes, which may appear inside any message.
type Parser struct {
	// OnMessage receives each whole message, and may keep it.
	OnMessage func(Message)
	// OnCorrupt is called once for each truncated or oversized message and each run of stray bytes.
	OnCorrupt func()

	buffer        Message
	runningStatus byte
	isDiscarding  bool
}

// Write parses the next bytes of the stream.
func (p *Parser) Write(data []byte) {
	for _, value := range data {
		switch {
		case value >= firstRealTimeByte:
		case value == StatusEndOfSysEx:
			p.endSysEx()
		case value >= firstStatusByte:
			p.beginMessage(value)
		default:
			p.appendData(value)
		}
	}
}

func (p *Parser) beginMessage(status byte) {
	if len(p.buffer) > 0 {
		p.discard()
	}
	p.isDiscarding = false
	p.runningStatus = 0
	if status < StatusSysEx {
		p.runningStatus = status
	}
	p.buffer = append(p.buffer, status)
	p.emitIfComplete()
}

func (p *Parser) appendData(value byte) {
	if len(p.buffer) == 0 && p.runningStatus != 0 {
		p.buffer = append(p.buffer, p.runningStatus)
	}
	if len(p.buffer) == 0 || len(p.buffer) == MaxSysExSize-1 {
		p.discard()
		return
	}
	p.buffer = append(p.buffer, value)
	p.emitIfComplete()
}

func (p *Parser) endSysEx() {
	if len(p.buffer) == 0 || p.buffer[0] != StatusSysEx {
		p.discard()
		return
	}
	p.buffer = append(p.buffer, StatusEndOfSysEx)
	p.emit()
}

func (p *Parser) emitIfComplete() {
	if p.buffer[0] != StatusSysEx && len(p.buffer) == getMessageSize(p.buffer.Status()) {
		p.emit()
	}
}

func (p *Parser) emit() {
	message := slices.Clone(p.buffer)
	p.buffer = p.buffer[:0]
	p.OnMessage(message)
}

// discard drops the partial message and every data byte up to the next status byte.
func (p *Parser) discard() {
	p.buffer = p.buffer[:0]
	p.runningStatus = 0
	if !p.isDiscarding {
		p.isDiscarding = true
		p.OnCorrupt()
	}
}

func getMessageSize(status byte) int {
	const channelPressure, songSelect, songPosition = 0xD0, 0xF3, 0xF2
	switch {
	case status == StatusProgramChange, status == channelPressure, status == StatusQuarterFrame, status == songSelect:
		return 2
	case status < StatusSysEx, status == songPosition:
		return 3
	default:
		return 1
	}
}
