from dataclasses import dataclass


@dataclass(frozen=True)
class AreaMatch:
    area_id: str
    # At least one excerpt of the patient's text, exactly as it was typed.
    quotes: list[str]
