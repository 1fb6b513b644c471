package httpapi_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// packCase is an entry of testdata/pack-cases.json, which the app's zod schema also runs on.
type packCase struct {
	Name  string
	Path  string
	Value json.RawMessage
	Field string
}

type packCases struct {
	Valid   []packCase
	Invalid []packCase
}

func loadPackCases(t *testing.T) packCases {
	t.Helper()
	cases := decodeJSON[packCases](t, readTestData(t, "pack-cases.json"))
	require.NotEmpty(t, cases.Valid)
	require.NotEmpty(t, cases.Invalid)
	return cases
}

func (c packCase) buildPack(t *testing.T) jsonObject {
	t.Helper()
	pack := loadPack(t, nil)
	setAtPath(t, pack, strings.Split(c.Path, "."), c.Value)
	return pack
}

// setAtPath sets the value at path under node, or deletes it when value is nil.
func setAtPath(t *testing.T, node any, path []string, value json.RawMessage) {
	t.Helper()
	key, isLast := path[0], len(path) == 1
	switch container := node.(type) {
	case []any:
		index, err := strconv.Atoi(key)
		require.NoError(t, err)
		if isLast {
			container[index] = value
		} else {
			setAtPath(t, container[index], path[1:], value)
		}
	case jsonObject:
		switch {
		case !isLast:
			setAtPath(t, container[key], path[1:], value)
		case value == nil:
			delete(container, key)
		default:
			container[key] = value
		}
	default:
		require.Failf(t, "invalid case path", "the parent of %q is not an array or object", key)
	}
}

func TestValidPackIsStoredUnchanged(t *testing.T) {
	for _, testCase := range loadPackCases(t).Valid {
		t.Run(testCase.Name, func(t *testing.T) {
			server := startServer(t)
			pack := testCase.buildPack(t)

			result := server.publishPack(pack)

			require.Equal(t, http.StatusCreated, result.status, string(result.body))
			assert.JSONEq(t, encodeJSON(t, pack).String(), string(server.get(examplePackPath).body))
		})
	}
}

func TestInvalidPackIsRejectedAtItsField(t *testing.T) {
	server := startServer(t)
	for _, testCase := range loadPackCases(t).Invalid {
		t.Run(testCase.Name, func(t *testing.T) {
			result := server.put(examplePackPath, encodeJSON(t, testCase.buildPack(t)))

			requireProblem(t, result, http.StatusUnprocessableEntity, cmp.Or(testCase.Field, testCase.Path))
		})
	}
	assert.Empty(t, server.listVersions())
}
