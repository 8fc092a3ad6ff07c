import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

interface AttentionCardProps {
  reason: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AttentionCard({ reason, title, subtitle, children }: AttentionCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Badge tone="caution" icon={TriangleAlert} label={reason} />
        <Heading>{title}</Heading>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
      {children}
    </Card>
  );
}
