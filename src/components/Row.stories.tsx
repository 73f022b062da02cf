import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ExercisePoster } from './ExercisePoster';
import { ProBadge } from './ProBadge';
import { Row } from './Row';
import { Text } from './Text';

const meta = {
  title: 'Basics/Row',
  component: Row,
  args: {
    title: 'Morning wake-up',
    subtitle: '5 min · 7 exercises',
    leading: <ExercisePoster exerciseId="chinTuck" />,
    onPress: action('onPress'),
  },
} satisfies Meta<typeof Row>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Link: Story = { args: { chevron: true } };

export const Checked: Story = { args: { role: 'checkbox', selected: true } };

export const LockedCard: Story = { args: { variant: 'card', trailing: <ProBadge /> } };

export const RadioCard: Story = {
  args: {
    variant: 'card',
    role: 'radio',
    selected: true,
    leading: null,
    title: 'Yearly',
    subtitle: '',
    trailing: <Text variant="bodyStrong">$29.99 a year</Text>,
  },
};

export const Destructive: Story = {
  args: { icon: 'delete', title: 'Delete all data', subtitle: '', destructive: true },
};
