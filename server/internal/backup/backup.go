// Package backup writes and restores the backup file, streaming it in both directions.
// docs/backup-format.md describes the file.
package backup

import (
	"context"
	"encoding/json"
	"io"
	"maps"
	"time"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/project"
	"longthrow/server/internal/snapshot"
)

// Service makes and restores backups. Its exported methods block, and are for goroutines other than the event loop.
type Service struct {
	hub           *hub.Hub
	repository    Repository
	projects      *project.Service
	dataDirectory string
}

// New returns the service, and deletes the temporary files of an interrupted restore.
func New(h *hub.Hub, repository Repository, projects *project.Service, dataDirectory string) *Service {
	deleteTemporaryFiles(dataDirectory)
	return &Service{hub: h, repository: repository, projects: projects, dataDirectory: dataDirectory}
}

// Export writes a backup of everything that has been acknowledged, and of the open project as it is now.
func (s *Service) Export(ctx context.Context, destination io.Writer, settings Settings) error {
	var head header
	err := s.hub.Loop.Await(func(done func(error)) {
		// A failed save is reported elsewhere, and must not block the backup that a full disk makes urgent.
		s.projects.Save(func(error) {
			head = s.captureHeader(settings)
			done(nil)
		})
	})
	if err != nil {
		return err
	}
	return s.writeBackup(ctx, destination, head)
}

// Preview validates the whole file, and changes nothing.
func (s *Service) Preview(source io.Reader) (Summary, error) {
	file, err := readFile(source, func(int, Record) error { return nil })
	return file.getSummary(), err
}

// Restore validates the whole file, writes an automatic backup that records currentSettings,
// and replaces the stored data in one transaction. It writes nothing to the console.
func (s *Service) Restore(source io.Reader, currentSettings Settings) (Summary, error) {
	staged, err := createStaging(s.dataDirectory)
	if err != nil {
		return Summary{}, err
	}
	defer discardFile(staged.file)
	file, err := readFile(source, staged.addRecord)
	if err != nil {
		return Summary{}, err
	}
	err = s.hub.Loop.Await(func(done func(error)) {
		s.projects.ReplaceAll(func(finish func(error)) { s.replaceData(file, staged, currentSettings, finish) }, done)
	})
	return file.getSummary(), err
}

// replaceData runs on the event loop. One job makes the automatic backup and the
// transaction, so that no save can be acknowledged between them and be in neither.
func (s *Service) replaceData(file *fileReader, staged *staging, currentSettings Settings, done func(error)) {
	previous := s.captureHeader(currentSettings)
	// Encoding a string cannot fail.
	openProjectID, _ := json.Marshal(file.header.OpenProjectID)
	values := map[string]json.RawMessage{hub.ProjectIDPath: openProjectID}
	for path := range previous.Values {
		values[path] = nil
	}
	maps.Copy(values, file.header.Values)
	s.hub.Loop.Offload(func(ctx context.Context) error {
		if err := s.writeAutomaticBackup(ctx, previous); err != nil {
			return err
		}
		return s.repository.ReplaceArchive(ctx, staged.replayRecords(file.getProjectID), values)
	}, func(err error) {
		if err == nil {
			s.adoptValues(values)
			s.hub.NotifyRestored()
		}
		done(err)
	})
}

// adoptValues gives the hub the values that the transaction stored, and keeps those that no backup holds.
func (s *Service) adoptValues(restored map[string]json.RawMessage) {
	values := snapshot.CaptureValues(s.hub, func(path string) bool { return !isBackedUp(path) })
	maps.Copy(values, restored)
	maps.DeleteFunc(values, func(_ string, value json.RawMessage) bool { return value == nil })
	s.hub.Values.Replace(values)
}

func (s *Service) captureHeader(settings Settings) header {
	return header{
		Format: formatName, Version: formatVersion, CreatedAt: time.Now().UTC().Truncate(time.Millisecond), Settings: settings,
		OpenProjectID: s.hub.GetProjectID(), Values: snapshot.CaptureValues(s.hub, isBackedUp),
		LiveMix: s.projects.CaptureLiveMix(), openProject: s.projects.GetOpenProject(),
	}
}

func (s *Service) writeBackup(ctx context.Context, destination io.Writer, head header) error {
	return s.repository.ReadArchive(ctx, func(archive Archive) error { return writeFile(destination, head, archive) })
}
