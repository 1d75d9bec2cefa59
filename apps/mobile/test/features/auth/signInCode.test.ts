import { parseCodeInput } from '@/features/auth/signInCode';

test.each([
  ['481516', '481516'],
  [' 481 516\n', '481516'],
  ['481-516', '481516'],
  ['４８１　５１６', '481516'],
  ['验证码是 481516，10 分钟内有效', '481516'],
  ['048', '048'],
  ['abc', ''],
])('the input %j gives the code %j', (text, expectedCode) => {
  expect(parseCodeInput(text, '')).toBe(expectedCode);
});

test('a typed digit extends the code', () => {
  expect(parseCodeInput('481516', '48151')).toBe('481516');
});

test('backspace shortens the code', () => {
  expect(parseCodeInput('48', '481')).toBe('48');
});

test('a pasted code replaces the typed digits', () => {
  expect(parseCodeInput('99481 516', '99')).toBe('481516');
});
