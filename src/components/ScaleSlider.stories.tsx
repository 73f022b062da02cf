import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { ScaleSlider } from './ScaleSlider';

const meta = {
  title: 'Inputs/ScaleSlider',
  component: ScaleSlider,
  args: {
    label: 'Comfort',
    value: 6,
    minLabel: 'Very sore',
    maxLabel: 'Comfortable',
    onChange: action('onChange'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <ScaleSlider {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof ScaleSlider>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Untouched: Story = { args: { value: null } };
