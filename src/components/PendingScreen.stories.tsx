import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { PendingScreen } from './PendingScreen';

const meta = {
  title: 'Screens/PendingScreen',
  component: PendingScreen,
  args: { status: 'loading', onRetry: action('onRetry'), onBack: action('onBack') },
  parameters: { layout: 'fullscreen' },
} satisfies Meta<typeof PendingScreen>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = {};

export const Failure: Story = { args: { status: 'error' } };
