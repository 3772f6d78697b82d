package store

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// valueBatchSize keeps a statement below SQLite's limit on bound parameters.
const valueBatchSize = 200

type storedValue struct {
	Path  string `gorm:"primaryKey"`
	Value string
}

// LoadValues returns every stored value by its state path.
func (s *Store) LoadValues(ctx context.Context) (map[string]json.RawMessage, error) {
	var values map[string]json.RawMessage
	err := s.read(ctx, func(tx *gorm.DB) (err error) {
		values, err = loadValues(tx)
		return err
	})
	return values, err
}

// SaveValues stores values in one transaction. A nil value deletes its path.
func (s *Store) SaveValues(ctx context.Context, values map[string]json.RawMessage) error {
	return s.write(ctx, func(tx *gorm.DB) error { return saveValues(tx, values) })
}

func loadValues(tx *gorm.DB) (map[string]json.RawMessage, error) {
	var rows []storedValue
	if err := tx.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load values: %w", err)
	}
	values := make(map[string]json.RawMessage, len(rows))
	for _, row := range rows {
		values[row.Path] = json.RawMessage(row.Value)
	}
	return values, nil
}

func saveValues(tx *gorm.DB, values map[string]json.RawMessage) error {
	var rows []storedValue
	var deletedPaths []string
	for path, value := range values {
		if value == nil {
			deletedPaths = append(deletedPaths, path)
		} else {
			rows = append(rows, storedValue{Path: path, Value: string(value)})
		}
	}
	for batch := range slices.Chunk(deletedPaths, valueBatchSize) {
		if err := tx.Where("path IN ?", batch).Delete(&storedValue{}).Error; err != nil {
			return fmt.Errorf("delete %d values: %w", len(batch), err)
		}
	}
	for batch := range slices.Chunk(rows, valueBatchSize) {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&batch).Error; err != nil {
			return fmt.Errorf("save %d values: %w", len(batch), err)
		}
	}
	return nil
}
