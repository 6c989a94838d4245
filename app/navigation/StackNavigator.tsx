import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TYPOGRAPHY } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />;
}

// Forms keep the card presentation, because a native modal would cover sheets, toasts and the lock screen.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  headerLeft: () => <CloseButton />,
};

export function StackNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const screenOptions: NativeStackNavigationOptions = {
    title: '',
    // On iOS 26 the back gesture covers the whole screen by default, and competes with swiping a task.
    fullScreenGestureEnabled: false,
    headerBackTitle: t('common.back'),
    headerBackButtonDisplayMode: 'minimal',
    // The history menu pops several screens natively, which bypasses a form's leave confirmation.
    // A constant value also stops usePreventRemove from updating a closing header, which crashes Android.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.primaryText,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: colors.text,
      fontSize: TYPOGRAPHY.header.fontSize,
      fontWeight: TYPOGRAPHY.header.fontWeight,
    },
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      {Object.entries(STACK_SCREENS).map(([name, { component, isForm }]) => (
        // ScreenRegistry has already checked each component against its route; Object.entries loses that pairing.
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={isForm ? FORM_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
