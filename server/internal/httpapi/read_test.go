package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var readPaths = map[string]string{"list": listPath, "version": examplePackPath}

func TestListIsAnEmptyArrayWithoutPacks(t *testing.T) {
	server := startServer(t)

	assert.JSONEq(t, `{"codePacks": []}`, string(server.get(listPath).body))
}

func TestListSummarizesAPack(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")

	assert.JSONEq(t, `{"codePacks": [{
		"id": "example", "name": "Example", "version": "2027.1",
		"changeSummary": "First version.", "formatVersion": 1
	}]}`, string(server.get(listPath).body))
}

func TestListHasTheNumericallyLatestVersionOfEachPack(t *testing.T) {
	server := startServer(t)
	server.publishVersions("texas", "2027.10", "2027.9", "2026.11")
	server.publishVersions("generic", "2027.1", "2028.0")

	assert.Equal(t, []string{"generic@2028.0", "texas@2027.10"}, server.listVersions())
}

func TestVersionHasThePublishedContent(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1", "2027.2")

	result := server.get(examplePackPath)

	assert.Equal(t, "application/json", result.header.Get("Content-Type"))
	assert.JSONEq(t, string(readTestData(t, "pack.json")), string(result.body))
}

func TestUnpublishedVersionIsNotFound(t *testing.T) {
	requireProblem(t, startServer(t).get(examplePackPath), http.StatusNotFound)
}

func TestErrorIsNotCacheable(t *testing.T) {
	assert.Equal(t, "no-store", startServer(t).get(examplePackPath).header.Get("Cache-Control"))
}

func TestListMustBeRevalidated(t *testing.T) {
	assert.Equal(t, "public, no-cache", startServer(t).get(listPath).header.Get("Cache-Control"))
}

func TestVersionIsCachedAsImmutable(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")

	assert.Equal(t, "public, max-age=31536000, immutable", server.get(examplePackPath).header.Get("Cache-Control"))
}

func TestMatchingETagIsNotModified(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1")

	for resource, path := range readPaths {
		etag := server.get(path).header.Get("ETag")
		headers := map[string]string{"strong": etag, "weak": "W/" + etag, "list": `"other", ` + etag, "wildcard": "*"}
		for form, header := range headers {
			t.Run(resource+"/"+form, func(t *testing.T) {
				result := server.get(path, withHeader("If-None-Match", header))

				assert.Equal(t, http.StatusNotModified, result.status)
				assert.Equal(t, etag, result.header.Get("ETag"))
			})
		}
	}
}

func TestETagOfAnotherVersionGetsTheFullResponse(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1", "2027.2")
	otherETag := server.get(buildVersionPath("example", "2027.2")).header.Get("ETag")

	result := server.get(examplePackPath, withHeader("If-None-Match", otherETag))

	assert.JSONEq(t, string(readTestData(t, "pack.json")), string(result.body))
}

func TestPublishingInvalidatesTheListETag(t *testing.T) {
	server := startServer(t)
	staleETag := server.get(listPath).header.Get("ETag")
	server.publishVersions("example", "2027.1")

	assert.Equal(t, http.StatusOK, server.get(listPath, withHeader("If-None-Match", staleETag)).status)
}

func TestReadIsOneQuery(t *testing.T) {
	server := startServer(t)
	server.publishVersions("example", "2027.1", "2027.2")
	server.publishVersions("texas", "2027.1")

	for resource, path := range readPaths {
		t.Run(resource, func(t *testing.T) {
			server.queries.count.Store(0)

			require.Equal(t, http.StatusOK, server.get(path).status)

			assert.EqualValues(t, 1, server.queries.count.Load())
		})
	}
}

func TestAnyOriginMayRead(t *testing.T) {
	result := startServer(t).get(listPath, withHeader("Origin", "https://example.com"))

	assert.Equal(t, "*", result.header.Get("Access-Control-Allow-Origin"))
}
