import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { splitLinks } from "../../common/links.js";

for (const [text, expectedUrls] of [
  ["(https://example.com/abc)", ["https://example.com/abc"]],
  ["https://example.com/Halle_(Nord)", ["https://example.com/Halle_(Nord)"]],
  ["Siehe „https://example.com/plan“.", ["https://example.com/plan"]],
  ["http://intranet/plan, HTTPS://example.com", ["http://intranet/plan", "HTTPS://example.com"]],
  ["javascript:alert(1)", []],
  ["ftp://example.com", []],
  ["mailto:a@example.com", []],
]) {
  test(`${text} has the links ${JSON.stringify(expectedUrls)}`, () => {
    assert.deepEqual(
      splitLinks(text).flatMap((segment) => segment.url ?? []),
      expectedUrls,
    );
  });
}

test("the segments of any text join back to that text", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("https://a.de/x", " ", "(", ")", "“"),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join("");
      assert.equal(
        splitLinks(text)
          .map((segment) => segment.text)
          .join(""),
        text,
      );
    }),
    { seed: 1 },
  );
});
