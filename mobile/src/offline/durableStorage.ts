import { type DeviceStorage, deviceStorage } from './deviceStorage';

/** For unsent work. A phone completes a write on a native thread, without the app's JavaScript. */
export const durableStorage: DeviceStorage = deviceStorage;
