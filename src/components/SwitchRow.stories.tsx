import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { SwitchRow } from './SwitchRow';

const meta = {
  title: 'Inputs/SwitchRow',
  component: SwitchRow,
  args: {
    title: 'Daily reminder',
    icon: 'notifications',
    value: true,
    onChange: action('onChange'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <SwitchRow {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof SwitchRow>;

export default meta;

type Story = StoryObj<typeof meta>;

export const On: Story = {};

export const Off: Story = { args: { value: false } };

export const InCard: Story = { args: { variant: 'card', subtitle: 'Weekdays at 9:00' } };
