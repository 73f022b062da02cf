import type { Meta, StoryObj } from '@storybook/react-native';

import { SectionDivider } from './SectionDivider';

const meta = {
  title: 'Basics/SectionDivider',
  component: SectionDivider,
} satisfies Meta<typeof SectionDivider>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
