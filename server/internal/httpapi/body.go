package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

const maxBodyBytes = 1_000_000

var errBodyTooLarge = newProblem(http.StatusRequestEntityTooLarge,
	fmt.Sprintf("the request body must not exceed %d bytes", maxBodyBytes))

// limitBodySize rejects a declared length before reading, and a chunked body at the limit.
func limitBodySize(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		abort(c, errBodyTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

// normalizeJSONBody re-encodes the body, so that the validator, the handler and the app's
// JSON.parse all read the same value. Decoding directly into a struct would merge repeated
// members that the validator never saw, and would reject 3.0 as an integer.
func normalizeJSONBody(routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		if routes.getRoute(c).Operation.RequestBody == nil {
			return
		}
		if c.ContentType() != gin.MIMEJSON {
			abort(c, newProblem(http.StatusUnsupportedMediaType, "Content-Type must be application/json"))
			return
		}
		body, err := readNormalizedJSON(c.Request.Body)
		if err != nil {
			abort(c, err)
			return
		}
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

func readNormalizedJSON(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(reader)
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, errBodyTooLarge
	}
	if err != nil {
		// err contains the client address, so it is not passed on.
		return nil, newProblem(http.StatusBadRequest, "the request body is incomplete")
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, newProblem(http.StatusBadRequest, "the request body is not valid JSON: "+err.Error())
	}
	return json.Marshal(value)
}
