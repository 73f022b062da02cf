import type { Meta, StoryObj } from '@storybook/react-native';

import { Text } from './Text';

const meta = {
  title: 'Basics/Text',
  component: Text,
  args: { children: 'Loosen the sides' },
} satisfies Meta<typeof Text>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Body: Story = {};

export const Scale: Story = {
  render: (args) => (
    <>
      <Text variant="display" tabular ltr>
        1:05
      </Text>
      {(
        [
          'title',
          'headline',
          'subhead',
          'bodyStrong',
          'body',
          'label',
          'bodySmall',
          'captionStrong',
          'caption',
        ] as const
      ).map((variant) => (
        <Text key={variant} {...args} variant={variant} />
      ))}
    </>
  ),
};

export const Quiet: Story = { args: { tone: 'quiet' } };

export const LongWord: Story = {
  args: { variant: 'title', children: 'Nackenmuskulaturentspannungsübungen' },
};
