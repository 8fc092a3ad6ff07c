import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Failure } from '../../../core/result';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Waiting } from '../../../ui/progress';
import { MAX_WIDTH, SPACE } from '../../../ui/theme';

interface PreviewPlaceholderProps {
  /** Null while the file is opening. */
  failure: Failure | null;
  onRetry?(): void;
}

export function PreviewPlaceholder({ failure, onRetry }: PreviewPlaceholderProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {failure ? (
        <Notice tone="caution" title="This document cannot be shown" message={failure.message}>
          {onRetry && failure.code !== 'unviewable' && <Button label="Try again" onPress={onRetry} />}
        </Notice>
      ) : (
        <Waiting label="Opening the document" />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.form,
    padding: SPACE.md,
  },
});
