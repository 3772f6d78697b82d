package realtime

import (
	"encoding/json"

	"longthrow/server/internal/hub"
)

// The error codes that only this package reports.
const (
	codeRateLimited    = "rate_limited"
	codeTooManyClients = "too_many_clients"
	codePinRequired    = "pin_required"
	codeInvalidPin     = "invalid_pin"
	codePinLocked      = "pin_locked"
)

// limit is a named maximum, as a refusal reports it.
type limit struct {
	name    string
	maximum int
}

func (l *limit) newError(code string) *hub.Error {
	refusal := hub.NewLimitError(l.name, l.maximum)
	refusal.Code = code
	return refusal
}

// refuse answers a request that does not reach the hub.
func (c *client) refuse(request eventHeader, refusal *hub.Error) {
	result, errorEvent := refusal.Encode(request.name, "")
	c.Send("error", errorEvent)
	c.acknowledge(request, result)
}

func (c *client) refuseConnection(reached *limit) {
	c.refuse(eventHeader{name: "connect"}, reached.newError(codeTooManyClients))
	c.socket.close()
}

func (c *client) acknowledge(request eventHeader, result json.RawMessage) {
	if request.needsAck {
		c.socket.send(encodeAck(request.ackID, result))
	}
}
