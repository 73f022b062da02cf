import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

jest.mock('@/theme/fontScale', () => ({ STYLE_FONT_SCALE: 1, useFontScale: () => 2 }));

test('text below its maximum scale is scaled by the system', () => {
  render(<Text maxFontSizeMultiplier={3}>Hold</Text>);

  expect(screen.getByText('Hold')).toHaveProp('allowFontScaling', true);
});

test('text above its maximum scale has that scale in its style', () => {
  render(<Text maxFontSizeMultiplier={1.5}>Hold</Text>);

  expect(screen.getByText('Hold')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Hold')).toHaveStyle({ fontSize: 24, lineHeight: 36 });
});
