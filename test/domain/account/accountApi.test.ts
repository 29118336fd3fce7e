import assert from 'node:assert/strict';
import { it } from 'node:test';
import { codeSchema, emailSchema } from '@earthshine/domain/account/accountApi';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';

it('reads any address in any case, with spaces around it', () => {
  const addresses = fc.emailAddress().filter(({ length }) => length <= 254);

  checkProperty(
    fc.property(addresses, (email) => {
      assert.equal(emailSchema.parse(` ${email.toUpperCase()}\n`), email);
    }),
  );
});

for (const [description, text, expectedEmail] of [
  ['direction marks', '\u202Aada@example.com\u202C', 'ada@example.com'],
  ['full-width characters', 'ａｄａ＠example.com', 'ada@example.com'],
  ['a curly apostrophe', 'o’neil@example.com', "o'neil@example.com"],
]) {
  it(`reads an address with ${description}`, () => {
    assert.equal(emailSchema.parse(text), expectedEmail);
  });
}

for (const text of [
  '',
  'ada',
  'ada@gmail',
  'a b@example.com',
  'a@example.com,b@example.com',
]) {
  it(`rejects the address "${text}"`, () => {
    assert.equal(emailSchema.safeParse(text).success, false);
  });
}

it('reads any code with separators between its digits', () => {
  const separators = fc.constantFrom('', ' ', '-', '\u00A0', '\n');

  checkProperty(
    fc.property(fc.stringMatching(/^\d{6}$/), separators, (code, separator) => {
      assert.equal(codeSchema.parse([...code].join(separator)), code);
    }),
  );
});

it('reads full-width digits', () => {
  assert.equal(codeSchema.parse('０１２３４５'), '012345');
});

for (const text of ['12345', '1234567', '12345a']) {
  it(`rejects the code "${text}"`, () => {
    assert.equal(codeSchema.safeParse(text).success, false);
  });
}
