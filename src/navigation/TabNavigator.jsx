import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'

import { BackgroundTasks } from '../background/BackgroundTasks.jsx'
import { LogScreen } from '../screens/LogScreen/LogScreen.jsx'
import { LookupScreen } from '../screens/LookupScreen/LookupScreen.jsx'
import { QslScreen } from '../screens/QslScreen/QslScreen.jsx'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen.jsx'
import { TabBar } from './TabBar.jsx'

const Tabs = createMaterialTopTabNavigator()

// The pager must not compete with the QSL rows for the swipe gesture.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false }

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator tabBarPosition="bottom" tabBar={(props) => <TabBar {...props} />} screenOptions={SCREEN_OPTIONS}>
        <Tabs.Screen name="Log" component={LogScreen} />
        <Tabs.Screen name="Lookup" getComponent={() => LookupScreen} />
        <Tabs.Screen name="Qsl" getComponent={() => QslScreen} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
      <BackgroundTasks />
    </>
  )
}
