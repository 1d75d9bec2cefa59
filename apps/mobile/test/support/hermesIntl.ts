// Every test runs without the Intl APIs that Node has and Hermes lacks.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
