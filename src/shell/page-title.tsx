import { useSegments } from 'expo-router';
import { useEffect } from 'react';

const APP_NAME = 'Fragrance Wear Log';

const TITLES: Record<string, string> = {
  '(tabs)': 'Collection',
  '(tabs)/wears': 'Wear Log',
  '(tabs)/insights': 'Insights',
  '(tabs)/settings': 'Settings',
  'fragrances/new': 'New fragrance',
  'fragrances/[id]': 'Fragrance',
  'fragrances/[id]/edit': 'Edit fragrance',
  'wears/new': 'Log wear',
  'wears/[id]': 'Wear',
  'wears/[id]/edit': 'Edit wear',
  'insights/combinations': 'Combinations',
  'insights/favorites': 'Favorites',
  'insights/unworn': 'Unworn scents',
  'settings/about': 'About and privacy',
  'settings/backup': 'Backup & Restore',
  'settings/export': 'Export',
  'settings/feedback': 'Send feedback',
  'settings/occasions': 'Occasions',
  import: 'Import',
};

/** Names the kind of page, never a record: browsers sync their history. */
export function PageTitle(): null {
  const title = TITLES[useSegments().join('/')];
  useEffect(() => {
    document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
  }, [title]);
  return null;
}
