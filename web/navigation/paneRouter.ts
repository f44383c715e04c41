import {
  StackActions,
  StackRouter,
  type ParamListBase,
  type PartialState,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';

import { findMainIndex, getHomeTab, listParentRoutes, type StackRoute } from './routeRelations';

type StackState = StackNavigationState<ParamListBase>;

/** These ask before they discard input, and they do so only when they leave the stack. */
const FORM_ROUTE_NAMES = ['ChatEditor', 'ChannelEditor'];

/** A URL names one screen. This adds the tab and the screens that appear around it. */
function addSurroundingRoutes(state: PartialState<StackState>): PartialState<StackState> {
  const [tabsRoute, linkedRoute] = state.routes;
  if (state.routes.length !== 2 || tabsRoute?.name !== 'Tabs' || !linkedRoute) return state;

  const parentRoutes = listParentRoutes(linkedRoute);
  const tabName = getHomeTab(parentRoutes[0] ?? linkedRoute);
  if (!tabName) return state;
  const routes = [
    { name: 'Tabs', state: { routes: [{ name: tabName }] } },
    ...parentRoutes,
    linkedRoute,
  ];
  return { ...state, routes, index: routes.length - 1 };
}

function replaceRoutes(state: StackState, routes: StackState['routes']): StackState {
  return { ...state, routes, index: routes.length - 1 };
}

function isSameScreen(first: StackRoute, second: StackRoute): boolean {
  if (first.name !== second.name) return false;
  return first.name === 'Tabs' || isEqual(first.params ?? {}, second.params ?? {});
}

/** A stack router for a window in which screens below the top one are visible and can navigate. */
export function createPaneRouter(
  routerOptions: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const stackRouter = StackRouter(routerOptions);
  return {
    ...stackRouter,

    getRehydratedState(state, options) {
      return stackRouter.getRehydratedState(
        state.stale === false ? state : addSurroundingRoutes(state),
        options,
      );
    },

    getStateForAction(state, action, options) {
      const sourceIndex = state.routes.findIndex(
        ({ key, name }) => key === action.source && name !== 'Tabs',
      );

      if (sourceIndex >= 0 && action.type === 'REPLACE') {
        // With a `target`, the stack router replaces the source instead of the top route.
        return stackRouter.getStateForAction(state, { ...action, target: state.key }, options);
      }
      if (sourceIndex >= 0 && ['NAVIGATE', 'PUSH', 'GO_BACK'].includes(action.type)) {
        // A screen acts as if it were on top, which closes the side pane that it had opened.
        const routes = state.routes.slice(0, sourceIndex + 1);
        return stackRouter.getStateForAction(replaceRoutes(state, routes), action, options);
      }
      if (action.type === 'POP_TO_TOP' && state.routeNames.includes('Tabs')) {
        // The rail can have pushed more Tabs routes, and the user came from the latest one.
        return stackRouter.getStateForAction(state, StackActions.popTo('Tabs'), options);
      }
      if (action.type !== 'NAVIGATE') return stackRouter.getStateForAction(state, action, options);

      // The rail, a tab or a notification. A push gives the screen an entry in the browser's history.
      const mainIndex = findMainIndex(state.routes);
      const mainRoute = state.routes[mainIndex];
      if (mainRoute && isSameScreen(mainRoute, action.payload)) {
        const routes = state.routes.slice(0, mainIndex + 1);
        return stackRouter.getStateForAction(replaceRoutes(state, routes), action, options);
      }
      const routes = state.routes.filter(({ name }) => !FORM_ROUTE_NAMES.includes(name));
      return stackRouter.getStateForAction(
        replaceRoutes(state, routes),
        { ...action, type: 'PUSH' },
        options,
      );
    },
  };
}
