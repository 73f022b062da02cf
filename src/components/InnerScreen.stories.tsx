import type { Meta, StoryObj } from '@storybook/react-native';
import { FlatList } from 'react-native';
import { action } from 'storybook/actions';

import { Button } from './Button';
import { InnerScreen } from './InnerScreen';
import { Row } from './Row';
import { TextField } from './TextField';

const meta = {
  title: 'Screens/InnerScreen',
  component: InnerScreen,
  args: { title: 'New entry', onBack: action('onBack'), footer: <Button label="Save" /> },
  parameters: { layout: 'fullscreen' },
} satisfies Meta<typeof InnerScreen>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Form: Story = {
  args: { backKind: 'close', children: <TextField label="Note" multiline /> },
};

export const List: Story = {
  args: {
    title: 'Days',
    renderList: (listProps) => (
      <FlatList
        {...listProps}
        data={Array.from({ length: 14 }, (_, index) => `Day ${index + 1}`)}
        renderItem={({ item }) => <Row icon="schedule" title={item} />}
      />
    ),
  },
};
