import Head from 'expo-router/head';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';

export const APP_NAME = 'Home Cost Basis Tracker';

/** Names the browser's tab. On iOS the same element would publish the screen to Handoff, so phones leave it out. */
export const WindowTitle = memo(function WindowTitle({ title }: { title: string }): ReactNode {
  if (Platform.OS !== 'web') return null;
  return (
    <Head>
      <title>{title === APP_NAME ? title : `${title} · ${APP_NAME}`}</title>
    </Head>
  );
});
