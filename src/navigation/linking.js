import { getStateFromPath } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Converts the path of a public web page to that of the screen that shows the same thing. */
function convertWebPath(path) {
  return path.replace(/^\/?web\/open\//, '/').replace(/^\/?@/, '/studios/');
}

export function createLinkingOptions({ apiUrl, appUrlPrefix }) {
  return {
    prefixes: [appUrlPrefix, apiUrl],
    // Unlike the default, this also has a link that arrived while the user was signing in.
    getInitialURL: getLinkingURL,
    config: {
      // Home is always under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Home',
      screens: { ...getPathsByName(STACK_ROUTES), Areas: { screens: getPathsByName(TAB_ROUTES) } },
    },
    getStateFromPath: (path, config) => getStateFromPath(convertWebPath(path), config),
  };
}
