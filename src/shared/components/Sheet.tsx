import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SurfaceProps } from '../shell/ShellContext';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** An `Overlay` with a list of options. On a phone it is a bottom sheet. */
export function Sheet({
  children,
  title,
  onClose,
}: SurfaceProps & { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay
      variant="sheet"
      testID="sheet"
      accessibilityLabel={title ?? t('options')}
      onClose={onClose}
    >
      {title ? (
        <Text role="heading" variant="section" className="px-4 pb-2">
          {title}
        </Text>
      ) : null}
      {children}
    </Overlay>
  );
}
