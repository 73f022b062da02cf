import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Notice } from './Notice';

const meta = {
  title: 'States/Notice',
  component: Notice,
  args: { message: 'Move gently, and stop if anything hurts.' },
} satisfies Meta<typeof Notice>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Info: Story = {};

export const Warning: Story = {
  args: {
    variant: 'warning',
    title: 'Notifications are off',
    message: 'Allow them to get your daily reminder.',
    action: { label: 'Open settings', onPress: action('onPress') },
  },
};

export const Failure: Story = {
  args: {
    variant: 'error',
    message: 'Your entry was not saved.',
    action: { label: 'Try again', onPress: action('onPress') },
  },
};
