package auth

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"time"

	"golang.org/x/crypto/bcrypt"
)

// MaxPinAttempts wrong PINs in a row, from any clients, lock entry for LockDuration.
const (
	MaxPinAttempts = 5
	LockDuration   = time.Minute
)

var pinPattern = regexp.MustCompile(`^[0-9]{4,8}$`)

// Refusals without details.
var (
	ErrMalformedPin   = errors.New("pin must be 4 to 8 digits")
	ErrPinRequired    = errors.New("the engineer role needs a pin or a valid token")
	ErrPinUnavailable = errors.New("a PIN is required but the server was started without its hash; set the PIN again in the bridge app")
)

// InvalidPinError refuses a wrong PIN.
type InvalidPinError struct{ RemainingAttempts int }

func (e *InvalidPinError) Error() string {
	return fmt.Sprintf("wrong pin; %d attempts remain", e.RemainingAttempts)
}

// LockedError refuses the last permitted attempt if it is wrong, and every attempt during the lock.
type LockedError struct{ RetryAfter time.Duration }

func (e *LockedError) Error() string {
	return fmt.Sprintf("PIN entry is locked for %s", e.RetryAfter.Round(time.Second))
}

// PinState is the stored part of the PIN: never the hash, which the app keeps.
type PinState struct {
	IsRequired   bool
	FailureCount int
	LockedUntil  time.Time
}

// IsPinRequired reports whether a new engineer session needs the PIN. It never blocks.
func (s *Service) IsPinRequired() bool {
	return s.isPinRequired.Load()
}

// WatchPinRequired calls listener now and after each PIN change, in order.
// It replaces the previous listener.
func (s *Service) WatchPinRequired(listener func(isPinRequired bool)) {
	s.pinMutex.Lock()
	defer s.pinMutex.Unlock()
	s.onChange = listener
	listener(s.pinState.IsRequired)
}

// SetPin requires pin from now on, lifts the lock and revokes every engineer
// session. It returns the hash to pass to New at the next start.
func (s *Service) SetPin(ctx context.Context, pin string) (string, error) {
	if !pinPattern.MatchString(pin) {
		return "", ErrMalformedPin
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(pin), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash PIN: %w", err)
	}
	s.pinMutex.Lock()
	defer s.pinMutex.Unlock()
	if err := s.replacePin(ctx, hash); err != nil {
		return "", err
	}
	return string(hash), nil
}

// ClearPin removes the PIN and revokes every engineer session. Without a PIN it does nothing.
func (s *Service) ClearPin(ctx context.Context) error {
	s.pinMutex.Lock()
	defer s.pinMutex.Unlock()
	if !s.pinState.IsRequired {
		return nil
	}
	return s.replacePin(ctx, nil)
}

func (s *Service) replacePin(ctx context.Context, hash []byte) error {
	state := PinState{IsRequired: hash != nil}
	if err := s.repository.ResetEngineerAccess(ctx, state); err != nil {
		return fmt.Errorf("store PIN change: %w", err)
	}
	s.pinHash, s.pinState = hash, state
	s.isPinRequired.Store(state.IsRequired)
	s.onChange(state.IsRequired)
	s.engineers.Swap(newRevocation()).revoke()
	return nil
}

// verifyPin returns nil if pin admits a new engineer. The caller holds pinMutex.
func (s *Service) verifyPin(ctx context.Context, pin string) error {
	switch {
	case !s.pinState.IsRequired:
		return nil
	case pin == "":
		return ErrPinRequired
	case s.pinHash == nil:
		return ErrPinUnavailable
	}
	if remaining := s.getRemainingLock(); remaining > 0 {
		return &LockedError{RetryAfter: remaining}
	}

	// The attempt is stored as a failure before the comparison, so that neither
	// a crash nor a full disk grants an attempt that is not counted.
	failed := PinState{IsRequired: true, FailureCount: s.pinState.FailureCount + 1}
	if failed.FailureCount >= MaxPinAttempts {
		failed = PinState{IsRequired: true, LockedUntil: time.Now().Add(LockDuration)}
	}
	if err := s.savePinState(ctx, failed); err != nil {
		return err
	}
	switch {
	case pinPattern.MatchString(pin) && bcrypt.CompareHashAndPassword(s.pinHash, []byte(pin)) == nil:
		return s.savePinState(context.WithoutCancel(ctx), PinState{IsRequired: true})
	case failed.LockedUntil.IsZero():
		return &InvalidPinError{RemainingAttempts: MaxPinAttempts - failed.FailureCount}
	default:
		return &LockedError{RetryAfter: LockDuration}
	}
}

// getRemainingLock shortens a lock that lies too far ahead because the phone's clock was set back.
func (s *Service) getRemainingLock() time.Duration {
	if time.Until(s.pinState.LockedUntil) > LockDuration {
		s.pinState.LockedUntil = time.Now().Add(LockDuration)
	}
	return time.Until(s.pinState.LockedUntil)
}

func (s *Service) savePinState(ctx context.Context, state PinState) error {
	if err := s.repository.SavePinState(ctx, state); err != nil {
		return fmt.Errorf("store PIN attempt: %w", err)
	}
	s.pinState = state
	return nil
}
