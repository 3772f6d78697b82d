package httpapi

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"longthrow/server/api"
	"longthrow/server/internal/hub"
)

const (
	maxBackupBytes = 128 << 20
	// Each export holds a database connection until its client has read the file.
	maxConcurrentExports = 4
	exportWriteTimeout   = 30 * time.Second
)

// backupService streams backup files. A refusal is a *hub.Error, and a summary
// encodes as the schema BackupSummary.
type backupService interface {
	Export(ctx context.Context, w io.Writer, settings api.BackupSettings) error
	Preview(ctx context.Context, r io.Reader) (summary any, err error)
	Restore(ctx context.Context, r io.Reader) (summary any, err error)
}

// backupState is the part of the handler that only this file uses.
type backupState struct {
	exportCount atomic.Int32
}

// getBackupService answers `unsupported` and returns false while the bridge's service lacks the methods.
func (h *handler) getBackupService(c *gin.Context) (backupService, bool) {
	service, isAvailable := any(h.Bridge.Backup).(backupService)
	if !isAvailable {
		abortWithCode(c, hub.CodeUnsupported, "this build has no backup service")
	}
	return service, isAvailable
}

func (h *handler) ExportBackup(c *gin.Context, params api.ExportBackupParams) {
	service, isAvailable := h.getBackupService(c)
	if !isAvailable {
		return
	}
	defer h.backups.exportCount.Add(-1)
	if h.backups.exportCount.Add(1) > maxConcurrentExports {
		abortWithCode(c, codeRateLimited, "%d backups are already being downloaded", maxConcurrentExports)
		return
	}
	port, _ := h.Network.GetAddress()
	settings := api.BackupSettings{Port: port, KeepAwake: params.KeepAwake == nil || *params.KeepAwake, HadPin: h.Auth.IsPinRequired()}
	c.Header("Content-Type", "application/json; charset=utf-8")
	c.Header("Content-Disposition", `attachment; filename="longthrow-backup.json"`)
	err := service.Export(c.Request.Context(), deadlineWriter{c.Writer}, settings)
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
	if service, isAvailable := h.getBackupService(c); isAvailable {
		receiveBackup(c, service.Preview)
	}
}

func (h *handler) RestoreBackup(c *gin.Context) {
	if service, isAvailable := h.getBackupService(c); isAvailable {
		receiveBackup(c, service.Restore)
	}
}

// receiveBackup streams the body to consume, and answers with its summary.
func receiveBackup[Summary any](c *gin.Context, consume func(context.Context, io.Reader) (Summary, error)) {
	if c.Request.ContentLength > maxBackupBytes {
		abortBackupTooLarge(c)
		return
	}
	body := http.MaxBytesReader(c.Writer, c.Request.Body, maxBackupBytes)
	summary, err := consume(c.Request.Context(), body)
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
