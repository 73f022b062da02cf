import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { getProgramDay } from '@/content/programs';
import { createPlan } from '@/state/plans';

import { PlanList } from './PlanList';

const { items } = getProgramDay('gentleStart', 5);

const meta = {
  title: 'Exercise/PlanList',
  component: PlanList,
  args: { plan: createPlan(items, 100), onSelectExercise: action('onSelectExercise') },
} satisfies Meta<typeof PlanList>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Lengthened: Story = { args: { plan: createPlan(items, 150) } };
