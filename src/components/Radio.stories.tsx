import type { Meta, StoryObj } from '@storybook/react-native';

import { Radio } from './Radio';

const meta = {
  title: 'Inputs/Radio',
  component: Radio,
  args: { checked: true },
} satisfies Meta<typeof Radio>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Checked: Story = {};

export const Unchecked: Story = { args: { checked: false } };
