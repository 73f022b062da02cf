import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { EmptyState } from './EmptyState';

const meta = {
  title: 'States/EmptyState',
  component: EmptyState,
  args: {
    icon: 'edit-note',
    title: 'No entries yet',
    message: 'Note how your neck feels to see it change.',
    action: { label: 'New entry', onPress: action('onPress') },
  },
} satisfies Meta<typeof EmptyState>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
