package hub

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"strings"
	"unicode"
	"unicode/utf8"

	"longthrow/server/internal/console"
)

// The error codes that several features use.
const (
	CodeForbidden            = "forbidden"
	CodeInvalidRequest       = "invalid_request"
	CodeUnknownPath          = "unknown_path"
	CodeConsoleDisconnected  = "console_disconnected"
	CodeNotReady             = "not_ready"
	CodeUnsupported          = "unsupported"
	CodeConfirmationRequired = "confirmation_required"
	CodeNotFound             = "not_found"
	CodeLimitReached         = "limit_reached"
	CodeStorageFailed        = "storage_failed"
	codeRateLimited          = "rate_limited"
	CodeInternalError        = "internal_error"
)

// The limits on names, in characters.
const (
	MaxChannelNameLength = 12
	MaxNameLength        = 60
)

// Error is a refusal that reaches the client with its code and details.
type Error struct {
	Code    string
	Message string
	Details map[string]any
}

// Error implements the error interface.
func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// NewError returns a refusal with a formatted message.
func NewError(code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), Details: map[string]any{}}
}

// With adds a detail, and returns e.
func (e *Error) With(key string, value any) *Error {
	e.Details[key] = value
	return e
}

// Encode returns the acknowledgement and the payload of the `error` event that refuse a client's event. path may be "".
func (e *Error) Encode(event, path string) (acknowledgement, errorEvent json.RawMessage) {
	result := map[string]any{"error": e.Code}
	maps.Copy(result, e.Details)
	payload := map[string]any{"code": e.Code, "message": e.Message, "event": event}
	if path != "" {
		payload["path"] = path
	}
	maps.Copy(payload, e.Details)
	return encodeJSON(result), encodeJSON(payload)
}

// NewLimitError refuses a request that would exceed the named limit.
func NewLimitError(limit string, maximum int) *Error {
	return NewError(CodeLimitReached, "limit %s is %d", limit, maximum).With("limit", limit).With("maximum", maximum)
}

// NewConfirmationError asks the client to resend the request with isConfirmed.
func NewConfirmationError(reason string) *Error {
	return NewError(CodeConfirmationRequired, "request needs isConfirmed: %s", reason).With("reason", reason)
}

// NewStorageError returns nil for nil and err itself for an *Error; any other err is a failed database call.
func NewStorageError(err error) error {
	if err == nil || errors.As(err, new(*Error)) {
		return err
	}
	return NewError(CodeStorageFailed, "%v", err)
}

// CleanName trims name, and refuses control characters and more than maxLength characters. It allows an empty name.
func CleanName(name string, maxLength int) (string, error) {
	name = strings.TrimSpace(name)
	if utf8.RuneCountInString(name) > maxLength {
		return "", NewLimitError("nameLength", maxLength)
	}
	if strings.ContainsFunc(name, unicode.IsControl) {
		return "", NewError(CodeInvalidRequest, "name %q contains a control character", name)
	}
	return name, nil
}

// CleanRequiredName is CleanName with MaxNameLength, and refuses an empty name with the code `name_required`.
func CleanRequiredName(name string) (string, error) {
	name, err := CleanName(name, MaxNameLength)
	if err == nil && name == "" {
		return "", NewError("name_required", "name is empty")
	}
	return name, err
}

// ConvertError returns the refusal that stands for err; an unexpected error is an internal_error.
func ConvertError(err error) *Error {
	if refusal, isRefusal := errors.AsType[*Error](err); isRefusal {
		return refusal
	}
	code := CodeInternalError
	switch {
	case errors.Is(err, console.ErrDisconnected):
		code = CodeConsoleDisconnected
	case errors.Is(err, console.ErrNotRead):
		code = CodeNotReady
	case errors.Is(err, console.ErrUnsupported):
		code = CodeUnsupported
	case errors.Is(err, console.ErrQueueFull):
		code = codeRateLimited
	case errors.Is(err, console.ErrOutOfRange):
		code = CodeInvalidRequest
	}
	return NewError(code, "%v", err)
}
