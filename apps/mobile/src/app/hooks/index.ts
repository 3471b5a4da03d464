export * from "./useAppServices";
export * from "./useCurrentTime";
export * from "./useForegroundEffect";
export * from "./useIsAppActive";
export * from "./useIsServerReachable";
export * from "./useIsUnlocked";
export * from "./useObservable";
export * from "./useSession";
