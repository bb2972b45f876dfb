import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconComponent } from '../components/types';
import { ProjectsScreen } from '../projects/ProjectsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { useToastInset } from '../toast/useToastInset';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<{ Projects: undefined; Settings: undefined }>();

function createTabOptions(label: string, Icon: IconComponent) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }: { color: string }) => <Icon size={22} color={color} />,
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  useToastInset(height);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, as the system's tab bars do.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tiny,
        tabBarStyle: { height, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions('Projects', LayoutGrid)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
