package console

import (
	"time"

	"longthrow/server/internal/midi"
)

const (
	firstFrameDelay = 50 * time.Millisecond
	ackTimeout      = time.Second
)

// Port is the relay's socket. Both methods are called on the event loop and must not block.
type Port interface {
	// Send passes whole messages to the interface. The next call comes only after Attachment.CompleteSend.
	Send(frame []byte)
	Close()
}

// Attachment reports what happens on one Port. Its methods are for other
// goroutines, and do nothing once the port has been replaced or closed.
type Attachment struct {
	link   *Link
	port   Port
	parser midi.Parser
}

// Attach makes port the MIDI interface, and closes the previous one. It is for other goroutines.
func (l *Link) Attach(port Port) *Attachment {
	attachment := &Attachment{link: l, port: port}
	attachment.parser.OnMessage = l.receiveMessage
	attachment.parser.OnCorrupt = func() { l.countCorruptMessage("parse MIDI: truncated or oversized message") }
	l.loop.Post(func() {
		l.closePort()
		l.attachment = attachment
		l.pacing = pacing{wireFreeAt: time.Now().Add(firstFrameDelay - minMessageInterval)}
		l.startSearch()
	})
	return attachment
}

// Receive passes bytes from the console, split anywhere. The caller must not reuse data.
func (a *Attachment) Receive(data []byte) {
	a.post(func() { a.parser.Write(data) })
}

// CompleteSend reports that the interface has accepted the last frame.
func (a *Attachment) CompleteSend() {
	completedAt := time.Now()
	a.post(func() { a.link.completeSend(completedAt) })
}

// Detach reports that the socket has closed.
func (a *Attachment) Detach() {
	a.post(a.link.closePort)
}

func (a *Attachment) post(task func()) {
	a.link.loop.Post(func() {
		if a.link.attachment == a {
			task()
		}
	})
}

func (l *Link) closeStalledPort() {
	l.observers.notifyProblem("relay_timeout", "the relay did not acknowledge a frame within "+ackTimeout.String())
	l.closePort()
}

func (l *Link) closePort() {
	if l.attachment == nil {
		return
	}
	l.attachment.port.Close()
	l.attachment = nil
	l.ackTimer.Stop()
	l.wakeTimer.Stop()
	l.loseConsole()
}
