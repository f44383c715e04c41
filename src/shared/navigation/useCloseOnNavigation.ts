import { NavigationContainerRefContext } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useContext, useEffect, useEffectEvent } from 'react';

/** A link, a notification or a selfie match can open a screen that a modal layer would cover. */
export function useCloseOnNavigation(onClose: () => void): void {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    const initialRoute = rootNavigation?.getCurrentRoute();
    return rootNavigation?.addListener('state', () => {
      if (!isEqual(rootNavigation.getCurrentRoute(), initialRoute)) handleClose();
    });
  }, [rootNavigation]);
}
