import type { Engine } from '../../engine/engine';
import { createRequiredContext } from './createRequiredContext';

export const [EngineProvider, useEngine] = createRequiredContext<Engine>('EngineProvider');
