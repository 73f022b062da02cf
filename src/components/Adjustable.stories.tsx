import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Adjustable } from './Adjustable';
import { Text } from './Text';

const meta = {
  title: 'Basics/Adjustable',
  component: Adjustable,
  args: {
    label: 'Comfort',
    value: 5,
    max: 10,
    valueText: '5',
    onChange: action('onChange'),
    children: <Text>Focus me, and press an arrow key</Text>,
  },
} satisfies Meta<typeof Adjustable>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
