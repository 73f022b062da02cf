import '@expo/metro-runtime';

import { registerApp } from '@/features/shell/registerApp';

import { routeContext } from './platform/routeContext';
import { platformServices } from './platform/services';

registerApp(platformServices, routeContext);
