import assert from "node:assert/strict";
import { test } from "node:test";
import {
  filterMentionedPeople,
  findMentionSearch,
  matchesNameSearch,
} from "../../common/mentions.js";

const findAtEnd = (text) => findMentionSearch(text, text.length);

test("a mention search spans the space in a name", () => {
  assert.deepEqual(findAtEnd("Hi @Renée N"), { start: 3, search: "Renée N" });
});

test("an e-mail address starts no mention search", () => {
  assert.equal(findAtEnd("write to hr@example"), null);
});

test("a name that prefixes another is not mentioned by it", () => {
  const people = [{ displayName: "Ana" }, { displayName: "Ana Pop" }];
  assert.deepEqual(filterMentionedPeople("Thanks @Ana Pop!", people), [people[1]]);
});

test("a name with pattern characters is matched literally", () => {
  const people = [{ displayName: "J. (HR)" }];
  assert.deepEqual(filterMentionedPeople("@J. (HR) please", people), people);
});

test("a name search ignores letter case and accents", () => {
  assert.ok(matchesNameSearch("Zoë Martin", "zoe"));
});

test("a name search needs a match for each of its words", () => {
  assert.ok(!matchesNameSearch("Renée Alt", "Renée N"));
});
