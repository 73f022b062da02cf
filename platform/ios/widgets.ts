import { createWidget } from 'expo-widgets';

import type { Widgets } from '@/services/widgets';

import { TodayWidget } from './TodayWidget';
import { START_LINK, WIDGET_COLORS, WIDGET_NAME } from '../widgetConstants';

const widget = createWidget(WIDGET_NAME, TodayWidget);

export const iosWidgets: Widgets = {
  async replaceTimeline(timeline) {
    widget.updateTimeline(
      timeline.map(({ startsAt, content }) => ({
        date: new Date(startsAt),
        props: { content, colors: WIDGET_COLORS, link: START_LINK },
      })),
    );
  },
};
