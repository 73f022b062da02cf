import { act, render } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { submitFeedback } from '@/state/feedback';

import { FeedbackScreen } from './FeedbackScreen';
import { advanceTime, launchApp } from '../../../test/appHarness';
import { buildLog, storeHistory } from '../../../test/historyRecords';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
  useLocalSearchParams: jest.fn(),
}));
jest.mock('@/state/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));

const LOG = buildLog('2027-01-07');

async function reopenFeedback(earlierAnswer) {
  await launchApp();
  await storeHistory({ logs: [LOG] });
  await submitFeedback(LOG.id, earlierAnswer);
  router.dismissTo.mockClear();
  useLocalSearchParams.mockReturnValue({ logId: LOG.id });
  render(<FeedbackScreen />);
  await act(() => advanceTime(0));
}

test.each([
  { rating: 'easy', comfort: null },
  { rating: null, comfort: 0 },
])('Feedback that is reopened after the answer %j leaves for Today', async (answer) => {
  await reopenFeedback(answer);
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('unanswered Feedback can be reopened', async () => {
  await reopenFeedback({ rating: null, comfort: null });
  expect(router.dismissTo).not.toHaveBeenCalled();
});
