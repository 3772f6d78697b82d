package backup

import (
	"encoding/json"
	"errors"
	"io"
	"math"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/project"
)

// unassignedIndex is the project index of the records that belong to no project.
const unassignedIndex = -1

// recordSink receives each valid record. A project's records may come before the project, so they name it by its index.
type recordSink func(projectIndex int, record Record) error

// fileReader validates a backup as it streams past, with its keys in any order.
type fileReader struct {
	stream *stream
	sink   recordSink

	header   header
	projects []project.Summary
	usage    project.Usage

	automaticSceneCount int
	seenKeys            map[string]bool
	hasUnknownKey       bool
	seenIDs             map[recordID]bool
	// firstContentError is held back until the version is known, since a newer file may differ in any way.
	firstContentError error
}

// readFile passes the file's records to sink. It refuses a file with one of the package's
// codes; any other error is that of source or sink. sink may have received records by then.
func readFile(source io.Reader, sink recordSink) (*fileReader, error) {
	r := &fileReader{stream: newStream(source), sink: sink, seenKeys: map[string]bool{}, seenIDs: map[recordID]bool{}}
	err := r.stream.readObject("the file", r.readMemberOrSkip)
	if err == nil {
		err = r.stream.readEnd()
	}
	if err == nil {
		err = r.firstContentError
	}
	if err == nil {
		err = r.validateHeader()
	}
	if err == nil {
		err = r.acceptLiveMix()
	}
	return r, r.convertToRefusal(err)
}

func (r *fileReader) readMemberOrSkip(key string) error {
	err := r.readMember(key)
	if errors.As(err, new(contentError)) {
		if r.firstContentError == nil {
			r.firstContentError = err
		}
		if r.isBackup() && r.header.Version != 0 {
			return r.firstContentError
		}
		return r.stream.skipToDepth(1)
	}
	if err == nil && r.isBackup() && r.header.Version > formatVersion {
		return newContentError("version %d is unknown", r.header.Version)
	}
	return err
}

func (r *fileReader) readMember(key string) error {
	targets := map[string]any{
		"format": &r.header.Format, "version": &r.header.Version, "createdAt": &r.header.CreatedAt,
		"settings": &r.header.Settings, "openProjectId": &r.header.OpenProjectID, "values": &r.header.Values, "liveMix": &r.header.LiveMix,
	}
	if targets[key] == nil && key != "unassigned" && key != "projects" {
		r.hasUnknownKey = true
		return r.stream.skipValue()
	}
	if r.seenKeys[key] {
		return errors.Join(r.stream.skipValue(), newContentError("%s appears twice", key))
	}
	r.seenKeys[key] = true
	switch key {
	case "unassigned":
		return r.stream.readObject(key, func(key string) error { return r.readRecords(unassignedIndex, key) })
	case "projects":
		return r.stream.readArray(key, r.readProject)
	default:
		return r.stream.readValue(key, targets[key])
	}
}

// isBackup reports whether the file names our format, or else has every required member.
func (r *fileReader) isBackup() bool {
	if r.seenKeys["format"] {
		return r.header.Format == formatName
	}
	return r.findMissingKey() == ""
}

// mayBeBackup reports whether a file that broke off has shown no sign of being something else.
func (r *fileReader) mayBeBackup() bool {
	return r.isBackup() || r.header.Format == "" && !r.hasUnknownKey && r.firstContentError == nil
}

func (r *fileReader) findMissingKey() string {
	for _, key := range []string{"version", "createdAt", "settings", "projects"} {
		if !r.seenKeys[key] {
			return key
		}
	}
	return ""
}

func (r *fileReader) validateHeader() error {
	switch missingKey, port := r.findMissingKey(), r.header.Settings.Port; {
	case !r.isBackup():
		return newContentError("format is %.40q", r.header.Format)
	case missingKey != "":
		return newContentError("%s is missing", missingKey)
	case r.header.Version != formatVersion:
		return newContentError("version %d is unknown", r.header.Version)
	case port < 0 || port > math.MaxUint16:
		return newContentError("settings.port is %d, expected at most %d", port, math.MaxUint16)
	}
	for path, value := range r.header.Values {
		if err := validateValue(path, value); err != nil {
			return newContentError("values: %w", err)
		}
	}
	return nil
}

func (r *fileReader) convertToRefusal(err error) error {
	syntaxError, isSyntaxError := errors.AsType[*json.SyntaxError](err)
	isCutOff := errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
	isMalformed := isSyntaxError || errors.Is(err, errValueTooLarge) || errors.Is(err, errTooDeep) || errors.Is(err, errTrailingData)
	switch {
	case !isCutOff && !isMalformed && !errors.As(err, new(contentError)):
		return err
	case r.isBackup() && r.header.Version > formatVersion:
		return hub.NewError(CodeNewerVersion, "the file has version %d, and this release reads up to version %d", r.header.Version, formatVersion)
	case isCutOff && r.mayBeBackup():
		return hub.NewError(CodeTruncated, "the file ends before the backup is complete")
	case !r.isBackup() && (!isMalformed || len(r.seenKeys) == 0 || !r.mayBeBackup()):
		return hub.NewError(CodeForeign, "the file is not a Longthrow backup")
	case isSyntaxError:
		return hub.NewError(CodeInvalid, "the record after byte %d is not valid JSON: %v", r.stream.decoder.InputOffset(), syntaxError)
	default:
		return hub.NewError(CodeInvalid, "%v", err)
	}
}

func (r *fileReader) getSummary() Summary {
	summary := Summary{
		Version: r.header.Version, CreatedAt: r.header.CreatedAt, Settings: r.header.Settings, ProjectNames: []string{},
		ProjectCount: r.usage.ProjectCount, SceneCount: r.usage.SceneCount,
		RoutingProfileCount: r.usage.RoutingProfileCount, MonitorMixCount: len(r.usage.MonitorMixOwners),
	}
	for _, record := range r.projects {
		summary.ProjectNames = append(summary.ProjectNames, record.Name)
	}
	return summary
}

// getProjectID returns the id of the project at index. Unassigned records join the open project, if there is one.
func (r *fileReader) getProjectID(index int) string {
	if index != unassignedIndex {
		return r.projects[index].ID
	}
	if r.seenIDs[recordID{"project", r.header.OpenProjectID}] {
		return r.header.OpenProjectID
	}
	if len(r.projects) > 0 {
		return r.projects[0].ID
	}
	return ""
}
