import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const meta = {
  title: 'Screens/Sheet',
  component: Sheet,
  args: { visible: false, title: 'Rename routine', onClose: action('onClose') },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    const closeSheet = () => updateArgs({ visible: false });
    return (
      <>
        <Button label="Open" onPress={() => updateArgs({ visible: true })} />
        <Sheet {...args} onClose={closeSheet} />
      </>
    );
  },
} satisfies Meta<typeof Sheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Form: Story = {
  args: { children: <TextField label="Name" />, footer: <Button label="Save" /> },
};

export const Tall: Story = {
  args: {
    title: 'Choose a day',
    children: Array.from({ length: 14 }, (_, index) => (
      <Row key={index} title={`Day ${index + 1}`} />
    )),
  },
};
