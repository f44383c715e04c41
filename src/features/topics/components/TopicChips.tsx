import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import type { IconName } from '../../../shared/components/Icon';

interface RemovableTopicChipProps {
  label: string;
  onRemove(label: string): void;
}

export function RemovableTopicChip({ label, onRemove }: RemovableTopicChipProps): ReactElement {
  const { t } = useTranslation('topics');
  return (
    <Chip
      variant="topic"
      label={label}
      trailingIcon="close"
      accessibilityLabel={t('removeLabel', { label })}
      onPress={() => onRemove(label)}
    />
  );
}

interface AddableTopicChipProps {
  label: string;
  icon?: IconName;
  onAdd(label: string): void;
}

export function AddableTopicChip({
  label,
  icon = 'add',
  onAdd,
}: AddableTopicChipProps): ReactElement {
  const { t } = useTranslation('topics');
  return (
    <Chip
      label={label}
      icon={icon}
      accessibilityLabel={t('addLabel', { label })}
      onPress={() => onAdd(label)}
    />
  );
}
