import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sanitizeRichText } from "../../server/lib/richText.js";
import { detectLanguage } from "../../server/translation/detectLanguage.js";
import { convertHtmlToText, convertTextToHtml } from "../../server/translation/engine/plainText.js";
import { removeArtifacts } from "../../server/translation/engine/removeArtifacts.js";
import { splitSentences } from "../../server/translation/engine/splitSentences.js";
import { translateVerified } from "../../server/translation/engine/translateVerified.js";

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const MENTION = '<span data-type="mention">@Dr. Ana Pop</span>';
const PROTECTED_VALUES = [MENTION, "https://example.com/a_b?c=1", "hr@example.com", "14:30", "X1"];

const joinParts = (parts) => parts.map((part) => part.html).join("");
const listSentences = (html) =>
  splitSentences(html).flatMap((part) => (part.isSentence ? [part.html] : []));

function translateSentence(sentence, decodeInput) {
  return translateVerified([sentence], (inputs) => inputs.map(decodeInput))[0];
}

for (const [text, fallbackLanguage, expected] of [
  ["Kann jemand morgen meine Schicht übernehmen?", "en", "de"],
  ["Kan iemand morgen mijn dienst overnemen in het magazijn?", "en", "nl"],
  ["Guten Morgen https://example.com/the-quick-brown-fox-jumps-over", "en", "de"],
  ["Дякую", "uk", "uk"],
  ["👍", "de-AT", "de"],
]) {
  test(`"${text}" by an author with language ${fallbackLanguage} is ${expected}`, () => {
    assert.equal(detectLanguage(text, fallbackLanguage), expected);
  });
}

for (const [description, html, expected] of [
  ["end at punctuation", "Eins. Zwei? drei", ["Eins.", "Zwei?", "drei"]],
  ["end at blocks", "<h2>Eins</h2><ul><li>Zwei</li></ul>", ["Eins", "Zwei"]],
  ["exclude emoji", "Danke 👍🏽 bis morgen 👨‍👩‍👧🇩🇪", ["Danke ", "bis morgen "]],
  ["end after a cardinal", "In Halle 3. Bitte kommt.", ["In Halle 3.", "Bitte kommt."]],
  ["continue after an ordinal", "Ab 3. Mai im 2. Stock.", ["Ab 3. Mai im 2. Stock."]],
  ["continue after an abbreviation", "Fragt z. B. Dr. Lang.", ["Fragt z. B. Dr. Lang."]],
  [
    "each carry an element that spans them",
    "<em>Eins. Zwei.</em>",
    ["<em>Eins.</em>", "<em>Zwei.</em>"],
  ],
]) {
  test(`sentences ${description}`, () => assert.deepEqual(listSentences(html), expected));
}

test("text without punctuation is cut into bounded sentences", () => {
  assert.ok(listSentences("wort ".repeat(2000)).every((sentence) => sentence.length < 500));
});

test("splitting refuses markup whose reopened tags would exhaust memory", () => {
  const html = `<a href="https://example.com/${"a".repeat(100_000)}">${"Ja. ".repeat(10_000)}</a>`;
  assert.throws(() => splitSentences(html), { code: "markup_too_large" });
});

test("any plain text survives conversion and splitting unchanged", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("\n", "\r\n", ". ", "<b>", "&amp;", "@Ana Pop", "👍🏽", "https://example.com"),
  );
  const property = fc.property(fc.array(fragment), (fragments) => {
    const text = fragments.join("");
    const parts = splitSentences(convertTextToHtml(text, ["Ana Pop"]));
    assert.equal(convertHtmlToText(joinParts(parts)), text);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every sentence of any sanitized HTML is well-formed", () => {
  const fragment = fc.constantFrom(
    ...["<p>", "</p>", "<em>", "</em>", "<strong>", "</strong>", "<br>", "<li>", "</a>"],
    ...['<a href="https://example.com">', "Wort", ". ", " ", "👍"],
  );
  const property = fc.property(fc.array(fragment, { size: "medium" }), (fragments) => {
    const sentences = listSentences(sanitizeRichText(fragments.join("")));
    assert.deepEqual(sentences.map(sanitizeRichText), sentences);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a mention and a link follow the word order of the translation", () => {
  const actual = translateSentence(
    `Auf https://example.com schreibt ${MENTION}.`,
    () => "X2 writes on X1.",
  );
  assert.equal(actual, `${MENTION} writes on https://example.com.`);
});

test("a model may swap the decimal and thousands separators", () => {
  assert.equal(
    translateSentence("Nur 1.250,50 EUR", () => "Only 1,250.50 EUR"),
    "Only 1,250.50 EUR",
  );
});

test("a sentence whose number the model changes is decoded with the number masked", () => {
  const decodeInput = (input) => input.replace("Tor", "Gate").replace("171", "17");
  assert.equal(translateSentence("Tor 171", decodeInput), "Gate 171");
});

test("a sentence whose link element the model drops is decoded in fragments", () => {
  const actual = translateSentence('Lies <a href="https://example.com">das</a>', () => "word");
  assert.equal(actual, 'word<a href="https://example.com">word</a>');
});

test("an empty output keeps the original", () => {
  assert.equal(
    translateSentence("Guten Morgen", () => ""),
    "Guten Morgen",
  );
});

test("a sentence without words never reaches the model", () => {
  assert.equal(translateSentence(`${MENTION} 14:30`, assert.fail), `${MENTION} 14:30`);
});

test("protected values survive any model output", () => {
  const output = fc.array(fc.constantFrom("word", "X1", "X2", "X3", "X4", "X5", "14:30", "2"));
  const property = fc.property(fc.shuffledSubarray(PROTECTED_VALUES), output, (values, words) => {
    const actual = translateSentence(["Siehe", ...values].join(" und "), () => words.join(" "));
    assert.deepEqual(
      values.filter((value) => !actual.includes(value)),
      [],
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const [input, output, expected] of [
  ["Yes", "Sí,", "Sí"],
  ["Sí", "Yes.", "Yes"],
  ["No", "No, not", "No"],
  ["No.", "No, no.", "No."],
  ["No, no", "No, no", "No, no"],
  ["Thanks!", "- Gracias.", "Gracias."],
  ["- Gloves", "- Guantes", "- Guantes"],
]) {
  test(`the output "${output}" for "${input}" becomes "${expected}"`, () => {
    assert.equal(removeArtifacts(output, input), expected);
  });
}
