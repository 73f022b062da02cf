import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { TabBar } from './TabBar';

const meta = {
  title: 'Screens/TabBar',
  component: TabBar,
  args: {
    selected: 'today',
    items: [
      { key: 'today', label: 'Today', icon: 'wb-sunny' },
      { key: 'programs', label: 'Programs', icon: 'view-agenda' },
      { key: 'progress', label: 'Progress', icon: 'bar-chart' },
    ],
    onSelect: action('onSelect'),
  },
  parameters: { layout: 'fullscreen' },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <TabBar {...args} onSelect={(selected) => updateArgs({ selected })} />;
  },
} satisfies Meta<typeof TabBar>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
