package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"tankside/server/internal/api"
	"tankside/server/internal/codepack"
)

func (h *handlers) PublishCodePack(ctx context.Context, request api.PublishCodePackRequestObject) (api.PublishCodePackResponseObject, error) {
	account, err := h.getSignedInPublisher(ctx)
	if err != nil {
		return nil, err
	}
	if fieldErrors := append(findPathMismatches(request), codepack.FindRuleViolations(request.Body)...); len(fieldErrors) > 0 {
		return nil, newFieldProblem(http.StatusUnprocessableEntity, fieldErrors)
	}

	stored, isCreated, err := h.packs.Publish(ctx, request.Body, account.ID)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return api.PublishCodePack201JSONResponse(convertToPublication(stored)), nil
	}
	return api.PublishCodePack200JSONResponse(convertToPublication(stored)), nil
}

func (h *handlers) WithdrawCodePack(ctx context.Context, request api.WithdrawCodePackRequestObject) (api.WithdrawCodePackResponseObject, error) {
	account, err := h.getSignedInPublisher(ctx)
	if err != nil {
		return nil, err
	}
	stored, err := h.packs.Withdraw(ctx, request.ID, request.Version, account.ID)
	if err != nil {
		return nil, err
	}
	return api.WithdrawCodePack200JSONResponse(convertToPublication(stored)), nil
}

func findPathMismatches(request api.PublishCodePackRequestObject) []api.FieldError {
	const messageFormat = "must equal the path parameter, %q"
	var mismatches []api.FieldError
	if request.Body.ID != request.ID {
		mismatches = append(mismatches, api.FieldError{Field: "id", Message: fmt.Sprintf(messageFormat, request.ID)})
	}
	if request.Body.Version != request.Version {
		mismatches = append(mismatches, api.FieldError{Field: "version", Message: fmt.Sprintf(messageFormat, request.Version)})
	}
	return mismatches
}

func convertToPublication(stored codepack.Version) api.Publication {
	publication := api.Publication{
		ID:          stored.PackID,
		Version:     stored.Version,
		PublishedBy: stored.Publisher.Email,
		PublishedAt: stored.PublishedAt,
		WithdrawnAt: stored.WithdrawnAt,
	}
	if stored.Withdrawer != nil {
		publication.WithdrawnBy = &stored.Withdrawer.Email
	}
	return publication
}
