import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Failure } from '../../../core/result';
import { Notice } from '../../../ui/notice';
import { Waiting } from '../../../ui/progress';
import { MAX_WIDTH, SPACE } from '../../../ui/theme';

/** In a document's place: the wait for it, or the reason that it cannot be shown. */
export function NotShown({ failure }: { failure: Failure | null }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      {failure ? (
        <Notice tone="caution" title="This document cannot be shown" message={failure.message} />
      ) : (
        <Waiting label="Opening the document" />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.form,
    padding: SPACE.md,
  },
});
