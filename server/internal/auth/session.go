package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
)

const (
	// lastUseResolution spares a disk write on most reconnects.
	lastUseResolution = time.Hour
	// lastUseTimeout keeps a reconnect from waiting behind a long write.
	lastUseTimeout = 250 * time.Millisecond
)

// sessionLimits is lower for an address than for a role, so that one device
// that keeps signing in displaces only its own sessions.
var sessionLimits = SessionLimits{PerAddress: 128, PerRole: 1024}

// SessionLimits bounds the stored sessions of one role.
type SessionLimits struct {
	PerAddress int
	PerRole    int
}

// SessionRecord is the stored form of a session. It does not hold the token.
type SessionRecord struct {
	ID         string
	TokenHash  string
	Role       Role
	Address    string
	LastUsedAt time.Time
}

// Session is an authenticated client.
type Session struct {
	// ID is the same for every use of Token, also after a restart. It is not secret.
	ID    string
	Token string
	Role  Role
	// Lifetime is done once the session has been revoked.
	Lifetime context.Context
}

// ResumeSession returns the session of token, if it was issued for role and is not revoked.
func (s *Service) ResumeSession(ctx context.Context, role Role, token string) (Session, bool, error) {
	if token == "" {
		return Session{}, false, nil
	}
	// Taken before the lookup, so that a revocation between the two ends this session too.
	lifetime := s.getLifetime(role)
	record, isFound, err := s.repository.FindSession(ctx, hashToken(token))
	if err != nil {
		return Session{}, false, fmt.Errorf("find session: %w", err)
	}
	if !isFound || record.Role != role {
		return Session{}, false, nil
	}
	s.recordUse(ctx, record)
	return Session{ID: record.ID, Token: token, Role: role, Lifetime: lifetime}, true, nil
}

func (s *Service) createSession(ctx context.Context, credentials Credentials) (Session, error) {
	session := Session{
		ID:       uuid.NewString(),
		Token:    rand.Text(),
		Role:     credentials.Role,
		Lifetime: s.getLifetime(credentials.Role),
	}
	record := SessionRecord{
		ID:         session.ID,
		TokenHash:  hashToken(session.Token),
		Role:       session.Role,
		Address:    credentials.Address,
		LastUsedAt: time.Now(),
	}
	if err := s.repository.CreateSession(ctx, record, sessionLimits); err != nil {
		return Session{}, fmt.Errorf("create session: %w", err)
	}
	return session, nil
}

// recordUse only orders sessions for eviction, so its failure does not refuse the client.
func (s *Service) recordUse(ctx context.Context, record SessionRecord) {
	if time.Since(record.LastUsedAt).Abs() < lastUseResolution {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, lastUseTimeout)
	defer cancel()
	if err := s.repository.RecordSessionUse(ctx, record.ID, time.Now()); err != nil {
		slog.Warn("record session use", "sessionId", record.ID, "error", err)
	}
}

func (s *Service) getLifetime(role Role) context.Context {
	if role == Engineer {
		return s.engineers.Load().lifetime
	}
	return context.Background()
}

// hashToken needs no salt or stretching, because a token has 128 random bits.
func hashToken(token string) string {
	sum := sha256.Sum256([]byte(token))
	return hex.EncodeToString(sum[:])
}
