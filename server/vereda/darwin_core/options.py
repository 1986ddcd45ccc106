"""What an archive discloses. Every default is the most protective choice."""

from dataclasses import dataclass


@dataclass(frozen=True)
class License:
    name: str
    url: str


# The licences that GBIF accepts.
LICENSES = {
    "cc-by-nc": License(
        "Creative Commons Attribution Non Commercial (CC-BY-NC) 4.0 License",
        "http://creativecommons.org/licenses/by-nc/4.0/legalcode",
    ),
    "cc-by": License(
        "Creative Commons Attribution (CC-BY) 4.0 License",
        "http://creativecommons.org/licenses/by/4.0/legalcode",
    ),
    "cc0": License(
        "Public Domain (CC0 1.0)", "http://creativecommons.org/publicdomain/zero/1.0/legalcode"
    ),
}
# Decimal places by option name; None keeps the recorded coordinates.
COORDINATE_DECIMALS = {"10km": 1, "1km": 2, "exact": None}
DEFAULT_COORDINATE_DECIMALS = 1


@dataclass(frozen=True)
class ArchiveOptions:
    coordinate_decimals: int | None = DEFAULT_COORDINATE_DECIMALS
    includes_uses: bool = False
    includes_informants: bool = False
    license: License | None = None

    def describe_withheld(self) -> str:
        """Return the value of `informationWithheld`."""
        subjects = [
            *([] if self.includes_informants else ["informant identities"]),
            *([] if self.includes_uses else ["use notes", "use categories"]),
            "interview answers",
            "photographs",
        ]
        return f"Withheld: {', '.join(subjects)} and recordings."

    def describe_generalizations(self) -> str:
        """Return the value of `dataGeneralizations` for a record that has coordinates."""
        if self.coordinate_decimals is None:
            return ""
        return f"Coordinates rounded to {10**-self.coordinate_decimals} degrees."
