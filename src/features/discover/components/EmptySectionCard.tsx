import type { ReactElement } from 'react';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';

interface EmptySectionCardProps {
  title: string;
  message: string;
  createLabel: string;
  onCreate(): void;
}

export function EmptySectionCard({
  title,
  message,
  createLabel,
  onCreate,
}: EmptySectionCardProps): ReactElement {
  return (
    <Card className="items-start gap-1 px-4 pb-3 pt-4">
      <Text variant="row">{title}</Text>
      <Text variant="meta" tone="muted" className="mb-1">
        {message}
      </Text>
      <Button label={createLabel} icon="add" variant="secondary" size="small" onPress={onCreate} />
    </Card>
  );
}
