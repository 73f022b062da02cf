import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { ReminderFields } from './ReminderFields';

const meta = {
  title: 'Inputs/ReminderFields',
  component: ReminderFields,
  args: {
    value: { reminderOn: true, reminderTime: '09:00', reminderDays: [1, 3] },
    availability: 'granted',
    firstWeekday: 1,
    onChange: action('onChange'),
    onOpenSystemSettings: action('onOpenSystemSettings'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return (
      <ReminderFields
        {...args}
        onChange={(changes) => updateArgs({ value: { ...args.value, ...changes } })}
      />
    );
  },
} satisfies Meta<typeof ReminderFields>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Denied: Story = { args: { availability: 'denied' } };

export const Unsupported: Story = { args: { availability: 'unsupported' } };
