import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { findWidgetContent, type WidgetEntry, type Widgets } from '@/services/widgets';

import { TodayWidget } from './TodayWidget';
import { WIDGET_NAME } from '../widgetConstants';

/** The periodic update reads the timeline from here, so it does not wait for the database. */
const TIMELINE_KEY = 'widgetTimeline';

function renderTimeline(timeline: readonly WidgetEntry[], { width }: WidgetInfo) {
  return <TodayWidget content={findWidgetContent(timeline, Date.now())} width={width} />;
}

export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const timeline: WidgetEntry[] = JSON.parse((await AsyncStorage.getItem(TIMELINE_KEY)) ?? '[]');
    renderWidget(renderTimeline(timeline, widgetInfo));
  });
}

export const androidWidgets: Widgets = {
  async replaceTimeline(timeline) {
    await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderTimeline(timeline, widgetInfo),
    });
  },
};
