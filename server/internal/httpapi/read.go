package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strconv"

	"tankside/server/internal/api"
	"tankside/server/internal/codepack"
)

const (
	// A cache revalidates the list on every use, so a withdrawal takes effect at once.
	listCacheControl    = "public, no-cache"
	versionCacheControl = "public, max-age=31536000, immutable"
)

// hashPattern also matches inside a weak ETag (W/"..."), which a compressing proxy produces.
var hashPattern = regexp.MustCompile(`[0-9a-f]{64}`)

func (h *handlers) ListCodePacks(ctx context.Context, request api.ListCodePacksRequestObject) (api.ListCodePacksResponseObject, error) {
	summaries, err := h.packs.ListLatest(ctx)
	if err != nil {
		return nil, err
	}
	document, err := json.Marshal(api.CodePackList{CodePacks: summaries})
	if err != nil {
		return nil, fmt.Errorf("encode pack list: %w", err)
	}
	return cacheableResponse{
		content:      codepack.Content{Document: document, ContentHash: codepack.ComputeHash(document)},
		cacheControl: listCacheControl,
		precondition: parseIfNoneMatch(request.Params.IfNoneMatch),
	}, nil
}

func (h *handlers) GetCodePack(ctx context.Context, request api.GetCodePackRequestObject) (api.GetCodePackResponseObject, error) {
	precondition := parseIfNoneMatch(request.Params.IfNoneMatch)
	content, err := h.packs.GetContent(ctx, request.ID, request.Version, precondition.hashes)
	if err != nil {
		return nil, err
	}
	return cacheableResponse{content: content, cacheControl: versionCacheControl, precondition: precondition}, nil
}

// ifNoneMatch is a parsed If-None-Match header.
type ifNoneMatch struct {
	isWildcard bool
	hashes     []string
}

func parseIfNoneMatch(header *string) ifNoneMatch {
	if header == nil {
		return ifNoneMatch{}
	}
	return ifNoneMatch{isWildcard: *header == "*", hashes: hashPattern.FindAllString(*header, -1)}
}

// cacheableResponse writes encoded JSON as it is, or 304. The generated response types would
// decode and re-encode a stored pack on every read.
type cacheableResponse struct {
	content      codepack.Content
	cacheControl string
	precondition ifNoneMatch
}

func (r cacheableResponse) VisitListCodePacksResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r cacheableResponse) VisitGetCodePackResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r cacheableResponse) write(w http.ResponseWriter) error {
	w.Header().Set("ETag", strconv.Quote(r.content.ContentHash))
	w.Header().Set("Cache-Control", r.cacheControl)
	if r.precondition.isWildcard || slices.Contains(r.precondition.hashes, r.content.ContentHash) {
		w.WriteHeader(http.StatusNotModified)
		return nil
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(r.content.Document)))
	_, err := w.Write(r.content.Document)
	return err
}
