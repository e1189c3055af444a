import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { LANGUAGES } from "../../common/languages.js";
import { LOCALE_LOADERS } from "../../src/locales/index.js";

const LANGUAGE_CODES = LANGUAGES.map((language) => language.code);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

function flattenBundle(bundle, prefix = "") {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenBundle(value, `${prefix}${key}.`),
  );
}

function readTexts(language) {
  return new Map(flattenBundle(JSON.parse(readFileSync(`src/locales/${language}.json`, "utf8"))));
}

/** The first capture group of every match of `pattern` in the JavaScript under `directory`. */
function findMatches(directory, pattern) {
  const matches = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
  assert.ok(matches.length > 0, `${pattern} has no match in ${directory}`);
  return matches;
}

const englishTexts = readTexts("en");
const englishKeys = [...englishTexts.keys()];
// A key can also name a set of plural forms or a group of texts.
const knownKeys = new Set(
  englishKeys.flatMap((key) => [key, key.replace(PLURAL_SUFFIX, ""), key.replace(/\.\w+$/, "")]),
);
const isMissing = (key) => !knownKeys.has(key);

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

/** A plural form that serves one number alone, such as Arabic's dual, may spell that number out. */
function isCountOptional(language, key) {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  if (!category) return false;
  const rules = new Intl.PluralRules(language);
  return SAMPLE_COUNTS.filter((count) => rules.select(count) === category).length === 1;
}

function listPlaceholders(text, ignoredName) {
  const names = new Set(text.match(/(?<=\{\{)\w+(?=(, number)?\}\})/g));
  names.delete(ignoredName);
  return [...names].sort();
}

test("every key that the app names has an English text", () => {
  const keys = findMatches("src", /(?:\bt\(\s*|Key: )"(\w+\.[\w.]+)"/g);
  assert.deepEqual(keys.filter(isMissing), []);
});

test("every error code has an English text", () => {
  const codes = findMatches("common", /^ {2}(\w+): \[\s*[45]\d\d,/gm);
  assert.deepEqual(codes.map((code) => `errors.${code}`).filter(isMissing), []);
});

test("every language has a loader", () => {
  assert.deepEqual(new Set(Object.keys(LOCALE_LOADERS)), new Set(LANGUAGE_CODES));
});

for (const language of LANGUAGE_CODES) {
  test(`${language} has exactly the English keys, in its own plural forms`, () => {
    const texts = readTexts(language);
    const expectedKeys = listExpectedKeys(language);
    const missingKeys = expectedKeys.filter((key) => !texts.get(key));
    const unknownKeys = [...texts.keys()].filter((key) => !expectedKeys.includes(key));
    assert.deepEqual({ missingKeys, unknownKeys }, { missingKeys: [], unknownKeys: [] });
  });

  test(`${language} keeps every placeholder`, () => {
    for (const [key, text] of readTexts(language)) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
      const ignoredName = isCountOptional(language, key) ? "count" : undefined;
      assert.deepEqual(
        { key, placeholders: listPlaceholders(text, ignoredName) },
        { key, placeholders: listPlaceholders(englishText, ignoredName) },
      );
    }
  });
}
