import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ErrorState } from './ErrorState';

const meta = {
  title: 'States/ErrorState',
  component: ErrorState,
  args: { message: 'Your history could not be loaded.', onRetry: action('onRetry') },
} satisfies Meta<typeof ErrorState>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
