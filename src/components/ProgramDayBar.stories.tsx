import type { Meta, StoryObj } from '@storybook/react-native';

import { Card } from './Card';
import { ProgramDayBar } from './ProgramDayBar';

const meta = {
  title: 'Basics/ProgramDayBar',
  component: ProgramDayBar,
  args: { dayCount: 14, doneCount: 4, showCurrent: true },
  decorators: [
    (Story) => (
      <Card variant="hero">
        <Story />
      </Card>
    ),
  ],
} satisfies Meta<typeof ProgramDayBar>;

export default meta;

type Story = StoryObj<typeof meta>;

export const InProgress: Story = {};

export const Complete: Story = { args: { doneCount: 14 } };
