-- +goose Up

-- State that the bridge keeps and the console does not, as JSON by state path.
CREATE TABLE stored_values (
    path  TEXT PRIMARY KEY,
    value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sessions (
    id           TEXT PRIMARY KEY,
    token_hash   TEXT NOT NULL UNIQUE,
    role         TEXT NOT NULL CHECK (role IN ('engineer', 'musician')),
    address      TEXT NOT NULL,
    last_used_ms INTEGER NOT NULL
);

-- One row. The PIN's hash is never stored here.
CREATE TABLE pin_state (
    id              INTEGER PRIMARY KEY CHECK (id = 1),
    is_required     BOOLEAN NOT NULL,
    failure_count   INTEGER NOT NULL,
    locked_until_ms INTEGER NOT NULL
);
INSERT INTO pin_state VALUES (1, FALSE, 0, 0);

-- +goose Down
DROP TABLE pin_state;
DROP TABLE sessions;
DROP TABLE stored_values;
