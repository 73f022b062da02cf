import type { Meta, StoryObj } from '@storybook/react-native';

import { Badge } from './Badge';
import { SectionTitle } from './SectionTitle';

const meta = {
  title: 'Basics/SectionTitle',
  component: SectionTitle,
  args: { title: 'Neck comfort' },
} satisfies Meta<typeof SectionTitle>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const WithTrailing: Story = {
  args: { trailing: <Badge variant="accent" label="Average 6.0" /> },
};
