import type { Meta, StoryObj } from '@storybook/react-native';

import { SafetyAdvice } from './SafetyAdvice';

const meta = {
  title: 'Basics/SafetyAdvice',
  component: SafetyAdvice,
} satisfies Meta<typeof SafetyAdvice>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
