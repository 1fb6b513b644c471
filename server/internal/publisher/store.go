// Package publisher stores the accounts that may publish code packs.
package publisher

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

const (
	// DefaultPasswordCost is the bcrypt cost of stored passwords.
	DefaultPasswordCost = 12

	minPasswordLength = 12
	maxPasswordBytes  = 72 // bcrypt ignores the bytes after these.
	maxEmailBytes     = 254
)

var (
	// ErrInvalidCredentials covers both an unknown email and a wrong password.
	ErrInvalidCredentials = errors.New("email or password is incorrect")
	// ErrDuplicateEmail means that an account has the email already.
	ErrDuplicateEmail = errors.New("a publisher with this email already exists")
	// ErrNotFound means that no account has the ID.
	ErrNotFound = errors.New("publisher does not exist")
)

// Publisher is a row of publishers.
type Publisher struct {
	ID           string `gorm:"default:gen_random_uuid()"`
	Email        string
	PasswordHash string
}

// Store creates and authenticates publishers.
type Store struct {
	db           *gorm.DB
	passwordCost int
}

// NewStore returns a Store that hashes passwords at the bcrypt cost passwordCost.
func NewStore(db *gorm.DB, passwordCost int) *Store {
	return &Store{db: db, passwordCost: passwordCost}
}

// Create validates email and password, and inserts the account.
func (s *Store) Create(ctx context.Context, email, password string) (Publisher, error) {
	email = normalizeEmail(email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email || len(email) > maxEmailBytes {
		return Publisher{}, fmt.Errorf("email %q is not a valid address", email)
	}
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return Publisher{}, fmt.Errorf(
			"password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordCost)
	if err != nil {
		return Publisher{}, fmt.Errorf("hash password: %w", err)
	}

	account := Publisher{Email: email, PasswordHash: string(hash)}
	err = s.db.WithContext(ctx).Create(&account).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Publisher{}, ErrDuplicateEmail
	}
	if err != nil {
		return Publisher{}, fmt.Errorf("insert publisher: %w", err)
	}
	return account, nil
}

// Authenticate returns the account that has email and password, or ErrInvalidCredentials.
func (s *Store) Authenticate(ctx context.Context, email, password string) (Publisher, error) {
	if len(password) > maxPasswordBytes {
		return Publisher{}, ErrInvalidCredentials
	}
	account, err := s.getWhere(ctx, "email = ?", normalizeEmail(email))
	if errors.Is(err, ErrNotFound) {
		// Hashing costs as much as comparing, so the response time does not reveal an unknown email.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.passwordCost)
		return Publisher{}, ErrInvalidCredentials
	}
	if err != nil {
		return Publisher{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password)) != nil {
		return Publisher{}, ErrInvalidCredentials
	}
	return account, nil
}

// GetByID returns the account that has id, or ErrNotFound.
func (s *Store) GetByID(ctx context.Context, id string) (Publisher, error) {
	return s.getWhere(ctx, "id = ?", id)
}

func (s *Store) getWhere(ctx context.Context, condition, value string) (Publisher, error) {
	var account Publisher
	err := s.db.WithContext(ctx).Where(condition, value).Take(&account).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Publisher{}, ErrNotFound
	}
	if err != nil {
		return Publisher{}, fmt.Errorf("read publisher: %w", err)
	}
	return account, nil
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
