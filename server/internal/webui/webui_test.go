package webui

import (
	"bytes"
	"compress/gzip"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	indexContent  = "<!doctype html>"
	scriptContent = "export {};"
)

func compress(t *testing.T, content string) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func getResponse(t *testing.T, target string, header http.Header) *httptest.ResponseRecorder {
	t.Helper()
	handler, err := New(fstest.MapFS{
		".gitkeep":              {},
		"index.html.gz":         {Data: compress(t, indexContent)},
		"assets/app-a1b2.js.gz": {Data: compress(t, scriptContent)},
		"assets/font-c3.woff2":  {Data: []byte("wOF2")},
	})
	require.NoError(t, err)
	request := httptest.NewRequest(http.MethodGet, target, nil)
	request.Header = header
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func TestCompressedFileIsSentAsStored(t *testing.T) {
	response := getResponse(t, "/assets/app-a1b2.js", http.Header{"Accept-Encoding": {"gzip, deflate"}})

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Header().Get("Content-Type"), "javascript")
	assert.Equal(t, compress(t, scriptContent), response.Body.Bytes())
}

func TestClientWithoutGzipGetsPlainContent(t *testing.T) {
	response := getResponse(t, "/assets/app-a1b2.js", nil)

	assert.Empty(t, response.Header().Get("Content-Encoding"))
	assert.Equal(t, scriptContent, response.Body.String())
}

func TestHashedFileIsImmutable(t *testing.T) {
	response := getResponse(t, "/assets/font-c3.woff2", nil)

	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
	assert.Equal(t, "font/woff2", response.Header().Get("Content-Type"))
}

func TestIndexIsRevalidated(t *testing.T) {
	first := getResponse(t, "/", http.Header{"Accept-Encoding": {"gzip"}})

	second := getResponse(t, "/", http.Header{"Accept-Encoding": {"gzip"}, "If-None-Match": {first.Header().Get("ETag")}})

	assert.Equal(t, "no-cache", first.Header().Get("Cache-Control"))
	assert.Equal(t, http.StatusNotModified, second.Code)
}

func TestRoutesServeTheIndex(t *testing.T) {
	for _, route := range []string{"/", "/mixer", "/channel/inputs.1"} {
		response := getResponse(t, route, http.Header{"Accept": {"text/html,*/*"}})
		assert.Equal(t, indexContent, response.Body.String(), route)
	}
}

func TestMissingFileIsNotFound(t *testing.T) {
	for _, target := range []string{"/assets/old-0000.js", "/assets/", "/favicon.ico", "/.gitkeep", "/../webui.go"} {
		assert.Equal(t, http.StatusNotFound, getResponse(t, target, nil).Code, target)
	}
}

func TestUnbuiltConsoleNamesTheBuildCommand(t *testing.T) {
	handler, err := New(fstest.MapFS{".gitkeep": {}})
	require.NoError(t, err)
	response := httptest.NewRecorder()

	handler.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	assert.Contains(t, response.Body.String(), "npm run build:web")
}
