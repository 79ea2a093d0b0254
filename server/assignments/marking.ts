const NUMBER = /([1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d+|(?=\.\d))(?:\.(\d+))?/g;

// A space matters only between two letters or between two digits.
const STRAY_SPACE = /(?<!\p{L}|\d) | (?!\p{L}|\d)|(?<=\d) (?=\p{L})|(?<=\p{L}) (?=\d)/gu;

/** Spelt as text, so that long numbers are compared exactly. */
function byValue(_number: string, whole: string, fraction = ''): string {
  return `<${whole.replaceAll(',', '').replace(/^0+/, '')}.${fraction.replace(/0+$/, '')}>`;
}

function plainForm(answer: string): string {
  return answer
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(STRAY_SPACE, '')
    .replace(/^\+(?=[\d.])|(?<=.)\.$/g, '')
    .replace(NUMBER, byValue);
}

/** A fraction is not reduced: "simplify 2/4" must not accept 2/4. */
export function isCorrect(given: string, answer: string): boolean {
  return plainForm(given) === plainForm(answer);
}
