import AsyncStorage from '@react-native-async-storage/async-storage';
import { start } from '@storybook/react-native';

import { PREVIEW } from './preview';

const view = start({
  annotations: [{ default: PREVIEW }],
  storyEntries: [
    {
      titlePrefix: '',
      directory: './src/components',
      files: '*.stories.tsx',
      importPathMatcher: /\.stories\.tsx$/,
      req: require.context('../../src/components', false, /\.stories\.tsx$/),
    },
  ],
});

export default view.getStorybookUI({ storage: AsyncStorage });
