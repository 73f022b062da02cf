import { decideAccess } from './access';

const program = { freeDays: 10 };

function decideForEachStatus(target) {
  return ['none', 'unverified', 'active'].map((proStatus) => decideAccess(target, proStatus));
}

test.each([{ kind: 'quick' }, { kind: 'program', program, dayIndex: 10 }])(
  '%j is free',
  (target) => {
    expect(decideForEachStatus(target)).toEqual(['allowed', 'allowed', 'allowed']);
  },
);

test.each([{ kind: 'routine' }, { kind: 'program', program, dayIndex: 11 }])(
  '%j needs a verified subscription',
  (target) => {
    expect(decideForEachStatus(target)).toEqual(['needsPro', 'needsConnection', 'allowed']);
  },
);
