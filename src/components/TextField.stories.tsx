import type { Meta, StoryObj } from '@storybook/react-native';

import { TextField } from './TextField';

const meta = {
  title: 'Inputs/TextField',
  component: TextField,
  args: { label: 'Systolic' },
} satisfies Meta<typeof TextField>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Filled: Story = {
  args: { defaultValue: '120', hint: 'The upper number', inputMode: 'numeric' },
};

export const WithError: Story = { args: { error: 'Enter both pressure numbers, or neither.' } };

export const Multiline: Story = {
  args: { label: 'Note', placeholder: 'How was your day?', multiline: true },
};
