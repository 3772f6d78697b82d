package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

// endlessBody counts the bytes that were read from it.
type endlessBody struct{ byteCount int }

func (b *endlessBody) Read(buffer []byte) (int, error) {
	b.byteCount += len(buffer)
	return len(buffer), nil
}

func uploadEndlessBody(contentLength int64) (*httptest.ResponseRecorder, *endlessBody) {
	response, body := httptest.NewRecorder(), &endlessBody{}
	c, _ := gin.CreateTestContext(response)
	c.Request = httptest.NewRequest(http.MethodPost, "/", body)
	c.Request.ContentLength = contentLength
	receiveBackup(c, func(r io.Reader) (int64, error) { return io.Copy(io.Discard, r) })
	return response, body
}

func TestUploadDeclaredTooLargeIsRefusedUnread(t *testing.T) {
	response, body := uploadEndlessBody(maxBackupBytes + 1)

	requireFailure(t, response, http.StatusRequestEntityTooLarge, "backup_too_large")
	assert.Zero(t, body.byteCount)
}

func TestUploadOfUnknownLengthStopsAtTheLimit(t *testing.T) {
	response, body := uploadEndlessBody(-1)

	requireFailure(t, response, http.StatusRequestEntityTooLarge, "backup_too_large")
	assert.Equal(t, maxBackupBytes+1, body.byteCount)
}
