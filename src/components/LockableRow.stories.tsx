import type { Meta, StoryObj } from '@storybook/react-native';

import { LockableRow } from './LockableRow';

const meta = {
  title: 'Basics/LockableRow',
  component: LockableRow,
  args: { title: 'Steady Strength', variant: 'card', isLocked: true },
} satisfies Meta<typeof LockableRow>;
export default meta;

export const Locked: StoryObj<typeof meta> = {};
export const Unlocked: StoryObj<typeof meta> = { args: { isLocked: false } };
