import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneContext } from '../../src/shared/shell/PaneContext';
import { scrollFromMargin } from '../input/scrollFromMargin';
import { useIsWideWindow } from '../mediaQueries';
import type { Placement } from './arrangePanes';

/** A wide window has no status bar or home indicator to keep content off its edges. */
const WIDE_WINDOW_INSETS = { top: 10, bottom: 20, left: 0, right: 0 };

/** Its elements are the same for every placement, so a screen keeps its state when it moves. */
export function PaneFrame({
  placement,
  children,
}: {
  placement: Placement;
  children: ReactNode;
}): ReactElement {
  const { area, isVisible, pane, cardSize } = placement;
  const deviceInsets = useSafeAreaInsets();
  const insets = useIsWideWindow() ? WIDE_WINDOW_INSETS : deviceInsets;
  return (
    <div
      role={pane.isSecondary ? 'complementary' : 'main'}
      data-pane={area}
      aria-hidden={!isVisible}
      inert={!isVisible}
      onWheel={scrollFromMargin}
      className={clsx('pane', cardSize && 'p-6')}
    >
      <div
        className={clsx('pane-content', cardSize && 'rounded-sheet border border-control')}
        style={cardSize}
      >
        <SafeAreaInsetsContext value={insets}>
          <PaneContext value={pane}>{children}</PaneContext>
        </SafeAreaInsetsContext>
      </div>
    </div>
  );
}
