import type { Meta, StoryObj } from '@storybook/react-native';

import { FittedText } from './FittedText';

const meta = {
  title: 'Basics/FittedText',
  component: FittedText,
  args: { children: 'Datenschutzeinstellungen' },
} satisfies Meta<typeof FittedText>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
