package cli

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/spf13/cobra"

	"tankside/server/internal/codepack"
	"tankside/server/internal/config"
	"tankside/server/internal/database"
	"tankside/server/internal/httpapi"
	"tankside/server/internal/publisher"
	"tankside/server/internal/token"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 30 * time.Second
	handlerTimeout    = 5 * time.Second
	writeTimeout      = 60 * time.Second
	idleTimeout       = 120 * time.Second
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API",
		Long: "Serve the HTTP API until SIGINT or SIGTERM.\n\n" +
			"Requires DATABASE_URL and JWT_SECRET. Also reads LISTEN_ADDRESS and TRUSTED_PROXIES.",
		Args: cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			settings, err := config.LoadServer()
			if err != nil {
				return err
			}
			ctx, stop := signal.NotifyContext(cmd.Context(), os.Interrupt, syscall.SIGTERM)
			defer stop()
			logger := slog.New(slog.NewJSONHandler(cmd.OutOrStdout(), nil))
			return runWithDatabase(func(db *database.DB) error {
				return serveAPI(ctx, settings, db, logger)
			})
		},
	}
}

func serveAPI(ctx context.Context, settings config.Server, db *database.DB, logger *slog.Logger) (err error) {
	signInLimiter, err := httpapi.NewSignInLimiter()
	if err != nil {
		return fmt.Errorf("create sign-in limiter: %w", err)
	}
	defer func() { err = errors.Join(err, signInLimiter.Close(ctx)) }()

	gin.SetMode(gin.ReleaseMode)
	router, err := httpapi.NewRouter(httpapi.Options{
		Database:       db,
		Packs:          codepack.NewStore(db.ORM),
		Publishers:     publisher.NewStore(db.ORM, publisher.DefaultPasswordCost),
		Tokens:         token.NewSigner(settings.JWTSecret),
		SignInLimiter:  signInLimiter,
		Logger:         logger,
		HandlerTimeout: handlerTimeout,
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return serveUntilCanceled(ctx, listener, router, logger)
}

// serveUntilCanceled serves until ctx is done, then waits for the requests in progress.
func serveUntilCanceled(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve: %w", err)
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down: %w", err)
	}
	return nil
}
