import type { Meta, StoryObj } from '@storybook/react-native';

import { FieldError } from './FieldError';

const meta = {
  title: 'Inputs/FieldError',
  component: FieldError,
  args: { message: 'Enter both pressure numbers, or neither.' },
} satisfies Meta<typeof FieldError>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
