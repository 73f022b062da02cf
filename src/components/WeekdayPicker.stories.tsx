import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { WeekdayPicker } from './WeekdayPicker';

const meta = {
  title: 'Inputs/WeekdayPicker',
  component: WeekdayPicker,
  args: { label: 'Days', value: [1, 3], firstWeekday: 1, onChange: action('onChange') },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <WeekdayPicker {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof WeekdayPicker>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
