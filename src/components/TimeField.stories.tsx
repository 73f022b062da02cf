import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { TimeField } from './TimeField';

const meta = {
  title: 'Inputs/TimeField',
  component: TimeField,
  args: { label: 'Time', icon: 'schedule', value: '09:00', onChange: action('onChange') },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <TimeField {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof TimeField>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
