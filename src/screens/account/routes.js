export default [
  { name: 'Account', path: 'account', getComponent: () => require('./AccountScreen').default },
  {
    name: 'EditProfile',
    path: 'account/profile',
    getComponent: () => require('./EditProfileScreen').default,
  },
  {
    name: 'AccountData',
    path: 'account/data',
    getComponent: () => require('./AccountDataScreen').default,
  },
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
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    getComponent: () => require('./DeleteAccountScreen').default,
  },
];
