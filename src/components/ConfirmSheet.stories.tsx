import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

const meta = {
  title: 'Screens/ConfirmSheet',
  component: ConfirmSheet,
  args: {
    visible: false,
    title: 'Delete this entry?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    destructive: true,
    onConfirm: action('onConfirm'),
    onCancel: action('onCancel'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    const closeSheet = () => updateArgs({ visible: false });
    return (
      <>
        <Button label="Open" onPress={() => updateArgs({ visible: true })} />
        <ConfirmSheet {...args} onConfirm={closeSheet} onCancel={closeSheet} />
      </>
    );
  },
} satisfies Meta<typeof ConfirmSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Destructive: Story = {};
