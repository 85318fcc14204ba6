import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useTheme } from 'react-native-paper'

import { AboutScreen } from '../screens/AboutScreen/AboutScreen.jsx'
import { LicenseScreen } from '../screens/AboutScreen/LicenseScreen.jsx'
import { AwardContactsScreen } from '../screens/AwardsScreen/AwardContactsScreen.jsx'
import { AwardDetailScreen } from '../screens/AwardsScreen/AwardDetailScreen.jsx'
import { AwardsScreen } from '../screens/AwardsScreen/AwardsScreen.jsx'
import { BlacklistScreen } from '../screens/BlacklistScreen/BlacklistScreen.jsx'
import { DisplayScreen } from '../screens/DisplayScreen/DisplayScreen.jsx'
import { ExportScreen } from '../screens/ExportScreen/ExportScreen.jsx'
import { ImportScreen } from '../screens/ImportScreen/ImportScreen.jsx'
import { MyStationScreen } from '../screens/MyStationScreen/MyStationScreen.jsx'
import { PresetsScreen } from '../screens/PresetsScreen/PresetsScreen.jsx'
import { QsoDetailScreen } from '../screens/QsoDetailScreen/QsoDetailScreen.jsx'
import { QsoFormScreen } from '../screens/QsoFormScreen/QsoFormScreen.jsx'
import { ReminderScreen } from '../screens/ReminderScreen/ReminderScreen.jsx'
import { SignInCodeScreen } from '../screens/SignInScreen/SignInCodeScreen.jsx'
import { SignInScreen } from '../screens/SignInScreen/SignInScreen.jsx'
import { StationHistoryScreen } from '../screens/StationHistoryScreen/StationHistoryScreen.jsx'
import { SubscriptionScreen } from '../screens/SubscriptionScreen/SubscriptionScreen.jsx'
import { SyncScreen } from '../screens/SyncScreen/SyncScreen.jsx'
import { TabNavigator } from './TabNavigator.jsx'

const Stack = createNativeStackNavigator()

export function RootNavigator() {
  const { dark, colors } = useTheme()
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors]
  )
  // With Metro's inline requires, `getComponent` defers loading a screen's modules until it is first opened.
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="AwardContacts" getComponent={() => AwardContactsScreen} />
        <Stack.Screen name="AwardDetail" getComponent={() => AwardDetailScreen} />
        <Stack.Screen name="Awards" getComponent={() => AwardsScreen} />
        <Stack.Screen name="Blacklist" getComponent={() => BlacklistScreen} />
        <Stack.Screen name="Display" getComponent={() => DisplayScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="License" getComponent={() => LicenseScreen} />
        <Stack.Screen name="MyStation" getComponent={() => MyStationScreen} />
        <Stack.Screen name="Presets" getComponent={() => PresetsScreen} />
        <Stack.Screen name="QsoDetail" getComponent={() => QsoDetailScreen} />
        <Stack.Screen name="QsoForm" getComponent={() => QsoFormScreen} />
        <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
        <Stack.Screen name="StationHistory" getComponent={() => StationHistoryScreen} />
        <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
