package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tankside/server/internal/api"
)

const (
	listPath        = "/v1/code-packs"
	tokensPath      = "/v1/tokens"
	examplePackPath = "/v1/code-packs/example/versions/2027.1"
)

type jsonObject = map[string]any

type response struct {
	status int
	header http.Header
	body   []byte
}

type requestOption func(*http.Request)

func withHeader(name, value string) requestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

func withToken(accessToken string) requestOption {
	return withHeader("Authorization", "Bearer "+accessToken)
}

func (s *testServer) sendRequest(method, path string, body io.Reader, options ...requestOption) response {
	s.tb.Helper()
	request, err := http.NewRequestWithContext(s.tb.Context(), method, s.httpServer.URL+path, body)
	require.NoError(s.tb, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	for _, applyOption := range options {
		applyOption(request)
	}
	httpResponse, err := s.httpServer.Client().Do(request)
	require.NoError(s.tb, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(s.tb, err)
	return response{status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
}

func (s *testServer) get(path string, options ...requestOption) response {
	s.tb.Helper()
	return s.sendRequest(http.MethodGet, path, nil, options...)
}

func (s *testServer) put(path string, body io.Reader, options ...requestOption) response {
	s.tb.Helper()
	return s.sendRequest(http.MethodPut, path, body, append([]requestOption{withToken(s.accessToken)}, options...)...)
}

func (s *testServer) signIn(email, password string, options ...requestOption) response {
	s.tb.Helper()
	credentials := encodeJSON(s.tb, api.Credentials{Email: email, Password: password})
	return s.sendRequest(http.MethodPost, tokensPath, credentials, options...)
}

func (s *testServer) publishPack(pack jsonObject, options ...requestOption) response {
	s.tb.Helper()
	return s.put(buildVersionPath(pack["id"].(string), pack["version"].(string)), encodeJSON(s.tb, pack), options...)
}

func (s *testServer) publishVersions(id string, versions ...string) {
	s.tb.Helper()
	for _, version := range versions {
		result := s.publishPack(loadPack(s.tb, jsonObject{"id": id, "version": version}))
		require.Equal(s.tb, http.StatusCreated, result.status, string(result.body))
	}
}

func (s *testServer) withdrawExample(version string) response {
	s.tb.Helper()
	return s.put(buildVersionPath("example", version)+"/withdrawal", nil)
}

// listVersions returns the list's entries as "id@version".
func (s *testServer) listVersions() []string {
	s.tb.Helper()
	result := s.get(listPath)
	require.Equal(s.tb, http.StatusOK, result.status)
	var entries []string
	for _, summary := range decodeJSON[api.CodePackList](s.tb, result.body).CodePacks {
		entries = append(entries, summary.ID+"@"+summary.Version)
	}
	return entries
}

func buildVersionPath(id, version string) string {
	return listPath + "/" + id + "/versions/" + version
}

func readTestData(tb testing.TB, name string) []byte {
	tb.Helper()
	data, err := fs.ReadFile(os.DirFS("../../testdata"), name)
	require.NoError(tb, err)
	return data
}

// loadPack returns testdata/pack.json with its top-level fields replaced by overrides.
func loadPack(tb testing.TB, overrides jsonObject) jsonObject {
	tb.Helper()
	pack := decodeJSON[jsonObject](tb, readTestData(tb, "pack.json"))
	maps.Copy(pack, overrides)
	return pack
}

func encodeJSON(tb testing.TB, value any) *bytes.Buffer {
	tb.Helper()
	data, err := json.Marshal(value)
	require.NoError(tb, err)
	return bytes.NewBuffer(data)
}

func decodeJSON[T any](tb testing.TB, data []byte) T {
	tb.Helper()
	var value T
	require.NoError(tb, json.Unmarshal(data, &value), string(data))
	return value
}

// requireProblem asserts a problem+json response that names exactly expectedFields.
func requireProblem(tb testing.TB, result response, expectedStatus int, expectedFields ...string) {
	tb.Helper()
	require.Equal(tb, expectedStatus, result.status, string(result.body))
	require.Equal(tb, "application/problem+json", result.header.Get("Content-Type"))
	problem := decodeJSON[api.Problem](tb, result.body)
	require.Equal(tb, expectedStatus, problem.Status)
	require.NotEmpty(tb, problem.Detail)
	var fields []string
	for _, fieldError := range problem.Errors {
		fields = append(fields, fieldError.Field)
	}
	require.ElementsMatch(tb, expectedFields, fields, string(result.body))
}
