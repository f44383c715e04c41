import { BROAD_ENTRIES, SPECIFIC_ENTRIES } from '../../../../contract/src/topics/catalog';
import { assertNotAbusive, isAbusiveText } from './abusiveText';

it('accepts every label and synonym of the topic catalog', () => {
  const entries = [...Object.values(BROAD_ENTRIES), ...Object.values(SPECIFIC_ENTRIES).flat()];
  const labels = entries.flatMap(([label, , synonyms]) => [label, ...synonyms]);

  expect(labels.filter(isAbusiveText)).toEqual([]);
});

it.each([
  ['place names', ['Essex', 'Scunthorpe', 'Penistone', 'Fukuoka', 'Río Negro', "Offa's Dyke"]],
  [
    'titles',
    ['Moby Dick', 'Moby-Dick readers', 'Sex Pistols', 'Kung Fu Panda', "Assassin's Creed"],
  ],
  [
    'personal names',
    ['Emily Dickinson', 'Philip K. Dick', 'georgy', 'harshit_k', 'hancock', 'Pissarro'],
  ],
  ['sports names', ['Arsenal', 'FK Partizan', 'Wankhede Stadium', 'Shuttlecock club']],
  [
    'ordinary words',
    ['cocktails', 'cockpit', 'cumin', 'shiitake', 'assorted', 'analysis', 'rapeseed'],
  ],
  ['animal names', ['Blue tits', 'cocker spaniel', 'blue-footed booby', 'pussycat']],
  ['numbers', ['Bus 455', 'user_455', 'Boeing 717', 'Room 8008']],
])('accepts %s that contain a listed term', (_category, names) => {
  expect(names.filter(isAbusiveText)).toEqual([]);
});

it.each([
  ['a whole word', 'Kiss my ass'],
  ['a plural', 'Sluts'],
  ['a word between underscores', 'you_dick_99'],
  ['an unmistakable word inside another', 'xxfuckxx'],
  ['a derivative', 'Dickheads United'],
  ['capitals', 'BITCH'],
  ['leetspeak', 'sh1t'],
  ['repeated letters', 'fuuuuck'],
  ['look-alike characters', 'ｆｕｃｋ'],
  ['a word beside an allowed name', 'Moby Dick is shit'],
])('detects %s', (_description, text) => {
  expect(isAbusiveText(text)).toBe(true);
});

it('names the field in the refusal', () => {
  expect(() => assertNotAbusive('name', 'Assholes')).toThrow(
    expect.objectContaining({
      code: 'ABUSIVE_TEXT',
      details: [expect.objectContaining({ field: 'name' })],
    }),
  );
});
