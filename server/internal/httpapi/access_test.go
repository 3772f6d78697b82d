package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"longthrow/server/internal/auth"
)

// forEachOperation visits the operations of the OpenAPI file, with the security schemes that each accepts.
func forEachOperation(t *testing.T, visit func(request *http.Request, schemes map[string]bool)) {
	t.Helper()
	specification, err := loadSpecification()
	require.NoError(t, err)
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			requirements := specification.Security
			if operation.Security != nil {
				requirements = *operation.Security
			}
			schemes := map[string]bool{}
			for _, requirement := range requirements {
				for scheme := range requirement {
					schemes[scheme] = true
				}
			}
			visit(newOwnerRequest(method, basePath+path, ""), schemes)
		}
	}
}

func isAdmitted(f *fixture, request *http.Request) bool {
	status := f.send(request).Code
	return status != http.StatusUnauthorized && status != http.StatusForbidden
}

func TestSpecificationIsValid(t *testing.T) {
	specification, err := loadSpecification()

	require.NoError(t, err)
	assert.NoError(t, specification.Validate(t.Context()))
}

func TestOwnerMayCallEveryOperation(t *testing.T) {
	f := startFixture(t)

	forEachOperation(t, func(request *http.Request, _ map[string]bool) {
		assert.True(t, isAdmitted(f, request), "%s %s", request.Method, request.URL)
	})
}

func TestOnlyPublicOperationsAcceptAWrongToken(t *testing.T) {
	f := startFixture(t)

	for _, authorization := range []string{"", "Bearer ", "Bearer wrong", testOwnerToken} {
		forEachOperation(t, func(request *http.Request, schemes map[string]bool) {
			request.Header.Set("Authorization", authorization)
			assert.Equal(t, len(schemes) == 0, isAdmitted(f, request), "%s %s", request.Method, request.URL)
		})
	}
}

func TestOwnerTokenIsRefusedFromTheLAN(t *testing.T) {
	f := startFixture(t)

	forEachOperation(t, func(request *http.Request, schemes map[string]bool) {
		request.RemoteAddr = lanClient
		request.Header.Set("X-Forwarded-For", "127.0.0.1")
		assert.Equal(t, len(schemes) == 0, isAdmitted(f, request), "%s %s", request.Method, request.URL)
	})
}

func TestSessionTokenOpensOnlyTheOperationsOfItsRole(t *testing.T) {
	f := startFixture(t)

	for _, role := range []auth.Role{auth.Engineer, auth.Musician} {
		session, err := f.auth.Authenticate(t.Context(), auth.Credentials{Role: role})
		require.NoError(t, err)
		forEachOperation(t, func(request *http.Request, schemes map[string]bool) {
			request.RemoteAddr = lanClient
			request.Header.Set("Authorization", "Bearer "+session.Token)
			isExpected := len(schemes) == 0 || schemes[string(role)+"Token"]
			assert.Equal(t, isExpected, isAdmitted(f, request), "%s: %s %s", role, request.Method, request.URL)
		})
	}
}

func TestLocalHostsAreAccepted(t *testing.T) {
	for _, host := range []string{"127.0.0.1:8080", "192.168.1.20", "[::1]:8080", "localhost:5173", "Bridge.local:8080", "bridge.local."} {
		assert.True(t, isLocalHost(host), host)
	}
}

func TestPublicAndMalformedHostsAreRefused(t *testing.T) {
	for _, host := range []string{"", "example.com", "localhost.example.com", "10.0.0.1.example.com", "notlocal", "a;b.local", "10.0.0.1:80;x"} {
		assert.False(t, isLocalHost(host), host)
	}
}

func TestForeignHostOrOriginIsForbiddenOnEveryEndpoint(t *testing.T) {
	f := startFixture(t)

	for _, path := range []string{"/", basePath + "/health", socketPath} {
		request := newOwnerRequest(http.MethodGet, path, "")
		request.Host = "example.com"
		requireFailure(t, f.send(request), http.StatusForbidden, "forbidden")

		for _, origin := range []string{"http://example.com", "http://127.0.0.1:8081", "null"} {
			request := newOwnerRequest(http.MethodGet, path, "")
			request.Header.Set("Origin", origin)
			requireFailure(t, f.send(request), http.StatusForbidden, "forbidden")
		}
	}
}

func TestOwnOriginGetsTheWebConsole(t *testing.T) {
	request := newOwnerRequest(http.MethodGet, "/mixer", "")
	request.Header.Set("Origin", "http://127.0.0.1:8080")

	response := startFixture(t).send(request)

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, webConsolePage, response.Body.String())
}

func TestPolicyNamesTheWebSocketForOldSafari(t *testing.T) {
	policy := startFixture(t).send(newOwnerRequest(http.MethodGet, "/", "")).Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'self';")
	assert.Contains(t, policy, "connect-src 'self' ws://127.0.0.1:8080")
}
