import { router } from 'expo-router';

const TAB_LINK_PATTERN = /^napewell:\/*(programs|progress)?\/*([?#]|$)/;

/**
 * Returns null for a link that only brings the app to the front. The router follows a link to a tab
 * by removing every inner screen without asking its leave guard, which would lose an unsaved form.
 */
export function filterSystemLink({ path, initial }: { path: string; initial: boolean }) {
  const removesScreens = !initial && TAB_LINK_PATTERN.test(path) && router.canDismiss();
  return removesScreens ? null : path;
}
