import { getChangedValues, getPrefilledValues } from './chatFormValues';

const VALUES = getPrefilledValues({ topic: 'sunset', lat: '38.71', lng: '-9.14' });

it('prefills no location from an invalid coordinate', () => {
  expect(getPrefilledValues({ lat: '38.71', lng: 'west' })).toMatchObject({ lat: null, lng: null });
});

it('omits the unchanged fields', () => {
  expect(getChangedValues(VALUES, { ...VALUES, name: 'Pier', topicLabels: ['sunset'] })).toEqual({
    name: 'Pier',
  });
});

it('keeps both coordinates when one of them changed', () => {
  expect(getChangedValues(VALUES, { ...VALUES, lat: 40 })).toEqual({ lat: 40, lng: -9.14 });
});
