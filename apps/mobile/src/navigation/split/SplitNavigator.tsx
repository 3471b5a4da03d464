import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator
} from "@react-navigation/native";
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
  NativeStackTypeBag
} from "@react-navigation/native-stack";
import type { RootStackParamList } from "../routes";
import { createSplitRouter } from "./split-router";
import { SplitView } from "./SplitView";

function SplitNavigator(props: NativeStackNavigatorProps) {
  const { state, navigation, descriptors, describe, render } =
    useNavigationBuilder<
      StackNavigationState<ParamListBase>,
      StackRouterOptions,
      StackActionHelpers<ParamListBase>,
      NativeStackNavigationOptions,
      NativeStackNavigationEventMap
    >(createSplitRouter, props);

  return render(
    <SplitView
      state={state}
      navigation={navigation}
      descriptors={descriptors}
      describe={describe}
    />
  );
}

/** A native stack navigator that shows its lists beside its other screens in a large window. */
export function createSplitNavigator(): TypedNavigator<
  NativeStackTypeBag<RootStackParamList, undefined>,
  undefined
> {
  return createNavigatorFactory(SplitNavigator)();
}
