// Package webui serves the web console, which the build embeds in the binary.
package webui

import (
	"compress/gzip"
	"embed"
	"hash/crc32"
	"io"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"strconv"
	"strings"
	"time"
)

// The web build fills dist with NAME.gz for compressible files, and NAME for the rest.
//
//go:embed all:dist
var embedded embed.FS

const (
	indexName = "index.html"
	// Vite puts a hash of the content in the name of each file under assetsPrefix.
	assetsPrefix = "assets/"
	gzipSuffix   = ".gz"
)

// contentTypes adds to Go's built-in table, since Android has no system table.
var contentTypes = map[string]string{
	".woff":        "font/woff",
	".woff2":       "font/woff2",
	".webmanifest": "application/manifest+json",
	".ico":         "image/x-icon",
	".mp4":         "video/mp4",
	".webm":        "video/webm",
}

const unbuiltPage = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Longthrow</title>
<h1>The web console has not been built</h1>
<p>Run <code>npm run build:web</code>, then build the server again.</p>
</html>
`

type asset struct {
	storedName string
	isGzipped  bool
	entityTag  string
}

// Handler serves the files of the web console, and index.html for its routes.
type Handler struct {
	files  fs.FS
	assets map[string]asset // by URL path, without the leading slash
}

// NewEmbedded returns a Handler for the web console inside this binary.
func NewEmbedded() (*Handler, error) {
	files, err := fs.Sub(embedded, "dist")
	if err != nil {
		return nil, err
	}
	return New(files)
}

// New returns a Handler for files, whose open files must implement io.Seeker.
func New(files fs.FS) (*Handler, error) {
	handler := &Handler{files: files, assets: map[string]asset{}}
	err := fs.WalkDir(files, ".", func(storedName string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() || strings.HasPrefix(entry.Name(), ".") {
			return err
		}
		name, isGzipped := strings.CutSuffix(storedName, gzipSuffix)
		found := asset{storedName: storedName, isGzipped: isGzipped}
		if !strings.HasPrefix(name, assetsPrefix) {
			found.entityTag, err = computeEntityTag(files, storedName)
		}
		handler.assets[name] = found
		return err
	})
	return handler, err
}

func (h *Handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if r.Method != http.MethodGet && r.Method != http.MethodHead {
		w.Header().Set("Allow", "GET, HEAD")
		http.Error(w, "method "+r.Method+" is not allowed", http.StatusMethodNotAllowed)
		return
	}
	name := strings.TrimPrefix(r.URL.Path, "/")
	if _, isFile := h.assets[name]; !isFile && isPageRequest(name, r) {
		name = indexName
	}
	found, isFound := h.assets[name]
	switch {
	case isFound:
		h.serveAsset(w, r, name, found)
	case name == indexName:
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		w.WriteHeader(http.StatusServiceUnavailable)
		_, _ = io.WriteString(w, unbuiltPage)
	default:
		http.NotFound(w, r)
	}
}

// isPageRequest tells a route of the web console from a missing file. A route
// can look like a file name, as /channel/inputs.1 does.
func isPageRequest(name string, r *http.Request) bool {
	if strings.HasPrefix(name, assetsPrefix) {
		return false
	}
	return path.Ext(name) == "" || strings.Contains(r.Header.Get("Accept"), "text/html")
}

func (h *Handler) serveAsset(w http.ResponseWriter, r *http.Request, name string, found asset) {
	file, err := h.files.Open(found.storedName)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	defer file.Close()

	header := w.Header()
	header.Set("Content-Type", getContentType(name))
	if found.entityTag == "" {
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	} else {
		header.Set("Cache-Control", "no-cache")
		header.Set("ETag", found.entityTag)
	}
	if found.isGzipped {
		header.Set("Vary", "Accept-Encoding")
		if !strings.Contains(r.Header.Get("Accept-Encoding"), "gzip") {
			serveDecompressed(w, file)
			return
		}
		header.Set("Content-Encoding", "gzip")
	}
	http.ServeContent(w, r, name, time.Time{}, file.(io.ReadSeeker))
}

func serveDecompressed(w http.ResponseWriter, compressed io.Reader) {
	content, err := gzip.NewReader(compressed)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	_, _ = io.Copy(w, content) // Fails only when the client has gone.
}

func getContentType(name string) string {
	extension := path.Ext(name)
	if contentType, isKnown := contentTypes[extension]; isKnown {
		return contentType
	}
	return mime.TypeByExtension(extension)
}

// computeEntityTag returns a weak tag, because both encodings of a file share it.
func computeEntityTag(files fs.FS, name string) (string, error) {
	content, err := fs.ReadFile(files, name)
	return `W/"` + strconv.FormatUint(uint64(crc32.ChecksumIEEE(content)), 16) + `"`, err
}
