import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';
import { useArgs } from 'storybook/preview-api';

import { Row } from './Row';
import { Stepper } from './Stepper';

const meta = {
  title: 'Inputs/Stepper',
  component: Stepper,
  args: { label: 'Rest', value: 10, min: 0, max: 60, step: 5, onChange: action('onChange') },
  decorators: [(Story) => <Row title="Rest" trailing={<Story />} />],
  render: function Render(args) {
    const [, updateArgs] = useArgs();
    return <Stepper {...args} onChange={(value) => updateArgs({ value })} />;
  },
} satisfies Meta<typeof Stepper>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const AtMinimum: Story = { args: { value: 0 } };
