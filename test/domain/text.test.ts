import { normalizeText } from '../../src/domain/text';

test.each([
  ['Éclair', 'eclair'],
  ['ΨΩΜΙ', 'ψωμί'],
  ['ΚΑΦΕΣ', 'καφές'],
  ['STRASSE', 'Straße'],
  ['İSTANBUL', 'istanbul'],
  ['Łódź', 'lodz'],
  ['  Weekly \n shop ', 'weekly shop'],
  ['Sam’s', "sam's"],
])('normalizeText equates %p and %p', (firstText, secondText) => {
  expect(normalizeText(firstText)).toBe(normalizeText(secondText));
});

test.each([
  ['काम', 'कम'],
  ['パン', 'ハン'],
])('normalizeText distinguishes the words %p and %p', (firstText, secondText) => {
  expect(normalizeText(firstText)).not.toBe(normalizeText(secondText));
});
