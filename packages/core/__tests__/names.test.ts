import {
  chatName,
  driverNumber,
  matchesSearch,
  namesakeKey,
  registrationSchema,
  shortText,
  text,
} from "../src";

const problemWith = (name: string) =>
  registrationSchema.shape.fullName.safeParse(name).error?.issues[0]?.message;

test.each([
  "Dispatcher",
  "dispatcher Smith",
  "TheDispatcher",
  "Dispatch Office",
  "D i s p a t c h e r",
  "Dis\u200bpat\u00adcher",
  "Dis\u3164patcher",
  "Dlspatcher",
  "D1$p@tch3r",
  "Disspatcherr",
  "Despatcher",
  "Dispacher",
  "Dipsatcher",
  "Dispather",
  "Dispotcher",
  "D i s p a t c h",
  "Dis-patch Office",
  "HaulpostDispatch",
  "🎧 Office",
  "Диcпeтчep",
  "Đíśpätçhér",
  "Dіsраtсhеr",
  "DІЅРАТСНЕR",
  "DΙSΡΑΤϹΗΕR",
  "ᴅɪsᴘᴀᴛᴄʜᴇʀ",
  "𝐃𝐢𝐬𝐩𝐚𝐭𝐜𝐡𝐞𝐫",
  "Ｄｉｓｐａｔｃｈｅｒ",
  "ꓓꓲꓢꓑꓮꓔꓚꓧꓰꓣ",
  "\u202erehctapsiD",
  "Диспетчер Иванов",
])("%s would pass for the dispatcher", (name) => {
  expect(problemWith(name)).toBe(text.chatDelivery.nameOfDispatcher);
  expect(chatName(name)).toBe("Driver");
});

test.each(["12345", "...", "🎧", "\u200b", "\u3164", "\u0301"])("%j has no letter", (name) => {
  expect(problemWith(name)).toBe(text.chatDelivery.nameWithoutLetter);
  expect(chatName(name)).toBe("Driver");
});

test.each([
  "Mercedes Pacheco",
  "Gladis Pacher",
  "Des Patchett",
  "Des Petch",
  "Gladys Petcher",
  "Lourdes Patcher",
  "Landis Patch",
  "Tom Spatcher",
  "Despina Dispenza",
  "Denis Thatcher",
  "Łukasz O’Brien-Żak",
  "Иван Петров",
  "王伟",
  "محمد علي",
])("%s is a name", (name) => {
  expect(problemWith(name)).toBeUndefined();
  expect(chatName(name)).toBe(name);
});

test.each([
  ["Łódź region", "lodz", true],
  ["Wrocław", "wroclaw", true],
  ["Western border", "border western", true],
  ["Western border", " ", true],
  ["Western border", "order", false],
  ["Western border", "%", false],
])("searching %s for %j finds it: %s", (title, query, isFound) => {
  expect(matchesSearch(title, query)).toBe(isFound);
});

test("names that look alike are namesakes, also with another's number typed in", () => {
  const keys = ["Jan Kowalski", "jan  kowaIski", "Jаn Kоwalski", "Jan Kowalski #48213"].map(namesakeKey);
  expect(new Set(keys).size).toBe(1);
  expect(namesakeKey("Jan Kowalczyk")).not.toBe(keys[0]);
});

test("ids that differ in one digit give different numbers", () => {
  const zeros = "00000000-0000-0000-0000-000000000000";
  const ids = [...zeros].flatMap((digit, at) =>
    digit === "0" ? `${zeros.slice(0, at)}1${zeros.slice(at + 1)}` : [],
  );
  expect(new Set(ids.map(driverNumber)).size).toBe(32);
  expect(driverNumber(zeros)).toBe("#00000");
});

test("a long text is cut once, and never inside an emoji", () => {
  const cut = shortText("🚚".repeat(100));
  expect(cut).toBe(`${"🚚".repeat(59)}…`);
  expect(shortText(cut)).toBe(cut);
});
