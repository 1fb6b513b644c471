package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tankside/server/internal/api"
)

func startServerWithWithdrawnVersion(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	server.publishVersions("example", "2027.1")
	require.Equal(t, http.StatusOK, server.withdrawExample("2027.1").status)
	return server
}

func TestWithdrawingTheLatestVersionListsThePreviousOne(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1", "2027.2")
	server.publishVersions("texas", "2027.2")

	server.withdrawExample("2027.2")

	assert.Equal(t, []string{"example@2027.1", "texas@2027.2"}, server.listVersions())
}

func TestWithdrawingTheOnlyVersionUnlistsThePack(t *testing.T) {
	assert.Empty(t, startServerWithWithdrawnVersion(t).listVersions())
}

func TestWithdrawnVersionStaysReadable(t *testing.T) {
	assert.Equal(t, http.StatusOK, startServerWithWithdrawnVersion(t).get(examplePackPath).status)
}

func TestRepublishingDoesNotRelistAWithdrawnVersion(t *testing.T) {
	server := startServerWithWithdrawnVersion(t)

	require.Equal(t, http.StatusOK, server.publishPack(loadPack(t, nil)).status)

	assert.Empty(t, server.listVersions())
}

func TestWithdrawalRecordsWhoAndWhen(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")
	server.switchToNewPublisher("second@example.com")

	publication := decodeJSON[api.Publication](t, server.withdrawExample("2027.1").body)

	assert.Equal(t, testEmail, publication.PublishedBy)
	assert.Equal(t, new("second@example.com"), publication.WithdrawnBy)
	assert.NotNil(t, publication.WithdrawnAt)
}

func TestRepeatedWithdrawalKeepsTheFirstRecord(t *testing.T) {
	server := startServerWithWithdrawnVersion(t)
	server.switchToNewPublisher("second@example.com")

	publication := decodeJSON[api.Publication](t, server.withdrawExample("2027.1").body)

	assert.Equal(t, new(testEmail), publication.WithdrawnBy)
}

func TestWithdrawingAnUnpublishedVersionIsNotFound(t *testing.T) {
	requireProblem(t, startServer(t).withdrawExample("2027.1"), http.StatusNotFound)
}
