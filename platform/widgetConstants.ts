import { LIGHT_COLORS } from '@/theme/colors';

/** Must equal the widget's name in both widget plugins in app.json. */
export const WIDGET_NAME = 'TodayWidget';

export const START_LINK = 'napewell://start';

const { hero, onHero, onHeroQuiet, heroTrack, accent, onAccent } = LIGHT_COLORS;

/** Widgets and the Live Activity use the hero card's colours, which are equal in light and dark. */
export const WIDGET_COLORS = { hero, onHero, onHeroQuiet, heroTrack, accent, onAccent };
