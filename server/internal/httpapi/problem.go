package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"tankside/server/internal/api"
	"tankside/server/internal/codepack"
	"tankside/server/internal/database"
	"tankside/server/internal/publisher"
	"tankside/server/internal/token"
)

const (
	maxFieldErrors = 20
	// statusClientClosedRequest is nginx's convention. It appears in the log only.
	statusClientClosedRequest = 499
)

// problemError is an error whose detail is safe to send to the client.
type problemError struct {
	status      int
	detail      string
	fieldErrors []api.FieldError
}

func (e *problemError) Error() string {
	return e.detail
}

func newProblem(status int, detail string) *problemError {
	return &problemError{status: status, detail: detail}
}

// newFieldProblem requires at least one element in fieldErrors.
func newFieldProblem(status int, fieldErrors []api.FieldError) *problemError {
	return &problemError{
		status:      status,
		detail:      fieldErrors[0].Field + ": " + fieldErrors[0].Message,
		fieldErrors: fieldErrors[:min(len(fieldErrors), maxFieldErrors)],
	}
}

// abort stops the handler chain and leaves err for writeProblems.
func abort(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

// writeProblems is the only place where an error becomes a response.
func writeProblems(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Next()
		// An error after the response has started is a socket error that contains the client address.
		if len(c.Errors) == 0 || c.Writer.Written() {
			return
		}

		err := c.Errors.Last().Err
		problem := convertToProblem(err)
		if problem.status >= http.StatusInternalServerError {
			logger.Error("request failed", "route", c.FullPath(), "error", err)
		}
		if problem.status == http.StatusUnauthorized {
			c.Header("WWW-Authenticate", "Bearer")
		}
		c.Header("Cache-Control", "no-store")
		c.Header("Content-Type", "application/problem+json")
		c.JSON(problem.status, api.Problem{
			Title:  http.StatusText(problem.status),
			Status: problem.status,
			Detail: problem.detail,
			Errors: problem.fieldErrors,
		})
	}
}

func convertToProblem(err error) *problemError {
	if problem, ok := errors.AsType[*problemError](err); ok {
		return problem
	}
	switch {
	case errors.Is(err, token.ErrInvalid), errors.Is(err, publisher.ErrInvalidCredentials):
		return newProblem(http.StatusUnauthorized, err.Error())
	case errors.Is(err, codepack.ErrNotFound):
		return newProblem(http.StatusNotFound, err.Error())
	case errors.Is(err, codepack.ErrContentConflict):
		return newFieldProblem(http.StatusConflict, []api.FieldError{{Field: "version", Message: err.Error()}})
	case errors.Is(err, context.Canceled):
		return newProblem(statusClientClosedRequest, "the client canceled the request")
	case errors.Is(err, database.ErrMigrationsPending):
		return newProblem(http.StatusServiceUnavailable, err.Error())
	case database.IsUnavailable(err):
		return newProblem(http.StatusServiceUnavailable, "the database is unavailable: retry later")
	default:
		return newProblem(http.StatusInternalServerError, "an unexpected error occurred")
	}
}
