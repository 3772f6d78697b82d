// Package api holds the OpenAPI description of the server, and the Gin
// interface and types that are generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
