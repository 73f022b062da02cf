import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { LoadErrorState } from './LoadErrorState';

const meta = {
  title: 'States/LoadErrorState',
  component: LoadErrorState,
  args: { onRetry: action('onRetry') },
} satisfies Meta<typeof LoadErrorState>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
