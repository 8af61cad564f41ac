import { isBlank, normalizeText } from "./normalize";

test.each([
  ["surrounding whitespace", " \tنجار\u00A0\n", "نجار"],
  ["vowel marks", "مُعَلِّمٌ", "معلم"],
  ["tatweel", "نجـــار", "نجار"],
  ["letter case", "AutoCAD", "autocad"],
  ["alef variants", "أإآٱ", "اااا"],
  ["a combining hamza", "ا\u0654حمد", "احمد"],
  ["teh marbuta", "ممرضة", "ممرضه"],
  ["alef maksura", "مستشفى", "مستشفي"],
  ["hamza on waw and yeh", "مسؤول كهربائي", "مسوول كهربايي"],
  ["Persian letters", "\u06A9\u06CCمياء", "كيمياء"],
  ["Arabic-Indic digits", "٠١٢٣٤٥٦٧٨٩", "0123456789"],
  ["Persian digits", "۰۱۲۳۴۵۶۷۸۹", "0123456789"],
  ["presentation forms", "\uFEFB\uFECB\uFE90", "لاعب"],
  ["invisible marks", "\u200Fنج\u200Dار\uFEFF", "نجار"],
])("normalizes %s", (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ["no characters", ""],
  ["whitespace", " \n\t\u00A0"],
  ["zero-width characters", "\u200B\u200C\u200D\u2060\uFEFF"],
  ["directional marks between spaces", "\u200F \u061C \u202B\u2067"],
  ["a variation selector", "\uFE0F"],
  ["tatweel and a vowel mark", "ـ\u064E"],
])("text with only %s is blank", (_name, text) => {
  expect(isBlank(text)).toBe(true);
});

test.each(["و", "0", "؟", "🙂", " a "])("%j is not blank", (text) => {
  expect(isBlank(text)).toBe(false);
});
