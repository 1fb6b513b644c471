// Package api holds the models and the Gin interface generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
