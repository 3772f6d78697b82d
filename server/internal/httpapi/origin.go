package httpapi

import (
	"net/netip"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"
)

var (
	hostPattern = regexp.MustCompile(`^(?:\[([0-9a-f:.]+)\]|([a-z0-9_.-]+))(?::[0-9]{1,5})?$`)

	// Styles may be inline; scripts may not. Nothing comes from another origin.
	contentSecurityPolicy = strings.Join([]string{
		"default-src 'self'",
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data: blob:",
		"media-src 'self' data: blob:",
		"font-src 'self' data:",
		"object-src 'none'",
		"base-uri 'none'",
		"form-action 'self'",
		"frame-ancestors 'none'",
	}, "; ")
)

// requireOwnOrigin keeps a website from driving the console through a browser
// on the LAN: directly, which Origin reveals, or by pointing its own DNS name
// at the bridge, which Host reveals.
func requireOwnOrigin(c *gin.Context) {
	host, origin := c.Request.Host, c.GetHeader("Origin")
	switch {
	case !isLocalHost(host):
		abortWithCode(c, codeForbidden, "Host %q is not an IP address, localhost or a .local name", host)
	case origin != "" && !isSameOrigin(origin, host):
		abortWithCode(c, codeForbidden, "Origin %q is not this server's origin", origin)
	}
}

// isLocalHost reports whether no public DNS server can resolve the name in a Host header.
func isLocalHost(host string) bool {
	match := hostPattern.FindStringSubmatch(strings.ToLower(host))
	if match == nil {
		return false
	}
	name := strings.TrimSuffix(match[1]+match[2], ".")
	_, err := netip.ParseAddr(name)
	return err == nil || name == "localhost" || strings.HasSuffix(name, ".local")
}

func isSameOrigin(origin, host string) bool {
	return strings.EqualFold(origin, "http://"+host)
}

// setSecurityHeaders runs after requireOwnOrigin, which has validated Host.
func setSecurityHeaders(c *gin.Context) {
	// Before version 15.4, Safari does not count a WebSocket as 'self'.
	c.Header("Content-Security-Policy", contentSecurityPolicy+"; connect-src 'self' ws://"+c.Request.Host)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "same-origin")
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
}
