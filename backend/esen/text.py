import unicodedata


def fold_text(text: str) -> str:
    """Removes case and diacritics, and maps Turkish İ, I and ı to i."""
    decomposed = unicodedata.normalize("NFKD", text.replace("ı", "i")).casefold()
    return "".join(letter for letter in decomposed if not unicodedata.combining(letter))
