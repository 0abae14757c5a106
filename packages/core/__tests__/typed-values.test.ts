import fc from "fast-check";
import {
  credentialsSchema,
  passwordSchema,
  phoneSchema,
  readFigure,
  readReportForm,
  readTypedNumber,
  readWith,
  text,
} from "../src";

const read = (value) => ({ ok: true, value });
const refused = (problem) => ({ ok: false, problem });
const { rules } = text;

describe("weight", () => {
  test.each([
    ...[
      "20000",
      "20,000",
      "20.000",
      "20 000",
      "20\u00a0000",
      "20\u202f000",
      "20000 kg",
      "20'000",
      "20000КГ",
      "٢٠٠٠٠",
    ].map((typed) => [typed, 20000]),
    ...["20000,5", "20000.5", "20 000,5", "20,000.5", "20.000,5"].map((typed) => [typed, 20000.5]),
    ["0,1", 0.1],
    ["60,000", 60000],
  ])("%s reads as %d", (typed, kg) => {
    expect(readFigure("weightKg", typed)).toEqual(read(kg));
  });

  test.each([
    ["", rules.weight.blank],
    [" kg", rules.weight.blank],
    ["0", rules.weight.zero],
    ["-5", rules.number.negative],
    ["60000.1", rules.weight.tooHeavy],
    ["9".repeat(400), rules.weight.tooHeavy],
    ["20,55", rules.number.tooManyDecimals],
    ["0,500", rules.number.tooManyDecimals],
    ["1e4", rules.number.strayCharacter("e")],
    ["2O000", rules.number.strayCharacter("O")],
    ["20 t", rules.number.strayCharacter("t")],
    ["20 5", rules.number.unclearSeparators],
    ["20,", rules.number.unclearSeparators],
    ["2,00,00", rules.number.unclearSeparators],
  ])("“%.12s” is refused with its cause", (typed, problem) => {
    expect(readFigure("weightKg", typed)).toEqual(refused(problem));
  });
});

describe("odometer, last read at 150,000", () => {
  const arrive = (odometerKm) =>
    readReportForm({
      status: "arrived_at_loading",
      typed: { odometerKm, fuelLevelPct: "50" },
      photoCount: 0,
      lastOdometerKm: 150_000,
    });

  test.each([
    ["150 000", 150_000],
    ["152,000", 152_000],
    ["150100 km", 150_100],
  ])("%s passes without a question", (typed, km) => {
    expect(arrive(typed)).toEqual({
      figures: { odometerKm: km, fuelLevelPct: 50 },
      problems: {},
      isOdometerBehind: false,
      needsConfirmation: false,
    });
  });

  test("152001 asks for confirmation", () => {
    expect(arrive("152001")).toMatchObject({ problems: {}, needsConfirmation: true });
  });

  test("149,000 is refused, naming the last reading", () => {
    expect(arrive("149,000")).toMatchObject({
      problems: { odometerKm: expect.stringContaining("150,000 km") },
      isOdometerBehind: true,
    });
  });

  test("150000.4 is refused as not whole", () => {
    expect(arrive("150000.4").problems).toEqual({ odometerKm: rules.odometer.notWhole });
  });
});

test.each([
  ["0", read(0)],
  ["100", read(100)],
  ["50%", read(50)],
  ["50 %", read(50)],
  ["", refused(rules.fuel.blank)],
  ["101", refused(rules.fuel.outOfRange)],
  ["50,5", refused(rules.fuel.notWhole)],
])("fuel “%s”", (typed, outcome) => {
  expect(readFigure("fuelLevelPct", typed)).toEqual(outcome);
});

test.each([
  ["AB-12/7", read("AB-12/7")],
  [" ТТН-0042/7 ", read("ТТН-0042/7")],
  ["AB–12", read("AB-12")],
  ["E\u0301-1", read("\u00c9-1")],
  ["कि-12", read("कि-12")],
  ["A".repeat(30), read("A".repeat(30))],
  ["", refused(rules.waybill.blank)],
  ["AB 12", refused(rules.waybill.strayCharacter(" "))],
  ["=1+1", refused(rules.waybill.strayCharacter("="))],
  ["A".repeat(31), refused(rules.waybill.tooLong)],
])("waybill “%s”", (typed, outcome) => {
  expect(readFigure("waybillNo", typed)).toEqual(outcome);
});

test.each([
  [0, { photoIds: rules.photos.missing }],
  [1, {}],
  [10, {}],
  [11, { photoIds: rules.photos.tooMany }],
])("Loaded with %d photos", (photoCount, problems) => {
  const typed = { weightKg: "20,000", waybillNo: "AB-12/7" };
  expect(readReportForm({ status: "loaded", typed, photoCount, lastOdometerKm: null }).problems).toEqual(
    problems,
  );
});

test.each([
  ["+48 601 234 567", read("+48601234567")],
  ["+7 (916) 123-45-67", read("+79161234567")],
  ["0048 601 234 567", read("+48601234567")],
  ["\u202a+48 601 234 567\u202c", read("+48601234567")],
  ["601234567", refused(rules.phone)],
  ["+48 60", refused(rules.phone)],
])("phone “%s”", (typed, outcome) => {
  expect(readWith(phoneSchema, typed)).toEqual(outcome);
});

test("a login ignores case and surrounding spaces", () => {
  expect(credentialsSchema.parse({ login: "Driver1 ", password: "x" }).login).toBe("driver1");
});

test.each([
  ["abc", false],
  ["abcdefgh", false],
  ["abcdef1", false],
  ["abcdefg1", true],
])("password “%s”", (typed, ok) => {
  expect(readWith(passwordSchema, typed).ok).toBe(ok);
});

describe("the number reader", () => {
  const seeded = { seed: 20, numRuns: 500 };

  test.each(["en-US", "de-DE", "fr-FR", "ru-RU", "pl-PL", "de-CH", "ar-EG", "fa-IR"])(
    "reads any number as %s writes it",
    (locale) => {
      const written = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
      fc.assert(
        fc.property(fc.nat(99_999_999), (tenths) => {
          expect(readTypedNumber(written.format(tenths / 10))).toEqual(read(tenths / 10));
        }),
        seeded,
      );
    },
  );

  test("never drops or invents a digit", () => {
    const keypad = fc.string({ unit: fc.constantFrom(..."0001234,,.. -e"), maxLength: 10 });
    fc.assert(
      fc.property(keypad, (typed) => {
        const reading = readTypedNumber(typed);
        if (!reading.ok) return expect(reading.problem).not.toBe("");
        const digits = Number(typed.replace(/\D/g, ""));
        expect(reading.value).toBe(/[.,]\d$/.test(typed.trim()) ? digits / 10 : digits);
      }),
      { ...seeded, numRuns: 3000 },
    );
  });
});
