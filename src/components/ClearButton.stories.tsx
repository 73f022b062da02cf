import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ClearButton } from './ClearButton';

const meta = {
  title: 'Inputs/ClearButton',
  component: ClearButton,
  args: { fieldLabel: 'Stiffness', onPress: action('onPress') },
} satisfies Meta<typeof ClearButton>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
