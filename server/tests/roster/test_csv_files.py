import pytest

from tests.roster.factories import (
    HEADER_LINE,
    build_csv,
    get_import_errors,
    import_roster,
    import_values,
)

ROW = "Omar Hassan,01112345678,Group A,001234"
EXPECTED_VALUES = [("Omar Hassan", "+201112345678", "Group A", "001234")]

EQUIVALENT_FILES = {
    "byte_order_mark": f"\ufeff{HEADER_LINE}\n{ROW}",
    "crlf": f"{HEADER_LINE}\r\n{ROW}\r\n",
    "semicolons": f"{HEADER_LINE}\n{ROW}".replace(",", ";"),
    "tabs": f"{HEADER_LINE}\n{ROW}".replace(",", "\t"),
    "title_with_commas": "Roster, term 1, 2027\n" + f"{HEADER_LINE}\n{ROW}".replace(",", ";"),
    "empty_rows": f"\n,,,\n{HEADER_LINE}\n\n{ROW}\n , ,,\n",
    "letter_case": f"NAME,parent_PHONE,group,cOdE\n{ROW}",
    "arabic_header": f"إسم الطالب,رقم ولى الأمر,المجموعه,الكود\n{ROW}",
    "bilingual_header": f"Name / الاسم,Phone / الهاتف,Group / المجموعة,Code (optional)\n{ROW}",
    "column_order": "Code,Group,Parent's mobile,Student\n001234,Group A,01112345678,Omar Hassan",
    "second_phone_column": f"Phone,{HEADER_LINE}\n01099999999,{ROW}",
    "numbered_empty_row": f"#,{HEADER_LINE}\n1,{ROW}\n2,,,,",
    "repeated_header": f"{HEADER_LINE}\n{ROW}\n{HEADER_LINE}",
    "total_row": f"{HEADER_LINE}\n{ROW}\nTotal,1,,",
    "spacing": f'{HEADER_LINE}\n Omar\u00a0 Hassan\u200f , "0111 234 5678", Group A , 001234 ',
    "arabic_digits": f"{HEADER_LINE}\nOmar Hassan,٠١١١٢٣٤٥٦٧٨,Group A,٠٠١٢٣٤",
    "text_guards": f'{HEADER_LINE}\nOmar Hassan,\'01112345678,Group A,="001234"',
}


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_saved_forms_of_one_roster_give_the_same_student(teacher_client, text):
    assert import_values(teacher_client, text.encode()) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "phone", ["1112345678", "201112345678", "1112345678.0", '"1,112,345,678"', "1.112345678E+09"]
)
def test_phone_saved_as_a_number_is_restored(teacher_client, phone):
    content = build_csv(f"Omar Hassan,{phone},Group A,001234")

    assert import_values(teacher_client, content) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("line", "field", "expected_cause"),
    [
        ("Omar,2.01E+11,A,", "parentPhone", "scientific notation"),
        ("Omar,201112000000,A,", "parentPhone", "rounded by Excel"),
        ("Omar,0111234,A,", "parentPhone", 'not "0111234"'),
        ("Omar,01112345678/01012345678,A,", "parentPhone", "complete phone number"),
        ("Omar,01112345678,A,1234", "code", "leading zeros"),
        ("Omar,01112345678", "group", "empty"),
        ("Omar,01112345678,#REF!,", "group", "formula error"),
        ("???? ???,01112345678,A,", "fullName", "lost its letters"),
        (f"{'x' * 201},01112345678,A,", "fullName", "limit of 200 characters"),
        ("Omar,01112345678,A,,Saturday", "fullName", "more cells than the header"),
    ],
)
def test_bad_cell_is_reported_with_its_cause(teacher_client, line, field, expected_cause):
    errors = get_import_errors(teacher_client, build_csv(line))

    assert expected_cause in errors[f"rows.2.{field}"]


def test_row_numbers_count_titles_empty_rows_and_multiline_cells(teacher_client):
    content = f'Roster\n\n{HEADER_LINE}\n"Omar\nHassan",01112345678,A,\n\nLaila,12,A,'.encode()

    assert list(get_import_errors(teacher_client, content)) == ["rows.6.parentPhone"]


@pytest.mark.parametrize("encoding", ["cp1256", "utf-16"])
def test_other_encoding_is_refused_with_how_to_save(teacher_client, encoding):
    content = f"{HEADER_LINE}\nعمر,01112345678,A,".encode(encoding)

    assert "CSV UTF-8" in get_import_errors(teacher_client, content)["file"]


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("", "Expected a header row"),
        (HEADER_LINE, "No student follows"),
        ("Name,Student phone,Group\nOmar,01112345678,A", 'lacks the columns "Parent phone"'),
        ("Name,Father phone,Mother phone,Group", 'all mean "Parent phone"'),
        (f'{HEADER_LINE}\nOmar,01112345678,"A,\n{ROW}', "Row 2 is not valid CSV"),
    ],
)
def test_bad_file_is_reported_with_its_cause(teacher_client, text, expected_cause):
    assert expected_cause in get_import_errors(teacher_client, text.encode())["file"]


def test_unknown_columns_are_reported_as_ignored(teacher_client):
    content = f"{HEADER_LINE},School\n{ROW},Nile School".encode()

    assert import_roster(teacher_client, content)["ignoredColumns"] == ["School"]
