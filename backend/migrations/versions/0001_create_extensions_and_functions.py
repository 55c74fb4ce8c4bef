"""Create the extensions and functions that indexes use"""

from alembic import op

revision = "0001"
down_revision = None

STATEMENTS = (
    "CREATE EXTENSION IF NOT EXISTS btree_gist",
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


def upgrade() -> None:
    for statement in STATEMENTS:
        op.execute(statement)
