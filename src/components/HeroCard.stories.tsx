import type { Meta, StoryObj } from '@storybook/react-native';

import { HeroCard } from './HeroCard';
import { ProgramDayBar } from './ProgramDayBar';
import { Text } from './Text';

const meta = {
  title: 'Basics/HeroCard',
  component: HeroCard,
} satisfies Meta<typeof HeroCard>;

export default meta;

export const Default: StoryObj<typeof HeroCard> = {
  render: () => (
    <HeroCard>
      <Text variant="title" tone="accent">
        Day 5 of 14
      </Text>
      <ProgramDayBar dayCount={14} doneCount={4} showCurrent />
    </HeroCard>
  ),
};
