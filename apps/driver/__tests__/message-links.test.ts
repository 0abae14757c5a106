import * as fc from "fast-check";
import { splitAtLinks } from "../src/components/chat/links";

const linksIn = (message) => splitAtLinks(message).flatMap(({ href }) => href ?? []);

test.each([
  ["Map: https://example.org/a_(b), then left.", ["https://example.org/a_(b)"]],
  ["(see http://example.org/gate?n=3)", ["http://example.org/gate?n=3"]],
  ["www.example.org.", ["https://www.example.org"]],
  ["javascript:alert(1) file:///etc/passwd ftp://example.org tel:112", []],
  ["12.5t at gate.no 3, olga@example.org", []],
])("links in %s", (message, links) => {
  expect(linksIn(message)).toEqual(links);
});

test("no word is lost or changed, and only web addresses become links", () => {
  const word = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.webUrl(),
    fc.constantFrom("\n", " ", "www.", "file:"),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const message = words.join("");
      expect(
        splitAtLinks(message)
          .map((piece) => piece.words)
          .join(""),
      ).toBe(message);
      for (const link of linksIn(message)) expect(link).toMatch(/^https?:\/\//i);
    }),
    { seed: 4, numRuns: 500 },
  );
});
