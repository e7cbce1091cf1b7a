import { extractCodeDigits } from '../../src/features/sign-in/extract-code-digits';

it.each([
  ['481', '481'],
  ['4a8', '48'],
  ['４８１５１６', '481516'],
  ['481 516', '481516'],
  ['481-516\n', '481516'],
  ['48481516', '481516'],
  ['Your code is 481516. It is valid for 10 minutes.', '481516'],
  ['確認コード: 481516\n10分間有効です。', '481516'],
])('reads %j as %s', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
