import { selectHeroLayout } from './heroLayout';

test.each([
  ['Day 5 of 14', 360, 1, { titleVariant: 'title', posterSize: 104 }],
  ['Day 5 of 14', 320, 1, { titleVariant: 'headline', posterSize: 72 }],
  ['Day 5 of 14', 320, 2, { titleVariant: 'headline', posterSize: 0 }],
  ['Передышка', 360, 1, { titleVariant: 'headline', posterSize: 72 }],
  ['Shoulder blade strength', 390, 1, { titleVariant: 'headline', posterSize: 72 }],
  ['Sterke schouderbladen', 320, 1, { titleVariant: 'headline', posterSize: 0 }],
])('"%s" at width %i and font scale %i selects %j', (title, width, fontScale, expected) => {
  expect(selectHeroLayout(title, width, fontScale)).toEqual(expected);
});
