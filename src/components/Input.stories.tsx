import type { Meta, StoryObj } from '@storybook/react-native';

import { Input } from './Input';

const meta = {
  title: 'Inputs/Input',
  component: Input,
  args: { 'aria-label': 'Name', placeholder: 'Lunch break' },
} satisfies Meta<typeof Input>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Invalid: Story = { args: { invalid: true } };
