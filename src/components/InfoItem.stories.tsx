import type { Meta, StoryObj } from '@storybook/react-native';

import { InfoItem } from './InfoItem';

const meta = {
  title: 'Basics/InfoItem',
  component: InfoItem,
  args: { icon: 'lock', title: 'Stored on this device', body: 'Your diary is not sent anywhere.' },
} satisfies Meta<typeof InfoItem>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
