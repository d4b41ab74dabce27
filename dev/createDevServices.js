import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createDevMediaServices } from './createDevMediaServices';
import { createTestBilling } from './createTestBilling';
import DemoAccountPicker from './DemoAccountPicker';
import { browserTokenStore } from './preview/browserTokenStore';
import PlainTextInput from './preview/PlainTextInput';
import { createScriptedPushGateway } from './scriptedPushGateway';
import { requestPaymentOutcome } from './TestPaymentSheet';

const IS_PREVIEW = Platform.OS === 'web';

/** The dev server runs on the computer that serves this bundle. Browser tests name their own. */
function getDevApiUrl() {
  const { hostUri, extra } = Constants.expoConfig;
  const { hostname } = IS_PREVIEW ? globalThis.location : new URL(`http://${hostUri}`);
  return globalThis.ROOMTONE_API_URL ?? `http://${hostname}:${extra.serverPort}`;
}

/** The production services, with a stand-in for whatever this host or a missing vendor lacks. */
export function createDevServices() {
  const services = {
    ...createDeviceServices({ apiUrl: getDevApiUrl() }),
    ...createDevMediaServices({ isPreview: IS_PREVIEW }),
    ...(IS_PREVIEW && {
      tokenStore: browserTokenStore,
      RichTextInput: PlainTextInput,
      deviceName: 'Browser preview',
    }),
    ...(isRunningInExpoGo() && { passkeyClient: null }),
    pushGateway: createScriptedPushGateway(),
    SignInFooter: DemoAccountPicker,
  };
  return { ...services, billing: createTestBilling(services, requestPaymentOutcome) };
}
