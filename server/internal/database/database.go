// Package database owns the PostgreSQL connection pool and the schema migrations.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnections        = 10
	maxConnectionLifetime = 30 * time.Minute
	defaultConnectTimeout = 5 * time.Second
)

// DB is a connection pool.
type DB struct {
	ORM  *gorm.DB
	pool *sql.DB
}

// Open creates a pool without connecting, so the server can start while PostgreSQL is down.
func Open(databaseURL string) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// err quotes the URL, and pgx cannot always redact the password in a malformed one.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		// GORM's logger prints bound values, which include password hashes.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open database: %w", err), pool.Close())
	}
	return &DB{ORM: orm, pool: pool}, nil
}

// Close closes every connection.
func (db *DB) Close() error {
	return db.pool.Close()
}

// IsUnavailable reports whether err means that PostgreSQL cannot serve queries at present.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		return strings.HasPrefix(serverError.Code, "08") ||
			strings.HasPrefix(serverError.Code, "53") ||
			strings.HasPrefix(serverError.Code, "57")
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed)
}
