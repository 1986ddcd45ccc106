"""Limits on a workbook's ZIP archive, which bound the time and memory that openpyxl spends."""

import re
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

MAX_UNCOMPRESSED_BYTES = 32 * 1024 * 1024
# An element of cell data costs 1, because openpyxl streams it.
MAX_XML_COST = 600_000
# Any other element, such as a style or a merged range, becomes an object that stays in memory.
OTHER_ELEMENT_COST = 4
# A row is parsed whole. It has up to 16,384 cells, of up to four elements each.
MAX_ROW_ELEMENT_COUNT = 4 * 16_384

DATA_TAG_PATTERN = re.compile(rb"<(?:\w{1,20}:)?(?:row|c|v|f|is|si|t)[ />]")
ROW_END_PATTERN = re.compile(rb"</(?:\w{1,20}:)?row\s*>")


def is_archive_too_large(content: bytes) -> bool:
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            return True
        parts = [read_member(archive, member) for member in archive.infolist()]
    return (
        sum(map(count_elements, parts)) > MAX_XML_COST
        or sum(map(compute_xml_cost, parts)) > MAX_XML_COST
        or any(map(has_oversized_row, parts))
    )


def read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    """Inflate at most the declared size, so that an understated one fails its checksum."""
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ValueError(f"compress_type {member.compress_type} is not allowed in a workbook")
    with archive.open(member) as file:
        return file.read(member.file_size + 1)


def count_elements(xml: bytes) -> int:
    return xml.count(b"<") - xml.count(b"</")


def compute_xml_cost(xml: bytes) -> int:
    data_count = sum(1 for _ in DATA_TAG_PATTERN.finditer(xml))
    return data_count + OTHER_ELEMENT_COST * (count_elements(xml) - data_count)


def has_oversized_row(xml: bytes) -> bool:
    rows = ROW_END_PATTERN.split(xml, maxsplit=MAX_XML_COST)[:-1]
    return any(count_elements(row) > MAX_ROW_ELEMENT_COUNT for row in rows)
