package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
	"longthrow/server/internal/hub"
	"longthrow/server/internal/setup"
)

const maxJSONBodyBytes = 16 << 10

const (
	codeInvalidRequest     = hub.CodeInvalidRequest
	codeUnauthorized       = "unauthorized"
	codeForbidden          = hub.CodeForbidden
	codeNotFound           = hub.CodeNotFound
	codePortInUse          = "port_in_use"
	codeAddressUnavailable = "address_unavailable"
	codeBackupTooLarge     = "backup_too_large"
	codeRateLimited        = "rate_limited"
	codeStorageFailed      = hub.CodeStorageFailed
	codeInternalError      = hub.CodeInternalError
)

// getHTTPStatus returns 409 for any code that is not listed: the request was
// valid, but the present state of the bridge or the console refuses it.
func getHTTPStatus(code string) int {
	switch code {
	case codeInvalidRequest:
		return http.StatusBadRequest
	case codeUnauthorized:
		return http.StatusUnauthorized
	case codeForbidden:
		return http.StatusForbidden
	case codeNotFound:
		return http.StatusNotFound
	case codeBackupTooLarge:
		return http.StatusRequestEntityTooLarge
	case "backup_truncated", "backup_foreign", "backup_newer_version", "backup_invalid":
		return http.StatusUnprocessableEntity
	case codeRateLimited:
		return http.StatusTooManyRequests
	case codeStorageFailed, codeInternalError:
		return http.StatusInternalServerError
	default:
		return http.StatusConflict
	}
}

func writeFailure(w http.ResponseWriter, code, message string) {
	if code == codeUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json; charset=utf-8")
	w.WriteHeader(getHTTPStatus(code))
	_ = json.NewEncoder(w).Encode(api.APIError{Code: code, Message: message}) // Fails only when the client has gone.
}

func abortWithCode(c *gin.Context, code, format string, arguments ...any) {
	c.Abort()
	writeFailure(c.Writer, code, fmt.Sprintf(format, arguments...))
}

// abortWithError answers with the code that stands for err.
func abortWithError(c *gin.Context, err error) {
	refusal := hub.ConvertError(err)
	if errors.Is(err, setup.ErrInvalidArgument) {
		refusal.Code = codeInvalidRequest
	}
	abortWithCode(c, refusal.Code, "%s", refusal.Message)
}

// respondWithoutContent answers 204, or reports err.
func respondWithoutContent(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// readBody decodes the JSON body, or answers 400 and returns false. It requires
// each of requiredFields, because a missing one would otherwise mean "detect"
// or "loopback only".
func readBody[Body any](c *gin.Context, requiredFields ...string) (body Body, isValid bool) {
	var fields map[string]json.RawMessage
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		abortWithCode(c, codeInvalidRequest, "read body of at most %d bytes: %v", maxJSONBodyBytes, err)
		return body, false
	}
	if err := json.Unmarshal(content, &body); err != nil {
		abortWithCode(c, codeInvalidRequest, "decode body: %v", err)
		return body, false
	}
	_ = json.Unmarshal(content, &fields) // It has just decoded as an object or null.
	for _, name := range requiredFields {
		if fields[name] == nil {
			abortWithCode(c, codeInvalidRequest, "body has no field %q", name)
			return body, false
		}
	}
	return body, true
}
