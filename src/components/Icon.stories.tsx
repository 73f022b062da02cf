import type { Meta, StoryObj } from '@storybook/react-native';

import { Icon } from './Icon';

const meta = {
  title: 'Basics/Icon',
  component: Icon,
  args: { name: 'local-fire-department' },
} satisfies Meta<typeof Icon>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Directional: Story = { args: { name: 'arrow-back' } };
