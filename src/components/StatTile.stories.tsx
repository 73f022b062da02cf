import type { Meta, StoryObj } from '@storybook/react-native';

import { Card } from './Card';
import { StatTile } from './StatTile';

const meta = {
  title: 'Basics/StatTile',
  component: StatTile,
  args: { value: '18', label: 'Sessions' },
} satisfies Meta<typeof StatTile>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Tile: Story = {};

export const OnHero: Story = {
  decorators: [
    (Story) => (
      <Card variant="hero">
        <Story />
      </Card>
    ),
  ],
};
