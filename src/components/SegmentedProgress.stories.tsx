import type { Meta, StoryObj } from '@storybook/react-native';

import { Card } from './Card';
import { SegmentedProgress } from './SegmentedProgress';

const meta = {
  title: 'Basics/SegmentedProgress',
  component: SegmentedProgress,
  args: { label: 'Step 3 of 6', count: 6, value: 2.4 },
} satisfies Meta<typeof SegmentedProgress>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Steps: Story = {};

export const ProgramDays: Story = {
  decorators: [
    (Story) => (
      <Card variant="hero">
        <Story />
      </Card>
    ),
  ],
  args: { label: 'Day 5 of 14', count: 14, value: 4, showCurrent: true },
};
