package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"math"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/hub"
)

type authPayload struct {
	Role  auth.Role `json:"role"`
	Pin   string    `json:"pin"`
	Token string    `json:"token"`
	Name  string    `json:"name"`
}

// authenticate handles an `auth` event. A refusal leaves an earlier identity in force.
func (c *client) authenticate(received event) {
	session, name, err := c.startSession(received.payload)
	if err != nil {
		c.refuse(received.eventHeader, convertAuthError(err))
		return
	}
	c.stopWatching()
	c.sessionLifetime = session.Lifetime
	c.stopWatching = context.AfterFunc(session.Lifetime, c.socket.close)
	result, _ := json.Marshal(map[string]string{"clientId": c.hubClient.ID, "token": session.Token}) // Strings always encode.
	c.acknowledge(received.eventHeader, result)
	c.server.hub.Join(c.hubClient, hub.Identity{SessionID: session.ID, Role: session.Role, Name: name})
}

func (c *client) startSession(encoded json.RawMessage) (session auth.Session, name string, err error) {
	if !c.authLimiter.Allow() {
		return session, "", authRateLimit.newError(codeRateLimited)
	}
	var payload authPayload
	if err := json.Unmarshal(encoded, &payload); err != nil {
		return session, "", hub.NewError(hub.CodeInvalidRequest, "decode payload: %v", err)
	}
	if payload.Role != auth.Engineer && payload.Role != auth.Musician {
		return session, "", hub.NewError(hub.CodeInvalidRequest, "role %.40q is neither engineer nor musician", payload.Role)
	}
	if name, err = hub.CleanName(payload.Name, hub.MaxNameLength); err != nil {
		return session, "", err
	}
	credentials := auth.Credentials{Role: payload.Role, Pin: payload.Pin, Token: payload.Token, Address: c.member.address.String()}
	if session, err = c.server.auth.Authenticate(c.socket.lifetime, credentials); err != nil {
		return session, "", err
	}
	if reached := c.server.roster.assignRole(c.member, session.Role); reached != nil {
		return session, "", reached.newError(codeTooManyClients)
	}
	return session, name, nil
}

func convertAuthError(err error) *hub.Error {
	if refusal, isRefusal := errors.AsType[*hub.Error](err); isRefusal {
		return refusal
	}
	if invalid, isInvalid := errors.AsType[*auth.InvalidPinError](err); isInvalid {
		return hub.NewError(codeInvalidPin, "%v", err).With("remainingAttempts", invalid.RemainingAttempts)
	}
	if locked, isLocked := errors.AsType[*auth.LockedError](err); isLocked {
		return hub.NewError(codePinLocked, "%v", err).With("retryAfterSeconds", int(math.Ceil(locked.RetryAfter.Seconds())))
	}
	switch {
	case errors.Is(err, auth.ErrPinRequired):
		return hub.NewError(codePinRequired, "%v", err)
	case errors.Is(err, auth.ErrPinUnavailable):
		return hub.NewError(hub.CodeForbidden, "%v", err)
	default:
		return hub.NewError(hub.CodeStorageFailed, "%v", err)
	}
}
