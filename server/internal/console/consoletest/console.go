// Package consoletest is a small fake console for Go tests inside testing/synctest.
// It is built on the server's own profiles, so it checks rules and timing, not
// addresses: the simulator in dev/ is the independent check of those.
package consoletest

import (
	"encoding/hex"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/midi"
	"longthrow/server/internal/roland"
)

// DeviceID is the fake console's device ID.
const DeviceID = 0x10

// Message is one message that reached the console.
type Message struct {
	midi.Message
	ReceivedAt time.Time
	// Paths lists the parameters that it wrote.
	Paths     []string
	IsRequest bool
}

// Hex returns the message as the charts print it: "F0 41 10".
func (m Message) Hex() string {
	return fmt.Sprintf("% X", []byte(m.Message))
}

// Behavior changes how the console acts. The functions run one at a time, and may call the console.
type Behavior struct {
	// IsSilent makes it transmit nothing.
	IsSilent bool
	// EchoDelay, unless 0, makes it transmit each received DT1 again after that time.
	EchoDelay time.Duration
	// ReplyDelay is added before each reply.
	ReplyDelay time.Duration
	// PacketSize, unless 0, splits a reply into DT1 messages of at most that many data bytes.
	PacketSize int
	// IsLost, unless nil, says whether a message toward the console is lost on the cable.
	IsLost func(Message) bool
	// OnMessage, unless nil, sees each message after the console has acted on it.
	OnMessage func(Message)
}

// Console answers identity requests and RQ1, and stores DT1, Control Change and NRPN.
type Console struct {
	Profile *roland.Profile
	Codec   roland.Codec

	// receiveMutex makes the functions of a Behavior run one at a time.
	receiveMutex sync.Mutex

	mutex       sync.Mutex
	behavior    Behavior
	effectCount int
	memory      map[roland.Address]byte
	controllers map[roland.Controller]byte
	messages    []Message
	attachment  *console.Attachment
	wireFreeAt  time.Time
}

// New returns a console of the model with effectCount processors and neutral values.
func New(modelID string, effectCount int) *Console {
	profile := roland.FindModel(modelID).LoadProfile()
	fake := &Console{
		Profile:     profile,
		Codec:       roland.Codec{DeviceID: DeviceID, ModelID: byte(profile.ModelIDs[0]), AddressSize: profile.AddressSize},
		effectCount: effectCount,
		memory:      map[roland.Address]byte{},
		controllers: map[roland.Controller]byte{},
	}
	fake.loadDefaults()
	return fake
}

// SetBehavior replaces the behavior.
func (c *Console) SetBehavior(behavior Behavior) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.behavior = behavior
}

// Plug attaches the console to link.
func (c *Console) Plug(link *console.Link) {
	attachment := link.Attach(port{c})
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.attachment = attachment
}

// Unplug detaches the console.
func (c *Console) Unplug() {
	c.mutex.Lock()
	attachment := c.attachment
	c.attachment = nil
	c.mutex.Unlock()
	if attachment != nil {
		attachment.Detach()
	}
}

// ListMessages returns what the console has received since the last ClearMessages.
func (c *Console) ListMessages() []Message {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.messages)
}

// ListWrittenPaths returns the Paths of ListMessages, in order.
func (c *Console) ListWrittenPaths() []string {
	var paths []string
	for _, message := range c.ListMessages() {
		paths = append(paths, message.Paths...)
	}
	return paths
}

// ClearMessages forgets the received messages.
func (c *Console) ClearMessages() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.messages = nil
}

// Transmit sends bytes to the bridge at the speed of the wire.
func (c *Console) Transmit(data []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	attachment := c.attachment
	if attachment == nil || c.behavior.IsSilent {
		return
	}
	if now := time.Now(); now.After(c.wireFreeAt) {
		c.wireFreeAt = now
	}
	c.wireFreeAt = c.wireFreeAt.Add(time.Duration(len(data)) * midi.ByteDuration)
	time.AfterFunc(time.Until(c.wireFreeAt), func() { attachment.Receive(data) })
}

// ParseHex returns the bytes of text such as "F0 41 10".
func ParseHex(text string) []byte {
	data, err := hex.DecodeString(strings.ReplaceAll(text, " ", ""))
	if err != nil {
		panic(err)
	}
	return data
}

type port struct{ console *Console }

func (p port) Close() {}

func (p port) Send(frame []byte) {
	go func() {
		p.console.mutex.Lock()
		attachment := p.console.attachment
		p.console.mutex.Unlock()
		if attachment != nil {
			attachment.CompleteSend()
			time.Sleep(time.Duration(len(frame)) * midi.ByteDuration)
			p.console.receive(frame)
		}
	}()
}

func (c *Console) receive(frame midi.Message) {
	c.receiveMutex.Lock()
	defer c.receiveMutex.Unlock()
	exclusive, err := c.Codec.Decode(frame)
	message := Message{Message: frame, ReceivedAt: time.Now(), IsRequest: exclusive.IsRequest || midi.IsIdentityRequest(frame)}
	writes := c.decodeWrites(frame, exclusive)
	for _, write := range writes {
		message.Paths = append(message.Paths, write.parameter.Path)
	}
	c.mutex.Lock()
	behavior := c.behavior
	c.mutex.Unlock()
	if behavior.IsLost != nil && behavior.IsLost(message) {
		return
	}
	c.mutex.Lock()
	c.messages = append(c.messages, message)
	c.mutex.Unlock()
	for _, write := range writes {
		c.store(write.parameter, write.data)
	}
	var reply []byte
	delay := behavior.ReplyDelay
	switch {
	case midi.IsIdentityRequest(frame):
		reply = ParseHex("F0 7E 10 06 02 41" + c.Profile.FamilyCodes[0] + "00 00 00 00 00 00 F7")
	case exclusive.IsRequest:
		reply = c.buildReply(exclusive, behavior.PacketSize)
	case err == nil:
		c.StoreBytes(exclusive.Address, exclusive.Data)
		if behavior.EchoDelay > 0 {
			reply, delay = frame, behavior.EchoDelay
		}
	}
	if reply != nil {
		time.AfterFunc(delay, func() { c.Transmit(reply) })
	}
	if behavior.OnMessage != nil {
		behavior.OnMessage(message)
	}
}
