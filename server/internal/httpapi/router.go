// Package httpapi serves the operations in openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"

	"tankside/server/internal/api"
	"tankside/server/internal/codepack"
	"tankside/server/internal/database"
	"tankside/server/internal/publisher"
	"tankside/server/internal/token"
)

// Options holds the router's dependencies and settings.
type Options struct {
	Database      *database.DB
	Packs         *codepack.Store
	Publishers    *publisher.Store
	Tokens        *token.Signer
	SignInLimiter limiter.Store
	Logger        *slog.Logger
	// HandlerTimeout bounds a handler's database calls. It starts once the body has been read.
	HandlerTimeout time.Duration
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
}

// handlers implements api.StrictServerInterface.
type handlers struct {
	database   *database.DB
	packs      *codepack.Store
	publishers *publisher.Store
	tokens     *token.Signer
}

// NewRouter returns the handler for the whole API.
func NewRouter(options Options) (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(
		logRequests(options.Logger),
		writeProblems(options.Logger),
		gin.CustomRecoveryWithWriter(nil, abortOnPanic),
		// Packs are public, so any origin may read them. Authorization is not an allowed header.
		cors.New(cors.Config{
			AllowAllOrigins: true,
			AllowMethods:    []string{http.MethodGet},
			AllowHeaders:    []string{"Cache-Control", "If-None-Match"},
			ExposeHeaders:   []string{"ETag"},
		}),
	)
	router.NoRoute(func(c *gin.Context) {
		abort(c, newProblem(http.StatusNotFound, "no operation has this path"))
	})
	router.NoMethod(func(c *gin.Context) {
		abort(c, newProblem(http.StatusMethodNotAllowed, "this path does not support the method"))
	})

	operations := router.Group("",
		limitBodySize,
		limitSignInRate(options.SignInLimiter),
		requireToken(routes, options.Tokens),
		normalizeJSONBody(routes),
		validateRequest(routes),
	)
	registerOperations(operations, options)
	return router, nil
}

func registerOperations(router gin.IRouter, options Options) {
	abortBadRequest := func(c *gin.Context, err error) {
		abort(c, newProblem(http.StatusBadRequest, err.Error()))
	}
	server := api.NewStrictHandlerWithOptions(
		&handlers{
			database:   options.Database,
			packs:      options.Packs,
			publishers: options.Publishers,
			tokens:     options.Tokens,
		},
		[]api.StrictMiddlewareFunc{applyTimeout(options.HandlerTimeout)},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortBadRequest,
			HandlerErrorFunc:         abort,
			ResponseErrorHandlerFunc: abort,
		},
	)
	api.RegisterHandlersWithOptions(router, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortBadRequest(c, err) },
	})
}
