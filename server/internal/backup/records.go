package backup

import (
	"errors"
	"fmt"
	"time"

	"longthrow/server/internal/hub"
	"longthrow/server/internal/monitor"
	"longthrow/server/internal/project"
	"longthrow/server/internal/recorder"
	"longthrow/server/internal/routing"
	"longthrow/server/internal/scene"
	"longthrow/server/internal/snapshot"
)

const (
	maxIDLength = 64
	// maxYear is the last that JSON can carry, so a later time could be restored but not backed up again.
	maxYear = 9999
)

type recordID struct{ kind, id string }

// recordInfo is what every kind of record is checked for, and named by in an error.
type recordInfo struct {
	kind, id, name string
	time           time.Time
}

func (r *fileReader) readProject() error {
	var record project.Project
	var markers []fileMarker
	targets := map[string]any{
		"id": &record.ID, "name": &record.Name, "updatedAt": &record.UpdatedAt, "songKey": &record.SongKey, "songName": &record.SongName,
		"mix": &record.Mix, "routing": &record.Routing, "vTracks": &record.VTracks, "markers": &markers, "layout": &record.Layout,
	}
	index := len(r.projects)
	location := fmt.Sprintf("projects[%d]", index)
	err := r.stream.readObject(location, func(key string) error {
		if target := targets[key]; target != nil {
			return r.stream.readValue(location+"."+key, target)
		}
		return r.readRecords(index, key)
	})
	if err != nil {
		return err
	}
	if record.Markers, err = convertMarkers(markers); err != nil {
		return newContentError("%s.%w", location, err)
	}
	r.projects = append(r.projects, record.Summary)
	r.usage.ProjectCount++
	return r.acceptRecord(index, Record{Project: &record}, recordInfo{"project", record.ID, record.Name, record.UpdatedAt}, record.Validate())
}

// fileMarker tells a missing time from the start of the song.
type fileMarker struct {
	Seconds *float64 `json:"seconds"`
	Name    string   `json:"name"`
}

func convertMarkers(markers []fileMarker) ([]recorder.Marker, error) {
	converted := make([]recorder.Marker, len(markers))
	for index, marker := range markers {
		if marker.Seconds == nil {
			return nil, fmt.Errorf("markers[%d].seconds is missing", index)
		}
		converted[index] = recorder.Marker{Seconds: *marker.Seconds, Name: marker.Name}
	}
	return converted, nil
}

// readRecords reads one of a project's lists, and skips the value of any other key.
func (r *fileReader) readRecords(projectIndex int, key string) error {
	readRecord := map[string]func(int) error{"scenes": r.readScene, "routingProfiles": r.readRoutingProfile, "monitorMixes": r.readMonitorMix}[key]
	if readRecord == nil {
		return r.stream.skipValue()
	}
	return r.stream.readArray(key, func() error { return readRecord(projectIndex) })
}

func (r *fileReader) readScene(projectIndex int) error {
	var decoded struct {
		scene.Summary
		Snapshot *snapshot.Snapshot `json:"snapshot"`
	}
	if err := r.stream.readValue("a scene", &decoded); err != nil {
		return err
	}
	if decoded.Snapshot == nil {
		return newContentError("scene %.60q has no snapshot", decoded.Name)
	}
	if decoded.AutomaticReason == "" {
		r.usage.SceneCount++
	} else if r.automaticSceneCount++; r.automaticSceneCount > scene.MaxAutomaticCount {
		return newContentError("the file has more than %d automatic scenes", scene.MaxAutomaticCount)
	}
	record := scene.Scene{Summary: decoded.Summary}
	err := errors.Join(record.Validate(), decoded.Snapshot.Validate(snapshot.KindMix), record.SetSnapshot(*decoded.Snapshot))
	return r.acceptRecord(projectIndex, Record{Scene: &record}, recordInfo{"scene", record.ID, record.Name, record.CreatedAt}, err)
}

// acceptLiveMix runs once the header has been read, because the scene takes the file's time.
func (r *fileReader) acceptLiveMix() error {
	mix := r.header.LiveMix
	if mix == nil {
		return nil
	}
	record := scene.NewAutomaticScene(scene.ReasonBackup, r.header.CreatedAt)
	err := errors.Join(mix.Validate(snapshot.KindMix), record.SetSnapshot(*mix))
	return r.acceptRecord(unassignedIndex, Record{Scene: &record}, recordInfo{"scene", record.ID, record.Name, record.CreatedAt}, err)
}

func (r *fileReader) readRoutingProfile(projectIndex int) error {
	var record routing.Profile
	if err := r.stream.readValue("a routing profile", &record); err != nil {
		return err
	}
	r.usage.RoutingProfileCount++
	info := recordInfo{"routing profile", record.ID, record.Name, record.CreatedAt}
	return r.acceptRecord(projectIndex, Record{RoutingProfile: &record}, info, record.Validate())
}

func (r *fileReader) readMonitorMix(projectIndex int) error {
	var record monitor.Mix
	if err := r.stream.readValue("a monitor mix", &record); err != nil {
		return err
	}
	r.usage.MonitorMixOwners = append(r.usage.MonitorMixOwners, record.Owner)
	info := recordInfo{"monitor mix", record.ID, record.Name, record.SavedAt}
	return r.acceptRecord(projectIndex, Record{MonitorMix: &record}, info, record.Validate())
}

// acceptRecord passes record to the sink, unless validationError, its id, its time or a limit refuses it.
func (r *fileReader) acceptRecord(projectIndex int, record Record, info recordInfo, validationError error) error {
	id := recordID{info.kind, info.id}
	limitError, isOverLimit := errors.AsType[*hub.Error](r.usage.Check())
	switch year := info.time.UTC().Year(); {
	case validationError != nil:
		// %v keeps the code of a wrapped hub.Error from passing for the file's.
		return newContentError("%s %.60q: %v", info.kind, info.name, validationError)
	case info.id == "" || len(info.id) > maxIDLength:
		return newContentError("%s %q: id must have 1 to %d bytes", info.kind, info.name, maxIDLength)
	case r.seenIDs[id]:
		return newContentError("%s %q: id %q appears twice", info.kind, info.name, info.id)
	case year < 0 || year > maxYear:
		return newContentError("%s %q: year %d is out of range", info.kind, info.name, year)
	case isOverLimit:
		return newContentError("the file has too many records: %s", limitError.Message)
	}
	r.seenIDs[id] = true
	return r.sink(projectIndex, record)
}
