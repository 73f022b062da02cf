import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectionTitle } from '@/components/SectionTitle';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { DIARY_LIMITS } from '@/domain/diary';
import { getServices } from '@/services';
import { findWidgetContent } from '@/services/widgets';
import { useTimeStore } from '@/state/time';

import { surfaceRecorder } from '../standIns/devSurfaces';

const INITIAL_PAIN = 6;

export function SurfacesSection() {
  // A development build on a phone uses the real system surfaces.
  const isRecording = getServices().widgets === surfaceRecorder.services.widgets;
  return (
    <>
      {isRecording && (
        <>
          <LiveActivityPreview />
          <WidgetPreview />
          <VoiceShortcuts />
        </>
      )}
      <SectionTitle title="Shortcut links" />
      <Button variant="secondary" label="Open /start" onPress={() => router.dismissTo('/start')} />
      <Button
        variant="secondary"
        label="Open /log-pain"
        onPress={() => router.dismissTo('/log-pain')}
      />
    </>
  );
}

function LiveActivityPreview() {
  const { lockScreen: content, background } = useStore(surfaceRecorder.store);
  return (
    <>
      <SectionTitle
        title="Live Activity"
        trailing={<Text tone="quiet">Background: {background?.mode ?? 'off'}</Text>}
      />
      <Card variant="hero" testID="dev-live-activity">
        {content ? (
          <>
            <Text tone="quiet">{`${content.stepText} · ${content.sessionTitle}`}</Text>
            <Text variant="subhead" testID="dev-live-activity-exercise">
              {content.exerciseTitle}
            </Text>
            <Text tone="quiet">{content.statusText}</Text>
            <Text tone="primary">
              {content.timer ? 'Counting down from' : 'Fixed at'} {content.fixedTimeText}
            </Text>
          </>
        ) : (
          <Text tone="quiet">No activity</Text>
        )}
      </Card>
      {content?.buttons.map(({ command, label }) => (
        <Button
          key={command}
          variant="secondary"
          label={`Live Activity: ${label}`}
          onPress={() => surfaceRecorder.pressButton(command)}
        />
      ))}
    </>
  );
}

function WidgetPreview() {
  const now = useTimeStore((time) => time.now.epochMs);
  const content = useStore(surfaceRecorder.store, ({ timeline }) =>
    findWidgetContent(timeline, now),
  );
  if (!content) return null;
  return (
    <>
      <SectionTitle title="Widget" />
      <Card variant="hero" testID="dev-widget" onPress={() => router.dismissTo('/start')}>
        <Text tone="quiet">{content.overline}</Text>
        <Text variant="subhead" tone="primary">
          {content.title}
        </Text>
        <Text>{content.statusText}</Text>
        <Text tone="quiet">{`${content.weekText} · ${content.streakText}`}</Text>
      </Card>
    </>
  );
}

function VoiceShortcuts() {
  const [pain, setPain] = useState(INITIAL_PAIN);
  const hasStarted = useStore(surfaceRecorder.store, (recorded) => recorded.hasStarted);
  const sendMessage = (fields: object) => {
    const { device, clock } = getServices();
    const id = device.createUuid();
    const text = JSON.stringify({ ...fields, id, at: clock.now() });
    surfaceRecorder.addInboxFile({ name: `${id}.json`, text });
  };
  return (
    <>
      <SectionTitle title="Voice shortcuts" />
      <Button
        variant="secondary"
        label="Shortcut: start workout"
        onPress={() => sendMessage({ type: 'start' })}
      />
      {hasStarted === false && <Text tone="quiet">Not started: Siri would open /start.</Text>}
      <Row
        title="Pain level"
        trailing={
          <Stepper label="Pain level" value={pain} onChange={setPain} {...DIARY_LIMITS.scale} />
        }
      />
      <Button
        variant="secondary"
        label="Shortcut: log neck pain"
        onPress={() => sendMessage({ type: 'pain', pain })}
      />
    </>
  );
}
