-- +goose Up

-- project_id is '' for a profile that was saved before any project.
CREATE TABLE routing_profiles (
    id            TEXT PRIMARY KEY,
    project_id    TEXT NOT NULL,
    name          TEXT NOT NULL,
    model_id      TEXT NOT NULL,
    patches       TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL
);
CREATE INDEX routing_profiles_by_project ON routing_profiles (project_id);

-- +goose Down
DROP TABLE routing_profiles;
