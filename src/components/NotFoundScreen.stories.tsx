import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { NotFoundScreen } from './NotFoundScreen';

const meta = {
  title: 'Screens/NotFoundScreen',
  component: NotFoundScreen,
  args: { onGoToToday: action('onGoToToday') },
  parameters: { layout: 'fullscreen' },
} satisfies Meta<typeof NotFoundScreen>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
