// Package codepack validates code packs and stores their versions.
package codepack

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tankside/server/internal/api"
	"tankside/server/internal/publisher"
)

var (
	// ErrNotFound means that the version was never published.
	ErrNotFound = errors.New("no pack is published with this id and version")
	// ErrContentConflict means that the version exists with different content.
	ErrContentConflict = errors.New("this version is already published with different content: publish a new version")
)

// Version is a row of code_pack_versions.
type Version struct {
	PackID        string `gorm:"primaryKey"`
	Version       string `gorm:"primaryKey"`
	FormatVersion int
	Name          string
	ChangeSummary string
	Document      []byte
	ContentHash   string
	PublishedBy   string
	PublishedAt   time.Time `gorm:"default:now()"`
	WithdrawnBy   *string
	WithdrawnAt   *time.Time

	Publisher  publisher.Publisher  `gorm:"foreignKey:PublishedBy"`
	Withdrawer *publisher.Publisher `gorm:"foreignKey:WithdrawnBy"`
}

// TableName implements GORM's schema.Tabler.
func (Version) TableName() string {
	return "code_pack_versions"
}

// Content is a pack's canonical JSON with its hash.
type Content struct {
	Document    []byte
	ContentHash string
}

// Store reads and writes pack versions.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// ComputeHash returns the hexadecimal SHA-256 of document.
func ComputeHash(document []byte) string {
	sum := sha256.Sum256(document)
	return hex.EncodeToString(sum[:])
}

// ListLatest returns each pack's highest version that is not withdrawn, in one query.
func (s *Store) ListLatest(ctx context.Context) ([]api.CodePackSummary, error) {
	summaries := []api.CodePackSummary{}
	err := s.db.WithContext(ctx).Model(&Version{}).
		Select("DISTINCT ON (pack_id) pack_id AS id, version, format_version, name, change_summary").
		Where("withdrawn_at IS NULL").
		Order("pack_id, version_parts DESC").
		Find(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list pack versions: %w", err)
	}
	return summaries, nil
}

// GetContent reads one version in one query. When cachedHashes contains the version's hash,
// PostgreSQL does not send the document and Document is nil.
func (s *Store) GetContent(ctx context.Context, packID, version string, cachedHashes []string) (Content, error) {
	var content Content
	err := s.selectVersion(ctx, packID, version).
		Select("content_hash, CASE WHEN content_hash IN ? THEN NULL ELSE document END AS document", cachedHashes).
		Take(&content).Error
	return content, wrapReadError(err)
}

// Publish inserts pack unless its version exists, and returns the stored row without its
// document. The primary key decides between concurrent calls.
func (s *Store) Publish(ctx context.Context, pack *api.CodePack, publisherID string) (stored Version, isCreated bool, err error) {
	document, err := json.Marshal(pack)
	if err != nil {
		return Version{}, false, fmt.Errorf("encode pack: %w", err)
	}
	row := Version{
		PackID:        pack.ID,
		Version:       pack.Version,
		FormatVersion: int(pack.FormatVersion),
		Name:          pack.Name,
		ChangeSummary: pack.ChangeSummary,
		Document:      document,
		ContentHash:   ComputeHash(document),
		PublishedBy:   publisherID,
	}
	result := s.db.WithContext(ctx).Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil {
		return Version{}, false, fmt.Errorf("insert pack version: %w", result.Error)
	}

	stored, err = s.getMetadata(ctx, pack.ID, pack.Version)
	if err != nil {
		return Version{}, false, err
	}
	if stored.ContentHash != row.ContentHash {
		return Version{}, false, ErrContentConflict
	}
	return stored, result.RowsAffected == 1, nil
}

// Withdraw removes a version from ListLatest and returns its row without the document. A repeated
// call keeps the first publisher and time.
func (s *Store) Withdraw(ctx context.Context, packID, version, publisherID string) (Version, error) {
	err := s.selectVersion(ctx, packID, version).
		Where("withdrawn_at IS NULL").
		Updates(map[string]any{"withdrawn_by": publisherID, "withdrawn_at": gorm.Expr("now()")}).Error
	if err != nil {
		return Version{}, fmt.Errorf("withdraw pack version: %w", err)
	}
	return s.getMetadata(ctx, packID, version)
}

func (s *Store) getMetadata(ctx context.Context, packID, version string) (Version, error) {
	var row Version
	err := s.selectVersion(ctx, packID, version).Omit("document").
		Preload("Publisher").Preload("Withdrawer").
		Take(&row).Error
	return row, wrapReadError(err)
}

func (s *Store) selectVersion(ctx context.Context, packID, version string) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Version{}).Where("pack_id = ? AND version = ?", packID, version)
}

func wrapReadError(err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return ErrNotFound
	default:
		return fmt.Errorf("read pack version: %w", err)
	}
}
