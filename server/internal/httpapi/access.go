package httpapi

import (
	"crypto/subtle"
	"net/http"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"longthrow/server/internal/auth"
)

// Every other route is for the owner alone.
const (
	publicRoute   = basePath + "/health"
	engineerRoute = basePath + "/backup"
)

// authorize enforces the security requirements of api/openapi.yaml.
func (h *handler) authorize(c *gin.Context) {
	token := getBearerToken(c)
	switch {
	case c.FullPath() == publicRoute:
	case isFromLoopback(c.Request) && subtle.ConstantTimeCompare([]byte(token), []byte(h.OwnerToken)) == 1:
	case c.FullPath() == engineerRoute:
		h.requireEngineer(c, token)
	case !isFromLoopback(c.Request):
		abortWithCode(c, codeForbidden, "the owner API is served on loopback only")
	default:
		abortWithCode(c, codeUnauthorized, "Authorization must be the owner's bearer token")
	}
}

func (h *handler) requireEngineer(c *gin.Context, token string) {
	_, isFound, err := h.Auth.ResumeSession(c.Request.Context(), auth.Engineer, token)
	if err != nil {
		abortWithCode(c, codeStorageFailed, "%v", err)
	} else if !isFound {
		abortWithCode(c, codeUnauthorized, "Authorization must be the owner's or an engineer's bearer token")
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func isFromLoopback(r *http.Request) bool {
	remote, err := netip.ParseAddrPort(r.RemoteAddr)
	return err == nil && remote.Addr().IsLoopback()
}
