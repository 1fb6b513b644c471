package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tankside/server/internal/api"
)

// rootField names the whole body in a field error.
const rootField = "body"

// routeTable maps a method and a Gin route pattern to the operation in openapi.yaml.
type routeTable map[string]*routers.Route

func loadRoutes() (routeTable, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := routeTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

func (t routeTable) getRoute(c *gin.Context) *routers.Route {
	return t[c.Request.Method+" "+c.FullPath()]
}

// validateRequest checks the parameters and the body against openapi.yaml.
func validateRequest(routes routeTable) gin.HandlerFunc {
	options := &openapi3filter.Options{
		MultiError:         true,
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, // requireToken runs earlier.
	}
	return func(c *gin.Context) {
		pathParams := make(map[string]string, len(c.Params))
		for _, param := range c.Params {
			pathParams[param.Key] = param.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request: c.Request, PathParams: pathParams, Route: routes.getRoute(c), Options: options,
		})
		if err != nil {
			abort(c, convertValidationError(err))
		}
	}
}

// convertValidationError reports the invalid parameters, or else the invalid body fields.
func convertValidationError(err error) error {
	var parameterErrors, bodyErrors []api.FieldError
	for _, cause := range flattenErrors(err) {
		requestError, ok := errors.AsType[*openapi3filter.RequestError](cause)
		if !ok {
			return cause
		}
		for _, fieldError := range listFieldErrors(requestError) {
			if requestError.Parameter != nil {
				fieldError.Field = requestError.Parameter.Name
				parameterErrors = append(parameterErrors, fieldError)
			} else {
				bodyErrors = append(bodyErrors, fieldError)
			}
		}
	}
	if len(parameterErrors) > 0 {
		return newFieldProblem(http.StatusBadRequest, parameterErrors)
	}
	return newFieldProblem(http.StatusUnprocessableEntity, bodyErrors)
}

func listFieldErrors(requestError *openapi3filter.RequestError) []api.FieldError {
	var fieldErrors []api.FieldError
	for _, cause := range flattenErrors(requestError.Err) {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](cause)
		if !ok {
			return []api.FieldError{{Field: rootField, Message: requestError.Error()}}
		}
		// SchemaError.Error prints the rejected value, which may be a password. Reason does not.
		fieldErrors = append(fieldErrors, api.FieldError{Field: getFieldPath(schemaError), Message: schemaError.Reason})
	}
	// One value can violate several keywords, such as exclusiveMinimum and minimum.
	return slices.CompactFunc(fieldErrors, func(a, b api.FieldError) bool { return a.Field == b.Field })
}

func getFieldPath(schemaError *openapi3.SchemaError) string {
	path := schemaError.JSONPointer()
	// An unknown property is reported at its parent, and only the reason has its name.
	var unknownProperty string
	if _, err := fmt.Sscanf(schemaError.Reason, "property %q is unsupported", &unknownProperty); err == nil {
		path = append(path, unknownProperty)
	}
	if len(path) == 0 {
		return rootField
	}
	return strings.Join(path, ".")
}

func flattenErrors(err error) []error {
	multiError, ok := err.(openapi3.MultiError) //nolint:errorlint // errors.As would skip the enclosing RequestError.
	if !ok {
		return []error{err}
	}
	var causes []error
	for _, cause := range multiError {
		causes = append(causes, flattenErrors(cause)...)
	}
	return causes
}
