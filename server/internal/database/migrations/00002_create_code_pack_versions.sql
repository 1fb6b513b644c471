-- +goose Up
CREATE TABLE code_pack_versions (
    pack_id        text COLLATE "C" NOT NULL,
    version        text        NOT NULL,
    -- 2027.10 becomes {2027,10}, which sorts after {2027,9}.
    version_parts  integer[]   GENERATED ALWAYS AS (string_to_array(version, '.')::integer[]) STORED,
    format_version integer     NOT NULL,
    name           text        NOT NULL,
    change_summary text        NOT NULL,
    -- json, unlike jsonb, preserves the bytes that content_hash was computed from.
    document       json        NOT NULL,
    content_hash   text        NOT NULL,
    published_by   uuid        NOT NULL REFERENCES publishers,
    published_at   timestamptz NOT NULL DEFAULT now(),
    withdrawn_by   uuid        REFERENCES publishers,
    withdrawn_at   timestamptz,
    PRIMARY KEY (pack_id, version),
    CHECK ((withdrawn_by IS NULL) = (withdrawn_at IS NULL))
);

CREATE INDEX code_pack_versions_latest
    ON code_pack_versions (pack_id, version_parts DESC)
    WHERE withdrawn_at IS NULL;

-- +goose Down
DROP TABLE code_pack_versions;
