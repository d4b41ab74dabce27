import { captureScreenStates } from '../support/screenshots';

captureScreenStates('home', '/');
captureScreenStates('notifications', '/notifications');
