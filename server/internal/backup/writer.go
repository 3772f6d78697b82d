package backup

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"

	"longthrow/server/internal/project"
)

const fileBufferSize = 32 << 10

// fileWriter streams a backup with one record on each line. After a write has failed, every later one fails too.
type fileWriter struct {
	*bufio.Writer
	archive     Archive
	openProject *project.Project
}

func writeFile(destination io.Writer, head header, archive Archive) error {
	w := fileWriter{bufio.NewWriterSize(destination, fileBufferSize), archive, head.openProject}
	if err := w.openObject(head); err != nil {
		return err
	}
	w.writeText("\"unassigned\":{")
	if err := w.writeProjectRecords(""); err != nil {
		return err
	}
	w.writeText("},\n")
	if err := writeArray(w, "projects", archive.VisitProjects, w.writeProject); err != nil {
		return err
	}
	w.writeText("}\n")
	return w.Flush()
}

func (w fileWriter) writeProject(record project.Project) error {
	if w.openProject != nil && w.openProject.ID == record.ID {
		record = *w.openProject
	}
	if err := w.openObject(record); err != nil {
		return err
	}
	err := w.writeProjectRecords(record.ID)
	w.writeText("}")
	return err
}

func (w fileWriter) writeProjectRecords(projectID string) error {
	if err := writeRecords(w, "scenes", projectID, w.archive.VisitScenes); err != nil {
		return err
	}
	w.writeText(",\n")
	if err := writeRecords(w, "routingProfiles", projectID, w.archive.VisitRoutingProfiles); err != nil {
		return err
	}
	w.writeText(",\n")
	return writeRecords(w, "monitorMixes", projectID, w.archive.VisitMonitorMixes)
}

func writeRecords[T any](w fileWriter, key, projectID string, visitAll func(string, func(T) error) error) error {
	visitInProject := func(visit func(T) error) error { return visitAll(projectID, visit) }
	return writeArray(w, key, visitInProject, func(record T) error {
		encoded, err := json.Marshal(record)
		if err == nil {
			_, err = w.Write(encoded)
		}
		return err
	})
}

func writeArray[T any](w fileWriter, key string, visitAll func(func(T) error) error, writeElement func(T) error) error {
	w.writeText(`"` + key + `":[`)
	separator := "\n"
	err := visitAll(func(element T) error {
		w.writeText(separator)
		separator = ",\n"
		return writeElement(element)
	})
	w.writeText("]")
	return err
}

// openObject writes the members of object, and leaves it open for more.
func (w fileWriter) openObject(object any) error {
	encoded, err := json.Marshal(object)
	if err == nil {
		_, err = w.Write(append(bytes.TrimSuffix(encoded, []byte("}")), ",\n"...))
	}
	return err
}

// writeText leaves its error to the next checked write.
func (w fileWriter) writeText(text string) {
	_, _ = w.WriteString(text)
}
