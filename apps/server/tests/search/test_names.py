import pytest

from daohang.search.names import EXACT, PREFIX, SUBSTRING, NameIndex, fold_name


@pytest.mark.parametrize(
    ("typed", "name"),
    [
        ("台北", "臺北"),
        ("ＴＡＩＰＥＩ", "Taipei"),
        (" 台北　車站 ", "臺北"),
        ("台北火車站", "臺北"),
        ("板橋站", "板橋"),
        ("taipei", "Taipei Main Station"),
        ("su’ao", "Su'ao"),
        ("xin zuo-ying", "Xinzuoying"),
    ],
)
def test_spellings_fold_to_one_name(typed, name):
    assert fold_name(typed) == fold_name(name)


def test_matches_rank_exact_then_prefix_then_substring():
    index = NameIndex([(1, ["北新竹"]), (2, ["新竹"]), (3, ["新竹南"]), (4, ["竹南"])])

    assert index.find_matches("新竹") == {1: SUBSTRING, 2: EXACT, 3: PREFIX}


@pytest.mark.parametrize("query", [" ", "%", ".*", "\n", "\x00"])
def test_query_without_letters_matches_nothing(query):
    assert NameIndex([(1, ["Taipei"]), (2, ["Banqiao"])]).find_matches(query) == {}
