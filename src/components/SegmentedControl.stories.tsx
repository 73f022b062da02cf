import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { SegmentedControl } from './SegmentedControl';

const meta = {
  title: 'Inputs/SegmentedControl',
  component: SegmentedControl,
  args: {
    label: 'Period',
    value: 'week',
    options: [
      { value: 'week', label: '7 days' },
      { value: 'month', label: '30 days' },
      { value: 'year', label: '12 months' },
    ],
    onChange: action('onChange'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <SegmentedControl {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof SegmentedControl>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Unanswered: Story = { args: { value: null } };
