export default [
  { name: 'Home', path: '', getComponent: () => require('./HomeScreen').default },
  {
    name: 'Notifications',
    path: 'notifications',
    getComponent: () => require('./NotificationsScreen').default,
  },
];
