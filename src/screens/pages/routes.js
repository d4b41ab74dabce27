export default [
  { name: 'Page', path: 'pages/:pageId', getComponent: () => require('./PageScreen').default },
  {
    name: 'PageHistory',
    path: 'pages/:pageId/history',
    getComponent: () => require('./PageHistoryScreen').default,
  },
  {
    name: 'PageVersion',
    path: 'pages/:pageId/history/:version',
    getComponent: () => require('./PageVersionScreen').default,
  },
];
