package httpapi

import (
	"context"

	"tankside/server/internal/api"
)

var healthy = api.HealthyJSONResponse{Status: "ok"}

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{HealthyJSONResponse: healthy}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.database.CheckReadiness(ctx); err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{HealthyJSONResponse: healthy}, nil
}
