import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { IconButton } from './IconButton';

const meta = {
  title: 'Basics/IconButton',
  component: IconButton,
  args: { icon: 'settings', label: 'Settings', onPress: action('onPress') },
} satisfies Meta<typeof IconButton>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Large: Story = { args: { icon: 'skip-next', label: 'Skip', size: 56 } };

export const Disabled: Story = { args: { disabled: true } };
