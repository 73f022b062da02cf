import { Platform, type StyleProp, type ViewStyle } from 'react-native';

/** Sets the layout direction of a view: a style on phones, an attribute in a browser. */
export function getDirectionProps(direction: 'ltr' | 'rtl', style: StyleProp<ViewStyle>) {
  return Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
}
