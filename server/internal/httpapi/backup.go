package httpapi

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
	"longthrow/server/internal/backup"
	"longthrow/server/internal/hub"
)

const (
	maxBackupBytes = 128 << 20
	// Each export holds a database connection until its client has read the file.
	maxConcurrentExports = 4
	exportWriteTimeout   = 30 * time.Second
)

// backupState is the part of the handler that only this file uses.
type backupState struct {
	exportCount atomic.Int32
}

func (h *handler) ExportBackup(c *gin.Context, params api.ExportBackupParams) {
	defer h.backups.exportCount.Add(-1)
	if h.backups.exportCount.Add(1) > maxConcurrentExports {
		abortWithCode(c, codeRateLimited, "%d backups are already being downloaded", maxConcurrentExports)
		return
	}
	settings := h.getBackupSettings()
	if params.KeepAwake != nil {
		settings.KeepAwake = *params.KeepAwake
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	c.Header("Content-Disposition", `attachment; filename="longthrow-backup.json"`)
	err := h.Bridge.Backup.Export(c.Request.Context(), deadlineWriter{c.Writer}, settings)
	if err != nil && c.Writer.Written() {
		// Breaking the connection is the only way left to tell the client that the file is incomplete.
		slog.Warn("export backup", "error", err)
		panic(http.ErrAbortHandler)
	}
	if err != nil {
		c.Header("Content-Disposition", "")
		abortWithError(c, hub.NewStorageError(err))
	}
}

func (h *handler) PreviewRestore(c *gin.Context) {
	receiveBackup(c, h.Bridge.Backup.Preview)
}

func (h *handler) RestoreBackup(c *gin.Context) {
	receiveBackup(c, func(body io.Reader) (backup.Summary, error) {
		return h.Bridge.Backup.Restore(body, h.getBackupSettings())
	})
}

// getBackupSettings gives keepAwake its default, since only the phone app knows it.
func (h *handler) getBackupSettings() backup.Settings {
	port, _ := h.Network.GetAddress()
	return backup.Settings{Port: port, KeepAwake: true, HadPin: h.Auth.IsPinRequired()}
}

// receiveBackup streams the body to consume, and answers with its summary.
func receiveBackup[Summary any](c *gin.Context, consume func(io.Reader) (Summary, error)) {
	if c.Request.ContentLength > maxBackupBytes {
		abortBackupTooLarge(c)
		return
	}
	body := http.MaxBytesReader(c.Writer, c.Request.Body, maxBackupBytes)
	summary, err := consume(body)
	if err == nil {
		c.JSON(http.StatusOK, summary)
		return
	}
	// A client that is still uploading would see a broken connection, and not the cause.
	if _, readError := io.Copy(io.Discard, body); errors.As(readError, new(*http.MaxBytesError)) {
		abortBackupTooLarge(c)
		return
	}
	abortWithError(c, hub.NewStorageError(err))
}

func abortBackupTooLarge(c *gin.Context) {
	abortWithCode(c, codeBackupTooLarge, "backup file is larger than %d MB", maxBackupBytes>>20)
}

// deadlineWriter fails a download whose client has stopped reading.
type deadlineWriter struct{ http.ResponseWriter }

func (w deadlineWriter) Write(content []byte) (int, error) {
	_ = http.NewResponseController(w.ResponseWriter).SetWriteDeadline(time.Now().Add(exportWriteTimeout))
	return w.ResponseWriter.Write(content)
}
