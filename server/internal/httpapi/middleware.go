package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"tankside/server/internal/api"
)

// logRequests logs the route pattern, and no client address, URL, header or body.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		c.Next()
		logger.Info("request",
			"method", c.Request.Method,
			"route", c.FullPath(),
			"status", c.Writer.Status(),
			"duration_ms", time.Since(start).Milliseconds(),
		)
	}
}

// abortOnPanic replaces Gin's panic log, which prints the request headers.
func abortOnPanic(c *gin.Context, recovered any) {
	abort(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func applyTimeout(timeout time.Duration) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
			defer cancel()
			// Gin reuses c for a later request, while database/sql goroutines may still read it.
			handlerContext := c.Copy()
			handlerContext.Request = c.Request.WithContext(ctx)
			return next(handlerContext, request)
		}
	}
}
