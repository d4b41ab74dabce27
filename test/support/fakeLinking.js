let linkingUrl = null;

/** Records a link as the native module does when the system hands one to the app. */
export function receiveLink(url) {
  linkingUrl = url;
}

export const fakeLinking = {
  getLinkingURL: () => linkingUrl,
  clearInitialURL: () => receiveLink(null),
};
