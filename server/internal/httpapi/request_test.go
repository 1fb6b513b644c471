package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tankside/server/internal/api"
)

const maxBodyBytes = 1_000_000

func buildPaddedPack(t *testing.T, byteCount int) *strings.Reader {
	t.Helper()
	pack := string(readTestData(t, "pack.json"))
	return strings.NewReader(pack + strings.Repeat(" ", byteCount-len(pack)))
}

func TestBodyAtTheSizeLimitIsAccepted(t *testing.T) {
	result := startServer(t).put(examplePackPath, buildPaddedPack(t, maxBodyBytes))

	assert.Equal(t, http.StatusCreated, result.status)
}

func TestOversizedBodyIsRejectedBeforeItIsSent(t *testing.T) {
	unwrittenBody, writer := io.Pipe()
	defer writer.Close()
	declareLength := func(request *http.Request) { request.ContentLength = maxBodyBytes + 1 }

	result := startServer(t).put(examplePackPath, unwrittenBody, declareLength)

	requireProblem(t, result, http.StatusRequestEntityTooLarge)
}

func TestOversizedChunkedBodyIsRejected(t *testing.T) {
	omitLength := func(request *http.Request) { request.ContentLength = -1 }

	result := startServer(t).put(examplePackPath, buildPaddedPack(t, maxBodyBytes+1), omitLength)

	requireProblem(t, result, http.StatusRequestEntityTooLarge)
}

func TestMalformedJSONIsABadRequest(t *testing.T) {
	server := startServer(t)
	for name, body := range map[string]string{"empty": "", "truncated": `{"id":`, "trailing data": `{} {}`} {
		t.Run(name, func(t *testing.T) {
			requireProblem(t, server.put(examplePackPath, strings.NewReader(body)), http.StatusBadRequest)
		})
	}
}

func TestBodyMustBeAnObject(t *testing.T) {
	server := startServer(t)
	for _, body := range []string{"null", "[]", "7"} {
		t.Run(body, func(t *testing.T) {
			requireProblem(t, server.put(examplePackPath, strings.NewReader(body)), http.StatusUnprocessableEntity, "body")
		})
	}
}

func TestOnlyTheLastOfRepeatedMembersIsStored(t *testing.T) {
	server := startServer(t)
	pack := string(readTestData(t, "pack.json"))

	server.put(examplePackPath, strings.NewReader(`{"serviceIntervalMonths": {"mound": -1},`+pack[1:]))

	assert.JSONEq(t, pack, string(server.get(examplePackPath).body))
}

func TestContentTypeMustBeJSON(t *testing.T) {
	result := startServer(t).publishPack(loadPack(t, nil), withHeader("Content-Type", "text/plain"))

	requireProblem(t, result, http.StatusUnsupportedMediaType)
}

func TestContentTypeMayHaveACharset(t *testing.T) {
	result := startServer(t).publishPack(loadPack(t, nil), withHeader("Content-Type", "application/json; charset=utf-8"))

	assert.Equal(t, http.StatusCreated, result.status)
}

func TestEveryInvalidFieldIsNamed(t *testing.T) {
	result := startServer(t).publishPack(loadPack(t, jsonObject{"name": "", "retentionDays": 0}))

	requireProblem(t, result, http.StatusUnprocessableEntity, "name", "retentionDays")
}

func TestFieldErrorsAreLimitedToTwenty(t *testing.T) {
	result := startServer(t).publishPack(loadPack(t, jsonObject{"catalogueSizes": make([]int, 50)}))

	assert.Len(t, decodeJSON[api.Problem](t, result.body).Errors, 20)
}

func TestInvalidPathParametersAreNamed(t *testing.T) {
	requireProblem(t, startServer(t).get(buildVersionPath("Texas", "latest")), http.StatusBadRequest, "id", "version")
}

func TestUnknownPathIsNotFound(t *testing.T) {
	requireProblem(t, startServer(t).get("/v1/inspections"), http.StatusNotFound)
}

func TestUnsupportedMethodIsNotAllowed(t *testing.T) {
	result := startServer(t).sendRequest(http.MethodDelete, examplePackPath, nil)

	requireProblem(t, result, http.StatusMethodNotAllowed)
}
