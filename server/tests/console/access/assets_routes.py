from tests.console.access.table import PUBLIC, Route
from vereda.console.subjects import list_subject_directories


def create_asset_route(static_directory):
    filename = next(static_directory.rglob("*.*")).relative_to(static_directory).as_posix()
    endpoint = f"{static_directory.parent.name}_assets.static"
    return Route(endpoint, "GET", PUBLIC, lambda _: {"filename": filename})


ROUTES = [
    create_asset_route(directory / "static")
    for directory in list_subject_directories()
    if (directory / "static").is_dir()
]
