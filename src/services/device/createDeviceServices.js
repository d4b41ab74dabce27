import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import { createMediaServices } from './createMediaServices';
import NativeRichTextInput from './NativeRichTextInput';
import { createNetworkMonitor } from './networkMonitor';
import { nativePasskeyClient } from './passkeyClient';
import { inactivePushGateway } from './pushGateway';
import { secureTokenStore } from './tokenStore';

/** Creates the production services. The dev entry and the tests hand in their own. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl: new URL(apiUrl).origin,
    appUrlPrefix: Linking.createURL('/'),
    deviceName: Device.modelName ?? undefined,
    fetch: (request) => fetch(request),
    keyValueStore: AsyncStorage,
    tokenStore: secureTokenStore,
    networkMonitor: createNetworkMonitor(),
    passkeyClient: nativePasskeyClient,
    pushGateway: inactivePushGateway,
    // No store or card vendor is configured: buyers pay by bank transfer.
    billing: null,
    RichTextInput: NativeRichTextInput,
    ...createMediaServices(),
  };
}
