// Package migrations embeds the numbered SQL migrations of the database.
package migrations

import "embed"

// Files holds the migrations in goose's format. A released migration is never edited.
//
//go:embed *.sql
var Files embed.FS
