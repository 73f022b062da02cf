import type { Meta, StoryObj } from '@storybook/react-native';

import { BrandCard } from './BrandCard';

const meta = {
  title: 'Basics/BrandCard',
  component: BrandCard,
} satisfies Meta<typeof BrandCard>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const WithVersion: Story = { args: { overline: 'Version 1.0.0' } };
