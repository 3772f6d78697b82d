package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"reflect"
	"regexp"
	"strconv"
	"unicode/utf8"

	"github.com/googollee/go-socket.io/engineio/session"
	"github.com/googollee/go-socket.io/parser"
)

// Engine.IO marks a Socket.IO packet with a leading 4; the next digit is the packet's type.
const (
	connectFrame     = "40"
	eventFramePrefix = "42"
	ackFramePrefix   = "43"
	disconnectPacket = "1"
)

// eventHeaderPattern admits only an event on the default namespace, with a
// plain name and no attachment count. The library allocates as many
// attachments as a packet announces, and panics on a large count.
var eventHeaderPattern = regexp.MustCompile(`^2[0-9]{0,15}\["[A-Za-z0-9_.:-]{1,64}"[,\]]`)

var (
	payloadTypes = []reflect.Type{reflect.TypeFor[json.RawMessage]()}

	errNotAnEvent  = errors.New("packet is not an event without attachments on the default namespace")
	errInvalidUTF8 = errors.New("packet is not valid UTF-8")
)

// eventHeader is the part of an event that a refusal needs.
type eventHeader struct {
	name     string
	ackID    uint64
	needsAck bool
}

// event is one request of a client.
type event struct {
	eventHeader
	payload json.RawMessage
}

// packetSource hands one packet to the library's decoder.
type packetSource []byte

func (p packetSource) NextReader() (session.FrameType, io.ReadCloser, error) {
	return session.TEXT, newPacketReader(p), nil
}

// packetReader reads bytes singly, which spares the decoder a buffer of its own.
type packetReader struct{ *bytes.Reader }

func newPacketReader(content []byte) packetReader { return packetReader{bytes.NewReader(content)} }

func (packetReader) Close() error { return nil }

// decodeHeader reads the start of a Socket.IO packet, which may be truncated.
func decodeHeader(packet []byte) (eventHeader, *parser.Decoder, error) {
	if !eventHeaderPattern.Match(packet) {
		return eventHeader{}, nil, errNotAnEvent
	}
	decoder := parser.NewDecoder(packetSource(packet))
	var header parser.Header
	var name string
	if err := decoder.DecodeHeader(&header, &name); err != nil {
		return eventHeader{}, nil, fmt.Errorf("decode event header: %w", err)
	}
	return eventHeader{name: name, ackID: header.ID, needsAck: header.NeedAck}, decoder, nil
}

// decodeEvent reads a Socket.IO packet. A missing payload becomes an empty
// object. With an error, the result still holds the header if it was readable.
func decodeEvent(packet []byte) (event, error) {
	header, decoder, err := decodeHeader(packet)
	decoded := event{eventHeader: header}
	if err != nil {
		return decoded, err
	}
	// A browser closes its socket on invalid UTF-8, so none may reach a broadcast.
	if !utf8.Valid(packet) {
		return decoded, errInvalidUTF8
	}
	arguments, err := decoder.DecodeArgs(payloadTypes)
	if err != nil {
		return decoded, fmt.Errorf("decode payload of event %q: %w", header.name, err)
	}
	if decoded.payload = arguments[0].Bytes(); decoded.payload == nil {
		decoded.payload = json.RawMessage("{}")
	}
	return decoded, nil
}

// encodeEvent frames an event whose name needs no escaping.
func encodeEvent(name string, payload []byte) outboundFrame {
	return outboundFrame{prefix: eventFramePrefix + `["` + name + `",`, payload: payload, suffix: "]"}
}

func encodeAck(ackID uint64, payload []byte) outboundFrame {
	return outboundFrame{prefix: ackFramePrefix + strconv.FormatUint(ackID, 10) + "[", payload: payload, suffix: "]"}
}
