import type { Meta, StoryObj } from '@storybook/react-native';

import { Badge } from './Badge';

const meta = {
  title: 'Basics/Badge',
  component: Badge,
  args: { label: 'Left side', style: { alignSelf: 'flex-start' } },
} satisfies Meta<typeof Badge>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Hero: Story = { args: { variant: 'hero' } };

export const Accent: Story = { args: { variant: 'accent', label: 'Average 6.0' } };

export const WithIcon: Story = {
  args: { variant: 'tint', icon: 'local-fire-department', label: '4' },
};
