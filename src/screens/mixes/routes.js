export default [
  {
    name: 'Mix',
    path: 'mixes/:mixId',
    // The swipe back of iOS would compete with drags on the timeline and its sliders.
    options: { gestureEnabled: false },
    getComponent: () => require('./MixScreen').default,
  },
  {
    name: 'SessionMixes',
    path: 'sessions/:sessionId/mixes',
    getComponent: () => require('./SessionMixesScreen').default,
  },
];
