import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { isSessionOpen, useSessionStore } from '@/state/session/store';
import { useReminderTaps } from '@/state/useReminderTaps';

import { useStackOptions } from './useStackOptions';

export function MainLayout() {
  useReminderTaps();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <PlayerOpener />
    </>
  );
}

/** Shows the Player for every session, including one that a shortcut began with no screen. */
function PlayerOpener() {
  const isOpen = useSessionStore(({ session }) => isSessionOpen(session));
  useEffect(() => {
    if (isOpen) router.navigate('/player');
  }, [isOpen]);
  return null;
}
