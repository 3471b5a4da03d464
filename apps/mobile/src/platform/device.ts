import {
  getModel,
  getSystemName,
  getSystemVersion as getSystemRelease,
  getVersion
} from "react-native-device-info";

/** The model, not the name that the user assigned, which often contains their own name. */
export const getDeviceName = (): string => getModel();

export const getAppVersion = (): string => getVersion();

export const getSystemVersion = (): string =>
  `${getSystemName()} ${getSystemRelease()}`;
