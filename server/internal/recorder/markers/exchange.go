package markers

import (
	"bytes"
	"slices"
	"time"

	"longthrow/server/internal/console"
	"longthrow/server/internal/eventloop"
	"longthrow/server/internal/roland"
)

const (
	ownerID = "markers"
	// firstReplyTimeout allows for a long reply that is ahead on the wire.
	firstReplyTimeout = 500 * time.Millisecond
	// nextReplyTimeout without a reply means that a command's replies have ended.
	nextReplyTimeout = 300 * time.Millisecond
	// exchangeInterval leaves the link an idle slot for its own reads between two exchanges.
	exchangeInterval = 40 * time.Millisecond
	echoWindow       = time.Second
	// readAllArgument selects every marker. The all-ones argument does too, but makes a clear delete them all.
	readAllArgument = MaxCount
)

type command byte

const (
	commandRead command = iota
	commandWrite
	commandClear
	commandReadName
	commandWriteName
)

// exchange is one marker command with its argument and its replies.
type exchange struct {
	class    console.Class
	command  command
	argument int
	// name is for commandWriteName.
	name string
	// done receives what was replied, which is nothing if the command was withheld or lost.
	done func(replies)

	isStarted, isCommandSent bool
	replies                  replies
}

// replies holds what the console answered, in order: numbers begins with the marker count.
type replies struct {
	numbers []int
	names   []string
}

func (r replies) hasCount(count int) bool {
	return len(r.numbers) > 0 && r.numbers[0] == count
}

// isAnswered is never true for a read of all markers: if its count were lost, a time would pass for it.
func (e *exchange) isAnswered() bool {
	switch e.command {
	case commandRead:
		return e.argument != readAllArgument && len(e.replies.numbers) == 2
	case commandReadName:
		return len(e.replies.names) > 0
	default:
		return len(e.replies.numbers) > 0
	}
}

type dataSet struct {
	address roland.Address
	data    []byte
	sentAt  time.Time
}

// port runs one exchange at a time. The console acts on whatever its argument
// register holds, so a command leaves only after that register has been read back.
type port struct {
	link       *console.Link
	active     *exchange
	startTimer *eventloop.Timer
	replyTimer *eventloop.Timer
	// lastUnsolicitedAt is when a reply last came that no command was waiting for.
	lastUnsolicitedAt time.Time

	// isEchoing is set once the console has sent a command back, as it then does arguments and names.
	isEchoing    bool
	recentWrites []dataSet
}

func newPort(loop *eventloop.Loop, link *console.Link) *port {
	p := &port{link: link}
	p.startTimer = loop.NewTimer(p.startExchange)
	p.replyTimer = loop.NewTimer(p.finishExchange)
	link.InterceptDataSets(p.receiveDataSet)
	return p
}

// run starts next. The previous exchange must have finished.
func (p *port) run(next exchange) {
	p.active = &next
	p.startTimer.Reset(exchangeInterval)
}

// abort ends the active exchange without calling its done.
func (p *port) abort() {
	p.active = nil
	p.startTimer.Stop()
	p.replyTimer.Stop()
	p.link.CancelCommands(func(queued console.Command) bool { return queued.OwnerID == ownerID })
}

func (p *port) finishExchange() {
	finished := p.active
	p.abort()
	finished.done(finished.replies)
}

func (p *port) startExchange() {
	if remaining := nextReplyTimeout - time.Since(p.lastUnsolicitedAt); remaining > 0 {
		p.startTimer.Reset(remaining)
		return
	}
	layout, started := p.link.Profile().Markers, p.active
	started.isStarted = true
	argument := layout.ArgumentEncoding.Encode(roland.Value{Raw: started.argument})
	switch {
	case started.command == commandRead && started.argument == readAllArgument:
		p.write(layout.ArgumentAddress, argument, p.sendCommand)
	case started.command == commandWriteName:
		p.writeAndVerify(layout.ArgumentAddress, argument, func() {
			p.writeAndVerify(layout.NameAddress, roland.EncodingName.Encode(roland.Value{Text: started.name}), p.sendCommand)
		})
	default:
		p.writeAndVerify(layout.ArgumentAddress, argument, p.sendCommand)
	}
}

func (p *port) sendCommand() {
	p.write(p.link.Profile().Markers.CommandAddress, []byte{byte(p.active.command)}, func() {
		p.active.isCommandSent = true
		p.replyTimer.Reset(firstReplyTimeout)
	})
}

func (p *port) writeAndVerify(address roland.Address, data []byte, next func()) {
	verified := p.active
	p.write(address, data, func() {
		p.link.Request(address, len(data), func(stored []byte) {
			switch {
			case p.active != verified:
			case bytes.Equal(stored, data):
				next()
			default:
				p.finishExchange()
			}
		})
	})
}

func (p *port) write(address roland.Address, data []byte, next func()) {
	writing := p.active
	message := p.link.Codec().EncodeDataSet(address, data)
	err := p.link.Send(console.Command{Class: writing.class, OwnerID: ownerID, Message: message, OnSent: func() {
		p.expireWrites()
		p.recentWrites = append(p.recentWrites, dataSet{address, data, time.Now()})
		if p.active == writing {
			next()
		}
	}})
	if err != nil {
		p.finishExchange()
	}
}

func (p *port) receiveDataSet(address roland.Address, data []byte) (isConsumed bool) {
	layout := p.link.Profile().Markers
	isNumber := address == layout.ArgumentAddress && len(data) == layout.ArgumentEncoding.Size()
	isName := layout.NameAddress != 0 && address == layout.NameAddress && len(data) == roland.NameSize
	switch {
	case address == layout.CommandAddress:
		p.isEchoing = true
	case !isNumber && !isName:
		return false
	case p.isEchoing && p.consumeEcho(address, data):
	case p.active == nil || !p.active.isCommandSent:
		p.handleUnsolicitedReply()
	case isNumber:
		p.active.replies.numbers = append(p.active.replies.numbers, layout.ArgumentEncoding.Decode(data).Raw)
		p.awaitNextReply()
	default:
		p.active.replies.names = append(p.active.replies.names, roland.EncodingName.Decode(data).Text)
		p.awaitNextReply()
	}
	return true
}

// handleUnsolicitedReply withholds the command, because another such reply could have passed for the read-back.
func (p *port) handleUnsolicitedReply() {
	p.lastUnsolicitedAt = time.Now()
	if p.active != nil && p.active.isStarted {
		p.finishExchange()
	}
}

func (p *port) awaitNextReply() {
	if p.active.isAnswered() {
		p.finishExchange()
	} else {
		p.replyTimer.Reset(nextReplyTimeout)
	}
}

func (p *port) consumeEcho(address roland.Address, data []byte) bool {
	p.expireWrites()
	index := slices.IndexFunc(p.recentWrites, func(sent dataSet) bool { return sent.address == address && bytes.Equal(sent.data, data) })
	if index >= 0 {
		p.recentWrites = slices.Delete(p.recentWrites, index, index+1)
	}
	return index >= 0
}

func (p *port) expireWrites() {
	p.recentWrites = slices.DeleteFunc(p.recentWrites, func(sent dataSet) bool { return time.Since(sent.sentAt) > echoWindow })
}
