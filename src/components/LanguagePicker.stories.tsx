import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { LanguagePicker } from './LanguagePicker';

const meta = {
  title: 'Inputs/LanguagePicker',
  component: LanguagePicker,
  args: {
    label: 'Voice language',
    value: null,
    deviceLanguage: 'en',
    onChange: action('onChange'),
  },
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <LanguagePicker {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof LanguagePicker>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
