import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from './Button';
import { Card } from './Card';

const meta = {
  title: 'Basics/Button',
  component: Button,
  args: { label: 'Start', onPress: action('onPress') },
} satisfies Meta<typeof Button>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Variants: Story = {
  render: (args) => (
    <>
      <Button {...args} icon="pause" label="Pause" />
      <Button {...args} variant="secondary" label="Restore" />
      <Button {...args} variant="danger" label="Delete all data" />
      <Button {...args} variant="text" label="Not now" />
      <Button {...args} variant="dangerText" label="Delete entry" />
    </>
  ),
};

export const OnHero: Story = {
  decorators: [
    (Story) => (
      <Card variant="hero">
        <Story />
      </Card>
    ),
  ],
  args: { variant: 'accent', icon: 'play-arrow' },
};

export const Loading: Story = { args: { loading: true } };

export const Disabled: Story = { args: { disabled: true } };

export const LongLabel: Story = {
  args: { icon: 'bolt', label: 'Schnelles Training mit drei ausgewählten Übungen starten' },
};
