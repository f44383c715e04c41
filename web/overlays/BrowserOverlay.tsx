import { clsx } from 'clsx';
import type { CSSProperties, MouseEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import type { OverlayProps } from '../../src/shared/shell/ShellContext';
import { useIsWideWindow } from '../mediaQueries';
import { useMenuAnchor, type Point } from './menuAnchor';

const FLOATING_CLASSES =
  'panel max-h-[calc(100%-48px)] overflow-y-auto border border-control bg-raised shadow-2xl shadow-backdrop';

const PANEL_CLASSES = {
  menu: clsx(FLOATING_CLASSES, 'w-80 self-start rounded-card px-1.5 pb-1.5 pt-3'),
  sheet: clsx(FLOATING_CLASSES, 'm-auto w-[400px] rounded-sheet px-2 pb-3 pt-5'),
  page: clsx(FLOATING_CLASSES, 'm-auto h-[640px] w-[576px] rounded-sheet'),
  bottomSheet:
    'bottom-sheet max-h-[90%] flex-1 self-end overflow-y-auto rounded-t-sheet bg-raised px-2 pb-[max(12px,env(safe-area-inset-bottom))] pt-7',
  fullWindow: 'min-w-0 flex-1',
};

/** Puts the menu's corner at the anchor, as far as the viewport allows. */
function getMenuStyle({ x, y }: Point): CSSProperties {
  return { translate: `min(${x}px, 100vw - 100% - 12px) min(${y}px, 100vh - 100% - 12px)` };
}

type PanelKind = keyof typeof PANEL_CLASSES;

function getPanelKind(
  variant: OverlayProps['variant'],
  isWide: boolean,
  hasAnchor: boolean,
): PanelKind {
  if (!isWide) return variant === 'sheet' ? 'bottomSheet' : 'fullWindow';
  return hasAnchor ? 'menu' : variant;
}

/** `Modal` keeps the keyboard focus inside, restores it afterwards, and closes on Escape. */
export function BrowserOverlay({
  accessibilityLabel,
  testID,
  variant,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const anchor = useMenuAnchor();
  const panelKind = getPanelKind(variant, useIsWideWindow(), anchor !== null);
  const isMenu = panelKind === 'menu';

  function dismissPanel(event: MouseEvent): void {
    event.preventDefault();
    // React passes a portal's events on to the screen that rendered it.
    event.stopPropagation();
    onClose();
  }

  return (
    <Modal transparent testID={testID} aria-label={accessibilityLabel} onRequestClose={onClose}>
      <div className="fixed inset-0 flex">
        <div
          className={clsx('absolute inset-0', !isMenu && 'bg-backdrop')}
          onClick={dismissPanel}
          onContextMenu={isMenu ? dismissPanel : undefined}
        />
        <div
          className={clsx('relative flex flex-col', PANEL_CLASSES[panelKind])}
          style={isMenu && anchor ? getMenuStyle(anchor) : undefined}
        >
          {children}
        </div>
        {/* A screen reader on a phone has neither Escape nor the backdrop. */}
        <button type="button" tabIndex={-1} className="sr-only" onClick={dismissPanel}>
          {t('close')}
        </button>
      </div>
    </Modal>
  );
}
