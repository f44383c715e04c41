import { useNavigationBuilder } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RootStackProps } from '../../src/shared/shell/ShellContext';
import { WindowLayout } from '../layout/WindowLayout';
import { createPaneRouter } from './paneRouter';

/** The root stack of the web version, which can show several of its screens at once. */
export function PaneNavigator(stackProps: RootStackProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(createPaneRouter, stackProps);
  const screens = state.routes.flatMap(route => descriptors[route.key] ?? []);
  return render(<WindowLayout screens={screens} />);
}
