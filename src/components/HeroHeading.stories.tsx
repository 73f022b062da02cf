import type { Meta, StoryObj } from '@storybook/react-native';

import { HeroCard } from './HeroCard';
import { HeroHeading } from './HeroHeading';

const meta = {
  title: 'Basics/HeroHeading',
  component: HeroHeading,
  args: {
    overline: 'Gentle Start',
    title: 'Day 5 of 14',
    lines: ['Loosen the sides', '5 min · 6 exercises'],
    exerciseId: 'sideNeckStretch',
  },
  decorators: [
    (Story) => (
      <HeroCard>
        <Story />
      </HeroCard>
    ),
  ],
} satisfies Meta<typeof HeroHeading>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Locked: Story = { args: { icon: 'lock' } };
