import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Text } from '../../../shared/components/Text';
import { useOpenLink } from '../hooks/useOpenLink';
import { splitLinks } from '../layout/splitLinks';
import { isRightToLeft } from '../layout/textShape';

const RIGHT_TO_LEFT_STYLE = { textAlign: 'right', writingDirection: 'rtl' } as const;

interface LinkedTextProps {
  text: string;
  numberOfLines?: number;
  /** Inline content after the last word. */
  suffix?: ReactNode;
  /** A link takes the touch from a pressable around the text, so it must handle this itself. */
  onLinkLongPress?(): void;
}

/** Text with tappable http and https links. */
export function LinkedText({
  text,
  numberOfLines,
  suffix,
  onLinkLongPress,
}: LinkedTextProps): ReactElement {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <Text
      numberOfLines={numberOfLines}
      style={isRightToLeft(text) ? RIGHT_TO_LEFT_STYLE : undefined}
    >
      {segments.map(({ text: segmentText, url }, segmentIndex) =>
        url ? (
          <Text
            key={segmentIndex}
            role="link"
            tone="primary"
            className="underline"
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
      {suffix}
    </Text>
  );
}
