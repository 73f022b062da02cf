import type { Meta, StoryObj } from '@storybook/react-native';
import { useArgs } from 'storybook/preview-api';

import { Chip } from './Chip';

const meta = {
  title: 'Inputs/Chip',
  component: Chip,
  args: { label: 'Mobility', style: { alignSelf: 'flex-start' } },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <Chip {...args} onPress={() => updateArgs({ selected: !args.selected })} />;
  },
} satisfies Meta<typeof Chip>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Selected: Story = { args: { selected: true } };
