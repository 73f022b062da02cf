import { SwitchRow, type SwitchRowProps } from '@/components/SwitchRow';
import type { Settings } from '@/domain/settings';
import { updateSettings, useSettings } from '@/state/settings';

interface SettingSwitchProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  name: Extract<keyof Settings, `${string}On`>;
}

export function SettingSwitch({ name, ...rowProps }: SettingSwitchProps) {
  const value = useSettings((settings) => settings[name]);
  return (
    <SwitchRow
      value={value}
      onChange={(isOn) => void updateSettings({ [name]: isOn })}
      {...rowProps}
    />
  );
}
