import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Text } from './Text';
import { Touchable } from './Touchable';

const meta = {
  title: 'Basics/Touchable',
  component: Touchable,
  args: { onPress: action('onPress'), children: <Text>Press or focus me</Text> },
} satisfies Meta<typeof Touchable>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Disabled: Story = { args: { disabled: true } };
