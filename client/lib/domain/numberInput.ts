const DIGIT_GROUPS = /^\d*([.,]\d+)*[.,]?$/;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text) || THOUSANDS_GROUPS.test(text) ? Number(text.replace(/[.,]/g, "")) : null;
}

/** Reads the last separator as the decimal one. Earlier separators must group thousands with the other character. */
function parseDecimal(text: string): number | null {
  const separatorIndex = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  if (separatorIndex < 0) return parseInteger(text);
  const integerText = text.slice(0, separatorIndex);
  if (integerText.includes(text.charAt(separatorIndex))) return null;
  const integer = parseInteger(integerText || "0");
  return integer === null ? null : Number(`${integer}.${text.slice(separatorIndex + 1)}`);
}

/** Removes spaces, `affixPattern` and a trailing separator. Returns null unless digits and separators remain. */
function extractNumberText(text: string, affixPattern: RegExp): string | null {
  const numberText = text.replace(/\s/g, "").replace(affixPattern, "");
  return /\d/.test(numberText) && DIGIT_GROUPS.test(numberText) ? numberText.replace(/[.,]$/, "") : null;
}

function parseGroupedNumber(text: string, affixPattern: RegExp): number | null {
  const numberText = extractNumberText(text, affixPattern);
  const value = numberText === null ? null : (parseInteger(numberText) ?? parseDecimal(numberText));
  return Number.isFinite(value) ? value : null;
}

/** Accepts both languages' separators. A separator before exactly three digits groups thousands. */
export function parseAmount(text: string): number | null {
  return parseGroupedNumber(text, /^(rp\.?|idr)|[.,]-+$/gi);
}

/** Reads like an amount, and rounds to whole kilometers. */
export function parseOdometer(text: string): number | null {
  const kilometers = parseGroupedNumber(text, /km$/i);
  return kilometers === null ? null : Math.round(kilometers);
}

/** Pumps show three decimals, so a single separator is always the decimal one: `32.150` is 32.15. */
export function parseLiters(text: string): number | null {
  const numberText = extractNumberText(text, /l(iters?|tr)?$/i);
  const liters = numberText === null ? null : parseDecimal(numberText);
  return Number.isFinite(liters) ? liters : null;
}
