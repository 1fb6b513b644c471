// Package config reads the settings from environment variables.
package config

import (
	"fmt"
	"slices"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minDistinctSecretBytes = 8
)

// Database holds the settings that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the serve subcommand.
type Server struct {
	Database
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads the server settings. Its error names every missing variable.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if !isStrongSecret(settings.JWTSecret) {
		return Server{}, fmt.Errorf(
			"JWT_SECRET must have at least %d bytes, %d of them distinct: generate one with `openssl rand -hex 32`",
			minSecretBytes, minDistinctSecretBytes)
	}
	return settings, nil
}

func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretBytes && len(distinctBytes) >= minDistinctSecretBytes
}
