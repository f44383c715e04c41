import { extractCode } from './emailCode';

it.each([
  ['12', '12'],
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['1234567', '123456'],
  ['Expires in 10 minutes: 012345 is your Samesky code', '012345'],
  ['abc', ''],
])('reads %j as the code %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
