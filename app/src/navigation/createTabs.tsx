import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TabBar, type TabOptions } from './TabBar';

type State = TabNavigationState<ParamListBase>;
type NoEvents = Record<never, never>;
type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  Partial<TabOptions>,
  NoEvents,
  unknown
>;

/** A tab is mounted when first opened, and keeps its state while another is shown. */
function Tabs(props: Props) {
  const { state, descriptors, navigation, NavigationContent } =
    useNavigationBuilder<
      State,
      TabRouterOptions,
      TabActionHelpers<ParamListBase>,
      Partial<TabOptions>,
      NoEvents
    >(TabRouter, props);
  const [opened, setOpened] = useState<number[]>([]);
  if (!opened.includes(state.index)) {
    setOpened([...opened, state.index]);
  }

  return (
    <NavigationContent>
      {/* Its own provider, so that screens add no inset for the edge that the bar covers. */}
      <SafeAreaProvider>
        {state.routes.map(({ key }, index) => (
          <View
            key={key}
            style={index === state.index ? styles.shown : styles.hidden}
          >
            {opened.includes(index) && descriptors[key]?.render()}
          </View>
        ))}
      </SafeAreaProvider>
      <TabBar
        tabs={state.routes.map(({ key, name, params }, index) => ({
          key,
          title: name,
          icon: 'circle-outline',
          ...descriptors[key]?.options,
          active: index === state.index,
          onPress: () => navigation.dispatch(TabActions.jumpTo(name, params)),
        }))}
      />
    </NavigationContent>
  );
}

/** A navigator with the app's own tab bar. Each screen's options are its `title` and `icon`. */
export function createTabs<Params extends ParamListBase>(): TypedNavigator<{
  ParamList: Params;
  NavigatorID: undefined;
  State: TabNavigationState<Params>;
  ScreenOptions: Partial<TabOptions>;
  EventMap: NoEvents;
  NavigationList: { [Name in keyof Params]: NavigationProp<Params, Name> };
  Navigator: typeof Tabs;
}> {
  return createNavigatorFactory(Tabs)();
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
