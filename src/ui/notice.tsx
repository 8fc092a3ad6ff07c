import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '../core/disclaimer';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, ROW_LABEL_STYLE, SPACE, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

const GLYPHS: Record<Tone, Glyph> = {
  positive: CircleCheck,
  neutral: Info,
  caution: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  /** Buttons that act on it. */
  children?: ReactNode;
}

/** A message that stays on the page. A failure (`danger`) is read out when it appears. */
export function Notice({ tone = 'neutral', title, message, children }: NoticeProps): ReactNode {
  const { fill, ink } = useColors()[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      wrap
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon glyph={GLYPHS[tone]} color={ink} />
      <Column gap="xs" style={styles.body}>
        {title !== undefined && (
          <Text variant="secondary" strong color={ink}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={ink}>
          {message}
        </Text>
        {children ? <Row wrap>{children}</Row> : null}
      </Column>
    </Row>
  );
}

export function FailureNotice({ message }: { message: string | null }): ReactNode {
  return message === null ? null : <Notice tone="danger" message={message} />;
}

export function Disclaimer(): ReactNode {
  return (
    <Row align="flex-start">
      <Icon glyph={Info} size={20} />
      <Text variant="secondary">{DISCLAIMER}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control },
  body: ROW_LABEL_STYLE,
});
