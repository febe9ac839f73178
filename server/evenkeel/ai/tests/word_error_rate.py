"""Word error rate after normalizing case, punctuation and numerals."""

import re

UNITS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen"
)
TENS = "zero ten twenty thirty forty fifty sixty seventy eighty ninety"


def spell_number(number):
    if number < 20:
        return UNITS.split()[number]
    if number < 100:
        head, remainder = TENS.split()[number // 10], number % 10
    else:
        head, remainder = f"{spell_number(number // 100)} hundred", number % 100
    return f"{head} {spell_number(remainder)}" if remainder else head


def normalize_transcript(text):
    text = re.sub(r"\$(\d+)", r"\1 dollars", text.lower())
    text = re.sub(r"\d+", lambda match: f" {spell_number(int(match[0]))} ", text)
    text = re.sub(r"\ba hundred\b", "one hundred", text).replace("hundred and ", "hundred ")
    return " ".join(re.findall(r"\w+", re.sub(r"['’]", "", text)))


def count_word_errors(expected_words, actual_words):
    """Return the Levenshtein distance between two lists of words."""
    row = list(range(len(actual_words) + 1))
    for expected_word in expected_words:
        previous_row, row = row, [row[0] + 1]
        for index, actual_word in enumerate(actual_words):
            substitution_cost = previous_row[index] + (expected_word != actual_word)
            row.append(min(substitution_cost, previous_row[index + 1] + 1, row[index] + 1))
    return row[-1]


def compute_word_error_rate(transcript_pairs):
    """Return the errors per expected word over (expected, actual) pairs."""
    error_count = word_count = 0
    for expected, actual in transcript_pairs:
        expected_words = normalize_transcript(expected).split()
        error_count += count_word_errors(expected_words, normalize_transcript(actual).split())
        word_count += len(expected_words)
    return error_count / word_count
