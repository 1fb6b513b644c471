// Package token issues and verifies publishers' JWTs.
package token

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	lifetime = 15 * time.Minute
	issuer   = "tankside-server"
)

// ErrInvalid covers every reason to reject a token.
var ErrInvalid = errors.New("the Authorization header must hold a valid, unexpired bearer token")

// Signer signs and verifies tokens with HS256, and accepts no other algorithm.
type Signer struct {
	secret []byte
}

// NewSigner returns a Signer whose HMAC key is secret.
func NewSigner(secret string) *Signer {
	return &Signer{secret: []byte(secret)}
}

// Issue returns a token for publisherID and its expiry time.
func (s *Signer) Issue(publisherID string) (string, time.Time, error) {
	now := time.Now().UTC()
	claims := jwt.RegisteredClaims{
		Issuer:    issuer,
		Subject:   publisherID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
	}
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", time.Time{}, fmt.Errorf("sign token: %w", err)
	}
	return signed, claims.ExpiresAt.Time, nil
}

// Verify returns the publisher ID in signed, or ErrInvalid.
func (s *Signer) Verify(signed string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signed, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(issuer),
		jwt.WithExpirationRequired(),
	)
	if err != nil {
		return "", ErrInvalid
	}
	return claims.Subject, nil
}
