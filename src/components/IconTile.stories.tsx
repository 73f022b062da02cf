import type { Meta, StoryObj } from '@storybook/react-native';

import { Card } from './Card';
import { IconTile } from './IconTile';

const meta = {
  title: 'Basics/IconTile',
  component: IconTile,
  args: { icon: 'check' },
} satisfies Meta<typeof IconTile>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Tint: Story = {};

export const OnHero: Story = {
  decorators: [
    (Story) => (
      <Card variant="hero">
        <Story />
      </Card>
    ),
  ],
  args: { variant: 'accent' },
};
