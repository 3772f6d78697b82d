// Package auth decides who may act as an engineer or a musician: it keeps the
// PIN, the lock after wrong attempts, and the session tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/crypto/bcrypt"
)

// Role is what a session may do.
type Role string

// The roles of a client.
const (
	Engineer Role = "engineer"
	Musician Role = "musician"
)

// Repository stores the PIN state and the sessions.
type Repository interface {
	LoadPinState(ctx context.Context) (PinState, error)
	SavePinState(ctx context.Context, state PinState) error
	// ResetEngineerAccess stores state and deletes every engineer session, atomically.
	ResetEngineerAccess(ctx context.Context, state PinState) error
	FindSession(ctx context.Context, tokenHash string) (record SessionRecord, isFound bool, err error)
	// CreateSession deletes the least recently used sessions that would exceed limits.
	CreateSession(ctx context.Context, record SessionRecord, limits SessionLimits) error
	RecordSessionUse(ctx context.Context, id string, usedAt time.Time) error
}

// ErrMalformedPinHash reports a supplied hash that SetPin did not produce.
var ErrMalformedPinHash = errors.New("PIN hash is not a bcrypt hash")

// Credentials is what a client presents. Only Role is required.
type Credentials struct {
	Role    Role
	Pin     string
	Token   string
	Address string // the client's IP address
}

// Service is safe for concurrent use. Its methods block on the disk and on
// bcrypt, so the event loop must not call them, except IsPinRequired.
type Service struct {
	repository Repository

	// pinMutex serializes PIN attempts and changes, so that parallel attempts
	// cannot pass the lock and no session is issued under a replaced PIN.
	pinMutex sync.Mutex
	pinHash  []byte
	pinState PinState
	onChange func(isPinRequired bool)

	isPinRequired atomic.Bool
	engineers     atomic.Pointer[revocation]
}

// revocation is shared by all sessions that one PIN change revokes.
type revocation struct {
	lifetime context.Context
	revoke   context.CancelFunc
}

func newRevocation() *revocation {
	lifetime, revoke := context.WithCancel(context.Background())
	return &revocation{lifetime: lifetime, revoke: revoke}
}

// New loads the stored PIN state. pinHash is the last result of SetPin, or
// empty. A hash makes the PIN required; a missing hash never lifts a stored
// requirement.
func New(ctx context.Context, repository Repository, pinHash string) (*Service, error) {
	state, err := repository.LoadPinState(ctx)
	if err != nil {
		return nil, fmt.Errorf("load PIN state: %w", err)
	}
	service := &Service{repository: repository, pinState: state, onChange: func(bool) {}}
	service.isPinRequired.Store(state.IsRequired)
	service.engineers.Store(newRevocation())
	if pinHash == "" {
		return service, nil
	}
	if _, err := bcrypt.Cost([]byte(pinHash)); err != nil {
		return nil, ErrMalformedPinHash
	}
	if !state.IsRequired {
		return service, service.replacePin(ctx, []byte(pinHash))
	}
	service.pinHash = []byte(pinHash)
	return service, nil
}

// Authenticate resumes the session of a valid token for the role, or else
// starts a new one. A refusal is ErrPinRequired, ErrPinUnavailable,
// *InvalidPinError or *LockedError; any other error is the repository's.
func (s *Service) Authenticate(ctx context.Context, credentials Credentials) (Session, error) {
	session, isFound, err := s.ResumeSession(ctx, credentials.Role, credentials.Token)
	if err != nil || isFound {
		return session, err
	}
	if credentials.Role == Engineer {
		s.pinMutex.Lock()
		defer s.pinMutex.Unlock()
		if err := s.verifyPin(ctx, credentials.Pin); err != nil {
			return Session{}, err
		}
	}
	return s.createSession(ctx, credentials)
}
