import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/amounts';
import { formatAge, parseIsoDate, toIsoDate } from '@/i18n/dates';
import { cleanText, countCharacters } from '@/i18n/text';

test.each([
  ['zh', 1, '1 条回答'],
  ['en', 1, '1 answer'],
  ['en', 2, '2 answers'],
  ['es', 1, '1 respuesta'],
  ['es', 2, '2 respuestas'],
])('%s selects the plural form for %d', async (language, count, expected) => {
  await i18n.changeLanguage(language);

  expect(i18n.t('posts.answerCount', { count })).toBe(expected);
});

test.each([
  ['en', -5, 'just now'],
  ['en', 25, '25 min ago'],
  ['en', 25 * 60, 'yesterday'],
  ['zh', 25 * 60, '1 天前'],
  ['es', 150, 'hace 2 h'],
  ['es', 72 * 60, 'hace 3 días'],
])('%s formats an age of %d minutes', async (language, minutes, expected) => {
  await i18n.changeLanguage(language);

  expect(formatAge(Date.now() - minutes * 60_000)).toBe(expected);
});

test.each([
  ['zh', 5200, 'USD', '$5,200'],
  ['en', 12.5, 'GBP', '£12.50'],
  ['es', 12500.5, 'EUR', '12.500,50\u00A0€'],
  ['es', 1200, 'USD', '$1,200'],
  ['en', 900, 'MYR', 'RM\u00A0900'],
])('%s formats %d %s', async (language, amount, currency, expected) => {
  await i18n.changeLanguage(language);

  expect(formatMoney(amount, currency)).toBe(expected);
});

test('a calendar date survives parsing and formatting', () => {
  expect(toIsoDate(parseIsoDate('2027-02-01'))).toBe('2027-02-01');
});

test('an emoji counts as one character', () => {
  expect(countCharacters('🉑租')).toBe(2);
});

test('a pasted NUL and surrounding spaces are removed', () => {
  expect(cleanText(' 单间\0出租\n')).toBe('单间出租');
});
