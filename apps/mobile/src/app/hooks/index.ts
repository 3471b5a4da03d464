export * from "./useAppServices";
export * from "./useCurrentTime";
export * from "./useForegroundEffect";
export * from "./useIsAppActive";
export * from "./useObservable";
export * from "./useSession";
