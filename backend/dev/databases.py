from urllib.parse import urlsplit

import psycopg
from psycopg import sql


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def create_database_if_missing(database_url: str) -> None:
    try:
        _execute_on_server(database_url, sql.SQL("CREATE DATABASE {}"))
    except psycopg.errors.DuplicateDatabase:
        return


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def _execute_on_server(database_url: str, statement: sql.SQL) -> None:
    database_name = urlsplit(database_url).path.lstrip("/")
    with psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True) as admin:
        admin.execute(statement.format(sql.Identifier(database_name)))
