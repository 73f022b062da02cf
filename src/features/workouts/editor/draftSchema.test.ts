import { quickDraftSchema, routineDraftSchema } from './draftSchema';

function buildDraft({ name = 'Desk break', seconds = '30', restSeconds = '5', itemCount = 1 }) {
  const item = { key: 'key', exerciseId: 'chinTuck', seconds };
  return { name, restSeconds, items: Array(itemCount).fill(item) };
}

it('converts typed text to a workout', () => {
  const draft = buildDraft({ name: ' Desk break ', seconds: ' ٤٥ ', restSeconds: '１０' });

  expect(routineDraftSchema.parse(draft)).toEqual({
    name: 'Desk break',
    items: [{ exerciseId: 'chinTuck', seconds: 45, restSeconds: 10 }],
  });
});

it.each([
  { name: 'x'.repeat(40) },
  { name: '🦒'.repeat(40) },
  { name: 'e\u0301'.repeat(40) },
  { seconds: '10' },
  { seconds: '180' },
  { restSeconds: '0' },
  { restSeconds: '60' },
  { itemCount: 30 },
])('accepts %j', (fields) => {
  expect(routineDraftSchema.safeParse(buildDraft(fields)).error).toBeUndefined();
});

it.each([
  [{ name: '' }, 'name'],
  [{ name: ' \u200b\u3000' }, 'name'],
  [{ name: 'x'.repeat(41) }, 'name'],
  [{ itemCount: 0 }, 'items'],
  [{ itemCount: 31 }, 'items'],
  [{ seconds: '9' }, 'items.0.seconds'],
  [{ seconds: '181' }, 'items.0.seconds'],
  [{ seconds: '' }, 'items.0.seconds'],
  [{ seconds: '30.5' }, 'items.0.seconds'],
  [{ seconds: '3o' }, 'items.0.seconds'],
  [{ restSeconds: '' }, 'restSeconds'],
  [{ restSeconds: '61' }, 'restSeconds'],
])('rejects %j at %s', (fields, expectedPath) => {
  const { error } = routineDraftSchema.safeParse(buildDraft(fields));

  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

it.each(['Desk\u0000break', 'Desk\r\nbreak'])('replaces the control characters in %j', (name) => {
  expect(routineDraftSchema.parse(buildDraft({ name })).name).toBe('Desk break');
});

it('accepts a quick workout with no name', () => {
  expect(quickDraftSchema.safeParse(buildDraft({ name: '' })).error).toBeUndefined();
});
