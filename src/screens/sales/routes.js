export default [
  {
    name: 'NewLaunch',
    path: 'new-launch',
    getComponent: () => require('./NewLaunchScreen').default,
  },
  {
    name: 'EventManager',
    path: 'launches',
    getComponent: () => require('./EventManagerScreen').default,
  },
  {
    name: 'Launch',
    path: 'launches/:productId',
    getComponent: () => require('./LaunchScreen').default,
  },
  {
    name: 'EditLaunch',
    path: 'launches/:productId/details',
    getComponent: () => require('./EditLaunchScreen').default,
  },
  {
    name: 'LaunchPageEditor',
    path: 'launches/:productId/page',
    getComponent: () => require('./LaunchPageEditorScreen').default,
  },
  {
    name: 'LaunchSales',
    path: 'launches/:productId/sales',
    getComponent: () => require('./LaunchSalesScreen').default,
  },
  {
    name: 'Attendees',
    path: 'launches/:productId/attendees',
    getComponent: () => require('./AttendeesScreen').default,
  },
  {
    name: 'Applications',
    path: 'launches/:productId/applications',
    getComponent: () => require('./ApplicationsScreen').default,
  },
  {
    name: 'CheckIn',
    path: 'launches/:productId/check-in',
    getComponent: () => require('./CheckInScreen').default,
  },
  {
    name: 'CheckInEvents',
    path: 'check-in',
    getComponent: () => require('./CheckInEventsScreen').default,
  },
  {
    name: 'Product',
    path: 'studios/:handle/:slug',
    getComponent: () => require('./ProductScreen').default,
  },
  {
    name: 'LibraryItem',
    path: 'library/:productId',
    getComponent: () => require('./LibraryItemScreen').default,
  },
  { name: 'Order', path: 'orders/:orderId', getComponent: () => require('./OrderScreen').default },
  { name: 'Wallet', path: 'wallet', getComponent: () => require('./WalletScreen').default },
  { name: 'Payout', path: 'wallet/payout', getComponent: () => require('./PayoutScreen').default },
  { name: 'Packs', path: 'packs/:kind', getComponent: () => require('./PacksScreen').default },
];
