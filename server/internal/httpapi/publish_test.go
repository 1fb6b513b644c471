package httpapi_test

import (
	"bytes"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tankside/server/internal/api"
)

const concurrentRequestCount = 8

// publishConcurrently returns the status of each pack's request.
func publishConcurrently(server *testServer, packs []jsonObject) []int {
	statuses := make([]int, len(packs))
	var group sync.WaitGroup
	for index, pack := range packs {
		group.Go(func() { statuses[index] = server.publishPack(pack).status })
	}
	group.Wait()
	return statuses
}

func buildExpectedStatuses(otherStatus int) []int {
	return append(slices.Repeat([]int{otherStatus}, concurrentRequestCount-1), http.StatusCreated)
}

func TestPublishRecordsWhoAndWhen(t *testing.T) {
	result := startServer(t).publishPack(loadPack(t, nil))

	require.Equal(t, http.StatusCreated, result.status)
	publication := decodeJSON[api.Publication](t, result.body)
	assert.Equal(t, testEmail, publication.PublishedBy)
	assert.WithinDuration(t, time.Now(), publication.PublishedAt, time.Hour)
}

func TestRepublishingKeepsTheFirstRecord(t *testing.T) {
	server := startServer(t)
	first := server.publishPack(loadPack(t, nil))
	server.switchToNewPublisher("second@example.com")

	second := server.publishPack(loadPack(t, nil))

	assert.Equal(t, http.StatusOK, second.status)
	assert.JSONEq(t, string(first.body), string(second.body))
}

func TestWhitespaceAndMemberOrderAreNotContent(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")

	result := server.put(examplePackPath, bytes.NewReader(readTestData(t, "pack.json")))

	assert.Equal(t, http.StatusOK, result.status)
}

func TestDifferentContentConflictsAndChangesNothing(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")

	result := server.publishPack(loadPack(t, jsonObject{"retentionDays": 3}))

	requireProblem(t, result, http.StatusConflict, "version")
	assert.JSONEq(t, string(readTestData(t, "pack.json")), string(server.get(examplePackPath).body))
}

func TestConcurrentIdenticalRequestsAllSucceed(t *testing.T) {
	packs := slices.Repeat([]jsonObject{loadPack(t, nil)}, concurrentRequestCount)

	statuses := publishConcurrently(startServer(t), packs)

	assert.ElementsMatch(t, buildExpectedStatuses(http.StatusOK), statuses)
}

func TestConcurrentDifferentRequestsStoreExactlyOne(t *testing.T) {
	server := startServer(t)
	packs := make([]jsonObject, concurrentRequestCount)
	for index := range packs {
		packs[index] = loadPack(t, jsonObject{"name": "Pack " + strconv.Itoa(index)})
	}

	statuses := publishConcurrently(server, packs)

	require.ElementsMatch(t, buildExpectedStatuses(http.StatusConflict), statuses)
	createdPack := packs[slices.Index(statuses, http.StatusCreated)]
	assert.JSONEq(t, encodeJSON(t, createdPack).String(), string(server.get(examplePackPath).body))
}

func TestBodyMustMatchThePath(t *testing.T) {
	result := startServer(t).put(buildVersionPath("texas", "2028.1"), encodeJSON(t, loadPack(t, nil)))

	requireProblem(t, result, http.StatusUnprocessableEntity, "id", "version")
}
