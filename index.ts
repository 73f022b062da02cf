import '@expo/metro-runtime';

import { ctx } from 'expo-router/_ctx';

import { registerApp } from '@/features/shell/registerApp';

import { platformServices } from './platform/services';

registerApp(platformServices, ctx);
