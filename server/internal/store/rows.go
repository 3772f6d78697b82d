package store

import (
	"fmt"

	"gorm.io/gorm"

	"longthrow/server/internal/hub"
)

// findRow reads the row that has id into row, or returns `not_found`.
func findRow(tx *gorm.DB, id string, row any) error {
	return checkAffected(tx.Where("id = ?", id).Find(row), id)
}

// checkAffected returns the statement's error, or `not_found` if it matched no row.
func checkAffected(result *gorm.DB, id string) error {
	if result.Error != nil {
		return fmt.Errorf("%s %.80q: %w", result.Statement.Table, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return hub.NewError(hub.CodeNotFound, "%s has no id %.80q", result.Statement.Table, id)
	}
	return nil
}

// visitRows calls visit for each row that selection matches, with one row in memory at a time. visit may use tx.
func visitRows[Row any](tx, selection *gorm.DB, visit func(Row) error) error {
	var ids []string
	if err := selection.Model(new(Row)).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list ids of %T: %w", *new(Row), err)
	}
	for _, id := range ids {
		var row Row
		if err := findRow(tx, id, &row); err != nil {
			return err
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	return nil
}
