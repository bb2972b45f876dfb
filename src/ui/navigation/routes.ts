import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LicenseId } from '../settings/about/licenses';

export type RootRoutes = {
  Tabs: undefined;
  /** With `startsFreeTake`, the editor records at once and then asks for the tempo. */
  Editor: { projectId: string; startsFreeTake?: boolean };
  Calibration: undefined;
  About: undefined;
  License: { licenseId: LicenseId };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
