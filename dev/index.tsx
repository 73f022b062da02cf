import '@expo/metro-runtime';

import { router } from 'expo-router';

import { registerApp } from '@/features/shell/registerApp';

import { registerDevPanelOpener } from './devMenu';
import { routeContext } from './routeContext';
import { devServices } from './services';

registerApp(devServices, routeContext);
registerDevPanelOpener(() => router.navigate('/dev'));
