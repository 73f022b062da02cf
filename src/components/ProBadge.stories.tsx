import type { Meta, StoryObj } from '@storybook/react-native';

import { ProBadge } from './ProBadge';

const meta = {
  title: 'Basics/ProBadge',
  component: ProBadge,
  args: { style: { alignSelf: 'flex-start' } },
} satisfies Meta<typeof ProBadge>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
