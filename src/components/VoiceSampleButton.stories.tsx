import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { VoiceSampleButton } from './VoiceSampleButton';

const meta = {
  title: 'Inputs/VoiceSampleButton',
  component: VoiceSampleButton,
  args: { isSpeaking: false, speakSample: action('speakSample'), stopSample: action('stopSample') },
} satisfies Meta<typeof VoiceSampleButton>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Speaking: Story = { args: { isSpeaking: true } };
