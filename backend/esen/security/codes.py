import asyncio
import hashlib
import re
import secrets

from passlib.hash import bcrypt

# Excludes characters that are confused when read aloud or typed: 0, O, 1, I, L.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def hash_sign_in_code(code: str, rounds: int) -> str:
    return await asyncio.to_thread(bcrypt.using(rounds=rounds).hash, code)


async def verify_sign_in_code(code: str, code_hash: str) -> bool:
    return await asyncio.to_thread(bcrypt.verify, code, code_hash)


def generate_invite_code() -> str:
    groups = ("".join(secrets.choice(INVITE_ALPHABET) for _ in range(4)) for _ in range(3))
    return "-".join(groups)


def hash_invite_code(code: str) -> str:
    """Ignores case, spaces and hyphens. Unsalted, so that an invite is found by its hash."""
    return hashlib.sha256(re.sub(r"[\s-]", "", code).upper().encode()).hexdigest()
