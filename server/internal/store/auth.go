package store

import (
	"context"
	"time"

	"gorm.io/gorm"

	"longthrow/server/internal/auth"
)

const pinStateID = 1

type pinStateRow struct {
	ID            int
	IsRequired    bool
	FailureCount  int
	LockedUntilMs int64
}

func (pinStateRow) TableName() string { return "pin_state" }

type sessionRow struct {
	ID         string
	TokenHash  string
	Role       auth.Role
	Address    string
	LastUsedMs int64
}

func (sessionRow) TableName() string { return "sessions" }

// LoadPinState returns whether a PIN is required, and the lock counter.
func (s *Store) LoadPinState(ctx context.Context) (auth.PinState, error) {
	var row pinStateRow
	err := s.read(ctx, func(tx *gorm.DB) error { return tx.Take(&row, pinStateID).Error })
	return auth.PinState{
		IsRequired:   row.IsRequired,
		FailureCount: row.FailureCount,
		LockedUntil:  time.UnixMilli(row.LockedUntilMs),
	}, err
}

// SavePinState stores state.
func (s *Store) SavePinState(ctx context.Context, state auth.PinState) error {
	return s.write(ctx, func(tx *gorm.DB) error { return savePinState(tx, state) })
}

// ResetEngineerAccess stores state and deletes every engineer session, in one transaction.
func (s *Store) ResetEngineerAccess(ctx context.Context, state auth.PinState) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := tx.Where("role = ?", auth.Engineer).Delete(&sessionRow{}).Error; err != nil {
			return err
		}
		return savePinState(tx, state)
	})
}

// FindSession returns the session with tokenHash, and whether it exists.
func (s *Store) FindSession(ctx context.Context, tokenHash string) (auth.SessionRecord, bool, error) {
	var rows []sessionRow
	err := s.read(ctx, func(tx *gorm.DB) error { return tx.Where("token_hash = ?", tokenHash).Find(&rows).Error })
	if err != nil || len(rows) == 0 {
		return auth.SessionRecord{}, false, err
	}
	row := rows[0]
	return auth.SessionRecord{
		ID:         row.ID,
		TokenHash:  row.TokenHash,
		Role:       row.Role,
		Address:    row.Address,
		LastUsedAt: time.UnixMilli(row.LastUsedMs),
	}, true, nil
}

// CreateSession stores session, after deleting the least recently used
// sessions of its role that would exceed limits.
func (s *Store) CreateSession(ctx context.Context, session auth.SessionRecord, limits auth.SessionLimits) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		if err := pruneSessions(tx, sessionRow{Role: session.Role, Address: session.Address}, limits.PerAddress-1); err != nil {
			return err
		}
		if err := pruneSessions(tx, sessionRow{Role: session.Role}, limits.PerRole-1); err != nil {
			return err
		}
		return tx.Create(&sessionRow{
			ID:         session.ID,
			TokenHash:  session.TokenHash,
			Role:       session.Role,
			Address:    session.Address,
			LastUsedMs: session.LastUsedAt.UnixMilli(),
		}).Error
	})
}

// RecordSessionUse sets the time of the last use of the session with id.
func (s *Store) RecordSessionUse(ctx context.Context, id string, usedAt time.Time) error {
	return s.write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&sessionRow{ID: id}).Update("last_used_ms", usedAt.UnixMilli()).Error
	})
}

func savePinState(tx *gorm.DB, state auth.PinState) error {
	return tx.Save(&pinStateRow{
		ID:            pinStateID,
		IsRequired:    state.IsRequired,
		FailureCount:  state.FailureCount,
		LockedUntilMs: state.LockedUntil.UnixMilli(),
	}).Error
}

// pruneSessions keeps the keepCount most recently used sessions that match the non-zero fields of filter.
func pruneSessions(tx *gorm.DB, filter sessionRow, keepCount int) error {
	excess := tx.Model(&sessionRow{}).Select("id").Where(&filter).Order("last_used_ms DESC, rowid DESC").Offset(keepCount)
	return tx.Where("id IN (?)", excess).Delete(&sessionRow{}).Error
}
