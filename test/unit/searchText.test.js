import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { splitMatches } from "../../common/search.js";
import { createSnippet } from "../../server/search/snippet.js";

const anyText = fc.string({ unit: "grapheme", size: "large" });

function listMatchedWords(text, search) {
  return splitMatches(text, search)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test("highlighting marks whole words by their beginning", () => {
  assert.deepEqual(listMatchedWords("Prüfplan und Überprüfung", "pruf"), ["Prüfplan"]);
});

test("a search without words highlights nothing", () => {
  assert.deepEqual(listMatchedWords("Gate 3", "?!"), []);
});

test("the segments always join to the original text", () => {
  const property = fc.property(anyText, (text) => {
    const segments = splitMatches(text, text.slice(0, 20));
    assert.equal(segments.map((segment) => segment.text).join(""), text);
  });
  fc.assert(property, { seed: 14 });
});

test("a snippet starts at a word shortly before the match", () => {
  const snippet = createSnippet(`${"Paragraph ".repeat(50)}forklift`, "fork");
  assert.equal(snippet, "…Paragraph Paragraph Paragraph forklift");
});

test("a snippet never splits a surrogate pair", () => {
  const property = fc.property(anyText, anyText, (before, after) => {
    assert.ok(createSnippet(`${before} gate ${after}${after}`, "gate").isWellFormed());
  });
  fc.assert(property, { seed: 14 });
});
