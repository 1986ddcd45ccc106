import pytest

from tests.support.workbooks import build_workbook

USE_TABLE = "informant,sp_name,food,medicine\nA,Piper,1,1\nB,Piper,0,1\nB,Ruta,0,1\nC,Ruta,0,0\n"
SPECIES_OUTPUT = (
    "sp_name,UR,FC,NU,RFC,CI,UV,RI,CV\n"
    "Piper,3,2,2,0.6666666667,1.0,1.0,1.0,0.6666666667\n"
    "Ruta,1,1,1,0.3333333333,0.3333333333,0.3333333333,0.5,0.0555555556\n"
)


@pytest.fixture
def run_compute(app, tmp_path):
    def run_command(content, *options):
        path = tmp_path / "uses"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return app.test_cli_runner().invoke(args=["indices", "compute", str(path), *options])

    return run_command


def test_compute_prints_the_species_table_by_default(run_compute):
    assert run_compute(USE_TABLE).output == SPECIES_OUTPUT


def test_compute_prints_the_fidelity_table(run_compute):
    assert run_compute(USE_TABLE, "--table", "fidelity").output.splitlines() == [
        "sp_name,use_category,FL",
        "Piper,food,50.0",
        "Piper,medicine,100.0",
        "Ruta,medicine,100.0",
    ]


def test_compute_prints_an_undefined_consensus_as_an_empty_cell(run_compute):
    assert run_compute(USE_TABLE, "--table", "consensus").output.splitlines() == [
        "use_category,Nur,Nt,ICF",
        "food,1,1,",
        "medicine,3,2,0.5",
    ]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(USE_TABLE + "A,Piper,1,0\n", id="repeated row"),
        pytest.param(USE_TABLE + "a ,PIPER,1,0\n", id="other case"),
        pytest.param(USE_TABLE.replace("A,Piper,1,1", "A,Piper,3,1.0"), id="count above 1"),
        pytest.param(USE_TABLE.replace(",1", ",x").replace(",0", ","), id="marks and blanks"),
        pytest.param("Survey 2026\n\n" + USE_TABLE.replace(",", ";"), id="title and semicolons"),
        pytest.param(
            "".join(f"{index or ''},{line}\n" for index, line in enumerate(USE_TABLE.split())),
            id="row names from R",
        ),
    ],
)
def test_compute_prints_the_same_table_for_another_spelling(run_compute, content):
    assert run_compute(content).output == SPECIES_OUTPUT


def test_compute_reads_a_workbook(run_compute):
    workbook = build_workbook(uses=[line.split(",") for line in USE_TABLE.split()])

    assert run_compute(workbook.read()).output == SPECIES_OUTPUT


def test_compute_ignores_and_names_a_column_of_notes(run_compute):
    result = run_compute(
        USE_TABLE.replace("medicine\nA,Piper,1,1", "medicine,notes\nA,Piper,1,1,tea")
    )

    assert result.stdout == SPECIES_OUTPUT
    assert "Ignored the column 'notes'" in result.stderr


def test_compute_escapes_a_name_that_is_a_formula(run_compute):
    assert "\n'=1+1,1," in run_compute("informant,sp_name,food\nA,=1+1,1\n").output


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("name,food\nPiper,1\n", "No header row has the columns"),
        ("informant,sp_name\nA,Piper\n", "no use category column"),
        ("informant,sp_name,food\n", "no rows under its header"),
        ("informant,sp_name,food,food\nA,Piper,1,1\n", "'food' appears twice"),
        ("informant,sp_name,,food\nA,Piper,1,1\n", "column 3 has no name"),
        (USE_TABLE + "D,Ruta,NA,0\n", "Row 6: the column 'food' holds 'NA'"),
        (USE_TABLE + "D,Ruta,-1,0\n", "Row 6: the column 'food' holds '-1'"),
        (USE_TABLE + ",Ruta,1,0\n", "Row 6: 'informant' has no letter or digit"),
        (USE_TABLE + "Source: field notes\n", "Row 6: 'sp_name' is empty"),
        (USE_TABLE + "Total,,1,3\n", "Row 6: 'sp_name' is empty"),
    ],
)
def test_compute_fails_with_the_cause_for_an_invalid_table(run_compute, content, expected_message):
    result = run_compute(content)

    assert result.exit_code == 1
    assert expected_message in result.output
