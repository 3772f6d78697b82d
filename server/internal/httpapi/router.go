// Package httpapi is the server's HTTP handler: the API of api/openapi.yaml,
// with the Socket.IO endpoint and the web console behind the same origin checks.
package httpapi

import (
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
	"longthrow/server/internal/auth"
	"longthrow/server/internal/bridge"
)

const (
	basePath   = "/api/v1"
	socketPath = "/socket.io/"
)

// Network is the server's listeners, as listener.Group implements them.
type Network interface {
	Listen(port int, lanAddress netip.Addr) error
	GetAddress() (port int, lanAddress string)
}

// Config is what the handler serves. Every field is required.
type Config struct {
	Version    string
	OwnerToken string
	Auth       *auth.Service
	Bridge     *bridge.Bridge
	Network    Network
	Realtime   http.Handler
	WebConsole http.Handler
}

// handler implements api.ServerInterface.
type handler struct {
	Config
	startedAt time.Time
	backups   backupState
}

// New returns the handler for every request of the server.
func New(config Config) http.Handler {
	gin.SetMode(gin.ReleaseMode)
	h := &handler{Config: config, startedAt: time.Now()}
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.Use(requireOwnOrigin, setSecurityHeaders)
	api.RegisterHandlersWithOptions(router.Group(basePath, disableCaching, h.authorize), h, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithCode(c, codeInvalidRequest, "%v", err) },
	})
	router.Any(socketPath, gin.WrapH(config.Realtime))
	router.NoRoute(h.serveWebConsole)
	return router
}

func disableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

func (h *handler) serveWebConsole(c *gin.Context) {
	if strings.HasPrefix(c.Request.URL.Path, "/api/") {
		abortWithCode(c, codeNotFound, "no operation %s %s", c.Request.Method, c.Request.URL.Path)
		return
	}
	c.Status(http.StatusOK) // NoRoute presets 404.
	h.WebConsole.ServeHTTP(c.Writer, c.Request)
}
