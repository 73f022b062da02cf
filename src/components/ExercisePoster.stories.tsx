import type { Meta, StoryObj } from '@storybook/react-native';

import { ExercisePoster } from './ExercisePoster';

const meta = {
  title: 'Exercise/ExercisePoster',
  component: ExercisePoster,
  args: { exerciseId: 'chinTuck' },
} satisfies Meta<typeof ExercisePoster>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Thumbnail: Story = {};

export const Large: Story = { args: { size: 104 } };

export const Missing: Story = { args: { exerciseId: 'withoutPoster' } };
