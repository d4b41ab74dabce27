export default [
  {
    name: 'Passkeys',
    path: 'account/passkeys',
    getComponent: () => require('./PasskeysScreen').default,
  },
  {
    name: 'Devices',
    path: 'account/devices',
    getComponent: () => require('./DevicesScreen').default,
  },
];
