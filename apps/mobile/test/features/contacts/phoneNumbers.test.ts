import { getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';

import { cities } from '@/features/cities/cities';
import {
  formatPhoneNumber,
  parsePhoneInput,
  splitPhoneNumber,
} from '@/features/contacts/phoneNumbers';

test.each([
  ['(212) 555-0142', 'US', '+12125550142'],
  ['1.212.555.0142', 'US', '+12125550142'],
  ['（２１２）５５５－０１４２', 'US', '+12125550142'],
  ['\u202A+1 (212) 555\u20110142\u202C', 'ES', '+12125550142'],
  ['612 34 56 78', 'ES', '+34612345678'],
  ['34612345678', 'ES', '+34612345678'],
  ['0034 612 34 56 78', 'ES', '+34612345678'],
  ['0034 612 34 56 78', 'US', '+34612345678'],
  ['(+34) 612 345 678', 'US', '+34612345678'],
  ['0011 86 138 0013 8000', 'AU', '+8613800138000'],
  ['0491 570 156', 'AU', '+61491570156'],
  ['+33 (0)6 12 34 56 78', 'FR', '+33612345678'],
  ['0151/23456789', 'DE', '+4915123456789'],
  ['02 1234 5678', 'IT', '+390212345678'],
])('%s typed in %s is %s', (text, countryCode, e164) => {
  expect(parsePhoneInput({ text, countryCode })).toEqual({ e164 });
});

test.each([
  ['555-0142', 'tooShort'],
  ['212-555-0142 / 718-555-0143', 'tooLong'],
  ['212-555-0142 陈先生', 'notANumber'],
  ['212-555-0142 x12', 'notANumber'],
  ['138 0013 8000', 'invalid'],
])('%s typed in the US fails as %s', (text, error) => {
  expect(parsePhoneInput({ text, countryCode: 'US' })).toEqual({ error });
});

test('a number of each bundled country parses back from its field', () => {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const numbers = countryCodes.map((code: never) => getExampleNumber(code, examples).number);

  const parsedNumbers = numbers.map(
    (number) => parsePhoneInput(splitPhoneNumber(number, 'US')).e164
  );

  expect(parsedNumbers).toEqual(numbers);
});

test.each([
  ['+12125550142', '+1 212 555 0142'],
  ['+34612345678', '+34 612 34 56 78'],
  ['+99912345678', '+99912345678'],
  ['+4402079460000', '+4402079460000'],
])('%s is shown as %s', (e164, expectedText) => {
  expect(formatPhoneNumber(e164)).toBe(expectedText);
});
