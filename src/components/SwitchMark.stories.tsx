import type { Meta, StoryObj } from '@storybook/react-native';

import { SwitchMark } from './SwitchMark';

const meta = {
  title: 'Inputs/SwitchMark',
  component: SwitchMark,
  args: { checked: true },
} satisfies Meta<typeof SwitchMark>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Checked: Story = {};

export const Unchecked: Story = { args: { checked: false } };
