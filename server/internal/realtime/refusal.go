package realtime

import (
	"encoding/json"
	"maps"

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

// refuse answers a request that does not reach the hub, in the hub's format.
func (c *client) refuse(request eventHeader, refusal *hub.Error) {
	errorEvent := map[string]any{"code": refusal.Code, "message": refusal.Message, "event": request.name}
	maps.Copy(errorEvent, refusal.Details)
	c.Send("error", encodeObject(errorEvent))

	result := map[string]any{"error": refusal.Code}
	maps.Copy(result, refusal.Details)
	c.acknowledge(request, result)
}

func (c *client) refuseConnection(reached *limit) {
	c.refuse(eventHeader{name: "connect"}, reached.newError(codeTooManyClients))
	c.socket.close()
}

func (c *client) acknowledge(request eventHeader, result map[string]any) {
	if request.needsAck {
		c.socket.send(encodeAck(request.ackID, encodeObject(result)))
	}
}

func encodeObject(object map[string]any) json.RawMessage {
	encoded, _ := json.Marshal(object) // It holds only strings and integers.
	return encoded
}
