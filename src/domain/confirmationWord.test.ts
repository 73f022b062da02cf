import { matchesConfirmationWord } from './confirmationWord';

test.each([
  ['delete', 'DELETE'],
  ['  De lete\u00a0', 'DELETE'],
  ['ｄｅｌｅｔｅ', 'DELETE'],
  ['sil', 'SİL'],
  ['διαγραφή', 'ΔΙΑΓΡΑΦΗ'],
  ['lo\u0308schen', 'LÖSCHEN'],
  ['xoá', 'XÓA'],
  ['\u200fמחק', 'מחק'],
])('%j confirms %s', (typedText, word) => {
  expect(matchesConfirmationWord(typedText, word)).toBe(true);
});

test.each(['', ' ', 'delet', 'deleted', 'do not delete'])(
  '%j does not confirm DELETE',
  (typedText) => {
    expect(matchesConfirmationWord(typedText, 'DELETE')).toBe(false);
  },
);
