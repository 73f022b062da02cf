import { selectLanguage, type Language } from '@/domain/language';
import { createTaskQueue } from '@/domain/taskQueue';
import { loadTranslator, setInterfaceTranslator } from '@/i18n';
import { getServices } from '@/services';

import { useSettings } from './settings';

// Serialised, so that a slow load cannot overwrite a later choice.
const enqueueTask = createTaskQueue();
let appliedInputs: string | undefined;

/** `setting` is null when it follows the device. */
export function resolveLanguage(
  setting: Language | null,
  locale = getServices().device.getLocale(),
): Language {
  return setting ?? selectLanguage(locale.localeTags);
}

export function applyInterfaceLanguage(): Promise<void> {
  return enqueueTask(async () => {
    const locale = getServices().device.getLocale();
    const language = resolveLanguage(useSettings.getState().interfaceLanguage, locale);
    const inputs = JSON.stringify([language, locale]);
    // A new translator renders every screen again.
    if (inputs === appliedInputs) return;
    setInterfaceTranslator(await loadTranslator(language, locale));
    appliedInputs = inputs;
  });
}
