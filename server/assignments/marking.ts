// ".5" is a number, but not in "No.5".
const DECIMAL = String.raw`\d+|(?<!\p{L})(?=\.\d)`;
const WITH_THOUSANDS = String.raw`[1-9]\d{0,2}(?:,\d{3})+(?!\d)|${DECIMAL}`;

// "90,180" may be one number or two, so answers are compared under each reading.
const NUMBER_READINGS = [WITH_THOUSANDS, DECIMAL].map(
  (whole) => new RegExp(String.raw`(${whole})(?:\.(\d+))?`, 'gu'),
);

// Once numbers are bracketed, a space matters only between two letters.
const STRAY_SPACE = /(?<!\p{L}) | (?!\p{L})/gu;

/** Spelt as text, so that long numbers are compared exactly. */
function byValue(_number: string, whole: string, fraction = ''): string {
  return `<${whole.replaceAll(',', '').replace(/^0+/, '')}.${fraction.replace(/0+$/, '')}>`;
}

function plainForm(answer: string, number: RegExp): string {
  return answer
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(number, byValue)
    .replace(/\s+/g, ' ')
    .replace(STRAY_SPACE, '')
    .replace(/^\+(?=<)|(?<=.)\.$/g, '');
}

/** A fraction is not reduced: "simplify 2/4" must not accept 2/4. */
export function isCorrect(given: string, answer: string): boolean {
  return NUMBER_READINGS.some((number) => plainForm(given, number) === plainForm(answer, number));
}
