package backup

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"
)

const (
	// directoryName is the directory, inside the data directory, that the phone app lists.
	directoryName     = "backups"
	automaticPrefix   = "before-restore-"
	maxAutomaticCount = 10
)

// writeAutomaticBackup returns nil once a complete file is on the disk. The file never appears half written.
func (s *Service) writeAutomaticBackup(ctx context.Context, head header) error {
	directory := filepath.Join(s.dataDirectory, directoryName)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(s.dataDirectory, temporaryPattern)
	if err != nil {
		return err
	}
	defer discardFile(file)
	if err := errors.Join(s.writeBackup(ctx, file, head), file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write the automatic backup: %w", err)
	}
	name := automaticPrefix + head.CreatedAt.Format("2006-01-02-150405.000") + ".json"
	if err := os.Rename(file.Name(), filepath.Join(directory, name)); err != nil {
		return err
	}
	deleteOldBackups(directory, name)
	syncDirectory(directory)
	return nil
}

// deleteOldBackups keeps the newest automatic backups, and always the one called keptName, in case the clock went back.
func deleteOldBackups(directory, keptName string) {
	entries, _ := os.ReadDir(directory)
	var names []string
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), automaticPrefix) && entry.Name() != keptName {
			names = append(names, entry.Name())
		}
	}
	for _, name := range names[:max(0, len(names)+1-maxAutomaticCount)] {
		_ = os.Remove(filepath.Join(directory, name))
	}
}

// syncDirectory makes a rename survive a power cut, on the systems that can sync a directory.
func syncDirectory(path string) {
	if directory, err := os.Open(path); err == nil {
		_ = directory.Sync()
		_ = directory.Close()
	}
}

// deleteTemporaryFiles removes what a restore left behind when the process was killed.
func deleteTemporaryFiles(directory string) {
	entries, _ := os.ReadDir(directory)
	for _, entry := range entries {
		if isTemporary, _ := filepath.Match(temporaryPattern, entry.Name()); isTemporary {
			_ = os.Remove(filepath.Join(directory, entry.Name()))
		}
	}
}
