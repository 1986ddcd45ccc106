import os
import subprocess
import sys
from pathlib import Path

from tests.support.workbooks import build_row, build_workbook, build_xlsform


def run_check_command(tmp_path, stream):
    """Run the command in a process that has no settings and no database."""
    path = tmp_path / "form.xlsx"
    path.write_bytes(stream.read())
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "vereda", "forms", "check", path],
        cwd=Path(__file__).parents[2],
        env={"PATH": os.environ["PATH"]},
        capture_output=True,
        encoding="utf-8",
    )


def test_check_prints_the_question_count_and_the_report(tmp_path):
    rows = [build_row("select_one parts", "part"), build_row("calculate", "total")]

    result = run_check_command(tmp_path, build_xlsform(rows))

    assert result.stdout.splitlines() == [
        "Questions imported: 1",
        "survey row 3 (total), left out: Calculations are not supported.",
    ]


def test_check_fails_with_the_cause_when_the_file_is_not_an_xlsform(tmp_path):
    result = run_check_command(tmp_path, build_workbook(prices=[["item", "price"]]))

    assert result.returncode == 1
    assert "no sheet named “survey”" in result.stderr
