import type { IconName } from './Icon';
import type { FeedingType, QueenStatus, WeatherCondition } from '../domain/types';

/** A subject has the same icon on every screen. */
export const TOPIC_ICONS = {
  hive: 'beehive-outline',
  inspect: 'magnify',
  draft: 'clipboard-clock-outline',
  archive: 'archive-outline',
  queen: 'crown',
  brood: 'hexagon-multiple',
  stores: 'flower-pollen',
  strength: 'hexagon-slice-4',
  varroa: 'bug-outline',
  warning: 'alert',
  treatment: 'medical-bag',
  harvest: 'pail-outline',
  notes: 'note-text-outline',
  backup: 'content-save-outline',
  restore: 'backup-restore',
  share: 'share-variant-outline',
  print: 'printer-outline',
  spreadsheet: 'table-arrow-right',
  delete: 'trash-can-outline',
} satisfies Record<string, IconName>;

export const QUEEN_STATUS_ICONS: Record<QueenStatus, IconName> = {
  seen: TOPIC_ICONS.queen,
  eggsSeen: 'egg-outline',
  notFound: 'help',
  queenless: 'cancel',
  cellsPresent: 'hexagon-multiple-outline',
};

export const WEATHER_ICONS: Record<WeatherCondition, IconName> = {
  sunny: 'weather-sunny',
  cloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  lightRain: 'weather-rainy',
  windy: 'weather-windy',
};

export const FEEDING_ICONS: Record<FeedingType, IconName> = {
  lightSyrup: 'cup-water',
  heavySyrup: 'cup-water',
  fondant: 'cube-outline',
  pollenPatty: 'grain',
  other: 'bowl-outline',
};
