import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { SearchField } from './SearchField';

const meta = {
  title: 'Inputs/SearchField',
  component: SearchField,
  args: { label: 'Search 75 exercises', value: '', onChangeText: action('onChangeText') },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <SearchField {...args} onChangeText={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof SearchField>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Filled: Story = { args: { value: 'chin' } };
