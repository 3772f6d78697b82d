-- +goose Up

-- Musicians' saved headphone mixes. project_id is '' for a mix saved before any project was opened.
CREATE TABLE monitor_mixes (
    id          TEXT PRIMARY KEY,
    project_id  TEXT NOT NULL,
    owner       TEXT NOT NULL,
    name        TEXT NOT NULL,
    aux_bus_id  INTEGER NOT NULL,
    saved_at_ms INTEGER NOT NULL,
    -- JSON: levels, trims and each channel's base.
    balance     TEXT NOT NULL
);
CREATE INDEX monitor_mixes_project_id ON monitor_mixes (project_id);

-- +goose Down
DROP TABLE monitor_mixes;
