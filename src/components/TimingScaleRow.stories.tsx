import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { TimingScaleRow } from './TimingScaleRow';

const meta = {
  title: 'Inputs/TimingScaleRow',
  component: TimingScaleRow,
  args: { value: 100, onChange: action('onChange') },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <TimingScaleRow {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof TimingScaleRow>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const CardAtMaximum: Story = { args: { value: 150, variant: 'card' } };
