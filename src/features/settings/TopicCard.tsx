import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Topic } from '@/content/settingsTopics';
import { SPACING } from '@/theme';

export function TopicCard({ icon, title, text }: Topic): ReactElement {
  return (
    <Card style={{ gap: SPACING.sm }}>
      <ListRow icon={icon} title={title} />
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}
