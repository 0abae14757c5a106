import * as fc from "fast-check";
import { splitAtLinks } from "../src/components/chat/links";

const OWN_PHONE = "+48601234567";
const linksIn = (message) => splitAtLinks(message, OWN_PHONE).flatMap(({ href }) => href ?? []);

test.each([
  ["Map: https://example.org/a_(b), then left.", ["https://example.org/a_(b)"]],
  ["(see http://example.org/gate?n=3)", ["http://example.org/gate?n=3"]],
  ["www.example.org.", ["https://www.example.org"]],
  ["javascript:alert(1) file:///etc/passwd ftp://example.org tel:112", []],
  ["12.5t at gate.no 3, olga@example.org", []],
  ["Guard: +7 (916) 123-45-67 or 0049 151 23456789.", ["tel:+79161234567", "tel:+4915123456789"]],
  [
    "Call 602 345 678, see www.example.org/602345678",
    ["tel:+48602345678", "https://www.example.org/602345678"],
  ],
  ["24 000 kg at 1 501 000 km on 07.01.2027 14:30, waybill 2027/0042, at 52.229700, 21.012200", []],
])("links in %s", (message, links) => {
  expect(linksIn(message)).toEqual(links);
});

test("no word is lost or changed, and only web addresses and plain numbers become links", () => {
  const word = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.webUrl(),
    fc.constantFrom("\n", " ", "www.", "file:"),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const message = words.join("");
      expect(
        splitAtLinks(message, OWN_PHONE)
          .map((piece) => piece.words)
          .join(""),
      ).toBe(message);
      for (const link of linksIn(message)) expect(link).toMatch(/^https?:\/\/|^tel:\+\d+$/i);
    }),
    { seed: 4, numRuns: 500 },
  );
});
