import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Card } from './Card';
import { Text } from './Text';

const meta = {
  title: 'Basics/Card',
  component: Card,
  args: {
    children: (
      <>
        <Text variant="headline" tone="primary">
          Gentle Start
        </Text>
        <Text variant="bodySmall" tone="quiet">
          Easy movement for a stiff neck
        </Text>
      </>
    ),
  },
} satisfies Meta<typeof Card>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Variants: Story = {
  render: (args) => (
    <>
      <Card {...args} variant="hero" />
      <Card {...args} />
      <Card {...args} variant="tint" />
    </>
  ),
};

export const Selected: Story = {
  args: { role: 'radio', selected: true, onPress: action('onPress') },
};
