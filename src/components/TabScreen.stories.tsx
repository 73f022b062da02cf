import type { Meta, StoryObj } from '@storybook/react-native';

import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { TabScreen } from './TabScreen';

const meta = {
  title: 'Screens/TabScreen',
  component: TabScreen,
  args: {
    overline: 'Thursday, 7 January',
    title: 'Today',
    trailing: <IconButton icon="settings" label="Settings" />,
    children: <Notice icon="lightbulb" message="Your best posture is your next one." />,
  },
  parameters: { layout: 'fullscreen' },
} satisfies Meta<typeof TabScreen>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
