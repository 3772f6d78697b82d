package console

import "longthrow/server/internal/midi"

// maxQueuedCommands is about 3 s of the link. Commands never merge, so a faster client would queue them without bound.
const maxQueuedCommands = 100

// Command is a message that is sent once, as it is, and never merged with another.
// Commands of one Class and OwnerID keep their order.
type Command struct {
	Class   Class
	OwnerID string
	Message midi.Message
	// Tag identifies the command to CancelCommands.
	Tag string
	// OnSent, unless nil, runs after the message has left. It does not run for a dropped command.
	OnSent func()
}

// Send queues command. It returns ErrDisconnected unless the console answers, and
// ErrQueueFull for a command below ClassStop while too many are waiting.
func (l *Link) Send(command Command) error {
	if err := l.checkSendable(command.Class); err != nil {
		return err
	}
	l.queueCommand(command)
	return nil
}

func (l *Link) checkSendable(class Class) error {
	if l.state == StateDisconnected {
		return ErrDisconnected
	}
	if class != ClassStop && len(l.scheduler.listItems(func(queued *item) bool { return queued.command != nil })) >= maxQueuedCommands {
		return ErrQueueFull
	}
	return nil
}

// SendUnanswered queues message although no console has answered. It is only for
// the setting that makes a console answer, and needs an attached interface.
func (l *Link) SendUnanswered(message midi.Message) error {
	if l.attachment == nil {
		return ErrDisconnected
	}
	l.queueCommand(Command{Class: ClassEngineer, Message: message})
	return nil
}

// CancelCommands deletes the queued commands that isMatch accepts.
func (l *Link) CancelCommands(isMatch func(Command) bool) {
	for _, queued := range l.scheduler.listItems(func(queued *item) bool { return queued.command != nil && isMatch(*queued.command) }) {
		l.scheduler.queues[queued.class].remove(queued)
	}
}

func (l *Link) queueCommand(command Command) {
	l.scheduler.queues[command.Class].add(&item{class: command.Class, ownerID: command.OwnerID, rank: getNeutralRank(command.Class), command: &command})
	l.requestPump()
}

func (l *Link) takeCommand(queued *item) []byte {
	l.scheduler.queues[queued.class].remove(queued)
	if queued.command.OnSent != nil {
		l.loop.Defer(queued.command.OnSent)
	}
	return queued.command.Message
}

// getNeutralRank keeps a command in order with the ordinary writes of its class.
func getNeutralRank(class Class) rank {
	if class >= ClassMusician {
		return rankNeutral
	}
	return rankFirst
}
