import type { Meta, StoryObj } from '@storybook/react-native';
import Toast from 'react-native-toast-message';

import { Button } from './Button';
import { InnerScreen } from './InnerScreen';
import { ToastHost } from './ToastHost';

const meta = {
  title: 'States/ToastHost',
  component: ToastHost,
  parameters: { layout: 'fullscreen' },
} satisfies Meta<typeof ToastHost>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {
  render: () => (
    <>
      <InnerScreen title="Toasts">
        {['info', 'success', 'error'].map((type) => (
          <Button
            key={type}
            variant="secondary"
            label={`Show ${type}`}
            onPress={() => Toast.show({ type, text1: `A toast of type ${type}` })}
          />
        ))}
      </InnerScreen>
      <ToastHost />
    </>
  ),
};
