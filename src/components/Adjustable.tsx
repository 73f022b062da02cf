import type { PointerEvent } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTranslation } from '@/i18n';
import { useToneColor } from '@/theme';

import { getKeyboardProps, getWebProps } from './webProps';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface AdjustableProps extends ViewProps {
  label: string;
  /** An integer from 0 to `max`. */
  value: number;
  max: number;
  /** What screen readers speak in place of `value`. */
  valueText: string;
  onChange: (value: number) => void;
}

/** If focus moved a moment later, on mousedown, react-native-web would cancel the child's drag. */
function focusOnPointerDown({ currentTarget }: PointerEvent<HTMLElement>): void {
  currentTarget.focus({ focusVisible: false, preventScroll: true });
}

/** A slider for screen readers and keyboards. Its `children` draw it, and are hidden from both. */
export function Adjustable({
  label,
  value,
  max,
  valueText,
  onChange,
  style,
  children,
  ...viewProps
}: AdjustableProps) {
  const { language, isRtl } = useTranslation();
  const outlineColor = useToneColor('primary');
  const rightwardStep = isRtl ? -1 : 1;
  const changeValue = (step: number) => onChange(Math.min(max, Math.max(0, value + step)));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLanguage={language}
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[{ outlineColor }, style]}
      {...getWebProps({
        tabIndex: 0,
        onPointerDown: focusOnPointerDown,
        // Phones would speak a numeric range as a percentage.
        'aria-valuemin': 0,
        'aria-valuemax': max,
        'aria-valuenow': value,
      })}
      {...getKeyboardProps({
        ArrowRight: () => changeValue(rightwardStep),
        ArrowLeft: () => changeValue(-rightwardStep),
        ArrowUp: () => changeValue(1),
        ArrowDown: () => changeValue(-1),
        Home: () => onChange(0),
        End: () => onChange(max),
        Enter: () => onChange(value),
        ' ': () => onChange(value),
      })}
      {...viewProps}
    >
      {children ? <View aria-hidden>{children}</View> : null}
    </View>
  );
}
