import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ProgressScreen } from './ProgressScreen';
import { advanceTime, launchApp } from '../../../test/appHarness';
import { buildEntry, buildLog, storeHistory } from '../../../test/historyRecords';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

let connection;

beforeEach(async () => {
  ({ connection } = await launchApp());
});

async function renderProgress() {
  render(<ProgressScreen />);
  await act(() => advanceTime(0));
}

test('a failed read offers Retry, which loads the screen', async () => {
  await storeHistory({ logs: [buildLog('2027-01-07')] });
  connection.failWhen = () => true;
  await renderProgress();
  connection.failWhen = () => false;
  fireEvent.press(screen.getByText('Retry'));
  await act(() => advanceTime(0));
  expect(screen.getByTestId('history-row')).toBeOnTheScreen();
});

test('sessions of one date share one heading', async () => {
  await storeHistory({
    logs: ['2027-01-07', '2027-01-07', '2026-12-31'].map((date) => buildLog(date)),
  });
  await renderProgress();
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings.slice(-3)).toEqual(['History', 'Today', '31 December 2026']);
});

test('the comfort chart has a summary of both lines for screen readers', async () => {
  await storeHistory({
    entries: [
      buildEntry('2027-01-02', { comfort: 3, stiffness: 8 }),
      buildEntry('2027-01-06', { comfort: 6, stiffness: 0 }),
    ],
  });
  await renderProgress();
  const expected =
    'Comfort on a scale of 0 to 10: average 4.5, first 3.0, latest 6.0. ' +
    'Stiffness on a scale of 0 to 10: average 4.0, first 8.0, latest 0.0.';
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});
