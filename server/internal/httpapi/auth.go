package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"tankside/server/internal/api"
	"tankside/server/internal/publisher"
	"tankside/server/internal/token"
)

const (
	signInPath              = "/v1/tokens"
	signInAttemptsPerMinute = 10
	// One IPv6 subscriber controls at least a /64.
	ipv6ClientPrefixBits = 64
)

type publisherIDKey struct{}

func (h *handlers) CreateToken(ctx context.Context, request api.CreateTokenRequestObject) (api.CreateTokenResponseObject, error) {
	account, err := h.publishers.Authenticate(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	accessToken, expiresAt, err := h.tokens.Issue(account.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateToken200JSONResponse{AccessToken: accessToken, ExpiresAt: expiresAt}, nil
}

// getSignedInPublisher returns the account of the token that requireToken verified.
func (h *handlers) getSignedInPublisher(ctx context.Context) (publisher.Publisher, error) {
	publisherID, ok := ctx.Value(publisherIDKey{}).(string)
	if !ok {
		return publisher.Publisher{}, token.ErrInvalid
	}
	account, err := h.publishers.GetByID(ctx, publisherID)
	if errors.Is(err, publisher.ErrNotFound) {
		return publisher.Publisher{}, token.ErrInvalid
	}
	return account, err
}

// requireToken guards the operations that declare security, before their body is read.
func requireToken(routes routeTable, tokens *token.Signer) gin.HandlerFunc {
	return func(c *gin.Context) {
		if routes.getRoute(c).Operation.Security == nil {
			return
		}
		scheme, signed, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		publisherID, err := tokens.Verify(signed)
		if err != nil || !strings.EqualFold(scheme, "Bearer") {
			abort(c, token.ErrInvalid)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), publisherIDKey{}, publisherID))
	}
}

// NewSignInLimiter returns the in-memory limiter for Options.SignInLimiter. The caller closes it.
func NewSignInLimiter() (limiter.Store, error) {
	return memorystore.New(&memorystore.Config{
		Tokens:        signInAttemptsPerMinute,
		Interval:      time.Minute,
		SweepInterval: time.Minute,
		SweepMinTTL:   2 * time.Minute,
	})
}

// limitSignInRate counts by client and not by email, so that nobody can lock a publisher out.
func limitSignInRate(attempts limiter.Store) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() != signInPath {
			return
		}
		_, _, resetUnixNano, isAllowed, err := attempts.Take(c.Request.Context(), getClientKey(c.ClientIP()))
		if err != nil {
			abort(c, fmt.Errorf("count sign-in attempt: %w", err))
			return
		}
		if !isAllowed {
			delay := time.Until(time.Unix(0, int64(resetUnixNano))) //nolint:gosec // A Unix time fits in int64.
			c.Header("Retry-After", strconv.Itoa(int(math.Ceil(delay.Seconds()))))
			abort(c, newProblem(http.StatusTooManyRequests, "too many sign-in attempts: retry after the Retry-After delay"))
		}
	}
}

func getClientKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
