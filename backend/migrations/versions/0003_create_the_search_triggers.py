"""Create the triggers that maintain centre.search_text"""

from alembic import op

revision = "0003"
down_revision = "0002"

# Any write to `centre.search_text` rebuilds it.
STATEMENTS = (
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
    for statement in STATEMENTS:
        op.execute(statement)
