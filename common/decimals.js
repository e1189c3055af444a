import { convertArabicDigits } from "./text.js";

const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER_BY_SEPARATOR = {
  ",": /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ".": /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

function removeGroupSeparators(text, locale) {
  const separator = /[.,]/.exec(new Intl.NumberFormat(locale).format(1_000_000))?.[0];
  return GROUPED_NUMBER_BY_SEPARATOR[separator]?.test(text) ? text.split(separator).join("") : text;
}

/**
 * Parses `text` as typed in `locale`, or returns undefined. Comma and point both mark decimals,
 * since keypads offer either, unless the text is grouped in thousands as `locale` writes them.
 */
export function parseDecimal(text, locale) {
  const latinText = convertArabicDigits(text).replace("٫", ".").replace(/\s/g, "");
  const numberText = removeGroupSeparators(latinText, locale).replace(",", ".");
  return DECIMAL_NUMBER.test(numberText) ? Number(numberText) : undefined;
}

/** Formats `value` for `locale` without rounding or grouping, as `parseDecimal` reads it. */
export function formatDecimal(value, locale) {
  const options = { useGrouping: false, maximumSignificantDigits: 15 };
  return new Intl.NumberFormat(locale, options).format(value);
}
