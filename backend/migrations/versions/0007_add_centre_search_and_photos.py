"""Add centre search and photos"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

# Run before the centre indexes are created, which use these functions.
SEARCH_FUNCTIONS = (
    "CREATE EXTENSION IF NOT EXISTS pg_trgm",
    "CREATE EXTENSION IF NOT EXISTS cube",
    r"""
    CREATE FUNCTION fold_text(original text) RETURNS text IMMUTABLE
    RETURN lower(
        regexp_replace(normalize(replace(original, 'ı', 'i'), NFKD), '[\u0300-\u036f]', '', 'g')
        COLLATE "und-x-icu"
    )
    """,
    # Ascending order is the best rating at one decimal, then the most reviews.
    """
    CREATE FUNCTION rank_by_rating(rating_avg float8, review_count integer) RETURNS bigint IMMUTABLE
    RETURN -(round(coalesce(rating_avg, 0)::numeric * 10)::bigint * 1000000000 + review_count)
    """,
    # Cartesian kilometres from the centre of the earth. A chord grows with the surface distance.
    """
    CREATE FUNCTION to_earth_position(lat float8, lng float8) RETURNS cube IMMUTABLE
    RETURN cube(
        ARRAY[6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)]
    )
    """,
)
# Run after the tables are created. Any write to `centre.search_text` rebuilds it.
SEARCH_TRIGGERS = (
    """
    CREATE FUNCTION build_centre_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        NEW.search_text = fold_text(concat_ws(
            ' ', NEW.name, NEW.district, NEW.city,
            (SELECT string_agg(name_tr || ' ' || name_en, ' ')
             FROM treatment_area WHERE id = ANY(NEW.area_ids)),
            (SELECT string_agg(name, ' ')
             FROM service WHERE centre_id = NEW.id AND archived_at IS NULL)
        ));
        RETURN NEW;
    END $$
    """,
    """
    CREATE TRIGGER build_search_text
    BEFORE INSERT OR UPDATE OF name, district, city, area_ids, search_text ON centre
    FOR EACH ROW EXECUTE FUNCTION build_centre_search_text()
    """,
    """
    CREATE FUNCTION reset_search_text_of_service() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE centre SET search_text = '' WHERE id = NEW.centre_id;
        RETURN NULL;
    END $$
    """,
    """
    CREATE TRIGGER reset_search_text AFTER INSERT OR UPDATE OF name, archived_at ON service
    FOR EACH ROW EXECUTE FUNCTION reset_search_text_of_service()
    """,
    """
    CREATE FUNCTION reset_search_text_of_area() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        UPDATE centre SET search_text = '' WHERE area_ids @> ARRAY[NEW.id::text];
        RETURN NULL;
    END $$
    """,
    """
    CREATE TRIGGER reset_search_text AFTER UPDATE ON treatment_area FOR EACH ROW
    WHEN ((OLD.name_tr, OLD.name_en) <> (NEW.name_tr, NEW.name_en))
    EXECUTE FUNCTION reset_search_text_of_area()
    """,
)


def upgrade() -> None:
    for statement in SEARCH_FUNCTIONS:
        op.execute(statement)
    op.alter_column("centre", "city", type_=sa.String(collation="tr-x-icu"))
    op.add_column(
        "centre",
        sa.Column(
            "rating_counts",
            postgresql.ARRAY(sa.Integer()),
            nullable=False,
            server_default="{0,0,0,0,0}",
        ),
    )
    op.add_column(
        "centre", sa.Column("search_text", sa.String(), nullable=False, server_default="")
    )
    rank = sa.text("rank_by_rating(rating_avg, review_count)")
    op.create_index("ix_centre_rank", "centre", [rank, "id"])
    op.create_index("ix_centre_city_rank", "centre", ["city", rank, "id"])
    op.create_index(
        "ix_centre_position",
        "centre",
        [sa.text("to_earth_position(lat, lng)")],
        postgresql_using="gist",
    )
    op.create_index("ix_centre_area_ids", "centre", ["area_ids"], postgresql_using="gin")
    op.create_index(
        "ix_centre_search_text",
        "centre",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_request_target_centre_id_responded_at", "request_target", ["centre_id", "responded_at"]
    )
    op.create_table(
        "centre_photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("centre_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["centre_id"], ["centre.id"], name=op.f("fk_centre_photo_centre_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_centre_photo")),
    )
    op.create_index("ix_centre_photo_centre_id", "centre_photo", ["centre_id"])
    for statement in SEARCH_TRIGGERS:
        op.execute(statement)
    op.execute("UPDATE centre SET search_text = ''")
