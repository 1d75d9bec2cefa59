import fc from 'fast-check';

import { i18n } from '@/i18n';
import { formatMoney, formatNumber, MAX_AMOUNT, parseAmount } from '@/i18n/amounts';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT * 100 }).map((cents) => cents / 100);

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0)
  );
}

test.each([
  ['1200', 1200],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['$1200', 1200],
  ['１２００', 1200],
  ['1，200', 1200],
  [' 1200 € ', 1200],
  ['US$ 1,200', 1200],
  ['1200美元', 1200],
  ['1200美金', 1200],
  ['1200 USD', 1200],
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['12。5', 12.5],
  ['.5', 0.5],
  ['18.', 18],
  ['1.200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['0', 0],
  ['1,000,000', 1_000_000],
])('%s is %d', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

test.each([
  ['面议', 'notANumber'],
  ['$', 'notANumber'],
  ['.', 'notANumber'],
  ['1.2k', 'notANumber'],
  ['1.2万', 'notANumber'],
  ['1e3', 'notANumber'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['18-20', 'range'],
  ['3000到3500', 'range'],
  ['$18 ～ $20', 'range'],
  ['1,2,3', 'separators'],
  ['0.125', 'separators'],
  ['1200.500', 'separators'],
  ['1.200.50', 'separators'],
  ['12 50', 'separators'],
  ['1000000.01', 'tooLarge'],
])('%s fails as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test('a stored amount shown in a field parses to itself', () => {
  fc.assert(fc.property(amounts, (amount) => parseAmount(String(amount)).amount === amount));
});

test.each(['en', 'es', 'zh', 'de', 'fr', 'de-CH'])(
  'an amount written in %s parses to itself',
  (locale) => {
    fc.assert(
      fc.property(amounts, (amount) => parseAmount(formatNumber(amount, locale)).amount === amount)
    );
  }
);

test.each(['en', 'es', 'zh'])(
  'a price that the app shows in %s parses to itself',
  async (language) => {
    await i18n.changeLanguage(language);
    const currencies = ['USD', 'EUR', 'GBP', 'ARS', 'BRL', 'SGD', 'JPY'];

    fc.assert(
      fc.property(amounts, (amount) => {
        const prices = currencies.map((currency) => formatMoney(amount, currency));
        expect(prices.filter((price) => parseAmount(price).amount !== amount)).toEqual([]);
      })
    );
  }
);

test('full-width text parses like its ASCII form', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d$., -]{0,12}$/), (text) => {
      expect(parseAmount(toFullWidth(text))).toEqual(parseAmount(text));
    })
  );
});

test('a parsed amount is always one that the API accepts', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d., ]{1,10}$/), (text) => {
      const { amount } = parseAmount(text);
      fc.pre(amount !== undefined);
      return amount >= 0 && amount <= MAX_AMOUNT && amount === Number(amount.toFixed(2));
    })
  );
});
