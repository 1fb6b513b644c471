package database

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	goosedb "github.com/pressly/goose/v3/database"
	"github.com/pressly/goose/v3/lock"
)

const (
	sqlStateUndefinedTable = "42P01"
	lockRetrySeconds       = 1
	lockRetryCount         = 300
)

// ErrMigrationsPending means that the schema is older than this binary.
var ErrMigrationsPending = errors.New("the database has pending migrations: run `tankside-server migrate`")

//go:embed migrations/*.sql
var migrationFiles embed.FS

// Migrate applies the pending migrations and returns their count. An advisory lock serializes
// concurrent calls.
func (db *DB) Migrate(ctx context.Context) (int, error) {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckReadiness returns nil when the database is reachable and migrated. It writes nothing.
func (db *DB) CheckReadiness(ctx context.Context) error {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return err
	}
	versionStore, err := goosedb.NewStore(goose.DialectPostgres, goose.DefaultTablename)
	if err != nil {
		return fmt.Errorf("create migration version store: %w", err)
	}

	appliedVersion, err := versionStore.GetLatestVersion(ctx, db.pool)
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == sqlStateUndefinedTable {
		return ErrMigrationsPending
	}
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if sources := provider.ListSources(); appliedVersion < sources[len(sources)-1].Version {
		return ErrMigrationsPending
	}
	return nil
}

func (db *DB) newMigrationProvider() (*goose.Provider, error) {
	migrations, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return nil, fmt.Errorf("open embedded migrations: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, db.pool, migrations, goose.WithSessionLocker(locker))
}
