import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Topic } from '@/content/settingsTopics';
import { attachUnits } from '@/domain/text/lineBreaks';
import { SPACING } from '@/theme';

export function TopicCard({ icon, title, subtitle, text }: Topic): ReactElement {
  return (
    <Card style={{ gap: SPACING.sm }}>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <Text color="textSecondary">{attachUnits(text)}</Text>
    </Card>
  );
}
