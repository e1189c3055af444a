import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { extractImageIds, extractMentionIds } from "../../common/richText.js";
import {
  extractPlainText,
  MAX_OPEN_ELEMENTS,
  sanitizeRichText,
} from "../../server/lib/richText.js";

const ID = "0b9c1f0e-5a3d-4c7e-9f21-6d8a7b4c3e10";

for (const [description, html, expected] of [
  ["scripts and styles", "<p>a</p><script>b</script><style>c</style>", "<p>a</p>"],
  ["event handlers and inline styles", '<p onclick="b" style="color:red">a</p>', "<p>a</p>"],
  ["script links", '<a href="javascript:alert(1)">a</a>', "<span>a</span>"],
  ["relative links", '<a href="//example.com">a</a>', "<span>a</span>"],
  ["images from other hosts", `<img src="https://example.com/media/${ID}">`, ""],
  ["image paths that leave /media", `<img src="/media/${ID}/../../auth/session">`, ""],
]) {
  test(`the sanitizer removes ${description}`, () => {
    assert.equal(sanitizeRichText(html), expected);
  });
}

test("the sanitizer keeps headings, lists and tables", () => {
  const html =
    '<h2>a</h2><ol start="3"><li><em>b</em></li></ol><table><tbody><tr><td colspan="2">c</td></tr></tbody></table>';
  assert.equal(sanitizeRichText(html), html);
});

test("no mix of markup fragments yields an unsafe tag or attribute", () => {
  const fragment = fc.constantFrom(
    ...["<p", "<img", "<a", "<svg", "<script", "<textarea", "</textarea>", "</p>", "<!--", "-->"],
    ...[">", '"', " onerror=x", " href=javascript:x", ` src=/media/${ID}`, " text"],
  );
  const isSafe = (fragments) =>
    !/<(svg|script|textarea)|<[^>]*(onerror|javascript)/.test(sanitizeRichText(fragments.join("")));
  fc.assert(fc.property(fc.array(fragment, { maxLength: 20 }), isSafe), { seed: 5, numRuns: 2000 });
});

test("plain text has one line a block and no entities", () => {
  const html = sanitizeRichText("<h2>R&amp;D</h2><ul><li><p>1 &lt; <b>2</b></p></li></ul>");
  assert.equal(extractPlainText(html), "R&D\n1 < 2");
});

test("text that looks like an image or a tag is neither", () => {
  const html = sanitizeRichText(`&lt;img src="/media/${ID}"&gt; &lt;span data-id="${ID}"&gt;`);
  assert.deepEqual([extractImageIds(html), extractMentionIds(html)], [[], []]);
});

test("the sanitizer refuses unbounded nesting", () => {
  assert.throws(() => sanitizeRichText("<b>".repeat(MAX_OPEN_ELEMENTS + 1)), { status: 413 });
});

test("void and implicitly closed elements do not count as nesting", () => {
  const count = MAX_OPEN_ELEMENTS + 1;
  assert.equal(sanitizeRichText("<p>a<br>".repeat(count)), "<p>a<br /></p>".repeat(count));
});
