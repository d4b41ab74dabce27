import accountRoutes from '../screens/account/routes';
import assistantRoutes from '../screens/assistant/routes';
import driveRoutes from '../screens/drive/routes';
import homeRoutes from '../screens/home/routes';
import mixRoutes from '../screens/mixes/routes';
import pageRoutes from '../screens/pages/routes';
import salesRoutes from '../screens/sales/routes';
import sessionRoutes from '../screens/sessions/routes';
import studioRoutes from '../screens/studio/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path Its deep link pattern. Other parameters travel in the query.
 * @property {() => Function} getComponent Loads the screen's code on first use.
 * @property {object} [options] Stack screen options.
 */

/** @type {Route[]} */
export const TAB_ROUTES = [
  {
    name: 'Draft',
    path: 'draft',
    getComponent: () => require('../screens/pages/DraftScreen').default,
  },
  {
    name: 'Sessions',
    path: 'sessions',
    getComponent: () => require('../screens/sessions/SessionsScreen').default,
  },
  {
    name: 'Make',
    path: 'make',
    getComponent: () => require('../screens/drive/MakeScreen').default,
  },
  {
    name: 'GetPaid',
    path: 'get-paid',
    getComponent: () => require('../screens/sales/GetPaidScreen').default,
  },
  {
    name: 'MyStudio',
    path: 'my-studio',
    getComponent: () => require('../screens/studio/MyStudioScreen').default,
  },
  {
    name: 'Assistant',
    path: 'assistant',
    getComponent: () => require('../screens/assistant/AssistantScreen').default,
  },
];

/** @type {Route[]} */
export const STACK_ROUTES = [
  ...homeRoutes,
  ...accountRoutes,
  ...pageRoutes,
  ...sessionRoutes,
  ...driveRoutes,
  ...mixRoutes,
  ...salesRoutes,
  ...studioRoutes,
  ...assistantRoutes,
];
