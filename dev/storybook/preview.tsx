import type { Preview } from '@storybook/react-native';

import { StoryFrame } from './StoryFrame';

export const PREVIEW: Preview = {
  decorators: [
    (Story, { parameters }) => (
      <StoryFrame fullscreen={parameters.layout === 'fullscreen'}>
        <Story />
      </StoryFrame>
    ),
  ],
};
