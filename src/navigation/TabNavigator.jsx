import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { Keyboard } from 'react-native'

import { BackgroundTasks } from '../background/BackgroundTasks.jsx'
import { LogScreen } from '../screens/LogScreen/LogScreen.jsx'
import { LookupScreen } from '../screens/LookupScreen/LookupScreen.jsx'
import { QslScreen } from '../screens/QslScreen/QslScreen.jsx'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen.jsx'
import { TabBar } from './TabBar.jsx'

const Tabs = createMaterialTopTabNavigator()

// The pager must not compete with the QSL rows for the swipe gesture.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false }

// The pager's own dismissal can also follow a layout change, which takes the focus from a screen opened above it.
const SCREEN_LISTENERS = { tabPress: () => Keyboard.dismiss() }

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        tabBarPosition="bottom"
        tabBar={(props) => <TabBar {...props} />}
        keyboardDismissMode="none"
        screenListeners={SCREEN_LISTENERS}
        screenOptions={SCREEN_OPTIONS}
      >
        <Tabs.Screen name="Log" component={LogScreen} />
        <Tabs.Screen name="Lookup" getComponent={() => LookupScreen} />
        <Tabs.Screen name="Qsl" getComponent={() => QslScreen} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
      <BackgroundTasks />
    </>
  )
}
