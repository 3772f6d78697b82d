-- +goose Up

CREATE TABLE projects (
    id            TEXT PRIMARY KEY,
    name          TEXT NOT NULL,
    song_key      TEXT NOT NULL,
    song_name     TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    -- JSON: mix, routing, V-Tracks, markers, names and groups. It is last, so that a list does not read it.
    content       TEXT NOT NULL
);

-- project_id is '' for a scene that was stored before any project.
CREATE TABLE scenes (
    id               TEXT PRIMARY KEY,
    project_id       TEXT NOT NULL,
    position         INTEGER NOT NULL,
    name             TEXT NOT NULL,
    model_id         TEXT NOT NULL,
    -- '' for a scene that the engineer stored.
    automatic_reason TEXT NOT NULL,
    created_at_ms    INTEGER NOT NULL,
    -- JSON. It is last, so that a list does not read it.
    snapshot         TEXT NOT NULL
);
CREATE INDEX scenes_by_project ON scenes (project_id, position);
CREATE INDEX scenes_by_automatic_reason ON scenes (automatic_reason, created_at_ms);

-- +goose Down
DROP TABLE scenes;
DROP TABLE projects;
