import { TIPS } from './tips';

describe('TIPS', () => {
  it.each(['id', 'textKey'])('has 45 distinct values of %s', (field) => {
    expect(new Set(TIPS.map((tip) => tip[field])).size).toBe(45);
  });
});
