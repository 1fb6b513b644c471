// Package testsupport provides the fixtures that the tests of several packages share.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// CreateSchema creates an empty schema for the duration of the test, and returns a URL that
// selects it. It fails the test when PostgreSQL is unreachable.
func CreateSchema(tb testing.TB) string {
	tb.Helper()
	databaseURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	connection, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err, "the tests need PostgreSQL: start it or set TEST_DATABASE_URL")

	schema := "tankside_test_" + strings.ToLower(rand.Text())
	_, err = connection.Exec(tb.Context(), "CREATE SCHEMA "+schema)
	require.NoError(tb, err)
	tb.Cleanup(func() {
		ctx := context.WithoutCancel(tb.Context())
		_, err := connection.Exec(ctx, "DROP SCHEMA "+schema+" CASCADE")
		require.NoError(tb, err)
		require.NoError(tb, connection.Close(ctx))
	})

	schemaURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	query := schemaURL.Query()
	query.Set("search_path", schema)
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}
