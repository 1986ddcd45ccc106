"""Numbering of repeated names, such as column headers and informant labels."""

from collections.abc import Callable


class UniqueNames:
    """Appends " (2)", " (3)" and so on to a name whose key is already in use."""

    def __init__(self, *reserved_names: str, create_key: Callable[[str], str] = str) -> None:
        self.create_key = create_key
        self.last_numbers = dict.fromkeys(map(create_key, reserved_names), 1)

    def reserve_name(self, name: str) -> str:
        key, unique_name = self.create_key(name), name
        while self.create_key(unique_name) in self.last_numbers:
            self.last_numbers[key] += 1
            unique_name = f"{name} ({self.last_numbers[key]})"
        self.last_numbers[self.create_key(unique_name)] = 1
        return unique_name
