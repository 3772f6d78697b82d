// Package store keeps the bridge's data in one SQLite file. It implements the
// repository interfaces that the other packages declare, one file for each.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/glebarez/sqlite"
	"github.com/ncruces/go-sqlite3/driver"
	"github.com/pressly/goose/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"longthrow/server/migrations"
)

const (
	// FileName is the name of the database inside the data directory.
	FileName = "longthrow.db"

	// writeLockTimeout bounds the wait for another write transaction to end.
	writeLockTimeout = time.Minute
	// idleReaderTimeout returns the memory of an unused read connection.
	idleReaderTimeout = 30 * time.Second
)

// ErrBusy reports that another write transaction outlasted writeLockTimeout.
var ErrBusy = errors.New("database is busy with another write")

var (
	// A negative cache_size is in KiB.
	sharedPragmas = []string{"busy_timeout(10000)", "cache_size(-256)"}
	// journal_size_limit shrinks the WAL file again after a large restore.
	writerPragmas = []string{"journal_mode(WAL)", "synchronous(FULL)", "foreign_keys(ON)", "journal_size_limit(4194304)"}
	readerPragmas = []string{"query_only(ON)"}
)

// Store is the open database. Its methods are safe for concurrent use and
// block on the disk. Writes run one at a time on a single connection. Each
// read has a connection of its own, so it never waits for a write or another
// read, and never delays one.
type Store struct {
	writer    *gorm.DB
	reader    *gorm.DB
	writeLock chan struct{}
}

// Open creates or opens the database in dataDirectory and applies the pending migrations.
func Open(ctx context.Context, dataDirectory string) (*Store, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, err
	}
	path, err := filepath.Abs(filepath.Join(dataDirectory, FileName))
	if err != nil {
		return nil, err
	}
	writer, err := openPool(path, writerPragmas, func(pool *sql.DB) error {
		pool.SetMaxOpenConns(1)
		return migrate(ctx, pool)
	})
	if err != nil {
		return nil, err
	}
	reader, err := openPool(path, readerPragmas, func(pool *sql.DB) error {
		pool.SetMaxIdleConns(1)
		pool.SetConnMaxIdleTime(idleReaderTimeout)
		return nil
	})
	if err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	return &Store{writer: writer, reader: reader, writeLock: make(chan struct{}, 1)}, nil
}

// Close closes the database. Transactions in progress finish first.
func (s *Store) Close() error {
	return errors.Join(closePool(s.reader), closePool(s.writer))
}

// write runs change in one transaction, which is on the disk when write returns nil.
// change must use tx, and must not call write.
func (s *Store) write(ctx context.Context, change func(tx *gorm.DB) error) error {
	select {
	case s.writeLock <- struct{}{}:
		defer func() { <-s.writeLock }()
		return s.writer.WithContext(ctx).Transaction(change)
	case <-time.After(writeLockTimeout):
		return ErrBusy
	case <-ctx.Done():
		return ctx.Err()
	}
}

// read runs query on one consistent snapshot, for as long as it needs.
func (s *Store) read(ctx context.Context, query func(tx *gorm.DB) error) error {
	return s.reader.WithContext(ctx).Transaction(query, &sql.TxOptions{ReadOnly: true})
}

// openPool opens the file on the ncruces engine; glebarez supplies only the
// dialect, because its own engine makes system calls that Android 8 to 10 forbid.
func openPool(path string, pragmas []string, prepare func(*sql.DB) error) (*gorm.DB, error) {
	query := url.Values{"_txlock": {"immediate"}, "_pragma": slices.Concat(sharedPragmas, pragmas)}
	source := url.URL{Scheme: "file", OmitHost: true, Path: filepath.ToSlash(path), RawQuery: query.Encode()}
	pool, err := driver.Open(source.String())
	if err != nil {
		return nil, fmt.Errorf("open %s: %w", FileName, err)
	}
	db, err := gorm.Open(sqlite.Dialector{Conn: pool}, &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err == nil {
		err = prepare(pool)
	}
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("open %s: %w", FileName, err)
	}
	return db, nil
}

func closePool(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func migrate(ctx context.Context, pool *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files, goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	storedVersion, latestVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if storedVersion > latestVersion {
		return fmt.Errorf("schema version %d is newer than the supported version %d", storedVersion, latestVersion)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
