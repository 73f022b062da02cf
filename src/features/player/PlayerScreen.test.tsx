import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { startSession } from '@/state/session/start';

import { PlayerScreen } from './PlayerScreen';
import { advanceTime, launchApp, readSessionLogs } from '../../../test/appHarness';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));
jest.mock('@/state/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));

test('a failed write shows an error whose Retry saves the session', async () => {
  const { connection } = await launchApp();
  connection.failWhen = (sql) => sql.startsWith('insert');
  await startSession({
    kind: 'quick',
    items: [{ exerciseId: 'chinTuck', seconds: 10, restSeconds: 0 }],
  });
  await advanceTime(60_000);
  render(<PlayerScreen />);
  expect(screen.getByText('Your session is not saved yet')).toBeOnTheScreen();

  connection.failWhen = () => false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await act(() => advanceTime(0));

  expect(await readSessionLogs()).toMatchObject([{ secondsDone: 10, completed: true }]);
});
