import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';
import { useTheme } from '@/hooks/useTheme';

import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CodePacksScreen } from '../screens/CodePacksScreen';
import { CoordinatesScreen } from '../screens/CoordinatesScreen';
import { CustomItemScreen } from '../screens/CustomItemScreen';
import { EditDetailsScreen } from '../screens/EditDetailsScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MovePhotoScreen } from '../screens/MovePhotoScreen';
import { NewInspectionScreen } from '../screens/NewInspectionScreen';
import { OverrideScreen } from '../screens/OverrideScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PercReadingScreen } from '../screens/PercReadingScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { PhotoMarkupScreen } from '../screens/PhotoMarkupScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileSignatureScreen } from '../screens/ProfileSignatureScreen';
import { ReportPreviewScreen } from '../screens/ReportPreviewScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SignatureScreen } from '../screens/SignatureScreen';
import { SketchScreen } from '../screens/SketchScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { SystemDetailsScreen } from '../screens/SystemDetailsScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { InspectionTabs } from './InspectionTabs';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';
import { ScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const hasProfile = useStore(useStores().profile, (profile) => profile !== null);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, options, children }) => (
          <ScreenLayout params={route.params} isModal={options.presentation !== undefined}>
            {children}
          </ScreenLayout>
        )}
      >
        {hasProfile ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="Inspection" component={InspectionTabs} />
            <Stack.Screen name="CodePacks" component={CodePacksScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
              <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="CustomItem" component={CustomItemScreen} />
              <Stack.Screen name="MovePhoto" component={MovePhotoScreen} />
              <Stack.Screen name="PercReading" component={PercReadingScreen} />
              <Stack.Screen name="Coordinates" component={CoordinatesScreen} />
              <Stack.Screen name="SystemDetails" component={SystemDetailsScreen} />
              <Stack.Screen name="Override" component={OverrideScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ presentation: 'fullScreenModal', gestureEnabled: false }}>
              <Stack.Screen name="Signature" component={SignatureScreen} />
              <Stack.Screen name="ProfileSignature" component={ProfileSignatureScreen} />
              <Stack.Screen name="Photo" component={PhotoScreen} />
              <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
              <Stack.Screen name="Sketch" component={SketchScreen} />
              <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
