package auth_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"longthrow/server/internal/auth"
	"longthrow/server/internal/store/storetest"
)

const (
	correctPin = "1234"
	wrongPin   = "0000"
)

// hashPin uses the lowest cost, which keeps the tests quick under the race detector.
func hashPin(t *testing.T) string {
	t.Helper()
	hash, err := bcrypt.GenerateFromPassword([]byte(correctPin), bcrypt.MinCost)
	require.NoError(t, err)
	return string(hash)
}

func startService(t *testing.T, repository auth.Repository, pinHash string) *auth.Service {
	t.Helper()
	service, err := auth.New(t.Context(), repository, pinHash)
	require.NoError(t, err)
	return service
}

func signIn(t *testing.T, service *auth.Service, credentials auth.Credentials) auth.Session {
	t.Helper()
	session, err := service.Authenticate(t.Context(), credentials)
	require.NoError(t, err)
	return session
}

func enterPin(t *testing.T, service *auth.Service, pin string) error {
	_, err := service.Authenticate(t.Context(), auth.Credentials{Role: auth.Engineer, Pin: pin})
	return err
}

func enterWrongPins(t *testing.T, service *auth.Service, count int) (lastError error) {
	for range count {
		lastError = enterPin(t, service, wrongPin)
	}
	return lastError
}

func TestAnyoneIsAnEngineerWithoutAPin(t *testing.T) {
	service := startService(t, storetest.Open(t), "")

	assert.NoError(t, enterPin(t, service, ""))
}

func TestMusicianNeedsNoPin(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))

	assert.NotEmpty(t, signIn(t, service, auth.Credentials{Role: auth.Musician}).Token)
}

func TestWrongPinReportsTheRemainingAttempts(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))

	assert.Equal(t, &auth.InvalidPinError{RemainingAttempts: 3}, enterWrongPins(t, service, 2))
}

func TestCorrectPinResetsTheCounter(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))
	require.Error(t, enterWrongPins(t, service, 4))

	require.NoError(t, enterPin(t, service, correctPin))

	assert.Equal(t, &auth.InvalidPinError{RemainingAttempts: 4}, enterPin(t, service, wrongPin))
}

func TestFiveWrongPinsLockEntryForAMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := startService(t, storetest.Open(t), hashPin(t))

		assert.Equal(t, &auth.LockedError{RetryAfter: time.Minute}, enterWrongPins(t, service, 5))
		time.Sleep(59 * time.Second)
		assert.Equal(t, &auth.LockedError{RetryAfter: time.Second}, enterPin(t, service, correctPin))
		time.Sleep(time.Second)
		assert.NoError(t, enterPin(t, service, correctPin))
	})
}

func TestCounterAndLockSurviveRestarts(t *testing.T) {
	database, pinHash := storetest.Open(t), hashPin(t)
	for range auth.MaxPinAttempts {
		require.Error(t, enterPin(t, startService(t, database, pinHash), wrongPin))
	}

	err := enterPin(t, startService(t, database, pinHash), correctPin)

	assert.IsType(t, &auth.LockedError{}, err)
}

func TestParallelAttemptsShareOneCounter(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))
	var invalidCount atomic.Int32
	var attempts sync.WaitGroup

	for range 40 {
		attempts.Go(func() {
			if _, isInvalid := errors.AsType[*auth.InvalidPinError](enterPin(t, service, wrongPin)); isInvalid {
				invalidCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, auth.MaxPinAttempts-1, invalidCount.Load())
}

func TestLockEndsAMinuteAfterTheClockWasSetBack(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		database := storetest.Open(t)
		state := auth.PinState{IsRequired: true, LockedUntil: time.Now().AddDate(10, 0, 0)}
		require.NoError(t, database.SavePinState(t.Context(), state))
		service := startService(t, database, hashPin(t))
		require.Error(t, enterPin(t, service, correctPin))

		time.Sleep(auth.LockDuration)

		assert.NoError(t, enterPin(t, service, correctPin))
	})
}

func TestLockDoesNotAffectAnExistingSession(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))
	session := signIn(t, service, auth.Credentials{Role: auth.Engineer, Pin: correctPin})
	require.Error(t, enterWrongPins(t, service, 5))

	assert.Equal(t, session.ID, signIn(t, service, auth.Credentials{Role: auth.Engineer, Token: session.Token}).ID)
}

type fullDiskRepository struct{ auth.Repository }

func (fullDiskRepository) SavePinState(context.Context, auth.PinState) error { return assert.AnError }

func TestAttemptThatCannotBeCountedIsNotCompared(t *testing.T) {
	service := startService(t, fullDiskRepository{storetest.Open(t)}, hashPin(t))

	assert.ErrorIs(t, enterPin(t, service, wrongPin), assert.AnError)
}

func TestTokenKeepsItsSessionIDAcrossARestart(t *testing.T) {
	for _, role := range []auth.Role{auth.Engineer, auth.Musician} {
		database, pinHash := storetest.Open(t), hashPin(t)
		session := signIn(t, startService(t, database, pinHash), auth.Credentials{Role: role, Pin: correctPin})

		resumed := signIn(t, startService(t, database, pinHash), auth.Credentials{Role: role, Token: session.Token})

		assert.Equal(t, session.ID, resumed.ID, role)
	}
}

func TestTokenIsNotStoredInClear(t *testing.T) {
	database := storetest.Open(t)
	session := signIn(t, startService(t, database, ""), auth.Credentials{Role: auth.Musician})

	_, isFound, err := database.FindSession(t.Context(), session.Token)

	require.NoError(t, err)
	assert.False(t, isFound)
}

func TestMusicianTokenDoesNotAdmitAnEngineer(t *testing.T) {
	service := startService(t, storetest.Open(t), hashPin(t))
	musician := signIn(t, service, auth.Credentials{Role: auth.Musician})

	_, err := service.Authenticate(t.Context(), auth.Credentials{Role: auth.Engineer, Token: musician.Token})

	assert.ErrorIs(t, err, auth.ErrPinRequired)
}

func TestSetPinRevokesOnlyEngineers(t *testing.T) {
	service := startService(t, storetest.Open(t), "")
	engineer := signIn(t, service, auth.Credentials{Role: auth.Engineer})
	musician := signIn(t, service, auth.Credentials{Role: auth.Musician})

	_, err := service.SetPin(t.Context(), correctPin)
	require.NoError(t, err)

	_, err = service.Authenticate(t.Context(), auth.Credentials{Role: auth.Engineer, Token: engineer.Token})
	assert.ErrorIs(t, err, auth.ErrPinRequired)
	assert.Error(t, engineer.Lifetime.Err())
	assert.Equal(t, musician.ID, signIn(t, service, auth.Credentials{Role: auth.Musician, Token: musician.Token}).ID)
	assert.NoError(t, musician.Lifetime.Err())
}

func TestHashAtStartRevokesSessionsIssuedWithoutAPin(t *testing.T) {
	database := storetest.Open(t)
	engineer := signIn(t, startService(t, database, ""), auth.Credentials{Role: auth.Engineer})

	_, isFound, err := startService(t, database, hashPin(t)).ResumeSession(t.Context(), auth.Engineer, engineer.Token)

	require.NoError(t, err)
	assert.False(t, isFound)
}

func TestStartWithoutTheHashAdmitsNoNewEngineer(t *testing.T) {
	database := storetest.Open(t)
	startService(t, database, hashPin(t))

	service := startService(t, database, "")

	assert.ErrorIs(t, enterPin(t, service, ""), auth.ErrPinRequired)
	assert.ErrorIs(t, enterPin(t, service, correctPin), auth.ErrPinUnavailable)
}

func TestClearedPinStaysClearedAfterARestart(t *testing.T) {
	database := storetest.Open(t)
	require.NoError(t, startService(t, database, hashPin(t)).ClearPin(t.Context()))

	assert.NoError(t, enterPin(t, startService(t, database, ""), ""))
}

func TestSetPinRefusesAnythingButFourToEightDigits(t *testing.T) {
	service := startService(t, storetest.Open(t), "")
	for _, pin := range []string{"", "123", "123456789", "12a4", "1234\n", " 1234", "１２３４"} {
		_, err := service.SetPin(t.Context(), pin)
		assert.ErrorIs(t, err, auth.ErrMalformedPin, "%q", pin)
	}
	assert.False(t, service.IsPinRequired())
}

func TestNewRefusesAMalformedHash(t *testing.T) {
	_, err := auth.New(t.Context(), storetest.Open(t), correctPin)

	assert.ErrorIs(t, err, auth.ErrMalformedPinHash)
}
