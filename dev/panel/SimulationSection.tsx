import { router } from 'expo-router';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { getZonedTime, useToday } from '@/state/time';
import { useAsyncAction } from '@/state/useAsyncAction';
import { writeUserData } from '@/state/userData';

import { createSampleHistory } from '../sampleHistory';
import { moveToNextDay, resetClockOffset } from '../standIns/offsetClock';
import { simulateCall } from '../standIns/simulatedInterruptions';

const SAMPLE_DAY_COUNT = 200;
const DELAYED_CALL_MS = 10_000;

async function loadSampleHistory(): Promise<void> {
  const history = createSampleHistory(SAMPLE_DAY_COUNT, getZonedTime());
  await writeUserData(async (db) => {
    for (const log of history.sessionLogs) await db.sessionLogs.insert(log);
    for (const entry of history.diaryEntries) await db.diaryEntries.insert(entry);
  });
  Toast.show({ type: 'success', text1: 'Sample history loaded' });
}

export function SimulationSection() {
  const today = useToday();
  const sampleLoad = useAsyncAction(loadSampleHistory);
  return (
    <>
      <SectionTitle title="Calls" />
      <Button variant="secondary" label="Simulate a call now" onPress={simulateCall} />
      <Button
        variant="secondary"
        label="Simulate a call in 10 seconds"
        onPress={() => setTimeout(simulateCall, DELAYED_CALL_MS)}
      />
      <SectionTitle title="Date" trailing={<Text tone="quiet">{today}</Text>} />
      <Button
        variant="secondary"
        label="Move to the next day"
        onPress={() => void moveToNextDay()}
      />
      <Button
        variant="secondary"
        label="Return to the real date"
        onPress={() => void resetClockOffset()}
      />
      <SectionTitle title="Samples" />
      <Button
        variant="secondary"
        label="Load sample history"
        loading={sampleLoad.isPending}
        onPress={() => sampleLoad.run()}
      />
      <Button
        variant="secondary"
        label="Open Storybook"
        onPress={() => router.navigate('/storybook')}
      />
    </>
  );
}
