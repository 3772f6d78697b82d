package backup

import (
	"bufio"
	"encoding/json"
	"errors"
	"io"
	"iter"
	"os"
)

// temporaryPattern names the files that exist only during a restore.
const temporaryPattern = "restore-*.tmp"

// staging holds an upload's valid records on the disk, so that the transaction starts only for a file that is valid to its end.
type staging struct {
	file   *os.File
	writer *bufio.Writer
}

type stagedRecord struct {
	ProjectIndex int
	Record
}

func createStaging(directory string) (*staging, error) {
	file, err := os.CreateTemp(directory, temporaryPattern)
	if err != nil {
		return nil, err
	}
	return &staging{file: file, writer: bufio.NewWriterSize(file, fileBufferSize)}, nil
}

func (s *staging) addRecord(projectIndex int, record Record) error {
	return json.NewEncoder(s.writer).Encode(stagedRecord{projectIndex, record})
}

// replayRecords yields the records in the order of the file, each with its project's id.
func (s *staging) replayRecords(getProjectID func(index int) string) iter.Seq2[Record, error] {
	return func(yield func(Record, error) bool) {
		flushError := s.writer.Flush()
		_, seekError := s.file.Seek(0, io.SeekStart)
		if err := errors.Join(flushError, seekError); err != nil {
			yield(Record{}, err)
			return
		}
		decoder := json.NewDecoder(s.file)
		for {
			var staged stagedRecord
			err := decoder.Decode(&staged)
			if errors.Is(err, io.EOF) {
				return
			}
			if err == nil {
				staged.setProjectID(getProjectID(staged.ProjectIndex))
			}
			if !yield(staged.Record, err) || err != nil {
				return
			}
		}
	}
}

func (r Record) setProjectID(id string) {
	switch {
	case r.Scene != nil:
		r.Scene.ProjectID = id
	case r.RoutingProfile != nil:
		r.RoutingProfile.ProjectID = id
	case r.MonitorMix != nil:
		r.MonitorMix.ProjectID = id
	}
}

// discardFile closes and deletes a temporary file. The next start deletes one that remains.
func discardFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}
