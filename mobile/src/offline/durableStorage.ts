import { type DeviceStorage, deviceStorage } from './deviceStorage';

/** Completes a write without the app's JavaScript. A phone does so on a native thread. */
export const durableStorage: DeviceStorage = deviceStorage;
