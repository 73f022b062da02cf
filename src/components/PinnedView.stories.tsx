import type { Meta, StoryObj } from '@storybook/react-native';

import { PinnedView } from './PinnedView';
import { Text } from './Text';

const meta = {
  title: 'Basics/PinnedView',
  component: PinnedView,
  args: { children: <Text>A short window limits the size of this text.</Text> },
} satisfies Meta<typeof PinnedView>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
