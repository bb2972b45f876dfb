import { darkTheme } from '../../theme/theme';

/** The panel is dark in both themes, because track colors and amber lack contrast on a light one. */
export const panelColors = { ...darkTheme.colors, barLine: '#45454F' };
