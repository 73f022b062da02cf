import type { Meta, StoryObj } from '@storybook/react-native';

import { ExerciseClip } from './ExerciseClip';

const meta = {
  title: 'Exercise/ExerciseClip',
  component: ExerciseClip,
  args: { exerciseId: 'chinTuck', label: 'Chin tuck', playing: true, style: { aspectRatio: 1 } },
} satisfies Meta<typeof ExerciseClip>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Looping: Story = {};

export const Mirrored: Story = { args: { mirrored: true } };

export const WideBox: Story = { args: { style: { aspectRatio: 2 } } };

export const TallBox: Story = { args: { style: { aspectRatio: 0.8 } } };

export const VideoOff: Story = { args: { videoOn: false } };
