import { Platform } from 'react-native';

/** Passes on props that only react-native-web understands, and drops them on phones. */
export function getWebProps(props: Readonly<Record<string, unknown>>): object {
  return Platform.OS === 'web' ? props : {};
}

/** Binds `handlers`, keyed by `KeyboardEvent.key`, to a focusable view in a browser. */
export function getKeyboardProps(
  handlers: Readonly<Record<string, (() => void) | undefined>>,
): object {
  return getWebProps({
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      const handleKey = handlers[event.key];
      if (handleKey) {
        event.preventDefault();
        handleKey();
      }
    },
  });
}
