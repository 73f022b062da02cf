import type { Meta, StoryObj } from '@storybook/react-native';

import { BrandCard } from './BrandCard';

const meta = {
  title: 'Basics/BrandCard',
  component: BrandCard,
  args: { overline: 'Welcome' },
} satisfies Meta<typeof BrandCard>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
