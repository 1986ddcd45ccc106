"""The text that explains an archive to someone who has never seen Vereda."""

from flask_babel import gettext, ngettext

from vereda.console.formatting import format_utc_datetime
from vereda.exports.models import Export


def build_readme(export: Export, lost_count: int) -> str:
    contents = {
        "codebook.csv": gettext("The meaning of every column"),
        "interviews/": gettext("A table for each form, with a row for each interview"),
        "plant_records.*": gettext("The plant records, as a table and as map points"),
        "corrections.csv": gettext("The original of each corrected value"),
        "forms/": gettext("Each version of each form, with its consent text and conditions"),
        "media/, media.csv": gettext("The original photos and recordings, and their list"),
        "recording_positions.csv": gettext("The moment of each answer in its recording"),
    }
    paragraphs = [
        f"{export.project.name}\nVereda, {format_utc_datetime(export.created_at)}",
        "\n".join(f"{path:<25}{description}" for path, description in contents.items()),
        gettext(
            "The tables are UTF-8. Text that a spreadsheet would turn into a formula, a date or "
            "a number starts with an apostrophe; remove one leading apostrophe to get it back."
        ),
        gettext(
            "This archive holds personal data. Keep it private, and delete it if an informant "
            "withdraws."
        ),
    ]
    if export.author_id:
        name = export.requested_by.display_name
        paragraphs.append(gettext("Only what %(name)s sent", name=name))
    if lost_count:
        paragraphs.append(
            ngettext(
                "%(num)d file is missing from the server’s storage. See media.csv.",
                "%(num)d files are missing from the server’s storage. See media.csv.",
                lost_count,
            )
        )
    return "\n\n".join(paragraphs) + "\n"
