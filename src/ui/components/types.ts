import type { ComponentType } from 'react';

/** A Lucide icon, or any component that takes the same props. */
export type IconComponent = ComponentType<{ size: number; color: string; fill?: string }>;

/** One entry of a `Menu`, an `ActionSheet` or an `ActionBar`. */
export interface ActionItem {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}
